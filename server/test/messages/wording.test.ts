import {
	addCalendarDays,
	cancelledText,
	changedDaysText,
	guestText,
	LOCALES,
	tidyWeekdays,
} from "@guest-pass/rules";
import fc from "fast-check";
import { expect, test } from "vitest";

const PARTS = {
	communityName: "Cypress Point",
	guestName: "Dana Ruiz",
	hostName: "Ana Peña",
	startDate: "2027-03-10",
	endDate: "2027-03-10",
	weekdays: null,
	today: "2027-03-10",
	code: "K7M2Q9XA",
	link: `https://passes.example.com/p/${"x".repeat(22)}`,
};

test.each([
	[{}, "Wed, Mar 10", "mié, 10 mar"],
	[{ endDate: "2027-03-13" }, "Wed, Mar 10-Sat, Mar 13", "mié, 10 mar-sab, 13 mar"],
	[
		{ endDate: "2027-03-31", weekdays: [1, 2, 3, 4, 5] },
		"Mon-Fri, Mar 10-31",
		"lun-vie, 10-31 mar",
	],
	[
		{ startDate: "2027-12-30", endDate: "2028-01-02" },
		"Thu, Dec 30-Sun, Jan 2, 2028",
		"jue, 30 dic-dom, 2 ene 2028",
	],
])("a text names the host and the days of %j", (days: any, english, spanish) => {
	expect(guestText({ ...PARTS, ...days }, "en")).toBe(
		`Cypress Point: pass for Dana Ruiz from Ana Peña, ${english}. Code K7M2Q9XA\n${PARTS.link}`,
	);
	expect(guestText({ ...PARTS, ...days }, "es")).toContain(`Dana Ruiz, ${spanish}. Clave`);
});

test("every text stays within GSM-7 and one segment, for ordinary names", () => {
	const name = fc.constantFrom(
		"Dana Ruiz",
		"Seán O’Brien",
		"María García",
		"Jo Smith‑Lee",
		"Zoë Müller",
	);
	const parts = fc
		.tuple(
			name,
			name,
			fc.nat(400),
			fc.nat(29),
			fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
		)
		.map(([guestName, hostName, daysAhead, nights, weekdays]) => {
			const startDate = addCalendarDays(PARTS.today, daysAhead);
			const endDate = addCalendarDays(startDate, nights);
			const everyDay = daysAhead % 2 === 0;
			const days = { startDate, endDate, weekdays: everyDay ? null : tidyWeekdays(weekdays) };
			return { ...PARTS, guestName, hostName, ...days };
		});
	const wording = fc.constantFrom(guestText, changedDaysText, cancelledText);
	fc.assert(
		fc.property(parts, wording, fc.constantFrom(...LOCALES), (parts, write, locale) => {
			expect(write(parts, locale)).toMatch(/^[A-Za-z0-9éü'() .,:/\n-]{1,160}$/);
		}),
		{ seed: 3, numRuns: 1000 },
	);
});

test("names keep their accents where dropping them would save nothing", () => {
	expect(guestText({ ...PARTS, guestName: "王芳", hostName: "María O’Dea" }, "en")).toContain(
		"王芳 from María O'Dea",
	);
});

test("a name that looks like a placeholder stays a name", () => {
	const text = guestText({ ...PARTS, guestName: "{{code}}", hostName: "$t(mail.party) $&" }, "en");
	expect(text).toContain("for {{code}} from $t(mail.party) $&, Wed, Mar 10. Code K7M2Q9XA");
});
