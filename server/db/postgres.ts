import { Kysely, type PostgresPool, sql } from "kysely";
import pg from "pg";
import {
	DatabaseUnavailable,
	type Engine,
	type Sql,
	type Step,
	StorageFull,
	type Together,
} from "./engine";
import { Dialect } from "./postgres-dialect";
import { relaySignals } from "./postgres-signals";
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

/** As much of a client as Kysely uses here. Its own type also asks for cursors. */
interface Connection {
	query(text: string, values: unknown[]): Promise<pg.QueryResult>;
	release(discard?: boolean): void;
}

function kyselyOn(connect: () => Promise<Connection>): Sql {
	const pool = { connect, end: async () => {} } as unknown as PostgresPool;
	return new Kysely<Tables>({ dialect: new Dialect({ pool }) });
}

// The steps' queries leave in one write, and PostgreSQL runs them in that order.
const together = (async (...steps: Step[]) => {
	const results = steps.map((step) => step());
	// After one fails, the rest only report that the transaction is aborted.
	const failure = (await Promise.allSettled(results)).find(
		(result) => result.status === "rejected",
	);
	if (failure) throw failure.reason;
	return Promise.all(results);
}) as Together;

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
	const pool = new pg.Pool({ ...config, pipeline: true });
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

	async function connect(): Promise<Connection> {
		const client = await pool.connect().catch((error) => Promise.reject(outage(error)));
		const { stream } = client.connection;
		return {
			query(text, values) {
				stream.cork();
				process.nextTick(() => stream.uncork());
				return client
					.query({ name: nameOf(text, values), text, values })
					.catch((error) => Promise.reject(translate(error)));
			},
			release: (discard) => client.release(discard),
		};
	}

	// Kysely's own transactions send a query only once the one before it is answered.
	async function transaction<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result> {
		const { query, release } = await connect();
		let unfinished = false;
		try {
			await query("begin", []);
			const result = await work(kyselyOn(async () => ({ query, release() {} })));
			await query("commit", []);
			return result;
		} catch (error) {
			await query("rollback", []).catch(() => (unfinished = true));
			throw error;
		} finally {
			release(unfinished);
		}
	}

	const relay = relaySignals(config);

	return {
		sql: kyselyOn(connect),
		transaction,
		together,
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
			await pool.end();
		},
	};
}
