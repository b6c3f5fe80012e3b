import type { Locale } from "@guest-pass/rules";
import { createInstance, type TFunction } from "i18next";
import { en } from "./en";
import { es } from "./es";

declare module "i18next" {
	interface CustomTypeOptions {
		resources: { translation: typeof en };
	}
}

const i18n = createInstance();

void i18n.init({
	resources: { en: { translation: en }, es: { translation: es } },
	lng: "en",
	fallbackLng: "en",
	initAsync: false,
	// React shows a guest's name as text, whatever is in it.
	interpolation: { escapeValue: false },
});

/** Looks up each fixed phrase once, since every row of a list asks for the same few. */
export function translator(locale: Locale): TFunction {
	const translate = i18n.getFixedT(locale) as (key: string, values?: object) => string;
	const phrases: Record<string, string> = {};
	return ((key: string, values?: object) =>
		values ? translate(key, values) : (phrases[key] ??= translate(key))) as TFunction;
}
