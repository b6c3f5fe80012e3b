import type { CalendarDate } from "@guest-pass/rules";
import type { Context } from "../core/context";
import type { Transaction } from "../db/database";
import type { AccountRow, PassNews, PassRow } from "../db/tables";
import { addToOutbox } from "./outbox";

type Pass = Pick<PassRow, "id" | "residentId"> & { partyId?: string | null };

/** Tells the residents of these passes. Several passes of one party make one mail. */
export async function mailResident(
	context: Context,
	tx: Transaction,
	topic: PassNews,
	passes: Pass[],
): Promise<void> {
	if (!context.channels.mail) return;
	const groups = new Map<string, { subjectId: string; partyId: string | null }>();
	for (const { id, partyId = null } of passes) {
		const key = partyId ?? id;
		groups.set(key, { subjectId: id, partyId: groups.has(key) ? partyId : null });
	}
	const messages = [...groups.values()].map((group) => ({ topic, ...group }));
	await addToOutbox(tx, "news", messages, context.clock());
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
