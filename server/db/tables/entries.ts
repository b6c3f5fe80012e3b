import type { IdempotencyColumns, Instant, PrimaryKeys } from "./common";

/** Whom an entry names, as they were at that moment. Each key is its neighbour as it is searched. */
export interface EntryNames {
	guestName: string;
	guestKey: string;
	hostName: string;
	/** Holds the unit too, as an account's search key does. */
	hostKey: string;
	unit: string;
	unitKey: string;
}

export interface EntryRow extends EntryNames, IdempotencyColumns {
	id: string;
	communityId: string;
	passId: string;
	staffId: string;
	createdAt: Instant;
}

export interface EntryTables {
	entries: EntryRow;
}

export const ENTRY_KEYS: PrimaryKeys<EntryTables> = {
	entries: ["id"],
};
