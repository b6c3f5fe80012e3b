import type { Kysely, RawBuilder } from "kysely";
import type { Signals } from "./signals";
import type { Tables } from "./tables";

export type Sql = Kysely<Tables>;

export type Step<Result = unknown> = () => Promise<Result>;

/**
 * Runs a transaction's steps in order, and in one round trip where the engine has those. So each
 * step makes at most one query, which needs nothing from the others.
 */
export type Together = <Results extends unknown[]>(
	...steps: { [Index in keyof Results]: Step<Results[Index]> }
) => Promise<Results>;

/** All that differs between SQLite and PostgreSQL. */
export interface Engine {
	sql: Sql;
	transaction<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
	together: Together;
	signals: Signals;
	/** A column type for text that sorts by its bytes. */
	textType: RawBuilder<unknown>;
	/** Keeps other processes from changing the schema until this transaction ends. */
	lockSchema(transaction: Sql): Promise<void>;
	/** Whether a transaction failed only because another got there first. */
	lostRace(error: unknown): boolean;
	/** Removes erased data from the engine's journal, where that is ours to do. */
	dropOldCopies(): Promise<void>;
	close(): Promise<void>;
}

export class DatabaseUnavailable extends Error {}
export class StorageFull extends Error {}
