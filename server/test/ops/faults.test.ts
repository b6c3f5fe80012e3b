import { setTimeout as sleep } from "node:timers/promises";
import fc from "fast-check";
import { expect, test } from "vitest";
import { POSTGRES_URL } from "../databases";
import { newSite, serve } from "./command";
import { populate, query, textChannel } from "./site";

const ON_ITS_OWN = process.env.npm_lifecycle_event === "test:faults";
const ROUNDS = Number(process.env.FAULT_ROUNDS ?? (ON_ITS_OWN ? 100 : 3));
const WRITERS = 8;

test(
	`${ROUNDS} rounds of kill -9 under writes lose no acknowledged pass and double none`,
	{ timeout: 120_000 + ROUNDS * 20_000 },
	async () => {
		const env = { ...(await newSite()), ...(await textChannel()).env };
		let server = await serve(env);
		const { addResident, pass } = await populate(env, server.url);
		const writers = [];
		for (let n = 0; n < WRITERS; n++) {
			writers.push({ account: await addResident(`host${n}@example.com`), sent: 0, n });
		}
		const acknowledged = new Map<string, { id: string; code: string; guestName: string }>();

		/** Like the app, a writer repeats a request that got no answer, with the same key. */
		async function sendNext(writer) {
			const name = `Guest ${writer.n}-${writer.sent}`;
			const texted = { guestMobile: "+14155550145", textRequested: writer.n === 0 };
			const answer = await writer.account
				.at(server.url)
				.send("POST", "/passes", pass(name, texted), { "idempotency-key": name.slice(6) })
				.catch(() => null);
			if (!answer) return false;
			expect(answer.status).toBe(201);
			const { id, code, guestName } = answer.body;
			acknowledged.set(name, { id, code, guestName });
			writer.sent++;
			return true;
		}

		const plans = fc.sample(fc.tuple(fc.integer({ min: 1, max: 100 }), fc.nat(10)), {
			seed: 9,
			numRuns: ROUNDS,
			unbiased: true,
		});
		let savedButUnanswered = 0;
		for (const [passesBeforeKill, delayMs] of plans) {
			const goal = acknowledged.size + passesBeforeKill;
			const victim = server;
			let killed: Promise<unknown> | undefined;
			const write = async (writer) => {
				while (await sendNext(writer)) {
					if (acknowledged.size >= goal)
						killed ??= sleep(delayMs).then(() => victim.stop("SIGKILL"));
				}
			};
			await Promise.all(writers.map(write));
			expect(await killed).toMatchObject({ code: null });

			server = await serve(env);
			const [{ count }] = await query(env, "select count(*) as count from passes");
			savedButUnanswered += count - acknowledged.size;
			// A long run would otherwise meet the daily limits, and outlast its access tokens.
			await query(env, "delete from counters");
			await query(env, `update tokens set "accessExpiresAt" = "expiresAt"`);
		}
		for (const writer of writers) expect(await sendNext(writer)).toBe(true);
		await server.stop();

		const stored = await query(env, `select id, code, "guestName" from passes`);
		expect(stored).toHaveLength(acknowledged.size);
		for (const row of stored) expect(row).toEqual(acknowledged.get(row.guestName));
		expect(await query(env, `select "subjectId" as id from outbox order by 1`)).toEqual(
			await query(
				env,
				`select id from passes where "textRequested" and "textStatus" <> 'sent' order by 1`,
			),
		);
		if (!POSTGRES_URL) {
			expect(await query(env, "pragma integrity_check")).toEqual([{ integrity_check: "ok" }]);
		}
		console.log(
			`${ROUNDS} kills, ${stored.length} passes, none lost or doubled. ${savedButUnanswered} were saved but unanswered at a kill, and sent again.`,
		);
	},
);
