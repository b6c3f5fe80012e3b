import type { ReactNode } from "react";
import { iconFont } from "@/device/icon-font";
import { type Tone, useColors, useTheme } from "@/theme/context";

// Only the Material icons in use: the whole table would be 55 KB of script.
const GLYPHS = {
	"add-circle-outline": 0xe148,
	"arrow-back-ios-new": 0xe2ea,
	block: 0xe14b,
	call: 0xe0b0,
	check: 0xe5ca,
	close: 0xe5cd,
	"done-all": 0xe877,
	"expand-more": 0xe5cf,
	history: 0xe889,
	"qr-code": 0xef6b,
	"radio-button-checked": 0xe837,
	"radio-button-unchecked": 0xe836,
	schedule: 0xe8b5,
	search: 0xe8b6,
	settings: 0xe8b8,
	visibility: 0xe8f4,
	"visibility-off": 0xe8f5,
};
const LARGEST_SCALE = 1.5;

const Glyph = iconFont(
	require("@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialIcons.ttf"),
	GLYPHS,
);

export type IconName = keyof typeof GLYPHS;

interface Props {
	name: IconName;
	size?: number;
	tone?: Tone;
}

/** Decoration beside words or inside a labelled control. */
export function Icon({ name, size = 24, tone = "text" }: Props): ReactNode {
	const side = Math.round(size * Math.min(useTheme().textScale, LARGEST_SCALE));
	return <Glyph name={name} size={side} color={useColors()[tone]} />;
}
