import { once } from "node:events";
import { closeSync, existsSync, mkdirSync, openSync } from "node:fs";
import { dirname } from "node:path";
import { Worker } from "node:worker_threads";
import BetterSqlite from "better-sqlite3";
import { sql } from "kysely";
import type { Engine, Sql } from "./engine";
import { Signals } from "./signals";
import { codeOf, kyselyOn } from "./sqlite-dialect";

export const IN_MEMORY = ":memory:";
const WATCH_MS = 250;
// A pass changes a dozen scattered pages, each written whole, so these are half the usual size.
const PAGE_BYTES = 2048;
// The log is copied into the main file inside a commit, so this trades pauses for repeated writing.
const CHECKPOINT_PAGES = 2000;
const WAL_SWITCH_WAIT_MS = 5000;
// The build puts this file beside the bundled server too.
const PURGE_WORKER = new URL("sqlite-purge.js", import.meta.url);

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
	file.pragma(`wal_autocheckpoint = ${CHECKPOINT_PAGES}`);
	// The driver waits for locks instead.
	file.pragma("busy_timeout = 0");
	return file;
}

/** Erasures that await a purge are counted in the file's header, so a restart forgets none. */
async function countErasures(db: Sql): Promise<number> {
	const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(db);
	return rows[0]!.user_version;
}

export function openSqlite(path: string): Engine {
	const file = openFile(path);
	const kysely = kyselyOn(file);
	const signals = new Signals();

	// A command run beside the server cannot signal it, but its commits change the data version.
	let seenVersion = file.pragma("data_version", { simple: true });
	async function wakeIfOthersWrote(): Promise<void> {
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
		lostRace: (error) => /^SQLITE_CONSTRAINT_(UNIQUE|PRIMARYKEY)/.test(codeOf(error)),
		async schedulePurge(transaction) {
			const count = (await countErasures(transaction)) + 1;
			await sql`pragma user_version = ${sql.lit(count)}`.execute(transaction);
		},
		async purge() {
			if (file.memory || (await countErasures(kysely)) === 0) return;
			// The whole rebuilt file passes through the log, and a commit here must not stop to copy it.
			file.pragma("wal_autocheckpoint = 0");
			await once(new Worker(PURGE_WORKER, { workerData: path }), "exit").finally(() =>
				file.pragma(`wal_autocheckpoint = ${CHECKPOINT_PAGES}`),
			);
		},
		async close() {
			clearInterval(watch);
			await kysely.destroy();
			file.close();
		},
	};
}
