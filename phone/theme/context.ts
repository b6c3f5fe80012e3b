// Nearly every element reads these, and a context costs it far less than a subscription to a store.
import { PALETTES } from "@guest-pass/rules";
import { createContext, use } from "react";

export type Tone = keyof typeof PALETTES.dark;

export interface Theme {
	theme: keyof typeof PALETTES;
	/** The reader's text size, as a multiple of the usual. */
	textScale: number;
	/** The width between the side margins. */
	contentWidth: number;
	/** The text is so large for the screen that things must stack, not stand side by side. */
	cramped: boolean;
}

export const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
	return use(ThemeContext)!;
}

export function useColors(): Record<Tone, string> {
	return PALETTES[useTheme().theme];
}
