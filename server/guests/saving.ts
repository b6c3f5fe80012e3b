import { matchGuest, nameKey, type PassDetails } from "@guest-pass/rules";
import { newId } from "../core/ids";
import { notFound } from "../core/problem";
import type { Transaction } from "../db/database";
import type { GuestRow, Instant } from "../db/tables";

/** `guestId` is set when the resident chose a saved guest, so that no other can be matched. */
type Invitee = Pick<PassDetails, "guestId" | "guestName" | "guestMobile">;

export interface Invitation extends Invitee {
	passTypeId: string;
	textRequested: boolean;
	isOwnReadyPass: boolean;
}

/** The saved guests whom these invitees could be, the one invited last first. */
function findCandidates(
	tx: Transaction,
	residentId: string,
	invitees: Invitee[],
): Promise<GuestRow[]> {
	return tx.sql
		.selectFrom("guests")
		.selectAll()
		.where("residentId", "=", residentId)
		.where((eb) =>
			eb.or([
				eb(
					"id",
					"in",
					invitees.flatMap(({ guestId }) => guestId ?? []),
				),
				eb(
					"nameKey",
					"in",
					invitees.map(({ guestName }) => nameKey(guestName)),
				),
				eb(
					"mobile",
					"in",
					invitees.flatMap(({ guestMobile }) => guestMobile ?? []),
				),
			]),
		)
		.orderBy("lastInvitedAt", "desc")
		.orderBy("id", "desc")
		.execute();
}

/**
 * The saved guest of each invitee, where there is one. No two get the same guest, and none gets one
 * of `takenIds`. Surer matches go first, so that a couple on one mobile do not swap records.
 */
export async function matchGuests(
	tx: Transaction,
	residentId: string,
	invitees: Invitee[],
	takenIds: string[] = [],
): Promise<(GuestRow | undefined)[]> {
	const candidates = await findCandidates(tx, residentId, invitees);
	const matches = invitees.map(({ guestId }) => {
		const chosen = candidates.find(({ id }) => id === guestId);
		if (guestId !== null && !chosen) throw notFound();
		return chosen;
	});
	const taken = new Set([...takenIds, ...matches.flatMap((guest) => guest?.id ?? [])]);
	const keys = invitees.map(({ guestName }) => nameKey(guestName));

	for (const needs of ["name and mobile", "name", "either"] as const) {
		invitees.forEach(({ guestName: name, guestMobile: mobile }, index) => {
			if (matches[index]) return;
			const hasName = (guest: GuestRow): boolean => guest.nameKey === keys[index];
			const free = candidates.filter(
				(guest) => (hasName(guest) || (mobile && guest.mobile === mobile)) && !taken.has(guest.id),
			);
			const match = matchGuest(free, { name, mobile });
			if (!match || (needs !== "either" && !hasName(match))) return;
			if (needs === "name and mobile" && match.mobile !== mobile) return;
			matches[index] = match;
			taken.add(match.id);
		});
	}
	return matches;
}

function afterInvitation(
	residentId: string,
	{ guestId, guestName, guestMobile, ...invitation }: Invitation,
	saved: GuestRow | undefined,
	now: Instant,
): GuestRow {
	const matchedByMobile = !guestId && guestMobile !== null && saved?.mobile === guestMobile;
	const name = !saved || matchedByMobile ? guestName : saved.name;
	return {
		...(saved ?? { id: newId(), residentId, note: null, lastVisitAt: null, createdAt: now }),
		name,
		nameKey: nameKey(name),
		mobile: guestMobile ?? saved?.mobile ?? null,
		lastTextRequested: guestMobile ? invitation.textRequested : (saved?.lastTextRequested ?? false),
		lastPassTypeId: invitation.passTypeId,
		hadOwnPass: invitation.isOwnReadyPass,
		lastInvitedAt: now,
	};
}

/** Saves or updates the guest of each invitation, and gives their ids. The resident must be locked. */
export async function saveInvitedGuests(
	tx: Transaction,
	residentId: string,
	invitations: Invitation[],
	now: Instant,
	takenIds?: string[],
): Promise<string[]> {
	const matches = await matchGuests(tx, residentId, invitations, takenIds);
	const guests = invitations.map((invitation, index) =>
		afterInvitation(residentId, invitation, matches[index], now),
	);
	await tx.sql
		.insertInto("guests")
		.values(guests)
		.onConflict((conflict) =>
			conflict.column("id").doUpdateSet(({ ref, or }) => ({
				name: ref("excluded.name"),
				nameKey: ref("excluded.nameKey"),
				mobile: ref("excluded.mobile"),
				lastPassTypeId: ref("excluded.lastPassTypeId"),
				lastTextRequested: ref("excluded.lastTextRequested"),
				hadOwnPass: or([ref("guests.hadOwnPass"), ref("excluded.hadOwnPass")]).$castTo<boolean>(),
				lastInvitedAt: ref("excluded.lastInvitedAt"),
			})),
		)
		.execute();
	return guests.map(({ id }) => id);
}
