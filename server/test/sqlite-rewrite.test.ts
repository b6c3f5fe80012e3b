import { rmSync } from "node:fs";
import { dirname } from "node:path";
import fc from "fast-check";
import { sql } from "kysely";
import { describe, expect, onTestFinished, test } from "vitest";
import { TABLES } from "../db/backup-tables";
import { openEngine } from "../db/database";
import type { Sql } from "../db/engine";
import { migrate, SCHEMA_VERSION } from "../db/migrate";
import { Background } from "../db/sqlite-background";
import { rewriteTables, ROWS_IN_A_STEP, type Step } from "../db/sqlite-rewrite";
import { POSTGRES_URL } from "./databases";
import { copyDatabase } from "./released/release";

const COUNTERS = 2.5 * ROWS_IN_A_STEP;

/** The released database, migrated, with one table long enough to take several steps. */
async function openFilled() {
	const path = copyDatabase();
	const engine = await openEngine(path);
	const background = new Background(path);
	onTestFinished(async () => {
		await background.close();
		await engine.close();
		rmSync(dirname(path), { recursive: true });
	});
	const db = engine.sql;
	const migrateTo = (version: number) =>
		db.transaction().execute((transaction) => migrate(engine, transaction, version));
	await migrateTo(SCHEMA_VERSION);
	await sql`with recursive n(i) as (select 1 union all select i + 1 from n where i < ${COUNTERS})
		insert into counters select cast(i as text), 'filler', 0, '' from n`.execute(db);
	const step: Step = (...statements) => background.write(...statements);
	return { db, step, migrateTo };
}

function readAll(db: Sql) {
	const tables = TABLES.map((table) => sql`select * from ${sql.id(table)} order by rowid`);
	return Promise.all(tables.map(async (query) => (await query.execute(db)).rows));
}

async function readDefinitions(db: Sql) {
	const { rows } = await sql<{ name: string; text: string | null }>`
		select name, sql as text from sqlite_schema order by name`.execute(db);
	return rows.map(({ name, text }) => [name, text?.replaceAll('"', "").replace(/\s+/g, " ")]);
}

async function expectSound(db: Sql) {
	expect((await sql`pragma integrity_check`.execute(db)).rows).toEqual([{ integrity_check: "ok" }]);
	expect((await sql`pragma foreign_key_check`.execute(db)).rows).toEqual([]);
}

const WRITES = [
	(n: number) => sql`insert into counters values (${`${n}`}, 'filler', 1, '')
		on conflict do update set count = count + 1`,
	(n: number) => sql`insert into counters values (${`${n}`}, 'new', 1, '') on conflict do nothing`,
	(n: number) => sql`delete from counters where rowid between ${n} and ${n + 5}`,
	(n: number) => sql`update counters set count = count + ${n} where rowid % 97 = ${n % 97}`,
	(n: number) => sql`update passes set note = ${`note ${n}`}, version = version + 1`,
	(n: number) => sql`update accounts set revision = revision + ${n}`,
];

describe.skipIf(POSTGRES_URL)("rewriting SQLite's tables", () => {
	test("keeps whatever is written between its steps", async () => {
		const [{ db, step }, { db: untouched }] = [await openFilled(), await openFilled()];
		const numbers = fc.sample(fc.nat(COUNTERS), { seed: 1, numRuns: 5000 });
		await rewriteTables(db, async (...statements) => {
			await step(...statements);
			for (const write of WRITES.map((make) => make(numbers.pop()!)))
				await Promise.all([write.execute(db), write.execute(untouched)]);
		});
		expect(await readAll(db)).toEqual(await readAll(untouched));
		await expectSound(db);
	});

	test("keeps every constraint", async () => {
		const { db, step } = await openFilled();
		await rewriteTables(db, step);
		const refusals = {
			UNIQUE: sql`update accounts set email = 'one@example.com', status = 'active'`,
			CHECK: sql`update passes set status = 'lost'`,
			FOREIGN: sql`update entries set "passId" = 'none'`,
		};
		for (const [constraint, write] of Object.entries(refusals))
			await expect(write.execute(db)).rejects.toThrow(constraint);
	});

	test.each([
		["a copy is begun", /^create table "counters/],
		["some rows are copied", /^insert into "counters/],
		["the copy has taken over", /alter table "counters"/],
		["the replaced table has lost an index", /^drop index "passes/],
	])("can be given up once %s, and then redone or migrated", async (_, last) => {
		const { db, step, migrateTo } = await openFilled();
		const [rows, definitions] = [await readAll(db), await readDefinitions(db)];
		const giveUp: Step = async (...statements) => {
			await step(...statements);
			if (last.test(statements.join())) throw new Error("Given up.");
		};

		await expect(rewriteTables(db, giveUp)).rejects.toThrow("Given up.");
		await rewriteTables(db, step);
		expect(await readDefinitions(db)).toHaveLength(definitions.length);

		await expect(rewriteTables(db, giveUp)).rejects.toThrow("Given up.");
		await migrateTo(SCHEMA_VERSION + 1);
		expect(await readDefinitions(db)).toEqual(definitions);
		expect(await readAll(db)).toEqual(rows);
		await expectSound(db);
	});

	test("never swaps in a copy that another process has begun to discard", async () => {
		const { db, step } = await openFilled();
		const rows = await readAll(db);
		const discardingOnce: Step = async (...statements) => {
			await step(...statements);
			if (statements[0].startsWith("delete")) throw new Error("Given up.");
		};
		const overtaken = rewriteTables(db, async (...statements) => {
			if (statements.join().includes('alter table "counters"'))
				await expect(rewriteTables(db, discardingOnce)).rejects.toThrow("Given up.");
			await step(...statements);
		});
		await expect(overtaken).rejects.toThrow("no such trigger");
		expect(await readAll(db)).toEqual(rows);
	});
});
