import createIconSet from "@expo/vector-icons/createIconSet";
import type { ComponentType, ReactNode } from "react";
import { View } from "./elements";

export interface GlyphProps<Name> {
	name: Name;
	size: number;
	color: string;
}

/** Gives a component that draws the font's glyphs, and keeps their room while the font loads. */
export function iconFont<Name extends string>(
	file: number,
	codes: Record<Name, number>,
): ComponentType<GlyphProps<Name>> {
	const Letter = createIconSet(codes, "icons", file);
	return function Glyph(props): ReactNode {
		return (
			<View aria-hidden style={{ width: props.size, height: props.size }}>
				<Letter {...props} />
			</View>
		);
	};
}
