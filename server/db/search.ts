import { type Expression, sql, type SqlBool } from "kysely";

/** Whether a column includes this text, in which `%` and `_` stand for themselves. */
export function includes(column: string, text: string): Expression<SqlBool> {
	const pattern = `%${text.replace(/[!%_]/g, "!$&")}%`;
	return sql<SqlBool>`${sql.ref(column)} like ${pattern} escape '!'`;
}
