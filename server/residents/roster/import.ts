import { setImmediate as nextTurn } from "node:timers/promises";
import { unitKey } from "@guest-pass/rules";
import {
	newAccount,
	type Person,
	personKey,
	personSearchKey,
	updateAccount,
} from "../../accounts/accounts";
import type { Caller, Context } from "../../core/context";
import type { Transaction } from "../../db/database";
import type { Sql } from "../../db/engine";
import { readPage } from "../../db/paging";
import { mailInvitations } from "../../messages/links";
import { changeResident } from "../residents";
import type { Roster, RosterRow, RowError } from "./read";

const ROWS_AT_A_TIME = 50;
const RESIDENTS_AT_A_TIME = 500;

type Resident = Person & { id: string };

interface Change {
	person: Person;
	/** The account as it stood, unless the resident is new. */
	before?: Resident | undefined;
}

/** A new email under the name and unit of a resident whose own email the file lacks. */
export interface Question extends RosterRow {
	namesake: Resident;
}

/** For each such email, the id of the account that is to take it, or "new" for an account of its own. */
export type Answers = Partial<Record<string, string>>;

interface Plan {
	changes: Change[];
	errors: RowError[];
	questions: Question[];
}

export interface RosterReport extends Plan {
	added: number;
	updated: number;
	unchanged: number;
}

interface Job {
	communityId: string;
	/** The residents whose email the file lacks, by `homeKey`. */
	unlisted: Map<string, Resident>;
	/** For each of those, the one email that they are to take. */
	newEmails: Map<string, string>;
	answers: Answers;
}

function homeKey({ displayName, unit }: Person): string {
	return `${personKey(displayName)}\t${unitKey(unit)}`;
}

async function findUnlisted(
	sql: Sql,
	communityId: string,
	rows: RosterRow[],
): Promise<Job["unlisted"]> {
	const listed = new Set(rows.map(({ person }) => person.email));
	const residents = sql
		.selectFrom("accounts")
		.selectAll()
		.where("communityId", "=", communityId)
		.where("realm", "=", "resident")
		.where("status", "<>", "deactivated");
	const unlisted = new Map<string, Resident>();
	let after: string | undefined;
	do {
		const page = await readPage(
			residents,
			{ table: "accounts", by: "searchKey", direction: "asc" },
			{ limit: RESIDENTS_AT_A_TIME, after },
		);
		for (const resident of page.items)
			if (!listed.has(resident.email)) unlisted.set(homeKey(resident), resident);
		after = page.next ?? undefined;
		await nextTurn();
	} while (after);
	return unlisted;
}

async function plan(sql: Sql, job: Job, rows: RosterRow[], lock: boolean): Promise<Plan> {
	const { communityId, unlisted, newEmails, answers } = job;
	const accounts = await sql
		.selectFrom("accounts")
		.selectAll()
		.where("realm", "=", "resident")
		.where(
			"email",
			"in",
			rows.map(({ person }) => person.email),
		)
		.$if(lock, (query) => query.orderBy("id").forNoKeyUpdate())
		.execute();

	const { changes, errors, questions }: Plan = { changes: [], errors: [], questions: [] };
	for (const { row, person } of rows) {
		const known = accounts.filter(({ email }) => email === person.email);
		const before = known.find(({ status }) => status !== "deactivated");
		const namesake = unlisted.get(homeKey(person));
		if (before?.communityId === communityId) {
			const differs = before.displayName !== person.displayName || before.unit !== person.unit;
			if (differs) changes.push({ person, before });
		} else if (known.some((account) => account.communityId === communityId)) {
			const message = `The email ${person.email} belongs to a deactivated resident. Reactivate them on their own page.`;
			errors.push({ row, message });
		} else if (before) {
			errors.push({ row, message: `The email ${person.email} is taken by another account.` });
		} else if (!namesake || answers[person.email] === "new") {
			changes.push({ person });
		} else if (newEmails.get(namesake.id) === person.email) {
			changes.push({ person, before: namesake });
		} else {
			questions.push({ row, person, namesake });
		}
	}
	return { changes, errors, questions };
}

const changesEmail = ({ person, before }: Change): boolean =>
	!!before && before.email !== person.email;

async function save(
	context: Context,
	tx: Transaction,
	communityId: string,
	changes: Change[],
): Promise<void> {
	for (const { person, before } of changes) {
		if (before) await updateAccount(tx, before, { ...person, searchKey: personSearchKey(person) });
	}
	const added = changes.flatMap(({ person, before }) =>
		before ? [] : newAccount(communityId, "resident", person, context.clock()),
	);
	if (added.length === 0) return;
	await tx.sql.insertInto("accounts").values(added).execute();
	await mailInvitations(
		context,
		tx,
		"invitation",
		added.map(({ id }) => id),
	);
}

async function carryOut(
	context: Context,
	office: Caller,
	job: Job,
	rows: RosterRow[],
): Promise<Plan> {
	const planned = await context.db.transact(async (tx) => {
		const locked = await plan(tx.sql, job, rows, true);
		await save(
			context,
			tx,
			job.communityId,
			locked.changes.filter((change) => !changesEmail(change)),
		);
		return locked;
	});
	// A new email also ends sign-ins and sends a link, as when the office edits the resident.
	for (const { person, before } of planned.changes.filter(changesEmail)) {
		await changeResident(context, office, before!.id, person);
	}
	return planned;
}

/**
 * Adds and invites new residents and updates known ones, matched by email. It writes in short
 * transactions, so an import that is cut short is finished by importing the same file again.
 */
export async function importRoster(
	context: Context,
	office: Caller,
	{ rows, errors }: Roster,
	{ dryRun, answers = {} }: { dryRun: boolean; answers?: Answers },
): Promise<RosterReport> {
	const communityId = office.community.id;
	const unlisted = await findUnlisted(context.db.sql, communityId, rows);
	const newEmails = new Map(Object.entries(answers).map(([email, id = ""]) => [id, email]));
	const job = { communityId, unlisted, newEmails, answers };
	const plans: Plan[] = [];
	for (let start = 0; start < rows.length; start += ROWS_AT_A_TIME) {
		const batch = rows.slice(start, start + ROWS_AT_A_TIME);
		plans.push(
			await (dryRun
				? plan(context.db.sql, job, batch, false)
				: carryOut(context, office, job, batch)),
		);
		// SQLite's calls never yield, so the gate would otherwise wait for the whole roster.
		await nextTurn();
	}
	const changes = plans.flatMap((one) => one.changes);
	const refused = plans.flatMap((one) => one.errors);
	const questions = plans.flatMap((one) => one.questions);
	const updated = changes.filter(({ before }) => before).length;
	return {
		changes,
		questions,
		errors: errors.concat(refused),
		added: changes.length - updated,
		updated,
		unchanged: rows.length - changes.length - refused.length - questions.length,
	};
}

/** Every row that was left out, with why. */
export function skippedRows({ errors, questions }: RosterReport): RowError[] {
	const unanswered = questions.map(({ row, namesake: { displayName, unit, email } }) => ({
		row,
		message: `${displayName} of unit ${unit} already has an account, as ${email}. If this is the same person, change their email. If not, invite them apart.`,
	}));
	return errors.concat(unanswered).sort((one, other) => one.row - other.row);
}

/** Whether the community's units already include a street, as in "12 Elm St, 1". */
export async function haveStreets(sql: Sql, communityId: string): Promise<boolean> {
	const home = sql
		.selectFrom("accounts")
		.select("id")
		.where("communityId", "=", communityId)
		.where("realm", "=", "resident")
		.where("unit", "like", "%, %");
	return !!(await home.limit(1).executeTakeFirst());
}
