import type { AccountStatus, Locale, PassType } from "@guest-pass/rules";
import type { Instant, PrimaryKeys } from "./common";

/** Residents and staff sign in apart, so that one person can be both. */
export type Realm = "resident" | "staff";
export type Role = "resident" | "office" | "gate";

export interface CommunityRow {
	id: string;
	name: string;
	securityPhone: string | null;
	officePhone: string | null;
	officeHours: string | null;
	directions: string | null;
	timezone: string;
	/** For a few days after a change of zone, a pass expires only once it has ended here too. */
	formerTimezone: string | null;
	formerTimezoneUntil: Instant | null;
	country: string;
	maxPassDays: number;
	/** Rises with each change to the settings or the pass types. */
	revision: number;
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
	/** Whether the resident picked `locale` themselves. */
	localeChosen: boolean;
	/** For a resident: mail about decisions, lapsed requests and failed texts. */
	mailUpdates: boolean;
	/** For a resident: mail about a guest's first entry of the day. */
	mailArrivals: boolean;
	/** For the office: mail about waiting requests. */
	mailRequests: boolean;
	/** Rises with each change to the account, its deletion request or its saved guests. */
	revision: number;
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
	usableUntil: Instant;
	/** Once the link has set a password: until when that request may be sent again. */
	repeatableUntil: Instant | null;
	/** When the row is deleted. */
	expiresAt: Instant;
}

/** A browser or an app in which the account has signed in. */
export interface KnownDeviceRow {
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

export interface DeletionRequestRow {
	id: string;
	communityId: string;
	residentId: string;
	status: "open" | "done";
	createdAt: Instant;
}

export interface AccountTables {
	communities: CommunityRow;
	passTypes: PassType;
	accounts: AccountRow;
	tokens: TokenRow;
	passwordLinks: PasswordLinkRow;
	knownDevices: KnownDeviceRow;
	knownAddresses: KnownAddressRow;
	counters: CounterRow;
	deletionRequests: DeletionRequestRow;
}

export const ACCOUNT_KEYS: PrimaryKeys<AccountTables> = {
	communities: ["id"],
	passTypes: ["id"],
	accounts: ["id"],
	tokens: ["accessHash"],
	passwordLinks: ["tokenHash"],
	knownDevices: ["tokenHash", "accountId"],
	knownAddresses: ["accountId", "addressHash"],
	counters: ["subject", "scope"],
	deletionRequests: ["id"],
};
