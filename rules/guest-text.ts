import { formatDateRange } from "./date-wording";
import type { DateRange } from "./dates";
import { type Locale, translator } from "./locales";

export interface GuestTextParts extends DateRange {
	communityName: string;
	guestName: string;
	code: string;
	link: string;
}

/** The message that a guest gets, by the texting channel and by the share sheet alike. */
export function guestText(parts: GuestTextParts, locale: Locale): string {
	const { communityName, guestName, code, link } = parts;
	const dates = formatDateRange(parts, locale).replace("–", "-");
	return translator(locale)("guestText.pass", { communityName, guestName, dates, code, link });
}
