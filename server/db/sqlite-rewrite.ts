import { randomBytes } from "node:crypto";
import { sql } from "kysely";
import type { Sql } from "./engine";

export const ROWS_IN_A_STEP = 2000;
// Ends the names of a copy, its triggers and its indexes. SQLite cannot rename an index, so those keep it.
const MARK = /~\w+$/;

/** Runs these statements as one transaction, and lets other writers in before the next. */
export type Step = (...statements: string[]) => Promise<void>;

interface Definition {
	type: "table" | "index" | "trigger";
	name: string;
	tableName: string;
	text: string;
}

async function readSchema(db: Sql): Promise<Definition[]> {
	const { rows } = await sql<Definition>`
		select type, name, tbl_name as "tableName", sql as text from sqlite_schema
		where name not like 'sqlite%' order by rowid`.execute(db);
	return rows;
}

/** The statement that makes a table or an index again, with this mark in place of any other. */
function redefine({ type, name, tableName, text }: Definition, mark: string): string {
	const body = text.slice(text.indexOf("("));
	if (type === "table") return `create table "${name}${mark}" ${body}`;
	const index = text.startsWith("CREATE UNIQUE") ? "unique index" : "index";
	return `create ${index} "${name.replace(MARK, "")}${mark}" on "${tableName}${mark}" ${body}`;
}

/** Conditions that each pick a step's rows. The last is open-ended, so new rows cannot prolong it. */
async function* stretchesOf(db: Sql, table: string): AsyncGenerator<string> {
	for (let start = 0; ;) {
		const { rows } = await sql<{ next: number }>`
			select rowid as next from ${sql.id(table)} where rowid >= ${start}
			order by rowid limit 1 offset ${ROWS_IN_A_STEP}`.execute(db);
		if (!rows[0]) return yield `rowid >= ${start}`;
		yield `rowid >= ${start} and rowid < ${rows[0].next}`;
		start = rows[0].next;
	}
}

/** Replaced tables and unfinished copies, each after its triggers and indexes. */
async function findSpares(db: Sql): Promise<Definition[]> {
	const spares = (await readSchema(db)).filter(({ type, name, tableName }) =>
		MARK.test(type === "trigger" ? name : tableName),
	);
	return ["trigger", "index", "table"].flatMap((type) => spares.filter((one) => one.type === type));
}

async function dropSpares(db: Sql, step: Step): Promise<void> {
	for (const { type, name } of await findSpares(db)) {
		if (type === "table") {
			for await (const stretch of stretchesOf(db, name))
				await step(`delete from "${name}" where ${stretch}`);
		}
		await step(`drop ${type} "${name}"`);
	}
}

async function rewriteTable(db: Sql, step: Step, table: string): Promise<void> {
	const mark = `~${randomBytes(4).toString("hex")}`;
	const copy = table + mark;
	const info = await sql<{ name: string }>`select name from pragma_table_info(${table})`.execute(
		db,
	);
	const columns = ["rowid", ...info.rows.map(({ name }) => `"${name}"`)].join();
	const copyRows = `insert into "${copy}" (${columns}) select ${columns} from "${table}"`;
	const add = `${copyRows} where rowid = new.rowid;`;
	const remove = `delete from "${copy}" where rowid = old.rowid;`;
	const triggers = Object.entries({ insert: add, update: remove + add, delete: remove });
	const definitions = (await readSchema(db)).filter(({ tableName }) => tableName === table);

	await step(
		...definitions.map((definition) => redefine(definition, mark)),
		...triggers.map(
			([event, body]) =>
				`create trigger "${event}${mark}" after ${event} on "${table}" begin ${body} end`,
		),
	);
	for await (const stretch of stretchesOf(db, table))
		await step(`${copyRows} where ${stretch} on conflict do nothing`);
	await step(
		// This fails if another process has given the copy up, so a stale one never takes over.
		...triggers.map(([event]) => `drop trigger "${event}${mark}"`),
		`alter table "${table}" rename to "replaced${mark}"`,
		`alter table "${copy}" rename to "${table}"`,
	);
}

/**
 * Moves every table and index to fresh pages, without holding up writes as VACUUM does. Each table
 * is copied in steps while triggers keep the copy current, and the copy then takes its place. It is
 * safe to stop after any step.
 */
export async function rewriteTables(db: Sql, step: Step): Promise<void> {
	await dropSpares(db, step);
	for (const { type, name } of await readSchema(db)) {
		if (type !== "table") continue;
		await rewriteTable(db, step, name);
		await dropSpares(db, step);
	}
}

/** Leaves the schema as the migrations made it, with no spare table and no mark. */
export async function removeMarks(transaction: Sql): Promise<void> {
	for (const { type, name } of await findSpares(transaction))
		await sql.raw(`drop ${type} "${name}"`).execute(transaction);
	for (const index of (await readSchema(transaction)).filter(({ name }) => MARK.test(name))) {
		await sql`drop index ${sql.id(index.name)}`.execute(transaction);
		await sql.raw(redefine(index, "")).execute(transaction);
	}
}
