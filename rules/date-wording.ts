import { format } from "date-fns/format";
import { addCalendarDays, type CalendarDate, type DateRange, toZonelessDate } from "./dates";
import { type Catalog, dateLocaleOf, type Locale, translator } from "./locales";
import type { Schedule, Weekday } from "./weekdays";

const A_SUNDAY = "2023-01-01";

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

/** "Mon", or with `long` "Monday". */
export function weekdayName(weekday: Weekday, locale: Locale, long = false): string {
	return write(addCalendarDays(A_SUNDAY, weekday), long ? "weekdayInFull" : "weekday", locale);
}

/** "Mon–Fri", "Sat, Sun" or "Mon–Wed, Fri". */
export function formatWeekdays(weekdays: readonly Weekday[], locale: Locale): string {
	const runs: string[][] = [];
	weekdays.forEach((weekday, index) => {
		if (weekdays[index - 1] !== weekday - 1) runs.push([]);
		runs[runs.length - 1]!.push(weekdayName(weekday, locale));
	});
	return runs
		.map((run) => (run.length > 2 ? `${run[0]}–${run[run.length - 1]}` : run.join(", ")))
		.join(", ");
}

/** "Mar 12", "Mar 12–19", "Mar 30–Apr 2", or with weekdays "Mon–Fri, Mar 1–30". */
export function formatDateRange(
	{ weekdays, ...range }: DateRange & Partial<Schedule>,
	locale: Locale,
	today?: CalendarDate,
): string {
	const dates = formatEnds(range, locale, today);
	if (!weekdays || range.startDate === range.endDate) return dates;
	return `${formatWeekdays(weekdays, locale)}, ${dates}`;
}

function formatEnds(range: DateRange, locale: Locale, today?: CalendarDate): string {
	const { startDate, endDate } = range;
	if (startDate === endDate) return formatDate(startDate, locale, today);
	if (startDate.slice(0, 7) !== endDate.slice(0, 7)) {
		const yearNeedingNoMention = sameYear(startDate, endDate) ? startDate : today;
		return `${formatDate(startDate, locale, yearNeedingNoMention)}–${formatDate(endDate, locale, today)}`;
	}
	return `${write(startDate, "rangeStart", locale)}–${write(endDate, sameYear(endDate, today) ? "rangeEnd" : "rangeEndWithYear", locale)}`;
}
