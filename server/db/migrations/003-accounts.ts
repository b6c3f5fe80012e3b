import { domainToUnicode } from "node:url";
import { sql } from "kysely";
import type { Sql } from "../engine";
import type { Migration } from "./migration";

/** Straightens apostrophes and decodes domains. Of two accounts that would clash, one keeps its spelling. */
async function respellEmails(db: Sql): Promise<void> {
	const accounts = await db
		.selectFrom("accounts")
		.select(["id", "realm", "email", "status"])
		// Those who have a password get the first claim.
		.orderBy("status")
		.orderBy("id")
		.execute();
	const held = new Set(
		accounts
			.filter(({ status }) => status !== "deactivated")
			.map(({ realm, email }) => `${realm} ${email}`),
	);
	for (const { id, realm, email: stored, status } of accounts) {
		const email = stored
			.replace(/[\u00b4\u02bc\u2018\u2019\u2032]/g, "'")
			.replace(/(?<=@)[\p{L}\p{M}\p{Nd}.-]+$/u, (domain) => domainToUnicode(domain) || domain);
		if (email === stored) continue;
		if (status !== "deactivated") {
			if (held.has(`${realm} ${email}`)) continue;
			held.add(`${realm} ${email}`);
		}
		await db.updateTable("accounts").set({ email }).where("id", "=", id).execute();
	}
}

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

		sql`alter table "passwordLinks" add column "usableUntil" ${text} not null default ''`,
		sql`alter table "passwordLinks" add column "repeatableUntil" ${text}`,
		sql`update "passwordLinks" set "usableUntil" = "expiresAt"`,

		sql`create table "knownDevices" (
			"tokenHash" ${text} not null,
			"accountId" ${text} not null references accounts,
			"expiresAt" ${text} not null,
			primary key ("tokenHash", "accountId")
		)`,
		sql`create index "knownDevicesByAccount" on "knownDevices" ("accountId")`,
	];
	for (const statement of statements) await statement.execute(db);
	await respellEmails(db);
};
