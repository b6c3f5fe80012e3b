import { checkGuestEdit, DAY_MS, type Guest, type GuestEdit, nameKey } from "@guest-pass/rules";
import { raiseAccountRevision } from "../accounts/accounts";
import { listPassTypes } from "../communities/pass-types";
import { instant } from "../core/clock";
import type { Caller, Context } from "../core/context";
import { notFound, checkedValue } from "../core/problem";
import type { Transaction } from "../db/database";
import type { Sql } from "../db/engine";
import type { GuestRow, Instant } from "../db/tables";

const RECENT_MS = 90 * DAY_MS;

async function guestViews(
	sql: Sql,
	residentId: string,
	guests: GuestRow[],
	nowMs: number,
): Promise<Guest[]> {
	const recent = await sql
		.selectFrom("passes")
		.select(({ fn }) => [
			"guestId",
			fn.countAll<number>().as("invites"),
			fn.count<number>("lastEntryAt").as("visits"),
		])
		.where("residentId", "=", residentId)
		.where("createdAt", ">", instant(nowMs - RECENT_MS))
		.groupBy("guestId")
		.execute();
	const counts = new Map(recent.map((row) => [row.guestId, row]));
	return guests.map((guest) => {
		const { invites = 0, visits = 0 } = counts.get(guest.id) ?? {};
		const suggested = guest.hadOwnPass || visits > 1;
		return { ...guest, recentInvites: invites, recentVisits: visits, suggested };
	});
}

export async function listGuests({ db, clock }: Context, { account }: Caller): Promise<Guest[]> {
	const guests = await db.sql
		.selectFrom("guests")
		.selectAll()
		.where("residentId", "=", account.id)
		.orderBy("lastInvitedAt", "desc")
		.orderBy("id", "desc")
		.execute();
	return guestViews(db.sql, account.id, guests, clock());
}

export function readOwnGuest(tx: Transaction, residentId: string, id: string): Promise<GuestRow> {
	return tx.sql
		.selectFrom("guests")
		.selectAll()
		.where("id", "=", id)
		.where("residentId", "=", residentId)
		.executeTakeFirstOrThrow(notFound);
}

/** Raising the revision tells the resident's other phones. Its lock keeps a new pass from saving the guest back. */
async function lockOwnGuest(tx: Transaction, residentId: string, id: string): Promise<GuestRow> {
	await raiseAccountRevision(tx, residentId);
	return readOwnGuest(tx, residentId, id);
}

export function editGuest(
	{ db, clock }: Context,
	{ account, community }: Caller,
	id: string,
	edit: GuestEdit,
): Promise<Guest> {
	return db.transact(async (tx) => {
		const guest = await lockOwnGuest(tx, account.id, id);
		const passTypes = await listPassTypes(tx.sql, community.id);
		const checked = checkedValue(checkGuestEdit(guest, edit, { ...community, passTypes }));
		const lastPassTypeId = checked.lastPassTypeId ?? guest.lastPassTypeId;
		const changes = { ...checked, lastPassTypeId, nameKey: nameKey(checked.name) };
		await tx.sql.updateTable("guests").set(changes).where("id", "=", id).execute();
		const [edited] = await guestViews(tx.sql, account.id, [{ ...guest, ...changes }], clock());
		return edited!;
	});
}

export function deleteGuest({ db }: Context, { account }: Caller, id: string): Promise<void> {
	return db.transact(async (tx) => {
		await lockOwnGuest(tx, account.id, id);
		await tx.sql.deleteFrom("guests").where("id", "=", id).execute();
	});
}

export async function recordVisit(
	tx: Transaction,
	id: string,
	lastVisitAt: Instant,
): Promise<void> {
	await tx.sql.updateTable("guests").set({ lastVisitAt }).where("id", "=", id).execute();
}

export async function recordOwnPass(tx: Transaction, id: string): Promise<void> {
	await tx.sql.updateTable("guests").set({ hadOwnPass: true }).where("id", "=", id).execute();
}
