import type {
	AccountStatus,
	CalendarDate,
	Ending,
	Locale,
	PassStatus,
	PassType,
	TextStatus,
} from "@guest-pass/rules";

/** An ISO 8601 time in UTC with milliseconds, which sorts as text on both engines. */
export type Instant = string;

/** Residents and staff sign in apart, so that one person can be both. */
export type Realm = "resident" | "staff";
export type Role = "resident" | "office" | "gate";

export interface CommunityRow {
	id: string;
	name: string;
	securityPhone: string | null;
	timezone: string;
	country: string;
	maxPassDays: number;
}

export interface AccountRow {
	id: string;
	communityId: string;
	realm: Realm;
	role: Role;
	displayName: string;
	email: string;
	/** Empty for staff. */
	unit: string;
	/** The name and unit, folded for searching. */
	searchKey: string;
	status: AccountStatus;
	locale: Locale;
	passwordHash: string | null;
	/** Raising this voids every sign-in made so far. */
	signInEra: number;
	/** Set once a deletion request has been completed. */
	closedAt: Instant | null;
	createdAt: Instant;
}

/** One generation of a sign-in. A browser's sign-in has no refresh token. */
export interface TokenRow {
	accessHash: string;
	refreshHash: string | null;
	signInId: string;
	accountId: string;
	generation: number;
	refreshed: boolean;
	/** The account's, when this sign-in began. */
	signInEra: number;
	accessExpiresAt: Instant;
	expiresAt: Instant;
}

export interface PasswordLinkRow {
	tokenHash: string;
	accountId: string;
	expiresAt: Instant;
}

export interface KnownAddressRow {
	accountId: string;
	addressHash: string;
	expiresAt: Instant;
}

export interface CounterRow {
	subject: string;
	scope: string;
	count: number;
	expiresAt: Instant;
}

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

/** Ties a row to the request that made it, so that a repeat of that request makes no other. */
export interface IdempotencyColumns {
	idempotencyKey: string | null;
	requestHash: string | null;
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

export interface EntryRow extends IdempotencyColumns {
	id: string;
	communityId: string;
	passId: string;
	staffId: string;
	createdAt: Instant;
}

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

export interface DeletionRequestRow {
	id: string;
	communityId: string;
	residentId: string;
	status: "open" | "done";
	createdAt: Instant;
}

export interface Tables {
	communities: CommunityRow;
	passTypes: PassType;
	accounts: AccountRow;
	tokens: TokenRow;
	passwordLinks: PasswordLinkRow;
	knownAddresses: KnownAddressRow;
	counters: CounterRow;
	guests: GuestRow;
	passes: PassRow;
	entries: EntryRow;
	outbox: OutboxRow;
	deletionRequests: DeletionRequestRow;
}
