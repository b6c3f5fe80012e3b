import fc from "fast-check";
import moment from "moment-timezone";
import { expect, onTestFinished, test, vi } from "vitest";
import { dayIn, formatIn, startOfDay } from "../core/clock";
import { countriesWithTimezones, findTimezone, timezonesOf } from "../core/time-zones";

test.each([
	["Asia/Kolkata", "2027-03-10T19:00:00Z", "2027-03-11", "2027-03-11T18:30:00.000Z"],
	["America/Los_Angeles", "2027-03-11T02:30:00Z", "2027-03-10", "2027-03-11T08:00:00.000Z"],
	["America/New_York", "2027-03-14T05:00:00Z", "2027-03-14", "2027-03-15T04:00:00.000Z"],
	["America/New_York", "2027-11-07T04:00:00Z", "2027-11-07", "2027-11-08T05:00:00.000Z"],
	["America/Havana", "2026-03-07T20:00:00Z", "2026-03-07", "2026-03-08T05:00:00.000Z"],
	["America/Havana", "2025-11-01T20:00:00Z", "2025-11-01", "2025-11-02T04:00:00.000Z"],
	["America/Santiago", "2027-04-03T20:00:00Z", "2027-04-03", "2027-04-04T04:00:00.000Z"],
	// These two no longer turn their clocks back, which Node 20 does not know.
	["America/Vancouver", "2027-01-15T07:30:00Z", "2027-01-15", "2027-01-16T07:00:00.000Z"],
	["America/Edmonton", "2027-01-15T06:30:00Z", "2027-01-15", "2027-01-16T06:00:00.000Z"],
])("in %s, %s is on %s, which ends at %s", (zone, now, today, dayEndsAt) => {
	expect(dayIn(zone, Date.parse(now))).toEqual({ today, dayEndsAt });
});

test("an hour that the server's own zone skips makes no difference", () => {
	vi.stubEnv("TZ", "America/Nuuk");
	onTestFinished(() => void vi.unstubAllEnvs());
	expect(new Date(2027, 2, 27, 23, 30).getHours()).toBe(0);

	const zone = "America/New_York";
	const { dayEndsAt } = dayIn(zone, Date.parse("2027-03-27T17:00:00Z"));
	expect(dayEndsAt).toBe("2027-03-28T04:00:00.000Z");
	expect(formatIn(zone, "2027-03-28T03:30:00.000Z", "MMM d, h:mm a")).toBe("Mar 27, 11:30 PM");
});

test("in every zone, the day ends at the first instant of another date", () => {
	const anyZone = fc.constantFrom(...Intl.supportedValuesOf("timeZone"));
	// Most zones change their clocks in these months.
	const anyTime = fc
		.tuple(fc.constantFrom("2027-03-01", "2027-09-01", "2027-10-15"), fc.nat(40 * 24 * 60))
		.map(([from, minutes]) => Date.parse(from) + minutes * 60_000);
	fc.assert(
		fc.property(anyZone, anyTime, (zone, nowMs) => {
			const format = (ms: number) => moment.tz(ms, zone).format("YYYY-MM-DD");
			const { today, dayEndsAt } = dayIn(zone, nowMs);
			const endMs = Date.parse(dayEndsAt);
			expect([format(nowMs), format(endMs - 1)]).toEqual([today, today]);
			expect(format(endMs) > today).toBe(true);
		}),
		{ seed: 11, numRuns: 400 },
	);
});

test("the first and last dates of the calendar have a start", () => {
	expect(startOfDay("America/Denver", "0001-01-01")).toMatch(/^0001-01-01T0/);
	expect(startOfDay("Asia/Tokyo", "9999-12-31")).toBe("9999-12-30T15:00:00.000Z");
});

test("every zone that Node names has rules, and countries list theirs", () => {
	expect(Intl.supportedValuesOf("timeZone").filter((zone) => !findTimezone(zone))).toEqual([]);
	expect(["asia/kolkata", "Mars/Olympus", "__proto__", "constructor"].map(findTimezone)).toEqual([
		"Asia/Kolkata",
		null,
		null,
		null,
	]);
	expect(countriesWithTimezones()).toContain("CA");
	expect(timezonesOf("CA")).toContain("America/Vancouver");
	expect(timezonesOf("ZZ")).toEqual([]);
});
