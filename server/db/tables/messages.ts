import type { TextStatus } from "@guest-pass/rules";
import type { Instant, PrimaryKeys } from "./common";

export type PassNews =
	| "approved"
	| "denied"
	| "cancelled"
	| "unanswered"
	| "changeApproved"
	| "changeDenied"
	| "changeUnanswered"
	| "textFailed"
	| "arrived";

/** What each kind of message can be about. */
export interface Topics {
	/** To the guest of a pass. `pass` is the first text of its code to their number. */
	text: "pass" | "passAgain" | "daysChanged" | "cancelled";
	/** To an account, from a roster. */
	invitation: "invitation";
	/** To an account, asked for by someone who is now waiting. */
	link: "invitation" | "reset";
	/** To the resident of a pass. */
	news: PassNews;
	/** To an office account. */
	office: "requests";
	/** To the address that an erased account had. */
	erasure: "done";
}

export type MessageKind = keyof Topics;

/** Names what to send and never holds the content, which is composed at the moment of sending. */
export interface OutboxRow<Kind extends MessageKind = MessageKind> {
	id: string;
	kind: Kind;
	topic: Topics[Kind];
	/** A pass for a text or news, and otherwise an account. */
	subjectId: string;
	/** Set when the news is of the pass's whole party. */
	partyId: string | null;
	/** Only for an erased account, which no longer holds its own. */
	address: string | null;
	attempts: number;
	firstTriedAt: Instant | null;
	/** Whether its sender has been told that it is taking too long. */
	late: boolean;
	dueAt: Instant;
	/** Set while an instance is sending it. */
	leasedUntil: Instant | null;
}

/** A time in which no further mail on one topic goes out for a party or an office account. */
export interface MailPauseRow {
	subjectId: string;
	topic: string;
	/** The mail that began the pause, which may still be tried again within it. */
	messageId: string;
	expiresAt: Instant;
}

/** `delayed` is still being tried. `refused` is the address's fault, and `failed` the server's. */
export type InvitationMailStatus = "queued" | "delayed" | "sent" | "refused" | "failed";

/** What became of the latest invitation that was mailed to an account. */
export interface InvitationMailRow {
	accountId: string;
	status: InvitationMailStatus;
	updatedAt: Instant;
}

/** A pass's record of the texts to its present number. */
export interface TextColumns {
	textStatus: TextStatus;
	textedAt: Instant | null;
	/** `maybe` from the moment a text is queued, since a channel can send one and fail to say so. */
	codeTexted: "no" | "maybe" | "yes";
}

export interface MessageTables {
	outbox: OutboxRow;
	mailPauses: MailPauseRow;
	invitationMails: InvitationMailRow;
}

export const MESSAGE_KEYS: PrimaryKeys<MessageTables> = {
	outbox: ["id"],
	mailPauses: ["subjectId", "topic"],
	invitationMails: ["accountId"],
};
