import {
	checkAddedGuests,
	checkPartyChange,
	checkPartyRequest,
	isInvited,
	isOpen,
	isUpcoming,
	type Party,
	type PartyChange,
	type PartyGuest,
	type PartyRequest,
	type PassPolicy,
	statusOn,
} from "@guest-pass/rules";
import { instant } from "../core/clock";
import type { Account, Caller, Context } from "../core/context";
import { newId } from "../core/ids";
import { Problem, checkedValue } from "../core/problem";
import type { Transaction } from "../db/database";
import type { IdempotencyColumns } from "../db/tables";
import { applyEdits, planEdit } from "../passes/change";
import { createPasses } from "../passes/create";
import { findRepeat, idempotencyColumns, saveKey } from "../passes/idempotency";
import { dismissalColumns } from "../passes/notices";
import { lockResident } from "../passes/policy";
import { savePasses } from "../passes/store";
import { movePasses } from "../passes/transitions";
import { ownPassView, readPendingChange } from "../passes/view";
import { lockParty, readParty, saveParty, type StoredParty, withPasses } from "./store";

function partyView(context: Context, account: Account, party: StoredParty): Party {
	return { ...party, passes: party.passes.map((pass) => ownPassView(context, account, pass)) };
}

/** Runs a resident's request about a party in a transaction, unless its key has run it already. */
async function partyOncePerKey(
	context: Context,
	caller: Caller,
	request: IdempotencyColumns,
	work: (tx: Transaction, policy: PassPolicy) => Promise<StoredParty>,
): Promise<Party> {
	const { account } = caller;
	const party = await context.db.transact(async (tx) => {
		const policy = await lockResident(context, tx, caller);
		const repeat = await findRepeat(context, tx, account, request);
		if (repeat) return readParty(tx.sql, account, repeat.partyId!);
		const done = await work(tx, policy);
		await saveKey(tx, account, request, { passId: done.passes[0]!.id, partyId: done.id });
		return done;
	});
	return partyView(context, account, party);
}

export function createParty(
	context: Context,
	caller: Caller,
	request: PartyRequest,
	key?: string,
): Promise<Party> {
	const { account } = caller;
	return partyOncePerKey(context, caller, idempotencyColumns(key, request), async (tx, policy) => {
		const { passType, passes, ...terms } = checkedValue(checkPartyRequest(request, policy));
		const party = {
			id: newId(),
			communityId: account.communityId,
			residentId: account.id,
			passTypeId: passType.id,
			...terms,
			createdAt: instant(context.clock()),
		};
		await tx.sql.insertInto("parties").values(party).execute();
		const origin = { party: { ...party, guestIds: [] } };
		return { ...party, passes: await createPasses(context, tx, account, passes, origin) };
	});
}

export function addGuests(
	context: Context,
	caller: Caller,
	id: string,
	guests: PartyGuest[],
	key?: string,
): Promise<Party> {
	const { account } = caller;
	return partyOncePerKey(
		context,
		caller,
		idempotencyColumns(key, { id, guests }),
		async (tx, policy) => {
			const party = await readParty(tx.sql, account, id);
			if (party.endDate < policy.today) throw new Problem(409, "expired");
			const { passes } = checkedValue(checkAddedGuests(party, guests, policy));
			const guestIds = party.passes.filter(isInvited).map(({ guestId }) => guestId);
			const origin = { party: { ...party, guestIds } };
			return withPasses(party, await createPasses(context, tx, account, passes, origin));
		},
	);
}

export async function readOwnParty(
	context: Context,
	{ account }: Caller,
	id: string,
): Promise<Party> {
	return partyView(context, account, await readParty(context.db.sql, account, id));
}

export function changeParty(
	context: Context,
	caller: Caller,
	id: string,
	change: PartyChange,
	key?: string,
): Promise<Party> {
	const request = idempotencyColumns(key, { partyId: id, change });
	return partyOncePerKey(context, caller, request, async (tx, policy) => {
		const party = await lockParty(tx, caller.account, id);
		if (!party.passes.some((pass) => isUpcoming(pass, policy.today))) {
			throw new Problem(409, statusOn(party.passes.at(-1)!, policy.today));
		}
		const terms = checkedValue(checkPartyChange(party, change, policy));
		await saveParty(tx, id, terms);

		const movesDates = change.startDate !== undefined || change.endDate !== undefined;
		// A past start may stay, and guests who were added since then keep their own.
		const startStays = terms.startDate === party.startDate && party.startDate < policy.today;
		const dates = { startDate: startStays ? undefined : terms.startDate, endDate: terms.endDate };
		const forEachPass = movesDates ? { ...change, ...dates } : change;
		const edits = party.passes.map((pass) => {
			if (!isUpcoming(pass, policy.today)) return { pass, changes: { partyName: terms.name } };
			// New dates replace a waiting change, and must not lose the name that it asks for.
			const guestName = movesDates ? readPendingChange(pass)?.guestName : undefined;
			const { changes } = planEdit(context, pass, { ...forEachPass, guestName }, policy);
			return { pass, changes: { ...changes, partyName: terms.name } };
		});
		return withPasses({ ...party, ...terms }, await applyEdits(context, tx, edits));
	});
}

export function cancelParty(
	context: Context,
	caller: Caller,
	id: string,
	key?: string,
): Promise<Party> {
	const request = idempotencyColumns(key, { cancelParty: id });
	return partyOncePerKey(context, caller, request, async (tx, { today }) => {
		const party = await lockParty(tx, caller.account, id);
		const open = party.passes.filter(({ status }) => isOpen(status));
		return withPasses(party, await movePasses(context, tx, open, { action: "cancel", today }));
	});
}

/** Dismisses the notices of those passes that are named, each as of the version that was seen. */
export function dismissPartyNotices(
	context: Context,
	{ account }: Caller,
	id: string,
	seen: { id: string; version: number }[],
): Promise<void> {
	const dismissals = new Map(seen.map((dismissal) => [dismissal.id, dismissal]));
	return context.db.transact(async (tx) => {
		const { passes } = await lockParty(tx, account, id);
		const edits = passes.flatMap((pass) => {
			const dismissal = dismissals.get(pass.id);
			const changes = dismissal && dismissalColumns(pass, dismissal);
			return changes ? { pass, changes } : [];
		});
		await savePasses(context, tx, edits);
	});
}
