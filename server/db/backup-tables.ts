import { sql } from "kysely";
import type { Sql } from "./engine";
import { PRIMARY_KEYS, type Tables } from "./tables";

export const TABLES = Object.keys(PRIMARY_KEYS) as (keyof Tables)[];

export type Progress = (rowsDone: number, rowCount: number) => void;

export async function countRows(db: Sql, table: string): Promise<number> {
	const query = sql<{ count: number }>`select count(*) as count from ${sql.id(table)}`;
	return (await query.execute(db)).rows[0]!.count;
}
