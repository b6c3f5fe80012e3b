import { emailField, lineOfText, type Resident, searchKey } from "@guest-pass/rules";
import * as z from "zod";
import {
	addAccount,
	lockOwnAccount,
	newAccount,
	type Person,
	personSearchKey,
	requireFreeEmail,
	residentView,
	statusWhenOpen,
	updateAccount,
} from "../accounts/accounts";
import { deactivate } from "../accounts/deactivation";
import { sendLink, voidLinks } from "../accounts/password-links";
import type { Caller, Context } from "../core/context";
import { notFound, Problem } from "../core/problem";
import type { Transaction } from "../db/database";
import { mapPage, type Page, type PageRequest, readPage } from "../db/paging";
import { includes } from "../db/search";
import type { AccountRow } from "../db/tables";

export const personSchema = z.object({
	displayName: lineOfText(100),
	email: emailField,
	unit: lineOfText(40),
});

export type InvitedResident = Resident & { link: string };

/** Residents by name. Accounts that were closed at their owner's request are left out. */
export async function searchResidents(
	{ db }: Context,
	{ community }: Caller,
	{ q, ...page }: PageRequest & { q?: string | undefined },
): Promise<Page<Resident>> {
	let query = db.sql
		.selectFrom("accounts")
		.selectAll()
		.where("communityId", "=", community.id)
		.where("realm", "=", "resident")
		.where("closedAt", "is", null);
	if (q)
		query = query.where((eb) =>
			eb.or([includes("searchKey", searchKey(q)), includes("email", q.toLowerCase())]),
		);
	return mapPage(
		await readPage(query, { table: "accounts", by: "searchKey", direction: "asc" }, page),
		residentView,
	);
}

export async function readResident(
	{ db }: Context,
	{ community }: Caller,
	id: string,
): Promise<Resident> {
	const account = await db.sql
		.selectFrom("accounts")
		.selectAll()
		.where("id", "=", id)
		.where("communityId", "=", community.id)
		.where("realm", "=", "resident")
		.executeTakeFirstOrThrow(notFound);
	return residentView(account);
}

export function inviteResident(
	context: Context,
	{ community }: Caller,
	person: Person,
): Promise<InvitedResident> {
	return context.db.transact(async (tx) => {
		const account = await addAccount(
			tx,
			newAccount(community.id, "resident", person, context.clock()),
		);
		return { ...residentView(account), link: await sendLink(context, tx, account) };
	});
}

function withResident<Result>(
	{ db }: Context,
	office: Caller,
	id: string,
	work: (tx: Transaction, account: AccountRow) => Promise<Result>,
): Promise<Result> {
	return db.transact(async (tx) => {
		const account = await lockOwnAccount(tx, office.account, "resident", id);
		if (account.closedAt) throw new Problem(409, "account_closed");
		return work(tx, account);
	});
}

export function changeResident(
	context: Context,
	office: Caller,
	id: string,
	changes: Partial<Person>,
): Promise<Resident> {
	return withResident(context, office, id, async (tx, account) => {
		if (changes.email !== undefined && changes.email !== account.email) {
			if (account.status !== "deactivated") await requireFreeEmail(tx, "resident", changes.email);
			// Links that went to the old address must not open the account.
			await voidLinks(tx, id);
		}
		const searchKey = personSearchKey({ ...account, ...changes });
		return residentView(await updateAccount(tx, account, { ...changes, searchKey }));
	});
}

export function resendInvitation(
	context: Context,
	office: Caller,
	id: string,
): Promise<InvitedResident> {
	return withResident(context, office, id, async (tx, account) => ({
		...residentView(account),
		link: await sendLink(context, tx, account),
	}));
}

export function deactivateResident(
	context: Context,
	office: Caller,
	id: string,
): Promise<Resident> {
	return withResident(context, office, id, async (tx, account) =>
		residentView(await deactivate(tx, account)),
	);
}

export function reactivateResident(
	context: Context,
	office: Caller,
	id: string,
): Promise<Resident> {
	return withResident(context, office, id, async (tx, account) => {
		if (account.status !== "deactivated") return residentView(account);
		await requireFreeEmail(tx, "resident", account.email);
		return residentView(await updateAccount(tx, account, { status: statusWhenOpen(account) }));
	});
}
