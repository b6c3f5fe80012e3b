// react-native-web's View, Text and Pressable set up gestures and measuring for every element, which
// takes longer than drawing it. These take the same styles, over the base styles in index.html.
import type { CSSProperties, HTMLAttributes, MouseEventHandler, ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { PressProps, TextProps, ViewProps } from "./elements";

// Called as a function, react-native-web's StyleSheet gives the classes and what is left to inline.
const toCss = StyleSheet as unknown as (style: unknown) => [string, CSSProperties | null];

function attributes(
	base: string,
	{ style, accessible: _accessible, ...rest }: ViewProps | TextProps,
): HTMLAttributes<HTMLElement> {
	const [classes, inline] = toCss([style]);
	return { ...rest, className: `${base} ${classes}`, style: inline ?? undefined };
}

export function View(props: ViewProps): ReactNode {
	return <div {...attributes("view", props)} />;
}

export function Text({ selectable: _selectable, ...props }: TextProps): ReactNode {
	const Tag = props.role === "heading" ? (`h${props["aria-level"] ?? 1}` as const) : "div";
	return <Tag dir="auto" {...attributes("text", props)} />;
}

export function Press({ current, onPress, ...props }: PressProps): ReactNode {
	return (
		<button
			type="button"
			aria-current={current ? "page" : undefined}
			onClick={onPress as unknown as MouseEventHandler}
			{...attributes("view", props)}
		/>
	);
}
