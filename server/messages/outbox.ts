import { instant } from "../core/clock";
import { newId } from "../core/ids";
import type { Transaction } from "../db/database";
import type { MessageKind, OutboxRow, Topics } from "../db/tables";

export interface NewMessage<Kind extends MessageKind> {
	topic: Topics[Kind];
	subjectId: string;
	partyId?: string | null;
	address?: string;
}

export function outboxSignal(kind: MessageKind): string {
	return `outbox:${kind}`;
}

/** Queues messages. They exist if, and only if, the transaction commits. */
export async function addToOutbox<Kind extends MessageKind>(
	tx: Transaction,
	kind: Kind,
	messages: NewMessage<Kind>[],
	nowMs: number,
): Promise<void> {
	if (messages.length === 0) return;
	const dueAt = instant(nowMs);
	const rows = messages.map(({ topic, subjectId, partyId = null, address = null }): OutboxRow => ({
		id: newId(),
		kind,
		topic,
		subjectId,
		partyId,
		address,
		attempts: 0,
		firstTriedAt: null,
		late: false,
		dueAt,
		leasedUntil: null,
	}));
	await tx.sql.insertInto("outbox").values(rows).execute();
	tx.signal(outboxSignal(kind));
}
