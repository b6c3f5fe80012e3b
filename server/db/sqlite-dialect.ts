import { setTimeout as sleep } from "node:timers/promises";
import BetterSqlite from "better-sqlite3";
import {
	CompiledQuery,
	type DatabaseConnection,
	Kysely,
	type KyselyPlugin,
	type SqliteDatabase,
	SqliteDialect,
	SqliteDriver,
	type SqliteStatement,
	type TransactionSettings,
} from "kysely";
import { LRUCache } from "lru-cache";
import { DatabaseUnavailable, type Sql, StorageFull } from "./engine";

// Within the app's 15 seconds.
const LOCK_TIMEOUT_MS = 12_000;
const LOCK_RETRY_MS = 20;

type Row = Record<string, unknown>;

/** Another connection holds a lock that this statement needs. */
class Locked extends DatabaseUnavailable {}

export function codeOf(error: unknown): string {
	return error instanceof BetterSqlite.SqliteError ? error.code : "";
}

function translating<Result>(call: () => Result): Result {
	try {
		return call();
	} catch (cause) {
		const code = codeOf(cause);
		if (code === "SQLITE_FULL") throw new StorageFull("The disk is full.", { cause });
		if (code.startsWith("SQLITE_BUSY")) throw new Locked("SQLite's file is locked.", { cause });
		if (!code.startsWith("SQLITE_IOERR")) throw cause;
		throw new DatabaseUnavailable(`SQLite reports ${code}.`, { cause });
	}
}

/** Turns lists of values into rows, which is quicker than the library's way for wide tables. */
function rowReader(columns: BetterSqlite.ColumnDefinition[]): (values: unknown[]) => Row {
	const blank: Row = Object.fromEntries(columns.map(({ name }) => [name, null]));
	return (values) => {
		const row = { ...blank };
		columns.forEach(({ name, type }, index) => {
			const value = values[index];
			if (value !== null) row[name] = type === "boolean" ? value === 1 : value;
		});
		return row;
	};
}

/** Prepares a statement, and carries booleans in and out, since SQLite has only 0 and 1. */
function prepare(file: BetterSqlite.Database, text: string): SqliteStatement {
	const statement = translating(() => file.prepare<unknown[], unknown[]>(text));
	if (statement.reader) statement.raw();
	let shape: { width: number; read: (values: unknown[]) => Row } | undefined;

	function bind(values: readonly unknown[]): unknown[] {
		return values.map((value) => (typeof value === "boolean" ? Number(value) : value));
	}
	function all(parameters: readonly unknown[]): Row[] {
		return translating(() => statement.all(bind(parameters))).map((values) => {
			// A migration can widen a `select *` that is already prepared.
			if (shape?.width !== values.length) {
				shape = { width: values.length, read: rowReader(statement.columns()) };
			}
			return shape.read(values);
		});
	}
	return {
		reader: statement.reader,
		all,
		iterate: (parameters) => all(parameters).values(),
		run: (parameters) => translating(() => statement.run(bind(parameters))),
	};
}

/** Kysely's driver, for a file that other threads and processes also write to. */
class SharedFileDriver extends SqliteDriver {
	constructor(private readonly database: SqliteDatabase) {
		super({ database });
	}

	// SQLite's own way of waiting for a lock blocks the thread. Here, reads go on meanwhile.
	override async acquireConnection(): Promise<DatabaseConnection> {
		const connection = await super.acquireConnection();
		return {
			streamQuery: (query) => connection.streamQuery(query),
			executeQuery: async (query) => {
				const deadline = performance.now() + LOCK_TIMEOUT_MS;
				for (;;) {
					try {
						return await connection.executeQuery(query);
					} catch (error) {
						const canWait = error instanceof Locked && !this.database.inTransaction;
						if (!canWait || performance.now() > deadline) throw error;
					}
					await super.releaseConnection();
					await sleep(LOCK_RETRY_MS);
					await super.acquireConnection();
				}
			},
		};
	}

	// After a plain BEGIN, the first write fails for good if another process has written since.
	override async beginTransaction(
		connection: DatabaseConnection,
		settings?: TransactionSettings,
	): Promise<void> {
		if (settings?.accessMode === "read only") return super.beginTransaction(connection);
		await connection.executeQuery(CompiledQuery.raw("begin immediate"));
	}
}

// SQLite has no FOR UPDATE, and needs none: a transaction already holds the only write lock.
const withoutRowLocks: KyselyPlugin = {
	transformQuery: ({ node }) =>
		node.kind === "SelectQueryNode" && node.endModifiers ? { ...node, endModifiers: [] } : node,
	transformResult: async ({ result }) => result,
};

export function kyselyOn(file: BetterSqlite.Database): Sql {
	const statements = new LRUCache<string, SqliteStatement>({
		max: 500,
		// A statement's memory grows with its text, and a party's insert is long.
		maxSize: 500_000,
		sizeCalculation: (_, text) => text.length,
		memoMethod: (text) => prepare(file, text),
	});
	const database: SqliteDatabase = {
		prepare: (text) => statements.memo(text),
		close: () => file.close(),
		get inTransaction() {
			return file.inTransaction;
		},
	};
	class Dialect extends SqliteDialect {
		override createDriver = (): SharedFileDriver => new SharedFileDriver(database);
	}
	return new Kysely({ dialect: new Dialect({ database }), plugins: [withoutRowLocks] });
}
