import { instant } from "../core/clock";
import type { Context } from "../core/context";
import type { Transaction } from "../db/database";
import type { Sql } from "../db/engine";
import type { AccountRow, InvitationMailRow } from "../db/tables";
import { addToOutbox } from "./outbox";

/**
 * Mails an invitation to each of these locked accounts, in place of any that still waits. A `link`
 * is for someone who is waiting, and never stands behind a roster's `invitation`s.
 */
export async function mailInvitations(
	context: Context,
	tx: Transaction,
	kind: "invitation" | "link",
	accountIds: string[],
): Promise<void> {
	if (!context.channels.mail || accountIds.length === 0) return;
	const nowMs = context.clock();
	await tx.sql
		.deleteFrom("outbox")
		.where("subjectId", "in", accountIds)
		.where("topic", "=", "invitation")
		.execute();
	const messages = accountIds.map((subjectId) => ({ topic: "invitation" as const, subjectId }));
	await addToOutbox(tx, kind, messages, nowMs);

	const queued = { status: "queued", updatedAt: instant(nowMs) } as const;
	await tx.sql
		.insertInto("invitationMails")
		.values(accountIds.map((accountId) => ({ accountId, ...queued })))
		.onConflict((conflict) => conflict.column("accountId").doUpdateSet(queued))
		.execute();
}

/** Mails a set-password link: an invitation to an invited account, and a reset to an active one. */
export async function mailLink(
	context: Context,
	tx: Transaction,
	{ id, status }: Pick<AccountRow, "id" | "status">,
): Promise<void> {
	if (status === "invited") await mailInvitations(context, tx, "link", [id]);
	else if (context.channels.mail)
		await addToOutbox(tx, "link", [{ topic: "reset", subjectId: id }], context.clock());
}

/** What became of each account's latest invitation. One that was never mailed any is left out. */
export async function readInvitationMails(
	sql: Sql,
	accountIds: string[],
): Promise<Map<string, InvitationMailRow>> {
	if (accountIds.length === 0) return new Map();
	const rows = await sql
		.selectFrom("invitationMails")
		.selectAll()
		.where("accountId", "in", accountIds)
		.execute();
	return new Map(rows.map((row) => [row.accountId, row]));
}
