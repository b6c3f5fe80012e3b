import {
	addCalendarDays,
	includesDay,
	type Locale,
	nextDateOf,
	type Schedule,
	spanInDays,
	translator,
} from "@guest-pass/rules";
import ical, { ICalEventRepeatingFreq, ICalWeekday } from "ical-generator";
import { digest } from "../core/secrets";
import type { GuestsView } from "../passes/guest-link";

const { MO, TU, WE, TH, FR, SA, SU } = ICalWeekday;
const DAY_NAMES = { 1: MO, 2: TU, 3: WE, 4: TH, 5: FR, 6: SA, 7: SU };

function countDays(schedule: Schedule): number {
	const dates = Array.from({ length: spanInDays(schedule) }, (_, index) =>
		addCalendarDays(schedule.startDate, index),
	);
	return dates.filter((date) => includesDay(schedule, date)).length;
}

/** The visit as an all-day event. Calendars get shared, so it holds the link and not the code. */
export function calendarFile(pass: GuestsView, locale: Locale, nowMs: number): string {
	const t = translator(locale);
	const { endDate, weekdays, hostName, link } = pass;
	// The start is fixed once the guest has entered, and may since have become a day off.
	const startDate = nextDateOf(pass, pass.startDate) ?? pass.startDate;
	const calendar = ical({ prodId: { company: "Guest Pass", product: "Guest Pass" } });
	calendar.createEvent({
		// Adding the pass again after a change then replaces the event.
		id: digest(link),
		sequence: pass.version,
		stamp: new Date(nowMs),
		allDay: true,
		start: startDate,
		end: addCalendarDays(weekdays ? startDate : endDate, 1),
		// A count, since the library writes `until` with a time, which an all-day event may not have.
		repeating: weekdays && {
			freq: ICalEventRepeatingFreq.WEEKLY,
			byDay: weekdays.map((weekday) => DAY_NAMES[weekday]),
			count: countDays(pass),
		},
		summary: t("guestPage.event", { hostName }),
		location: pass.communityName,
		description: [t("guestPage.eventLink", { link }), pass.directions].filter(Boolean).join("\n\n"),
		url: link,
	});
	return calendar.toString();
}
