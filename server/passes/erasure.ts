import { type CalendarDate, OPEN_STATUSES } from "@guest-pass/rules";
import { instant } from "../core/clock";
import type { Context } from "../core/context";
import type { Transaction } from "../db/database";
import { NO_KEY } from "./idempotency";
import { selectPasses } from "./store";
import { MOST_MOVED_AT_ONCE, movePasses } from "./transitions";

/**
 * Cancels a locked resident's open passes, and erases all that their passes, parties, changes and
 * saved guests say of anyone. Dates and statuses stay.
 */
export async function erasePassesOf(
	context: Context,
	tx: Transaction,
	residentId: string,
	today: CalendarDate,
): Promise<void> {
	const open = await selectPasses(tx.sql)
		.where("residentId", "=", residentId)
		.where("listedUntil", "is not", null)
		.where("status", "in", OPEN_STATUSES)
		.forNoKeyUpdate("passes")
		.execute();
	// With the number gone, waiting texts are withdrawn and none follows.
	const cancellation = { action: "cancel", today, changes: { guestMobile: null } } as const;
	while (open.length > 0)
		await movePasses(context, tx, open.splice(0, MOST_MOVED_AT_ONCE), cancellation);

	await tx.sql
		.updateTable("passes")
		.set((eb) => ({
			guestName: "",
			searchKey: "",
			guestMobile: null,
			note: null,
			partyId: null,
			partyName: null,
			denyReason: null,
			changeDenyReason: null,
			linkToken: null,
			// A hash of the request would confirm a guess at the name in it.
			...NO_KEY,
			listedUntil: null,
			version: eb("version", "+", 1),
			updatedAt: instant(context.clock()),
		}))
		.where("residentId", "=", residentId)
		.execute();
	for (const table of ["requestKeys", "parties", "guests"] as const) {
		await tx.sql.deleteFrom(table).where("residentId", "=", residentId).execute();
	}
}
