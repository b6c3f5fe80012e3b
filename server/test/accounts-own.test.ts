import { describe, expect, test } from "vitest";
import { DAY, eventually, MINUTE, openWorld, refusal } from "./world";

describe("the language", () => {
	test("follows an older app until the resident chooses, and then only their choice", async () => {
		const { resident } = await openWorld();
		const save = async (changes) => (await resident.patch("/me", changes)).resident;
		expect(await save({ locale: "es" })).toMatchObject({ locale: "es", localeChosen: false });
		await save({ locale: "es", localeChosen: true });
		for (const unasked of [{ locale: "en" }, { locale: "en", localeChosen: false }, {}]) {
			expect(await save(unasked)).toMatchObject({ locale: "es", localeChosen: true });
		}
		await save({ locale: "en", localeChosen: true });
		expect((await resident.get("/me")).resident.locale).toBe("en");
	});

	test("words the default pass types until the office renames them", async () => {
		const { resident, office, types } = await openWorld();
		await resident.patch("/me", { locale: "es", localeChosen: true });
		await office.patch(`/staff/pass-types/${types.contractor.id}`, { label: "Trades" });
		const labels = (list) => list.map(({ label }) => label);
		expect(labels(await resident.get("/pass-types"))).toEqual([
			"Visita de un día",
			"Huésped",
			"Trades",
		]);
		expect(labels(await office.get("/staff/pass-types"))).toEqual([
			"Day visitor",
			"House guest",
			"Trades",
		]);
	});
});

test("each mail switch changes alone", async () => {
	const { resident, office } = await openWorld();
	expect(await resident.get("/me")).toMatchObject({
		resident: { mailUpdates: true, mailArrivals: false },
		canMail: true,
		canText: true,
	});
	await resident.patch("/me", { mailArrivals: true });
	await resident.patch("/me", { mailUpdates: false });
	expect((await resident.get("/me")).resident).toMatchObject({
		mailUpdates: false,
		mailArrivals: true,
	});
	expect((await office.get("/staff/me")).member.mailRequests).toBe(true);
	await office.patch("/staff/me", { mailRequests: false });
	expect((await office.get("/staff/me")).member.mailRequests).toBe(false);
});

test("the office's number, hours and directions reach the resident, and can be cleared", async () => {
	const { resident, office } = await openWorld();
	const typed = {
		officePhone: "(415) 555-0100",
		officeHours: " 9 to 5 ",
		directions: "North gate",
	};
	await office.patch("/staff/community", typed);
	await office.patch("/staff/community", { name: "Cypress" });
	expect((await resident.get("/me")).community).toMatchObject({
		officePhone: "+14155550100",
		officeHours: "9 to 5",
		directions: "North gate",
	});
	for (const change of [{ officePhone: "ask Gus" }, { directions: "x".repeat(201) }]) {
		expect((await office.send("PATCH", "/staff/community", change)).body.errors).toMatchObject([
			{ field: Object.keys(change)[0] },
		]);
	}
	expect(
		await office.patch("/staff/community", { officePhone: null, directions: " " }),
	).toMatchObject({
		officePhone: null,
		officeHours: "9 to 5",
		directions: null,
	});
});

test("a held list wakes for each change to the community or the account", async () => {
	const { resident, office, types } = await openWorld();
	const list = (headers?) =>
		resident.send("GET", "/passes?upcoming=true&revisions=true", undefined, headers);
	for (const change of [
		() => office.patch("/staff/community", { securityPhone: "415 555 0100" }),
		() => office.patch(`/staff/pass-types/${types.dayVisitor.id}`, { requiresApproval: true }),
		() => office.post("/staff/pass-types", { label: "Movers" }),
		() => office.patch(`/staff/residents/${resident.id}`, { unit: "40" }),
		() => resident.patch("/me", { locale: "es", localeChosen: true }),
		() => resident.post("/deletion-requests"),
		() => resident.delete("/deletion-requests"),
	]) {
		const held = list({ "if-none-match": (await list()).headers.get("etag"), prefer: "wait=10" });
		await change();
		const { status, headers } = await held;
		const { account, community } = (await resident.get("/me")).revisions;
		expect([status, headers.get("revisions")]).toEqual([
			200,
			`account=${account}, community=${community}`,
		]);
	}
});

test("/me names the coming days that do not have 24 hours", async () => {
	const { resident, clock } = await openWorld({ now: "2027-09-20T18:00:00Z" });
	const changes = async () => (await resident.get("/me")).community.clockChanges;
	expect(await changes()).toEqual([{ today: "2027-11-07", dayEndsAt: "2027-11-08T08:00:00.000Z" }]);
	clock.advance(88 * DAY);
	expect(await changes()).toEqual([{ today: "2028-03-12", dayEndsAt: "2028-03-13T07:00:00.000Z" }]);
});

describe("a change of time zone", () => {
	test("that is undone ends no pass, through however many wrong zones", async () => {
		const { office, send, read, expire, clock } = await openWorld();
		const pass = await send();
		for (const timezone of ["Asia/Tokyo", "Pacific/Auckland", "America/Los_Angeles"]) {
			await office.patch("/staff/community", { timezone });
			clock.advance(MINUTE);
			await expire();
		}
		expect(await read(pass)).toMatchObject({ status: "ready", code: pass.code });
	});

	test("that stays lets a pass expire once its day has ended in both zones", async () => {
		const { office, send, expire, clock, sql } = await openWorld();
		await send();
		await office.patch("/staff/community", { timezone: "Asia/Tokyo" });
		clock.set("2027-03-11T08:00:00Z");
		await expire();
		expect(await sql.selectFrom("passes").select("status").execute()).toEqual([
			{ status: "expired" },
		]);
	});
});

describe("a deletion request", () => {
	test("shows while it is open, and once withdrawn cannot be completed", async () => {
		const { resident, office } = await openWorld();
		const request = await resident.post("/deletion-requests");
		expect((await resident.get("/me")).deletionRequest).toEqual(request);
		await resident.delete("/deletion-requests");
		await resident.delete("/deletion-requests");
		expect(
			await office.send("POST", `/staff/deletion-requests/${request.id}/complete`),
		).toMatchObject(refusal(404, "not_found"));
		expect(await office.get("/staff/deletion-requests")).toEqual([]);
		expect(await resident.get("/me")).toMatchObject({
			deletionRequest: null,
			resident: { displayName: "Ana Peña" },
		});
		expect((await resident.post("/deletion-requests")).status).toBe("open");
	});

	test("is either withdrawn or completed when both happen at once", async () => {
		const { community, office } = await openWorld();
		for (let round = 0; round < 4; round++) {
			const resident = await community.addResident();
			const { id } = await resident.post("/deletion-requests");
			const steps = [
				() => resident.send("DELETE", "/deletion-requests"),
				() => office.send("POST", `/staff/deletion-requests/${id}/complete`),
			];
			const answers = await Promise.all(
				(round % 2 ? steps.toReversed() : steps).map((step) => step()),
			);
			const outcome = [
				...answers.map(({ status }) => status).sort(),
				(await resident.send("GET", "/me")).status,
			];
			expect(outcome).toBeOneOf([
				[204, 404, 200],
				[200, 401, 401],
			]);
		}
	});

	test("that is done is mailed once to the resident", async () => {
		const { resident, office, mail, sql } = await openWorld();
		const outboxEmptied = () =>
			eventually(async () =>
				expect(await sql.selectFrom("outbox").selectAll().execute()).toEqual([]),
			);
		const { id } = await resident.post("/deletion-requests");
		await outboxEmptied();
		mail.length = 0;
		await office.post(`/staff/deletion-requests/${id}/complete`);
		await office.post(`/staff/deletion-requests/${id}/complete`);
		await outboxEmptied();
		expect(mail).toMatchObject([
			{ to: resident.email, body: expect.stringMatching(/erased|deleted/) },
		]);
	});
});
