import { setImmediate as nextTurn } from "node:timers/promises";
import type { SelectQueryBuilder } from "kysely";
import * as z from "zod";
import type { Caller, Context } from "../core/context";
import type { Sql } from "../db/engine";
import type { AccountRow, InvitationMailStatus, Tables } from "../db/tables";
import { mailInvitations, readInvitationMails } from "../messages/links";

const UNDELIVERED = ["delayed", "refused", "failed"] as const;
const RESENT_AT_A_TIME = 200;

export const invitationMailField = z
	.enum(["queued", "sent", ...UNDELIVERED])
	.nullable()
	.describe("What became of an invited account's latest invitation, if one was mailed");

export type WithInvitationMail<Account> = Account & { invitationMail: InvitationMailStatus | null };

export async function withInvitationMails<Account extends Pick<AccountRow, "id" | "status">>(
	sql: Sql,
	accounts: Account[],
): Promise<WithInvitationMail<Account>[]> {
	const invitedIds = accounts.filter(({ status }) => status === "invited").map(({ id }) => id);
	const mails = await readInvitationMails(sql, invitedIds);
	return accounts.map((account) => ({
		...account,
		invitationMail: mails.get(account.id)?.status ?? null,
	}));
}

/** The invited residents whose invitation the mail server has not taken. */
export function selectUnreached(
	sql: Sql,
	communityId: string,
): SelectQueryBuilder<Tables, "accounts", object> {
	return sql
		.selectFrom("accounts")
		.where("communityId", "=", communityId)
		.where("realm", "=", "resident")
		.where("status", "=", "invited")
		.where(
			"id",
			"in",
			sql.selectFrom("invitationMails").select("accountId").where("status", "in", UNDELIVERED),
		);
}

export async function countUnreached({ db }: Context, { community }: Caller): Promise<number> {
	const { count } = await selectUnreached(db.sql, community.id)
		.select((eb) => eb.fn.countAll<number>().as("count"))
		.executeTakeFirstOrThrow();
	return count;
}

/** Mails each of them a new invitation, and counts them. */
export async function resendFailedInvitations(
	context: Context,
	{ community }: Caller,
): Promise<number> {
	if (!context.channels.mail) return 0;
	const unreached = await selectUnreached(context.db.sql, community.id).select("id").execute();
	let resent = 0;
	for (let start = 0; start < unreached.length; start += RESENT_AT_A_TIME) {
		const ids = unreached.slice(start, start + RESENT_AT_A_TIME).map(({ id }) => id);
		resent += await context.db.transact(async (tx) => {
			await tx.sql
				.selectFrom("accounts")
				.select("id")
				.where("id", "in", ids)
				.orderBy("id")
				.forNoKeyUpdate()
				.execute();
			// Read again under the locks, since a colleague may have just resent them.
			const stillUnreached = await selectUnreached(tx.sql, community.id)
				.select("id")
				.where("id", "in", ids)
				.execute();
			await mailInvitations(
				context,
				tx,
				"invitation",
				stillUnreached.map(({ id }) => id),
			);
			return stillUnreached.length;
		});
		// SQLite's calls never yield, so the gate would otherwise wait for the whole list.
		await nextTurn();
	}
	return resent;
}
