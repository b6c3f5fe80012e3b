import { type ReactNode, useMemo } from "react";
import { useWindowDimensions } from "react-native";
import { useSystemTextScale } from "@/device/typeface";
import { ThemeContext } from "@/theme/context";
import { createWording, WordingContext } from "@/i18n/wording";
import { useToday } from "@/stores/session/day";
import { currentLocale, usePreferences } from "@/stores/session/preferences";
import { COLUMN_WIDTH, MARGIN } from "@/theme/tokens";

/** The narrowest content that has room for things side by side, at the usual text size. */
const ROOMY_WIDTH = 250;

/** Gives every screen the reader's theme, text size and language. */
export function AppProviders({ children }: { children: ReactNode }): ReactNode {
	const { theme } = usePreferences();
	const textScale = useSystemTextScale();
	const contentWidth = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * MARGIN;
	const look = useMemo(
		() => ({ theme, textScale, contentWidth, cramped: contentWidth / textScale < ROOMY_WIDTH }),
		[theme, textScale, contentWidth],
	);
	const locale = currentLocale();
	const today = useToday();
	const wording = useMemo(() => createWording(locale, today), [locale, today]);

	return (
		<ThemeContext value={look}>
			<WordingContext value={wording}>{children}</WordingContext>
		</ThemeContext>
	);
}
