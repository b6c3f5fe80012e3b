import { instant, MINUTE_MS } from "../core/clock";
import type { Context } from "../core/context";
import { invalid, Problem } from "../core/problem";
import { digest } from "../core/secrets";
import type { Transaction } from "../db/database";
import type { Realm } from "../db/tables";
import { lockAccount, updateAccount } from "./accounts";
import { findLink, type LinkState, linkExpired } from "./password-links";
import { hashPassword, inTurn, isCommonPassword } from "./passwords";
import { type SignedIn, signIn } from "./sign-in";
import { type Client, forgetDevices, rememberClient } from "./sign-in-limits";
import { type Grant, voidSignIns } from "./tokens";

const REPEAT_FOR_MS = 15 * MINUTE_MS;

interface NewPassword extends Client {
	realm: Realm;
	token: string;
	password: string;
}

/** Ends all of the account's links. The one that was used is left open to a repeat for a while. */
async function spendLink(
	tx: Transaction,
	accountId: string,
	token: string,
	nowMs: number,
): Promise<void> {
	const links = tx.sql.updateTable("passwordLinks").where("accountId", "=", accountId);
	await links.set({ usableUntil: instant(nowMs), repeatableUntil: null }).execute();
	await links
		.where("tokenHash", "=", digest(token))
		.set({ repeatableUntil: instant(nowMs + REPEAT_FOR_MS) })
		.execute();
}

/** A request whose reply was lost is sent again. It changes nothing, and is as limited as any sign-in. */
async function repeat<Granted>(
	context: Context,
	link: LinkState | undefined,
	choice: NewPassword,
	grant: Grant<Granted>,
): Promise<SignedIn<Granted>> {
	if (!link?.repeatable) throw linkExpired();
	return signIn(context, { ...choice, email: link.email }, grant).catch((error) => {
		throw error instanceof Problem && error.code === "bad_credentials" ? linkExpired() : error;
	});
}

export async function setPassword<Granted>(
	context: Context,
	choice: NewPassword,
	grant: Grant<Granted>,
): Promise<SignedIn<Granted>> {
	const { db, clock } = context;
	const { realm, token, password } = choice;
	const link = await findLink(db.sql, realm, token, clock());
	if (!link?.usable) return repeat(context, link, choice, grant);
	if (await isCommonPassword(password))
		throw invalid([{ field: "password", code: "password_common" }]);
	const passwordHash = await inTurn(() => hashPassword(password));

	const signedIn = await db.transact(async (tx) => {
		const before = await lockAccount(tx, link.accountId);
		// The link may have been used or voided while the password was hashed.
		if (!(await findLink(tx.sql, realm, token, clock()))?.usable) return null;
		await voidSignIns(tx, before);
		await forgetDevices(tx, before);
		await spendLink(tx, before.id, token, clock());
		const account = await updateAccount(tx, before, { passwordHash, status: "active" });
		const deviceToken = await rememberClient(tx, account.id, choice, clock());
		return { ...(await grant(tx, account, clock())), deviceToken };
	});
	return signedIn ?? repeat(context, await findLink(db.sql, realm, token, clock()), choice, grant);
}
