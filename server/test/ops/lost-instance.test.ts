import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";
import { describe, expect, onTestFinished, test } from "vitest";
import { POSTGRES_URL } from "../databases";
import { newSite, serve } from "./command";
import { holdList, populate, query } from "./site";

/** A link to the database that can fall silent as a cut cable does, with nothing closed. */
async function openLink(databaseUrl: string) {
	const target = new URL(databaseUrl);
	const sockets: Socket[] = [];
	const silenced = new Set<Socket>();
	let down = false;
	let onCommitOfPass: (() => void) | undefined;

	function silence() {
		down = true;
		sockets.forEach((socket) => silenced.add(socket));
	}
	function carry(from: Socket, to: Socket) {
		let insertedPass = false;
		sockets.push(from);
		if (down) silenced.add(from);
		from.on("error", () => {}).on("end", () => silenced.has(from) || to.end());
		from.on("data", (bytes) => {
			insertedPass ||= bytes.includes("Lost Guest");
			if (onCommitOfPass && insertedPass && bytes.includes("commit\0")) onCommitOfPass();
			if (!silenced.has(from)) to.write(bytes);
		});
	}
	const proxy = createServer({ allowHalfOpen: true }, (instance) => {
		const database = connect({ port: Number(target.port), host: target.hostname });
		carry(instance, database);
		carry(database, instance);
	}).listen(0, "127.0.0.1");
	await once(proxy, "listening");
	onTestFinished(() => {
		sockets.forEach((socket) => socket.destroy());
		proxy.close();
	});

	const url = new URL(databaseUrl);
	url.port = String((proxy.address() as AddressInfo).port);
	return {
		url: url.href,
		silence,
		/** Lets new connections through. The old ones stay silent. */
		mend: () => void (down = false),
		silenceBeforeLostGuestCommits: () =>
			new Promise<void>((resolve) => (onCommitOfPass = () => resolve(silence()))),
	};
}

async function twoInstancesOneOnALink() {
	const env = { ...(await newSite()), PUBLIC_URL: "http://localhost" };
	const link = await openLink(env.DATABASE_URL);
	const [linked, direct] = await Promise.all([
		serve({ ...env, DATABASE_URL: link.url }),
		serve(env),
	]);
	return { env, link, linked, direct, ...(await populate(env, direct.url)) };
}

describe.runIf(POSTGRES_URL)("an instance whose link falls silent", () => {
	test("just before a commit holds up no one else, answers 503 and can be stopped", async () => {
		const { env, link, linked, direct, resident, addResident, pass } =
			await twoInstancesOneOnALink();
		const neighbour = await addResident("sam@example.com");
		const request = [pass("Lost Guest"), { "idempotency-key": "lost" }] as const;

		const silent = link.silenceBeforeLostGuestCommits();
		const lost = resident.at(linked.url).send("POST", "/passes", ...request);
		await silent;
		const reads = Array.from({ length: 100 }, () =>
			resident.at(linked.url).send("GET", "/passes?upcoming=true"),
		);
		const health = fetch(`${linked.url}/health`);

		const answered: string[] = [];
		const note = ({ guestName }) => answered.push(guestName);
		await Promise.all([
			resident
				.at(direct.url)
				.post("/passes", ...request)
				.then(note),
			sleep(200).then(() => neighbour.at(direct.url).post("/passes", pass("Next Door")).then(note)),
		]);
		expect(answered).toEqual(["Next Door", "Lost Guest"]);

		for (const answer of await Promise.all([lost, ...reads]))
			expect(answer).toMatchObject({ status: 503, body: { code: "unavailable" } });
		expect((await health).status).toBe(503);
		for (const { code } of await Promise.all([linked.stop(), direct.stop()])) expect(code).toBe(0);
		expect(await query(env, "select id from passes")).toHaveLength(2);
	});

	test("listens again by itself, and hears of approvals", async () => {
		const { env, link, linked, direct, office, resident, pass, types } =
			await twoInstancesOneOnALink();
		const request = pass("Harbor Roofing", { passTypeId: types.contractor.id });
		const { id } = await resident.at(direct.url).post("/passes", request);
		const listeners = () =>
			query(
				env,
				`select pid from pg_stat_activity where datname = current_database()
					and query ~ '^(listen|select 1$|select pg_notify)'`,
			);
		await expect.poll(listeners).toHaveLength(2);

		link.silence();
		link.mend();
		await expect.poll(listeners).toHaveLength(3);
		// Each silent connection in the pool fails one request, and is then replaced.
		const health = async () => (await fetch(`${linked.url}/health`)).status;
		await Promise.all(Array.from({ length: 10 }, health));

		const held = await holdList(linked.url, resident.accessToken);
		await sleep(300);
		await office.at(direct.url).post(`/staff/passes/${id}/approve`);
		expect(JSON.parse((await held.answer).body)).toMatchObject([{ id, status: "ready" }]);
	});
});
