import { matchGuest, nameKey, type PassDetails } from "@guest-pass/rules";
import { newId } from "../core/ids";
import type { Transaction } from "../db/database";
import { prepared } from "../db/prepared";
import type { GuestRow, Instant } from "../db/tables";

export interface Invitation {
	residentId: string;
	details: PassDetails;
	/** Set when the resident chose a saved guest, so that no other can be matched. */
	guest?: GuestRow | undefined;
}

const findByIds = prepared((sql, { ids }: { ids: string[] }) =>
	sql.selectFrom("guests").selectAll().where("id", "in", ids),
);

const findAlike = prepared(
	(sql, { residentIds, keys, mobiles }: Record<"residentIds" | "keys" | "mobiles", string[]>) =>
		sql
			.selectFrom("guests")
			.selectAll()
			.where("residentId", "in", residentIds)
			.where((eb) => eb("nameKey", "in", keys).or("mobile", "in", mobiles))
			.orderBy("lastInvitedAt", "desc")
			.orderBy("id", "desc"),
);

export const saveGuests = prepared((sql, { rows }: { rows: GuestRow[] }) =>
	sql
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
		),
);

export async function findGuests(tx: Transaction, ids: string[]): Promise<GuestRow[]> {
	return ids.length === 0 ? [] : findByIds(tx.sql, { ids });
}

async function findCandidates(tx: Transaction, invitations: Invitation[]): Promise<GuestRow[]> {
	if (invitations.length === 0) return [];
	return findAlike(tx.sql, {
		residentIds: invitations.map(({ residentId }) => residentId),
		keys: invitations.map(({ details }) => nameKey(details.guestName)),
		mobiles: invitations.flatMap(({ details }) => details.guestMobile ?? []),
	});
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
		note: null,
		hadOwnPass: true,
		lastVisitAt: null,
		createdAt: now,
	};
}

/**
 * The guest of each invitation, matched or new, as it will be once saved.
 * Each invitation must be another resident's, and those residents must be locked.
 */
export async function matchGuests(
	tx: Transaction,
	invitations: Invitation[],
	now: Instant,
): Promise<GuestRow[]> {
	const candidates = await findCandidates(
		tx,
		invitations.filter(({ guest }) => !guest),
	);
	return invitations.map((invitation) => afterInvitation(invitation, candidates, now));
}
