import { randomUUID } from "node:crypto";
import pg from "pg";

/** Set by `npm run test:postgres`: a server on which tests may make and drop databases. */
export const POSTGRES_URL = process.env.TEST_POSTGRES_URL;

async function administer(statement: string) {
	const client = new pg.Client(POSTGRES_URL);
	await client.connect();
	await client.query(statement).finally(() => client.end());
}

/** An empty database on the engine under test. */
export async function createTestDatabase(sqliteLocation = ":memory:") {
	if (!POSTGRES_URL) return { location: sqliteLocation, drop: async () => {} };
	const name = `test_${randomUUID().replaceAll("-", "")}`;
	await administer(`create database ${name}`);
	return {
		location: new URL(`/${name}`, POSTGRES_URL).href,
		drop: () => administer(`drop database ${name} with (force)`),
	};
}
