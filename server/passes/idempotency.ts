import type { Pass, PassPolicy, Settlement } from "@guest-pass/rules";
import { sql } from "kysely";
import type { Account, Caller, Context } from "../core/context";
import { Problem } from "../core/problem";
import { digest } from "../core/secrets";
import type { Transaction } from "../db/database";
import type { IdempotencyColumns, RequestKeyRow } from "../db/tables";
import { lockResident } from "./policy";
import { readPass, selectPartyPasses } from "./store";
import { type LabelledPass, ownPassView } from "./view";

type KeyUse = Pick<RequestKeyRow, "requestHash" | "passId" | "partyId">;

export const NO_KEY: IdempotencyColumns = { idempotencyKey: null, requestHash: null };

/** `request` stands for the path and body. Its fields must always come in the same order. */
export function idempotencyColumns(key: string | undefined, request: unknown): IdempotencyColumns {
	return key ? { idempotencyKey: key, requestHash: digest(JSON.stringify(request)) } : NO_KEY;
}

/** The answer to a key that was used before: its pass as it now stands, unless the request differs. */
export function answerRepeat<View extends Pass>(
	earlier: Pick<IdempotencyColumns, "requestHash">,
	repeat: IdempotencyColumns,
	pass: View,
): View | Problem {
	return earlier.requestHash === repeat.requestHash
		? pass
		: new Problem(422, "key_reused", { pass });
}

function findKeyUse(tx: Transaction, { id }: Account, key: string): Promise<KeyUse | undefined> {
	const onPass = tx.sql
		.selectFrom("passes")
		.select(["requestHash", "id as passId", sql<null>`null`.as("partyId")])
		.where("idempotencyKey", "=", key)
		.where("residentId", "=", id);
	return tx.sql
		.selectFrom("requestKeys")
		.select(["requestHash", "passId", "partyId"])
		.where("residentId", "=", id)
		.where("idempotencyKey", "=", key)
		.unionAll(onPass)
		.executeTakeFirst();
}

/** The pass that an earlier try of this request made or changed, if any. The resident must be locked. */
export async function findRepeat(
	context: Context,
	tx: Transaction,
	account: Account,
	request: IdempotencyColumns,
): Promise<Pass | undefined> {
	if (!request.idempotencyKey) return undefined;
	const earlier = await findKeyUse(tx, account, request.idempotencyKey);
	if (!earlier) return undefined;
	if (!earlier.passId) throw new Problem(409, "key_voided");
	const pass = ownPassView(context, account, await readPass(tx.sql, earlier.passId));
	const answer = answerRepeat(earlier, request, pass);
	if (answer instanceof Problem) throw answer;
	return answer;
}

export async function saveKey(
	tx: Transaction,
	{ id: residentId }: Account,
	{ idempotencyKey, requestHash }: IdempotencyColumns,
	subject: Omit<KeyUse, "requestHash">,
): Promise<void> {
	if (!idempotencyKey) return;
	await tx.sql
		.insertInto("requestKeys")
		.values({ residentId, idempotencyKey, requestHash, ...subject })
		.execute();
}

/** Runs a resident's request about one pass in a transaction, unless its key has run it already. */
export function oncePerKey(
	context: Context,
	caller: Caller,
	request: IdempotencyColumns,
	work: (tx: Transaction, policy: PassPolicy) => Promise<LabelledPass>,
): Promise<Pass> {
	const { account } = caller;
	return context.db.transact(async (tx) => {
		const policy = await lockResident(context, tx, caller);
		const repeat = await findRepeat(context, tx, account, request);
		if (repeat) return repeat;
		const pass = await work(tx, policy);
		// A new pass holds the key that made it.
		if (pass.idempotencyKey !== request.idempotencyKey)
			await saveKey(tx, account, request, { passId: pass.id, partyId: null });
		return ownPassView(context, account, pass);
	});
}

/** Gives what a key made or changed, or else voids it, so that a request still on its way is refused. */
export function settleKey(context: Context, caller: Caller, key: string): Promise<Settlement> {
	const { account } = caller;
	return context.db.transact(async (tx) => {
		await lockResident(context, tx, caller);
		const use = await findKeyUse(tx, account, key);
		if (!use) {
			const voided = { idempotencyKey: key, requestHash: null };
			await saveKey(tx, account, voided, { passId: null, partyId: null });
		}
		if (!use?.passId) return { passes: [] };
		const passes = use.partyId
			? await selectPartyPasses(tx.sql, use.partyId).execute()
			: [await readPass(tx.sql, use.passId)];
		return { passes: passes.map((pass) => ownPassView(context, account, pass)) };
	});
}
