import { format } from "date-fns/format";
import { type CalendarDate, type DateRange, toZonelessDate } from "./dates";
import { type Catalog, dateLocaleOf, type Locale, translator } from "./locales";

function write(date: CalendarDate, name: keyof Catalog["datePatterns"], locale: Locale): string {
	const pattern = translator(locale)(`datePatterns.${name}`);
	return format(toZonelessDate(date), pattern, { locale: dateLocaleOf(locale) });
}

function sameYear(one: CalendarDate, other?: CalendarDate): boolean {
	return one.slice(0, 4) === other?.slice(0, 4);
}

/** "Mar 12". The year is left out only when it is the year of `today`. */
export function formatDate(date: CalendarDate, locale: Locale, today?: CalendarDate): string {
	return write(date, sameYear(date, today) ? "day" : "dayWithYear", locale);
}

/** "Fri, Mar 12". */
export function formatWeekday(date: CalendarDate, locale: Locale, today?: CalendarDate): string {
	return `${write(date, "weekday", locale)}, ${formatDate(date, locale, today)}`;
}

/** "Mar 12", "Mar 12–19" or "Mar 30–Apr 2". */
export function formatDateRange(range: DateRange, locale: Locale, today?: CalendarDate): string {
	const { startDate, endDate } = range;
	if (startDate === endDate) return formatDate(startDate, locale, today);
	if (startDate.slice(0, 7) !== endDate.slice(0, 7)) {
		const yearNeedingNoMention = sameYear(startDate, endDate) ? startDate : today;
		return `${formatDate(startDate, locale, yearNeedingNoMention)}–${formatDate(endDate, locale, today)}`;
	}
	return `${write(startDate, "rangeStart", locale)}–${write(endDate, sameYear(endDate, today) ? "rangeEnd" : "rangeEndWithYear", locale)}`;
}
