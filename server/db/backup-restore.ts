import { sql } from "kysely";
import { type Batch, type Header, newerBackup, readBatches, readHeader } from "./backup-file";
import { countRows, type Progress, TABLES } from "./backup-tables";
import type { Engine, Sql } from "./engine";
import { migrate, SCHEMA_VERSION } from "./migrate";

/** Reads the whole file, so that a bad one is refused before any database is opened or made. */
export async function checkBackup(path: string, onProgress?: Progress): Promise<Header> {
	const header = await readHeader(path);
	if (header.schemaVersion > SCHEMA_VERSION) throw newerBackup(path);
	let done = 0;
	for await (const { rows } of readBatches(path, header)) {
		done += rows.length;
		onProgress?.(done, header.rowCount);
	}
	return header;
}

async function prepareEmptySchema(engine: Engine, tx: Sql, version: number): Promise<void> {
	await migrate(engine, tx);
	if ((await countRows(tx, "communities")) > 0) {
		throw new Error("The database already has data. Restore into a new, empty one.");
	}
	// All else belongs to a community, but a server with none still counts failed sign-ins.
	await tx.deleteFrom("counters").execute();
	if (version === SCHEMA_VERSION) return;
	for (const table of [...TABLES.toReversed(), "migrations"]) {
		await tx.schema.dropTable(table).execute();
	}
	await migrate(engine, tx, version);
}

async function insert(tx: Sql, { table, columns, rows }: Batch): Promise<void> {
	const names = sql.join(columns.map((column) => sql.id(column)));
	const values = sql.join(rows.map((row) => sql`(${sql.join(row)})`));
	await sql`insert into ${sql.id(table)} (${names}) values ${values}`.execute(tx);
}

// The backup may predate their revocation. Signing out also makes a phone drop its saved passes,
// whose versions may be higher than the restored ones and would otherwise win.
async function endSignIns(tx: Sql): Promise<void> {
	await tx.deleteFrom("tokens").execute();
	await tx.deleteFrom("passwordLinks").execute();
	// So that the office can resend these together.
	await tx
		.updateTable("invitationMails")
		.set({ status: "failed" })
		.where("status", "=", "sent")
		.execute();
}

/**
 * Loads a checked backup into the schema that it was made from, and then migrates. It is all one
 * transaction, so a failure leaves the database as it was.
 */
export function loadBackup(
	engine: Engine,
	path: string,
	header: Header,
	{ keepSignIns, onProgress }: { keepSignIns?: boolean; onProgress?: Progress } = {},
): Promise<void> {
	return engine.maintenance.transaction().execute(async (tx) => {
		await prepareEmptySchema(engine, tx, header.schemaVersion);
		let done = 0;
		for await (const batch of readBatches(path, header)) {
			await insert(tx, batch);
			done += batch.rows.length;
			onProgress?.(done, header.rowCount);
		}
		await migrate(engine, tx);
		if (!keepSignIns) await endSignIns(tx);
	});
}
