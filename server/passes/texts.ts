import { guestText, type Pass, statusOn } from "@guest-pass/rules";
import { SECOND_MS } from "../core/clock";
import { type Caller, type Context, type Text, todayIn, Undeliverable } from "../core/context";
import { checkEach, countEach, type Tally, throwAnyRefusal } from "../core/limits";
import { invalid, Problem } from "../core/problem";
import type { Transaction } from "../db/database";
import type { OutboxRow, PassRow } from "../db/tables";
import type { Delivery } from "../messages/courier";
import { enqueue } from "../messages/outbox";
import { guestLink, lockPass, passView, requireReach, savePass } from "./store";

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
	await enqueue(
		tx,
		"text",
		allowed.map(({ id }) => id),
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

async function compose(
	{ db, clock, publicUrl }: Context,
	message: OutboxRow,
): Promise<Text | null> {
	const pass = await db.sql
		.selectFrom("passes")
		.innerJoin("communities", "communities.id", "passes.communityId")
		.innerJoin("accounts", "accounts.id", "passes.residentId")
		.selectAll("passes")
		.select(["communities.name as communityName", "communities.timezone", "accounts.locale"])
		.where("passes.id", "=", message.subjectId)
		.executeTakeFirstOrThrow();
	const { code, linkToken, guestMobile } = pass;
	if (statusOn(pass, todayIn(pass, clock())) !== "ready" || !code || !linkToken || !guestMobile)
		return null;
	const body = guestText({ ...pass, code, link: guestLink(publicUrl, linkToken) }, pass.locale);
	return { id: message.id, to: guestMobile, body };
}

export const textDelivery: Delivery = {
	kind: "text",
	atOnce: 32,
	timeoutMs: 10 * SECOND_MS,
	retryForMs: 60 * SECOND_MS,
	longestPauseMs: 8 * SECOND_MS,

	async send(context, message, giveUp) {
		const text = await compose(context, message);
		if (!text) return "dropped";
		if (!context.channels.text) throw new Undeliverable("No texting channel is set.");
		await context.channels.text(text, giveUp);
		return "sent";
	},

	async record(context, tx, message, outcome) {
		const pass = await lockPass(tx, message.subjectId);
		// A text that left just as its pass was cancelled still reached the guest, and says so.
		if (outcome !== "sent" && pass.textStatus !== "queued") return;
		await savePass(context, tx, pass, { textStatus: outcome === "dropped" ? "none" : outcome });
	},
};
