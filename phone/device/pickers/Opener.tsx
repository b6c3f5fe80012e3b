import { type ReactNode, useImperativeHandle, useRef } from "react";
import { AccessibilityInfo, Keyboard, Pressable, type View } from "react-native";
import { pressHaptic } from "../haptics";
import type { PickerProps } from "./props";

type Props = Pick<PickerProps, "ref" | "label" | "valueText" | "disabled" | "children"> & {
	onOpen(): void;
};

/** The row that opens a phone's picker. */
export function Opener({ ref, label, valueText, disabled, children, onOpen }: Props): ReactNode {
	const row = useRef<View>(null);
	useImperativeHandle(ref, () => ({
		focus() {
			Keyboard.dismiss();
			if (row.current) AccessibilityInfo.sendAccessibilityEvent(row.current, "focus");
		},
	}));

	return (
		<Pressable
			ref={row}
			role="button"
			disabled={disabled}
			aria-label={label}
			aria-valuetext={valueText}
			style={({ pressed }) => pressed && { opacity: 0.6 }}
			onPress={() => {
				pressHaptic();
				Keyboard.dismiss();
				onOpen();
			}}
		>
			{children}
		</Pressable>
	);
}
