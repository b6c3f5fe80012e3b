import { type Locale, LOCALES } from "@guest-pass/rules";
import { getLocales, useLocales } from "expo-localization";
import * as z from "zod";
import { savedStore } from "@/stores/persistence/saved-store";

const schema = z.object({
	theme: z.enum(["dark", "light"]),
	/** Null follows the phone's language. */
	locale: z.enum(LOCALES).nullable(),
	/** The language was chosen under the first release, which did not tell the server that it was. */
	localeUnsent: z.boolean(),
	homeScreenOfferClosed: z.boolean(),
});

export const usePreferences = savedStore({
	name: "preferences",
	schema,
	initial: { theme: "dark", locale: null, localeUnsent: false, homeScreenOfferClosed: false },
	migrations: [(saved) => ({ ...saved, localeUnsent: true, homeScreenOfferClosed: false })],
});

function firstSupported(wanted: { languageCode: string | null }[]): Locale {
	const supported = wanted.flatMap(({ languageCode }) =>
		LOCALES.filter((locale) => locale === languageCode),
	);
	return supported[0] ?? "en";
}

export function currentLocale(): Locale {
	return usePreferences.getState().locale ?? firstSupported(getLocales());
}

export function useLocale(): Locale {
	const ofDevice = firstSupported(useLocales());
	return usePreferences(({ locale }) => locale ?? ofDevice);
}
