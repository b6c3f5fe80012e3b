import { StyleSheet, type TextStyle } from "react-native";
import { FONT_FAMILY, textUnits } from "@/device/typeface";

export const MARGIN = 28;
export const TOUCH = 48;
export const COLUMN_WIDTH = 560;
export const CODE_POINTS = 44;

export function lettering(points: number): TextStyle {
	return {
		fontFamily: FONT_FAMILY,
		fontSize: textUnits(points),
		lineHeight: textUnits(Math.round(points * 1.28)),
	};
}

export const sizes = StyleSheet.create({
	name: lettering(28),
	action: lettering(24),
	title: lettering(20),
	body: lettering(17),
	detail: lettering(15),
	small: lettering(14),
});
