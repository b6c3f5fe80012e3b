import { instant, SECOND_MS } from "../core/clock";
import type { Sql } from "../db/engine";
import type { MessageKind, OutboxRow } from "../db/tables";

/** How long a message stays with an instance that has stopped renewing its lease. */
export const LEASE_MS = 15 * SECOND_MS;

interface Claim<Kind> {
	kind: Kind;
	count: number;
	/** The messages that this instance is sending already. */
	except: string[];
	nowMs: number;
}

/** Leases the messages that have been due longest. If this process dies, they fall due again. */
export function claim<Kind extends MessageKind>(
	sql: Sql,
	{ kind, count, except, nowMs }: Claim<Kind>,
): Promise<OutboxRow<Kind>[]> {
	const now = instant(nowMs);
	const due = sql
		.selectFrom("outbox")
		.select("id")
		.where("kind", "=", kind)
		.where("dueAt", "<=", now)
		.where((eb) => eb("leasedUntil", "is", null).or("leasedUntil", "<=", now))
		.where("id", "not in", except)
		.orderBy("dueAt")
		.limit(count)
		.forUpdate()
		.skipLocked();
	return sql
		.updateTable("outbox")
		.set((eb) => ({
			leasedUntil: instant(nowMs + LEASE_MS),
			attempts: eb("attempts", "+", 1),
			firstTriedAt: eb.fn.coalesce("firstTriedAt", eb.val(now)),
		}))
		.where("id", "in", due)
		.returningAll()
		.$castTo<OutboxRow<Kind>>()
		.execute();
}

export async function renew(sql: Sql, ids: string[], nowMs: number): Promise<void> {
	await sql
		.updateTable("outbox")
		.set({ leasedUntil: instant(nowMs + LEASE_MS) })
		.where("id", "in", ids)
		.where("leasedUntil", "is not", null)
		.execute();
}

export async function postpone(sql: Sql, id: string, untilMs: number): Promise<void> {
	await sql
		.updateTable("outbox")
		.set({ dueAt: instant(untilMs), leasedUntil: null })
		.where("id", "=", id)
		.execute();
}

/** Whether the message was still there to remove. */
export async function remove(sql: Sql, id: string): Promise<boolean> {
	const { numDeletedRows } = await sql.deleteFrom("outbox").where("id", "=", id).executeTakeFirst();
	return numDeletedRows > 0;
}

/** Some messages that were first tried by the given time, and are not yet marked late. */
export function findLate<Kind extends MessageKind>(
	sql: Sql,
	kind: Kind,
	triedByMs: number,
): Promise<OutboxRow<Kind>[]> {
	return sql
		.selectFrom("outbox")
		.selectAll()
		.where("kind", "=", kind)
		.where("late", "=", false)
		.where("firstTriedAt", "<=", instant(triedByMs))
		.limit(100)
		.$castTo<OutboxRow<Kind>>()
		.execute();
}

/** Whether the message was still there to mark. */
export async function markLate(sql: Sql, id: string): Promise<boolean> {
	const { numUpdatedRows } = await sql
		.updateTable("outbox")
		.set({ late: true })
		.where("id", "=", id)
		.where("late", "=", false)
		.executeTakeFirst();
	return numUpdatedRows > 0;
}
