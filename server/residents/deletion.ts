import { type DeletionRequest, deletionRequestSchema } from "@guest-pass/rules";
import * as z from "zod";
import { lockAccount, raiseAccountRevision } from "../accounts/accounts";
import { instant } from "../core/clock";
import type { Caller, Context } from "../core/context";
import { newId } from "../core/ids";
import { Problem, unauthorized } from "../core/problem";
import type { Transaction } from "../db/database";
import type { Sql } from "../db/engine";
import { newestFirst, type Page, type PageRequest, readPage } from "../db/paging";
import { eraseResident } from "./erasure";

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

export async function countOpenDeletionRequests(
	{ db }: Context,
	{ community }: Caller,
): Promise<number> {
	const { count } = await db.sql
		.selectFrom("deletionRequests")
		.select((eb) => eb.fn.countAll<number>().as("count"))
		.where("communityId", "=", community.id)
		.where("status", "=", "open")
		.executeTakeFirstOrThrow();
	return count;
}

export function completeDeletion(
	context: Context,
	office: Caller,
	id: string,
): Promise<DeletionRequest> {
	return context.db.transact(async (tx) => {
		const request = tx.sql
			.selectFrom("deletionRequests")
			.selectAll()
			.where("id", "=", id)
			.where("communityId", "=", office.community.id);
		const { residentId } = await request.executeTakeFirstOrThrow(noSuchRequest);
		await eraseResident(context, tx, office, await lockAccount(tx, residentId));
		// If it was withdrawn while the lock was awaited, this undoes the erasure.
		return request.executeTakeFirstOrThrow(noSuchRequest);
	});
}

function noSuchRequest(): Problem {
	const detail = "There is no such request. The resident may have withdrawn it.";
	return new Problem(404, "not_found", { detail });
}
