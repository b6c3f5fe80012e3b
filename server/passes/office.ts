import { OPEN_STATUSES, PASS_STATUSES, type PassStatus } from "@guest-pass/rules";
import { unitsNamedBy } from "../accounts/units";
import { type Caller, type Context, todayIn } from "../core/context";
import type { Sql } from "../db/engine";
import { readHistory } from "../db/history";
import { mapPage, newestFirst, type Page, type PageRequest, readRows, toPage } from "../db/paging";
import { bySoonestStart } from "./resident";
import {
	type HostedPass,
	matchesSearch,
	selectHostedPasses,
	type StaffPass,
	staffPassView,
} from "./staff-view";

interface PassSearch extends PageRequest {
	status?: PassStatus | undefined;
	q?: string | undefined;
}

// Begins the cursor of a page that ends among the passes of a unit that the search names.
const AT_HOME = "home:";

/** Reads each resident's latest apart, since one query for them all would sort their whole history. */
async function readPassesOfUnits(
	sql: Sql,
	{ communityId, statuses }: { communityId: string; statuses: readonly PassStatus[] },
	units: string[],
	page: PageRequest,
): Promise<HostedPass[]> {
	const residents = await sql
		.selectFrom("accounts")
		.select("id")
		.where("communityId", "=", communityId)
		.where("unit", "in", units)
		.execute();
	const passes = selectHostedPasses(sql).where("passes.status", "in", statuses);
	const found: HostedPass[] = [];
	for (const { id } of residents) {
		const own = passes.where("passes.residentId", "=", id);
		found.push(...(await readRows(own, newestFirst("passes"), page)));
	}
	return found.sort((one, other) => (one.createdAt + one.id < other.createdAt + other.id ? 1 : -1));
}

async function readMatches(
	sql: Sql,
	communityId: string,
	{ status, q, after, limit }: PassSearch,
): Promise<Page<HostedPass>> {
	const statuses = status ? [status] : PASS_STATUSES;
	const units = q ? await unitsNamedBy(sql, communityId, q) : [];
	const history = {
		table: "passes",
		communityId,
		statuses,
		search: q ? matchesSearch(q) : null,
	} as const;
	const ofOthers = selectHostedPasses(sql).where("accounts.unit", "not in", units);
	if (units.length === 0 || (after && !after.startsWith(AT_HOME))) {
		return readHistory(sql, ofOthers, history, { after, limit });
	}

	const homePage = { after: after?.slice(AT_HOME.length), limit };
	const home = await readPassesOfUnits(sql, history, units, homePage);
	const others = home.length > limit ? null : await readHistory(sql, ofOthers, history, { limit });
	if (others && home.length === 0) return others;
	const { items, next } = toPage([...home, ...(others?.items ?? [])], "createdAt", limit);
	return { items, next: next && home.length >= limit ? AT_HOME + next : next };
}

/** Newest first, after the passes of a unit that the search names. */
export async function searchPasses(
	context: Context,
	{ community }: Caller,
	search: PassSearch,
): Promise<Page<StaffPass>> {
	const page = await readMatches(context.db.sql, community.id, search);
	return mapPage(page, (pass) => staffPassView(context, pass));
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
