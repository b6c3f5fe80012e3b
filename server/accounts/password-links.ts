import { DAY_MS, type LinkCheck } from "@guest-pass/rules";
import { HOUR_MS, instant } from "../core/clock";
import type { Context } from "../core/context";
import { countEach } from "../core/limits";
import { Problem } from "../core/problem";
import { digest, drawToken } from "../core/secrets";
import type { Transaction } from "../db/database";
import type { Sql } from "../db/engine";
import type { AccountRow, Realm } from "../db/tables";
import { mailLink } from "../messages/links";
import { findByEmail, lockAccount } from "./accounts";

const INVITATION_MS = 7 * DAY_MS;
const RESET_MS = HOUR_MS;
// People open old mail. A link that is still on record can say whose it was, and what to do now.
const ON_RECORD_MS = 90 * DAY_MS;

export const SET_PASSWORD_PATHS = {
	resident: "/app/set-password",
	staff: "/office/set-password",
} as const;

export function linkTo({ publicUrl }: Context, realm: Realm, token: string): string {
	return `${publicUrl}${SET_PASSWORD_PATHS[realm]}?token=${token}`;
}

/** An invitation for an invited account, a reset link for an active one. The account must be locked. */
export async function makeLink(
	context: Context,
	tx: Transaction,
	account: AccountRow,
): Promise<string> {
	if (account.status === "deactivated") throw new Problem(409, "account_deactivated");
	const token = drawToken();
	const nowMs = context.clock();
	await tx.sql
		.insertInto("passwordLinks")
		.values({
			tokenHash: digest(token),
			accountId: account.id,
			usableUntil: instant(nowMs + (account.status === "invited" ? INVITATION_MS : RESET_MS)),
			expiresAt: instant(nowMs + ON_RECORD_MS),
		})
		.execute();
	return linkTo(context, account.realm, token);
}

/** Mails a link to the account, and gives another for the office to hand over itself. */
export async function sendLink(
	context: Context,
	tx: Transaction,
	account: AccountRow,
): Promise<string> {
	const link = await makeLink(context, tx, account);
	await mailLink(context, tx, account);
	return link;
}

export async function voidLinks(tx: Transaction, accountId: string): Promise<void> {
	await tx.sql.deleteFrom("passwordLinks").where("accountId", "=", accountId).execute();
}

export async function forgotPassword(context: Context, realm: Realm, email: string): Promise<void> {
	const holder = context.channels.mail && (await findByEmail(context.db.sql, realm, email));
	if (!holder) return;
	await context.db.transact(async (tx) => {
		const account = await lockAccount(tx, holder.id);
		const [refusal] = await countEach(
			tx.sql,
			[{ limit: "resetMails", subject: account.id }],
			context.clock(),
		);
		if (!refusal) await mailLink(context, tx, account);
	});
}

export interface LinkState extends Pick<
	AccountRow,
	"email" | "displayName" | "status" | "communityId"
> {
	accountId: string;
	communityName: string;
	usable: boolean;
	/** Whether it has only just set the password. */
	repeatable: boolean;
}

/** Looking does not use the link up. */
export async function findLink(
	sql: Sql,
	realm: Realm,
	token: string,
	nowMs: number,
): Promise<LinkState | undefined> {
	const link = await sql
		.selectFrom("passwordLinks")
		.innerJoin("accounts", "accounts.id", "passwordLinks.accountId")
		.innerJoin("communities", "communities.id", "accounts.communityId")
		.select(["accountId", "usableUntil", "repeatableUntil", "communities.name as communityName"])
		.select(["email", "displayName", "status", "communityId"])
		.where("tokenHash", "=", digest(token))
		.where("realm", "=", realm)
		.executeTakeFirst();
	if (!link) return undefined;
	const { usableUntil, repeatableUntil, ...about } = link;
	const now = instant(nowMs);
	return { ...about, usable: usableUntil > now, repeatable: (repeatableUntil ?? now) > now };
}

export function linkExpired(): Problem {
	return new Problem(410, "link_expired");
}

export async function checkLink(
	{ db, clock, channels }: Context,
	realm: Realm,
	token: string,
): Promise<LinkCheck> {
	const link = await findLink(db.sql, realm, token, clock());
	if (!link) throw linkExpired();
	const { usable, status, email, displayName, communityName } = link;
	const canMail = channels.mail !== null;
	return { usable, hasPassword: status === "active", email, displayName, communityName, canMail };
}
