import { checkPassRequest, type Pass, type PassRequest, type PassType } from "@guest-pass/rules";
import { listPassTypes } from "../communities/pass-types";
import { type Caller, type Context, todayIn } from "../core/context";
import { invalid, notFound, Problem, unauthorized } from "../core/problem";
import type { Transaction } from "../db/database";
import { prepared } from "../db/prepared";
import type { GuestRow, IdempotencyColumns } from "../db/tables";
import { findGuests, type Invitation } from "../guests/saving";
import { answerRepeat } from "./idempotency";
import { type LabelledPass, passView, selectPasses } from "./store";

export interface SendAgain {
	guestId: string;
	/** The mobile that the resident saw. If given, the guest must still have it. */
	mobile?: string | null | undefined;
}

/** A resident's wish for one pass. */
export interface Order {
	caller: Caller;
	wish: PassRequest | SendAgain;
	idempotency: IdempotencyColumns;
}

export type Accepted = Invitation & { order: Order };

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

export async function lockAndRead(tx: Transaction, orders: Order[]): Promise<Facts> {
	const ids = orders.map(({ caller }) => caller.account.id);
	const keys = orders.flatMap(({ idempotency }) => idempotency.idempotencyKey ?? []);
	const communityIds = orders.map(({ caller }) => caller.community.id);
	const guestIds = orders.flatMap(({ wish }) => ("guestId" in wish ? wish.guestId : []));
	const [residents, earlierPasses, passTypes, chosenGuests] = await tx.together(
		() => lockResidents(tx.sql, { ids }),
		() => findByKeys(tx.sql, { keys }),
		() => listPassTypes(tx.sql, communityIds),
		() => findGuests(tx, guestIds),
	);
	const active = residents.filter(({ status }) => status === "active");
	return { activeResidentIds: active.map(({ id }) => id), earlierPasses, passTypes, chosenGuests };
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
export function judge(context: Context, order: Order, facts: Facts): Pass | Problem | Accepted {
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
