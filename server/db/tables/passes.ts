import type { CalendarDate, Ending, PassStatus, TextStatus } from "@guest-pass/rules";
import type { IdempotencyColumns, Instant, PrimaryKeys } from "./common";

export interface GuestRow {
	id: string;
	residentId: string;
	name: string;
	nameKey: string;
	mobile: string | null;
	lastPassTypeId: string;
	lastTextRequested: boolean;
	lastInvitedAt: Instant;
	lastVisitAt: Instant | null;
	createdAt: Instant;
}

export interface PassRow extends IdempotencyColumns {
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
	note: string | null;
	/** Stays after the pass ends, so that the gate can say why and no other pass gets it. */
	code: string | null;
	linkToken: string | null;
	status: PassStatus;
	denyReason: string | null;
	endedAs: Ending | null;
	decidedBy: string | null;
	textRequested: boolean;
	textStatus: TextStatus;
	entryCount: number;
	lastEntryAt: Instant | null;
	usedAt: Instant | null;
	gateDate: CalendarDate | null;
	dismissed: boolean;
	/** The last day on which the app holds this pass, as upcoming or as a notice. */
	listedUntil: CalendarDate | null;
	version: number;
	createdAt: Instant;
	updatedAt: Instant;
}

export interface PassTables {
	guests: GuestRow;
	passes: PassRow;
}

export const PASS_KEYS: PrimaryKeys<PassTables> = {
	guests: ["id"],
	passes: ["id"],
};
