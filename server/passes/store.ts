import { type CalendarDate, isOpen, type PassTerms, searchKey } from "@guest-pass/rules";
import { type Expression, type SelectQueryBuilder, sql } from "kysely";
import { instant } from "../core/clock";
import type { Account, Context } from "../core/context";
import { notFound } from "../core/problem";
import type { Transaction } from "../db/database";
import type { Sql } from "../db/engine";
import type { PassRow, Tables } from "../db/tables";
import { queueTexts } from "../messages/texts";
import { noticeColumns } from "./notices";
import type { LabelledPass } from "./view";

const UNTIL_DISMISSED = "9999-12-31";

export function selectPasses(
	sql: Sql,
): SelectQueryBuilder<Tables, "passes" | "passTypes", LabelledPass> {
	return sql
		.selectFrom("passes")
		.innerJoin("passTypes", "passTypes.id", "passes.passTypeId")
		.selectAll("passes")
		.select("passTypes.label as passTypeLabel");
}

/** A party's passes, in the order in which their guests were listed. */
export function selectPartyPasses(
	sql: Sql,
	partyId: string,
): SelectQueryBuilder<Tables, "passes" | "passTypes", LabelledPass> {
	return selectPasses(sql).where("passes.partyId", "=", partyId).orderBy("passes.id");
}

/** A resident reaches their own passes and parties, and staff their community's. */
export function requireReach<Row extends Pick<PassRow, "residentId" | "communityId">>(
	account: Account,
	row: Row | undefined,
): Row {
	const reaches =
		account.role === "resident"
			? row?.residentId === account.id
			: row?.communityId === account.communityId;
	if (!row || !reaches) throw notFound();
	return row;
}

export function readPass(sql: Sql, id: string): Promise<LabelledPass> {
	return selectPasses(sql).where("passes.id", "=", id).executeTakeFirstOrThrow(notFound);
}

/** Reads a pass and makes every other change to it wait. Whoever gets here first decides a race. */
export function lockPass(tx: Transaction, id: string): Promise<LabelledPass> {
	return selectPasses(tx.sql)
		.where("passes.id", "=", id)
		.forNoKeyUpdate("passes")
		.executeTakeFirstOrThrow(notFound);
}

export function termColumns(terms: PassTerms): Pick<PassRow, keyof PassTerms | "searchKey"> {
	return {
		guestName: terms.guestName,
		searchKey: searchKey(terms.guestName),
		guestMobile: terms.guestMobile,
		textRequested: terms.textRequested,
		startDate: terms.startDate,
		endDate: terms.endDate,
		weekdays: terms.weekdays?.join("") ?? null,
		note: terms.note,
	};
}

function listedUntil(pass: PassRow): CalendarDate | null {
	if (isOpen(pass.status)) return pass.endDate;
	// The app counts a party's arrivals from its list.
	if (pass.status === "used" && pass.partyId) return pass.endDate;
	if (pass.dismissed) return null;
	if (pass.endedAs ?? pass.update) return UNTIL_DISMISSED;
	return pass.status === "used" ? pass.gateDate : null;
}

export interface PassEdit {
	/** As it was read when it was locked. */
	pass: LabelledPass;
	changes: Partial<PassRow>;
}

function withBookkeeping({ pass, changes }: PassEdit, nowMs: number): Partial<PassRow> {
	const noticed = { ...changes, ...noticeColumns(pass, changes) };
	return {
		...noticed,
		listedUntil: listedUntil({ ...pass, ...noticed }),
		version: pass.version + 1,
		updatedAt: instant(nowMs),
	};
}

/** What to set a column to, in one statement, so that each of these passes gets its own value. */
function valueForEach(passes: PassRow[], column: keyof PassRow): Expression<unknown> {
	const first = passes[0]![column];
	if (passes.every((pass) => pass[column] === first)) return sql.val(first);
	const cases = passes.map((pass) => sql`when ${pass.id} then ${pass[column]}`);
	// The last branch is never taken. It tells PostgreSQL the type of the others.
	return sql`case id ${sql.join(cases, sql` `)} else ${sql.ref(column)} end`;
}

/** Changes locked passes, raises their versions, and wakes their residents' held requests. */
export async function savePasses(
	{ clock }: Context,
	tx: Transaction,
	edits: PassEdit[],
): Promise<LabelledPass[]> {
	if (edits.length === 0) return [];
	const nowMs = clock();
	const changes = edits.map((edit) => withBookkeeping(edit, nowMs));
	const saved = edits.map(({ pass }, index) => ({ ...pass, ...changes[index] }));
	const columns = [...new Set(changes.flatMap(Object.keys))] as (keyof PassRow)[];
	await tx.sql
		.updateTable("passes")
		.set(Object.fromEntries(columns.map((column) => [column, valueForEach(saved, column)])))
		.where(
			"id",
			"in",
			saved.map(({ id }) => id),
		)
		.execute();
	for (const { residentId } of saved) tx.signal(residentId);
	return saved;
}

export async function savePass(
	context: Context,
	tx: Transaction,
	pass: LabelledPass,
	changes: Partial<PassRow>,
): Promise<LabelledPass> {
	const [saved] = await savePasses(context, tx, [{ pass, changes }]);
	return saved!;
}

/** Like `savePasses`, and queues whatever texts to their guests the changes call for. */
export async function saveAndText(
	context: Context,
	tx: Transaction,
	edits: PassEdit[],
): Promise<LabelledPass[]> {
	const updates = edits.map(({ pass, changes }) => ({
		before: pass,
		after: { ...pass, ...changes },
	}));
	const texts = await queueTexts(context, tx, updates);
	return savePasses(
		context,
		tx,
		edits.map(({ pass, changes }, index) => ({ pass, changes: { ...changes, ...texts[index] } })),
	);
}
