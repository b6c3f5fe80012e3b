import type { Context } from "../core/context";
import type { Transaction } from "../db/database";
import type { MessageKind, OutboxRow } from "../db/tables";

/**
 * What became of a message. It is `dropped` when it no longer needs sending, `late` after a minute
 * of tries that still go on, `refused` when no try could help, and `failed` when they ran out.
 */
export type Outcome = "sent" | "dropped" | "late" | "refused" | "failed";

export type SendResult = "sent" | "dropped" | { notBeforeMs: number };

/** How one kind of message is composed and sent. */
export interface Delivery<Kind extends MessageKind> {
	kind: Kind;
	atOnce: number;
	timeoutMs: number;
	retryForMs: number;
	longestPauseMs: number;
	send(context: Context, message: OutboxRow<Kind>, giveUp: AbortSignal): Promise<SendResult>;
	/** Locks the subject before the message's own row, in the order of those who queue for it. */
	lock?(tx: Transaction, subjectId: string): Promise<unknown>;
	/** Runs in the transaction that removes the message or marks it late, unless it was withdrawn. */
	record?(
		context: Context,
		tx: Transaction,
		message: OutboxRow<Kind>,
		outcome: Outcome,
	): Promise<void>;
}

/** The receiver has asked for no further try until this long has passed. */
export class TryLater extends Error {
	constructor(
		message: string,
		readonly afterMs: number,
	) {
		super(message);
	}
}
