import { once } from "node:events";
import { createServer } from "node:http";
import { createServer as createSocketServer } from "node:net";
import { text as readText } from "node:stream/consumers";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { Webhook } from "standardwebhooks";
import { describe, expect, onTestFinished, test } from "vitest";
import { PASSWORD, tokenOf } from "./stand-in";
import { DAY, eventually, MINUTE, openWorld, refusal, TEXTED } from "./world";

const SECRET = `whsec_${Buffer.from("a secret that only these tests use").toString("base64")}`;

async function listen(server) {
	const sockets = [];
	server.on("connection", (socket) => sockets.push(socket));
	await once(server.listen(0, "127.0.0.1"), "listening");
	const hangUp = () => sockets.forEach((socket) => socket.destroy());
	onTestFinished(() => {
		server.close();
		hangUp();
	});
	return { port: server.address().port, hangUp };
}

/** A texting channel that gives these answers in turn, and then the last one for good. */
async function openWithChannel(...answers) {
	const posts = [];
	const { port } = await listen(
		createServer(async (request, response) => {
			posts.push({ headers: request.headers, body: await readText(request) });
			const answer = answers.length > 1 ? answers.shift() : answers[0];
			if (answer === "drop") request.socket.destroy();
			else if (answer !== "hang") response.writeHead(answer, { location: "/elsewhere" }).end();
		}),
	);
	const world = await openWorld({
		now: undefined,
		env: { TEXT_CHANNEL_URL: `http://127.0.0.1:${port}/texts`, TEXT_CHANNEL_SECRET: SECRET },
	});
	// The receiver checks a signature's time against the real clock.
	const sendTexted = () => world.send(world.dayPass({ ...TEXTED, startDate: "2099-03-10" }));
	return { ...world, posts, sendTexted };
}

function becomes({ read }, pass, textStatus) {
	return eventually(async () => expect((await read(pass)).textStatus).toBe(textStatus));
}

describe("the texting channel", () => {
	test("gets one signed text, in the resident's language", async () => {
		const world = await openWithChannel(202);
		await world.resident.patch("/me", { locale: "es" });
		const pass = await world.sendTexted();
		expect(pass.textStatus).toBe("queued");
		await becomes(world, pass, "sent");
		expect(
			world.posts.map(({ body, headers }) => new Webhook(SECRET).verify(body, headers)),
		).toEqual([
			{
				to: "+15551234567",
				body: `Cypress Point: pase para Dana Ruiz, 10 mar 2099. Clave ${pass.code}\n${pass.link}`,
			},
		]);
	});

	test("is tried again under one id after a lost connection, 408, 429 and 5xx", async () => {
		const world = await openWithChannel("drop", 408, 429, 503, 200);
		const pass = await world.sendTexted();
		await eventually(async () => {
			const waiting = await world.sql.selectFrom("outbox").select("dueAt").executeTakeFirst();
			const pauseMs = waiting ? Date.parse(waiting.dueAt) - world.clock.now() : 0;
			// Skips a pause between tries, but never a lease.
			if (pauseMs > 0 && pauseMs < 5000) world.clock.advance(pauseMs);
			expect(waiting).toBeUndefined();
		});
		await becomes(world, pass, "sent");
		expect(world.posts).toHaveLength(5);
		expect(new Set(world.posts.map(({ headers }) => headers["webhook-id"])).size).toBe(1);
	});

	test.each([400, 302])("fails the text at once by answering %i", async (status) => {
		const world = await openWithChannel(status);
		await becomes(world, await world.sendTexted(), "failed");
		expect(world.posts).toHaveLength(1);
	});

	test("holds up no request by hanging", async () => {
		const world = await openWithChannel("hang");
		const pass = await world.sendTexted();
		await eventually(() => expect(world.posts).toHaveLength(1));
		await world.sendTexted();
		await eventually(() => expect(world.posts).toHaveLength(2));
		expect((await world.read(pass)).textStatus).toBe("queued");
	});
});

describe("a text", () => {
	test("waits for approval", async () => {
		const world = await openWorld();
		const pass = await world.send(world.job(TEXTED));
		expect(await world.resident.send("POST", `/passes/${pass.id}/text`)).toMatchObject(
			refusal(409, "pending"),
		);
		const { code } = (await world.act(pass, "approve")).body;
		await becomes(world, pass, "sent");
		expect(world.texts.received).toMatchObject([
			{ body: expect.stringContaining(`Mar 10-12, 2027. Code ${code}`) },
		]);
	});

	test("fails after 60 seconds of outage, and can be sent again", async () => {
		const world = await openWorld();
		world.texts.mode = "fail";
		const pass = await world.send(world.dayPass(TEXTED));
		await eventually(() => expect(world.texts.tries).toBeGreaterThan(1));
		expect((await world.resident.post(`/passes/${pass.id}/text`)).version).toBe(1);
		world.clock.advance(MINUTE);
		await becomes(world, pass, "failed");
		world.texts.mode = "accept";
		await world.resident.post(`/passes/${pass.id}/text`);
		await becomes(world, pass, "sent");
		expect(world.texts.received).toHaveLength(1);
	});

	test("is dropped when its pass is cancelled first", async () => {
		const world = await openWorld();
		world.texts.mode = "fail";
		const pass = await world.send(world.dayPass(TEXTED));
		await eventually(() => expect(world.texts.tries).toBeGreaterThan(0));
		expect((await world.resident.post(`/passes/${pass.id}/cancel`)).textStatus).toBe("none");
		await eventually(async () =>
			expect(await world.sql.selectFrom("outbox").selectAll().execute()).toEqual([]),
		);
		expect((await world.read(pass)).textStatus).toBe("none");
	});

	test("needs a mobile, and goes out 5 times a day for a pass", async () => {
		const world = await openWorld();
		const text = ({ id }) => world.resident.send("POST", `/passes/${id}/text`);
		expect((await text(await world.send())).status).toBe(422);
		const pass = await world.send(world.stay({ guestMobile: TEXTED.guestMobile }));
		for (let sent = 0; sent < 5; sent++) {
			await text(pass);
			await becomes(world, pass, "sent");
		}
		expect(await text(pass)).toMatchObject(refusal(429, "text_limit"));
		world.clock.advance(DAY);
		expect((await text(pass)).status).toBe(200);
	});
});

describe("mail", () => {
	const through = (port) => ({
		env: { SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: "Guest Pass <passes@example.com>" },
	});

	async function openWithSmtp(refuse?: (address: string) => number | undefined) {
		const inbox = [];
		const smtp = new SMTPServer({
			disabledCommands: ["AUTH", "STARTTLS"],
			disableReverseLookup: true,
			onRcptTo({ address }, _, done) {
				const responseCode = refuse?.(address);
				done(responseCode && Object.assign(new Error("Refused"), { responseCode }));
			},
			async onData(stream, { envelope }, done) {
				inbox.push({
					...(await simpleParser(stream)),
					recipients: envelope.rcptTo.map(({ address }) => address),
				});
				done();
			},
		});
		const world = await openWorld(through((await listen(smtp.server)).port));
		const mailTo = (email) =>
			eventually(
				() =>
					inbox.filter(({ recipients }) => recipients.includes(email)).at(-1) ??
					Promise.reject(new Error("No mail yet")),
			);
		return { ...world, inbox, mailTo };
	}

	test("an invitation arrives by SMTP with a web link that works, and names stay text", async () => {
		const { community, office, mailTo, anyone, url } = await openWithSmtp();
		await office.patch("/staff/community", { name: "Peñasco\r\nBcc: spy@example.com" });
		const { email } = await community.invite({ displayName: "<b>Al</b> & Sons" });
		const mail = await mailTo(email);
		expect(mail).toMatchObject({
			recipients: [email],
			subject: "Peñasco Bcc: spy@example.com invites you to Guest Pass",
			html: false,
		});
		expect(mail.text).toContain("Hello <b>Al</b> & Sons,");
		const [link] = /http\S+/.exec(mail.text);
		expect(link).toContain(`${url}/app/set-password?token=`);
		await anyone.post("/auth/set-password", { token: tokenOf(link), password: PASSWORD });
	});

	test("a reset comes in the resident's language", async () => {
		const { resident, anyone, inbox } = await openWithSmtp();
		await resident.patch("/me", { locale: "es" });
		await anyone.post("/auth/forgot-password", { email: resident.email });
		await eventually(() =>
			expect(inbox.map(({ subject }) => subject)).toContain(
				"Elige una nueva contraseña de Guest Pass",
			),
		);
	});

	test("is tried again after a 4xx, and given up after a 5xx", async () => {
		const refusals = { "later@example.com": [451], "never@example.com": [550] };
		const { community, mailTo, sql, inbox } = await openWithSmtp((address) =>
			refusals[address]?.shift(),
		);
		for (const email of Object.keys(refusals)) await community.invite({ email });
		await mailTo("later@example.com");
		await eventually(async () =>
			expect(await sql.selectFrom("outbox").selectAll().execute()).toEqual([]),
		);
		expect(inbox.flatMap(({ recipients }) => recipients)).not.toContain("never@example.com");
	});

	test("a silent mail server holds up no request, and with no texting channel a text fails at once", async () => {
		const { port, hangUp } = await listen(createSocketServer());
		const { community, send, dayPass, sql } = await openWorld(through(port));
		await community.invite();
		expect((await send(dayPass(TEXTED))).textStatus).toBe("failed");
		expect(await sql.selectFrom("outbox").select("kind").execute()).toEqual([
			{ kind: "link" },
			{ kind: "link" },
		]);
		hangUp();
	});
});
