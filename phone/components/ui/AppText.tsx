import { PALETTES } from "@guest-pass/rules";
import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps, type TextStyle } from "react-native";
import { type Tone, useTheme } from "@/theme/context";
import { textStyle, POINTS, sizes } from "@/theme/tokens";

export interface AppTextProps extends TextProps {
	size?: keyof typeof sizes;
	tone?: Tone;
	centred?: boolean;
}

const LONG_WORD_EMS = 6.5;

function inksOf(palette: Record<Tone, string>): Record<string, TextStyle> {
	const inks = Object.entries(palette).map(([tone, color]) => [tone, { color }]);
	return StyleSheet.create(Object.fromEntries(inks));
}

// Made once, since a browser would otherwise work out a style for each piece of text.
const INKS = { dark: inksOf(PALETTES.dark), light: inksOf(PALETTES.light) };

/** No line breaks inside a masked number, or begins with a separating dot. */
function bindSpaces(text: ReactNode): ReactNode {
	if (typeof text !== "string") return text;
	return text.replaceAll("••• ", "•••\u00a0").replaceAll(" · ", "\u00a0· ");
}

export function AppText({
	size = "detail",
	tone = "text",
	centred,
	style,
	children,
	...rest
}: AppTextProps): ReactNode {
	const { theme, textScale, contentWidth } = useTheme();
	// The largest sizes stop growing where a line would no longer hold a long word.
	const most = Math.max(contentWidth / textScale / LONG_WORD_EMS, POINTS.title);
	const letters = POINTS[size] > most ? textStyle(most) : sizes[size];
	return (
		<Text
			{...rest}
			style={[styles.wraps, letters, INKS[theme][tone], centred && styles.centred, style]}
		>
			{bindSpaces(children)}
		</Text>
	);
}

const styles = StyleSheet.create({
	// On the web a name in Arabic or Hebrew would otherwise jump to the right margin.
	wraps: { flexShrink: 1, minWidth: 0, maxWidth: "100%", textAlign: "left" },
	centred: { textAlign: "center" },
});
