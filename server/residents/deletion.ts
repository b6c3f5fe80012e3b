import { type DeletionRequest, deletionRequestSchema, OPEN_STATUSES } from "@guest-pass/rules";
import * as z from "zod";
import { lockAccount, raiseAccountRevision, updateAccount } from "../accounts/accounts";
import { deactivate } from "../accounts/deactivation";
import { emailSubject } from "../accounts/sign-in";
import { instant } from "../core/clock";
import { type Caller, type Context, todayIn } from "../core/context";
import { newId } from "../core/ids";
import { forgetCounts } from "../core/limits";
import { notFound, unauthorized } from "../core/problem";
import type { Transaction } from "../db/database";
import type { Sql } from "../db/engine";
import { newestFirst, type Page, type PageRequest, readPage } from "../db/paging";
import type { AccountRow } from "../db/tables";
import { selectPasses } from "../passes/store";
import { movePass } from "../passes/transitions";

export const namedRequestSchema = deletionRequestSchema.extend({
	displayName: z.string(),
	email: z.string(),
	unit: z.string(),
});
export type NamedRequest = z.infer<typeof namedRequestSchema>;

export function findOpenDeletionRequest(
	sql: Sql,
	residentId: string,
): Promise<DeletionRequest | undefined> {
	return sql
		.selectFrom("deletionRequests")
		.selectAll()
		.where("residentId", "=", residentId)
		.where("status", "=", "open")
		.executeTakeFirst();
}

/** The office may have closed the account since this request's token was checked. */
async function lockUnclosedAccount(tx: Transaction, id: string): Promise<void> {
	if ((await lockAccount(tx, id)).closedAt) throw unauthorized();
}

export function requestDeletion(
	{ db, clock }: Context,
	{ account, community }: Caller,
): Promise<DeletionRequest> {
	return db.transact(async (tx) => {
		await lockUnclosedAccount(tx, account.id);
		const earlier = await findOpenDeletionRequest(tx.sql, account.id);
		if (earlier) return earlier;
		await raiseAccountRevision(tx, account.id);
		return tx.sql
			.insertInto("deletionRequests")
			.values({
				id: newId(),
				communityId: community.id,
				residentId: account.id,
				status: "open",
				createdAt: instant(clock()),
			})
			.returningAll()
			.executeTakeFirstOrThrow();
	});
}

export function withdrawDeletionRequest({ db }: Context, { account }: Caller): Promise<void> {
	return db.transact(async (tx) => {
		await lockUnclosedAccount(tx, account.id);
		await tx.sql.deleteFrom("deletionRequests").where("residentId", "=", account.id).execute();
		await raiseAccountRevision(tx, account.id);
	});
}

export function listDeletionRequests(
	{ db }: Context,
	{ community }: Caller,
	page: PageRequest,
): Promise<Page<NamedRequest>> {
	const query = db.sql
		.selectFrom("deletionRequests")
		.innerJoin("accounts", "accounts.id", "deletionRequests.residentId")
		.selectAll("deletionRequests")
		.select(["accounts.displayName", "accounts.email", "accounts.unit"])
		.where("deletionRequests.communityId", "=", community.id);
	return readPage(query, newestFirst("deletionRequests"), page);
}

async function erasePasses(
	context: Context,
	tx: Transaction,
	residentId: string,
	today: string,
): Promise<void> {
	const open = await selectPasses(tx.sql)
		.where("residentId", "=", residentId)
		.where("listedUntil", "is not", null)
		.where("status", "in", OPEN_STATUSES)
		.forNoKeyUpdate("passes")
		.execute();
	for (const pass of open) await movePass(context, tx, pass, { action: "cancel", today });
	await tx.sql
		.updateTable("passes")
		.set((eb) => ({
			guestName: "",
			searchKey: "",
			guestMobile: null,
			note: null,
			denyReason: null,
			linkToken: null,
			// A hash of the request would confirm a guess at the name in it.
			requestHash: null,
			idempotencyKey: null,
			listedUntil: null,
			version: eb("version", "+", 1),
			updatedAt: instant(context.clock()),
		}))
		.where("residentId", "=", residentId)
		.execute();
}

async function eraseAccount(tx: Transaction, account: AccountRow, nowMs: number): Promise<void> {
	await tx.sql.deleteFrom("guests").where("residentId", "=", account.id).execute();
	await tx.sql.deleteFrom("knownAddresses").where("accountId", "=", account.id).execute();
	await forgetCounts(tx.sql, emailSubject("resident", account.email));
	await updateAccount(tx, await deactivate(tx, account), {
		displayName: "",
		email: "",
		unit: "",
		searchKey: "",
		passwordHash: null,
		closedAt: instant(nowMs),
	});
}

/** Closes the account for good and erases what names anyone. Dates and entries stay. */
export async function completeDeletion(
	context: Context,
	{ community }: Caller,
	id: string,
): Promise<DeletionRequest> {
	const done = await context.db.transact(async (tx) => {
		const request = await tx.sql
			.updateTable("deletionRequests")
			.set({ status: "done" })
			.where("id", "=", id)
			.where("communityId", "=", community.id)
			.returningAll()
			.executeTakeFirstOrThrow(notFound);
		const account = await lockAccount(tx, request.residentId);
		if (account.closedAt) return request;
		await erasePasses(context, tx, account.id, todayIn(community, context.clock()));
		await eraseAccount(tx, account, context.clock());
		return request;
	});
	await context.db.dropOldCopies();
	return done;
}
