import { type DateRange, isOpen } from "@guest-pass/rules";
import type { Account } from "../core/context";
import type { Transaction } from "../db/database";
import type { Sql } from "../db/engine";
import type { PartyRow, PassRow } from "../db/tables";
import { requireReach, selectPartyPasses } from "../passes/store";
import { type LabelledPass, readPendingChange } from "../passes/view";

export type StoredParty = PartyRow & { passes: LabelledPass[] };

export async function readPartyRow(sql: Sql, account: Account, id: string): Promise<PartyRow> {
	const party = await sql.selectFrom("parties").selectAll().where("id", "=", id).executeTakeFirst();
	return requireReach(account, party);
}

/**
 * The party's dates as they stand. Those that it was last given count only while an open pass has or
 * asks for them, so that a guest who is added later never gets dates that the office refused.
 */
export function standingDates(party: DateRange, passes: PassRow[]): DateRange {
	const open = passes.filter(({ status }) => isOpen(status));
	const held: DateRange[] = open.flatMap((pass) => [pass, readPendingChange(pass) ?? pass]);
	const isHeld = held.some(
		({ startDate, endDate }) => startDate === party.startDate && endDate === party.endDate,
	);
	const { startDate, endDate } = isHeld ? party : (open[0] ?? party);
	return { startDate, endDate };
}

export async function readParty(sql: Sql, account: Account, id: string): Promise<StoredParty> {
	const party = await readPartyRow(sql, account, id);
	const passes = await selectPartyPasses(sql, id).execute();
	return { ...party, ...standingDates(party, passes), passes };
}

/** Locks a party's passes. Its resident's lock, taken first, covers its own row and added guests. */
export async function lockParty(
	tx: Transaction,
	account: Account,
	id: string,
): Promise<StoredParty> {
	const party = await readPartyRow(tx.sql, account, id);
	const passes = await selectPartyPasses(tx.sql, id).forNoKeyUpdate("passes").execute();
	return { ...party, ...standingDates(party, passes), passes };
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
