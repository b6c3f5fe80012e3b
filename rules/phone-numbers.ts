import {
	type CountryCode,
	isSupportedCountry,
	parseDigits,
	parsePhoneNumberFromString,
} from "libphonenumber-js/min";
import { cleanName } from "./names";

const PUNCTUATION = /[ ()[\]./\-\u2010-\u2015\u2212\u30fc]/g;

export function isCountry(code: string): code is CountryCode {
	return isSupportedCountry(code);
}

/** Reads a number as people type or paste it. Gives E.164, or null if it cannot be a number. */
export function readPhoneNumber(typed: string, country: string): string | null {
	const bare = cleanName(typed).normalize("NFKC").replace(PUNCTUATION, "");
	const plus = bare.startsWith("+") ? "+" : "";
	const digits = parseDigits(bare);
	// Anything left over is a letter or the mark of an extension.
	if (plus.length + digits.length !== bare.length) return null;

	const number = parsePhoneNumberFromString(
		plus + digits,
		isCountry(country) ? country : undefined,
	);
	if (!number?.isPossible()) return null;
	if (number.countryCallingCode === "1" && number.nationalNumber.length !== 10) return null;
	return number.number;
}

/** "+1 415 555 0177". */
export function formatPhoneNumber(e164: string): string {
	return parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
}

/** "••• 0177". */
export function maskPhoneNumber(e164: string): string {
	return `••• ${e164.slice(-4)}`;
}
