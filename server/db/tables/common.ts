/** An ISO 8601 time in UTC with milliseconds, which sorts as text on both engines. */
export type Instant = string;

/** Ties a row to the request that made it, so that a repeat of that request makes no other. */
export interface IdempotencyColumns {
	idempotencyKey: string | null;
	requestHash: string | null;
}

/** Each table's primary key. A table comes after those that it refers to. */
export type PrimaryKeys<Tables> = { [Table in keyof Tables]: (keyof Tables[Table])[] };
