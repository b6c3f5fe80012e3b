import {
	checkPassRequest,
	type Pass,
	type PassRequest,
	type PassType,
	searchKey,
} from "@guest-pass/rules";
import { listPassTypes } from "../communities/pass-types";
import { batched } from "../core/batching";
import { instant } from "../core/clock";
import { type Caller, type Context, todayIn } from "../core/context";
import { newId } from "../core/ids";
import { countEach } from "../core/limits";
import { invalid, notFound, Problem, unauthorized } from "../core/problem";
import type { Transaction } from "../db/database";
import { prepared } from "../db/prepared";
import type { GuestRow, IdempotencyColumns, Instant, PassRow } from "../db/tables";
import { findGuests, type Invitation, saveGuests } from "../guests/saving";
import { answerRepeat, idempotencyColumns } from "./idempotency";
import { type LabelledPass, passView, selectPasses } from "./store";
import { queueTexts } from "./texts";
import { drawCredentials } from "./transitions";

export interface SendAgain {
	guestId: string;
	/** The mobile that the resident saw. If given, the guest must still have it. */
	mobile?: string | null | undefined;
}

/** A resident's wish for one pass. */
interface Order {
	caller: Caller;
	wish: PassRequest | SendAgain;
	idempotency: IdempotencyColumns;
}

type Accepted = Invitation & { order: Order };

/** What the database says about a batch of orders, read with their residents locked. */
interface Facts {
	activeResidentIds: string[];
	earlierPasses: LabelledPass[];
	passTypes: PassType[];
	chosenGuests: GuestRow[];
}

// The lock makes one resident's passes queue up, so that a key or a new guest is saved once.
const lockResidents = prepared((sql, { ids }: { ids: string[] }) =>
	sql
		.selectFrom("accounts")
		.select(["id", "status"])
		.where("id", "in", ids)
		.orderBy("id")
		.forNoKeyUpdate(),
);

const findByKeys = prepared((sql, { keys }: { keys: string[] }) =>
	selectPasses(sql).where("idempotencyKey", "in", keys),
);

const insertRows = prepared((sql, { rows }: { rows: PassRow[] }) =>
	sql.insertInto("passes").values(rows),
);

async function lockAndRead(tx: Transaction, orders: Order[]): Promise<Facts> {
	const ids = orders.map(({ caller }) => caller.account.id);
	const keys = orders.flatMap(({ idempotency }) => idempotency.idempotencyKey ?? []);
	const residents = await lockResidents(tx.sql, { ids });
	return {
		activeResidentIds: residents.filter(({ status }) => status === "active").map(({ id }) => id),
		earlierPasses: await findByKeys(tx.sql, { keys }),
		passTypes: await listPassTypes(
			tx.sql,
			orders.map(({ caller }) => caller.community.id),
		),
		chosenGuests: await findGuests(
			tx,
			orders.flatMap(({ wish }) => ("guestId" in wish ? wish.guestId : [])),
		),
	};
}

function sameAgain(guest: GuestRow, today: string): PassRequest {
	return {
		guestName: guest.name,
		passTypeId: guest.lastPassTypeId,
		startDate: today,
		endDate: today,
		guestMobile: guest.mobile,
		textRequested: guest.lastTextRequested,
	};
}

/** Answers an order that needs no new pass, or accepts it. */
function judge(context: Context, order: Order, facts: Facts): Pass | Problem | Accepted {
	const {
		caller: { account, community },
		wish,
		idempotency,
	} = order;
	const residentId = account.id;
	if (!facts.activeResidentIds.includes(residentId)) return unauthorized();
	const earlier = facts.earlierPasses.find(
		(pass) => pass.residentId === residentId && pass.idempotencyKey === idempotency.idempotencyKey,
	);
	if (earlier) return answerRepeat(earlier, idempotency, passView(context, earlier));

	const today = todayIn(community, context.clock());
	const passTypes = facts.passTypes.filter(({ communityId }) => communityId === community.id);
	const accept = (request: PassRequest, guest?: GuestRow): Problem | Accepted => {
		const checked = checkPassRequest(request, { ...community, today, passTypes });
		return checked.ok
			? { order, residentId, guest, details: checked.value }
			: invalid(checked.errors);
	};
	if (!("guestId" in wish)) return accept(wish);

	const guest = facts.chosenGuests.find(
		(saved) => saved.id === wish.guestId && saved.residentId === residentId,
	);
	if (!guest) return notFound();
	if (wish.mobile !== undefined && wish.mobile !== guest.mobile)
		return new Problem(409, "guest_changed");
	return accept(sameAgain(guest, today), guest);
}

function newPass(
	context: Context,
	{ order, residentId, details }: Accepted,
	guestId: string,
	now: Instant,
): PassRow {
	const { passType, ...typed } = details;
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
		textStatus: "none",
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

async function insertPasses(
	context: Context,
	tx: Transaction,
	accepted: Accepted[],
): Promise<Pass[]> {
	if (accepted.length === 0) return [];
	const now = instant(context.clock());
	const guestIds = await saveGuests(tx, accepted, now);
	const rows = accepted.map((invitation, index) =>
		newPass(context, invitation, guestIds[index]!, now),
	);

	const texted = rows.filter(({ status, textRequested }) => status === "ready" && textRequested);
	const textStatuses = await queueTexts(context, tx, texted);
	texted.forEach((row, index) => (row.textStatus = textStatuses[index]!));

	await insertRows(tx.sql, { rows });
	rows.forEach(({ residentId }) => tx.signal(residentId));
	return rows.map((row, index) =>
		passView(context, { ...row, passTypeLabel: accepted[index]!.details.passType.label }),
	);
}

// Orders that arrive together share one transaction, since the commit is most of the cost.
const placeOrder = batched<Order, Pass>(
	(context, orders) =>
		context.db.transact(async (tx) => {
			const facts = await lockAndRead(tx, orders);
			const answers = new Map<Order, Pass | Problem>();
			const accepted: Accepted[] = [];
			for (const order of orders) {
				const judgement = judge(context, order, facts);
				if ("order" in judgement) accepted.push(judgement);
				else answers.set(order, judgement);
			}

			const tallies = accepted.map(
				({ residentId }) => ({ limit: "passes", subject: residentId }) as const,
			);
			const refusals = await countEach(tx.sql, tallies, context.clock());
			refusals.forEach((refusal, index) => refusal && answers.set(accepted[index]!.order, refusal));

			const allowed = accepted.filter(({ order }) => !answers.has(order));
			const passes = await insertPasses(context, tx, allowed);
			allowed.forEach(({ order }, index) => answers.set(order, passes[index]!));
			return orders.map((order) => answers.get(order)!);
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
