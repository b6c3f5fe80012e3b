import type { PassPolicy } from "@guest-pass/rules";
import { type Caller, type Context, todayIn } from "../core/context";
import { unauthorized } from "../core/problem";
import type { Transaction } from "../db/database";

/**
 * Locks the resident, and reads what their community allows today. The lock queues up one
 * resident's requests, so that a key or a new guest is saved once. It comes before any pass's lock.
 */
export async function lockResident(
	{ clock }: Context,
	tx: Transaction,
	{ account, community }: Caller,
): Promise<PassPolicy> {
	const passTypes = await tx.sql
		.selectFrom("accounts")
		.innerJoin("passTypes", "passTypes.communityId", "accounts.communityId")
		.selectAll("passTypes")
		.where("accounts.id", "=", account.id)
		.where("accounts.status", "=", "active")
		.forNoKeyUpdate("accounts")
		.execute();
	// Every community has types, so the office has shut the resident out since their token was checked.
	if (passTypes.length === 0) throw unauthorized();
	const { maxPassDays, country } = community;
	return { today: todayIn(community, clock()), maxPassDays, country, passTypes };
}
