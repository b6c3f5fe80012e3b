import { DAY_MS } from "@guest-pass/rules";
import ipaddr from "ipaddr.js";
import { instant } from "../core/clock";
import { forgetCounts, type Usage } from "../core/limits";
import { digest, drawToken } from "../core/secrets";
import type { Transaction } from "../db/database";
import type { Sql } from "../db/engine";
import type { AccountRow, Realm } from "../db/tables";
import { canonicalEmail } from "./emails";

/** How long a device or an address stays known to an account after a sign-in there. */
export const KNOWN_FOR_MS = 365 * DAY_MS;

/** Where a sign-in comes from. */
export interface Client {
	/** Its IP address. */
	address: string;
	/** What an earlier sign-in gave it, as in OWASP's device cookies. */
	deviceToken?: string | undefined;
}

interface Login {
	realm: Realm;
	email: string;
}

/** What an email's counts are kept under, so that the counters hold no email. */
function emailSubject({ realm, email }: Login): string {
	return digest(`${realm}:${canonicalEmail(email)}`);
}

// One IPv6 subscriber holds a whole /64, and could otherwise take a new address for each guess.
function hashAddress(address: string): string {
	if (!ipaddr.isValid(address)) return digest(address);
	return digest(ipaddr.process(address).toByteArray().slice(0, 8).join("."));
}

async function accountsKnowing(sql: Sql, deviceToken: string): Promise<string[]> {
	const rows = await sql
		.selectFrom("knownDevices")
		.select("accountId")
		.where("tokenHash", "=", digest(deviceToken))
		.execute();
	return rows.map(({ accountId }) => accountId);
}

/**
 * The limits that a try counts against. The better the account knows the client, the fewer people
 * share them: a whole community may have one address, but no one else has this device.
 */
export async function signInLimits(
	sql: Sql,
	{ address, deviceToken, ...login }: Login & Client,
	accountId = "",
): Promise<Usage[]> {
	const subject = emailSubject(login);
	if (deviceToken && (await accountsKnowing(sql, deviceToken)).includes(accountId))
		return [{ limit: "signInsFromDevice", subject, part: digest(deviceToken) }];

	const addressHash = hashAddress(address);
	const fromAddress: Usage = { limit: "signInsForEmailFromAddress", subject, part: addressHash };
	const knownAddress = await sql
		.selectFrom("knownAddresses")
		.select("accountId")
		.where("accountId", "=", accountId)
		.where("addressHash", "=", addressHash)
		.executeTakeFirst();
	if (knownAddress) return [fromAddress];
	return [
		fromAddress,
		{ limit: "signInsFromAddress", subject: addressHash },
		{ limit: "signInsForEmail", subject },
	];
}

/** Makes the client known to the account, and gives its device token. One token serves many accounts. */
export async function rememberClient(
	{ sql }: Transaction,
	accountId: string,
	{ address, deviceToken: presented }: Client,
	nowMs: number,
): Promise<string> {
	const isOurs = presented && (await accountsKnowing(sql, presented)).length > 0;
	const deviceToken = isOurs ? presented : drawToken();
	const expiresAt = instant(nowMs + KNOWN_FOR_MS);
	await sql
		.insertInto("knownDevices")
		.values({ tokenHash: digest(deviceToken), accountId, expiresAt })
		.onConflict((conflict) =>
			conflict.columns(["tokenHash", "accountId"]).doUpdateSet({ expiresAt }),
		)
		.execute();
	await sql
		.insertInto("knownAddresses")
		.values({ accountId, addressHash: hashAddress(address), expiresAt })
		.onConflict((conflict) =>
			conflict.columns(["accountId", "addressHash"]).doUpdateSet({ expiresAt }),
		)
		.execute();
	return deviceToken;
}

/** For when the password changes: whoever knew the old one must not keep extra tries at the new. */
export async function forgetDevices({ sql }: Transaction, account: AccountRow): Promise<void> {
	await sql.deleteFrom("knownDevices").where("accountId", "=", account.id).execute();
	await forgetCounts(sql, emailSubject(account));
}

/** For when the account leaves its owner. */
export async function forgetClients(tx: Transaction, account: AccountRow): Promise<void> {
	await forgetDevices(tx, account);
	await tx.sql.deleteFrom("knownAddresses").where("accountId", "=", account.id).execute();
}
