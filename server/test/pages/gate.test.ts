import { expect, test } from "vitest";
import { hiddenField, useSite } from "./visitor";

const site = useSite();
const check = (code: string) => site.office.get(`/gate?${new URLSearchParams({ code })}`);

test("a code is read in any case, with spaces or hyphens", async () => {
	site.server.nextCodes.push("K7M2Q9XA");
	await site.sendPass("Dana Ruiz", "dayVisitor", { note: "Blue van" });
	const { text } = await check(" k7m2-q9 xa ");
	expect(text).toMatch(/ValidDana RuizHostAna PeñaUnit12B.*DatesMar 10NoteBlue vanAdmit$/);
});

test("only a valid pass offers Admit, and each refusal says why", async () => {
	const used = await site.sendPass("Dana Ruiz", "dayVisitor");
	const lapsed = await site.sendPass("Lee Park", "dayVisitor");
	const early = await site.sendPass("Priya Nair", "houseGuest", { startDate: "2027-03-14" });
	const cancelled = await site.sendPass("Mei Chen", "houseGuest");
	await site.office.post(`/gate/passes/${used.id}/admit`);
	await site.resident.post(`/passes/${cancelled.id}/cancel`);
	site.server.clock.set("2027-03-11T08:00:30Z");
	await site.office.signIn(site.community.officeEmail);

	for (const [code, words] of [
		[used.code, /Already usedUsed Mar 10, 2027 at 9:\d\d AM/],
		[lapsed.code, /ExpiredEnded Wed, Mar 10/],
		[early.code, /Not valid yetStarts Sun, Mar 14/],
		[cancelled.code, /CancelledMei Chen/],
		["ZZZZZZZZ", /Unknown code/],
	] as const) {
		const { text, html } = await check(code);
		expect(text).toMatch(words);
		expect(html).not.toContain("/admit");
	}
});

test("a deactivated host is flagged, and the pass stays valid", async () => {
	const { code } = await site.sendPass("Dana Ruiz", "dayVisitor");
	await site.community.office.post(`/staff/residents/${site.resident.id}/deactivate`);
	expect((await check(code)).text).toMatch(/Valid.*The host's account is deactivated\./);
});

test("one Admit button logs one entry, however often it is pressed", async () => {
	const { id, code } = await site.sendPass("Priya Nair", "houseGuest");
	const key = hiddenField((await check(code)).html, "key");
	const presses = [1, 2, 3].map(() => site.office.post(`/gate/passes/${id}/admit`, { key }));
	const [{ location }] = await Promise.all(presses);
	expect((await site.office.get(location!)).text).toContain("Admitted");
	expect(await site.resident.get(`/passes/${id}`)).toMatchObject({
		status: "ready",
		entryCount: 1,
	});
});

test("a pass that is cancelled while its verdict shows is not admitted", async () => {
	const { id } = await site.sendPass("Dana Ruiz", "dayVisitor");
	await site.resident.post(`/passes/${id}/cancel`);
	const page = await site.office.post(`/gate/passes/${id}/admit`, { key: "first" });
	expect(page.status).toBe(409);
	expect(page.text).toContain("CancelledNothing was logged.");
});

test("Mark used ends a multi-day pass with no entry", async () => {
	const { id, code } = await site.sendPass("Priya Nair", "houseGuest");
	expect((await check(code)).text).toContain("Mark used");
	await site.office.post(`/gate/passes/${id}/use`);
	expect(await site.resident.get(`/passes/${id}`)).toMatchObject({ status: "used", entryCount: 0 });
});

test("today's passes are found by guest, host or unit", async () => {
	await site.sendPass("José Ruiz", "dayVisitor");
	await site.sendPass("Bay Pools", "contractor");
	await site.sendPass("Priya Nair", "houseGuest", { startDate: "2027-03-14" });
	for (const q of ["", "jose", "pena", "12b"]) {
		const { text } = await site.office.get(`/gate/today?q=${q}`);
		expect(text).toContain("José Ruiz");
		expect(text).not.toMatch(/Bay Pools|Priya Nair/);
	}
	expect((await site.office.get("/gate/today?q=%25")).text).toContain("Nothing matches");
});
