import type { Account } from "../core/context";
import type { Transaction } from "../db/database";
import type { Sql } from "../db/engine";
import type { PartyRow } from "../db/tables";
import { requireReach, selectPartyPasses } from "../passes/store";
import type { LabelledPass } from "../passes/view";

export type StoredParty = PartyRow & { passes: LabelledPass[] };

export async function readPartyRow(sql: Sql, account: Account, id: string): Promise<PartyRow> {
	const party = await sql.selectFrom("parties").selectAll().where("id", "=", id).executeTakeFirst();
	return requireReach(account, party);
}

export async function readParty(sql: Sql, account: Account, id: string): Promise<StoredParty> {
	const party = await readPartyRow(sql, account, id);
	return { ...party, passes: await selectPartyPasses(sql, id).execute() };
}

/** Locks a party's passes. Its resident's lock, taken first, covers its own row and added guests. */
export async function lockParty(
	tx: Transaction,
	account: Account,
	id: string,
): Promise<StoredParty> {
	const party = await readPartyRow(tx.sql, account, id);
	const passes = await selectPartyPasses(tx.sql, id).forNoKeyUpdate("passes").execute();
	return { ...party, passes };
}

export async function saveParty(
	tx: Transaction,
	id: string,
	changes: Partial<PartyRow>,
): Promise<void> {
	await tx.sql.updateTable("parties").set(changes).where("id", "=", id).execute();
}

/** The party with these newer copies of some of its passes. */
export function withPasses(party: StoredParty, newer: LabelledPass[]): StoredParty {
	const byId = new Map([...party.passes, ...newer].map((pass) => [pass.id, pass]));
	return { ...party, passes: [...byId.values()] };
}
