import { hash } from "node:crypto";
import {
	HandleEmptyInListsPlugin,
	Kysely,
	PostgresDialect,
	type PostgresPoolClient,
	replaceWithNoncontingentExpression,
} from "kysely";
import { LRUCache } from "lru-cache";
import pg from "pg";
import { DatabaseUnavailable, type Sql, StorageFull } from "./engine";

// A named statement stays on its connection, and those for long lists are seldom used twice.
const MOST_NAMED_PARAMETERS = 100;

const DISK_FULL = "53100";
// Lost connections, exhausted resources, shutdowns, time-outs, and a primary that is now a replica.
const OUTAGES = /^(08|53|57|58|55P03|25P03|25006)/;

export function outage(error: unknown): DatabaseUnavailable {
	const { message, code } = error as NodeJS.ErrnoException;
	return new DatabaseUnavailable(`PostgreSQL is unavailable: ${message || code}`, { cause: error });
}

const names = new LRUCache<string, string>({
	max: 1000,
	memoMethod: (text) => hash("sha256", text, "base64url"),
});

/** PostgreSQL parses and plans a named statement once for each connection. */
function statementName(text: string, values: unknown[]): string | undefined {
	const worthKeeping = values.length > 0 && values.length <= MOST_NAMED_PARAMETERS;
	return worthKeeping ? names.memo(text) : undefined;
}

async function connect(pool: pg.Pool): Promise<PostgresPoolClient> {
	const client = await pool.connect().catch((error) => Promise.reject(outage(error)));
	let lost: DatabaseUnavailable | undefined;

	async function query(text: string, values: unknown[]): Promise<pg.QueryResult> {
		// On a silent connection, the rollback would otherwise wait out a time limit of its own.
		if (lost) throw lost;
		try {
			const name = statementName(text, values);
			return await client.query(name ? { name, text } : text, values);
		} catch (error) {
			if (!(error instanceof pg.DatabaseError)) throw (lost = outage(error));
			if (error.code === DISK_FULL) throw new StorageFull("The disk is full.", { cause: error });
			throw OUTAGES.test(error.code ?? "") ? outage(error) : error;
		}
	}

	return {
		// Kysely's type also covers cursors, which are used only where a dialect is given one.
		query: query as unknown as PostgresPoolClient["query"],
		release: (discard) => client.release(lost ?? discard),
	};
}

export function kyselyOn(pool: pg.Pool): Sql {
	return new Kysely({
		dialect: new PostgresDialect({ pool: { connect: () => connect(pool), end: () => pool.end() } }),
		// SQLite takes `in ()`, and PostgreSQL does not.
		plugins: [new HandleEmptyInListsPlugin({ strategy: replaceWithNoncontingentExpression })],
	});
}
