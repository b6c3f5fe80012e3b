import { closeSync, mkdirSync, openSync } from "node:fs";
import { dirname } from "node:path";
import BetterSqlite from "better-sqlite3";
import {
	CompiledQuery,
	type DatabaseConnection,
	type InsertQueryNode,
	Kysely,
	type PrimitiveValueListNode,
	type QueryCompiler,
	type SelectModifierNode,
	sql,
	type SqliteDatabase,
	SqliteDialect,
	SqliteDriver,
	SqliteQueryCompiler,
	type SqliteStatement,
	type TransactionSettings,
	type ValuesNode,
} from "kysely";
import { LRUCache } from "lru-cache";
import { DatabaseUnavailable, type Engine, StorageFull } from "./engine";
import { slotIn } from "./prepared";
import { Signals } from "./signals";
import type { Tables } from "./tables";

export const IN_MEMORY = ":memory:";
const OTHER_WRITERS_CHECK_MS = 250;
// Four times the default, so that a page which many commits change is copied back less often.
const CHECKPOINT_PAGES = 4000;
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

class Compiler extends SqliteQueryCompiler {
	// Row locks are dropped: a transaction here already holds the only write lock.
	protected override visitSelectModifier(node: SelectModifierNode): void {
		if (node.modifier === "Distinct") super.visitSelectModifier(node);
	}

	protected override visitPrimitiveValueList(node: PrimitiveValueListNode): void {
		const slot = slotIn(node);
		if (!slot) return super.visitPrimitiveValueList(node);
		this.append("(select value from json_each(");
		this.appendValue(slot.asJson());
		this.append("))");
	}

	protected override visitValues(node: ValuesNode): void {
		const slot = slotIn(node.values[0]);
		if (!slot) return super.visitValues(node);
		const { columns } = this.parentNode as InsertQueryNode;
		this.append(`select ${columns!.map(({ column }) => `value ->> '$.${column.name}'`)}`);
		this.append(" from jsonb_each(");
		this.appendValue(slot.asJson());
		// Without a WHERE, SQLite would read an ON CONFLICT that follows as the ON of a join.
		this.append(") where true");
	}
}

class Driver extends SqliteDriver {
	constructor(
		private readonly file: BetterSqlite.Database,
		database: SqliteDatabase,
	) {
		super({ database });
	}

	// A plain BEGIN fails at its first write, without waiting, if another process has written.
	override async beginTransaction(
		connection: DatabaseConnection,
		settings?: TransactionSettings,
	): Promise<void> {
		const begin = settings?.accessMode === "read only" ? "begin" : "begin immediate";
		await connection.executeQuery(CompiledQuery.raw(begin));
	}

	// On a full disk SQLite has rolled back by itself, and a second try would hide the cause.
	override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
		if (this.file.inTransaction) await super.rollbackTransaction(connection);
	}
}

class Dialect extends SqliteDialect {
	constructor(
		private readonly file: BetterSqlite.Database,
		private readonly database: SqliteDatabase,
	) {
		super({ database });
	}

	override createDriver(): Driver {
		return new Driver(this.file, this.database);
	}

	override createQueryCompiler(): QueryCompiler {
		return new Compiler();
	}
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
	switchToWal(file);
	// In WAL mode the default does not sync each commit, so a power cut could lose a pass.
	file.pragma("synchronous = FULL");
	file.pragma("secure_delete = ON");
	// An insert of several rows keeps an undo journal, which would otherwise spill to a file.
	file.pragma("temp_store = MEMORY");
	file.pragma(`wal_autocheckpoint = ${CHECKPOINT_PAGES}`);
	return file;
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

	// A command run beside the server cannot signal it, but its commits change this number.
	const signals = new Signals();
	const dataVersion = file.prepare("pragma data_version").pluck();
	let seen = dataVersion.get();
	const watch = setInterval(() => {
		const current = dataVersion.get();
		if (current !== seen) signals.wake();
		seen = current;
	}, OTHER_WRITERS_CHECK_MS).unref();

	return {
		sql: kysely,
		signals,
		textType: sql`text`,
		lockSchema: async () => {},
		lostRace: (error) => /^SQLITE_CONSTRAINT_(UNIQUE|PRIMARYKEY)/.test(codeOf(error)),
		async dropOldCopies() {
			await kysely.connection().execute(async () => {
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
			await kysely.destroy();
			file.close();
		},
	};
}
