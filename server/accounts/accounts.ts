import { type Resident, searchKey } from "@guest-pass/rules";
import { instant } from "../core/clock";
import type { Account } from "../core/context";
import { newId } from "../core/ids";
import { notFound, Problem } from "../core/problem";
import type { Transaction } from "../db/database";
import type { Sql } from "../db/engine";
import type { AccountRow, Realm, Role } from "../db/tables";
import { canonicalEmail } from "./emails";

export interface Person {
	displayName: string;
	email: string;
	unit: string;
}

function realmOf(role: Role): Realm {
	return role === "resident" ? "resident" : "staff";
}

export function residentView({
	id,
	communityId,
	unit,
	displayName,
	email,
	status,
	locale,
}: Account): Resident {
	return { id, authUserId: id, communityId, unit, displayName, email, status, locale };
}

export function personSearchKey({ displayName, unit }: Person): string {
	return `${searchKey(displayName)}\t${searchKey(unit)}`;
}

/** The same for "Okafor, Theo" and "theo okafor". */
export function personKey(displayName: string): string {
	return searchKey(displayName).split(" ").sort().join(" ");
}

export function newAccount(
	communityId: string,
	role: Role,
	person: Person,
	nowMs: number,
): AccountRow {
	return {
		id: newId(),
		communityId,
		realm: realmOf(role),
		role,
		displayName: person.displayName,
		email: person.email,
		unit: person.unit,
		searchKey: personSearchKey(person),
		status: "invited",
		locale: "en",
		localeChosen: false,
		mailUpdates: true,
		mailArrivals: false,
		mailRequests: true,
		revision: 0,
		passwordHash: null,
		signInEra: 0,
		closedAt: null,
		createdAt: instant(nowMs),
	};
}

/**
 * The account of a realm that holds this email and is not deactivated. Version 0.1 let two spellings
 * of one email have an account each, so the spelling as typed comes first.
 */
export async function findByEmail(
	sql: Sql,
	realm: Realm,
	email: string,
): Promise<AccountRow | undefined> {
	const holders = await sql
		.selectFrom("accounts")
		.selectAll()
		.where("email", "in", [email, canonicalEmail(email)])
		.where("realm", "=", realm)
		.where("status", "<>", "deactivated")
		.execute();
	return holders.find((holder) => holder.email === email) ?? holders[0];
}

export async function requireFreeEmail(
	tx: Transaction,
	realm: Realm,
	email: string,
): Promise<void> {
	if (await findByEmail(tx.sql, realm, email)) throw new Problem(409, "email_taken");
}

export async function addAccount(tx: Transaction, account: AccountRow): Promise<AccountRow> {
	await requireFreeEmail(tx, account.realm, account.email);
	await tx.sql.insertInto("accounts").values(account).execute();
	return account;
}

/** Makes all else that changes this account, its sign-ins or its guests wait for the transaction. */
export function lockAccount(tx: Transaction, id: string): Promise<AccountRow> {
	return tx.sql
		.selectFrom("accounts")
		.selectAll()
		.where("id", "=", id)
		.forNoKeyUpdate()
		.executeTakeFirstOrThrow(notFound);
}

/** Like `lockAccount`, for an id that an office has given. */
export async function lockOwnAccount(
	tx: Transaction,
	office: Account,
	realm: Realm,
	id: string,
): Promise<AccountRow> {
	const account = await lockAccount(tx, id);
	if (account.communityId !== office.communityId || account.realm !== realm) throw notFound();
	return account;
}

/** Saves changes to an account, and tells its open apps to read it again. */
export function updateAccount(
	tx: Transaction,
	{ id }: Pick<AccountRow, "id">,
	changes: Partial<AccountRow>,
): Promise<AccountRow> {
	tx.signal(id);
	return tx.sql
		.updateTable("accounts")
		.set((eb) => ({ ...changes, revision: eb("revision", "+", 1) }))
		.where("id", "=", id)
		.returningAll()
		.executeTakeFirstOrThrow();
}

/** For a change to what is kept beside an account, such as its saved guests. */
export async function raiseAccountRevision(tx: Transaction, id: string): Promise<void> {
	await updateAccount(tx, { id }, {});
}
