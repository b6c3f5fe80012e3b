import { hash } from "node:crypto";
import { expect, test } from "vitest";
import { keyed, openWorld, refusal, times } from "./world";

async function openWithKeys() {
	const world = await openWorld();
	const settle = async (key, resident = world.resident) =>
		(await resident.post("/keys/settle", { key })).passes;
	return { ...world, settle };
}

test("settling a key gives what it made or changed, to its own resident alone", async () => {
	const { resident, dayPass, settle, community } = await openWithKeys();
	const pass = await resident.post("/passes", dayPass(), keyed("made"));
	const changed = await resident.patch(`/passes/${pass.id}`, { note: "Van" }, keyed("changed"));
	const guests = [{ guestName: "Abe Cole" }, { guestName: "Bea Diaz" }];
	const party = await resident.post("/parties", dayPass({ guests }), keyed("party"));
	const cancelled = await resident.post(
		`/passes/${party.passes[0].id}/cancel`,
		undefined,
		keyed("cancelled"),
	);

	expect(await settle("made")).toEqual([changed]);
	expect(await settle("changed")).toEqual([changed]);
	expect(await settle("cancelled")).toEqual([cancelled]);
	expect(await settle("party")).toEqual([cancelled, party.passes[1]]);
	expect(await settle("made", await community.addResident())).toEqual([]);
});

test("a key that is settled unused can never land", async () => {
	const { resident, send, dayPass, settle } = await openWithKeys();
	const pass = await send();
	expect([await settle("lost"), await settle("lost")]).toEqual([[], []]);
	for (const [method, path] of [
		["POST", "/passes"],
		["POST", "/parties"],
		["POST", `/guests/${pass.guestId}/send-again`],
		["PATCH", `/passes/${pass.id}`],
		["POST", `/passes/${pass.id}/cancel`],
	]) {
		const body = dayPass({ note: "Late", guests: [{ guestName: "Abe Cole" }] });
		expect(await resident.send(method, path, body, keyed("lost"))).toMatchObject(
			refusal(409, "key_voided"),
		);
	}
	expect(await resident.get("/passes")).toEqual([pass]);
});

test("settling against the request itself always tells the truth", async () => {
	const { resident, dayPass, settle } = await openWithKeys();
	await times(12, async (index) => {
		const key = `race ${index}`;
		const steps = [
			() => resident.send("POST", "/passes", dayPass(), keyed(key)),
			() => settle(key),
		];
		const order = index % 2 ? [0, 1] : [1, 0];
		const results = await Promise.all(order.map((step) => steps[step]()));
		const [sent, settled] = order.map((step) => results[step]);
		expect(settled).toEqual(sent.status === 201 ? [sent.body] : []);
	});
});

test("a request's hash is the one that the first release stored", async () => {
	const { resident, dayPass, types, sql } = await openWithKeys();
	const { guestId } = await resident.post(
		"/passes",
		{ note: "Van", textRequested: false, ...dayPass() },
		keyed("1"),
	);
	await resident.post(`/guests/${guestId}/send-again`, { mobile: null }, keyed("2"));
	await resident.post(`/guests/${guestId}/send-again`, undefined, keyed("3"));
	const stored = await sql
		.selectFrom("passes")
		.select("requestHash")
		.orderBy("idempotencyKey")
		.execute();
	expect(stored.map(({ requestHash }) => requestHash)).toEqual(
		[
			`{"guestName":"Dana Ruiz","passTypeId":"${types.dayVisitor.id}","startDate":"2027-03-10","textRequested":false,"note":"Van"}`,
			`{"guestId":"${guestId}","mobile":null}`,
			`{"guestId":"${guestId}"}`,
		].map((request) => hash("sha256", request, "base64url")),
	);
});
