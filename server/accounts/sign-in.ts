import { setImmediate as nextTurn } from "node:timers/promises";
import pLimit from "p-limit";
import type { Context } from "../core/context";
import { checkEach, countEach, throwAnyRefusal, uncountEach } from "../core/limits";
import { Problem } from "../core/problem";
import type { Realm } from "../db/tables";
import { findByEmail, lockAccount } from "./accounts";
import { inTurn, verifyPassword } from "./passwords";
import { type Client, rememberClient, signInLimits } from "./sign-in-limits";
import type { Grant } from "./tokens";

// Otherwise a burst of sign-ins would queue all of its queries ahead of the gate's.
const fewAtATime = pLimit(2);

interface SignInAttempt extends Client {
	realm: Realm;
	email: string;
	password: string;
}

export type SignedIn<Granted> = Granted & { deviceToken: string };

export async function signIn<Granted>(
	{ db, clock }: Context,
	attempt: SignInAttempt,
	grant: Grant<Granted>,
): Promise<SignedIn<Granted>> {
	const { account, limits } = await fewAtATime(async () => {
		await nextTurn();
		const account = await findByEmail(db.sql, attempt.realm, attempt.email);
		const limits = await signInLimits(db.sql, attempt, account?.id);
		throwAnyRefusal(await checkEach(db.sql, limits, clock()));
		return { account, limits };
	});

	return inTurn(async () => {
		// A try counts as failed until it proves otherwise, so that tries sent together gain nothing.
		await db.transact(async (tx) => throwAnyRefusal(await countEach(tx.sql, limits, clock())));
		if (!account?.passwordHash) throw new Problem(403, "account_inactive");
		const matches = await verifyPassword(account.passwordHash, attempt.password);
		if (!matches) throw new Problem(401, "bad_credentials");

		return db.transact(async (tx) => {
			const current = await lockAccount(tx, account.id);
			if (current.status !== "active") throw new Problem(403, "account_inactive");
			if (current.passwordHash !== account.passwordHash) throw new Problem(401, "bad_credentials");
			await uncountEach(tx.sql, limits);
			const deviceToken = await rememberClient(tx, account.id, attempt, clock());
			return { ...(await grant(tx, current, clock())), deviceToken };
		});
	});
}
