import { getISODay } from "date-fns/getISODay";
import { addCalendarDays, type CalendarDate, type DateRange, toZonelessDate } from "./dates";

/** Monday to Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;
export type Weekday = (typeof WEEKDAYS)[number];

/** The days on which a pass works. Null `weekdays` is every day between the dates. */
export interface Schedule extends DateRange {
	weekdays: Weekday[] | null;
}

function weekdayOf(date: CalendarDate): Weekday {
	return getISODay(toZonelessDate(date)) as Weekday;
}

/** In order and once each, and null for all seven. */
export function tidyWeekdays(chosen: readonly number[] | null | undefined): Weekday[] | null {
	const weekdays = WEEKDAYS.filter((weekday) => chosen?.includes(weekday) ?? true);
	return weekdays.length === WEEKDAYS.length ? null : weekdays;
}

/** The one test of whether a pass's days include a date. */
export function includesDay(schedule: Schedule, date: CalendarDate): boolean {
	if (date < schedule.startDate || date > schedule.endDate) return false;
	return schedule.weekdays?.includes(weekdayOf(date)) ?? true;
}

function nearestDay(schedule: Schedule, from: CalendarDate, step: 1 | -1): CalendarDate | null {
	if (includesDay(schedule, from)) return from;
	const week = WEEKDAYS.map((days) => addCalendarDays(from, days * step));
	return week.find((date) => includesDay(schedule, date)) ?? null;
}

/** The first day, from `today` on, on which a pass works. Null if none is left. */
export function nextDateOf(schedule: Schedule, today: CalendarDate): CalendarDate | null {
	return nearestDay(schedule, schedule.startDate > today ? schedule.startDate : today, 1);
}

/** Moves the dates in to the first and last day that the pass works. Null if it never does. */
export function drawIn(schedule: Schedule): Schedule | null {
	const startDate = nearestDay(schedule, schedule.startDate, 1);
	const endDate = nearestDay(schedule, schedule.endDate, -1);
	return startDate && endDate ? { startDate, endDate, weekdays: schedule.weekdays } : null;
}

export function isSameSchedule(one: Schedule, other: Schedule): boolean {
	return (
		one.startDate === other.startDate &&
		one.endDate === other.endDate &&
		one.weekdays?.join() === other.weekdays?.join()
	);
}

/** Whether `schedule` has a day, from `today` on, that none of `others` has. */
export function addsDays(schedule: Schedule, others: Schedule[], today: CalendarDate): boolean {
	let date = nextDateOf(schedule, today);
	while (date) {
		const day = date;
		if (!others.some((other) => includesDay(other, day))) return true;
		date = day < schedule.endDate ? nextDateOf(schedule, addCalendarDays(day, 1)) : null;
	}
	return false;
}
