import { ACCOUNT_STATUSES, lineOfText } from "@guest-pass/rules";
import * as z from "zod";
import type { Account, Caller, Context } from "../core/context";
import { notFound, Problem } from "../core/problem";
import type { Transaction } from "../db/database";
import type { AccountRow } from "../db/tables";
import {
	addAccount,
	findByEmail,
	lockAccount,
	lockOwnAccount,
	newAccount,
	updateAccount,
} from "./accounts";
import { deactivate } from "./deactivation";
import { accountEmailField, canonicalEmail } from "./emails";
import { invitationMailField, withInvitationMails } from "./invitations";
import { makeLink, sendLink } from "./password-links";

const role = z.enum(["office", "gate"]);

export const newMemberSchema = z.object({
	displayName: lineOfText(100),
	email: accountEmailField,
	role,
});

export const memberSchema = z.object({
	id: z.string(),
	communityId: z.string(),
	displayName: z.string(),
	email: z.string(),
	role,
	status: z.enum(ACCOUNT_STATUSES),
});
type Member = z.infer<typeof memberSchema>;

export const listedMemberSchema = memberSchema.extend({ invitationMail: invitationMailField });
export type ListedMember = z.infer<typeof listedMemberSchema>;

export const invitedMemberSchema = memberSchema.extend({ link: z.string() });
type InvitedMember = z.infer<typeof invitedMemberSchema>;

export function memberView({ id, communityId, displayName, email, role, status }: Account): Member {
	return { id, communityId, displayName, email, role: role === "office" ? role : "gate", status };
}

export async function listMembers({ db }: Context, { community }: Caller): Promise<ListedMember[]> {
	const rows = await db.sql
		.selectFrom("accounts")
		.selectAll()
		.where("communityId", "=", community.id)
		.where("realm", "=", "staff")
		.orderBy("searchKey")
		.execute();
	return withInvitationMails(db.sql, rows.map(memberView));
}

export function addMember(
	context: Context,
	{ community }: Caller,
	{ role, ...person }: z.infer<typeof newMemberSchema>,
): Promise<InvitedMember> {
	return context.db.transact(async (tx) => {
		const account = await addAccount(
			tx,
			newAccount(community.id, role, { ...person, unit: "" }, context.clock()),
		);
		return { ...memberView(account), link: await sendLink(context, tx, account) };
	});
}

/** A new invitation, or a reset link for someone who has a password. */
export function sendMemberLink(
	context: Context,
	office: Caller,
	id: string,
): Promise<InvitedMember> {
	return context.db.transact(async (tx) => {
		const account = await lockOwnAccount(tx, office.account, "staff", id);
		return { ...memberView(account), link: await sendLink(context, tx, account) };
	});
}

/** The office accounts that can sign in. Locking them stops two from deactivating each other at once. */
async function lockActiveOffices(tx: Transaction, communityId: string): Promise<string[]> {
	const offices = await tx.sql
		.selectFrom("accounts")
		.select("id")
		.where("communityId", "=", communityId)
		.where("realm", "=", "staff")
		.where("role", "=", "office")
		.where("status", "=", "active")
		.orderBy("id")
		.forNoKeyUpdate()
		.execute();
	return offices.map(({ id }) => id);
}

export function deactivateMember({ db }: Context, caller: Caller, id: string): Promise<Member> {
	return db.transact(async (tx) => {
		const officeIds = await lockActiveOffices(tx, caller.community.id);
		const account = await lockOwnAccount(tx, caller.account, "staff", id);
		if (officeIds.length === 1 && officeIds[0] === id)
			throw new Problem(409, "last_office_account");
		return memberView(await deactivate(tx, account));
	});
}

/** Lets a deactivated office account back in, only where no one is left who could invite it again. */
async function reopenOffice(tx: Transaction, email: string): Promise<AccountRow> {
	const account = await tx.sql
		.selectFrom("accounts")
		.selectAll()
		.where("email", "=", canonicalEmail(email))
		.where("role", "=", "office")
		.orderBy("id", "desc")
		.executeTakeFirstOrThrow(notFound);
	if ((await lockActiveOffices(tx, account.communityId)).length > 0) throw notFound();
	return updateAccount(tx, account, { status: "invited", passwordHash: null });
}

/** For the operator, when a member of staff is locked out. */
export function makeStaffLink(context: Context, email: string): Promise<string> {
	return context.db.transact(async (tx) => {
		const { id } = (await findByEmail(tx.sql, "staff", email)) ?? (await reopenOffice(tx, email));
		return makeLink(context, tx, await lockAccount(tx, id));
	});
}
