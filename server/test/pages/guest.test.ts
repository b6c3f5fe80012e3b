import { expect, test } from "vitest";
import { useSite } from "./visitor";

const site = useSite();

test("a guest sees the pass, its host and its code, and nothing private", async () => {
	site.server.nextCodes.push("K7M2Q9XA");
	const details = { note: "Key under the mat", guestMobile: "+14155550177" };
	const { link } = await site.sendPass("Priya Nair", "houseGuest", details);
	const { text, html, headers } = await site.visitor().get(link);

	expect(text).toContain(
		"Cypress PointPriya NairWed, Mar 10–Fri, Mar 19Invited by Ana PeñaReadyK7M2 Q9XA",
	);
	expect(html).not.toMatch(/under the mat|5550177|12B|@example|<script/);
	expect(headers.get("cache-control")).toBe("no-store");
	expect(headers.get("x-robots-tag")).toContain("noindex");
});

test("the code goes when the pass is cancelled, or its last day ends", async () => {
	const cancelled = await site.sendPass("Dana Ruiz", "dayVisitor");
	const lapsed = await site.sendPass("Lee Park", "dayVisitor");
	await site.resident.post(`/passes/${cancelled.id}/cancel`);
	site.server.clock.set("2027-03-11T08:00:01Z");
	for (const [{ link, code }, status] of [
		[cancelled, "Cancelled"],
		[lapsed, "Expired"],
	]) {
		const { html } = await site.visitor().get(link);
		expect(html).toContain(status);
		expect(html).not.toMatch(new RegExp(`<img|calendar|${code.slice(0, 4)} ${code.slice(4)}`));
	}
});

test("the page opens in the language of the text, and offers the other", async () => {
	await site.resident.patch("/me", { locale: "es" });
	const { link } = await site.sendPass("Dana Ruiz", "dayVisitor");
	expect((await site.visitor().get(link)).html).toMatch(
		/<html lang="es".*10 mar.*Listo.*\?lang=en/,
	);
	expect((await site.visitor().get(`${link}?lang=en`)).text).toContain(
		"Show this code at the gate.",
	);
});

test("an unknown link says what to do, in the visitor's language", async () => {
	const page = await site.visitor().get("/p/nothing%00", { "accept-language": "es-MX" });
	expect(page.status).toBe(404);
	expect(page.text).toContain("Este enlace no lleva a ningún pase.");
});

test("the page says One entry for a single-day type, and gives the directions as text", async () => {
	await site.community.office.patch("/staff/community", {
		directions: "Use the <b>north</b> gate",
	});
	const { html, text } = await site.visitor().get((await site.sendPass("Dana", "dayVisitor")).link);
	expect(text).toContain("Wed, Mar 10 · One entry");
	expect(html).toContain("Use the &lt;b>north&lt;/b> gate");
});

test("on a day off, the page says when the pass next works", async () => {
	const { link } = await site.sendPass("Nanny Jo", "houseGuest", { weekdays: [1, 2, 3, 4, 5] });
	site.server.clock.set("2027-03-13T20:00:00Z");
	const { text } = await site.visitor().get(link);
	expect(text).toContain("Mon–Fri, Mar 10–19");
	expect(text).toContain("It next works on Mon, Mar 15.");
	expect(text).not.toContain("One entry");
});

async function calendarOf(link: string) {
	const [, address] = /href="([^"]*\.ics[^"]*)"/.exec((await site.visitor().get(link)).html)!;
	const { html, headers } = await site.visitor().get(address);
	expect(headers.get("content-type")).toBe("text/calendar; charset=utf-8");
	expect(headers.get("cache-control")).toBe("no-store");
	return html.replaceAll("\r\n ", "").split("\r\n");
}

test.each([
	["dayVisitor", {}, ["DTEND;VALUE=DATE:20270311"]],
	["houseGuest", {}, ["DTEND;VALUE=DATE:20270320"]],
	[
		"houseGuest",
		{ weekdays: [3, 7] },
		["DTEND;VALUE=DATE:20270311", "RRULE:FREQ=WEEKLY;COUNT=3;BYDAY=WE,SU"],
	],
] as const)("Add to calendar covers the days of a %s %j", async (type, days, lines) => {
	const calendar = await calendarOf((await site.sendPass("Dana", type, days)).link);
	expect(calendar.filter((line) => /^(DTSTART|DTEND|RRULE)/.test(line))).toEqual([
		"DTSTART;VALUE=DATE:20270310",
		...lines,
	]);
});

test("the event names the host, holds no code or unit, and goes with its pass", async () => {
	await site.community.office.patch("/staff/community", {
		directions: "Left; then right, END:VEVENT",
	});
	const { id, link, code } = await site.sendPass("Dana", "dayVisitor");
	const calendar = await calendarOf(link);
	expect(calendar).toEqual(
		expect.arrayContaining([
			"SUMMARY:Visit Ana Peña",
			"LOCATION:Cypress Point",
			`DESCRIPTION:Your pass for the gate: ${link}\\n\\nLeft\\; then right\\, END:VEVENT`,
		]),
	);
	expect(calendar.join()).not.toMatch(new RegExp(`${code}|\\b12B\\b`));

	await site.resident.post(`/passes/${id}/cancel`);
	expect(await site.visitor().get(`${link}/calendar.ics`)).toMatchObject({
		status: 302,
		location: `${new URL(link).pathname}?lang=en`,
	});
	expect((await site.visitor().get("/p/unknown/calendar.ics")).status).toBe(404);
});

test("the event never starts on what has become a day off", async () => {
	const pass = await site.sendPass("Dana", "houseGuest");
	await site.community.office.post(`/staff/passes/${pass.id}/admit`);
	await site.resident.patch(`/passes/${pass.id}`, { weekdays: [3, 6] });
	await site.resident.patch(`/passes/${pass.id}`, { weekdays: [6] });
	expect(await calendarOf(pass.link)).toContain("DTSTART;VALUE=DATE:20270313");
});
