import { type ReactNode, useMemo } from "react";
import { useWindowDimensions } from "react-native";
import { useSystemTextScale } from "@/device/typeface";
import { usePreferences } from "@/stores/session/preferences";
import { ThemeContext } from "./context";
import { COLUMN_WIDTH, MARGIN } from "./tokens";

/** The narrowest content that has room for things side by side, at the usual text size. */
const ROOMY_WIDTH = 250;

/** Gives every screen the resident's theme and text size. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
	const theme = usePreferences((preferences) => preferences.theme);
	const textScale = useSystemTextScale();
	const contentWidth = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * MARGIN;
	const value = useMemo(
		() => ({ theme, textScale, contentWidth, cramped: contentWidth / textScale < ROOMY_WIDTH }),
		[theme, textScale, contentWidth],
	);
	return <ThemeContext value={value}>{children}</ThemeContext>;
}
