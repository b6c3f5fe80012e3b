import type { ComponentType, ReactNode } from "react";
import type { GlyphProps } from "./icon-font";

export function iconFont<Name extends string>(
	file: string,
	codes: Record<Name, number>,
): ComponentType<GlyphProps<Name>> {
	document.fonts.add(new FontFace("icons", `url("${file}")`, { display: "block" }));
	return function Glyph({ name, size, color }): ReactNode {
		const glyph = String.fromCodePoint(codes[name]);
		return (
			<div aria-hidden className="icon" data-glyph={glyph} style={{ fontSize: size, color }} />
		);
	};
}
