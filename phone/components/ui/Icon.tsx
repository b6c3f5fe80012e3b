import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import type { ReactNode } from "react";
import { View } from "react-native";
import { type Tone, useColors, useTheme } from "@/theme/context";

const LARGEST_SCALE = 1.5;

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface Props {
	name: IconName;
	size?: number;
	tone?: Tone;
}

/** Decoration beside words or inside a labelled control. It keeps its room while the font loads. */
export function Icon({ name, size = 24, tone = "text" }: Props): ReactNode {
	const side = Math.round(size * Math.min(useTheme().textScale, LARGEST_SCALE));
	return (
		<View aria-hidden style={{ width: side, height: side }}>
			<MaterialIcons name={name} size={side} color={useColors()[tone]} />
		</View>
	);
}
