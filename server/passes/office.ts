import { OPEN_STATUSES, PASS_STATUSES, type PassStatus } from "@guest-pass/rules";
import { type Caller, type Context, todayIn } from "../core/context";
import { readHistory } from "../db/history";
import { mapPage, type Page, type PageRequest } from "../db/paging";
import { bySoonestStart } from "./resident";
import { matchesSearch, selectHostedPasses, type StaffPass, staffPassView } from "./staff-view";

export { decide, denialSchema } from "./decisions";

interface PassSearch extends PageRequest {
	status?: PassStatus | undefined;
	q?: string | undefined;
}

export async function searchPasses(
	context: Context,
	{ community }: Caller,
	{ status, q, ...page }: PassSearch,
): Promise<Page<StaffPass>> {
	const { sql } = context.db;
	const history = {
		table: "passes",
		communityId: community.id,
		statuses: status ? [status] : PASS_STATUSES,
		search: q ? matchesSearch(q) : null,
	} as const;
	return mapPage(await readHistory(sql, selectHostedPasses(sql), history, page), (pass) =>
		staffPassView(context, pass),
	);
}

/** The passes that the office can still approve, soonest start first. */
export async function listAwaitingApproval(
	context: Context,
	{ community }: Caller,
): Promise<StaffPass[]> {
	const rows = await selectHostedPasses(context.db.sql)
		.where("passes.communityId", "=", community.id)
		.where("passes.status", "=", "pending")
		.where("passes.endDate", ">=", todayIn(community, context.clock()))
		.execute();
	return rows.sort(bySoonestStart).map((pass) => staffPassView(context, pass));
}

/** The passes with a change that waits for the office, longest waiting first. */
export async function listWaitingChanges(
	context: Context,
	{ community }: Caller,
): Promise<StaffPass[]> {
	const rows = await selectHostedPasses(context.db.sql)
		.where("passes.communityId", "=", community.id)
		.where("passes.pendingChange", "is not", null)
		.where("passes.endDate", ">=", todayIn(community, context.clock()))
		.orderBy("passes.changeRequestedAt")
		.orderBy("passes.id")
		.execute();
	return rows.map((pass) => staffPassView(context, pass));
}

/** One resident's upcoming passes, for the office to weigh when it deactivates them. */
export async function listOpenPassesOf(
	context: Context,
	{ community }: Caller,
	residentId: string,
): Promise<StaffPass[]> {
	const rows = await selectHostedPasses(context.db.sql)
		.where("passes.residentId", "=", residentId)
		.where("passes.listedUntil", ">=", todayIn(community, context.clock()))
		.where("accounts.communityId", "=", community.id)
		.where("passes.status", "in", OPEN_STATUSES)
		.execute();
	return rows.sort(bySoonestStart).map((pass) => staffPassView(context, pass));
}
