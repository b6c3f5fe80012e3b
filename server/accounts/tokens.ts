import { DAY_MS, type Tokens } from "@guest-pass/rules";
import { instant, MINUTE_MS, SECOND_MS } from "../core/clock";
import type { Context } from "../core/context";
import { newId } from "../core/ids";
import { Problem, unauthorized } from "../core/problem";
import { digest, drawToken } from "../core/secrets";
import type { Transaction } from "../db/database";
import type { Sql } from "../db/engine";
import type { AccountRow, Realm, TokenRow } from "../db/tables";
import { lockAccount, updateAccount } from "./accounts";

const ACCESS_MS = 15 * MINUTE_MS;
const REFRESH_MS = 90 * DAY_MS;

type Lineage = Pick<TokenRow, "accountId" | "signInId" | "signInEra" | "generation">;

/** Makes what a successful sign-in hands out: tokens for an app, or a cookie's value for a browser. */
export type Grant<Granted> = (
	tx: Transaction,
	account: AccountRow,
	nowMs: number,
) => Promise<Granted>;

export function firstOfSignIn({ id, signInEra }: AccountRow): Lineage {
	return { accountId: id, signInId: newId(), signInEra, generation: 0 };
}

async function issue(tx: Transaction, lineage: Lineage, nowMs: number): Promise<Tokens> {
	const accessToken = drawToken();
	const refreshToken = drawToken();
	await tx.sql
		.insertInto("tokens")
		.values({
			...lineage,
			accessHash: digest(accessToken),
			refreshHash: digest(refreshToken),
			refreshed: false,
			accessExpiresAt: instant(nowMs + ACCESS_MS),
			expiresAt: instant(nowMs + REFRESH_MS),
		})
		.execute();
	return { accessToken, refreshToken, expiresIn: ACCESS_MS / SECOND_MS };
}

export const grantTokens: Grant<Tokens> = (tx, account, nowMs) =>
	issue(tx, firstOfSignIn(account), nowMs);

function findRefreshToken(sql: Sql, refreshToken: string): Promise<TokenRow | undefined> {
	return sql
		.selectFrom("tokens")
		.selectAll()
		.where("refreshHash", "=", digest(refreshToken))
		.executeTakeFirst();
}

/** Finds a refresh token of this realm, as it stands once its account is locked. */
async function lockSignIn(
	tx: Transaction,
	realm: Realm,
	refreshToken: string,
): Promise<{ token: TokenRow; account: AccountRow } | null> {
	const seen = await findRefreshToken(tx.sql, refreshToken);
	if (!seen) return null;
	const account = await lockAccount(tx, seen.accountId);
	const token = await findRefreshToken(tx.sql, refreshToken);
	return token && account.realm === realm ? { token, account } : null;
}

async function endSignIn(tx: Transaction, { accountId, signInId }: Lineage): Promise<void> {
	await tx.sql
		.deleteFrom("tokens")
		.where("accountId", "=", accountId)
		.where("signInId", "=", signInId)
		.execute();
	tx.signal(accountId);
}

async function isSuperseded(
	sql: Sql,
	{ accountId, signInId, generation }: Lineage,
): Promise<boolean> {
	const later = await sql
		.selectFrom("tokens")
		.select("generation")
		.where("accountId", "=", accountId)
		.where("signInId", "=", signInId)
		.where("generation", ">", generation)
		.where("refreshed", "=", true)
		.limit(1)
		.execute();
	return later.length > 0;
}

/**
 * A refresh token works until a later one is used, so a lost reply signs no one out.
 * After that, only a copy could still present it, and the whole sign-in ends.
 */
export async function refresh(
	{ db, clock }: Context,
	realm: Realm,
	refreshToken: string,
): Promise<Tokens> {
	const tokens = await db.transact(async (tx) => {
		const signIn = await lockSignIn(tx, realm, refreshToken);
		if (!signIn) return null;
		const { token, account } = signIn;
		if (account.status === "deactivated") throw new Problem(403, "account_inactive");
		if (token.signInEra !== account.signInEra || token.expiresAt <= instant(clock())) return null;
		if (await isSuperseded(tx.sql, token)) {
			await endSignIn(tx, token);
			return null;
		}
		await tx.sql
			.updateTable("tokens")
			.set({ refreshed: true })
			.where("accessHash", "=", token.accessHash)
			.execute();
		const { accountId, signInId, signInEra, generation } = token;
		return issue(tx, { accountId, signInId, signInEra, generation: generation + 1 }, clock());
	});
	if (!tokens) throw unauthorized();
	return tokens;
}

export function signOut({ db }: Context, realm: Realm, refreshToken: string): Promise<void> {
	return db.transact(async (tx) => {
		const signIn = await lockSignIn(tx, realm, refreshToken);
		if (signIn) await endSignIn(tx, signIn.token);
	});
}

/** Ends a locked account's sign-ins. Their rows stay, so that a refresh can be told why. */
export function voidSignIns(tx: Transaction, account: AccountRow): Promise<AccountRow> {
	return updateAccount(tx, account, { signInEra: account.signInEra + 1 });
}
