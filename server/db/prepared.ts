import {
	type Compilable,
	type CompiledQuery,
	type DialectAdapter,
	type OperationNode,
	PrimitiveValueListNode,
} from "kysely";
import type { Sql } from "./engine";

type Input = Record<string, string | string[] | object[]>;

/** Stands for one input of a prepared query while it is built. */
class Slot {
	constructor(readonly read: (input: Input) => unknown) {}

	asJson(): Slot {
		return new Slot((input) => JSON.stringify(this.read(input)));
	}
}

/** The slot that a list or a row stands for. Each engine binds it as one parameter. */
export function slotIn(node: OperationNode | undefined): Slot | undefined {
	const first = node && PrimitiveValueListNode.is(node) ? node.values[0] : undefined;
	return first instanceof Slot ? first : undefined;
}

function standIn(name: string, sample: Input[string]): unknown {
	const slot = new Slot((input) => input[name]);
	if (!Array.isArray(sample)) return slot;
	if (typeof sample[0] !== "object") return [slot];
	return [Object.fromEntries(Object.keys(sample[0]).map((column) => [column, slot]))];
}

/**
 * A query that is built once for each engine, since on a busy path building costs more than running.
 * `build` gets stand-ins, which it may only hand to Kysely: a text as a value, a list of texts to
 * `in`, and a list of rows (never empty, and all with the same fields) to `values`.
 */
export function prepared<Inputs extends Input, Row>(
	build: (sql: Sql, inputs: Inputs) => Compilable<Row>,
): (sql: Sql, inputs: Inputs) => Promise<Row[]> {
	const compiled = new WeakMap<DialectAdapter, CompiledQuery<Row>>();
	return async (sql, inputs) => {
		const { adapter } = sql.getExecutor();
		let query = compiled.get(adapter);
		if (!query) {
			const standIns = Object.entries(inputs).map(([name, value]) => [name, standIn(name, value)]);
			query = build(sql, Object.fromEntries(standIns)).compile();
			compiled.set(adapter, query);
		}
		const parameters = query.parameters.map((value) =>
			value instanceof Slot ? value.read(inputs) : value,
		);
		return (await sql.executeQuery<Row>({ ...query, parameters })).rows;
	};
}
