import { closeSync, mkdirSync, openSync } from "node:fs";
import { dirname } from "node:path";
import BetterSqlite from "better-sqlite3";
import { Kysely, sql, type SqliteDatabase, type SqliteStatement } from "kysely";
import { LRUCache } from "lru-cache";
import { DatabaseUnavailable, type Engine, type Step, StorageFull, type Together } from "./engine";
import { Signals } from "./signals";
import { Checkpoints } from "./sqlite-checkpoints";
import { Dialect } from "./sqlite-dialect";
import type { Tables } from "./tables";

export const IN_MEMORY = ":memory:";
const WATCH_MS = 250;
// A pass changes a dozen scattered pages, each written whole, so these are half the usual size.
const PAGE_BYTES = 2048;
// Under steady writes the background never quite catches up, so at this size a commit finishes off.
const MOST_LOG_BYTES = 128 * 2 ** 20;
const WAL_SWITCH_WAIT_MS = 5000;

type Row = Record<string, unknown>;

function codeOf(error: unknown): string {
	return error instanceof BetterSqlite.SqliteError ? error.code : "";
}

function translate(error: unknown): unknown {
	const code = codeOf(error);
	if (code === "SQLITE_FULL") return new StorageFull("The disk is full.", { cause: error });
	if (!/^SQLITE_(BUSY|IOERR)/.test(code)) return error;
	return new DatabaseUnavailable(`SQLite reports ${code}.`, { cause: error });
}

/** Prepares a statement, and carries booleans in and out, since SQLite has only 0 and 1. */
function prepare(file: BetterSqlite.Database, text: string): SqliteStatement {
	const statement = file.prepare<unknown[], Row>(text);
	const columns = statement.reader ? statement.columns() : [];
	const booleans = columns.filter(({ type }) => type === "boolean").map(({ name }) => name);
	const read = (row: Row): Row => {
		for (const name of booleans) if (row[name] !== null) row[name] = row[name] === 1;
		return row;
	};
	const call = <Result>(values: readonly unknown[], run: (bound: unknown[]) => Result): Result => {
		try {
			return run(values.map((value) => (typeof value === "boolean" ? Number(value) : value)));
		} catch (error) {
			throw translate(error);
		}
	};
	return {
		reader: statement.reader,
		all: (values) => call(values, (bound) => statement.all(bound).map(read)),
		run: (values) => call(values, (bound) => statement.run(bound)),
		iterate: (values) => call(values, (bound) => statement.all(bound).map(read).values()),
	};
}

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
	if (path !== IN_MEMORY) {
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
	file.pragma(`wal_autocheckpoint = ${MOST_LOG_BYTES / PAGE_BYTES}`);
	return file;
}

// Strictly in turn: after some failures SQLite has rolled back, and a later step would commit alone.
const together = (async (...steps: Step[]) => {
	const results: unknown[] = [];
	for (const step of steps) results.push(await step());
	return results;
}) as Together;

/** Tells whether a query's answer differs from the last time. */
function changeWatcher(file: BetterSqlite.Database, text: string): () => boolean {
	const query = file.prepare(text).pluck();
	let seen = query.get();
	return () => {
		const before = seen;
		seen = query.get();
		return seen !== before;
	};
}

export function openSqlite(path: string): Engine {
	const file = openFile(path);
	const statements = new LRUCache<string, SqliteStatement>({
		max: 400,
		memoMethod: (text) => prepare(file, text),
	});
	const database: SqliteDatabase = {
		prepare: (text) => statements.memo(text),
		close: () => file.close(),
	};
	const kysely = new Kysely<Tables>({ dialect: new Dialect(file, database) });

	const signals = new Signals();
	const checkpoints = new Checkpoints(path);
	// A command run beside the server cannot signal it, but its commits change the data version.
	const othersWrote = changeWatcher(file, "pragma data_version");
	const weWrote = changeWatcher(file, "select total_changes()");
	const watch = setInterval(() => {
		if (othersWrote()) signals.wake();
		if (!file.memory && !file.inTransaction && weWrote()) checkpoints.start();
	}, WATCH_MS).unref();

	return {
		sql: kysely,
		transaction: (work) => kysely.transaction().execute(work),
		together,
		signals,
		textType: sql`text`,
		lockSchema: async () => {},
		lostRace: (error) => /^SQLITE_CONSTRAINT_(UNIQUE|PRIMARYKEY)/.test(codeOf(error)),
		async dropOldCopies() {
			await kysely.connection().execute(async () => {
				await checkpoints.finished();
				// Waiting for a backup to finish reading would stall every request.
				const timeout = file.pragma("busy_timeout", { simple: true });
				file.pragma("busy_timeout = 0");
				try {
					file.pragma("wal_checkpoint(TRUNCATE)");
				} finally {
					file.pragma(`busy_timeout = ${timeout}`);
				}
			});
		},
		async close() {
			clearInterval(watch);
			await checkpoints.close();
			await kysely.destroy();
			file.close();
		},
	};
}
