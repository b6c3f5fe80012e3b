import { format } from "date-fns/format";
import { enUS } from "date-fns/locale/en-US";
import { es } from "date-fns/locale/es";
import { type CalendarDate, type DateRange, toZonelessDate } from "./dates";
import type { Locale } from "./locales";

export const DATE_FNS_LOCALES = { en: enUS, es } as const;

/** Each pattern comes without and with the year. A range within a month names the month once. */
const PATTERNS = {
	en: { day: ["MMM d", "MMM d, yyyy"], from: "MMM d", to: ["d", "d, yyyy"] },
	es: { day: ["d MMM", "d MMM yyyy"], from: "d", to: ["d MMM", "d MMM yyyy"] },
} as const;

function write(date: CalendarDate, pattern: string, locale: Locale): string {
	return format(toZonelessDate(date), pattern, { locale: DATE_FNS_LOCALES[locale] });
}

function sameYear(one: CalendarDate, other?: CalendarDate): boolean {
	return one.slice(0, 4) === other?.slice(0, 4);
}

/** "Mar 12". The year is left out only when it is the year of `today`. */
export function formatDate(date: CalendarDate, locale: Locale, today?: CalendarDate): string {
	return write(date, PATTERNS[locale].day[sameYear(date, today) ? 0 : 1], locale);
}

/** "Fri, Mar 12". */
export function formatWeekday(date: CalendarDate, locale: Locale, today?: CalendarDate): string {
	return `${write(date, "EEE", locale)}, ${formatDate(date, locale, today)}`;
}

/** "Mar 12", "Mar 12–19" or "Mar 30–Apr 2". */
export function formatDateRange(range: DateRange, locale: Locale, today?: CalendarDate): string {
	const { startDate, endDate } = range;
	if (startDate === endDate) return formatDate(startDate, locale, today);
	if (startDate.slice(0, 7) !== endDate.slice(0, 7)) {
		const yearNeedingNoMention = sameYear(startDate, endDate) ? startDate : today;
		return `${formatDate(startDate, locale, yearNeedingNoMention)}–${formatDate(endDate, locale, today)}`;
	}
	const { from, to } = PATTERNS[locale];
	return `${write(startDate, from, locale)}–${write(endDate, to[sameYear(endDate, today) ? 0 : 1], locale)}`;
}
