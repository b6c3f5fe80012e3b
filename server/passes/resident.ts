import { type Allowance, isUpcoming, type Pass } from "@guest-pass/rules";
import { sql } from "kysely";
import { batched } from "../core/batching";
import { type Caller, type Context, todayIn } from "../core/context";
import { remaining } from "../core/limits";
import { mapPage, type Page, type PageRequest, readPage } from "../db/paging";
import { idempotencyColumns, oncePerKey } from "./idempotency";
import { type Dismissal, dismissalColumns } from "./notices";
import { lockPass, readPass, requireReach, savePass, selectPasses } from "./store";
import { movePass } from "./transitions";
import { type LabelledPass, ownPassView } from "./view";

export function bySoonestStart(one: LabelledPass, other: LabelledPass): number {
	if (one.startDate !== other.startDate) return one.startDate < other.startDate ? -1 : 1;
	return one.id < other.id ? -1 : 1;
}

const readListed = batched<{ residentId: string; today: string }, LabelledPass[]>(
	async ({ db }, lists) => {
		const residentIds = lists.map(({ residentId }) => residentId);
		// With the date as a parameter, PostgreSQL would plan the query afresh every time.
		const firstDay = sql.lit(lists.map(({ today }) => today).sort()[0]!);
		const rows = await selectPasses(db.sql)
			.where("residentId", "in", residentIds)
			.where("listedUntil", ">=", firstDay)
			.execute();
		return lists.map(({ residentId, today }) =>
			rows.filter((row) => row.residentId === residentId && row.listedUntil! >= today),
		);
	},
);

/** The upcoming passes by start date, and with `notices` also those that have one. */
export async function listUpcoming(
	context: Context,
	{ account, community }: Caller,
	notices: boolean,
): Promise<Pass[]> {
	const today = todayIn(community, context.clock());
	const listed = await readListed(context, { residentId: account.id, today });
	return listed
		.filter((pass) => notices || isUpcoming(pass, today))
		.sort(bySoonestStart)
		.map((pass) => ownPassView(context, account, pass));
}

/** Latest first, by when each was made or by when its visit starts. */
export async function listOwnPasses(
	context: Context,
	{ account }: Caller,
	{ order, ...page }: PageRequest & { order: "created" | "visit" },
): Promise<Page<Pass>> {
	const query = selectPasses(context.db.sql).where("residentId", "=", account.id);
	const by = order === "visit" ? "startDate" : "createdAt";
	return mapPage(await readPage(query, { table: "passes", by, direction: "desc" }, page), (pass) =>
		ownPassView(context, account, pass),
	);
}

export async function readOwnPass(
	context: Context,
	{ account }: Caller,
	id: string,
): Promise<Pass> {
	return ownPassView(context, account, requireReach(account, await readPass(context.db.sql, id)));
}

export function cancelOwnPass(
	context: Context,
	caller: Caller,
	id: string,
	key?: string,
): Promise<Pass> {
	return oncePerKey(
		context,
		caller,
		idempotencyColumns(key, { cancel: id }),
		async (tx, { today }) => {
			const pass = requireReach(caller.account, await lockPass(tx, id));
			return movePass(context, tx, pass, { action: "cancel", today });
		},
	);
}

export function dismiss(
	context: Context,
	{ account }: Caller,
	id: string,
	dismissal: Dismissal,
): Promise<void> {
	return context.db.transact(async (tx) => {
		const pass = requireReach(account, await lockPass(tx, id));
		const changes = dismissalColumns(pass, dismissal);
		if (changes) await savePass(context, tx, pass, changes);
	});
}

export async function readAllowance(
	{ db, clock }: Context,
	{ account }: Caller,
): Promise<Allowance> {
	const [passes, texts] = await Promise.all([
		remaining(db.sql, { limit: "passes", subject: account.id }, clock()),
		remaining(db.sql, { limit: "textsForResident", subject: account.id }, clock()),
	]);
	return { passes, texts };
}
