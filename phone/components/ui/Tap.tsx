import { type KeyboardEvent, type ReactNode, useId } from "react";
import {
	Platform,
	Pressable,
	type PressableProps,
	type StyleProp,
	StyleSheet,
	type ViewStyle,
} from "react-native";
import { feelPress } from "@/device/haptics";
import { isStrayTap } from "./double-tap";
import { TOUCH } from "./theme";

export interface TapProps extends Omit<PressableProps, "style" | "onPress" | "children"> {
	onPress(): unknown;
	style?: StyleProp<ViewStyle>;
	children?: ReactNode;
}

/** Anything that can be pressed: large enough for a thumb, and it answers to the eye and hand. */
export function Tap({ role = "button", onPress, style, ...rest }: TapProps): ReactNode {
	const id = useId();
	function press(): void {
		feelPress();
		onPress();
	}

	// react-native-web gives the space bar to buttons only.
	const spaceBar = Platform.OS === "web" &&
		role !== "button" && {
			onKeyDown(event: KeyboardEvent) {
				if (event.key !== " ") return;
				event.preventDefault();
				press();
			},
		};

	return (
		<Pressable
			{...rest}
			{...(spaceBar as object)}
			role={role}
			onPress={(event) => isStrayTap(id, event) || press()}
			style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
		/>
	);
}

const styles = StyleSheet.create({
	target: { minHeight: TOUCH, minWidth: TOUCH, maxWidth: "100%", justifyContent: "center" },
	pressed: { opacity: 0.55 },
});
