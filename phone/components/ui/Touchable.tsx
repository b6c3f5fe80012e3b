import { type ReactNode, useId } from "react";
import { StyleSheet } from "react-native";
import { Press, type PressProps } from "@/device/elements";
import { pressHaptic } from "@/device/haptics";
import { isStrayTap } from "./double-tap";
import { TOUCH } from "@/theme/tokens";

export interface TouchableProps extends PressProps {
	onPress(): unknown;
}

/** Anything that can be pressed: large enough for a thumb, and it answers to the eye and hand. */
export function Touchable({ role = "button", onPress, style, ...rest }: TouchableProps): ReactNode {
	const id = useId();
	const press: PressProps["onPress"] = (event) => {
		if (isStrayTap(id, event)) return;
		pressHaptic();
		onPress();
	};
	return <Press {...rest} role={role} onPress={press} style={[styles.target, style]} />;
}

const styles = StyleSheet.create({
	target: { minHeight: TOUCH, minWidth: TOUCH, maxWidth: "100%", justifyContent: "center" },
});
