import type { CalendarDate } from "@guest-pass/rules";
import type { Context } from "../core/context";
import type { Transaction } from "../db/database";
import type { AccountRow, PassNews, PassRow } from "../db/tables";
import { addToOutbox, type NewMessage } from "./outbox";

type Pass = Pick<PassRow, "id" | "residentId" | "partyId">;

export function mailSwitchFor(topic: PassNews): "mailArrivals" | "mailUpdates" {
	return topic === "arrived" ? "mailArrivals" : "mailUpdates";
}

/** Tells the residents of these passes. Several passes of one party make one mail. */
export async function mailResident(
	context: Context,
	tx: Transaction,
	topic: PassNews,
	passes: Pass[],
): Promise<void> {
	if (!context.channels.mail || passes.length === 0) return;
	const willing = await tx.sql
		.selectFrom("accounts")
		.select("id")
		.where("id", "in", [...new Set(passes.map(({ residentId }) => residentId))])
		.where(mailSwitchFor(topic), "=", true)
		.execute();
	const willingIds = new Set(willing.map(({ id }) => id));

	const messages = new Map<string, NewMessage<"news">>();
	for (const { id, residentId, partyId } of passes) {
		if (!willingIds.has(residentId)) continue;
		const key = partyId ?? id;
		messages.set(key, { topic, subjectId: id, partyId: messages.has(key) ? partyId : null });
	}
	await addToOutbox(tx, "news", [...messages.values()], context.clock());
}

/** Tells the resident of a guest's first entry of the day. Takes the pass as it was before the entry. */
export async function mailArrival(
	context: Context,
	tx: Transaction,
	pass: Pass & Pick<PassRow, "gateDate">,
	today: CalendarDate,
): Promise<void> {
	if (pass.gateDate !== today) await mailResident(context, tx, "arrived", [pass]);
}

/** Tells each office account that a request or a change waits for it. */
export async function mailOffice(
	context: Context,
	tx: Transaction,
	communityId: string,
): Promise<void> {
	if (!context.channels.mail) return;
	const members = await tx.sql
		.selectFrom("accounts")
		.select("id")
		.where("communityId", "=", communityId)
		.where("realm", "=", "staff")
		.where("role", "=", "office")
		.where("status", "=", "active")
		.where("mailRequests", "=", true)
		.execute();
	const messages = members.map(({ id }) => ({ topic: "requests" as const, subjectId: id }));
	await addToOutbox(tx, "office", messages, context.clock());
}

/** Tells someone that their data is erased. Takes the account as it was, with its address. */
export async function mailErasure(
	context: Context,
	tx: Transaction,
	{ id, email }: Pick<AccountRow, "id" | "email">,
): Promise<void> {
	if (!context.channels.mail) return;
	await addToOutbox(
		tx,
		"erasure",
		[{ topic: "done", subjectId: id, address: email }],
		context.clock(),
	);
}
