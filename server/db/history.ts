import { setImmediate as nextTurn } from "node:timers/promises";
import type { PassStatus } from "@guest-pass/rules";
import { type Expression, type SelectQueryBuilder, sql, type SqlBool } from "kysely";
import type { Sql } from "./engine";
import {
	cursorAt,
	newestFirst,
	type Page,
	type PageRequest,
	readCursor,
	readRows,
	roundedUp,
	toPage,
} from "./paging";
import type { Instant } from "./tables";

export const ROWS_IN_A_STRETCH = 500;
// Ids and times are compared as text.
const BEFORE_ALL = "";
const AFTER_ALL = "~";

// A community's passes are indexed by status and then time. An index by time alone would slow the
// making of passes by a sixth.
type History = { communityId: string; from?: Instant; before?: Instant } & (
	{ table: "passes"; statuses: readonly PassStatus[] } | { table: "entries"; statuses?: never }
);

/**
 * Where the stretch before a time begins. Unless it is the last, it holds more than `length` rows
 * in all, and about that many at most of any one status.
 */
async function stretchStart(
	db: Sql,
	{ table, communityId, statuses }: History,
	length: number,
	before: Instant,
): Promise<Instant> {
	const start = db
		.selectFrom(table)
		.select("createdAt")
		.where("communityId", "=", communityId)
		.where("createdAt", "<", before)
		.orderBy("createdAt", "desc")
		.limit(sql.lit(1))
		.offset(sql.lit(length));
	const starts = statuses?.map((status) => start.where("status", "=", sql.lit(status))) ?? [start];
	const found = await db
		.selectNoFrom(starts.map((query, index) => query.as(`start${index}`)))
		.executeTakeFirstOrThrow();
	const times = Object.values(found).map((time) => time ?? BEFORE_ALL);
	return times.sort().at(-1)!;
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
	page: PageRequest,
): Promise<Page<Row>> {
	const { table, communityId, statuses, from = BEFORE_ALL, before = AFTER_ALL } = history;
	let matches = rows.where(sql.ref(`${table}.communityId`), "=", communityId);
	if (statuses) matches = matches.where(sql.ref("passes.status"), "in", statuses.map(sql.lit));
	if (search) matches = matches.where(search);

	const { limit } = page;
	const order = newestFirst(table);
	const createdAt = sql.ref(`${table}.createdAt`);
	const length = search ? ROWS_IN_A_STRETCH : roundedUp(limit);
	const found: Row[] = [];
	const resumes = page.after && readCursor(page.after).key < before;
	let after = resumes ? page.after! : cursorAt({ id: BEFORE_ALL, key: before });
	for (;;) {
		const end = readCursor(after).key;
		const start = [from, await stretchStart(db, history, length, end)].sort()[1]!;
		// Told both ends, PostgreSQL expects few rows, and does not read every account to join them.
		const stretch = matches.where(createdAt, ">=", start).where(createdAt, "<=", end);
		found.push(...(await readRows(stretch, order, { after, limit })));
		if (start === from || found.length > limit) return toPage(found, order.by, limit);

		await nextTurn();
		after = cursorAt({ id: BEFORE_ALL, key: start });
	}
}
