// Erased text survives in the unused parts of SQLite's pages, even with secure_delete, and in its
// log. Moving every row to fresh pages and emptying the log removes both.
import { statfs } from "node:fs/promises";
import { sql } from "kysely";
import type { Sql } from "./engine";
import type { Background } from "./sqlite-background";
import { removeMarks, rewriteTables, type Step } from "./sqlite-rewrite";

/** The purge gave way to a backup or to the server's stopping, and stays scheduled. */
class Postponed extends Error {}

/** Erasures that await a purge are counted in the file's header, so a restart forgets none. */
async function countErasures(db: Sql): Promise<number> {
	const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(db);
	return rows[0]!.user_version;
}

async function saveCount(transaction: Sql, erasures: number): Promise<void> {
	await sql`pragma user_version = ${sql.lit(erasures)}`.execute(transaction);
}

export async function schedulePurge(transaction: Sql): Promise<void> {
	await saveCount(transaction, (await countErasures(transaction)) + 1);
}

// A purge that filled the disk would make passes fail, and would do so again at every try.
async function requireRoom(db: Sql, path: string): Promise<void> {
	const { rows } = await sql<{ bytes: number }>`
		select (page_count - freelist_count) * page_size as bytes
		from pragma_page_count, pragma_freelist_count, pragma_page_size`.execute(db);
	const { bavail, bsize } = await statfs(path);
	const needed = 2 * rows[0]!.bytes;
	if (bavail * bsize < needed) {
		throw new Error(`Rebuilding the database needs ${Math.ceil(needed / 1e6)} MB of free disk.`);
	}
}

async function purgeBy(
	db: Sql,
	background: Background,
	rebuild: () => Promise<void>,
): Promise<void> {
	const erasures = await countErasures(db);
	if (erasures === 0 || !(await background.emptyLog())) return;
	await requireRoom(db, background.path);
	await rebuild();
	if (!(await background.emptyLog())) return;
	await db.transaction().execute(async (transaction) => {
		if ((await countErasures(transaction)) === erasures) await saveCount(transaction, 0);
	});
}

export async function purgeInSteps(
	db: Sql,
	background: Background,
	stopping?: AbortSignal,
): Promise<void> {
	const step: Step = async (...statements) => {
		await background.write(...statements);
		if (!(await background.copyLog()) || stopping?.aborted) throw new Postponed();
	};
	try {
		await purgeBy(db, background, () => rewriteTables(db, step));
	} catch (error) {
		if (!(error instanceof Postponed)) throw error;
	}
}

export function purgeAtOnce(db: Sql, background: Background): Promise<void> {
	return purgeBy(db, background, async () => {
		await db.transaction().execute(removeMarks);
		await background.write("vacuum");
	});
}
