import {
	type ChangePlan,
	isOpen,
	type Pass,
	type PassChange,
	type PassPolicy,
	planChange,
	statusOn,
} from "@guest-pass/rules";
import { instant } from "../core/clock";
import type { Caller, Context } from "../core/context";
import { Problem, checkedValue } from "../core/problem";
import type { Transaction } from "../db/database";
import type { PassRow } from "../db/tables";
import { followChangedPass } from "../guests/correcting";
import { mailOffice } from "../messages/mail";
import { idempotencyColumns, oncePerKey } from "./idempotency";
import { lockPass, type PassEdit, requireReach, saveAndText, termColumns } from "./store";
import { drawCredentials, NO_PENDING_CHANGE } from "./transitions";
import { type LabelledPass, passView, readPendingChange } from "./view";

function pendingColumns({ clock }: Context, pass: PassRow, plan: ChangePlan): Partial<PassRow> {
	const pendingChange = plan.pendingChange && JSON.stringify(plan.pendingChange);
	if (pendingChange === pass.pendingChange) return {};
	if (!pendingChange) return NO_PENDING_CHANGE;
	const outdated = pass.update === "change_approved" || pass.update === "change_denied";
	return {
		pendingChange,
		changeRequestedAt: instant(clock()),
		changeDenyReason: null,
		...(outdated && { update: null }),
	};
}

/** The edit that carries out a plan. */
export function editFor(context: Context, pass: LabelledPass, plan: ChangePlan): PassEdit {
	const changes = {
		...termColumns(plan.terms),
		...pendingColumns(context, pass, plan),
		...(plan.newCode && drawCredentials(context)),
	};
	return { pass, changes };
}

/** The edit that a resident's change makes to a pass. Throws if the change is not allowed. */
export function planEdit(
	context: Context,
	pass: LabelledPass,
	change: PassChange,
	policy: PassPolicy,
): PassEdit {
	const status = statusOn(pass, policy.today);
	if (!isOpen(status)) throw new Problem(409, status);
	return editFor(context, pass, checkedValue(planChange(passView(context, pass), change, policy)));
}

function changesAnything({ pass, changes }: PassEdit): boolean {
	return Object.entries(changes).some(([column, value]) => pass[column as keyof PassRow] !== value);
}

/** A new mobile belongs to the name that was asked for with it, even while that name waits. */
function forSavedGuest({ pass, changes }: PassEdit): PassRow {
	const after = { ...pass, ...changes };
	const waiting = after.guestMobile !== pass.guestMobile && readPendingChange(after);
	return waiting ? { ...after, guestName: waiting.guestName } : after;
}

/**
 * Saves the edits that change anything, with all that follows for saved guests, texts and the
 * office. The passes and their one resident must be locked. Gives the passes that changed.
 */
export async function applyEdits(
	context: Context,
	tx: Transaction,
	planned: PassEdit[],
	chosenGuestId: string | null = null,
): Promise<LabelledPass[]> {
	const edits: PassEdit[] = [];
	for (const { pass, changes } of planned.filter(changesAnything)) {
		const now = instant(context.clock());
		const guestId = await followChangedPass(
			tx,
			pass,
			forSavedGuest({ pass, changes }),
			now,
			chosenGuestId,
		);
		edits.push({ pass, changes: { ...changes, guestId } });
	}
	const waiting = edits.find(({ changes }) => changes.pendingChange);
	if (waiting) await mailOffice(context, tx, waiting.pass.communityId);
	return saveAndText(context, tx, edits);
}

export function changePass(
	context: Context,
	caller: Caller,
	id: string,
	change: PassChange,
	key?: string,
): Promise<Pass> {
	return oncePerKey(
		context,
		caller,
		idempotencyColumns(key, { id, change }),
		async (tx, policy) => {
			const pass = requireReach(caller.account, await lockPass(tx, id));
			const edit = planEdit(context, pass, change, policy);
			const [changed = pass] = await applyEdits(context, tx, [edit], change.guestId);
			return changed;
		},
	);
}
