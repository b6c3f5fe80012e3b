import type { Context } from "../core/context";
import { checkEach, countEach, throwAnyRefusal, type Usage } from "../core/limits";
import type { Transaction } from "../db/database";
import type { PassRow, TextColumns, Topics } from "../db/tables";
import { mailResident } from "./mail";
import { addToOutbox } from "./outbox";

export const NOT_TEXTED: TextColumns = { textStatus: "none", textedAt: null, codeTexted: "no" };

export interface PassUpdate {
	/** Null for a new pass. */
	before: PassRow | null;
	after: PassRow;
}

interface Plan {
	pass: PassRow;
	/** The pass's columns, before any new text is counted in. */
	columns: TextColumns;
	topic: Topics["text"] | null;
	/** Whether a text that still waits for this pass must no longer go. */
	withdraw: boolean;
}

function columnsOf({ textStatus, textedAt, codeTexted }: TextColumns): TextColumns {
	return { textStatus, textedAt, codeTexted };
}

export function wantsText(pass: PassRow | null): boolean {
	return pass?.status === "ready" && pass.textRequested && pass.guestMobile !== null;
}

function sameDays(one: PassRow, other: PassRow): boolean {
	return (
		one.startDate === other.startDate &&
		one.endDate === other.endDate &&
		one.weekdays === other.weekdays
	);
}

function planText(pass: PassRow, columns: TextColumns): Plan {
	const isRepeat = columns.codeTexted !== "no";
	return { pass, columns, topic: isRepeat ? "passAgain" : "pass", withdraw: isRepeat };
}

function planUpdate({ before, after: pass }: PassUpdate): Plan {
	if (!before || before.guestMobile !== pass.guestMobile) {
		const withdraw = before !== null && before.codeTexted !== "no";
		return { pass, columns: NOT_TEXTED, topic: wantsText(pass) ? "pass" : null, withdraw };
	}

	const columns = columnsOf(before);
	if (!wantsText(pass)) {
		if (columns.textStatus === "queued") columns.textStatus = "none";
		const isCancelled = before.status === "ready" && pass.status === "cancelled";
		if (isCancelled && columns.codeTexted === "yes")
			return { pass, columns, topic: "cancelled", withdraw: true };
		// A waiting text stays for its courier to drop, who alone learns whether it had already left.
		return { pass, columns, topic: null, withdraw: false };
	}

	if (!wantsText(before)) return planText(pass, columns);
	if (sameDays(before, pass) || columns.codeTexted === "no")
		return { pass, columns, topic: null, withdraw: false };
	// A new message, since the channel would drop the new days under the id of the old.
	const topic = columns.codeTexted === "yes" ? "daysChanged" : "passAgain";
	return { pass, columns, topic, withdraw: true };
}

function limitsFor({ id, residentId }: PassRow): Usage[] {
	return [
		{ limit: "textsForResident", subject: residentId },
		{ limit: "textsForPass", subject: id },
	];
}

/** Counts the texts, and gives those that are past a daily limit. */
async function countTexts({ clock }: Context, tx: Transaction, plans: Plan[]): Promise<Set<Plan>> {
	const usages = plans.flatMap(({ pass }) => limitsFor(pass));
	const refusals = await countEach(tx.sql, usages, clock());
	return new Set(plans.filter((_, index) => refusals[2 * index] ?? refusals[2 * index + 1]));
}

// A cancellation follows a text that was counted, and leaves no code to share if it fails.
function carriesCode({ topic }: Plan): boolean {
	return topic !== null && topic !== "cancelled";
}

async function carryOut(context: Context, tx: Transaction, plans: Plan[]): Promise<TextColumns[]> {
	const withdrawn = plans.filter(({ withdraw }) => withdraw).map(({ pass }) => pass.id);
	if (withdrawn.length > 0) {
		await tx.sql
			.deleteFrom("outbox")
			.where("subjectId", "in", withdrawn)
			.where("kind", "=", "text")
			.execute();
	}

	const withCodes = plans.filter(carriesCode);
	let failed = new Set(withCodes);
	if (context.channels.text) {
		failed = await countTexts(context, tx, withCodes);
		const messages = plans.flatMap((plan) =>
			plan.topic && !failed.has(plan) ? { topic: plan.topic, subjectId: plan.pass.id } : [],
		);
		await addToOutbox(tx, "text", messages, context.clock());
		const untexted = [...failed].map(({ pass }) => pass);
		await mailResident(context, tx, "textFailed", untexted);
	}

	return plans.map((plan): TextColumns => {
		const { columns } = plan;
		if (!carriesCode(plan)) return columns;
		if (failed.has(plan)) return { ...columns, textStatus: "failed" };
		const codeTexted = columns.codeTexted === "no" ? "maybe" : columns.codeTexted;
		return { ...columns, textStatus: "queued", codeTexted };
	});
}

/**
 * Queues and withdraws the texts that these updates call for, and gives the columns to save with
 * each pass. The passes must be new or locked.
 */
export function queueTexts(
	context: Context,
	tx: Transaction,
	updates: PassUpdate[],
): Promise<TextColumns[]> {
	return carryOut(context, tx, updates.map(planUpdate));
}

/** Queues one more text of a locked, ready pass, or throws if that is past a daily limit. */
export async function queueTextAgain(
	context: Context,
	tx: Transaction,
	pass: PassRow,
): Promise<TextColumns> {
	throwAnyRefusal(await checkEach(tx.sql, limitsFor(pass), context.clock()));
	const [columns] = await carryOut(context, tx, [planText(pass, columnsOf(pass))]);
	return columns!;
}
