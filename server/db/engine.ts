import type { Kysely, RawBuilder } from "kysely";
import type { Signals } from "./signals";
import type { Tables } from "./tables";

export type Sql = Kysely<Tables>;

/** All that differs between SQLite and PostgreSQL. */
export interface Engine {
	/** For serving requests, where a query that waits too long fails. */
	sql: Sql;
	/** For migrations, backups and restores, whose queries take as long as they need. */
	maintenance: Sql;
	signals: Signals;
	/** A column type for text that sorts by its bytes. */
	textType: RawBuilder<unknown>;
	/** Keeps other processes from changing the schema until this transaction ends. */
	lockSchema(transaction: Sql): Promise<void>;
	/** Clears away whatever a migration would not expect to find. */
	tidySchema(transaction: Sql): Promise<void>;
	/** Whether a transaction failed only because another got there first. */
	lostRace(error: unknown): boolean;
	schedulePurge(transaction: Sql): Promise<void>;
	purge(stopping?: AbortSignal): Promise<void>;
	purgeAtOnce(): Promise<void>;
	close(): Promise<void>;
}

export class DatabaseUnavailable extends Error {}
export class StorageFull extends Error {}
