import type { Locale as DateLocale } from "date-fns";
import { createInstance, type TFunction } from "i18next";
import * as catalogs from "./catalogs";

export type Locale = keyof typeof catalogs;
export type Catalog = typeof catalogs.en.translation;

declare module "i18next" {
	interface CustomTypeOptions {
		resources: { translation: Catalog };
	}
}

export const LOCALES = Object.keys(catalogs) as Locale[];

export const i18n = createInstance();

void i18n.init({
	resources: Object.fromEntries(
		LOCALES.map((locale) => [locale, { translation: catalogs[locale].translation }]),
	),
	lng: "en",
	fallbackLng: "en",
	initAsync: false,
	// Whatever shows the result escapes it for its own medium.
	interpolation: { escapeValue: false },
});

export function translator(locale: Locale): TFunction {
	return i18n.getFixedT(locale);
}

export function dateLocaleOf(locale: Locale): DateLocale {
	return catalogs[locale].dateLocale;
}
