import { setImmediate as nextTurn } from "node:timers/promises";
import { newAccount, type Person, personSearchKey } from "../../accounts/accounts";
import { mailLinks } from "../../accounts/password-links";
import type { Caller, Context } from "../../core/context";
import type { Transaction } from "../../db/database";
import type { Sql } from "../../db/engine";
import type { AccountRow } from "../../db/tables";
import { readRoster, type RosterRow, type RowError } from "./read";

const ROWS_AT_A_TIME = 50;

interface Change {
	person: Person;
	/** The account as it stood, unless the resident is new. */
	before?: AccountRow | undefined;
}

interface Plan {
	changes: Change[];
	errors: RowError[];
}

export interface RosterReport extends Plan {
	headings: string[];
	added: number;
	updated: number;
	unchanged: number;
}

async function plan(
	sql: Sql,
	communityId: string,
	rows: RosterRow[],
	lock: boolean,
): Promise<Plan> {
	const emails = rows.map(({ person }) => person.email);
	const accounts = await sql
		.selectFrom("accounts")
		.selectAll()
		.where("email", "in", emails)
		.where("realm", "=", "resident")
		.$if(lock, (query) => query.orderBy("id").forNoKeyUpdate())
		.execute();

	const { changes, errors }: Plan = { changes: [], errors: [] };
	for (const { row, person } of rows) {
		const known = accounts.filter(({ email }) => email === person.email);
		const before = known.find(({ status }) => status !== "deactivated");
		if (before?.communityId === communityId) {
			const differs = before.displayName !== person.displayName || before.unit !== person.unit;
			if (differs) changes.push({ person, before });
		} else if (known.some((account) => account.communityId === communityId)) {
			const message = `The email ${person.email} belongs to a deactivated resident. Reactivate them on their own page.`;
			errors.push({ row, message });
		} else if (before) {
			errors.push({ row, message: `The email ${person.email} is taken by another account.` });
		} else {
			changes.push({ person });
		}
	}
	return { changes, errors };
}

async function save(
	context: Context,
	tx: Transaction,
	communityId: string,
	changes: Change[],
): Promise<void> {
	if (changes.length === 0) return;
	const accounts = changes.map(({ person, before }) =>
		before
			? { ...before, ...person, searchKey: personSearchKey(person) }
			: newAccount(communityId, "resident", person, context.clock()),
	);
	await tx.sql
		.insertInto("accounts")
		.values(accounts)
		.onConflict((conflict) =>
			conflict.column("id").doUpdateSet((eb) => ({
				displayName: eb.ref("excluded.displayName"),
				unit: eb.ref("excluded.unit"),
				searchKey: eb.ref("excluded.searchKey"),
			})),
		)
		.execute();
	const newIds = accounts.flatMap(({ id }, index) => (changes[index]?.before ? [] : id));
	await mailLinks(context, tx, "invitation", newIds);
}

/**
 * Adds and invites new residents and updates known ones, matched by email. It writes in short
 * transactions, so an import that is cut short is finished by importing the same file again.
 */
export async function importRoster(
	context: Context,
	{ community }: Caller,
	file: Uint8Array,
	{ dryRun }: { dryRun: boolean },
): Promise<RosterReport> {
	const { headings, rows, errors } = await readRoster(file);
	const changes: Change[] = [];
	let unchanged = 0;
	for (let start = 0; start < rows.length; start += ROWS_AT_A_TIME) {
		const batch = rows.slice(start, start + ROWS_AT_A_TIME);
		const planned = dryRun
			? await plan(context.db.sql, community.id, batch, false)
			: await context.db.transact(async (tx) => {
					const locked = await plan(tx.sql, community.id, batch, true);
					await save(context, tx, community.id, locked.changes);
					return locked;
				});
		changes.push(...planned.changes);
		errors.push(...planned.errors);
		unchanged += batch.length - planned.changes.length - planned.errors.length;
		// SQLite's calls never yield, so the gate would otherwise wait for the whole roster.
		await nextTurn();
	}
	errors.sort((one, other) => one.row - other.row);
	const updated = changes.filter(({ before }) => before).length;
	return { headings, changes, errors, added: changes.length - updated, updated, unchanged };
}
