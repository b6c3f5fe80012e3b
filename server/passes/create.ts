import { type Pass, type PassRequest, searchKey } from "@guest-pass/rules";
import { batched } from "../core/batching";
import { instant } from "../core/clock";
import type { Caller, Context } from "../core/context";
import { newId } from "../core/ids";
import { countEach, type Tally } from "../core/limits";
import type { Problem } from "../core/problem";
import type { Transaction } from "../db/database";
import { prepared } from "../db/prepared";
import type { GuestRow, Instant, PassRow } from "../db/tables";
import { matchGuests, saveGuests } from "../guests/saving";
import { NOT_TEXTED } from "../messages/texts";
import { idempotencyColumns } from "./idempotency";
import { type Accepted, judge, lockAndRead, type Order, type SendAgain } from "./orders";
import { passView } from "./store";
import { queueTexts } from "./texts";
import { drawCredentials } from "./transitions";

const insertPasses = prepared((sql, { rows }: { rows: PassRow[] }) =>
	sql.insertInto("passes").values(rows),
);

function newPass(
	context: Context,
	{ order, residentId, details }: Accepted,
	guestId: string,
	now: Instant,
): PassRow {
	const { passType, guestId: _chosen, weekdays, ...typed } = details;
	return {
		id: newId(),
		communityId: passType.communityId,
		residentId,
		guestId,
		...typed,
		searchKey: searchKey(typed.guestName),
		passTypeId: passType.id,
		multiDay: passType.multiDay,
		status: passType.requiresApproval ? "pending" : "ready",
		...(passType.requiresApproval ? { code: null, linkToken: null } : drawCredentials(context)),
		denyReason: null,
		endedAs: null,
		decidedBy: null,
		...NOT_TEXTED,
		weekdays: weekdays?.join("") ?? null,
		partyId: null,
		partyName: null,
		update: null,
		pendingChange: null,
		changeRequestedAt: null,
		changeDenyReason: null,
		decision: null,
		decidedAt: null,
		noticeVersion: 0,
		renewalDismissed: false,
		entryCount: 0,
		lastEntryAt: null,
		usedAt: null,
		gateDate: null,
		dismissed: false,
		listedUntil: typed.endDate,
		...order.idempotency,
		version: 1,
		createdAt: now,
		updatedAt: now,
	};
}

/** Gives each accepted order its pass, or a refusal if its resident is past the daily limit. */
async function makePasses(
	context: Context,
	tx: Transaction,
	accepted: Accepted[],
): Promise<(Pass | Problem)[]> {
	const now = instant(context.clock());
	const tallies = accepted.map(({ residentId }): Tally => ({
		limit: "passes",
		subject: residentId,
	}));
	const [refusals, guests] = await tx.together(
		() => countEach(tx.sql, tallies, context.clock()),
		() => matchGuests(tx, accepted, now),
	);
	const passes = accepted.map((order, index) => newPass(context, order, guests[index]!.id, now));
	const isAllowed = (_: unknown, index: number): boolean => !refusals[index];
	await saveAll(context, tx, passes.filter(isAllowed), guests.filter(isAllowed));
	return accepted.map(
		({ details }, index) =>
			refusals[index] ??
			passView(context, { ...passes[index]!, passTypeLabel: details.passType.label }),
	);
}

async function saveAll(
	context: Context,
	tx: Transaction,
	passes: PassRow[],
	guests: GuestRow[],
): Promise<void> {
	if (passes.length === 0) return;
	const texted = passes.filter(({ status, textRequested }) => status === "ready" && textRequested);
	const textStatuses = await queueTexts(context, tx, texted);
	texted.forEach((pass, index) => (pass.textStatus = textStatuses[index]!));

	await tx.together(
		() => saveGuests(tx.sql, { rows: guests }),
		() => insertPasses(tx.sql, { rows: passes }),
	);
	passes.forEach(({ residentId }) => tx.signal(residentId));
}

// Orders that arrive together share one transaction, since the commit is most of the cost.
const placeOrder = batched<Order, Pass>(
	(context, orders) =>
		context.db.transact(async (tx) => {
			const facts = await lockAndRead(tx, orders);
			const judgements = orders.map((order) => judge(context, order, facts));
			const accepted = judgements.filter((judgement) => "order" in judgement);
			const made = await makePasses(context, tx, accepted);
			return judgements.map((judgement) => ("order" in judgement ? made.shift()! : judgement));
		}),
	({ caller }) => caller.account.id,
);

/** Makes a pass from a form, or today's pass for a saved guest. The same key never makes two. */
export function createPass(
	context: Context,
	caller: Caller,
	wish: PassRequest | SendAgain,
	key?: string,
): Promise<Pass> {
	return placeOrder(context, { caller, wish, idempotency: idempotencyColumns(key, wish) });
}
