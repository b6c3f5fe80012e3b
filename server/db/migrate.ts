import { sql } from "kysely";
import type { Engine, Sql } from "./engine";
import { createTables } from "./migrations/001-tables";
import { extendPasses } from "./migrations/002-passes";
import { extendAccounts } from "./migrations/003-accounts";
import { extendMessages } from "./migrations/004-messages";
import { extendEntries } from "./migrations/005-entries";

/** A schema's version is the number of these that it has had. Only ever add to the end. */
const MIGRATIONS = [createTables, extendPasses, extendAccounts, extendMessages, extendEntries];

export const SCHEMA_VERSION = MIGRATIONS.length;

/**
 * Brings the schema to `target` inside the given transaction, and gives the version that it had.
 * Safe for processes that start together.
 */
export async function migrate(
	engine: Engine,
	transaction: Sql,
	target = SCHEMA_VERSION,
): Promise<number> {
	await engine.lockSchema(transaction);
	await sql`create table if not exists migrations (version integer primary key)`.execute(
		transaction,
	);
	const applied = await sql`select version from migrations`.execute(transaction);
	const current = applied.rows.length;
	if (current > SCHEMA_VERSION) {
		throw new Error(
			`The database is at version ${current}, newer than this program's ${SCHEMA_VERSION}. Install a newer guest-pass.`,
		);
	}
	if (current < target) await engine.tidySchema(transaction);
	for (const [index, migration] of MIGRATIONS.slice(current, target).entries()) {
		await migration(transaction, engine.textType);
		await sql`insert into migrations values (${current + index + 1})`.execute(transaction);
	}
	return current;
}
