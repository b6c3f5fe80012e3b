import { PALETTES } from "@guest-pass/rules";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { AboveKeyboard } from "@/device/AboveKeyboard";
import { applySystemUi } from "@/device/system-ui";
import { WordingProvider } from "@/i18n/WordingProvider";
import { useLocale, usePreferences } from "@/stores/session/preferences";
import { ThemeProvider } from "@/theme/ThemeProvider";

/** What lies around every screen: the theme, the language, and the system's bars and keyboard. */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
	const theme = usePreferences((preferences) => preferences.theme);
	const locale = useLocale();
	useEffect(() => applySystemUi(theme, locale), [theme, locale]);

	return (
		<GestureHandlerRootView style={{ flex: 1, backgroundColor: PALETTES[theme].page }}>
			<StatusBar style={theme === "dark" ? "light" : "dark"} />
			<ThemeProvider>
				<WordingProvider>
					<AboveKeyboard>{children}</AboveKeyboard>
				</WordingProvider>
			</ThemeProvider>
		</GestureHandlerRootView>
	);
}
