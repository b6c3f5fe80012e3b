import { startService } from "../app/service";
import { readSettings } from "../app/settings";
import { addCommunity as createCommunity } from "../communities/communities";
import { type Mail, type Text, Undeliverable } from "../core/context";
import { createLog } from "../core/log";
import { drawCode } from "../core/secrets";
import { expirePasses } from "../passes/expiry";
import { type Client, createClient } from "./client";
import { createTestDatabase } from "./databases";

export const PASSWORD = "lantern by the pier";

interface Options {
	/** Where the clock starts. It runs on from there. */
	now?: string;
	webRoot?: string;
	/** Settings, as in the environment. SMTP_URL or TEXT_CHANNEL_URL turns the recorders off. */
	env?: Record<string, string>;
	/** A database that the caller made and drops, in place of an empty one. */
	database?: string;
}

export function tokenOf(link: string): string {
	return new URL(link).searchParams.get("token")!;
}

/**
 * The real server on loopback and an empty database, with a clock that tests set, and with texts
 * and mail recorded in place of being sent.
 */
export async function startStandIn({ now, webRoot, env = {}, database: location }: Options = {}) {
	let offsetMs = now ? Date.parse(now) - Date.now() : 0;
	const clients: Client[] = [];
	const clock = {
		now: () => Date.now() + offsetMs,
		set(time: string | number) {
			offsetMs = new Date(time).getTime() - Date.now();
			clients.forEach((client) => client.forgetToken());
		},
		advance: (ms: number) => clock.set(clock.now() + ms),
	};

	const texts = {
		received: [] as Text[],
		tries: 0,
		/** `refuse` fails a text at once. `fail` is an outage, so it reads failed after 60 seconds. */
		mode: "accept" as "accept" | "refuse" | "fail",
	};
	const mail: Mail[] = [];
	const recorders = {
		async text(text: Text) {
			texts.tries++;
			if (texts.mode === "refuse") throw new Undeliverable("Refused on demand.");
			if (texts.mode === "fail") throw new Error("Failed on demand.");
			texts.received.push(text);
		},
		mail: async (message: Mail) => void mail.push(message),
	};

	/** The next codes to be drawn, before random ones. */
	const nextCodes: string[] = [];
	const logs: string[] = [];
	const database = location ? { location, drop: async () => {} } : await createTestDatabase();
	const settings = { ...readSettings({ PORT: "0", ...env }), database: database.location };
	const service = await startService(settings, {
		clock: clock.now,
		log: createLog("debug", { write: (line) => logs.push(line) }),
		channels: settings.mail || settings.texting ? undefined : recorders,
		drawCode: () => nextCodes.shift() ?? drawCode(),
		...(webRoot && { webRoot }),
	});
	const url = `http://127.0.0.1:${service.port}`;
	const anyone = createClient(url);
	let serial = 0;

	/** Sets the password from a link, and gives a client that stays signed in as the clock jumps. */
	async function accept(link: string, base: "/auth" | "/staff/auth") {
		let tokens = await anyone.post(`${base}/set-password`, {
			token: tokenOf(link),
			password: PASSWORD,
		});
		const client = createClient(url, async () => {
			const renewed = await anyone.send("POST", `${base}/refresh`, {
				refreshToken: tokens.refreshToken,
			});
			if (renewed.status === 200) tokens = renewed.body;
			return tokens.accessToken;
		});
		clients.push(client);
		return client;
	}

	async function addCommunity({
		name = "Cypress Point",
		timezone = "America/Los_Angeles",
		country = "US",
	} = {}) {
		const officeEmail = `office${++serial}@example.com`;
		const { community, link } = await createCommunity(service.context, {
			name,
			timezone,
			country,
			officeEmail,
		});
		const office = await accept(link, "/staff/auth");
		const [dayVisitor, houseGuest, contractor] = await office.get("/staff/pass-types");

		/** Invites a resident, who has yet to follow `link`. */
		const invite = (person = {}) =>
			office.post("/staff/residents", {
				displayName: "Ana Peña",
				email: `resident${++serial}@example.com`,
				unit: "12B",
				...person,
			});

		return {
			id: community.id,
			officeEmail,
			/** The office may also do all that the gate does. */
			office,
			types: { dayVisitor, houseGuest, contractor },
			today: async (): Promise<string> => (await office.get("/staff/community")).today,
			invite,
			/** An active resident, whose password is `PASSWORD`. */
			async addResident(person = {}) {
				const { id, email, link } = await invite(person);
				return { id: id as string, email: email as string, ...(await accept(link, "/auth")) };
			},
			async addStaff(role: "gate" | "office", displayName = "Gus Ward") {
				const email = `${role}${++serial}@example.com`;
				const { id, link } = await office.post("/staff/members", { displayName, email, role });
				return { id: id as string, email, ...(await accept(link, "/staff/auth")) };
			},
		};
	}

	return {
		url,
		service,
		sql: service.context.db.sql,
		clock,
		texts,
		mail,
		logs,
		nextCodes,
		anyone,
		addCommunity,
		/** Runs the nightly job. */
		expire: () => expirePasses(service.context),
		async stop() {
			await service.stop();
			await database.drop();
		},
	};
}

export type StandIn = Awaited<ReturnType<typeof startStandIn>>;
export type TestCommunity = Awaited<ReturnType<StandIn["addCommunity"]>>;
export type TestResident = Awaited<ReturnType<TestCommunity["addResident"]>>;
