import { matchGuest, nameKey, type PassDetails } from "@guest-pass/rules";
import { sql } from "kysely";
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
	keys: string[],
): Promise<GuestRow[]> {
	const ids = invitees.flatMap(({ guestId }) => guestId ?? []);
	const mobiles = invitees.flatMap(({ guestMobile }) => guestMobile ?? []);
	return tx.sql
		.selectFrom("guests")
		.selectAll()
		.where("residentId", "=", residentId)
		.where((eb) => eb("id", "in", ids).or("nameKey", "in", keys).or("mobile", "in", mobiles))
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
	const keys = invitees.map(({ guestName }) => nameKey(guestName));
	const candidates = await findCandidates(tx, residentId, invitees, keys);
	const matches = invitees.map(({ guestId }) => {
		const chosen = candidates.find(({ id }) => id === guestId);
		if (guestId !== null && !chosen) throw notFound();
		return chosen;
	});
	const taken = new Set([...takenIds, ...matches.flatMap((guest) => guest?.id ?? [])]);

	for (const needs of ["name and mobile", "name", "either"] as const) {
		invitees.forEach(({ guestName: name, guestMobile: mobile }, index) => {
			if (matches[index]) return;
			const hasName = (guest: GuestRow): boolean => guest.nameKey === keys[index];
			const free = candidates.filter(
				(guest) => (hasName(guest) || (mobile && guest.mobile === mobile)) && !taken.has(guest.id),
			);
			const match = free.length > 0 && matchGuest(free, { name, mobile });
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
	invitation: Invitation,
	saved: GuestRow | undefined,
	now: Instant,
): GuestRow {
	const { guestId, guestName, guestMobile } = invitation;
	const matchedByMobile = !guestId && guestMobile !== null && saved?.mobile === guestMobile;
	const name = !saved || matchedByMobile ? guestName : saved.name;
	return {
		id: saved?.id ?? newId(),
		residentId,
		name,
		nameKey: nameKey(name),
		mobile: guestMobile ?? saved?.mobile ?? null,
		lastTextRequested: guestMobile ? invitation.textRequested : (saved?.lastTextRequested ?? false),
		lastPassTypeId: invitation.passTypeId,
		hadOwnPass: invitation.isOwnReadyPass,
		note: saved?.note ?? null,
		lastInvitedAt: now,
		lastVisitAt: saved?.lastVisitAt ?? null,
		createdAt: saved?.createdAt ?? now,
	};
}

// What an invitation changes in a guest who is already saved.
const ON_INVITATION = {
	name: sql.ref<string>("excluded.name"),
	nameKey: sql.ref<string>("excluded.nameKey"),
	mobile: sql.ref<string | null>("excluded.mobile"),
	lastPassTypeId: sql.ref<string>("excluded.lastPassTypeId"),
	lastTextRequested: sql.ref<boolean>("excluded.lastTextRequested"),
	lastInvitedAt: sql.ref<Instant>("excluded.lastInvitedAt"),
	hadOwnPass: sql<boolean>`guests."hadOwnPass" or excluded."hadOwnPass"`,
};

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
		.onConflict((conflict) => conflict.column("id").doUpdateSet(ON_INVITATION))
		.execute();
	return guests.map(({ id }) => id);
}
