import { once } from "node:events";
import { createServer } from "node:http";
import { text as readText } from "node:stream/consumers";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { expect, onTestFinished } from "vitest";
import { eventually, openWorld } from "../world";

export const SECRET = `whsec_${Buffer.from("a secret that only these tests use").toString("base64")}`;

export async function listen(server) {
	const sockets = new Set<any>();
	server.on("connection", (socket) => {
		sockets.add(socket);
		socket.on("close", () => sockets.delete(socket));
	});
	await once(server.listen(0, "127.0.0.1"), "listening");
	const hangUp = () => sockets.forEach((socket) => socket.destroy());
	onTestFinished(() => {
		server.close();
		hangUp();
	});
	return { port: server.address().port as number, sockets, hangUp };
}

/** An answer that a receiver holds back until the test releases it. */
export function held<Answer>(answer?: Answer) {
	let release!: () => void;
	const promise = new Promise<Answer>((resolve) => (release = () => resolve(answer as Answer)));
	return { promise, release };
}

type Answer = number | "hang up" | "send, then hang up" | { status: number; retryAfter: string };

/** A texting channel that, like a good one, drops a `webhook-id` that it has already sent. */
export async function textReceiver() {
	const receiver = {
		posts: [] as { headers: Record<string, string>; payload: string }[],
		/** What reached a guest's phone. */
		sent: [] as { id: string; to: string; body: string }[],
		answer: (): Answer | Promise<Answer> => 202,
		ids: () => new Set(receiver.posts.map(({ headers }) => headers["webhook-id"])),
	};
	const { port } = await listen(
		createServer(async (request, response) => {
			const payload = await readText(request);
			const headers = request.headers as Record<string, string>;
			receiver.posts.push({ headers, payload });
			const answer = await receiver.answer();
			const id = headers["webhook-id"];
			const sends = answer === 202 || answer === "send, then hang up";
			if (sends && !receiver.sent.some((text) => text.id === id))
				receiver.sent.push({ id, ...JSON.parse(payload) });

			if (typeof answer === "string") request.socket.destroy();
			else if (typeof answer === "number") response.writeHead(answer, { location: "/other" }).end();
			else response.writeHead(answer.status, { "retry-after": answer.retryAfter }).end();
		}),
	);
	const env = { TEXT_CHANNEL_URL: `http://127.0.0.1:${port}/texts`, TEXT_CHANNEL_SECRET: SECRET };
	return Object.assign(receiver, { env });
}

type Step = "MAIL FROM" | "RCPT TO" | "DATA";
type Refusal = string | undefined | void;

/** A mail server that offers no STARTTLS. `answer` refuses a step by giving a reply, as "550 No". */
export async function mailReceiver() {
	const receiver = {
		inbox: [] as any[],
		/** The mails whose content arrived, whether or not they were then accepted. */
		offered: 0,
		answer: (() => undefined) as (step: Step, address: string) => Refusal | Promise<Refusal>,
		to: (email: string) => receiver.inbox.filter(({ recipient }) => recipient === email),
	};
	async function verdict(step: Step, address: string) {
		const reply = await receiver.answer(step, address);
		if (!reply) return undefined;
		return Object.assign(new Error(reply.slice(4)), { responseCode: Number(reply.slice(0, 3)) });
	}
	const smtp = new SMTPServer({
		disabledCommands: ["AUTH", "STARTTLS"],
		disableReverseLookup: true,
		onMailFrom: ({ address }, _, done) => void verdict("MAIL FROM", address).then(done),
		onRcptTo: ({ address }, _, done) => void verdict("RCPT TO", address).then(done),
		async onData(stream, { envelope }, done) {
			const recipient = envelope.rcptTo.map(({ address }) => address).join();
			const mail = await simpleParser(stream);
			receiver.offered++;
			const refusal = await verdict("DATA", recipient);
			if (!refusal) receiver.inbox.push({ ...mail, recipient });
			done(refusal);
		},
	});
	smtp.on("error", () => {});
	const { port, sockets } = await listen(smtp.server);
	return Object.assign(receiver, { port, sockets, env: mailSettings(port) });
}

export function mailSettings(port: number) {
	return { SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: "Guest Pass <passes@example.com>" };
}

/** A world whose texts and mail go over HTTP and SMTP, to receivers that have had none yet. */
export async function openWithReceivers(options: Parameters<typeof openWorld>[0] = {}) {
	const [channel, smtp] = await Promise.all([textReceiver(), mailReceiver()]);
	const env = { ...channel.env, ...smtp.env };
	const world = await openWorld({ ...options, env });
	const outbox = () => world.sql.selectFrom("outbox").selectAll().execute();

	/** Waits until no message is due or under way. Those that are put off remain. */
	const idle = () =>
		eventually(async () => {
			const now = new Date(world.clock.now()).toISOString();
			expect((await outbox()).filter(({ dueAt }) => dueAt <= now)).toEqual([]);
		});
	/** Moves the clock on, and has the couriers look at once, as they would within a second. */
	function skip(ms: number) {
		world.clock.advance(ms);
		world.service.context.db.signals.wake();
	}

	await idle();
	smtp.inbox.length = 0;
	smtp.offered = 0;
	return {
		...world,
		env,
		channel,
		smtp,
		outbox,
		idle,
		skip,
		async elapse(ms: number) {
			await idle();
			skip(ms);
			await idle();
		},
		becomes: (pass, textStatus: string) =>
			eventually(async () => expect((await world.read(pass)).textStatus).toBe(textStatus)),
		change: (pass, changes) => world.resident.patch(`/passes/${pass.id}`, changes),
		/** All that this address has been mailed, once nothing more is due. */
		async mailTo(email: string) {
			await idle();
			return smtp.to(email);
		},
		/** All that has reached a guest, once nothing more is due. */
		async textsSent() {
			await idle();
			return channel.sent.map(({ to, body }) => ({ to, body }));
		},
	};
}

export function guests(count: number, { mobiles = false } = {}) {
	return Array.from({ length: count }, (_, index) => ({
		guestName: `Guest ${index + 1}`,
		...(mobiles && { guestMobile: `+1415555${2000 + index}` }),
	}));
}
