import { isOpen, type Update } from "@guest-pass/rules";
import * as z from "zod";
import type { PassRow } from "../db/tables";

function hasFailedText(pass: PassRow): boolean {
	return pass.status === "ready" && pass.textStatus === "failed";
}

/** Whether an update is still worth telling, now that the pass has come to this. */
function stillMatters(update: Update, before: PassRow, after: PassRow): boolean {
	if (!isOpen(after.status)) return update === "change_unanswered";
	if (after.entryCount > before.entryCount) return update === "change_denied";
	return update !== "text_failed" || hasFailedText(after);
}

/**
 * What these changes do to a pass's notice. They bring a new one by setting `update` or `endedAs`,
 * by failing its text, or by clearing `dismissed`, as an arrival does.
 */
export function noticeColumns(before: PassRow, changes: Partial<PassRow>): Partial<PassRow> {
	const after = { ...before, ...changes };
	const textFails =
		hasFailedText(after) && (!hasFailedText(before) || after.guestMobile !== before.guestMobile);
	const latest = textFails ? "text_failed" : after.update;
	const update = latest && stillMatters(latest, before, after) ? latest : null;
	const isNew = textFails || changes.update || changes.endedAs || changes.dismissed === false;
	return isNew ? { update, dismissed: false, noticeVersion: before.version + 1 } : { update };
}

export const dismissalSchema = z.object({
	version: z.int().optional().describe("The version that was seen. A later notice stays."),
	renewal: z.boolean().optional().describe("Dismiss the offer to renew, and not the notice"),
});
export type Dismissal = z.infer<typeof dismissalSchema>;

/** What a dismissal changes, or null if nothing. */
export function dismissalColumns(
	pass: PassRow,
	{ version = pass.version, renewal }: Dismissal,
): Partial<PassRow> | null {
	if (renewal) return pass.renewalDismissed ? null : { renewalDismissed: true };
	const hasNotice = !pass.dismissed && (pass.endedAs ?? pass.update ?? pass.gateDate) !== null;
	return hasNotice && pass.noticeVersion <= version ? { dismissed: true, update: null } : null;
}
