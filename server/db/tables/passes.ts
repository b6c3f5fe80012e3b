import type { CalendarDate, Ending, PassStatus, Update } from "@guest-pass/rules";
import type { IdempotencyColumns, Instant, PrimaryKeys } from "./common";
import type { TextColumns } from "./messages";

export interface GuestRow {
	id: string;
	residentId: string;
	name: string;
	nameKey: string;
	mobile: string | null;
	note: string | null;
	/** Whether a pass of theirs outside a party has ever been ready. */
	hadOwnPass: boolean;
	lastPassTypeId: string;
	lastTextRequested: boolean;
	lastInvitedAt: Instant;
	lastVisitAt: Instant | null;
	createdAt: Instant;
}

/** What a guest who is added to the party gets. */
export interface PartyRow {
	id: string;
	communityId: string;
	residentId: string;
	name: string | null;
	passTypeId: string;
	startDate: CalendarDate;
	endDate: CalendarDate;
	note: string | null;
	textRequested: boolean;
	createdAt: Instant;
}

export const DECISIONS = [
	"approved",
	"denied",
	"cancelled",
	"change_approved",
	"change_denied",
] as const;

export interface PassRow extends IdempotencyColumns, TextColumns {
	id: string;
	communityId: string;
	residentId: string;
	/** May name a guest who has since been deleted. */
	guestId: string;
	guestName: string;
	searchKey: string;
	guestMobile: string | null;
	passTypeId: string;
	multiDay: boolean;
	startDate: CalendarDate;
	endDate: CalendarDate;
	/** One digit a day, as in "135". */
	weekdays: string | null;
	note: string | null;
	partyId: string | null;
	partyName: string | null;
	/** Stays after the pass ends, so that the gate can say why and no other pass gets it. */
	code: string | null;
	linkToken: string | null;
	status: PassStatus;
	denyReason: string | null;
	endedAs: Ending | null;
	update: Update | null;
	/** A `PendingChange`, as JSON. */
	pendingChange: string | null;
	changeRequestedAt: Instant | null;
	changeDenyReason: string | null;
	/** The office's latest. */
	decision: (typeof DECISIONS)[number] | null;
	decidedBy: string | null;
	decidedAt: Instant | null;
	textRequested: boolean;
	entryCount: number;
	lastEntryAt: Instant | null;
	usedAt: Instant | null;
	gateDate: CalendarDate | null;
	dismissed: boolean;
	noticeVersion: number;
	renewalDismissed: boolean;
	/** The last day on which the app holds this pass, as upcoming or as a notice. */
	listedUntil: CalendarDate | null;
	version: number;
	createdAt: Instant;
	updatedAt: Instant;
}

/** A resident's idempotency key, other than one that made a single pass, which holds its own. */
export interface RequestKeyRow {
	residentId: string;
	idempotencyKey: string;
	/** This and `passId` are null for a key that was voided before its request arrived. */
	requestHash: string | null;
	passId: string | null;
	/** Set when the request was for a whole party, of which `passId` is then one pass. */
	partyId: string | null;
}

export interface PassTables {
	guests: GuestRow;
	parties: PartyRow;
	passes: PassRow;
	requestKeys: RequestKeyRow;
}

export const PASS_KEYS: PrimaryKeys<PassTables> = {
	guests: ["id"],
	parties: ["id"],
	passes: ["id"],
	requestKeys: ["residentId", "idempotencyKey"],
};
