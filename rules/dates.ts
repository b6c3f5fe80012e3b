import { UTCDateMini } from "@date-fns/utc/date/mini";
import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

/** A day on the community's calendar, such as `2027-03-10`. These sort as plain text. */
export type CalendarDate = string;

export interface DateRange {
	startDate: CalendarDate;
	endDate: CalendarDate;
}

/** The community's date and the instant at which it ends, as the server last reported them. */
export interface CommunityDay {
	today: CalendarDate;
	dayEndsAt: string;
}

export const DAY_MS = 86_400_000;

/** A date whose getters read UTC, so that date-fns never consults this device's zone. */
export function toZonelessDate(date: CalendarDate): Date {
	return new UTCDateMini(`${date}T00:00:00Z`);
}

export function addCalendarDays(date: CalendarDate, days: number): CalendarDate {
	return addDays(toZonelessDate(date), days).toISOString().slice(0, 10);
}

export function isCalendarDate(text: string): boolean {
	if (!/^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(text)) return false;
	// An engine either refuses February 30 or rolls it over into March.
	return toZonelessDate(text).getDate() === Number(text.slice(8));
}

/** How many days a range covers, counting both ends. */
export function spanInDays({ startDate, endDate }: DateRange): number {
	return differenceInCalendarDays(toZonelessDate(endDate), toZonelessDate(startDate)) + 1;
}

export function overlaps(one: DateRange, other: DateRange): boolean {
	return one.startDate <= other.endDate && other.startDate <= one.endDate;
}

function countDays(reported: CommunityDay, nowMs: number): CommunityDay {
	const endsAtMs = Date.parse(reported.dayEndsAt);
	const days = nowMs < endsAtMs ? 0 : Math.floor((nowMs - endsAtMs) / DAY_MS) + 1;
	return {
		today: addCalendarDays(reported.today, days),
		dayEndsAt: new Date(endsAtMs + days * DAY_MS).toISOString(),
	};
}

/**
 * Counts days on from a reported one, so that phones need no time zone data. `clockChanges` are the
 * coming days that do not have 24 hours, in order.
 */
export function advanceDay(
	{ clockChanges = [], ...reported }: CommunityDay & { clockChanges?: readonly CommunityDay[] },
	nowMs: number,
): CommunityDay {
	const isOver = (day: CommunityDay): boolean => Date.parse(day.dayEndsAt) <= nowMs;
	const counted = countDays(clockChanges.filter(isOver).pop() ?? reported, nowMs);
	const next = clockChanges.find((day) => !isOver(day));
	return next && next.today <= counted.today ? next : counted;
}
