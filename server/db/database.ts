import type { Engine, Sql } from "./engine";
import { migrate } from "./migrate";
import type { Signals } from "./signals";

const MOST_ATTEMPTS = 10;

export interface Transaction {
	sql: Sql;
	/** Wakes whoever waits on this topic, once the transaction has committed. */
	signal(topic: string): void;
	/** Asks that no trace of what this transaction erases stay in the database's files. */
	schedulePurge(): Promise<void>;
}

export interface Database {
	/** For reads and single statements. On SQLite, using it inside `transact` would hang. */
	sql: Sql;
	signals: Signals;
	/**
	 * Runs `work` atomically, and again from the start if it meets a deadlock or a unique index.
	 * So `work` checks for what it must not repeat, and waits on nothing but its own queries.
	 */
	transact<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result>;
	/** Carries out a scheduled purge while writes go on. One that a backup or `stopping` ends stays scheduled. */
	purge(stopping?: AbortSignal): Promise<void>;
	/** A quicker purge that holds up every write, for when no one is being served. */
	purgeAtOnce(): Promise<void>;
	close(): Promise<void>;
}

/** Opens a `postgres://` URL, or else the SQLite file at this path. Loads that engine alone. */
export async function openEngine(location: string): Promise<Engine> {
	return /^postgres(ql)?:\/\//.test(location)
		? (await import("./postgres")).openPostgres(location)
		: (await import("./sqlite")).openSqlite(location);
}

// The release with schema 1 left traces of what it erased.
async function purgeEarlierErasures(engine: Engine, transaction: Sql): Promise<void> {
	const done = transaction.selectFrom("deletionRequests").select("id").where("status", "=", "done");
	if (await done.limit(1).executeTakeFirst()) await engine.schedulePurge(transaction);
}

/** Opens the database and brings its schema up to date. */
export async function openDatabase(location: string): Promise<Database> {
	const engine = await openEngine(location);
	try {
		await engine.maintenance.transaction().execute(async (transaction) => {
			const earlierVersion = await migrate(engine, transaction);
			if (earlierVersion === 1) await purgeEarlierErasures(engine, transaction);
		});
	} catch (error) {
		await engine.close();
		throw error;
	}

	async function transact<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> {
		for (let attempt = 1; ; attempt++) {
			const topics = new Set<string>();
			try {
				const result = await engine.sql.transaction().execute((sql) =>
					work({
						sql,
						signal: (topic) => topics.add(topic),
						schedulePurge: () => engine.schedulePurge(sql),
					}),
				);
				if (topics.size > 0) engine.signals.publish([...topics]);
				return result;
			} catch (error) {
				if (attempt === MOST_ATTEMPTS || !engine.lostRace(error)) throw error;
			}
		}
	}

	const { sql, signals, purge, purgeAtOnce, close } = engine;
	return { sql, signals, transact, purge, purgeAtOnce, close };
}
