import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Text, type TextProps } from "@/device/elements";
import { type Tone, useColors } from "@/hooks/look";
import { sizes } from "./theme";

export interface WordsProps extends TextProps {
	size?: keyof typeof sizes;
	tone?: Tone;
	centred?: boolean;
}

/** No line breaks inside a masked number, or begins with a separating dot. */
function bindSpaces(text: ReactNode): ReactNode {
	if (typeof text !== "string") return text;
	return text.replaceAll("••• ", "•••\u00a0").replaceAll(" · ", "\u00a0· ");
}

export function Words({
	size = "detail",
	tone = "text",
	centred,
	style,
	children,
	...rest
}: WordsProps): ReactNode {
	const color = useColors()[tone];
	return (
		<Text
			{...rest}
			style={[styles.wraps, sizes[size], { color }, centred && styles.centred, style]}
		>
			{bindSpaces(children)}
		</Text>
	);
}

const styles = StyleSheet.create({
	// On the web a name in Arabic or Hebrew would otherwise jump to the right margin.
	wraps: { flexShrink: 1, maxWidth: "100%", textAlign: "left" },
	centred: { textAlign: "center" },
});
