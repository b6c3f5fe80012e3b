import { nameKey } from "@guest-pass/rules";
import { raiseAccountRevision } from "../accounts/accounts";
import type { Transaction } from "../db/database";
import type { GuestRow, Instant, PassRow } from "../db/tables";
import { matchGuests, saveInvitedGuests } from "./saving";

/** The pass's saved guest, if they are still saved and have had no other pass. */
function findOneTimeGuest(tx: Transaction, pass: PassRow): Promise<GuestRow | undefined> {
	const passCount = tx.sql
		.selectFrom("passes")
		.select(({ fn }) => fn.countAll<number>().as("count"))
		.where("passes.residentId", "=", pass.residentId)
		.where("passes.guestId", "=", pass.guestId);
	return tx.sql
		.selectFrom("guests")
		.selectAll()
		.where("id", "=", pass.guestId)
		.where(passCount, "=", 1)
		.executeTakeFirst();
}

/** Whether a slip had made a second record, with nothing of its own, of someone already saved. */
async function isDuplicate(tx: Transaction, guest: GuestRow, corrected: PassRow): Promise<boolean> {
	if (guest.note !== null || guest.lastVisitAt !== null || corrected.partyId !== null) return false;
	const [other] = await matchGuests(
		tx,
		guest.residentId,
		[{ ...corrected, guestId: null }],
		[guest.id],
	);
	if (other?.nameKey !== nameKey(corrected.guestName)) return false;
	return (
		guest.nameKey !== other.nameKey ||
		(other.mobile !== null && other.mobile === corrected.guestMobile)
	);
}

/** Only what changed on the pass, since the resident may have edited the rest. */
function correctionsOf(before: PassRow, after: PassRow): Partial<GuestRow> {
	const { guestName: name, guestMobile: mobile, textRequested: lastTextRequested } = after;
	return {
		...(name !== before.guestName && { name, nameKey: nameKey(name) }),
		...(mobile !== before.guestMobile && { mobile, lastTextRequested }),
	};
}

/**
 * Keeps the saved guests in step with a pass's new name or mobile, and gives the id of the guest
 * whose pass it now is. The resident must be locked.
 */
export async function followChangedPass(
	tx: Transaction,
	before: PassRow,
	after: PassRow,
	now: Instant,
	chosenId: string | null,
): Promise<string> {
	const sameName = after.guestName === before.guestName;
	if (sameName && after.guestMobile === before.guestMobile) return before.guestId;
	await raiseAccountRevision(tx, before.residentId);

	const guest = await findOneTimeGuest(tx, before);
	if (guest && !(await isDuplicate(tx, guest, after))) {
		await tx.sql
			.updateTable("guests")
			.set(correctionsOf(before, after))
			.where("id", "=", guest.id)
			.execute();
		return guest.id;
	}
	if (guest) await tx.sql.deleteFrom("guests").where("id", "=", guest.id).execute();
	// Taking the number off a pass does not make it a namesake's.
	else if (sameName && after.guestMobile === null) return before.guestId;

	const isOwnReadyPass = after.status === "ready" && after.partyId === null;
	const invitation = { ...after, guestId: chosenId, isOwnReadyPass };
	const [guestId] = await saveInvitedGuests(tx, after.residentId, [invitation], now);
	return guestId!;
}
