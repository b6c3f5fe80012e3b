import { sql } from "kysely";
import type { Migration } from "./migration";

export const extendMessages: Migration = async (db, text) => {
	const statements = [
		sql`alter table outbox add column topic ${text} not null default ''`,
		sql`alter table outbox add column "partyId" ${text}`,
		sql`alter table outbox add column address ${text}`,
		sql`alter table outbox add column late boolean not null default false`,
		sql`alter table outbox add column "leasedUntil" ${text}`,
		sql`create index "outboxBySubject" on outbox ("subjectId")`,
		// A queued text may be a repeat, and a queued link was a reset once its account was active.
		sql`update outbox set topic = case
			when kind = 'text' then 'passAgain'
			when kind = 'link' and exists (
				select 1 from accounts where accounts.id = outbox."subjectId" and status = 'active'
			) then 'reset'
			else 'invitation'
		end`,

		sql`alter table passes add column "textedAt" ${text}`,
		sql`alter table passes add column "codeTexted" ${text} not null default 'no'`,
		// Only a ready pass can still be changed or cancelled, so history is left alone.
		sql`update passes set "codeTexted" = case "textStatus" when 'sent' then 'yes' else 'maybe' end
			where status = 'ready' and "textStatus" <> 'none'`,

		sql`create table "mailPauses" (
			"subjectId" ${text} not null,
			topic ${text} not null,
			"messageId" ${text} not null,
			"expiresAt" ${text} not null,
			primary key ("subjectId", topic)
		)`,

		sql`create table "invitationMails" (
			"accountId" ${text} not null primary key references accounts,
			status ${text} not null,
			"updatedAt" ${text} not null
		)`,
		sql`insert into "invitationMails" ("accountId", status, "updatedAt")
			select "subjectId", 'queued', min("dueAt") from outbox
			where topic = 'invitation' group by "subjectId"`,
	];
	for (const statement of statements) await statement.execute(db);
};
