import { hash } from "node:crypto";
import { type CalendarDate, isUpcoming, type Pass, partySchema } from "@guest-pass/rules";
import * as z from "zod";
import { lockAccount } from "../accounts/accounts";
import { type Caller, type Context, todayIn } from "../core/context";
import { Problem } from "../core/problem";
import type { Transaction } from "../db/database";
import type { Sql } from "../db/engine";
import type { PassRow } from "../db/tables";
import { mailResident } from "../messages/mail";
import { applyEdits } from "../passes/change";
import { decideRequests, editForDecision, OUTCOMES } from "../passes/decisions";
import { selectHostedPasses, staffPassSchema, staffPassView } from "../passes/staff-view";
import type { LabelledPass } from "../passes/view";
import { lockParty, readPartyRow, standingDates } from "./store";

export const staffPartySchema = partySchema.extend({
	version: z
		.int()
		.describe("Stands for all that waits in the party. It changes, but need not rise."),
	passes: z.array(staffPassSchema),
});
export type StaffParty = z.infer<typeof staffPartySchema>;

export type PartyDecision = ({ action: "approve" } | { action: "deny"; reason: string }) & {
	version?: number | undefined;
};

function waitsForOffice(pass: Pass | PassRow, today: CalendarDate): boolean {
	return isUpcoming(pass, today) && (pass.status === "pending" || pass.pendingChange !== null);
}

/** One number for the passes that wait in a party, which differs once any joins, leaves or changes. */
export function partyVersion(waiting: Pick<Pass, "id" | "version">[]): number {
	const versions = waiting.map(({ id, version }) => `${id} ${version}`).sort();
	return hash("sha256", versions.join(), "buffer").readUIntBE(0, 6);
}

export async function readStaffParty(
	context: Context,
	sql: Sql,
	{ account, community }: Caller,
	id: string,
): Promise<StaffParty> {
	const party = await readPartyRow(sql, account, id);
	const rows = await selectHostedPasses(sql)
		.where("passes.partyId", "=", id)
		.orderBy("passes.id")
		.execute();
	const today = todayIn(community, context.clock());
	const version = partyVersion(rows.filter((pass) => waitsForOffice(pass, today)));
	const passes = rows.map((pass) => staffPassView(context, pass));
	return { ...party, ...standingDates(party, rows), version, passes };
}

/** A change that can no longer be approved goes on waiting, to be denied or to lapse. */
function decideChanges(
	context: Context,
	tx: Transaction,
	caller: Caller,
	passes: LabelledPass[],
	decision: PartyDecision,
): Promise<LabelledPass[]> {
	const onChange =
		decision.action === "deny"
			? ({ action: "denyChange", reason: decision.reason } as const)
			: ({ action: "approveChange" } as const);
	const edits = passes.flatMap((pass) => editForDecision(context, caller, pass, onChange) ?? []);
	return applyEdits(context, tx, edits);
}

/** Decides all that waits in a party: its pending passes, and the changes to its ready ones. */
export function decideParty(
	context: Context,
	caller: Caller,
	id: string,
	decision: PartyDecision,
): Promise<StaffParty> {
	const { account, community } = caller;
	return context.db.transact(async (tx) => {
		await lockAccount(tx, (await readPartyRow(tx.sql, account, id)).residentId);
		const party = await lockParty(tx, account, id);
		const today = todayIn(community, context.clock());
		const waiting = party.passes.filter((pass) => waitsForOffice(pass, today));
		if (decision.version !== undefined && decision.version !== partyVersion(waiting)) {
			throw new Problem(409, "pass_changed");
		}

		const pending = waiting.filter(({ status }) => status === "pending");
		const changing = waiting.filter(({ status }) => status === "ready");
		const moved = await decideRequests(context, tx, caller, pending, decision);
		const changed = await decideChanges(context, tx, caller, changing, decision);
		if (waiting.length > 0 && moved.length + changed.length === 0)
			throw new Problem(409, "change_outdated");

		const action = moved.length > 0 ? decision.action : (`${decision.action}Change` as const);
		// The mail is worded from the last of these.
		await mailResident(context, tx, OUTCOMES[action].mail, [...changed, ...moved]);
		return readStaffParty(context, tx.sql, caller, id);
	});
}
