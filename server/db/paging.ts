import { type SelectQueryBuilder, sql, type SqlBool } from "kysely";

const LIMIT_STEP = 50;

/** Limits are rounded up, so that a few statements serve every page size. */
export function roundedUp(limit: number): number {
	return Math.ceil(limit / LIMIT_STEP) * LIMIT_STEP;
}

export interface PageRequest {
	/** The `next` of the page before. */
	after?: string | undefined;
	limit: number;
}

export interface Page<Item> {
	items: Item[];
	next: string | null;
}

interface Order<Key> {
	table: string;
	by: Key;
	direction: "asc" | "desc";
}

export function newestFirst(table: string): Order<"createdAt"> {
	return { table, by: "createdAt", direction: "desc" };
}

interface Position {
	id: string;
	key: string;
}

/** The key comes last, since it may itself hold dots. */
export function cursorAt({ id, key }: Position): string {
	return `${id}.${key}`;
}

export function readCursor(after: string): Position {
	const [id = "", ...key] = after.split(".");
	return { id, key: key.join(".") };
}

/** Reads rows in order from beyond a position: more than `limit`, if there are that many. */
export async function readRows<DB, Table extends keyof DB, Row>(
	query: SelectQueryBuilder<DB, Table, Row>,
	{ table, by, direction }: Order<string>,
	{ after, limit }: PageRequest,
): Promise<Row[]> {
	const key = sql.ref(`${table}.${by}`);
	const id = sql.ref(`${table}.id`);
	if (after) {
		const last = readCursor(after);
		const beyond = sql.raw(direction === "asc" ? ">" : "<");
		query = query.where(sql<SqlBool>`(${key}, ${id}) ${beyond} (${last.key}, ${last.id})`);
	}
	// PostgreSQL plans a statement afresh on every call if its limit is a parameter.
	const most = sql.lit(roundedUp(limit) + 1);
	return (await query
		.orderBy(key, direction)
		.orderBy(id, direction)
		.limit(most)
		.execute()) as Row[];
}

/** `rows` runs past the limit if there is a next page. */
export function toPage<Key extends string, Row extends Record<Key | "id", string>>(
	rows: Row[],
	by: Key,
	limit: number,
): Page<Row> {
	const last = rows.length > limit ? rows[limit - 1] : undefined;
	return {
		items: rows.slice(0, limit),
		next: last ? cursorAt({ id: last.id, key: last[by] }) : null,
	};
}

/** Pages by position and not by offset, so that a late page costs what the first does. */
export async function readPage<
	DB,
	Table extends keyof DB,
	Key extends string,
	Row extends Record<Key | "id", string>,
>(
	query: SelectQueryBuilder<DB, Table, Row>,
	order: Order<Key>,
	page: PageRequest,
): Promise<Page<Row>> {
	return toPage(await readRows(query, order, page), order.by, page.limit);
}

export function mapPage<From, To>(page: Page<From>, map: (item: From) => To): Page<To> {
	return { items: page.items.map(map), next: page.next };
}
