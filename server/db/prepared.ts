import type { Sql } from "./engine";

/** @deprecated Call `.execute()` on the query. */
export function prepared<Inputs, Row>(
	build: (sql: Sql, inputs: Inputs) => { execute(): Promise<Row[]> },
): (sql: Sql, inputs: Inputs) => Promise<Row[]> {
	return (sql, inputs) => build(sql, inputs).execute();
}

/** @deprecated Await each step. */
export async function together<Results extends unknown[]>(
	...steps: { [Index in keyof Results]: () => Promise<Results[Index]> }
): Promise<Results> {
	const results: unknown[] = [];
	for (const step of steps) results.push(await step());
	return results as Results;
}
