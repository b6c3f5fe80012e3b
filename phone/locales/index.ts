import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { en } from "./en";
import { es } from "./es";

declare module "i18next" {
	interface CustomTypeOptions {
		resources: { translation: typeof en };
	}
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
	resources: { en: { translation: en }, es: { translation: es } },
	lng: "en",
	fallbackLng: "en",
	initAsync: false,
	// React shows a guest's name as text, whatever is in it.
	interpolation: { escapeValue: false },
});
