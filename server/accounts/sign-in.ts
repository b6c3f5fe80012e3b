import { setImmediate as nextTurn } from "node:timers/promises";
import { DAY_MS } from "@guest-pass/rules";
import ipaddr from "ipaddr.js";
import pLimit from "p-limit";
import { instant } from "../core/clock";
import type { Context } from "../core/context";
import { checkEach, countEach, type Tally, throwAnyRefusal, uncountEach } from "../core/limits";
import { Problem } from "../core/problem";
import { digest } from "../core/secrets";
import type { Transaction } from "../db/database";
import type { Sql } from "../db/engine";
import type { Realm } from "../db/tables";
import { findByEmail, lockAccount } from "./accounts";
import { inTurn, verifyPassword } from "./passwords";
import type { Grant } from "./tokens";

const ADDRESS_KNOWN_MS = 365 * DAY_MS;

// Otherwise a burst of sign-ins would queue all of its queries ahead of the gate's.
const fewAtATime = pLimit(2);

export interface SignInAttempt {
	realm: Realm;
	email: string;
	password: string;
	/** The client's IP address. */
	address: string;
}

/** What an email's counts are kept under, so that the counters hold no email. */
export function emailSubject(realm: Realm, email: string): string {
	return digest(`${realm}:${email}`);
}

// One IPv6 subscriber holds a whole /64, and could otherwise take a new address for each guess.
function hashAddress(address: string): string {
	if (!ipaddr.isValid(address)) return digest(address);
	return digest(ipaddr.process(address).toByteArray().slice(0, 8).join("."));
}

export async function rememberAddress(
	tx: Transaction,
	accountId: string,
	address: string,
	nowMs: number,
): Promise<void> {
	const expiresAt = instant(nowMs + ADDRESS_KNOWN_MS);
	await tx.sql
		.insertInto("knownAddresses")
		.values({ accountId, addressHash: hashAddress(address), expiresAt })
		.onConflict((conflict) =>
			conflict.columns(["accountId", "addressHash"]).doUpdateSet({ expiresAt }),
		)
		.execute();
}

// A known address is spared the limit for the email, so that strangers cannot lock its owner out.
async function talliesFor(
	sql: Sql,
	{ realm, email, address }: SignInAttempt,
	accountId = "",
): Promise<Tally[]> {
	const subject = emailSubject(realm, email);
	const addressHash = hashAddress(address);
	const known = await sql
		.selectFrom("knownAddresses")
		.select("accountId")
		.where("accountId", "=", accountId)
		.where("addressHash", "=", addressHash)
		.executeTakeFirst();
	return [
		{ limit: "signInsFromAddress", subject: addressHash },
		{ limit: "signInsForEmailFromAddress", subject, part: addressHash },
		...(known ? [] : [{ limit: "signInsForEmail", subject } as const]),
	];
}

export async function signIn<Granted>(
	{ db, clock }: Context,
	attempt: SignInAttempt,
	grant: Grant<Granted>,
): Promise<Granted> {
	const { account, tallies } = await fewAtATime(async () => {
		await nextTurn();
		const account = await findByEmail(db.sql, attempt.realm, attempt.email);
		const tallies = await talliesFor(db.sql, attempt, account?.id);
		throwAnyRefusal(await checkEach(db.sql, tallies, clock()));
		return { account, tallies };
	});

	return inTurn(async () => {
		// A try counts as failed until it proves otherwise, so that tries sent together gain nothing.
		await db.transact(async (tx) => throwAnyRefusal(await countEach(tx.sql, tallies, clock())));
		if (!account?.passwordHash) throw new Problem(403, "account_inactive");
		const matches = await verifyPassword(account.passwordHash, attempt.password);
		if (!matches) throw new Problem(401, "bad_credentials");

		return db.transact(async (tx) => {
			const current = await lockAccount(tx, account.id);
			if (current.status !== "active") throw new Problem(403, "account_inactive");
			if (current.passwordHash !== account.passwordHash) throw new Problem(401, "bad_credentials");
			await uncountEach(tx.sql, tallies);
			await rememberAddress(tx, account.id, attempt.address, clock());
			return grant(tx, current, clock());
		});
	});
}
