import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "@/theme/context";
import { Touchable } from "./Touchable";
import { AppText } from "./AppText";

interface Props {
	label: string;
	on: boolean;
	disabled?: boolean;
	onChange(on: boolean): void;
}

/** A line with a dot: hollow at the left for off, filled at the right for on. */
export function Toggle({ label, on, disabled, onChange }: Props): ReactNode {
	const { text, page } = useColors();
	return (
		<Touchable
			role="switch"
			aria-label={label}
			aria-checked={on}
			onPress={() => onChange(!on)}
			disabled={disabled}
			style={[styles.row, disabled && styles.disabled]}
		>
			<View
				style={[
					styles.track,
					{ backgroundColor: text, alignItems: on ? "flex-end" : "flex-start" },
				]}
			>
				<View style={[styles.dot, { borderColor: text, backgroundColor: on ? text : page }]} />
			</View>
			<AppText size="action">{label}</AppText>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", justifyContent: "flex-start", gap: 16 },
	disabled: { opacity: 0.4 },
	track: { width: 32, height: 2, justifyContent: "center" },
	dot: { width: 14, height: 14, borderRadius: 7, borderWidth: 2 },
});
