import { lineOfText, type Resident } from "@guest-pass/rules";
import * as z from "zod";
import {
	addAccount,
	findByEmail,
	lockOwnAccount,
	newAccount,
	type Person,
	personSearchKey,
	requireFreeEmail,
	residentView,
	updateAccount,
} from "../accounts/accounts";
import { deactivate } from "../accounts/deactivation";
import { accountEmailField, canonicalEmail } from "../accounts/emails";
import { sendLink, voidLinks } from "../accounts/password-links";
import { forgetClients } from "../accounts/sign-in-limits";
import { voidSignIns } from "../accounts/tokens";
import type { Caller, Context } from "../core/context";
import { notFound, Problem } from "../core/problem";
import type { Transaction } from "../db/database";
import type { AccountRow } from "../db/tables";

export const personSchema = z.object({
	displayName: lineOfText(100),
	email: accountEmailField,
	unit: lineOfText(100),
});

type InvitedResident = Resident & { link: string };
/** Has a link if the change called for a new invitation. */
export type ChangedResident = Resident & { link?: string };

export function readResident(
	{ db }: Context,
	{ community }: Caller,
	id: string,
): Promise<AccountRow> {
	return db.sql
		.selectFrom("accounts")
		.selectAll()
		.where("id", "=", id)
		.where("communityId", "=", community.id)
		.where("realm", "=", "resident")
		.executeTakeFirstOrThrow(notFound);
}

/** The deactivated resident who could no longer come back if this email were invited afresh. */
export async function findFormerHolder(
	{ db }: Context,
	{ community }: Caller,
	email: string,
): Promise<AccountRow | undefined> {
	if (await findByEmail(db.sql, "resident", email)) return undefined;
	return db.sql
		.selectFrom("accounts")
		.selectAll()
		.where("email", "=", email)
		.where("communityId", "=", community.id)
		.where("realm", "=", "resident")
		.orderBy("id", "desc")
		.executeTakeFirst();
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

/** An account with no password is of no use until it has a link that works. */
async function inviteIfWaiting(
	context: Context,
	tx: Transaction,
	account: AccountRow,
): Promise<ChangedResident> {
	const link = account.status === "invited" ? await sendLink(context, tx, account) : undefined;
	return { ...residentView(account), link };
}

/**
 * Gives a locked account to whoever reads the new address. The old one may have been someone else's,
 * so its links, sign-ins and password all end.
 */
async function changeEmail(
	tx: Transaction,
	account: AccountRow,
	email: string,
): Promise<AccountRow> {
	const status = account.status === "deactivated" ? "deactivated" : "invited";
	if (status === "invited") await requireFreeEmail(tx, "resident", email);
	await voidLinks(tx, account.id);
	await voidSignIns(tx, account);
	await forgetClients(tx, account);
	return updateAccount(tx, account, { email, status, passwordHash: null });
}

export function changeResident(
	context: Context,
	office: Caller,
	id: string,
	{ email, ...changes }: Partial<Person>,
): Promise<ChangedResident> {
	return withResident(context, office, id, async (tx, before) => {
		const searchKey = personSearchKey({ ...before, ...changes });
		const account = await updateAccount(tx, before, { ...changes, searchKey });
		if (email === undefined || email === canonicalEmail(account.email))
			return residentView(account);
		return inviteIfWaiting(context, tx, await changeEmail(tx, account, email));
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
): Promise<ChangedResident> {
	return withResident(context, office, id, async (tx, account) => {
		if (account.status !== "deactivated") return residentView(account);
		await requireFreeEmail(tx, "resident", account.email);
		const status = account.passwordHash ? "active" : "invited";
		return inviteIfWaiting(context, tx, await updateAccount(tx, account, { status }));
	});
}
