import { copyFileSync, mkdtempSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import BetterSqlite from "better-sqlite3";
import fc from "fast-check";
import { expect, onTestFinished, test, vi } from "vitest";
import { openDatabase } from "../db/database";
import { prepared } from "../db/prepared";
import { createTestDatabase } from "./databases";

const addRows = prepared((sql, { rows }) => sql.insertInto("communities").values(rows));
const findRows = prepared((sql, { ids, country }) =>
	sql.selectFrom("communities").selectAll().where("id", "in", ids).where("country", "=", country),
);

function community(id: string, name = "Cypress Point", securityPhone = null) {
	return { id, name, securityPhone, timezone: "UTC", country: "US", maxPassDays: 30 };
}

async function openEmpty() {
	const { location, drop } = await createTestDatabase();
	const db = await openDatabase(location);
	onTestFinished(() => db.close().then(drop));
	return db;
}

test("steps that run together keep their order, and fail as one with the first cause", async () => {
	const db = await openEmpty();
	const addAndFind = (row) =>
		db.transact(({ sql, together }) =>
			together(
				() => addRows(sql, { rows: [community("before")] }),
				() => addRows(sql, { rows: [row] }),
				() => findRows(sql, { ids: ["before", row.id], country: "US" }),
			),
		);
	await expect(addAndFind(community("nameless", null))).rejects.toThrow(/not.null/i);
	expect(await db.sql.selectFrom("communities").select("id").execute()).toEqual([]);
	expect((await addAndFind(community("named")))[2]).toHaveLength(2);
});

test("a prepared query carries any number of rows, and their text, unchanged", async () => {
	const db = await openEmpty();
	const text = fc.oneof(
		fc.constantFrom("", "null", "NULL", "007", "1e3", "true", '{"a":[1]}', "\\u0041", "'\"\\,{}"),
		fc.string({ unit: "grapheme" }),
	);
	let serial = 0;

	expect(await findRows(db.sql, { ids: [], country: "US" })).toEqual([]);
	await fc.assert(
		fc.asyncProperty(fc.array(fc.tuple(text, fc.option(text)), { minLength: 1 }), async (texts) => {
			const rows = texts.map(([name, phone]) => community(`${++serial} ${name}`, name, phone));
			await db.transact((tx) => addRows(tx.sql, { rows }));
			const ids = rows.map(({ id }) => id);
			expect(new Set(await findRows(db.sql, { ids, country: "US" }))).toEqual(new Set(rows));
			expect(await findRows(db.sql, { ids, country: "MX" })).toEqual([]);
		}),
		{ seed: 1, numRuns: 40 },
	);
});

test("SQLite's main file catches up with commits by itself, and that wakes no one", async () => {
	const folder = mkdtempSync(join(tmpdir(), "guest-pass-"));
	onTestFinished(() => rmSync(folder, { recursive: true }));
	const [live, copy] = [join(folder, "live"), join(folder, "copy")];
	const db = await openDatabase(live);
	const woken = vi.fn();
	db.signals.listen("anyone", woken);

	function idsWithoutTheLog() {
		copyFileSync(live, copy);
		const file = new BetterSqlite(copy);
		try {
			return file.prepare("select id from communities").pluck().all();
		} finally {
			file.close();
		}
	}

	await addRows(db.sql, { rows: [community("first")] });
	await expect.poll(idsWithoutTheLog).toEqual(["first"]);
	await addRows(db.sql, { rows: [community("second")] });
	await expect.poll(idsWithoutTheLog).toEqual(["first", "second"]);
	await sleep(600);
	expect(woken).not.toHaveBeenCalled();

	await db.close();
	expect(readdirSync(folder)).toEqual(["copy", "live"]);
});
