import { searchWords } from "@guest-pass/rules";
import { type Expression, expressionBuilder, sql, type SqlBool } from "kysely";

function like(haystack: Expression<unknown>, text: string): Expression<SqlBool> {
	const pattern = `%${text.replace(/[!%_]/g, "!$&")}%`;
	return sql<SqlBool>`${haystack} like ${pattern} escape '!'`;
}

/** Whether a column includes this text, in which `%` and `_` stand for themselves. */
export function includes(column: string, text: string): Expression<SqlBool> {
	return like(sql.ref(column), text);
}

/** `matchesWords` in SQL: each word typed is in one of these columns, which `searchKey` filled. */
export function matchesTyped(typed: string, ...columns: string[]): Expression<SqlBool> {
	const eb = expressionBuilder();
	const keys = columns.map((column) => sql.ref(column));
	return eb.and(
		searchWords(typed).map(({ text, spansSpaces }) =>
			eb.or(keys.map((key) => like(spansSpaces ? sql`replace(${key}, ' ', '')` : key, text))),
		),
	);
}
