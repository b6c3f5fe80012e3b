import { sql } from "kysely";
import { type Batch, writeBackupFile } from "./backup-file";
import { countRows, type Progress, TABLES } from "./backup-tables";
import type { Engine, Sql } from "./engine";
import { SCHEMA_VERSION } from "./migrate";
import { PRIMARY_KEYS, type Tables } from "./tables";

// A batch is restored by one statement, and SQLite binds at most 32,766 values.
const ROWS_IN_A_BATCH = 500;

type Row = Record<string, Batch["rows"][number][number]>;

interface Options {
	nowMs: number;
	onProgress?: Progress;
	signal?: AbortSignal;
}

async function* readTable(snapshot: Sql, table: keyof Tables): AsyncGenerator<Batch> {
	const keyColumns: string[] = PRIMARY_KEYS[table];
	const key = sql.join(keyColumns.map((column) => sql.id(column)));
	let rest = sql``;
	for (;;) {
		const { rows } = await sql<Row>`
			select * from ${sql.id(table)} ${rest} order by ${key} limit ${sql.lit(ROWS_IN_A_BATCH)}
		`.execute(snapshot);
		const last = rows.at(-1);
		if (!last) return;
		yield { table, columns: Object.keys(last), rows: rows.map(Object.values) };
		rest = sql`where (${key}) > (${sql.join(keyColumns.map((column) => last[column]))})`;
	}
}

// A backup changes nothing, so it does not migrate: an older release may still be serving.
async function requireOwnSchema(snapshot: Sql): Promise<void> {
	const tables = await snapshot.introspection.getTables();
	if (!tables.some(({ name }) => name === "migrations")) {
		throw new Error("This database holds no Guest Pass data. Check DATA_DIR or DATABASE_URL.");
	}
	const version = await countRows(snapshot, "migrations");
	if (version === SCHEMA_VERSION) return;
	const age = version > SCHEMA_VERSION ? "newer" : "older";
	throw new Error(
		`The database is at version ${version}, ${age} than this program's ${SCHEMA_VERSION}. Back it up with the guest-pass that serves it.`,
	);
}

/** Writes every row as it stood at one moment, while others go on writing. Gives the count. */
export function backUp(engine: Engine, path: string, options: Options): Promise<number> {
	const reading = engine.maintenance.transaction().setAccessMode("read only");
	return reading.setIsolationLevel("repeatable read").execute(async (snapshot) => {
		await requireOwnSchema(snapshot);
		let rowCount = 0;
		for (const table of TABLES) rowCount += await countRows(snapshot, table);

		async function* batches(): AsyncGenerator<Batch> {
			let done = 0;
			for (const table of TABLES) {
				for await (const batch of readTable(snapshot, table)) {
					yield batch;
					done += batch.rows.length;
					options.onProgress?.(done, rowCount);
				}
			}
		}
		const createdAt = new Date(options.nowMs).toISOString();
		const header = { schemaVersion: SCHEMA_VERSION, createdAt, rowCount };
		await writeBackupFile(path, header, batches(), options.signal);
		return rowCount;
	});
}
