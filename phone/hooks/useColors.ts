import { PALETTES } from "@guest-pass/rules";
import { usePreferences } from "@/stores/preferences";

export type Tone = keyof typeof PALETTES.dark;

export function useTheme(): keyof typeof PALETTES {
	return usePreferences((preferences) => preferences.theme);
}

export function useColors(): Record<Tone, string> {
	return PALETTES[useTheme()];
}
