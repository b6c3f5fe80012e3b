import { setImmediate as nextTurn } from "node:timers/promises";
import { instant } from "./clock";
import type { Context } from "./context";

const ROWS_AT_A_TIME = 500;

/** Each table whose rows run out, with a column that picks out few rows. */
const EXPIRING = [
	["tokens", "accessHash"],
	["passwordLinks", "tokenHash"],
	["knownAddresses", "accountId"],
	["knownDevices", "tokenHash"],
	["mailPauses", "subjectId"],
	["counters", "subject"],
] as const;

/** Deletes tokens, links and counts that have run out, a few at a time so that requests go on. */
export async function sweep({ db, clock, stopping }: Context): Promise<void> {
	const now = instant(clock());
	for (const [table, key] of EXPIRING) {
		const expired = db.sql.selectFrom(table).select(key).where("expiresAt", "<=", now);
		const deletion = db.sql
			.deleteFrom(table)
			.where(key, "in", expired.limit(ROWS_AT_A_TIME))
			.where("expiresAt", "<=", now);
		while (!stopping.aborted && (await deletion.executeTakeFirst()).numDeletedRows > 0) {
			await nextTurn();
		}
	}
}
