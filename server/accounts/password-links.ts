import { DAY_MS } from "@guest-pass/rules";
import { HOUR_MS, instant } from "../core/clock";
import type { Context } from "../core/context";
import { countEach, forgetCounts } from "../core/limits";
import { invalid, Problem } from "../core/problem";
import { digest, drawToken } from "../core/secrets";
import type { Transaction } from "../db/database";
import type { Sql } from "../db/engine";
import type { AccountRow, Realm } from "../db/tables";
import { enqueue } from "../messages/outbox";
import { findByEmail, lockAccount, updateAccount } from "./accounts";
import { hashPassword, inTurn, isCommonPassword } from "./passwords";
import { emailSubject, rememberAddress } from "./sign-in";
import { type Grant, voidSignIns } from "./tokens";

const INVITATION_MS = 7 * DAY_MS;
const RESET_MS = HOUR_MS;

export const SET_PASSWORD_PATHS = {
	resident: "/app/set-password",
	staff: "/office/set-password",
} as const;

/** An invitation for an invited account, a reset link for an active one. The account must be locked. */
export async function makeLink(
	{ clock, publicUrl }: Context,
	tx: Transaction,
	account: AccountRow,
): Promise<string> {
	if (account.status === "deactivated") throw new Problem(409, "account_deactivated");
	const token = drawToken();
	const expiresAt = instant(clock() + (account.status === "invited" ? INVITATION_MS : RESET_MS));
	await tx.sql
		.insertInto("passwordLinks")
		.values({ tokenHash: digest(token), accountId: account.id, expiresAt })
		.execute();
	return `${publicUrl}${SET_PASSWORD_PATHS[account.realm]}?token=${token}`;
}

/** Queues mail where there is a mail server. A `link` never waits behind a roster's `invitation`s. */
export async function mailLinks(
	context: Context,
	tx: Transaction,
	kind: "invitation" | "link",
	accountIds: string[],
): Promise<void> {
	if (context.channels.mail) await enqueue(tx, kind, accountIds, context.clock());
}

/** Mails a link to the account, and gives another for the office to hand over itself. */
export async function sendLink(
	context: Context,
	tx: Transaction,
	account: AccountRow,
): Promise<string> {
	const link = await makeLink(context, tx, account);
	await mailLinks(context, tx, "link", [account.id]);
	return link;
}

export async function voidLinks(tx: Transaction, accountId: string): Promise<void> {
	await tx.sql.deleteFrom("passwordLinks").where("accountId", "=", accountId).execute();
}

export async function forgotPassword(context: Context, realm: Realm, email: string): Promise<void> {
	const account = await findByEmail(context.db.sql, realm, email);
	if (!account) return;
	await context.db.transact(async (tx) => {
		const [refusal] = await countEach(
			tx.sql,
			[{ limit: "resetMails", subject: account.id }],
			context.clock(),
		);
		if (!refusal) await mailLinks(context, tx, "link", [account.id]);
	});
}

/** The account that a link is for. Looking does not use the link up. */
export function readLink(
	sql: Sql,
	realm: Realm,
	token: string,
	nowMs: number,
): Promise<Pick<AccountRow, "id" | "email">> {
	return sql
		.selectFrom("passwordLinks")
		.innerJoin("accounts", "accounts.id", "passwordLinks.accountId")
		.select(["accounts.id", "accounts.email"])
		.where("tokenHash", "=", digest(token))
		.where("expiresAt", ">", instant(nowMs))
		.where("realm", "=", realm)
		.executeTakeFirstOrThrow(() => new Problem(410, "link_expired"));
}

export interface NewPassword {
	realm: Realm;
	token: string;
	password: string;
	address: string;
}

export async function setPassword<Granted>(
	{ db, clock }: Context,
	{ realm, token, password, address }: NewPassword,
	grant: Grant<Granted>,
): Promise<Granted> {
	const { id } = await readLink(db.sql, realm, token, clock());
	if (await isCommonPassword(password))
		throw invalid([{ field: "password", code: "password_common" }]);
	const passwordHash = await inTurn(() => hashPassword(password));

	return db.transact(async (tx) => {
		const before = await lockAccount(tx, id);
		// The link may have been used or voided while the password was hashed.
		await readLink(tx.sql, realm, token, clock());
		const account = await updateAccount(tx, await voidSignIns(tx, before), {
			passwordHash,
			status: "active",
		});
		await voidLinks(tx, id);
		await forgetCounts(tx.sql, emailSubject(realm, account.email));
		await rememberAddress(tx, id, address, clock());
		return grant(tx, account, clock());
	});
}
