import { describe, expect, test } from "vitest";
import { openWorld, refusal, TEXTED } from "./world";

const [FIRST, SECOND] = ["+14155550101", "+14155550102"];

describe("a pass for a chosen guest", () => {
	test("goes to them and to no namesake, and leaves their name and mobile", async () => {
		const { send, dayPass, job, resident, types } = await openWorld();
		const chosen = await send(
			dayPass({ guestName: "Maria Garcia", guestMobile: FIRST, textRequested: true }),
		);
		await send(job({ guestName: "Maria Garcia", guestMobile: SECOND }));
		const [namesake] = await resident.get("/guests");
		const pass = await send(dayPass({ guestName: "maria garcia", guestId: chosen.guestId }));
		expect(pass).toMatchObject({
			guestId: chosen.guestId,
			guestName: "maria garcia",
			guestMobile: null,
		});
		expect(await resident.get("/guests")).toMatchObject([
			{
				name: "Maria Garcia",
				mobile: FIRST,
				lastTextRequested: true,
				lastPassTypeId: types.dayVisitor.id,
			},
			namesake,
		]);
	});

	test("replaces their mobile, even with a partner's, and each is then matched by name", async () => {
		const { send, dayPass, resident } = await openWorld();
		const john = await send(dayPass({ guestName: "John", guestMobile: FIRST }));
		const mary = await send(dayPass({ guestName: "Mary", guestMobile: SECOND }));
		await send(dayPass({ guestName: "Mary", guestMobile: FIRST, guestId: mary.guestId }));
		expect((await send(dayPass({ guestName: "John", guestMobile: FIRST }))).guestId).toBe(
			john.guestId,
		);
		expect(await resident.get("/guests")).toMatchObject([
			{ name: "John", mobile: FIRST },
			{ name: "Mary", mobile: FIRST },
		]);
	});

	test("is refused for a neighbour's guest, and uses up nothing", async () => {
		const { send, dayPass, community } = await openWorld();
		const { guestId } = await send();
		const neighbour = await community.addResident();
		for (const id of [guestId, "", "a\0b"]) {
			expect(await neighbour.send("POST", "/passes", dayPass({ guestId: id }))).toMatchObject(
				refusal(404, "not_found"),
			);
		}
		expect(await neighbour.get("/allowance")).toEqual({ passes: 500, texts: 200 });
	});
});

test("a name typed in lower case, with no mobile, leaves the guest's spelling and texting alone", async () => {
	const { send, dayPass, resident } = await openWorld();
	await send(dayPass({ guestName: "Theo Okafor", ...TEXTED }));
	await send(dayPass({ guestName: "theo okafor" }));
	expect(await resident.get("/guests")).toMatchObject([
		{ name: "Theo Okafor", lastTextRequested: true },
	]);
});

describe("editing a guest", () => {
	test("leaves their passes, and is what Send again then sends", async () => {
		const { send, dayPass, resident, types, read } = await openWorld();
		const pass = await send(dayPass({ note: "Only today" }));
		const edit = {
			name: "Dana Vega",
			note: "7ABC123",
			lastPassTypeId: types.contractor.id,
			lastTextRequested: true,
		};
		const guest = await resident.patch(`/guests/${pass.guestId}`, {
			...edit,
			mobile: "(415) 555-0101",
		});
		expect(guest).toMatchObject({ ...edit, mobile: FIRST, recentInvites: 1 });
		expect(await resident.get("/guests")).toEqual([guest]);
		expect(await read(pass)).toEqual(pass);

		expect(await resident.post(`/guests/${guest.id}/send-again`)).toMatchObject({
			guestName: "Dana Vega",
			guestMobile: FIRST,
			textRequested: true,
			note: "7ABC123",
			status: "pending",
		});
		await send(dayPass({ guestName: "dana vega", note: "Only today" }));
		expect(await resident.get("/guests")).toMatchObject([{ note: "7ABC123" }]);
		expect(await resident.patch(`/guests/${guest.id}`, { mobile: null })).toMatchObject({
			mobile: null,
			lastTextRequested: false,
		});
	});

	test("names each fault, and saves nothing", async () => {
		const { send, resident, addCommunity } = await openWorld();
		const { guestId } = await send();
		const before = await resident.get("/guests");
		const lastPassTypeId = (await addCommunity()).types.dayVisitor.id;
		const edit = { name: "D", lastTextRequested: true, lastPassTypeId, note: "n".repeat(201) };
		expect((await resident.send("PATCH", `/guests/${guestId}`, edit)).body.errors).toMatchObject([
			{ field: "name", code: "too_short" },
			{ field: "mobile", code: "mobile_required" },
			{ field: "lastPassTypeId", code: "pass_type_unknown" },
			{ field: "note", code: "too_long" },
		]);
		expect(await resident.get("/guests")).toEqual(before);
	});

	test("a number that an earlier release let through blocks neither an edit nor Send again", async () => {
		const { send, resident, sql } = await openWorld();
		const { guestId } = await send();
		await sql.updateTable("guests").set({ mobile: "+11415555013" }).execute();
		await resident.patch(`/guests/${guestId}`, { note: "Van" });
		expect((await resident.post(`/guests/${guestId}/send-again`)).guestMobile).toBe("+11415555013");
	});
});

test("a guest is suggested once they have had a ready pass of their own, or came to two parties", async () => {
	const { send, dayPass, job, resident, act } = await openWorld();
	const party = async (...names) =>
		(
			await resident.post(
				"/parties",
				dayPass({ guests: names.map((guestName) => ({ guestName })) }),
			)
		).passes;
	await act(await send(dayPass({ guestName: "Came" })), "admit");
	await send(job({ guestName: "Waits" }));
	await act(await send(job({ guestName: "Denied" })), "deny", { reason: "No" });
	await act(await send(job({ guestName: "Approved" })), "approve");
	for (const pass of [...(await party("Once", "Twice")), ...(await party("Twice"))])
		await act(pass, "admit");
	await party("Approved");

	const guests = await resident.get("/guests");
	expect(
		Object.fromEntries(
			guests.map(({ name, suggested, recentVisits }) => [name, [suggested, recentVisits]]),
		),
	).toEqual({
		Came: [true, 1],
		Waits: [false, 0],
		Denied: [false, 0],
		Approved: [true, 0],
		Once: [false, 1],
		Twice: [true, 2],
	});
});
