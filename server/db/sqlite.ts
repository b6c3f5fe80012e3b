import { closeSync, existsSync, mkdirSync, openSync } from "node:fs";
import { dirname } from "node:path";
import BetterSqlite from "better-sqlite3";
import { sql } from "kysely";
import type { Engine } from "./engine";
import { Signals } from "./signals";
import { Background, LONG_LOG_PAGES } from "./sqlite-background";
import { codeOf, kyselyOn } from "./sqlite-dialect";
import { purgeAtOnce, purgeInSteps, schedulePurge } from "./sqlite-purge";
import { removeMarks } from "./sqlite-rewrite";

export const IN_MEMORY = ":memory:";
const WATCH_MS = 250;
const LOG_WATCH_MS = 50;
// A commit waits at the disk behind a copy of the log, so each copy is kept small.
const ROWS_TO_A_COPY = 200;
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

/** Has the log copied whenever writes pause or many rows have changed. */
function keepLogShort(file: BetterSqlite.Database, background: Background): NodeJS.Timeout {
	const countChanges = file.prepare<[], number>("select total_changes()").pluck();
	let copied = 0;
	let seen = 0;
	return setInterval(() => {
		const changes = countChanges.get()!;
		const isDue = changes === seen ? changes > copied : changes - copied >= ROWS_TO_A_COPY;
		seen = changes;
		if (!isDue || !background.isIdle) return;
		copied = changes;
		// If this fails, a commit will copy the log in the end, and its request report any outage.
		background.copyLog().catch(() => {});
	}, LOG_WATCH_MS).unref();
}

export function openSqlite(path: string): Engine {
	const file = openFile(path);
	const kysely = kyselyOn(file);
	const signals = new Signals();
	const background = new Background(path);
	const logWatch = file.memory ? undefined : keepLogShort(file, background);

	let purging = false;

	// A command run beside the server cannot signal it, but its commits change the data version.
	let seenVersion = file.pragma("data_version", { simple: true });
	async function wakeIfOthersWrote(): Promise<void> {
		// Each step of a purge would otherwise wake every held request.
		if (purging) return;
		const { rows } = await sql<{ data_version: number }>`pragma data_version`.execute(kysely);
		if (rows[0]!.data_version !== seenVersion) signals.wake();
		seenVersion = rows[0]!.data_version;
	}
	// Requests report an outage; here there is only waiting for its end.
	const watch = setInterval(() => wakeIfOthersWrote().catch(() => {}), WATCH_MS).unref();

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
			if (file.memory) return;
			purging = true;
			await purgeInSteps(kysely, background, stopping).finally(() => (purging = false));
		},
		async purgeAtOnce() {
			if (!file.memory) await purgeAtOnce(kysely, background);
		},
		async close() {
			clearInterval(watch);
			clearInterval(logWatch);
			await background.close();
			await kysely.destroy();
			file.close();
		},
	};
}
