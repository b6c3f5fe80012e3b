import {
	type BinaryOperationNode,
	InsertQueryNode,
	Kysely,
	OperatorNode,
	PostgresDialect,
	type PostgresPoolClient,
	PostgresQueryCompiler,
	PrimitiveValueListNode,
	type QueryCompiler,
	sql,
	type ValuesNode,
} from "kysely";
import pg from "pg";
import { DatabaseUnavailable, type Engine, StorageFull } from "./engine";
import { relaySignals } from "./postgres-signals";
import { slotIn } from "./prepared";
import type { Tables } from "./tables";

const SCHEMA_LOCK = 0x6775657374;
// A named statement stays on each connection for good, so only so many are named.
const MOST_NAMED_STATEMENTS = 500;

const UNIQUE_VIOLATION = "23505";
const DEADLOCK = "40P01";
const DISK_FULL = "53100";
// Lost connections, exhausted resources, shutdowns, and a primary that has become a replica.
const OUTAGES = /^(08|53|57|58|25006)/;

function outage(error: unknown): DatabaseUnavailable {
	const { message, code } = error as NodeJS.ErrnoException;
	return new DatabaseUnavailable(`PostgreSQL is unavailable: ${message || code}`, { cause: error });
}

function translate(error: unknown): unknown {
	if (!(error instanceof pg.DatabaseError)) return outage(error);
	if (error.code === DISK_FULL) return new StorageFull("The disk is full.", { cause: error });
	return OUTAGES.test(error.code ?? "") ? outage(error) : error;
}

class Compiler extends PostgresQueryCompiler {
	// With a list of texts as one parameter, the statement is the same whatever the list's length.
	// The subquery hides that length, or PostgreSQL would plan the statement again on every call.
	protected override visitBinaryOperation(node: BinaryOperationNode): void {
		const { leftOperand, operator, rightOperand } = node;
		const isIn = OperatorNode.is(operator) && operator.operator === "in";
		if (!isIn || !PrimitiveValueListNode.is(rightOperand)) return super.visitBinaryOperation(node);
		this.visitNode(leftOperand);
		this.append(" = any((select ");
		this.appendValue(slotIn(rightOperand) ?? rightOperand.values);
		this.append("::text[])::text[])");
	}

	// Likewise with an insert's rows as one parameter, which is also far less to send and to bind.
	protected override visitValues(node: ValuesNode): void {
		const insert = this.parentNode;
		if (!insert || !InsertQueryNode.is(insert) || !node.values.every(PrimitiveValueListNode.is)) {
			return super.visitValues(node);
		}
		const columns = insert.columns!;
		const rows = node.values.map(({ values }) =>
			Object.fromEntries(columns.map(({ column }, index) => [column.name, values[index]])),
		);
		this.append("select ");
		this.compileList(columns);
		this.append(" from json_populate_recordset(null::");
		this.visitNode(insert.into!);
		this.append(", ");
		this.appendValue(slotIn(node.values[0])?.asJson() ?? JSON.stringify(rows));
		this.append(")");
	}
}

class Dialect extends PostgresDialect {
	override createQueryCompiler(): QueryCompiler {
		return new Compiler();
	}
}

export function openPostgres(url: string): Engine {
	const config: pg.PoolConfig = {
		connectionString: url,
		application_name: "guest-pass",
		connectionTimeoutMillis: 5000,
		idleTimeoutMillis: 300_000,
		keepAlive: true,
		types: {
			getTypeParser: (oid, format) =>
				oid === pg.types.builtins.INT8 ? Number : pg.types.getTypeParser(oid, format),
		},
	};
	const pool = new pg.Pool(config);
	// The query that meets a broken connection reports it; unheard, these would end the process.
	pool.on("error", () => {});
	pool.on("connect", (client) => client.on("error", () => {}));

	const names = new Map<string, string>();
	function nameOf(text: string, values: readonly unknown[]): string | undefined {
		if (values.length > 0 && !names.has(text) && names.size < MOST_NAMED_STATEMENTS) {
			names.set(text, `s${names.size}`);
		}
		return names.get(text);
	}

	async function connect(): Promise<PostgresPoolClient> {
		const client = await pool.connect().catch((error) => Promise.reject(outage(error)));
		const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
			client
				.query({ name: nameOf(text, values), text, values })
				.catch((error) => Promise.reject(translate(error)));
		// Kysely's type also asks for cursors, which nothing here uses.
		return { query, release: () => client.release() } as unknown as PostgresPoolClient;
	}

	const kysely = new Kysely<Tables>({
		dialect: new Dialect({ pool: { connect, end: () => pool.end() } }),
	});
	const relay = relaySignals(config);

	return {
		sql: kysely,
		signals: relay.signals,
		textType: sql`text collate "C"`,
		async lockSchema(transaction) {
			await sql`select pg_advisory_xact_lock(${sql.lit(SCHEMA_LOCK)})`.execute(transaction);
		},
		lostRace: (error) =>
			error instanceof pg.DatabaseError &&
			(error.code === UNIQUE_VIOLATION || error.code === DEADLOCK),
		dropOldCopies: async () => {},
		async close() {
			await relay.close();
			await kysely.destroy();
		},
	};
}
