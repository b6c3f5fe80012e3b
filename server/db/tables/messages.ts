import type { Instant, PrimaryKeys } from "./common";

export type MessageKind = "text" | "invitation" | "link";

/** Names what to send and never holds the content, which is composed at the moment of sending. */
export interface OutboxRow {
	id: string;
	kind: MessageKind;
	/** A pass for a text, an account for a mail. */
	subjectId: string;
	attempts: number;
	firstTriedAt: Instant | null;
	dueAt: Instant;
}

export interface MessageTables {
	outbox: OutboxRow;
}

export const MESSAGE_KEYS: PrimaryKeys<MessageTables> = {
	outbox: ["id"],
};
