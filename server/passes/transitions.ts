import {
	type CalendarDate,
	isOpen,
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
import { type LabelledPass, savePass } from "./store";
import { queueTexts } from "./texts";

interface Move {
	action: PassAction;
	today: CalendarDate;
	/** Saved along with the new status. */
	changes?: Partial<PassRow>;
}

/** A code that is taken breaks a unique index, and the transaction runs again with a new one. */
export function drawCredentials(context: Context): Pick<PassRow, "code" | "linkToken"> {
	return { code: context.drawCode(), linkToken: drawLinkToken() };
}

async function consequences(
	context: Context,
	tx: Transaction,
	pass: PassRow,
	action: PassAction,
): Promise<Partial<PassRow>> {
	if (!isOpen(TRANSITIONS[action].to))
		return pass.textStatus === "queued" ? { textStatus: "none" } : {};
	const [textStatus = "none"] = await queueTexts(context, tx, pass.textRequested ? [pass] : []);
	return { ...drawCredentials(context), textStatus };
}

/** The only way that a pass's status changes. The pass must be locked. */
export async function movePass(
	context: Context,
	tx: Transaction,
	pass: LabelledPass,
	{ action, today, changes }: Move,
): Promise<LabelledPass> {
	const judgement = effectOfAction(pass, action, today);
	if (judgement === "repeat") return pass;
	if (judgement === "refuse") throw new Problem(409, statusOn(pass, today));
	return savePass(context, tx, pass, {
		...changes,
		...(await consequences(context, tx, pass, action)),
		// An arrival that was dismissed earlier must not hide this news.
		...(changes?.endedAs && { dismissed: false }),
		status: TRANSITIONS[action].to,
	});
}
