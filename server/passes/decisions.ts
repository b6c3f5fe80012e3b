import { lineOfText, planApproval, statusOn, isOpen } from "@guest-pass/rules";
import * as z from "zod";
import { lockAccount } from "../accounts/accounts";
import { instant } from "../core/clock";
import { type Caller, type Context, todayIn } from "../core/context";
import { Problem } from "../core/problem";
import type { Transaction } from "../db/database";
import type { PassNews, PassRow } from "../db/tables";
import { recordOwnPass } from "../guests/guests";
import { mailResident } from "../messages/mail";
import { applyEdits, editFor } from "./change";
import { readStaffPass, type StaffPass } from "./staff-view";
import { lockPass, type PassEdit, readPass, requireReach } from "./store";
import { movePasses, NO_PENDING_CHANGE } from "./transitions";
import { type LabelledPass, passView } from "./view";

export const versionSchema = z.object({
	version: z.int().optional().describe("Refuse with pass_changed unless this is still the version"),
});
export const denialSchema = versionSchema.extend({ reason: lineOfText(200) });

type RequestDecision = { action: "approve" | "cancel" } | { action: "deny"; reason: string };
type ChangeDecision = { action: "approveChange" } | { action: "denyChange"; reason: string };
export type Decision = (RequestDecision | ChangeDecision) & z.infer<typeof versionSchema>;

/** How each decision is recorded on its pass, and mailed to its resident. */
export const OUTCOMES = {
	approve: { decision: "approved", mail: "approved" },
	deny: { decision: "denied", mail: "denied" },
	cancel: { decision: "cancelled", mail: "cancelled" },
	approveChange: { decision: "change_approved", mail: "changeApproved" },
	denyChange: { decision: "change_denied", mail: "changeDenied" },
} as const satisfies Record<Decision["action"], { decision: PassRow["decision"]; mail: PassNews }>;

function signedBy({ clock }: Context, { account }: Caller, { action }: Decision): Partial<PassRow> {
	return {
		decision: OUTCOMES[action].decision,
		decidedBy: account.id,
		decidedAt: instant(clock()),
	};
}

function endingOf(decision: RequestDecision): Partial<PassRow> {
	if (decision.action === "deny") return { endedAs: "denied", denyReason: decision.reason };
	return decision.action === "cancel" ? { endedAs: "cancelled_by_office" } : {};
}

/** Approves, denies or cancels locked passes, and gives those that it moved. */
export async function decideRequests(
	context: Context,
	tx: Transaction,
	caller: Caller,
	passes: LabelledPass[],
	decision: RequestDecision,
): Promise<LabelledPass[]> {
	const moved = await movePasses(context, tx, passes, {
		action: decision.action,
		today: todayIn(caller.community, context.clock()),
		changes: { ...endingOf(decision), ...signedBy(context, caller, decision) },
	});
	const ownReady = moved.filter(({ status, partyId }) => status === "ready" && !partyId);
	for (const { guestId } of ownReady) await recordOwnPass(tx, guestId);
	return moved;
}

/** The edit that decides a pass's waiting change. Null if that can no longer be approved. */
export function editForDecision(
	context: Context,
	caller: Caller,
	pass: LabelledPass,
	decision: ChangeDecision,
): PassEdit | null {
	const decided = {
		...NO_PENDING_CHANGE,
		...signedBy(context, caller, decision),
		update: OUTCOMES[decision.action].decision,
	};
	if (decision.action === "denyChange") {
		return { pass, changes: { ...decided, changeDenyReason: decision.reason } };
	}
	const plan = planApproval(passView(context, pass), todayIn(caller.community, context.clock()));
	return plan && { pass, changes: { ...editFor(context, pass, plan).changes, ...decided } };
}

async function decideChange(
	context: Context,
	tx: Transaction,
	caller: Caller,
	pass: LabelledPass,
	decision: ChangeDecision,
): Promise<LabelledPass[]> {
	const status = statusOn(pass, todayIn(caller.community, context.clock()));
	if (!isOpen(status)) throw new Problem(409, status);
	if (!pass.pendingChange) {
		if (pass.decision === OUTCOMES[decision.action].decision) return [];
		throw new Problem(409, "no_change_waiting");
	}
	const edit = editForDecision(context, caller, pass, decision);
	if (!edit) throw new Problem(409, "change_outdated");
	return applyEdits(context, tx, [edit]);
}

function isAboutChange(decision: Decision): decision is ChangeDecision {
	return decision.action === "approveChange" || decision.action === "denyChange";
}

/**
 * Carries out one of the office's decisions. Repeating one changes nothing, and a clerk who gives
 * the `version` that they saw learns from the refusal who decided first.
 */
export function decide(
	context: Context,
	caller: Caller,
	id: string,
	decision: Decision,
): Promise<StaffPass> {
	const { account } = caller;
	return context.db.transact(async (tx) => {
		// A new name reaches the resident's saved guests.
		if (decision.action === "approveChange") {
			await lockAccount(tx, requireReach(account, await readPass(tx.sql, id)).residentId);
		}
		const pass = requireReach(account, await lockPass(tx, id));
		if (decision.version !== undefined && decision.version !== pass.version) {
			const current = await readStaffPass(context, tx.sql, account, id);
			throw new Problem(409, "pass_changed", { pass: current });
		}
		const decided = isAboutChange(decision)
			? await decideChange(context, tx, caller, pass, decision)
			: await decideRequests(context, tx, caller, [pass], decision);
		await mailResident(context, tx, OUTCOMES[decision.action].mail, decided);
		return readStaffPass(context, tx.sql, account, id);
	});
}
