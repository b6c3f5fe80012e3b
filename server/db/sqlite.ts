import { closeSync, existsSync, mkdirSync, openSync } from "node:fs";
import { dirname } from "node:path";
import BetterSqlite from "better-sqlite3";
import { sql } from "kysely";
import type { Engine, Sql } from "./engine";
import { Signals } from "./signals";
import { Background, LONG_LOG_PAGES } from "./sqlite-background";
import { codeOf, kyselyOn } from "./sqlite-dialect";
import { purgeAtOnce, purgeInSteps, schedulePurge } from "./sqlite-purge";
import { removeMarks } from "./sqlite-rewrite";

export const IN_MEMORY = ":memory:";
const WATCH_MS = 250;
// A pass changes a dozen scattered pages, each written whole, so these are half the usual size.
const PAGE_BYTES = 2048;
const WAL_SWITCH_WAIT_MS = 5000;

// SQLite does not wait for this lock, which processes that open a new file together all want.
function switchToWal(file: BetterSqlite.Database): void {
	const deadline = performance.now() + WAL_SWITCH_WAIT_MS;
	for (;;) {
		try {
			return void file.pragma("journal_mode = WAL");
		} catch (error) {
			if (codeOf(error) !== "SQLITE_BUSY" || performance.now() > deadline) throw error;
		}
	}
}

function openFile(path: string): BetterSqlite.Database {
	if (path !== IN_MEMORY && !existsSync(path)) {
		mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
		// SQLite gives its other files the mode of this one.
		closeSync(openSync(path, "a", 0o600));
	}
	const file = new BetterSqlite(path);
	file.pragma(`page_size = ${PAGE_BYTES}`);
	switchToWal(file);
	// In WAL mode the default does not sync each commit, so a power cut could lose a pass.
	file.pragma("synchronous = FULL");
	file.pragma("secure_delete = ON");
	// An insert of several rows keeps an undo journal, which would otherwise spill to a file.
	file.pragma("temp_store = MEMORY");
	// A commit stops to copy the log only if the background has fallen far behind.
	file.pragma(`wal_autocheckpoint = ${4 * LONG_LOG_PAGES}`);
	// The driver waits for locks instead.
	file.pragma("busy_timeout = 0");
	return file;
}

/** Gives a test of whether this query's answer differs from the last time. */
function watchFor(file: BetterSqlite.Database, db: Sql, query: string): () => Promise<boolean> {
	let seen = file.prepare(query).pluck().get();
	return async () => {
		const before = seen;
		const { rows } = await sql.raw<object>(query).execute(db);
		[seen] = Object.values(rows[0]!);
		return seen !== before;
	};
}

export function openSqlite(path: string): Engine {
	const file = openFile(path);
	const kysely = kyselyOn(file);
	const signals = new Signals();
	const background = file.memory ? null : new Background(path);

	const weWrote = watchFor(file, kysely, "select total_changes()");
	// A command run beside the server cannot signal it, but its commits change the data version.
	const othersWrote = watchFor(file, kysely, "pragma data_version");
	async function attend(): Promise<void> {
		// A purge copies the log itself, and each of its steps would wake every held request.
		if (!background?.isIdle) return;
		if (await othersWrote()) signals.wake();
		if (await weWrote()) await background.copyLog();
	}
	// Requests report an outage; here there is only waiting for its end.
	const watch = setInterval(() => attend().catch(() => {}), WATCH_MS).unref();

	return {
		sql: kysely,
		maintenance: kysely,
		signals,
		textType: sql`text`,
		lockSchema: async () => {},
		tidySchema: removeMarks,
		lostRace: (error) => /^SQLITE_CONSTRAINT_(UNIQUE|PRIMARYKEY)/.test(codeOf(error)),
		schedulePurge,
		async purge(stopping) {
			if (background) await purgeInSteps(kysely, background, stopping);
		},
		async purgeAtOnce() {
			if (background) await purgeAtOnce(kysely, background);
		},
		async close() {
			clearInterval(watch);
			await background?.close();
			await kysely.destroy();
			file.close();
		},
	};
}
