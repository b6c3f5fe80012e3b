import { memo, type ReactNode, type Ref, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";
import type { Focusable } from "@/device/pickers/props";
import { useColors } from "@/theme/context";
import { useWording } from "@/i18n/wording";
import { IconButton } from "./Button";
import { forgetLastTap } from "./double-tap";
import { Field, type FieldProps } from "./Field";
import { sizes, TOUCH } from "@/theme/tokens";

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, "ref"> {
	ref?: Ref<Focusable>;
	value: string;
	onChangeText(text: string): void;
	/** Takes the place of the clear button. */
	accessory?: ReactNode;
}

export const TextField = memo(function TextField(props: TextFieldProps): ReactNode {
	const { ref, label, labelUnseen, aside, hint, hintTone, error, accessory, ...input } = props;
	const { t } = useWording();
	const { text, dim } = useColors();
	const [focused, setFocused] = useState(input.autoFocus ?? false);
	const control = useRef<TextInput>(null);
	useImperativeHandle(ref, () => ({ focus: () => control.current?.focus() }));

	const clearButton = input.value !== "" && input.editable !== false && (
		<IconButton
			icon="close"
			label={t("common.clearField", { label })}
			// From a keyboard the text is as easy to delete, and Tab should reach the next field.
			tabIndex={-1}
			onPress={() => {
				input.onChangeText("");
				control.current?.focus();
			}}
		/>
	);

	return (
		<Field {...{ label, labelUnseen, aside, hint, hintTone, error, focused }}>
			{(aria) => (
				<View style={styles.row}>
					<TextInput
						ref={control}
						aria-label={label}
						accessibilityHint={error ?? (hint || undefined)}
						autoCorrect={false}
						placeholderTextColor={dim}
						cursorColor={text}
						{...aria}
						{...input}
						onChange={forgetLastTap}
						onFocus={(event) => {
							setFocused(true);
							input.onFocus?.(event);
						}}
						onBlur={(event) => {
							setFocused(false);
							input.onBlur?.(event);
						}}
						style={[sizes.action, styles.input, { color: text }]}
					/>
					{accessory ?? clearButton}
				</View>
			)}
		</Field>
	);
});

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center" },
	input: { flex: 1, minWidth: 0, minHeight: TOUCH, paddingHorizontal: 0, paddingVertical: 8 },
});
