import type { ComponentType, ReactNode } from "react";
import {
	type GestureResponderEvent,
	Pressable,
	type StyleProp,
	Text as NativeText,
	type TextStyle,
	View as NativeView,
	type ViewProps as NativeViewProps,
	type ViewStyle,
} from "react-native";

/** The attributes that both a phone and a browser understand. */
type Shared = Pick<
	NativeViewProps,
	| "id"
	| "role"
	| "accessible"
	| "aria-label"
	| "aria-hidden"
	| "aria-busy"
	| "aria-checked"
	| "children"
>;

export interface ViewProps extends Shared {
	style?: StyleProp<ViewStyle>;
}

export interface TextProps extends Shared {
	"aria-level"?: 1 | 2;
	selectable?: boolean;
	style?: StyleProp<TextStyle>;
}

export interface PressProps extends ViewProps {
	/** It leads to the screen that is showing. */
	current?: boolean;
	disabled?: boolean;
	tabIndex?: -1;
	onPress(event: GestureResponderEvent): unknown;
}

export const View: ComponentType<ViewProps> = NativeView;
export const Text: ComponentType<TextProps> = NativeText;

export function Press({ current, style, ...rest }: PressProps): ReactNode {
	return (
		<Pressable
			{...rest}
			aria-selected={current}
			style={({ pressed }) => [style, pressed && { opacity: 0.55 }]}
		/>
	);
}
