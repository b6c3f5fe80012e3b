import { cancelledText, changedDaysText, guestText } from "@guest-pass/rules";
import { HOUR_MS, instant, SECOND_MS } from "../core/clock";
import { type Context, type Text, todayIn, Undeliverable } from "../core/context";
import type { Transaction } from "../db/database";
import type { OutboxRow, TextColumns } from "../db/tables";
import type { Delivery, Outcome } from "../messages/delivery";
import { mailResident } from "../messages/mail";
import { addToOutbox } from "../messages/outbox";
import { wantsText } from "../messages/texts";
import { lockPass, savePass } from "../passes/store";
import { guestLink, withWeekdays } from "../passes/view";

type Message = OutboxRow<"text">;

const WORDING = {
	pass: guestText,
	passAgain: guestText,
	daysChanged: changedDaysText,
	cancelled: cancelledText,
};

async function compose({ db, clock, publicUrl }: Context, message: Message): Promise<Text | null> {
	// Read through the message's own row, which goes in the transaction that replaces a number.
	const pass = await db.sql
		.selectFrom("outbox")
		.innerJoin("passes", "passes.id", "outbox.subjectId")
		.innerJoin("communities", "communities.id", "passes.communityId")
		.innerJoin("accounts", "accounts.id", "passes.residentId")
		.selectAll("passes")
		.select(["communities.name as communityName", "communities.timezone"])
		.select(["accounts.displayName as hostName", "accounts.locale"])
		.where("outbox.id", "=", message.id)
		.executeTakeFirst();
	if (!pass?.guestMobile || !pass.code || !pass.linkToken) return null;

	const today = todayIn(pass, clock());
	const isWanted = message.topic === "cancelled" || wantsText(pass);
	if (!isWanted || pass.endDate < today) return null;
	const link = guestLink(publicUrl, pass.linkToken);
	const parts = { ...withWeekdays(pass), code: pass.code, link, today };
	return { id: message.id, to: pass.guestMobile, body: WORDING[message.topic](parts, pass.locale) };
}

async function record(
	context: Context,
	tx: Transaction,
	{ topic, subjectId, attempts }: Message,
	outcome: Outcome,
): Promise<void> {
	if (topic === "cancelled") return;
	const pass = await lockPass(tx, subjectId);
	const changes: Partial<TextColumns> = {};

	if (outcome === "sent") {
		// It left just as its pass was cancelled, so the guest has yet to hear of that.
		if (pass.status === "cancelled")
			await addToOutbox(tx, "text", [{ topic: "cancelled", subjectId }], context.clock());
		changes.textStatus = "sent";
		changes.textedAt = instant(context.clock());
		changes.codeTexted = "yes";
	} else if (pass.textStatus !== "queued") {
		return;
	} else if (outcome === "dropped") {
		changes.textStatus = "none";
	} else {
		changes.textStatus = "failed";
		if (outcome === "refused" && topic === "pass" && attempts === 1) changes.codeTexted = "no";
		await mailResident(context, tx, "textFailed", [pass]);
	}
	await savePass(context, tx, pass, changes);
}

export const textDelivery: Delivery<"text"> = {
	kind: "text",
	atOnce: 32,
	// Standard Webhooks asks for 15 to 30 seconds.
	timeoutMs: 30 * SECOND_MS,
	retryForMs: HOUR_MS,
	longestPauseMs: 30 * SECOND_MS,
	lock: lockPass,
	record,

	async send(context, message, giveUp) {
		const text = await compose(context, message);
		if (!text) return "dropped";
		if (!context.channels.text) throw new Undeliverable("No texting channel is set.");
		await context.channels.text(text, giveUp);
		return "sent";
	},
};
