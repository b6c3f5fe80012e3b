import type { Transaction } from "../db/database";
import type { CommunityRow } from "../db/tables";

/** Tells open apps to read the settings and pass types again. Locks the community, and gives it. */
export function raiseCommunityRevision(tx: Transaction, id: string): Promise<CommunityRow> {
	tx.signal(id);
	return tx.sql
		.updateTable("communities")
		.set((eb) => ({ revision: eb("revision", "+", 1) }))
		.where("id", "=", id)
		.returningAll()
		.executeTakeFirstOrThrow();
}
