import fc from "fast-check";
import { expect, test } from "vitest";
import { dayIn } from "../core/clock";

test.each([
	["Asia/Kolkata", "2027-03-10T19:00:00Z", "2027-03-11", "2027-03-11T18:30:00.000Z"],
	["America/Los_Angeles", "2027-03-11T02:30:00Z", "2027-03-10", "2027-03-11T08:00:00.000Z"],
	["America/New_York", "2027-03-14T05:00:00Z", "2027-03-14", "2027-03-15T04:00:00.000Z"],
	["America/New_York", "2027-11-07T04:00:00Z", "2027-11-07", "2027-11-08T05:00:00.000Z"],
	["America/Havana", "2027-03-13T20:00:00Z", "2027-03-13", "2027-03-14T05:00:00.000Z"],
])("in %s, %s is on %s, which ends at %s", (zone, now, today, dayEndsAt) => {
	expect(dayIn(zone, Date.parse(now))).toEqual({ today, dayEndsAt });
});

test("in every zone, the day ends at the first instant of another date", () => {
	const anyZone = fc.constantFrom(...Intl.supportedValuesOf("timeZone"));
	// Most zones change their clocks in these months.
	const anyTime = fc
		.tuple(fc.constantFrom("2027-03-01", "2027-09-01", "2027-10-15"), fc.nat(40 * 24 * 60))
		.map(([from, minutes]) => Date.parse(from) + minutes * 60_000);
	fc.assert(
		fc.property(anyZone, anyTime, (timeZone, nowMs) => {
			const { format } = new Intl.DateTimeFormat("sv", { timeZone });
			const { today, dayEndsAt } = dayIn(timeZone, nowMs);
			const endMs = Date.parse(dayEndsAt);
			expect([format(nowMs), format(endMs - 1)]).toEqual([today, today]);
			expect(format(endMs) > today).toBe(true);
		}),
		{ seed: 11, numRuns: 400 },
	);
});
