import { addCalendarDays, type CalendarDate, type CommunityDay, DAY_MS } from "@guest-pass/rules";
import { dayIn, formatIn, instant, startOfDay } from "../core/clock";
import { todayIn } from "../core/context";
import type { CommunityRow } from "../db/tables";

// Longer than a phone stays signed in without reaching the server.
const DAYS_AHEAD = 92;
// Long enough to notice on Monday a wrong zone that was chosen on Friday.
const ZONE_TRIAL_MS = 4 * DAY_MS;

const knownClockChanges = new Map<string, { today: CalendarDate; days: CommunityDay[] }>();

/** The coming days that do not have 24 hours. With these, a phone needs no time zone data. */
export function clockChangesIn(timezone: string, nowMs: number): CommunityDay[] {
	const { today, dayEndsAt } = dayIn(timezone, nowMs);
	const known = knownClockChanges.get(timezone);
	if (known?.today === today) return known.days;

	const days: CommunityDay[] = [];
	let startsAt = dayEndsAt;
	for (let ahead = 1; ahead <= DAYS_AHEAD; ahead++) {
		const endsAt = startOfDay(timezone, addCalendarDays(today, ahead + 1));
		if (Date.parse(endsAt) - Date.parse(startsAt) !== DAY_MS)
			days.push({ today: addCalendarDays(today, ahead), dayEndsAt: endsAt });
		startsAt = endsAt;
	}
	knownClockChanges.set(timezone, { today, days });
	return days;
}

/** The community's zone or, while a change of it may yet be undone, whichever has the earlier time. */
function slowerZone(
	{ timezone, formerTimezone, formerTimezoneUntil }: CommunityRow,
	nowMs: number,
): string {
	if (!formerTimezone || !formerTimezoneUntil || formerTimezoneUntil <= instant(nowMs))
		return timezone;
	const timeIn = (zone: string): string => formatIn(zone, nowMs, "yyyy-MM-dd HH:mm");
	return timeIn(formerTimezone) < timeIn(timezone) ? formerTimezone : timezone;
}

/** The date by which passes expire. That cannot be undone, so a slip of the zone must not cause it. */
export function expiryDateIn(community: CommunityRow, nowMs: number): CalendarDate {
	return todayIn({ timezone: slowerZone(community, nowMs) }, nowMs);
}

/** What a community that changes its zone keeps of the old one, for `expiryDateIn`. */
export function leavingZone(
	community: CommunityRow,
	nowMs: number,
): Pick<CommunityRow, "formerTimezone" | "formerTimezoneUntil"> {
	return {
		formerTimezone: slowerZone(community, nowMs),
		formerTimezoneUntil: instant(nowMs + ZONE_TRIAL_MS),
	};
}
