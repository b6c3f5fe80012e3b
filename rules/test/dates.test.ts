import fc from "fast-check";
import { afterEach, expect, test, vi } from "vitest";
import {
	addCalendarDays,
	advanceDay,
	checkPassRequest,
	fieldMessage,
	formatDateRange,
	isCalendarDate,
	spanInDays,
} from "..";

// Among them: a half-hour change of clocks, a skipped midnight, and both sides of the date line.
const DEVICE_ZONES = [
	"America/New_York",
	"America/Santiago",
	"Australia/Lord_Howe",
	"Asia/Tokyo",
	"Pacific/Kiritimati",
	"Pacific/Pago_Pago",
];
const anyDate = fc
	.date({ min: new Date("2026-01-01"), max: new Date("2033-01-01"), noInvalidDate: true })
	.map((date) => date.toISOString().slice(0, 10));

const stay = {
	id: "stay",
	communityId: "c",
	label: "Stay",
	multiDay: true,
	requiresApproval: false,
	active: true,
};
const visit = { ...stay, id: "visit", multiDay: false };

function faults(dates, { today = "2027-03-10", maxPassDays = 30 } = {}) {
	const policy = { today, maxPassDays, country: "US", passTypes: [stay, visit] };
	const checked = checkPassRequest({ guestName: "Dana", passTypeId: "stay", ...dates }, policy);
	return checked.ok ? [] : checked.errors;
}

afterEach(() => vi.unstubAllEnvs());

test.each(DEVICE_ZONES)(
	"on a device in %s, a pass is accepted exactly when its dates fit",
	(zone) => {
		vi.stubEnv("TZ", zone);
		const offsets = [
			fc.integer({ min: -3, max: 400 }),
			fc.integer({ min: -3, max: 70 }),
			fc.integer({ min: 1, max: 60 }),
		];
		fc.assert(
			fc.property(anyDate, ...offsets, (today, lead, nights, maxPassDays) => {
				const startDate = addCalendarDays(today, lead);
				const endDate = addCalendarDays(startDate, nights);
				expect(Date.parse(startDate) - Date.parse(today)).toBe(lead * 86_400_000);
				expect(spanInDays({ startDate, endDate })).toBe(nights + 1);
				const fits = lead >= 0 && nights >= 0 && nights < maxPassDays;
				expect(faults({ startDate, endDate }, { today, maxPassDays }).length === 0).toBe(fits);
				expect(formatDateRange({ startDate, endDate: startDate }, "en")).toContain(
					` ${Number(startDate.slice(8))},`,
				);
			}),
			{ seed: 7, numRuns: 300 },
		);
	},
);

test("30 days across the end of daylight saving fit, and 31 do not", () => {
	expect(faults({ startDate: "2027-10-20", endDate: "2027-11-18" })).toEqual([]);
	const [error] = faults({ startDate: "2027-10-20", endDate: "2027-11-19" });
	expect(fieldMessage(error, "en")).toBe("Passes can last at most 30 days.");
});

test("a single-day type takes no other end date, and a multi-day type needs one", () => {
	const startDate = "2027-03-10";
	expect(faults({ passTypeId: "visit", startDate })).toEqual([]);
	expect(faults({ passTypeId: "visit", startDate, endDate: "2027-03-11" })).toEqual([
		{ field: "endDate", code: "single_day" },
	]);
	expect(faults({ startDate })).toEqual([{ field: "endDate", code: "end_required" }]);
});

test("only real dates in one spelling are dates", () => {
	expect(["2028-02-29", "9999-12-31"].filter(isCalendarDate)).toHaveLength(2);
	expect(
		[
			"2027-02-29",
			"2027-04-31",
			"2027-13-01",
			"2027-3-1",
			"03/10/2027",
			"2027-03-10T00:00Z",
			"",
		].filter(isCalendarDate),
	).toEqual([]);
});

test("the day counts on from the moment that it ends", () => {
	const reported = { today: "2027-03-10", dayEndsAt: "2027-03-11T08:00:00.000Z" };
	const dateAt = (time) => advanceDay(reported, Date.parse(time)).today;
	expect(dateAt("2027-03-11T07:59:59.999Z")).toBe("2027-03-10");
	expect(dateAt("2027-03-11T08:00:00.000Z")).toBe("2027-03-11");
	expect(dateAt("2027-03-13T09:00:00.000Z")).toBe("2027-03-13");
});

test("the day of an autumn clock change keeps its extra hour", () => {
	const reported = {
		today: "2027-11-05",
		dayEndsAt: "2027-11-06T07:00:00.000Z",
		clockChanges: [{ today: "2027-11-07", dayEndsAt: "2027-11-08T08:00:00.000Z" }],
	};
	const dateAt = (time) => advanceDay(reported, Date.parse(time)).today;
	expect(dateAt("2027-11-07T06:59:00Z")).toBe("2027-11-06");
	expect(dateAt("2027-11-08T07:15:00Z")).toBe("2027-11-07");
	expect(dateAt("2027-11-08T08:00:00Z")).toBe("2027-11-08");
	expect(dateAt("2027-11-10T07:15:00Z")).toBe("2027-11-09");
});

test.each([
	["2027-03-12", "2027-03-19", "Mar 12–19", "12–19 mar"],
	["2027-03-30", "2027-04-02", "Mar 30–Apr 2", "30 mar–2 abr"],
	["2027-12-30", "2028-01-02", "Dec 30–Jan 2, 2028", "30 dic–2 ene 2028"],
	["2028-01-05", "2028-01-05", "Jan 5, 2028", "5 ene 2028"],
])("%s to %s reads as %s", (startDate, endDate, english, spanish) => {
	expect(formatDateRange({ startDate, endDate }, "en", "2027-03-10")).toBe(english);
	expect(formatDateRange({ startDate, endDate }, "es", "2027-03-10")).toBe(spanish);
});
