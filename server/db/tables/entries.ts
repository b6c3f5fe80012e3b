import type { IdempotencyColumns, Instant, PrimaryKeys } from "./common";

export interface EntryRow extends IdempotencyColumns {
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
