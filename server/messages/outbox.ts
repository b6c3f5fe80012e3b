import { instant } from "../core/clock";
import { newId } from "../core/ids";
import type { Transaction } from "../db/database";
import type { Sql } from "../db/engine";
import type { MessageKind, OutboxRow } from "../db/tables";

export function outboxTopic(kind: MessageKind): string {
	return `outbox:${kind}`;
}

/** Queues a message for each subject. They exist if, and only if, the transaction commits. */
export async function enqueue(
	tx: Transaction,
	kind: MessageKind,
	subjectIds: string[],
	nowMs: number,
): Promise<void> {
	if (subjectIds.length === 0) return;
	const dueAt = instant(nowMs);
	await tx.sql
		.insertInto("outbox")
		.values(subjectIds.map((subjectId) => ({ id: newId(), kind, subjectId, attempts: 0, dueAt })))
		.execute();
	tx.signal(outboxTopic(kind));
}

interface Claim {
	kind: MessageKind;
	count: number;
	nowMs: number;
	leaseMs: number;
}

/** Takes due messages by moving their due time on. If this process dies, they fall due again. */
export function claim(sql: Sql, { kind, count, nowMs, leaseMs }: Claim): Promise<OutboxRow[]> {
	const now = instant(nowMs);
	const due = sql
		.selectFrom("outbox")
		.select("id")
		.where("kind", "=", kind)
		.where("dueAt", "<=", now)
		.orderBy("dueAt")
		.limit(count)
		.forUpdate()
		.skipLocked();
	return sql
		.updateTable("outbox")
		.set((eb) => ({
			dueAt: instant(nowMs + leaseMs),
			attempts: eb("attempts", "+", 1),
			firstTriedAt: eb.fn.coalesce("firstTriedAt", eb.val(now)),
		}))
		.where("id", "in", due)
		.where("dueAt", "<=", now)
		.returningAll()
		.execute();
}

export async function postpone(sql: Sql, id: string, untilMs: number): Promise<void> {
	await sql
		.updateTable("outbox")
		.set({ dueAt: instant(untilMs) })
		.where("id", "=", id)
		.execute();
}

/** Whether the message was still there to remove. */
export async function remove(sql: Sql, id: string): Promise<boolean> {
	const { numDeletedRows } = await sql.deleteFrom("outbox").where("id", "=", id).executeTakeFirst();
	return numDeletedRows > 0;
}
