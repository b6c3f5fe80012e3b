import { type CalendarDate, type CommunityDay, DAY_MS } from "@guest-pass/rules";
import { format } from "date-fns/format";
import { toZonedTime } from "date-fns-tz/toZonedTime";
import type { Instant } from "../db/tables";

/** Milliseconds since 1970. The server's only source of time. */
export type Clock = () => number;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

export function instant(ms: number): Instant {
	return new Date(ms).toISOString();
}

// date-fns-tz's own formatInTimeZone imports all of date-fns, which slows every start.
export function formatIn(timezone: string, time: number | Instant, pattern: string): string {
	return format(toZonedTime(time, timezone), pattern);
}

function dateIn(timezone: string, ms: number): CalendarDate {
	return formatIn(timezone, ms, "yyyy-MM-dd");
}

// Searched for, since a change of clocks can skip or repeat midnight itself.
function endOfDay(timezone: string, today: CalendarDate, nowMs: number): number {
	let within = nowMs;
	let beyond = nowMs + 2 * DAY_MS;
	while (beyond - within > 1) {
		const middle = Math.floor((within + beyond) / 2);
		if (dateIn(timezone, middle) > today) beyond = middle;
		else within = middle;
	}
	return beyond;
}

const knownDays = new Map<string, { fromMs: number; untilMs: number; day: CommunityDay }>();

/** The date in a time zone, and when it ends. Nearly every request asks, so each zone's is kept. */
export function dayIn(timezone: string, nowMs: number): CommunityDay {
	const known = knownDays.get(timezone);
	if (known && known.fromMs <= nowMs && nowMs < known.untilMs) return known.day;

	const today = dateIn(timezone, nowMs);
	const untilMs = endOfDay(timezone, today, nowMs);
	const day = { today, dayEndsAt: instant(untilMs) };
	knownDays.set(timezone, { fromMs: nowMs, untilMs, day });
	return day;
}
