import { sql } from "kysely";
import pg from "pg";
import type { Engine } from "./engine";
import { kyselyOn, outage } from "./postgres-dialect";
import { relaySignals } from "./postgres-signals";

const SCHEMA_LOCK = 0x6775657374;
const UNIQUE_VIOLATION = "23505";
const DEADLOCK = "40P01";

// Each limit outlasts the one before. So a lost instance's locks are freed before anyone gives up
// on them, and a request that waits for a connection and then for an answer fails within the app's
// 15 seconds. They are set by a query, since a session pooler refuses them as start-up parameters.
const TIME_LIMITS = `
	set idle_in_transaction_session_timeout = '5s';
	set lock_timeout = '6s';
	set statement_timeout = '7s';
	set tcp_keepalives_idle = 60`;
const ANSWER_TIMEOUT_MS = 8000;
const CONNECT_TIMEOUT_MS = 6000;

function openPool(config: pg.PoolConfig): pg.Pool {
	// The query that meets a broken connection reports it; unheard, these would end the process.
	return new pg.Pool(config)
		.on("error", () => {})
		.on("connect", (client) => client.on("error", () => {}));
}

/** Whether each of two clients stays with a server process of its own from one query to the next. */
async function keepsSessions(pool: pg.Pool): Promise<boolean> {
	const clients: pg.PoolClient[] = [];
	try {
		clients.push(await pool.connect());
		clients.push(await pool.connect());
		const seen = [new Set<number>(), new Set<number>()] as const;
		for (const turn of [0, 0, 1, 1, 0, 1, 0] as const) {
			seen[turn].add((await clients[turn]!.query("select pg_backend_pid() as id")).rows[0].id);
		}
		return new Set([...seen[0], ...seen[1]]).size === 2 && seen.every(({ size }) => size === 1);
	} catch (error) {
		throw outage(error);
	} finally {
		clients.forEach((client) => client.release());
	}
}

export async function openPostgres(url: string): Promise<Engine> {
	const config: pg.PoolConfig = {
		connectionString: url,
		application_name: "guest-pass",
		connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
		keepAlive: true,
		keepAliveInitialDelayMillis: 10_000,
		types: {
			getTypeParser: (oid, format) =>
				oid === pg.types.builtins.INT8 ? Number : pg.types.getTypeParser(oid, format),
		},
	};
	const maintenancePool = openPool({ ...config, idleTimeoutMillis: 1000 });
	try {
		if (!(await keepsSessions(maintenancePool))) {
			throw new Error(
				"DATABASE_URL leads to a pooler in transaction or statement mode, which loses prepared statements, time limits and LISTEN. Connect to PostgreSQL directly, or use session mode.",
			);
		}
	} catch (error) {
		await maintenancePool.end();
		throw error;
	}

	const pool = openPool({
		...config,
		query_timeout: ANSWER_TIMEOUT_MS,
		idleTimeoutMillis: 300_000,
		// A new connection starts without the named statements that the old one gathered.
		maxLifetimeSeconds: 3600,
		onConnect: (client) => client.query(TIME_LIMITS),
	});
	const relay = relaySignals({ ...config, query_timeout: ANSWER_TIMEOUT_MS });

	return {
		sql: kyselyOn(pool),
		maintenance: kyselyOn(maintenancePool),
		signals: relay.signals,
		textType: sql`text collate "C"`,
		async lockSchema(transaction) {
			// An instance that is lost while it holds this lock must not keep the others from starting.
			await sql`set local idle_in_transaction_session_timeout = '60s'`.execute(transaction);
			await sql`select pg_advisory_xact_lock(${sql.lit(SCHEMA_LOCK)})`.execute(transaction);
		},
		tidySchema: async () => {},
		lostRace: (error) =>
			error instanceof pg.DatabaseError &&
			(error.code === UNIQUE_VIOLATION || error.code === DEADLOCK),
		// PostgreSQL's files belong to its own server, which vacuums them.
		schedulePurge: async () => {},
		purge: async () => {},
		purgeAtOnce: async () => {},
		async close() {
			await Promise.all([relay.close(), pool.end(), maintenancePool.end()]);
		},
	};
}
