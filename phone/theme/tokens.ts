import { StyleSheet, type TextStyle } from "react-native";
import { FONT_FAMILY, textUnits } from "@/device/typeface";

export const MARGIN = 28;
export const TOUCH = 48;
export const COLUMN_WIDTH = 560;
export const CODE_POINTS = 44;

export function textStyle(points: number): TextStyle {
	return {
		fontFamily: FONT_FAMILY,
		fontSize: textUnits(points),
		lineHeight: textUnits(Math.round(points * 1.28)),
	};
}

export const POINTS = { name: 28, action: 24, title: 20, body: 17, detail: 15, small: 14 };

export const sizes = StyleSheet.create({
	name: textStyle(POINTS.name),
	action: textStyle(POINTS.action),
	title: textStyle(POINTS.title),
	body: textStyle(POINTS.body),
	detail: textStyle(POINTS.detail),
	small: textStyle(POINTS.small),
});
