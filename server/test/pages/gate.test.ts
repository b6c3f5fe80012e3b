import { expect, test } from "vitest";
import { hiddenField, useSite } from "./visitor";

const site = useSite();
const check = (code: string) => site.office.get(`/gate?${new URLSearchParams({ code })}`);

test("a code is read in any case, with spaces or hyphens", async () => {
	site.server.nextCodes.push("K7M2Q9XA");
	await site.sendPass("Dana Ruiz", "dayVisitor", { note: "Blue van" });
	const { text } = await check(" k7m2-q9 xa ");
	expect(text).toMatch(
		/ValidDana RuizHostAna PeñaUnit12B.*DatesMar 10NoteBlue vanChecked at 9:38:\d\d AMAdmit$/,
	);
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
	expect(page.text).toContain("Not admittedDana RuizThis pass was cancelled.");
});

test("Mark used ends a multi-day pass with no entry", async () => {
	const { id, code } = await site.sendPass("Priya Nair", "houseGuest");
	expect((await check(code)).text).toContain("Mark used");
	await site.office.post(`/gate/passes/${id}/use`);
	expect(await site.resident.get(`/passes/${id}`)).toMatchObject({ status: "used", entryCount: 0 });
});

test("today's list holds the passes that are valid today, and nothing else", async () => {
	await site.sendPass("José Ruiz", "dayVisitor");
	await site.sendPass("Bay Pools", "contractor");
	await site.sendPass("Priya Nair", "houseGuest", { startDate: "2027-03-14" });
	const { text } = await site.office.get("/gate/today");
	expect(text).toMatch(/1 ready · As of Mar 10, 2027 at 9:38 AMJosé Ruiz/);
	expect(text).not.toMatch(/Bay Pools|Priya Nair/);
	for (const q of ["", "jose", "pena", "12b"]) {
		expect(await site.community.office.get(`/staff/expected?q=${q}`)).toMatchObject([
			{ guestName: "José Ruiz", verdict: "valid" },
		]);
	}
});

test("one box takes a code, a scan, a guest, a host or a unit, on either page", async () => {
	const path = `/staff/residents/${site.resident.id}`;
	await site.community.office.patch(path, { unit: "007" });
	const { code } = await site.sendPass("Dana Ruiz", "dayVisitor");
	await site.sendPass("Jeanette", "dayVisitor");
	for (const address of ["/gate?code=", "/gate/today?q="]) {
		const ask = async (typed) => (await site.office.get(address + encodeURIComponent(typed))).text;
		for (const typed of [code, `]Q1${code}`]) expect(await ask(typed)).toContain("ValidDana Ruiz");
		for (const typed of ["Ruiz Dana", "Ruiz, Dana", "Dana M Ruiz", "pena ana", "Unit 007"])
			expect(await ask(typed), typed).toMatch(/matching.*Dana Ruiz/);
		expect(await ask("Jeanette")).toContain("1 matching “Jeanette”");
		expect(await ask("%")).toContain("Nothing matches “%”");
	}
});

test("a search says why a guest cannot enter, and gives only a valid pass's code", async () => {
	await site.sendPass("Waiting Ruiz", "contractor");
	const early = await site.sendPass("Early Ruiz", "houseGuest", { startDate: "2027-03-11" });
	const used = await site.sendPass("Used Ruiz", "dayVisitor");
	const cancelled = await site.sendPass("Gone Ruiz", "dayVisitor");
	const denied = await site.sendPass("No Ruiz", "contractor");
	const valid = await site.sendPass("Zoe Ruiz", "dayVisitor");
	await site.office.post(`/gate/passes/${used.id}/admit`);
	await site.resident.post(`/passes/${cancelled.id}/cancel`);
	await site.community.office.post(`/staff/passes/${denied.id}/deny`, { reason: "No permit" });

	const { text, html } = await check("ruiz");
	expect(text).toMatch(
		/Zoe Ruiz.*Early Ruiz.*Starts Thu, Mar 11Not valid yet.*Waiting Ruiz.*Awaiting approval/,
	);
	expect(text).toMatch(/Gone Ruiz.*Cancelled.*No Ruiz.*Denied.*Used Ruiz.*Already used/);
	expect(html).toContain(valid.code);
	for (const { code } of [early, used, cancelled]) expect(html).not.toContain(code);

	const all = await site.community.office.get("/staff/expected?q=ruiz&all=true");
	expect(all.map(({ verdict, code }) => [verdict, code])).toEqual([
		["valid", valid.code],
		...["not_yet", "pending", "cancelled", "denied", "used"].map((verdict) => [verdict, null]),
	]);
});

test("a search reaches yesterday's passes and no older ones", async () => {
	await site.sendPass("Dana Ruiz", "dayVisitor");
	const found = async (now: string) => {
		site.server.clock.set(now);
		await site.server.expire();
		return site.community.office.get("/staff/expected?q=dana&all=true");
	};
	expect(await found("2027-03-11T18:00:00Z")).toMatchObject([{ verdict: "expired" }]);
	expect(await found("2027-03-12T18:00:00Z")).toEqual([]);
});

test("a whole unit puts its own home first", async () => {
	for (const [unit, guestName] of [
		["112", "Abe Cole"],
		["12", "Zoe Young"],
	]) {
		const host = await site.community.addResident({ unit });
		const passTypeId = site.community.types.dayVisitor.id;
		await host.post("/passes", { guestName, passTypeId, startDate: "2027-03-10" });
	}
	for (const q of ["12", "Unit 12"]) expect((await check(q)).text).toMatch(/Zoe Young.*Abe Cole/);
});

test("names that find nothing do not count as guesses at a code", async () => {
	const { code } = await site.sendPass("Dana Ruiz", "dayVisitor");
	await Promise.all(Array.from({ length: 61 }, () => check("Nobody Here")));
	expect((await check(code)).text).toContain("ValidDana Ruiz");
	await Promise.all(Array.from({ length: 61 }, () => check("ZZZZZZZZ")));
	expect((await check(code)).text).toContain("Not checkedToo many tries.");
});

test("on a day off, the gate says when the pass next works", async () => {
	const { id, code } = await site.sendPass("Priya Nair", "houseGuest", { weekdays: [1, 3] });
	site.server.clock.set("2027-03-11T18:00:00Z");
	await site.office.signIn(site.community.officeEmail);
	const { office } = site.community;
	expect((await check(code)).text).toMatch(
		/Not valid todayNext works Mon, Mar 15.*DatesMon, Wed, Mar 10–17/,
	);
	expect(await office.get(`/staff/codes/${code}`)).toMatchObject({
		verdict: "not_yet",
		nextDate: "2027-03-15",
	});
	expect(await office.get("/staff/expected")).toEqual([]);
	expect((await site.office.post(`/gate/passes/${id}/admit`)).text).toMatch(
		/Not admitted.*Next works Mon, Mar 15/,
	);
});

test("a party guest is found by name, with whose party it is", async () => {
	const { passes } = await site.resident.post("/parties", {
		name: "Mia's 5th",
		guests: [{ guestName: "Abe Cole" }, { guestName: "Bea Diaz" }],
		passTypeId: site.community.types.dayVisitor.id,
		startDate: "2027-03-10",
	});
	expect((await check("diaz")).text).toMatch(/1 matching.*Bea Diaz.*Party: Mia's 5thHost Ana Peña/);
	expect((await check(passes[1].code)).text).toContain("HostAna PeñaUnit12BPartyMia's 5th");
});

test("a guest whose extra days await approval is told so", async () => {
	const { id } = await site.sendPass("Bay Pools", "contractor", { startDate: "2027-03-11" });
	const { code } = await site.community.office.post(`/staff/passes/${id}/approve`);
	await site.resident.patch(`/passes/${id}`, { startDate: "2027-03-10" });
	expect((await check(code)).text).toMatch(/Not valid yet.*A change to it is awaiting approval/);
});

test.each([{ guestName: "Other Person" }, { guestMobile: "+14155550103" }])(
	"Admit refuses a pass that got %j after its verdict",
	async (change) => {
		const pass = await site.sendPass("Hal Roe", "dayVisitor", {
			guestMobile: "+14155550102",
			textRequested: true,
		});
		const key = hiddenField((await check(pass.code)).html, "key");
		await site.resident.patch(`/passes/${pass.id}`, change);
		expect((await site.office.post(`/gate/passes/${pass.id}/admit`, { key })).text).toContain(
			"Not admitted",
		);
		expect(await site.community.office.get("/staff/entries")).toEqual([]);
	},
);

test("a guest whose name awaits approval is found, with no code", async () => {
	const pass = await site.sendPass("Pete Plumb", "contractor");
	const { code } = await site.community.office.post(`/staff/passes/${pass.id}/approve`);
	await site.resident.patch(`/passes/${pass.id}`, { guestName: "Eve Sparks" });
	const { text, html } = await check("sparks eve");
	expect(text).toMatch(/Eve Sparks.*Awaiting approval/);
	expect(html).not.toContain(code.slice(0, 4));
});

test("marking a pass used again says that it is done", async () => {
	const { id } = await site.sendPass("Priya Nair", "houseGuest");
	await site.office.post(`/gate/passes/${id}/use`);
	const { location } = await site.office.post(`/gate/passes/${id}/use`);
	expect((await site.office.get(location)).text).toContain("Marked used");
});
