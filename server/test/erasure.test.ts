import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import BetterSqlite from "better-sqlite3";
import { describe, expect, onTestFinished, test } from "vitest";
import { openDatabase } from "../db/database";
import { POSTGRES_URL } from "./databases";
import { copyDatabase } from "./released/release";
import { openWorld, times } from "./world";

const LEAVERS = 2;
const PASSES_EACH = 60;
// All that the leavers typed holds one of these, and nothing else does.
const TRACES = /zorblat|\+14155551\d{3}/gi;

function tracesBeside(database: string) {
	const folder = dirname(database);
	return readdirSync(folder).flatMap(
		(name) => readFileSync(join(folder, name), "latin1").match(TRACES) ?? [],
	);
}

/** Moving rows between pages leaves stale copies only now and then, so some are planted. */
function plantStaleCopies(database: string) {
	const file = new BetterSqlite(database);
	file.exec(`
		pragma secure_delete = off;
		update accounts set "searchKey" = "searchKey" || ' Zorblat', unit = unit || ' Zorblat';
		update accounts set
			"searchKey" = substr("searchKey", 1, length("searchKey") - 8),
			unit = substr(unit, 1, length(unit) - 8);
		insert into counters values ('Zorblat', 'planted', 1, '');
		delete from counters where scope = 'planted';
		pragma wal_checkpoint(truncate)`);
	file.close();
}

async function worldWithLeavers() {
	const folder = mkdtempSync(join(tmpdir(), "guest-pass-"));
	onTestFinished(() => rmSync(folder, { recursive: true }));
	const database = join(folder, "guest-pass.sqlite");
	const world = await openWorld({ database });
	const leavers = await times(LEAVERS, (n) =>
		world.community.addResident({
			displayName: `Ana Zorblat ${n}`,
			email: `zorblat${n}@example.com`,
		}),
	);
	for (let n = 0; n < LEAVERS * PASSES_EACH; n++) {
		const typed = {
			guestName: `Guest Zorblat ${n}`,
			guestMobile: `+1415555${1000 + n}`,
			note: "Zorblat drives a van. ".repeat(n % 7),
		};
		await leavers[n % LEAVERS].post("/passes", world.dayPass(typed));
	}
	const requests = await times(LEAVERS, (n) => leavers[n].post("/deletion-requests"));
	const kept = await world.send();
	plantStaleCopies(database);
	async function eraseLeavers() {
		for (const { id } of requests)
			await world.office.post(`/staff/deletion-requests/${id}/complete`);
		// Each address is kept until it has been told.
		const unsent = world.sql.selectFrom("outbox").select("id").where("kind", "=", "erasure");
		await expect.poll(() => unsent.execute()).toEqual([]);
	}
	return { ...world, database, kept, eraseLeavers, db: world.service.context.db };
}

describe.skipIf(POSTGRES_URL)("SQLite's files", () => {
	test("hold nothing of an erased resident after a purge, which the gate works through", async () => {
		const { database, db, eraseLeavers, office, kept, send } = await worldWithLeavers();
		expect(tracesBeside(database)).not.toEqual([]);
		await eraseLeavers();

		let purged = false;
		const purging = db.purge().then(() => (purged = true));
		const sent = [];
		while (!purged) {
			expect(await office.get(`/staff/codes/${kept.code}`)).toMatchObject({ verdict: "valid" });
			if (sent.length < 20) sent.push(await send());
		}
		await purging;
		expect(tracesBeside(database)).toEqual([]);
		for (const { code } of sent) await office.get(`/staff/codes/${code}`);
	});

	test("are purged at once when the server stops midway", async () => {
		const { database, db, eraseLeavers, office, kept } = await worldWithLeavers();
		await eraseLeavers();
		await db.purge(AbortSignal.abort());
		expect(tracesBeside(database)).not.toEqual([]);

		await db.purgeAtOnce();
		expect(tracesBeside(database)).toEqual([]);
		expect(await office.get(`/staff/codes/${kept.code}`)).toMatchObject({ verdict: "valid" });
	});

	test("are purged once a backup that was reading them ends", async () => {
		const { database, db, eraseLeavers, send } = await worldWithLeavers();
		const backup = new BetterSqlite(database);
		backup.exec("begin; select count(*) from passes");
		await eraseLeavers();
		await Promise.all([db.purge(), send()]);
		expect(backup.prepare("select count(*) from guests").pluck().get()).toBe(
			LEAVERS * PASSES_EACH + 1,
		);

		backup.close();
		await db.purge();
		expect(tracesBeside(database)).toEqual([]);
	});

	test("lose what release 0.1.0 left of its erasures", async () => {
		const database = copyDatabase();
		onTestFinished(() => rmSync(dirname(database), { recursive: true }));
		const released = new BetterSqlite(database);
		released.exec(`
			insert or replace into "deletionRequests"
				select 'done', "communityId", id, 'done', "createdAt" from accounts limit 1`);
		released.close();
		plantStaleCopies(database);
		expect(tracesBeside(database)).not.toEqual([]);

		const db = await openDatabase(database);
		await db.purge().finally(db.close);
		expect(tracesBeside(database)).toEqual([]);
	});
});
