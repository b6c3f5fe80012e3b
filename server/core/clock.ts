import { UTCDateMini } from "@date-fns/utc/date/mini";
import { addCalendarDays, type CalendarDate, type CommunityDay, DAY_MS } from "@guest-pass/rules";
import { format } from "date-fns/format";
import { fromZonedTime } from "date-fns-tz/fromZonedTime";
import moment from "moment-timezone";
import type { Instant } from "../db/tables";

/** Milliseconds since 1970. The server's only source of time. */
export type Clock = () => number;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

export function instant(ms: number): Instant {
	return new Date(ms).toISOString();
}

// Offsets come from moment-timezone, since Node's own rules are only as new as its release.
export function formatIn(timezone: string, time: number | Instant, pattern: string): string {
	const zoned = moment.tz(time, timezone);
	// A plain Date cannot hold a time of day that the server's own zone skips.
	return format(new UTCDateMini(zoned.valueOf() + zoned.utcOffset() * MINUTE_MS), pattern);
}

function dateIn(timezone: string, ms: number): CalendarDate {
	return formatIn(timezone, ms, "yyyy-MM-dd");
}

/** The first instant of a date in a time zone. */
export function startOfDay(timezone: string, date: CalendarDate): Instant {
	// A change of clocks can skip or repeat midnight, so the offsets on both sides are tried.
	const midnights = [-DAY_MS, DAY_MS].map((shift) => {
		const offset = moment.tz(Date.parse(date) + shift, timezone).format("Z");
		return fromZonedTime(`${date}T00:00:00`, offset).getTime();
	});
	const earlier = Math.min(...midnights);
	return instant(dateIn(timezone, earlier) === date ? earlier : Math.max(...midnights));
}

const knownDays = new Map<string, { fromMs: number; untilMs: number; day: CommunityDay }>();

/** The date in a time zone, and when it ends. Nearly every request asks, so each zone's is kept. */
export function dayIn(timezone: string, nowMs: number): CommunityDay {
	const known = knownDays.get(timezone);
	if (known && known.fromMs <= nowMs && nowMs < known.untilMs) return known.day;

	const today = dateIn(timezone, nowMs);
	const day = { today, dayEndsAt: startOfDay(timezone, addCalendarDays(today, 1)) };
	knownDays.set(timezone, { fromMs: nowMs, untilMs: Date.parse(day.dayEndsAt), day });
	return day;
}
