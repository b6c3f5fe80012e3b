import {
	type CountryCode,
	isSupportedCountry,
	isValidPhoneNumber as isKnownMobile,
	parseDigits,
	parsePhoneNumberFromString,
} from "libphonenumber-js/mobile";
import { cleanName, normalize } from "./names";

const LONGEST_TYPED = 100;
const LINK_SCHEME = /^(tel|sms):/i;
const PUNCTUATION = /[ ()[\]./\-\u200c\u200d\u2010-\u2015\u2212\u30fc]/g;
// Mexico dropped this 1 in 2019, and chat apps still show it.
const OLD_MEXICAN_MOBILE = /^\+521(?=\d{10}$)/;
// No North American area code starts with 0 or 1.
const NO_AREA_CODE = /^\+1[01]/;

export function isCountry(code: string): code is CountryCode {
	return isSupportedCountry(code);
}

/** Reads a number as people type or paste it. Gives E.164, or null if it cannot be a number. */
export function readPhoneNumber(typed: string, country: string): string | null {
	if (typed.length > LONGEST_TYPED) return null;
	const bare = normalize(cleanName(typed), "NFKC")
		.replace(LINK_SCHEME, "")
		.replace(PUNCTUATION, "");
	const plus = bare.startsWith("+") ? "+" : "";
	const digits = parseDigits(bare);
	// Anything left over is a letter or the mark of an extension.
	if (plus.length + digits.length !== bare.length) return null;

	const read = parsePhoneNumberFromString(plus + digits, isCountry(country) ? country : undefined);
	if (!read || NO_AREA_CODE.test(read.number)) return null;
	if (OLD_MEXICAN_MOBILE.test(read.number)) return read.number.replace(OLD_MEXICAN_MOBILE, "+52");
	if (read.countryCallingCode === "1" && read.nationalNumber.length !== 10) return null;
	return read.isPossible() ? read.number : null;
}

/** In no mobile range that the library knows. New ranges open, so this is no reason to refuse. */
export function isDoubtfulMobile(e164: string): boolean {
	return !isKnownMobile(e164);
}

/** Starts as its country's mobiles do, but is a digit short or long for one. */
export function isImpossibleMobile(e164: string): boolean {
	return isDoubtfulMobile(e164) && (isKnownMobile(`${e164}0`) || isKnownMobile(e164.slice(0, -1)));
}

/** Like `readPhoneNumber`, and null too for a number that no mobile of its country could have. */
export function readMobile(typed: string, country: string): string | null {
	const number = readPhoneNumber(typed, country);
	return number && !isImpossibleMobile(number) ? number : null;
}

/** "+1 415 555 0177". */
export function formatPhoneNumber(e164: string): string {
	return parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
}

/** "••• 0177". */
export function maskPhoneNumber(e164: string): string {
	return `••• ${e164.slice(-4)}`;
}
