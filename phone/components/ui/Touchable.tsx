import { type ReactNode, useId } from "react";
import {
	type GestureResponderEvent,
	Pressable,
	type PressableProps,
	type StyleProp,
	StyleSheet,
	type ViewStyle,
} from "react-native";
import { pressHaptic } from "@/device/haptics";
import { TOUCH } from "@/theme/tokens";
import { isStrayTap } from "./double-tap";

export interface TouchableProps extends Omit<PressableProps, "style" | "children"> {
	/** It leads to the screen that is showing. */
	current?: boolean;
	style?: StyleProp<ViewStyle>;
	children?: ReactNode;
	onPress(): unknown;
}

/** Anything that can be pressed. It is large enough for a thumb, dims, and gives a haptic. */
export function Touchable(props: TouchableProps): ReactNode {
	const { role = "button", current, onPress, style, ...rest } = props;
	const id = useId();

	function press(event: GestureResponderEvent): void {
		if (isStrayTap(id, event)) return;
		pressHaptic();
		onPress();
	}

	// react-native-web gives the space bar to buttons only, but switches and radios need it too.
	function pressBySpace(event: { key?: string; preventDefault(): void }): void {
		if (event.key !== " " || rest.disabled) return;
		event.preventDefault();
		onPress();
	}

	return (
		<Pressable
			{...rest}
			role={role}
			accessibilityState={{ selected: current }}
			aria-current={current ? "page" : undefined}
			onPress={press}
			{...(role !== "button" && { onKeyDown: pressBySpace })}
			style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
		/>
	);
}

const styles = StyleSheet.create({
	target: { minHeight: TOUCH, minWidth: TOUCH, maxWidth: "100%", justifyContent: "center" },
	pressed: { opacity: 0.55 },
});
