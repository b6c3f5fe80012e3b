import { type Locale, LOCALES } from "@guest-pass/rules";
import * as z from "zod";
import { preferredLanguages } from "@/device/languages";
import { savedStore } from "@/stores/persistence/saved-store";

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
	const spoken = preferredLanguages().flatMap((language) =>
		LOCALES.filter((locale) => locale === language),
	);
	return usePreferences.getState().locale ?? spoken[0] ?? "en";
}
