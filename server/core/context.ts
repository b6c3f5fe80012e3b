import type { CalendarDate } from "@guest-pass/rules";
import type { Logger } from "pino";
import type { Database } from "../db/database";
import type { AccountRow, CommunityRow } from "../db/tables";
import { type Clock, dayIn } from "./clock";

export interface Text {
	/** The same for every try at one message. */
	id: string;
	to: string;
	body: string;
}

export interface Mail {
	/** The same for every try at one message. */
	id: string;
	to: string;
	subject: string;
	body: string;
}

/** Delivers a message or throws. Any error but `Undeliverable` is worth another try. */
export type Channel<Message> = (message: Message, giveUp: AbortSignal) => Promise<void>;

export class Undeliverable extends Error {}

export interface Channels {
	text: Channel<Text> | null;
	mail: Channel<Mail> | null;
}

/** All that an operation needs from outside. */
export interface Context {
	db: Database;
	clock: Clock;
	log: Logger;
	/** Where people reach this server, with no slash at the end. */
	publicUrl: string;
	channels: Channels;
	drawCode(): string;
	/** Aborted when the server begins to stop. */
	stopping: AbortSignal;
}

export type Account = Pick<
	AccountRow,
	| "id"
	| "communityId"
	| "role"
	| "displayName"
	| "email"
	| "unit"
	| "status"
	| "locale"
	| "localeChosen"
	| "mailUpdates"
	| "mailArrivals"
	| "mailRequests"
	| "revision"
>;

/** Who is asking, as read from the database for this request. */
export interface Caller {
	account: Account;
	community: CommunityRow;
}

export function todayIn(community: Pick<CommunityRow, "timezone">, nowMs: number): CalendarDate {
	return dayIn(community.timezone, nowMs).today;
}
