import { type Kysely, type RawBuilder, sql } from "kysely";

export async function createTables<Tables>(
	db: Kysely<Tables>,
	text: RawBuilder<unknown>,
): Promise<void> {
	const statements = [
		sql`create table communities (
			id ${text} not null primary key,
			name ${text} not null,
			"securityPhone" ${text},
			timezone ${text} not null,
			country ${text} not null,
			"maxPassDays" integer not null
		)`,

		sql`create table "passTypes" (
			id ${text} not null primary key,
			"communityId" ${text} not null references communities,
			label ${text} not null,
			"multiDay" boolean not null,
			"requiresApproval" boolean not null,
			active boolean not null
		)`,
		sql`create index "passTypesByCommunity" on "passTypes" ("communityId")`,

		sql`create table accounts (
			id ${text} not null primary key,
			"communityId" ${text} not null references communities,
			realm ${text} not null check (realm in ('resident', 'staff')),
			role ${text} not null check (role in ('resident', 'office', 'gate')),
			"displayName" ${text} not null,
			email ${text} not null,
			unit ${text} not null,
			"searchKey" ${text} not null,
			status ${text} not null check (status in ('invited', 'active', 'deactivated')),
			locale ${text} not null,
			"passwordHash" ${text},
			"signInEra" integer not null,
			"closedAt" ${text},
			"createdAt" ${text} not null
		)`,
		sql`create unique index "accountsHoldingEmail" on accounts (email, realm)
			where status <> 'deactivated'`,
		sql`create index "accountsByEmail" on accounts (email)`,
		sql`create index "accountsByName" on accounts ("communityId", realm, "searchKey", id)`,

		sql`create table tokens (
			"accessHash" ${text} not null primary key,
			"refreshHash" ${text} unique,
			"signInId" ${text} not null,
			"accountId" ${text} not null references accounts,
			generation integer not null,
			refreshed boolean not null,
			"signInEra" integer not null,
			"accessExpiresAt" ${text} not null,
			"expiresAt" ${text} not null
		)`,
		sql`create index "tokensBySignIn" on tokens ("accountId", "signInId", generation)`,
		sql`create index "tokensByExpiry" on tokens ("expiresAt")`,

		sql`create table "passwordLinks" (
			"tokenHash" ${text} not null primary key,
			"accountId" ${text} not null references accounts,
			"expiresAt" ${text} not null
		)`,
		sql`create index "passwordLinksByAccount" on "passwordLinks" ("accountId")`,

		sql`create table "knownAddresses" (
			"accountId" ${text} not null references accounts,
			"addressHash" ${text} not null,
			"expiresAt" ${text} not null,
			primary key ("accountId", "addressHash")
		)`,

		sql`create table counters (
			subject ${text} not null,
			scope ${text} not null,
			count integer not null,
			"expiresAt" ${text} not null,
			primary key (subject, scope)
		)`,

		sql`create table guests (
			id ${text} not null primary key,
			"residentId" ${text} not null references accounts,
			name ${text} not null,
			"nameKey" ${text} not null,
			mobile ${text},
			"lastPassTypeId" ${text} not null,
			"lastTextRequested" boolean not null,
			"lastInvitedAt" ${text} not null,
			"lastVisitAt" ${text},
			"createdAt" ${text} not null
		)`,
		sql`create index "guestsByResident" on guests ("residentId")`,

		sql`create table passes (
			id ${text} not null primary key,
			"communityId" ${text} not null references communities,
			"residentId" ${text} not null references accounts,
			"guestId" ${text} not null,
			"guestName" ${text} not null,
			"searchKey" ${text} not null,
			"guestMobile" ${text},
			"passTypeId" ${text} not null references "passTypes",
			"multiDay" boolean not null,
			"startDate" ${text} not null,
			"endDate" ${text} not null check ("endDate" >= "startDate"),
			note ${text},
			code ${text} unique,
			"linkToken" ${text} unique,
			status ${text} not null
				check (status in ('pending', 'ready', 'denied', 'cancelled', 'used', 'expired')),
			"denyReason" ${text},
			"endedAs" ${text},
			"decidedBy" ${text} references accounts,
			"textRequested" boolean not null,
			"textStatus" ${text} not null,
			"entryCount" integer not null,
			"lastEntryAt" ${text},
			"usedAt" ${text},
			"gateDate" ${text},
			dismissed boolean not null,
			"listedUntil" ${text},
			"idempotencyKey" ${text},
			"requestHash" ${text},
			version integer not null,
			"createdAt" ${text} not null,
			"updatedAt" ${text} not null,
			unique ("idempotencyKey", "residentId"),
			check (status <> 'ready' or code is not null)
		)`,
		sql`create index "passesListed" on passes ("residentId", "listedUntil")
			where "listedUntil" is not null`,
		// Pages break ties by id. In these two, sorting the few ties costs less than storing every id.
		sql`create index "passesByStatus" on passes ("communityId", status, "createdAt")`,
		sql`create index "passesByResident" on passes ("residentId", "createdAt")`,

		sql`create table entries (
			id ${text} not null primary key,
			"communityId" ${text} not null references communities,
			"passId" ${text} not null references passes,
			"staffId" ${text} not null references accounts,
			"idempotencyKey" ${text},
			"requestHash" ${text},
			"createdAt" ${text} not null,
			unique ("idempotencyKey", "staffId")
		)`,
		sql`create index "entriesByCommunity" on entries ("communityId", "createdAt", id)`,

		sql`create table outbox (
			id ${text} not null primary key,
			kind ${text} not null,
			"subjectId" ${text} not null,
			attempts integer not null,
			"firstTriedAt" ${text},
			"dueAt" ${text} not null
		)`,
		sql`create index "outboxByDue" on outbox (kind, "dueAt")`,

		sql`create table "deletionRequests" (
			id ${text} not null primary key,
			"communityId" ${text} not null references communities,
			"residentId" ${text} not null unique references accounts,
			status ${text} not null check (status in ('open', 'done')),
			"createdAt" ${text} not null
		)`,
		sql`create index "deletionRequestsByCommunity"
			on "deletionRequests" ("communityId", "createdAt", id)`,
	];
	for (const statement of statements) await statement.execute(db);
}
