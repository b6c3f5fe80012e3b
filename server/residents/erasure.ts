import type { Resident } from "@guest-pass/rules";
import {
	lockAccount,
	lockOwnAccount,
	personKey,
	residentView,
	updateAccount,
} from "../accounts/accounts";
import { deactivate } from "../accounts/deactivation";
import { forgetClients } from "../accounts/sign-in-limits";
import { instant } from "../core/clock";
import { type Caller, type Context, todayIn } from "../core/context";
import { Problem } from "../core/problem";
import type { Transaction } from "../db/database";
import type { Sql } from "../db/engine";
import type { AccountRow } from "../db/tables";
import { eraseEntries } from "../gate/entries";
import { mailErasure } from "../messages/mail";
import { erasePassesOf } from "../passes/erasure";

interface RelatedAccounts {
	/** Deactivated and under the same name. They are erased along with the account. */
	earlier: AccountRow[];
	/** They may be another occupant's, so the office decides. */
	others: AccountRow[];
}

function isEarlierAccountOf(person: AccountRow, { status, displayName }: AccountRow): boolean {
	return status === "deactivated" && personKey(displayName) === personKey(person.displayName);
}

/** The community's other residents with this account's email, or with its name and unit. */
export async function findRelatedAccounts(sql: Sql, account: AccountRow): Promise<RelatedAccounts> {
	const candidates = sql
		.selectFrom("accounts")
		.selectAll()
		.where("communityId", "=", account.communityId)
		.where("realm", "=", "resident")
		.where("id", "<>", account.id)
		.where("closedAt", "is", null);
	const related = await candidates
		.where("email", "=", account.email)
		.union(candidates.where("searchKey", "=", account.searchKey))
		.orderBy("id")
		.execute();
	return {
		earlier: related.filter((other) => isEarlierAccountOf(account, other)),
		others: related.filter((other) => !isEarlierAccountOf(account, other)),
	};
}

async function eraseAccount(
	context: Context,
	tx: Transaction,
	{ community }: Caller,
	account: AccountRow,
): Promise<void> {
	const { numUpdatedRows: requests } = await tx.sql
		.updateTable("deletionRequests")
		.set({ status: "done" })
		.where("residentId", "=", account.id)
		.executeTakeFirst();
	if (requests > 0) await mailErasure(context, tx, account);
	await erasePassesOf(context, tx, account.id, todayIn(community, context.clock()));
	await eraseEntries(tx, account.id);
	await forgetClients(tx, account);
	await updateAccount(tx, await deactivate(tx, account), {
		displayName: "",
		email: "",
		unit: "",
		searchKey: "",
		passwordHash: null,
		closedAt: instant(context.clock()),
	});
}

/**
 * Closes a locked account for good, with the same person's earlier ones, and erases whatever names
 * anyone. Dates and entries stay.
 */
export async function eraseResident(
	context: Context,
	tx: Transaction,
	office: Caller,
	account: AccountRow,
): Promise<void> {
	if (account.closedAt) return;
	for (const { id } of (await findRelatedAccounts(tx.sql, account)).earlier) {
		const earlier = await lockAccount(tx, id);
		if (isEarlierAccountOf(account, earlier)) await eraseAccount(context, tx, office, earlier);
	}
	await eraseAccount(context, tx, office, account);
	await tx.schedulePurge();
}

/** For someone who can no longer sign in to ask for it. */
export function eraseDeactivatedResident(
	context: Context,
	office: Caller,
	id: string,
): Promise<Resident> {
	return context.db.transact(async (tx) => {
		const account = await lockOwnAccount(tx, office.account, "resident", id);
		if (account.status !== "deactivated") throw new Problem(409, "account_open");
		await eraseResident(context, tx, office, account);
		return residentView(await lockAccount(tx, id));
	});
}
