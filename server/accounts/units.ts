import { countCodePoints, unitKey } from "@guest-pass/rules";
import { sql } from "kysely";
import type { Sql } from "../db/engine";

/** The community's units, as they are stored, that a whole search names: "B-204" for "unit b204". */
export async function unitsNamedBy(db: Sql, communityId: string, typed: string): Promise<string[]> {
	const key = unitKey(typed);
	if (!key) return [];
	// A search key ends with the unit, which leaves few rows to compare.
	const unspaced = sql`replace("searchKey", ' ', '')`;
	const rows = await db
		.selectFrom("accounts")
		.select("unit")
		.distinct()
		.where("communityId", "=", communityId)
		.where("realm", "=", "resident")
		.where(sql`substr(${unspaced}, length(${unspaced}) + 1 - ${countCodePoints(key)})`, "=", key)
		.execute();
	return rows.map(({ unit }) => unit).filter((unit) => unitKey(unit) === key);
}
