import { getLocales } from "expo-localization";

/** The phone's languages, such as "es", the most wanted first. */
export function preferredLanguages(): (string | null)[] {
	return getLocales().map(({ languageCode }) => languageCode);
}
