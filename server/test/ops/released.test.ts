import { rmSync } from "node:fs";
import { dirname } from "node:path";
import { describe, expect, onTestFinished, test } from "vitest";
import { createClient } from "../client";
import { POSTGRES_URL } from "../databases";
import { BACKUP, copyDatabase, facts } from "../released/release";
import { PASSWORD, startStandIn } from "../stand-in";
import { newSite, succeed } from "./command";
import { databaseOf } from "./site";

const SOURCES = {
	async backup() {
		const env = await newSite();
		await succeed(["restore", BACKUP, "--keep-sign-ins"], env);
		return databaseOf(env);
	},
	...(!POSTGRES_URL && {
		async database() {
			const copy = copyDatabase();
			onTestFinished(() => rmSync(dirname(copy), { recursive: true }));
			return copy;
		},
	}),
};

/** Leaves out what depends on the port and the moment, and the text that was still on its way. */
function lasting(reply) {
	const isUnsent = (pass) => pass.guestMobile === facts.unsentTextTo;
	return JSON.parse(JSON.stringify(reply), function (key, value) {
		if (key === "now") return undefined;
		if (["textStatus", "version", "updatedAt"].includes(key) && isUnsent(this)) return undefined;
		return key === "link" && value ? new URL(value).pathname : value;
	});
}

describe.each(Object.entries(SOURCES))("the first release's %s", (_, open) => {
	async function upgrade() {
		const later = new Date(Date.parse(facts.now) + 20_000).toISOString();
		const server = await startStandIn({ database: await open(), now: later });
		onTestFinished(() => server.stop());
		const signIn = (path, email) =>
			createClient(server.url, async () => {
				const tokens = await server.anyone.post(path, { email, password: PASSWORD });
				return tokens.accessToken;
			});
		const resident = signIn("/auth/login", facts.residentEmail);
		const office = signIn("/staff/auth/login", facts.officeEmail);
		return { ...server, signIn, clients: { resident, office } };
	}

	test("gives every answer that it gave before", async () => {
		const { clients } = await upgrade();
		for (const [role, replies] of Object.entries(facts.replies)) {
			for (const [path, before] of Object.entries(replies)) {
				expect(lasting(await clients[role].get(path)), path).toMatchObject(lasting(before));
			}
		}
	});

	test("still knows its idempotency keys", async () => {
		const { clients } = await upgrade();
		for (const { as, path, body, key, passId } of facts.keyed) {
			const repeat = await clients[as].post(path, body, { "idempotency-key": key });
			expect(JSON.stringify(repeat), path).toContain(passId);
		}
		expect(await clients.resident.get("/passes")).toHaveLength(
			facts.replies.resident["/passes"].length,
		);
		expect(await clients.office.get("/staff/entries")).toHaveLength(3);
	});

	test("keeps its invitations, passwords and unsent text", async () => {
		const { anyone, signIn, texts } = await upgrade();
		const invitation = { token: facts.invitationToken, password: PASSWORD };
		expect(await anyone.post("/auth/set-password", invitation)).toHaveProperty("accessToken");
		const leo = await signIn("/auth/login", facts.accentedEmail).get("/me");
		expect(leo.resident).toMatchObject({ displayName: "Leo Peña", locale: "es" });
		await expect.poll(() => texts.received.map(({ to }) => to)).toEqual([facts.unsentTextTo]);
	});

	test("is searched as new rows are", async () => {
		const { office } = (await upgrade()).clients;
		const found = (path, field) => office.get(path).then((rows) => rows.map((row) => row[field]));
		expect(await found("/staff/passes?q=odea+cy", "guestName")).toEqual(["Cy O’Dea"]);
		expect(await found("/staff/residents?q=B204", "displayName")).toEqual(["Leo Peña"]);
		expect(await found("/staff/entries?q=nair+priya", "guestName")).toEqual(["Priya Nair"]);
		expect(await found("/staff/entries?unit=Unit+12b", "guestName")).toContain("Priya Nair");
	});
});
