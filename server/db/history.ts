import { setImmediate as nextTurn } from "node:timers/promises";
import { type Expression, type SelectQueryBuilder, sql, type SqlBool } from "kysely";
import type { Sql } from "./engine";
import {
	newestFirst,
	type Page,
	type PageRequest,
	readCursor,
	readPage,
	readRows,
	toPage,
} from "./paging";
import type { Instant } from "./tables";

export const ROWS_IN_A_STRETCH = 500;

interface History {
	table: "passes" | "entries";
	communityId: string;
}

/** Where the stretch before a time begins, unless it reaches the start of the history. */
async function stretchStart(
	db: Sql,
	{ table, communityId }: History,
	before?: Instant,
): Promise<Instant | undefined> {
	let times = db.selectFrom(table).select("createdAt").where("communityId", "=", communityId);
	if (before) times = times.where("createdAt", "<", before);
	const first = times
		.orderBy("createdAt", "desc")
		.limit(sql.lit(1))
		.offset(sql.lit(ROWS_IN_A_STRETCH));
	return (await first.executeTakeFirst())?.createdAt;
}

/**
 * A page of a community's passes or entries, newest first. A search may have to read all of them,
 * so it takes a stretch at a time, and a look-up at the gate is answered in between.
 */
export async function readHistory<
	DB,
	Table extends keyof DB,
	Row extends Record<"id" | "createdAt", string>,
>(
	db: Sql,
	rows: SelectQueryBuilder<DB, Table, Row>,
	{ search, ...history }: History & { search: Expression<SqlBool> | null },
	{ after, limit }: PageRequest,
): Promise<Page<Row>> {
	const order = newestFirst(history.table);
	const query = rows.where(sql.ref(`${history.table}.communityId`), "=", history.communityId);
	if (!search) return readPage(query, order, { after, limit });

	const createdAt = sql.ref(`${history.table}.createdAt`);
	const matches = query.where(search);
	const found: Row[] = [];
	let rest = matches;
	let start = await stretchStart(db, history, after && readCursor(after).key);
	for (;;) {
		const stretch = start ? rest.where(createdAt, ">=", start) : rest;
		found.push(...(await readRows(stretch, order, { after, limit })));
		if (!start || found.length > limit) return toPage(found, order.by, limit);

		await nextTurn();
		rest = matches.where(createdAt, "<", start);
		after = undefined;
		start = await stretchStart(db, history, start);
	}
}
