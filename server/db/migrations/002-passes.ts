import { searchKey } from "@guest-pass/rules";
import { type RawBuilder, sql } from "kysely";
import type { Sql } from "../engine";
import type { Migration } from "./migration";

const KEYS_AT_A_TIME = 1000;

/** Search keys now also drop punctuation and letter variants. Few change, and only those are written. */
async function renewSearchKeys(
	db: Sql,
	text: RawBuilder<unknown>,
	table: "passes" | "accounts",
): Promise<void> {
	const stored = await db.selectFrom(table).select("searchKey").distinct().execute();
	const changed = stored.flatMap(({ searchKey: before }) => {
		// A tab parts an account's name from its unit.
		const after = before.split("\t").map(searchKey).join("\t");
		return after === before ? [] : sql`(${before}, ${after})`;
	});
	if (changed.length === 0) return;

	await sql`create table renewed (stored ${text} primary key, fresh ${text})`.execute(db);
	for (let first = 0; first < changed.length; first += KEYS_AT_A_TIME) {
		const rows = sql.join(changed.slice(first, first + KEYS_AT_A_TIME));
		await sql`insert into renewed values ${rows}`.execute(db);
	}
	await sql`update ${sql.id(table)} set "searchKey" = renewed.fresh
		from renewed where renewed.stored = "searchKey"`.execute(db);
	await sql`drop table renewed`.execute(db);
}

export const extendPasses: Migration = async (db, text) => {
	const statements = [
		sql`create table parties (
			id ${text} not null primary key,
			"communityId" ${text} not null references communities,
			"residentId" ${text} not null references accounts,
			name ${text},
			"passTypeId" ${text} not null references "passTypes",
			"startDate" ${text} not null,
			"endDate" ${text} not null,
			note ${text},
			"textRequested" boolean not null,
			"createdAt" ${text} not null
		)`,
		sql`create index "partiesByResident" on parties ("residentId")`,

		sql`alter table passes add column weekdays ${text}`,
		sql`alter table passes add column "partyId" ${text}`,
		sql`alter table passes add column "partyName" ${text}`,
		sql`alter table passes add column "update" ${text}`,
		sql`alter table passes add column "pendingChange" ${text}`,
		sql`alter table passes add column "changeRequestedAt" ${text}`,
		sql`alter table passes add column "changeDenyReason" ${text}`,
		sql`alter table passes add column decision ${text}`,
		sql`alter table passes add column "decidedAt" ${text}`,
		sql`alter table passes add column "noticeVersion" integer not null default 0`,
		sql`alter table passes add column "renewalDismissed" boolean not null default false`,
		sql`update passes set decision = case "endedAs"
			when 'denied' then 'denied' when 'cancelled_by_office' then 'cancelled' else 'approved'
		end where "decidedBy" is not null`,
		// With the guest in it, this also counts a guest's passes without reading any.
		sql`create index "passesByVisit" on passes ("residentId", "startDate", "guestId")`,
		sql`create index "passesByParty" on passes ("partyId") where "partyId" is not null`,
		sql`create index "passesWithChanges" on passes ("communityId")
			where "pendingChange" is not null`,

		sql`alter table guests add column note ${text}`,
		sql`alter table guests add column "hadOwnPass" boolean not null default true`,
		// A pass has a code from the moment that it is ready.
		sql`update guests set "hadOwnPass" = false where id in (
			select "guestId" from passes group by "guestId" having count(code) = 0
		)`,

		sql`create table "requestKeys" (
			"residentId" ${text} not null references accounts,
			"idempotencyKey" ${text} not null,
			"requestHash" ${text},
			"passId" ${text},
			"partyId" ${text},
			primary key ("residentId", "idempotencyKey")
		)`,
	];
	for (const statement of statements) await statement.execute(db);
	await renewSearchKeys(db, text, "passes");
	await renewSearchKeys(db, text, "accounts");
};
