import { ACCOUNT_STATUSES, emailField, lineOfText } from "@guest-pass/rules";
import * as z from "zod";
import type { Account, Caller, Context } from "../core/context";
import { notFound, Problem } from "../core/problem";
import { addAccount, findByEmail, lockAccount, lockOwnAccount, newAccount } from "./accounts";
import { deactivate } from "./deactivation";
import { makeLink, sendLink } from "./password-links";

const role = z.enum(["office", "gate"]);

export const newMemberSchema = z.object({ displayName: lineOfText(100), email: emailField, role });

export const memberSchema = z.object({
	id: z.string(),
	communityId: z.string(),
	displayName: z.string(),
	email: z.string(),
	role,
	status: z.enum(ACCOUNT_STATUSES),
});
export type Member = z.infer<typeof memberSchema>;

export const invitedMemberSchema = memberSchema.extend({ link: z.string() });
export type InvitedMember = z.infer<typeof invitedMemberSchema>;

export function memberView({ id, communityId, displayName, email, role, status }: Account): Member {
	return { id, communityId, displayName, email, role: role === "office" ? role : "gate", status };
}

export async function listMembers({ db }: Context, { community }: Caller): Promise<Member[]> {
	const rows = await db.sql
		.selectFrom("accounts")
		.selectAll()
		.where("communityId", "=", community.id)
		.where("realm", "=", "staff")
		.orderBy("searchKey")
		.execute();
	return rows.map(memberView);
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

export function deactivateMember({ db }: Context, caller: Caller, id: string): Promise<Member> {
	return db.transact(async (tx) => {
		// Locking them all stops two office accounts from deactivating each other at once.
		const offices = await tx.sql
			.selectFrom("accounts")
			.select("id")
			.where("communityId", "=", caller.community.id)
			.where("realm", "=", "staff")
			.where("role", "=", "office")
			.where("status", "<>", "deactivated")
			.orderBy("id")
			.forNoKeyUpdate()
			.execute();
		const account = await lockOwnAccount(tx, caller.account, "staff", id);
		if (offices.length === 1 && offices[0]?.id === id)
			throw new Problem(409, "last_office_account");
		return memberView(await deactivate(tx, account));
	});
}

/** For the operator, when a member of staff is locked out. */
export function makeStaffLink(context: Context, email: string): Promise<string> {
	return context.db.transact(async (tx) => {
		const account = await findByEmail(tx.sql, "staff", email);
		if (!account) throw notFound();
		return makeLink(context, tx, await lockAccount(tx, account.id));
	});
}
