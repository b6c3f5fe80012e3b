import { type PendingChange, problemMessage, statusOn } from "@guest-pass/rules";
import type { Caller, Context } from "../../core/context";
import { digest } from "../../core/secrets";
import { listAwaitingApproval, listWaitingChanges } from "../../passes/office";
import { selectHostedPasses, type StaffPass, staffPassView } from "../../passes/staff-view";

// A request is a pending pass, or a ready pass's waiting change, with exactly the details that the
// office was shown. Its key names those, so the same pass with other details is another request.

export function askedFor(pass: StaffPass): PendingChange {
	return pass.pendingChange ?? pass;
}

export function askedAt(pass: StaffPass): string {
	return pass.pendingChange ? pass.changeRequestedAt! : pass.createdAt;
}

export function requestKey(pass: StaffPass): string {
	const { guestName, startDate, endDate, weekdays } = askedFor(pass);
	const shown = JSON.stringify([guestName, startDate, endDate, weekdays, pass.note]);
	return [pass.id, Date.parse(askedAt(pass)), digest(shown).slice(0, 10)].join(".");
}

function readKey(key: string): { passId: string; askedAtMs: number } {
	const [passId = "", askedAtMs = "0"] = key.split(".");
	return { passId, askedAtMs: Number(askedAtMs) };
}

/** All that waits, soonest first: each pass in a list of its own, and a party's in one list. */
export async function listRequests(context: Context, caller: Caller): Promise<StaffPass[][]> {
	const lists = await Promise.all([
		listAwaitingApproval(context, caller),
		listWaitingChanges(context, caller),
	]);
	const order = (pass: StaffPass): string => askedFor(pass).startDate + askedAt(pass) + pass.id;
	const groups = new Map<string, StaffPass[]>();
	for (const pass of lists.flat().sort((one, other) => (order(one) < order(other) ? -1 : 1))) {
		const id = pass.partyId ?? pass.id;
		const group = groups.get(id) ?? [];
		groups.set(id, group);
		group.push(pass);
	}
	return [...groups.values()];
}

const DECISIONS = {
	approved: "Approved",
	denied: "Denied",
	cancelled: "Cancelled",
	change_approved: "Change approved",
	change_denied: "Change denied",
} as const;

/** "Denied by Pat Lee", for the office's latest decision on a pass. */
export function wordDecision({ decision, decidedBy }: StaffPass): string | null {
	return decision && `${DECISIONS[decision]} by ${decidedBy}`;
}

export function reasonOf(pass: StaffPass): string | null {
	return pass.decision === "change_denied" ? pass.changeDenyReason : pass.denyReason;
}

/** What became of a request. Null if its pass still waits, perhaps with other details. */
export function wordOutcome(pass: StaffPass, key: string, today: string): string | null {
	const status = statusOn(pass, today);
	if (status === "expired" || (status === "cancelled" && pass.decision !== "cancelled"))
		return problemMessage(status, "en");
	if (pass.decidedAt && Date.parse(pass.decidedAt) >= readKey(key).askedAtMs)
		return [wordDecision(pass), reasonOf(pass)].filter(Boolean).join(": ");
	return status === "pending" || pass.pendingChange ? null : "This change no longer waits.";
}

/** The passes that these keys are for, in their order. Another community's are undefined. */
export async function readRequested(
	context: Context,
	{ community }: Caller,
	keys: string[],
): Promise<(StaffPass | undefined)[]> {
	const ids = keys.map((key) => readKey(key).passId);
	const rows = await selectHostedPasses(context.db.sql).where("passes.id", "in", ids).execute();
	return ids.map((id) => {
		const row = rows.find((row) => row.id === id && row.communityId === community.id);
		return row && staffPassView(context, row);
	});
}
