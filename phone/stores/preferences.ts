import { type Locale, LOCALES } from "@guest-pass/rules";
import { getLocales } from "expo-localization";
import * as z from "zod";
import { savedStore } from "./kinds";

const schema = z.object({
	theme: z.enum(["dark", "light"]),
	/** Null follows the phone's language. */
	locale: z.enum(LOCALES).nullable(),
});

export const usePreferences = savedStore({
	name: "preferences",
	schema,
	initial: { theme: "dark", locale: null },
});

export function currentLocale(): Locale {
	const spoken = getLocales().flatMap(({ languageCode }) =>
		LOCALES.filter((locale) => locale === languageCode),
	);
	return usePreferences.getState().locale ?? spoken[0] ?? "en";
}
