import { matchGuest, nameKey, type PassDetails } from "@guest-pass/rules";
import { newId } from "../core/ids";
import type { Transaction } from "../db/database";
import type { GuestRow, Instant } from "../db/tables";

export interface Invitation {
	residentId: string;
	details: PassDetails;
	/** Set when the resident chose a saved guest, so that no other can be matched. */
	guest?: GuestRow | undefined;
}

export async function findGuests(tx: Transaction, ids: string[]): Promise<GuestRow[]> {
	if (ids.length === 0) return [];
	return tx.sql.selectFrom("guests").selectAll().where("id", "in", ids).execute();
}

async function findCandidates(tx: Transaction, invitations: Invitation[]): Promise<GuestRow[]> {
	if (invitations.length === 0) return [];
	const residentIds = invitations.map(({ residentId }) => residentId);
	const keys = invitations.map(({ details }) => nameKey(details.guestName));
	const mobiles = invitations.flatMap(({ details }) => details.guestMobile ?? []);
	return tx.sql
		.selectFrom("guests")
		.selectAll()
		.where("residentId", "in", residentIds)
		.where((eb) => eb("nameKey", "in", keys).or("mobile", "in", mobiles))
		.orderBy("lastInvitedAt", "desc")
		.orderBy("id", "desc")
		.execute();
}

function afterInvitation(
	{ residentId, details, guest }: Invitation,
	candidates: GuestRow[],
	now: Instant,
): GuestRow {
	const { guestName: name, guestMobile: mobile } = details;
	const own = candidates.filter((candidate) => candidate.residentId === residentId);
	const saved = guest ?? matchGuest(own, { name, mobile });
	return {
		id: saved?.id ?? newId(),
		residentId,
		name,
		nameKey: nameKey(name),
		mobile: mobile ?? saved?.mobile ?? null,
		lastPassTypeId: details.passType.id,
		lastTextRequested: details.textRequested,
		lastInvitedAt: now,
		lastVisitAt: null,
		createdAt: now,
	};
}

/**
 * Saves or updates the guest of each invitation, and gives their ids in order.
 * Each invitation must be another resident's, and those residents must be locked.
 */
export async function saveGuests(
	tx: Transaction,
	invitations: Invitation[],
	now: Instant,
): Promise<string[]> {
	const candidates = await findCandidates(
		tx,
		invitations.filter(({ guest }) => !guest),
	);
	const rows = invitations.map((invitation) => afterInvitation(invitation, candidates, now));
	await tx.sql
		.insertInto("guests")
		.values(rows)
		.onConflict((conflict) =>
			conflict.column("id").doUpdateSet(({ ref }) => ({
				name: ref("excluded.name"),
				nameKey: ref("excluded.nameKey"),
				mobile: ref("excluded.mobile"),
				lastPassTypeId: ref("excluded.lastPassTypeId"),
				lastTextRequested: ref("excluded.lastTextRequested"),
				lastInvitedAt: ref("excluded.lastInvitedAt"),
			})),
		)
		.execute();
	return rows.map(({ id }) => id);
}
