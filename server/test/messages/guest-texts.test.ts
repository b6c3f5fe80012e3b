import { describe, expect, test } from "vitest";
import { DAY, eventually, keyed, MINUTE, refusal, TEXTED, times, TODAY } from "../world";
import { guests, held, openWithReceivers } from "./receivers";

const OLD_NUMBER = TEXTED.guestMobile;
const NEW_NUMBER = "+14155550142";

test("a text waits for approval, and names the host but not the unit", async () => {
	const world = await openWithReceivers();
	const pass = await world.send(world.job({ ...TEXTED, weekdays: [3, 5] }));
	expect(await world.resident.send("POST", `/passes/${pass.id}/text`)).toMatchObject(
		refusal(409, "pending"),
	);
	expect(await world.textsSent()).toEqual([]);
	const { code, link } = (await world.act(pass, "approve")).body;
	expect(await world.textsSent()).toEqual([
		{
			to: OLD_NUMBER,
			body: `Cypress Point: pass for Harbor Roofing from Ana Peña, Wed, Fri, Mar 10-12. Code ${code}\n${link}`,
		},
	]);
	expect(await world.read(pass)).toMatchObject({
		textStatus: "sent",
		textedAt: expect.stringMatching(/^2027-03-10T18:0/),
	});
});

describe("texting a pass again", () => {
	test("sends one text for one key, however often and late it is repeated", async () => {
		const { resident, ...world } = await openWithReceivers();
		const pass = await world.send(world.stay({ guestMobile: OLD_NUMBER }));
		const tap = (key) => resident.post(`/passes/${pass.id}/text`, undefined, keyed(key));
		await times(3, () => tap("first"));
		await world.becomes(pass, "sent");
		expect((await tap("first")).textStatus).toBe("sent");
		expect(await world.textsSent()).toHaveLength(1);
		await tap("second");
		expect(await world.textsSent()).toHaveLength(2);
	});

	test("adds nothing to a queued text, and takes the place of one that reads failed", async () => {
		const { resident, channel, ...world } = await openWithReceivers();
		channel.answer = () => 503;
		const pass = await world.send(world.dayPass(TEXTED));
		expect((await resident.post(`/passes/${pass.id}/text`)).version).toBe(1);
		await world.elapse(MINUTE);
		await world.becomes(pass, "failed");
		expect((await resident.post(`/passes/${pass.id}/text`)).textStatus).toBe("queued");
		channel.answer = () => 202;
		await world.elapse(MINUTE);
		expect(await world.textsSent()).toHaveLength(1);
	});

	test("needs a mobile, and goes out 5 times a day for a pass", async () => {
		const world = await openWithReceivers();
		const text = ({ id }) => world.resident.send("POST", `/passes/${id}/text`);
		expect((await text(await world.send())).status).toBe(422);
		const pass = await world.send(world.stay({ guestMobile: OLD_NUMBER }));
		for (let sent = 0; sent < 5; sent++) {
			await text(pass);
			await world.becomes(pass, "sent");
		}
		expect(await text(pass)).toMatchObject(refusal(429, "text_limit"));
		world.clock.advance(DAY);
		expect((await text(pass)).status).toBe(200);
	});
});

describe("a cancelled pass", () => {
	test("is texted once, with no code, to a guest who was texted it and to no other", async () => {
		const { resident, ...world } = await openWithReceivers();
		const texted = await world.send(world.dayPass(TEXTED));
		const untexted = await world.send(world.dayPass({ guestName: "Lee", guestMobile: NEW_NUMBER }));
		await world.becomes(texted, "sent");
		for (const { id } of [texted, texted, untexted]) await resident.post(`/passes/${id}/cancel`);
		expect((await world.textsSent()).slice(1)).toEqual([
			{
				to: OLD_NUMBER,
				body: "Cypress Point: the pass for Dana Ruiz from Ana Peña, Wed, Mar 10, is cancelled.",
			},
		]);
	});

	test("sends nothing if its text was still waiting", async () => {
		const { channel, ...world } = await openWithReceivers();
		channel.answer = () => 503;
		const pass = await world.send(world.dayPass(TEXTED));
		await world.idle();
		expect((await world.resident.post(`/passes/${pass.id}/cancel`)).textStatus).toBe("none");
		channel.answer = () => 202;
		await world.elapse(MINUTE);
		expect(await world.outbox()).toEqual([]);
		expect(channel.sent).toEqual([]);
		expect((await world.read(pass)).textStatus).toBe("none");
	});

	test("follows its text, if that was already with a slow channel", async () => {
		const { channel, ...world } = await openWithReceivers();
		const answer = held(202);
		channel.answer = () => answer.promise;
		const pass = await world.send(world.dayPass(TEXTED));
		await eventually(() => expect(channel.posts).toHaveLength(1));
		await world.act(pass, "cancel");
		answer.release();
		expect(await world.textsSent()).toMatchObject([
			{ body: expect.stringContaining(pass.code) },
			{ body: expect.stringContaining("is cancelled") },
		]);
	});
});

describe("a change", () => {
	test("of days or weekdays is texted, and one of the name or note is not", async () => {
		const world = await openWithReceivers();
		const pass = await world.send(world.stay(TEXTED));
		for (const changes of [
			{ guestName: "Dana Ruíz", note: "Blue van" },
			{ endDate: "2027-03-19" },
			{ weekdays: [3, 5] },
		]) {
			await world.idle();
			await world.change(pass, changes);
		}
		const start = "Cypress Point: pass for Dana Ruiz from Ana Peña is now";
		expect((await world.textsSent()).slice(1).map(({ body }) => body)).toEqual([
			`${start} Wed, Mar 10-Fri, Mar 19. Code ${pass.code}\n${pass.link}`,
			`${start} Wed, Fri, Mar 10-19. Code ${pass.code}\n${pass.link}`,
		]);
	});

	test("that needs approval is texted only once it has it", async () => {
		const world = await openWithReceivers();
		const pass = await world.send(world.job(TEXTED));
		await world.act(pass, "approve");
		await world.idle();
		await world.change(pass, { endDate: "2027-03-19" });
		expect(await world.textsSent()).toHaveLength(1);
		await world.act(pass, "change/approve");
		expect((await world.textsSent())[1].body).toContain("is now Wed, Mar 10-Fri, Mar 19");
	});

	test("of days reaches a guest whose first text arrived unconfirmed", async () => {
		const { channel, ...world } = await openWithReceivers();
		channel.answer = () => "send, then hang up";
		const pass = await world.send(world.dayPass(TEXTED));
		await world.idle();
		channel.answer = () => 202;
		await world.change(pass, { startDate: "2027-03-11" });
		await world.elapse(MINUTE);
		expect(await world.textsSent()).toMatchObject([
			{ body: expect.stringContaining("Wed, Mar 10") },
			{ body: expect.stringContaining("Thu, Mar 11") },
		]);
	});

	test.each([
		["replaced", { guestMobile: NEW_NUMBER }, [NEW_NUMBER]],
		["removed", { guestMobile: null }, []],
		["no longer to be texted", { textRequested: false }, []],
	])("keeps a waiting text from a number that is %s", async (_, changes, numbers) => {
		const { channel, ...world } = await openWithReceivers();
		channel.answer = () => 503;
		const pass = await world.send(world.dayPass(TEXTED));
		await world.idle();
		const { code } = await world.change(pass, changes);
		channel.answer = () => 202;
		await world.elapse(MINUTE);
		expect(await world.textsSent()).toEqual(
			numbers.map((to) => ({ to, body: expect.stringContaining(code) })),
		);
		expect((await world.read(pass)).textStatus).toBe(numbers.length > 0 ? "sent" : "none");
	});

	test("of number voids the code that was on its way, and the old number hears no more", async () => {
		const { channel, ...world } = await openWithReceivers();
		const answer = held(202);
		channel.answer = () => answer.promise;
		const pass = await world.send(world.dayPass(TEXTED));
		await eventually(() => expect(channel.posts).toHaveLength(1));
		const changed = await world.change(pass, { guestMobile: NEW_NUMBER, textRequested: false });
		expect(changed.code).not.toBe(pass.code);
		answer.release();
		await eventually(() => expect(channel.sent).toHaveLength(1));
		await world.change(pass, { startDate: "2027-03-11" });
		await world.resident.post(`/passes/${pass.id}/cancel`);
		expect(await world.textsSent()).toHaveLength(1);
		expect(await world.read(pass)).toMatchObject({ textStatus: "none", textedAt: null });
	});

	test("of a number that the channel refused keeps the code", async () => {
		const { channel, ...world } = await openWithReceivers();
		channel.answer = () => (channel.posts.length === 1 ? 400 : 202);
		const pass = await world.send(world.dayPass(TEXTED));
		await world.becomes(pass, "failed");
		expect((await world.change(pass, { guestMobile: NEW_NUMBER })).code).toBe(pass.code);
		expect(await world.textsSent()).toMatchObject([{ to: NEW_NUMBER }]);
	});
});

test("a party's texts each count towards the day's 200, and its cancellation does not", async () => {
	const { resident, ...world } = await openWithReceivers();
	await world.send(world.dayPass(TEXTED));
	const party = await resident.post("/parties", {
		guests: guests(200, { mobiles: true }),
		passTypeId: world.types.dayVisitor.id,
		startDate: TODAY,
		textRequested: true,
	});
	expect(party.passes.map(({ textStatus }) => textStatus)).toEqual([
		...Array(199).fill("queued"),
		"failed",
	]);
	expect(await world.textsSent()).toHaveLength(200);
	await resident.post(`/parties/${party.id}/cancel`);
	expect(await world.textsSent()).toHaveLength(399);
});
