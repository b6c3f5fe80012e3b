import { isUpcoming, type Pass } from "@guest-pass/rules";
import { batched } from "../core/batching";
import { type Caller, type Context, todayIn } from "../core/context";
import { mapPage, newestFirst, type Page, type PageRequest, readPage } from "../db/paging";
import { prepared } from "../db/prepared";
import {
	type LabelledPass,
	lockPass,
	passView,
	requireReach,
	savePass,
	selectPasses,
} from "./store";
import { movePass } from "./transitions";

export function bySoonestStart(one: LabelledPass, other: LabelledPass): number {
	if (one.startDate !== other.startDate) return one.startDate < other.startDate ? -1 : 1;
	return one.id < other.id ? -1 : 1;
}

const findListed = prepared(
	(sql, { residentIds, earliest }: { residentIds: string[]; earliest: string }) =>
		selectPasses(sql).where("residentId", "in", residentIds).where("listedUntil", ">=", earliest),
);

const readListed = batched<{ residentId: string; today: string }, LabelledPass[]>(
	async ({ db }, lists) => {
		const rows = await findListed(db.sql, {
			residentIds: lists.map(({ residentId }) => residentId),
			earliest: lists.map(({ today }) => today).sort()[0]!,
		});
		return lists.map(({ residentId, today }) =>
			rows.filter((row) => row.residentId === residentId && row.listedUntil! >= today),
		);
	},
);

/** The upcoming passes by start date, and with `notices` also those that have news to tell. */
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
		.map((pass) => passView(context, pass));
}

export async function listOwnPasses(
	context: Context,
	{ account }: Caller,
	page: PageRequest,
): Promise<Page<Pass>> {
	const query = selectPasses(context.db.sql).where("residentId", "=", account.id);
	return mapPage(await readPage(query, newestFirst("passes"), page), (pass) =>
		passView(context, pass),
	);
}

export async function readOwnPass(
	context: Context,
	{ account }: Caller,
	id: string,
): Promise<Pass> {
	const pass = await selectPasses(context.db.sql).where("passes.id", "=", id).executeTakeFirst();
	return passView(context, requireReach(account, pass));
}

export function cancelOwnPass(
	context: Context,
	{ account, community }: Caller,
	id: string,
): Promise<Pass> {
	return context.db.transact(async (tx) => {
		const pass = requireReach(account, await lockPass(tx, id));
		const today = todayIn(community, context.clock());
		return passView(context, await movePass(context, tx, pass, { action: "cancel", today }));
	});
}

export function dismissNotice(context: Context, { account }: Caller, id: string): Promise<void> {
	return context.db.transact(async (tx) => {
		const pass = requireReach(account, await lockPass(tx, id));
		const hasNews = pass.endedAs !== null || pass.gateDate !== null;
		if (hasNews && !pass.dismissed) await savePass(context, tx, pass, { dismissed: true });
	});
}
