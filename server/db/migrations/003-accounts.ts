import { sql } from "kysely";
import type { Migration } from "./migration";

export const extendAccounts: Migration = async (db, text) => {
	const statements = [
		sql`alter table communities add column "officePhone" ${text}`,
		sql`alter table communities add column "officeHours" ${text}`,
		sql`alter table communities add column directions ${text}`,
		sql`alter table communities add column "formerTimezone" ${text}`,
		sql`alter table communities add column "formerTimezoneUntil" ${text}`,
		sql`alter table communities add column revision integer not null default 0`,

		sql`alter table accounts add column "localeChosen" boolean not null default false`,
		sql`alter table accounts add column "mailUpdates" boolean not null default true`,
		sql`alter table accounts add column "mailArrivals" boolean not null default false`,
		sql`alter table accounts add column "mailRequests" boolean not null default true`,
		sql`alter table accounts add column revision integer not null default 0`,
	];
	for (const statement of statements) await statement.execute(db);
};
