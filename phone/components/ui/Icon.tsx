import createIconSet from "@expo/vector-icons/createIconSet";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useTextScale } from "@/device/typeface";
import { type Tone, useColors } from "@/hooks/useColors";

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

const Glyph = createIconSet(
	GLYPHS,
	"material",
	require("@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialIcons.ttf"),
);

export type IconName = keyof typeof GLYPHS;

interface Props {
	name: IconName;
	size?: number;
	tone?: Tone;
}

/** Decoration beside words or inside a labelled control. It keeps its room while its font loads. */
export function Icon({ name, size = 24, tone = "text" }: Props): ReactNode {
	const side = Math.round(size * Math.min(useTextScale(), LARGEST_SCALE));
	const color = useColors()[tone];
	return (
		<View aria-hidden style={{ width: side, height: side }}>
			<Glyph name={name} size={side} color={color} />
		</View>
	);
}
