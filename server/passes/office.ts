import { lineOfText, OPEN_STATUSES, PASS_STATUSES, type PassStatus } from "@guest-pass/rules";
import * as z from "zod";
import { type Caller, type Context, todayIn } from "../core/context";
import { readHistory } from "../db/history";
import { mapPage, type Page, type PageRequest } from "../db/paging";
import type { PassRow } from "../db/tables";
import { bySoonestStart } from "./resident";
import {
	matchesSearch,
	readStaffPass,
	selectHostedPasses,
	type StaffPass,
	staffPassView,
} from "./staff-view";
import { lockPass, requireReach } from "./store";
import { movePass } from "./transitions";

export const denialSchema = z.object({ reason: lineOfText(200) });

export type Decision = { action: "approve" | "cancel" } | { action: "deny"; reason: string };

function recordOf(decision: Decision): Partial<PassRow> {
	if (decision.action === "deny") return { endedAs: "denied", denyReason: decision.reason };
	return decision.action === "cancel" ? { endedAs: "cancelled_by_office" } : {};
}

export function decide(
	context: Context,
	{ account, community }: Caller,
	id: string,
	decision: Decision,
): Promise<StaffPass> {
	return context.db.transact(async (tx) => {
		const pass = requireReach(account, await lockPass(tx, id));
		await movePass(context, tx, pass, {
			action: decision.action,
			today: todayIn(community, context.clock()),
			changes: { ...recordOf(decision), decidedBy: account.id },
		});
		return readStaffPass(context, tx.sql, account, id);
	});
}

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
