import fc from "fast-check";
import { expect, test } from "vitest";
import {
	addsDays,
	checkPassRequest,
	formatDateRange,
	formatWeekdays,
	nextDateOf,
	verdictOn,
} from "..";

// The model counts days from a Monday, and knows nothing of dates.
const dateOf = (day) => new Date(Date.UTC(2027, 2, 1 + day)).toISOString().slice(0, 10);
const daysOf = ({ start, nights, weekdays }) =>
	Array.from({ length: nights + 1 }, (_, night) => start + night).filter(
		(day) => weekdays?.includes((day % 7) + 1) ?? true,
	);
const scheduleOf = ({ start, nights, weekdays }) => ({
	startDate: dateOf(start),
	endDate: dateOf(start + nights),
	weekdays,
});

const anyDays = fc.record({
	start: fc.nat(20),
	nights: fc.nat(29),
	weekdays: fc.option(fc.array(fc.integer({ min: 1, max: 7 }), { minLength: 1, maxLength: 12 })),
});

const stay = { id: "stay", multiDay: true, active: true };
const visit = { id: "visit", multiDay: false, active: true };
const policy = { today: dateOf(0), maxPassDays: 30, country: "US", passTypes: [stay, visit] };
const check = (fields) =>
	checkPassRequest({ guestName: "Nan", passTypeId: "stay", ...fields }, policy as any);

test("the dates are drawn in to the first and last matching day, or refused if there is none", () => {
	fc.assert(
		fc.property(anyDays, (asked) => {
			const days = daysOf(asked);
			const chosen = [...new Set(asked.weekdays)].sort();
			expect(check(scheduleOf(asked))).toMatchObject(
				days.length === 0
					? { errors: [{ field: "weekdays", code: "weekdays_outside_dates" }] }
					: {
							value: {
								startDate: dateOf(days[0]),
								endDate: dateOf(days.at(-1)),
								weekdays: chosen.length % 7 === 0 ? null : chosen,
							},
						},
			);
		}),
		{ seed: 11, numRuns: 400 },
	);
});

test("a ready pass is valid on its days alone, and otherwise names the next", () => {
	fc.assert(
		fc.property(anyDays, fc.nat(55), (asked, today) => {
			const pass = { ...scheduleOf(asked), status: "ready" as const };
			const next = daysOf(asked).find((day) => day >= today);
			const off = today > asked.start + asked.nights ? "expired" : "not_yet";
			expect(verdictOn(pass, dateOf(today))).toBe(next === today ? "valid" : off);
			expect(nextDateOf(pass, dateOf(today))).toBe(next === undefined ? null : dateOf(next));
		}),
		{ seed: 12, numRuns: 400 },
	);
});

test("days are added exactly when one that is still to come was not there before", () => {
	fc.assert(
		fc.property(anyDays, anyDays, fc.nat(40), (before, after, today) => {
			const added = daysOf(after).some((day) => day >= today && !daysOf(before).includes(day));
			expect(addsDays(scheduleOf(after), [scheduleOf(before)], dateOf(today))).toBe(added);
		}),
		{ seed: 13, numRuns: 400 },
	);
});

test.each([
	[{ weekdays: [] }, "weekdays", "weekdays_empty"],
	[{ weekdays: [0, 1] }, "weekdays", "invalid"],
	[{ weekdays: [1.5] }, "weekdays", "invalid"],
	[{ passTypeId: "visit", endDate: null, weekdays: [1] }, "weekdays", "single_day"],
	[{ endDate: dateOf(30), weekdays: [1] }, "endDate", "span_too_long"],
	[{ startDate: "2029-03-02", endDate: "2029-03-02" }, "startDate", "start_too_far"],
	[{ startDate: "9999-12-31", endDate: "9999-12-31" }, "startDate", "start_too_far"],
])("%j is refused on %s", (fields, field, code) => {
	expect(check({ startDate: dateOf(0), endDate: dateOf(6), ...fields })).toMatchObject({
		errors: [{ field, code }],
	});
});

test("a pass may start two years from today", () => {
	expect(check({ startDate: "2029-03-01", endDate: "2029-03-05" }).ok).toBe(true);
});

test.each([
	[[1, 2, 3, 4, 5], "Mon–Fri", "lun–vie"],
	[[6, 7], "Sat, Sun", "sáb, dom"],
	[[1, 2, 3, 5], "Mon–Wed, Fri", "lun–mié, vie"],
])("%j reads as %s", (weekdays: any, english, spanish) => {
	expect([formatWeekdays(weekdays, "en"), formatWeekdays(weekdays, "es")]).toEqual([
		english,
		spanish,
	]);
});

test("weekdays come before the dates, unless there is one date", () => {
	const pass = scheduleOf({ start: 0, nights: 29, weekdays: [1, 2, 3, 4, 5] });
	expect(formatDateRange(pass, "en", dateOf(0))).toBe("Mon–Fri, Mar 1–30");
	expect(formatDateRange(pass, "es", dateOf(0))).toBe("lun–vie, 1–30 mar");
	expect(formatDateRange({ ...pass, endDate: pass.startDate }, "en", dateOf(0))).toBe("Mar 1");
});
