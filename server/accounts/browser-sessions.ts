import { setTimeout as delay } from "node:timers/promises";
import { HOUR_MS, instant, MINUTE_MS } from "../core/clock";
import type { Account, Context } from "../core/context";
import { digest, drawToken } from "../core/secrets";
import { firstOfSignIn, type Grant } from "./tokens";

// A member of staff's sign-in in a browser is one token, kept in a cookie.

export const BROWSER_SESSION_MS = 12 * HOUR_MS;
const RENEW_EVERY_MS = 5 * MINUTE_MS;
const WAIT_FOR_RENEWAL_MS = 100;

export const grantBrowserSession: Grant<{ token: string; account: Account }> = async (
	tx,
	account,
	nowMs,
) => {
	const token = drawToken();
	const expiresAt = instant(nowMs + BROWSER_SESSION_MS);
	await tx.sql
		.insertInto("tokens")
		.values({
			...firstOfSignIn(account),
			accessHash: digest(token),
			refreshed: false,
			accessExpiresAt: expiresAt,
			expiresAt,
		})
		.execute();
	return { token, account };
};

/** Extends the session, at most every few minutes. Tells whether the cookie needs renewing too. */
export async function renewBrowserSession(
	{ db, clock, log }: Context,
	token: string,
): Promise<boolean> {
	const due = await db.sql
		.selectFrom("tokens")
		.select("accessHash")
		.where("accessHash", "=", digest(token))
		.where("refreshHash", "is", null)
		.where("expiresAt", "<", instant(clock() + BROWSER_SESSION_MS - RENEW_EVERY_MS))
		.executeTakeFirst();
	if (!due) return false;

	// The gate must go on reading while the disk is full or writes are held up.
	const expiresAt = instant(clock() + BROWSER_SESSION_MS);
	const renewal = db.sql
		.updateTable("tokens")
		.set({ accessExpiresAt: expiresAt, expiresAt })
		.where("accessHash", "=", due.accessHash)
		.execute()
		.catch((err) => log.warn({ err }, "session not renewed"));
	await Promise.race([renewal, delay(WAIT_FOR_RENEWAL_MS)]);
	return true;
}

export async function endBrowserSession({ db }: Context, token: string): Promise<void> {
	await db.sql.deleteFrom("tokens").where("accessHash", "=", digest(token)).execute();
}
