import { copyFileSync, mkdtempSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import BetterSqlite from "better-sqlite3";
import fc from "fast-check";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { HOUR_MS } from "../core/clock";
import { checkEach, countEach, remaining, uncountEach } from "../core/limits";
import { openDatabase } from "../db/database";
import { createTestDatabase } from "./databases";

function counter(subject: string, scope = "any", count = 1) {
	return { subject, scope, count, expiresAt: "" };
}

async function openEmpty() {
	const { location, drop } = await createTestDatabase();
	const db = await openDatabase(location);
	onTestFinished(() => db.close().then(drop));
	return db;
}

test("a transaction fails as one, with its first cause", async () => {
	const db = await openEmpty();
	const failing = db.transact(async ({ sql }) => {
		await sql.insertInto("counters").values(counter("before")).execute();
		await sql.insertInto("counters").values(counter("no scope", null)).execute();
	});
	await expect(failing).rejects.toThrow(/not.null/i);
	expect(await db.sql.selectFrom("counters").selectAll().execute()).toEqual([]);
});

test("lists of any length carry texts and numbers unchanged", async () => {
	const db = await openEmpty();
	const text = fc.oneof(
		fc.constantFrom("", "null", "NULL", "007", "1e3", "true", '{"a":[1]}', "\\u0041", "'\"\\,{}"),
		fc.string({ unit: "grapheme" }),
	);
	const all = db.sql.selectFrom("counters").selectAll();
	let serial = 0;

	expect(await all.where("subject", "in", []).execute()).toEqual([]);
	await fc.assert(
		fc.asyncProperty(fc.array(fc.tuple(text, text), { minLength: 1 }), async (texts) => {
			const rows = texts.map(([subject, scope]) =>
				counter(`${++serial} ${subject}`, scope, serial),
			);
			await db.transact((tx) => tx.sql.insertInto("counters").values(rows).execute());
			for (const column of ["subject", "count"] as const) {
				const values = rows.map((row) => row[column]);
				expect(new Set(await all.where(column, "in", values).execute())).toEqual(new Set(rows));
			}
		}),
		{ seed: 1, numRuns: 40 },
	);
});

test("on SQLite, reads go on while writes wait for another process", async () => {
	const folder = mkdtempSync(join(tmpdir(), "guest-pass-"));
	onTestFinished(() => rmSync(folder, { recursive: true }));
	const db = await openDatabase(join(folder, "file"));
	const other = new BetterSqlite(join(folder, "file"));
	const subjects = () => db.sql.selectFrom("counters").select("subject").execute();

	other.exec("begin immediate");
	const writes = [
		db.sql.insertInto("counters").values(counter("alone")).execute(),
		db.transact((tx) => tx.sql.insertInto("counters").values(counter("within")).execute()),
	];
	for (let read = 0; read < 5; read++) expect(await subjects()).toEqual([]);
	other.exec("commit").close();
	await Promise.all(writes);
	expect(await subjects()).toHaveLength(2);
	await db.close();
});

test("SQLite's main file catches up with commits by itself, and that wakes no one", async () => {
	const folder = mkdtempSync(join(tmpdir(), "guest-pass-"));
	onTestFinished(() => rmSync(folder, { recursive: true }));
	const [live, copy] = [join(folder, "live"), join(folder, "copy")];
	const db = await openDatabase(live);
	const woken = vi.fn();
	db.signals.listen("anyone", woken);

	function subjectsWithoutTheLog() {
		copyFileSync(live, copy);
		const file = new BetterSqlite(copy);
		try {
			return file.prepare("select subject from counters").pluck().all();
		} finally {
			file.close();
		}
	}

	const subjects = ["first", "second", "third"];
	for (const [index, subject] of subjects.entries()) {
		await db.sql.insertInto("counters").values(counter(subject)).execute();
		await expect.poll(subjectsWithoutTheLog).toEqual(subjects.slice(0, index + 1));
	}
	expect(woken).not.toHaveBeenCalled();

	await db.close();
	expect(readdirSync(folder)).toEqual(["copy", "live"]);
});

describe("a limit of five", () => {
	const usage = { limit: "resetMails", subject: "ana" } as const;
	const statuses = (refusals) => refusals.map((refusal) => refusal?.status ?? "fits");

	test("counts repeats and amounts, in the order given", async () => {
		const { sql } = await openEmpty();
		const usages = [usage, { ...usage, subject: "bo" }, { ...usage, amount: 3 }, usage, usage];
		expect(statuses(await countEach(sql, usages, 0))).toEqual([...Array(4).fill("fits"), 429]);

		await uncountEach(sql, [usage, { ...usage, amount: 2 }]);
		expect(await remaining(sql, usage, 0)).toBe(2);
		const wanted = [2, 3].map((amount) => ({ ...usage, amount }));
		expect(statuses(await checkEach(sql, wanted, 0))).toEqual(["fits", 429]);
	});

	test("starts afresh when its window ends, and refuses more than it ever holds", async () => {
		const { sql } = await openEmpty();
		const five = [{ ...usage, amount: 5 }];
		expect(statuses(await checkEach(sql, [{ ...usage, amount: 6 }], 0))).toEqual([429]);
		expect(statuses(await countEach(sql, five, 0))).toEqual(["fits"]);
		const [refusal] = await countEach(sql, [usage], HOUR_MS - 90_000);
		expect(refusal.particulars.retryAfterSeconds).toBe(90);
		expect(statuses(await countEach(sql, five, HOUR_MS))).toEqual(["fits"]);
	});
});
