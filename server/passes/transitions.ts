import {
	type CalendarDate,
	effectOfAction,
	type PassAction,
	statusOn,
	TRANSITIONS,
} from "@guest-pass/rules";
import type { Context } from "../core/context";
import { Problem } from "../core/problem";
import { drawLinkToken } from "../core/secrets";
import type { Transaction } from "../db/database";
import type { PassRow } from "../db/tables";
import { saveAndText } from "./store";
import type { LabelledPass } from "./view";

interface Move {
	action: PassAction;
	today: CalendarDate;
	/** Saved along with the new status. */
	changes?: Partial<PassRow>;
}

/** Keeps a statement within what both engines can bind. */
export const MOST_MOVED_AT_ONCE = 200;

export const NO_PENDING_CHANGE = { pendingChange: null, changeRequestedAt: null } as const;

/** A code that is taken breaks a unique index, and the transaction runs again with a new one. */
export function drawCredentials(context: Context): Pick<PassRow, "code" | "linkToken"> {
	return { code: context.drawCode(), linkToken: drawLinkToken() };
}

function consequences(context: Context, pass: PassRow, action: PassAction): Partial<PassRow> {
	if (action === "approve") return { ...drawCredentials(context), update: "approved" };
	if (action !== "expire") return NO_PENDING_CHANGE;
	if (pass.status === "pending") return { endedAs: "unanswered" };
	return pass.pendingChange ? { ...NO_PENDING_CHANGE, update: "change_unanswered" } : {};
}

/**
 * The only way that a pass's status changes. The passes must be locked. Gives those that moved,
 * which leaves out any that were there already, and throws if one cannot move.
 */
export function movePasses(
	context: Context,
	tx: Transaction,
	passes: LabelledPass[],
	{ action, today, changes }: Move,
): Promise<LabelledPass[]> {
	const edits = passes.flatMap((pass) => {
		const effect = effectOfAction(pass, action, today);
		if (effect === "refuse") throw new Problem(409, statusOn(pass, today));
		if (effect === "repeat") return [];
		const status = TRANSITIONS[action].to;
		return { pass, changes: { ...changes, ...consequences(context, pass, action), status } };
	});
	return saveAndText(context, tx, edits);
}

export async function movePass(
	context: Context,
	tx: Transaction,
	pass: LabelledPass,
	move: Move,
): Promise<LabelledPass> {
	const [moved = pass] = await movePasses(context, tx, [pass], move);
	return moved;
}
