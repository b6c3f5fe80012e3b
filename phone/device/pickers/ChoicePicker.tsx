import { PALETTES } from "@guest-pass/rules";
import { Picker } from "@react-native-picker/picker";
import { type ReactNode, useRef, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { Opener } from "./Opener";
import type { ChoicePickerProps } from "./props";
import { Sheet } from "./Sheet";

export function ChoicePicker(props: ChoicePickerProps): ReactNode {
	const { label, value, valueText, choices, theme, onChange } = props;
	const [open, setOpen] = useState(false);
	const dialog = useRef<Picker<string>>(null);

	const picker = (
		<Picker
			ref={dialog}
			prompt={label}
			selectedValue={value ?? ""}
			onValueChange={(id) => id && onChange(id)}
			style={styles.picker}
			itemStyle={{ color: PALETTES[theme].text }}
		>
			{value === null && <Picker.Item value="" label={valueText} />}
			{choices.map((choice) => (
				<Picker.Item key={choice.id} value={choice.id} label={choice.label} />
			))}
		</Picker>
	);

	if (Platform.OS === "android") {
		return (
			<>
				<Opener {...props} onOpen={() => dialog.current?.focus()} />
				<View aria-hidden style={styles.unseen}>
					{picker}
				</View>
			</>
		);
	}
	return (
		<>
			<Opener {...props} onOpen={() => setOpen(true)} />
			{open && (
				<Sheet {...props} onClose={() => setOpen(false)}>
					{picker}
				</Sheet>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	picker: { alignSelf: "stretch" },
	unseen: { position: "absolute", width: "100%", opacity: 0, pointerEvents: "none" },
});
