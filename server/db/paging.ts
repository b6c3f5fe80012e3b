import { type SelectQueryBuilder, sql, type SqlBool } from "kysely";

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

/** Pages by position and not by offset, so that a late page costs what the first does. */
export async function readPage<
	DB,
	Table extends keyof DB,
	Key extends string,
	Row extends Record<Key | "id", string>,
>(
	query: SelectQueryBuilder<DB, Table, Row>,
	{ table, by, direction }: Order<Key>,
	{ after, limit }: PageRequest,
): Promise<Page<Row>> {
	const key = sql.ref(`${table}.${by}`);
	const id = sql.ref(`${table}.id`);
	if (after) {
		const [afterId, ...afterKey] = after.split(".");
		const beyond = sql.raw(direction === "asc" ? ">" : "<");
		query = query.where(
			sql<SqlBool>`(${key}, ${id}) ${beyond} (${afterKey.join(".")}, ${afterId})`,
		);
	}
	const rows = (await query
		.orderBy(key, direction)
		.orderBy(id, direction)
		.limit(limit + 1)
		.execute()) as Row[];
	const last = rows.length > limit ? rows[limit - 1] : undefined;
	return { items: rows.slice(0, limit), next: last ? `${last.id}.${last[by]}` : null };
}

export function mapPage<From, To>(page: Page<From>, map: (item: From) => To): Page<To> {
	return { items: page.items.map(map), next: page.next };
}
