import { type Locale, PALETTES } from "@guest-pass/rules";
import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance } from "react-native";

/** Matches what the system draws (keyboard, pickers, the window behind the app) to the app. */
export function applySystemUi(theme: keyof typeof PALETTES, _locale: Locale): void {
	Appearance.setColorScheme(theme);
	void setBackgroundColorAsync(PALETTES[theme].page);
}

/** Only a browser has a window to name. */
export function setWindowTitle(_title: string): void {}
