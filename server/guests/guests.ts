import { DAY_MS, type Guest } from "@guest-pass/rules";
import { lockAccount } from "../accounts/accounts";
import { instant } from "../core/clock";
import type { Caller, Context } from "../core/context";
import { notFound } from "../core/problem";
import type { Transaction } from "../db/database";
import type { Instant } from "../db/tables";

const RECENT_MS = 90 * DAY_MS;

export async function listGuests({ db, clock }: Context, { account }: Caller): Promise<Guest[]> {
	const guests = await db.sql
		.selectFrom("guests")
		.selectAll()
		.where("residentId", "=", account.id)
		.orderBy("lastInvitedAt", "desc")
		.orderBy("id", "desc")
		.execute();
	const invites = await db.sql
		.selectFrom("passes")
		.select((eb) => ["guestId", eb.fn.countAll<number>().as("count")])
		.where("residentId", "=", account.id)
		.where("createdAt", ">", instant(clock() - RECENT_MS))
		.groupBy("guestId")
		.execute();
	const counts = new Map(invites.map(({ guestId, count }) => [guestId, count]));
	return guests.map((guest) => ({
		...guest,
		recentVisits: 0,
		suggested: true,
		recentInvites: counts.get(guest.id) ?? 0,
	}));
}

export function deleteGuest({ db }: Context, { account }: Caller, id: string): Promise<void> {
	return db.transact(async (tx) => {
		// Without the lock, a pass being made for this guest would save them back.
		await lockAccount(tx, account.id);
		await tx.sql
			.deleteFrom("guests")
			.where("id", "=", id)
			.where("residentId", "=", account.id)
			.returning("id")
			.executeTakeFirstOrThrow(notFound);
	});
}

export async function recordVisit(
	tx: Transaction,
	id: string,
	lastVisitAt: Instant,
): Promise<void> {
	await tx.sql.updateTable("guests").set({ lastVisitAt }).where("id", "=", id).execute();
}
