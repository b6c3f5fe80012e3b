import { useWindowDimensions } from "react-native";

/** Built into the app by app.config.ts, so there is nothing to wait for. */
export const FONT_FAMILY: string = "PublicSans-Regular";

/** A size of text that follows the reader's setting. Phones scale points by themselves. */
export function textUnits(points: number): number {
	return points;
}

export function useSystemTextScale(): number {
	return useWindowDimensions().fontScale;
}
