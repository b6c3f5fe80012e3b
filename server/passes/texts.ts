import { type Pass, statusOn } from "@guest-pass/rules";
import { type Caller, type Context, todayIn } from "../core/context";
import { checkEach, countEach, type Tally, throwAnyRefusal } from "../core/limits";
import { invalid, Problem } from "../core/problem";
import type { Transaction } from "../db/database";
import type { PassRow } from "../db/tables";
import { addToOutbox } from "../messages/outbox";
import { lockPass, passView, requireReach, savePass } from "./store";

type Textable = Pick<PassRow, "id" | "residentId">;

function talliesFor({ id, residentId }: Textable): Tally[] {
	return [
		{ limit: "textsForResident", subject: residentId },
		{ limit: "textsForPass", subject: id },
	];
}

/** Queues a text for each pass, each another resident's, and gives the status that each should take. */
export async function queueTexts(
	{ channels, clock }: Context,
	tx: Transaction,
	passes: Textable[],
): Promise<("queued" | "failed")[]> {
	if (!channels.text) return passes.map(() => "failed");
	const refusals = await countEach(tx.sql, passes.flatMap(talliesFor), clock());
	const allowed = passes.filter((_, index) => !refusals[2 * index] && !refusals[2 * index + 1]);
	await addToOutbox(
		tx,
		"text",
		allowed.map(({ id }) => ({ topic: "passAgain" as const, subjectId: id })),
		clock(),
	);
	return passes.map((pass) => (allowed.includes(pass) ? "queued" : "failed"));
}

export function textPass(
	context: Context,
	{ account, community }: Caller,
	id: string,
): Promise<Pass> {
	return context.db.transact(async (tx) => {
		const pass = requireReach(account, await lockPass(tx, id));
		const status = statusOn(pass, todayIn(community, context.clock()));
		if (status !== "ready") throw new Problem(409, status);
		if (!pass.guestMobile) throw invalid([{ field: "guestMobile", code: "mobile_required" }]);
		if (pass.textStatus === "queued") return passView(context, pass);

		throwAnyRefusal(await checkEach(tx.sql, talliesFor(pass), context.clock()));
		const [textStatus] = await queueTexts(context, tx, [pass]);
		return passView(
			context,
			await savePass(context, tx, pass, { textRequested: true, textStatus }),
		);
	});
}
