import { describe, expect, test } from "vitest";
import { DAY, eventually, keyed, openWorld, refusal, times } from "./world";

const HELD = "/passes?upcoming=true&notices=true";
const named = (...names) => names.map((guestName) => ({ guestName }));
const crowd = (count, from = 0) =>
	Array.from({ length: count }, (_, index) => ({
		guestName: `Guest ${from + index}`,
		guestMobile: `+1415555${1000 + from + index}`,
	}));
const each = (party, field) => party.passes.map((pass) => pass[field]);

async function openWithParties() {
	const world = await openWorld();
	const { resident, office, dayPass, job } = world;
	const guests = named("Abe Cole", "Bea Diaz", "Cal Eng");
	const party = (fields = {}) => dayPass({ name: "Birthday", guests, ...fields });
	const sendParty = (fields = {}) => resident.post("/parties", party(fields));
	const sendCrew = (fields = {}) => resident.post("/parties", job({ guests, ...fields }));
	const decide = ({ id }, action, body?) =>
		office.send("POST", `/staff/parties/${id}/${action}`, body);
	const add = ({ id }, guests, headers?) =>
		resident.send("POST", `/parties/${id}/guests`, { guests }, headers);
	return { ...world, party, sendParty, sendCrew, decide, add };
}

describe("sending a party", () => {
	test("makes 200 ordinary passes in order, and texts those with a mobile", async () => {
		const { sendParty, resident, texts, add } = await openWithParties();
		const guests = [...named("Abe Cole"), ...crowd(199)];
		const party = await sendParty({ guests, textRequested: true, note: "Pool" });
		expect(party.passes).toMatchObject(
			guests.map((guest) => ({
				...guest,
				status: "ready",
				note: "Pool",
				partyId: party.id,
				partyName: "Birthday",
			})),
		);
		for (const field of ["code", "link", "guestId"])
			expect(new Set(each(party, field)).size).toBe(200);
		expect(each(await resident.get(`/parties/${party.id}`), "id")).toEqual(each(party, "id"));
		expect(await resident.get("/allowance")).toEqual({ passes: 300, texts: 1 });
		await eventually(() => expect(texts.received).toHaveLength(199));
		expect((await add(party, named("One More"))).body.errors).toMatchObject([
			{ field: "guests", code: "party_too_large" },
		]);
	});

	test("names every bad or repeated line, and makes nothing", async () => {
		const { party, resident } = await openWithParties();
		const guests = [
			...named("Abe Cole", "B", "abe cole"),
			{ guestName: "Dee Fox", guestMobile: "555" },
		];
		const faults = async (fields) =>
			(await resident.send("POST", "/parties", party(fields))).body.errors;
		expect(await faults({ guests, startDate: "2027-03-01" })).toMatchObject([
			{ field: "guests.1.guestName", code: "too_short" },
			{ field: "guests.2.guestName", code: "guest_repeated" },
			{ field: "guests.3.guestMobile", code: "phone_invalid" },
			{ field: "startDate", code: "start_in_past" },
		]);
		expect(await faults({ guests: [] })).toMatchObject([{ field: "guests", code: "party_empty" }]);
		expect(await faults({ guests: crowd(201) })).toMatchObject([
			{ code: "party_too_large", limit: 200 },
		]);
		expect((await resident.send("POST", "/parties", party({ guests: crowd(1500) }))).status).toBe(
			413,
		);
		expect([await resident.get("/passes"), await resident.get("/guests")]).toEqual([[], []]);
	});

	test("is refused whole past the daily limit of passes, and marks the guests past that of texts", async () => {
		const { sendParty, party, resident, sql } = await openWithParties();
		await sendParty();
		await sql.updateTable("counters").set({ count: 498 }).where("scope", "=", "passes").execute();
		expect(await resident.send("POST", "/parties", party())).toMatchObject(
			refusal(429, "pass_limit"),
		);
		expect(await resident.get("/passes")).toHaveLength(3);

		await sql.deleteFrom("counters").execute();
		await sendParty({ guests: crowd(1), textRequested: true });
		await sql
			.updateTable("counters")
			.set({ count: 199 })
			.where("scope", "=", "textsForResident")
			.execute();
		expect((await sendParty({ guests: crowd(2), textRequested: true })).passes).toMatchObject([
			{ textStatus: "queued", update: null },
			{ textStatus: "failed", update: "text_failed" },
		]);
	});

	test("happens once for a key, which then fits no other request", async () => {
		const { party, resident, dayPass, add } = await openWithParties();
		const sent = await times(6, () => resident.post("/parties", party(), keyed("party")));
		expect(sent).toEqual(Array(6).fill(sent[0]));
		const added = await times(4, () => add(sent[0], named("Dee Fox"), keyed("more")));
		expect(added.map(({ status, body }) => [status, body.passes.length])).toEqual(
			Array(4).fill([201, 4]),
		);
		expect(await resident.send("POST", "/passes", dayPass(), keyed("party"))).toMatchObject(
			refusal(422, "key_reused"),
		);
		expect(await resident.get("/passes")).toHaveLength(4);
	});

	test("gives a couple on one mobile a saved guest each, in whatever order they are listed", async () => {
		const { sendParty, send, dayPass, resident, add } = await openWithParties();
		const guestMobile = "+14155550101";
		const john = await send(dayPass({ guestName: "John", guestMobile }));
		const party = await sendParty({
			guests: [
				{ guestName: "Mary", guestMobile },
				{ guestName: "John", guestMobile },
			],
		});
		expect(party.passes[1].guestId).toBe(john.guestId);
		await add(party, [{ guestName: "Junior", guestMobile }]);
		expect((await resident.get("/guests")).map(({ name }) => name).sort()).toEqual([
			"John",
			"Junior",
			"Mary",
		]);
	});
});

describe("a sent party", () => {
	test("gives added guests its remaining days, and takes nobody twice", async () => {
		const { sendParty, add, clock, types, resident } = await openWithParties();
		const party = await sendParty({
			passTypeId: types.houseGuest.id,
			endDate: "2027-03-12",
			note: "Pool",
		});
		clock.advance(DAY);
		expect((await add(party, named("Abe Cole"))).body.errors).toMatchObject([
			{ code: "guest_repeated" },
		]);
		await resident.post(`/passes/${party.passes[0].id}/cancel`);
		expect((await add(party, named("Abe Cole"))).body.passes[3]).toMatchObject({
			startDate: "2027-03-11",
			endDate: "2027-03-12",
			note: "Pool",
			guestId: party.passes[0].guestId,
		});
		const longer = await resident.patch(`/parties/${party.id}`, {
			startDate: "2027-03-10",
			endDate: "2027-03-13",
		});
		expect(longer.passes[3]).toMatchObject({ startDate: "2027-03-11", endDate: "2027-03-13" });
		clock.advance(3 * DAY);
		expect(await add(party, named("Dee Fox"))).toMatchObject(refusal(409, "expired"));
	});

	test("moves and cancels its open passes, and leaves the rest", async () => {
		const { sendParty, resident, act, add } = await openWithParties();
		const party = await sendParty();
		const path = `/parties/${party.id}`;
		await act(party.passes[0], "admit");
		expect((await resident.send("PATCH", path, { startDate: "2027-03-01" })).status).toBe(422);

		const moved = await resident.patch(path, { name: "Picnic", startDate: "2027-03-13" });
		expect(await resident.get(path)).toEqual(moved);
		expect(each(moved, "endDate")).toEqual(["2027-03-10", "2027-03-13", "2027-03-13"]);
		expect(each(moved, "partyName")).toEqual(["Picnic", "Picnic", "Picnic"]);
		expect(each(moved, "code").slice(1)).toEqual(each(party, "code").slice(1));
		expect((await add(party, named("Dee Fox"))).body.passes[3]).toMatchObject({
			startDate: "2027-03-13",
			partyName: "Picnic",
		});

		const cancelled = await resident.post(`${path}/cancel`);
		expect(each(cancelled, "status")).toEqual(["used", "cancelled", "cancelled", "cancelled"]);
		expect(await resident.post(`${path}/cancel`)).toEqual(cancelled);
		expect((await resident.send("PATCH", path, { note: "Late" })).status).toBe(409);
	});

	test("keeps its arrivals listed for the day, and dismisses only what was seen", async () => {
		const { sendParty, resident, act } = await openWithParties();
		const party = await sendParty();
		await act(party.passes[0], "admit");
		const passes = await resident.get(HELD);
		await act(party.passes[1], "admit");
		await resident.post(`/parties/${party.id}/dismiss`, { passes });
		expect(await resident.get(HELD)).toMatchObject([
			{ status: "used", dismissed: true },
			{ status: "used", dismissed: false },
			{ status: "ready", dismissed: false },
		]);
	});
});

describe("the office and a party", () => {
	test("approves all that waits, with a code each, after denying one guest", async () => {
		const { sendCrew, act, decide, office } = await openWithParties();
		const crew = await sendCrew({ guests: crowd(200) });
		await act(crew.passes[0], "deny", { reason: "Barred" });
		const { body } = await decide(crew, "approve");
		expect(each(body, "status")).toEqual(["denied", ...Array(199).fill("ready")]);
		expect(new Set(each(body, "code")).size).toBe(200);
		expect((await office.get(`/staff/codes/${body.passes[77].code}`)).pass.guestName).toBe(
			"Guest 77",
		);
		expect((await decide(crew, "deny", { reason: "No" })).body).toEqual(body);
	});

	test("does not approve a guest who was swapped in since it looked", async () => {
		const { sendCrew, decide, office, resident, add } = await openWithParties();
		const crew = await sendCrew();
		const look = () => office.get(`/staff/parties/${crew.id}`);
		const { version } = await look();
		await resident.post(`/passes/${crew.passes[0].id}/cancel`);
		await add(crew, named("Dee Fox"));
		expect(await decide(crew, "approve", { version })).toMatchObject(refusal(409, "pass_changed"));
		expect((await decide(crew, "approve", { version: (await look()).version })).status).toBe(200);
	});

	test("decides new dates in one action, and a denial keeps them from later guests", async () => {
		const { sendCrew, decide, resident, add } = await openWithParties();
		const crew = await sendCrew();
		await decide(crew, "approve");
		await resident.patch(`/passes/${crew.passes[0].id}`, { guestName: "Abel Cole" });
		const extend = (endDate) => resident.patch(`/parties/${crew.id}`, { endDate });

		expect(each(await extend("2027-03-13"), "endDate")).toEqual(Array(3).fill("2027-03-12"));
		const approved = (await decide(crew, "approve")).body;
		expect(each(approved, "endDate")).toEqual(Array(3).fill("2027-03-13"));
		expect(approved.passes[0].guestName).toBe("Abel Cole");

		await extend("2027-03-14");
		const denied = (await decide(crew, "deny", { reason: "Not on Sunday" })).body;
		expect(each(denied, "changeDenyReason")).toEqual(Array(3).fill("Not on Sunday"));
		expect((await add(crew, named("Dee Fox"))).body.passes[3].endDate).toBe("2027-03-13");
	});

	test("approving against cancelling always ends cancelled", async () => {
		const { sendCrew, decide, resident } = await openWithParties();
		await times(6, async () => {
			const crew = await sendCrew();
			const [approval] = await Promise.all([
				decide(crew, "approve"),
				resident.post(`/parties/${crew.id}/cancel`),
			]);
			expect(approval.status).toBe(200);
			expect(each(await resident.get(`/parties/${crew.id}`), "status")).toEqual(
				Array(3).fill("cancelled"),
			);
		});
	});
});

test("erasure leaves nothing of a party, a change, a standing note or a key", async () => {
	const { sendCrew, decide, resident, office, sql, add } = await openWithParties();
	const crew = await sendCrew({
		name: "Secret",
		note: "Secret",
		guests: named("Secret A", "Secret B"),
	});
	await decide(crew, "approve");
	await add(crew, named("Secret C"), keyed("Secret"));
	await resident.patch(`/guests/${crew.passes[0].guestId}`, { note: "Secret" });
	await resident.patch(`/parties/${crew.id}`, { endDate: "2027-03-20" });
	await decide(crew, "deny", { reason: "Secret" });
	await resident.patch(`/passes/${crew.passes[0].id}`, { guestName: "Secret D" });

	const { id } = await resident.post("/deletion-requests");
	await office.post(`/staff/deletion-requests/${id}/complete`);
	for (const table of ["passes", "parties", "guests", "requestKeys"] as const) {
		expect(JSON.stringify(await sql.selectFrom(table).selectAll().execute())).not.toMatch(
			/secret/i,
		);
	}
	expect(await office.get("/staff/passes?status=cancelled")).toHaveLength(2);
});

describe("an approved party that is moved", () => {
	async function moveCrew(dates = { startDate: "2027-03-15", endDate: "2027-03-17" }, first = {}) {
		const world = await openWithParties();
		const crew = await world.sendCrew(first);
		await world.decide(crew, "approve");
		await world.resident.patch(`/parties/${crew.id}`, dates);
		return { ...world, crew };
	}

	test("gives an added guest the dates that stand, when the move was denied guest by guest", async () => {
		const { crew, act, add } = await moveCrew();
		for (const pass of crew.passes) await act(pass, "change/deny", { reason: "No" });
		const { body } = await add(crew, named("Dee Fox"));
		expect([body, body.passes.at(-1)]).toMatchObject(
			Array(2).fill({ startDate: "2027-03-10", endDate: "2027-03-12" }),
		);
	});

	test("asks for the same dates on each pass when only its end then changes", async () => {
		const { crew, resident } = await moveCrew();
		const party = await resident.patch(`/parties/${crew.id}`, { endDate: "2027-03-18" });
		expect([party, ...each(party, "pendingChange")]).toMatchObject(
			Array(4).fill({ startDate: "2027-03-15", endDate: "2027-03-18" }),
		);
	});

	test("cannot be approved for days that have passed, and the office is told", async () => {
		const on = (date) => ({ startDate: date, endDate: date });
		const { crew, decide, clock } = await moveCrew(on("2027-03-11"), on("2027-03-20"));
		clock.advance(2 * DAY);
		expect(await decide(crew, "approve")).toMatchObject(refusal(409, "change_outdated"));
	});
});
