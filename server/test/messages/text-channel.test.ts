import { Webhook } from "standardwebhooks";
import { expect, test } from "vitest";
import { readSettings } from "../../app/settings";
import { eventually, MINUTE, openWorld, TEXTED } from "../world";
import { held, mailReceiver, openWithReceivers, SECRET } from "./receivers";

const SECOND = 1000;

test("the channel gets one signed text, in the resident's language", async () => {
	// The receiver checks a signature's time against the real clock.
	const world = await openWithReceivers({ now: undefined });
	await world.resident.patch("/me", { locale: "es" });
	const pass = await world.send(
		world.dayPass({ ...TEXTED, startDate: await world.community.today() }),
	);
	expect(pass.textStatus).toBe("queued");
	await world.becomes(pass, "sent");
	expect(
		world.channel.posts.map(({ payload, headers }) => new Webhook(SECRET).verify(payload, headers)),
	).toEqual([
		{
			to: "+15551234567",
			body: expect.stringMatching(
				`^Cypress Point: pase de Ana Peña para Dana Ruiz, .+\\. Clave ${pass.code}\n${pass.link}$`,
			),
		},
	]);
});

test("a text is tried again under one id after a lost connection, 408, 429 and 5xx", async () => {
	const { channel, ...world } = await openWithReceivers();
	const answers = ["hang up", 408, 429, 503] as const;
	channel.answer = () => answers[channel.posts.length - 1] ?? 202;
	const pass = await world.send(world.dayPass(TEXTED));
	for (let tries = 0; tries < answers.length; tries++) await world.elapse(5 * SECOND);
	await world.becomes(pass, "sent");
	expect(channel.posts).toHaveLength(5);
	expect(channel.ids().size).toBe(1);
});

test("a channel that sent a text and lost its answer is not asked to send a second", async () => {
	const { channel, ...world } = await openWithReceivers();
	channel.answer = () => (channel.posts.length === 1 ? "send, then hang up" : 202);
	const pass = await world.send(world.dayPass(TEXTED));
	await world.elapse(SECOND);
	await world.becomes(pass, "sent");
	expect(channel.posts).toHaveLength(2);
	expect(channel.sent).toHaveLength(1);
});

test.each([400, 302])("an answer of %i fails a text at once", async (status) => {
	const { channel, ...world } = await openWithReceivers();
	channel.answer = () => status;
	const pass = await world.send(world.dayPass(TEXTED));
	await world.becomes(pass, "failed");
	await world.elapse(MINUTE);
	expect(channel.posts).toHaveLength(1);
});

test("a channel that takes 12 seconds gets one post, and holds up no other text", async () => {
	const { channel, ...world } = await openWithReceivers();
	const slow = () => new Promise<number>((resolve) => setTimeout(resolve, 12 * SECOND, 202));
	channel.answer = () => (channel.posts.length === 1 ? slow() : 202);
	const pass = await world.send(world.dayPass(TEXTED));
	await eventually(() => expect(channel.posts).toHaveLength(1));
	await world.becomes(await world.send(world.dayPass(TEXTED)), "sent");
	await expect.poll(async () => (await world.read(pass)).textStatus).toBe("sent");
	expect(channel.posts).toHaveLength(2);
});

test("through five minutes of outage a text reads failed, and then goes out once", async () => {
	const { channel, ...world } = await openWithReceivers();
	channel.answer = () => 503;
	const pass = await world.send(world.dayPass(TEXTED));
	await world.elapse(30 * SECOND);
	expect((await world.read(pass)).textStatus).toBe("queued");
	await world.elapse(30 * SECOND);
	await world.becomes(pass, "failed");
	for (let minute = 1; minute < 5; minute++) await world.elapse(MINUTE);

	channel.answer = () => 202;
	await world.elapse(MINUTE);
	expect(await world.read(pass)).toMatchObject({ textStatus: "sent", update: null });
	expect(channel.sent).toHaveLength(1);
	expect(channel.ids().size).toBe(1);
	expect(await world.mailTo(world.resident.email)).toMatchObject([
		{ subject: "Text not sent: Dana Ruiz, Wed, Mar 10" },
	]);
});

test("a text reads failed after a minute even while a try hangs", async () => {
	const { channel, ...world } = await openWithReceivers();
	const answer = held(202);
	channel.answer = () => answer.promise;
	const pass = await world.send(world.dayPass(TEXTED));
	await eventually(() => expect(channel.posts).toHaveLength(1));
	world.skip(MINUTE);
	await world.becomes(pass, "failed");
	answer.release();
	await world.becomes(pass, "sent");
	expect(channel.posts).toHaveLength(1);
});

test("the tries end after an hour", async () => {
	const { channel, ...world } = await openWithReceivers();
	channel.answer = () => 503;
	const pass = await world.send(world.dayPass(TEXTED));
	await world.elapse(59 * MINUTE);
	await world.becomes(pass, "failed");
	await world.idle();
	expect(await world.outbox()).toMatchObject([{ kind: "text" }]);
	await world.elapse(MINUTE);
	expect(await world.outbox()).toEqual([]);
	expect((await world.read(pass)).textStatus).toBe("failed");
	expect(await world.mailTo(world.resident.email)).toHaveLength(1);
});

test.each(["600", "Wed, 10 Mar 2027 18:10:00 GMT"])(
	"Retry-After: %s is respected",
	async (retryAfter) => {
		const { channel, ...world } = await openWithReceivers();
		channel.answer = () => (channel.posts.length === 1 ? { status: 429, retryAfter } : 202);
		const pass = await world.send(world.dayPass(TEXTED));
		await world.elapse(5 * MINUTE);
		await world.becomes(pass, "failed");
		expect(channel.posts).toHaveLength(1);
		await world.elapse(5 * MINUTE);
		expect((await world.read(pass)).textStatus).toBe("sent");
	},
);

test.each([
	["soon", "sent"],
	["-5", "sent"],
	["9".repeat(400), "failed"],
])(
	"a Retry-After that no one could keep to breaks nothing (%#)",
	async (retryAfter, textStatus) => {
		const { channel, ...world } = await openWithReceivers();
		channel.answer = () => (channel.posts.length === 1 ? { status: 503, retryAfter } : 202);
		const pass = await world.send(world.dayPass(TEXTED));
		await world.elapse(SECOND);
		expect((await world.read(pass)).textStatus).toBe(textStatus);
		expect(await world.outbox()).toEqual([]);
	},
);

test("with no texting channel a text fails at once, and no one is mailed about it", async () => {
	const smtp = await mailReceiver();
	const { send, dayPass, sql } = await openWorld({ env: smtp.env });
	expect(await send(dayPass(TEXTED))).toMatchObject({ textStatus: "failed", codeTexted: false });
	expect(await sql.selectFrom("outbox").select("id").where("kind", "<>", "link").execute()).toEqual(
		[],
	);
	expect(smtp.inbox.filter(({ subject }) => subject.startsWith("Text"))).toEqual([]);
});

test.each([1, 23, 65])("a secret of %i bytes is refused", (bytes) => {
	const TEXT_CHANNEL_SECRET = `whsec_${Buffer.alloc(bytes, 7).toString("base64")}`;
	expect(() => readSettings({ TEXT_CHANNEL_SECRET })).toThrow("24 to 64 bytes");
});
