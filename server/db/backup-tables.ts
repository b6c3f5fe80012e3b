import { sql } from "kysely";
import type { Sql } from "./engine";
import type { Tables } from "./tables";

/** Every table's primary key. A table comes after those that it refers to. */
export const PRIMARY_KEYS: { [Table in keyof Tables]: (keyof Tables[Table])[] } = {
	communities: ["id"],
	passTypes: ["id"],
	accounts: ["id"],
	tokens: ["accessHash"],
	passwordLinks: ["tokenHash"],
	knownAddresses: ["accountId", "addressHash"],
	counters: ["subject", "scope"],
	guests: ["id"],
	passes: ["id"],
	entries: ["id"],
	outbox: ["id"],
	deletionRequests: ["id"],
};

export const TABLES = Object.keys(PRIMARY_KEYS) as (keyof Tables)[];

export type Progress = (rowsDone: number, rowCount: number) => void;

export async function countRows(db: Sql, table: string): Promise<number> {
	const query = sql<{ count: number }>`select count(*) as count from ${sql.id(table)}`;
	return (await query.execute(db)).rows[0]!.count;
}
