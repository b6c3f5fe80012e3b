import { formatDateRange, formatWeekday } from "./date-wording";
import type { CalendarDate } from "./dates";
import { type Catalog, type Locale, translator } from "./locales";
import type { Schedule } from "./weekdays";

interface Visit extends Schedule {
	communityName: string;
	guestName: string;
	hostName: string;
	/** The community's date. A day in its year is written without the year. */
	today: CalendarDate;
}

export interface GuestTextParts extends Visit {
	code: string;
	link: string;
}

const SEGMENT_LENGTH = 160;
// The basic alphabet of 3GPP TS 23.038. One character outside it cuts a segment from 160 to 70.
const OUTSIDE_GSM_7 = /[^\n -Z_a-z£¥èéùìòÇØøÅåΔΦΓΛΩΠΨΣΘΞÆæßÉ¤¡ÄÖÑÜ§¿äöñüà]/g;

/** Straightens punctuation, and drops the accents that GSM-7 lacks if nothing else is outside it. */
function fitForTexting(message: string): string {
	const straight = message
		.replace(/[‘’ʼ´`]/g, "'")
		.replace(/[“”]/g, '"')
		.replace(/[‐‑–—]/g, "-");
	const plain = straight.replace(OUTSIDE_GSM_7, (letter) => letter.normalize("NFD").charAt(0));
	return plain.search(OUTSIDE_GSM_7) === -1 ? plain : straight;
}

/** "Wed, Mar 10", "Wed, Mar 10–Fri, Mar 12", or with weekdays "Mon–Fri, Mar 1–30". */
export function formatVisitDays(schedule: Schedule, locale: Locale, today: CalendarDate): string {
	const { startDate, endDate, weekdays } = schedule;
	if (startDate === endDate) return formatWeekday(startDate, locale, today);
	if (weekdays) return formatDateRange(schedule, locale, today);
	// The last day's year serves for both.
	return `${formatWeekday(startDate, locale, startDate)}–${formatWeekday(endDate, locale, today)}`;
}

/** Takes the first wording that fits one segment, or else the fullest. */
function write(
	keys: (keyof Catalog["guestText"])[],
	parts: Visit & Partial<GuestTextParts>,
	locale: Locale,
): string {
	const { communityName, guestName, hostName, code, link } = parts;
	const dates = formatVisitDays(parts, locale, parts.today);
	const wording = { communityName, guestName, hostName, dates, code, link };
	const texts = keys.map((key) => fitForTexting(translator(locale)(`guestText.${key}`, wording)));
	return texts.find((text) => text.length <= SEGMENT_LENGTH) ?? texts[0]!;
}

/** The message that a guest gets, by the texting channel and by the share sheet alike. */
export function guestText(parts: GuestTextParts, locale: Locale): string {
	return write(["pass", "passShort"], parts, locale);
}

export function changedDaysText(parts: GuestTextParts, locale: Locale): string {
	return write(["daysChanged", "daysChangedShort"], parts, locale);
}

export function cancelledText(parts: Visit, locale: Locale): string {
	return write(["cancelled"], parts, locale);
}
