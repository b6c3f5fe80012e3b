import { CODE_ALPHABET, CODE_LENGTH, readCode } from "@guest-pass/rules";
import { batched } from "../core/batching";
import { type Caller, type Context, todayIn } from "../core/context";
import { checkEach, countAtLimit, countEach, throwAnyRefusal, type Usage } from "../core/limits";
import { notFound, type Problem } from "../core/problem";
import { StorageFull } from "../db/engine";
import { type HostedPass, selectHostedPasses, staffPassView } from "../passes/staff-view";
import { listCurrentPasses } from "./expected";
import { type CheckedPass, checkPass } from "./verdict";

const CODE = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`);

function missesOf({ account }: Caller): Usage {
	return { limit: "missedCodes", subject: account.id };
}

// Past the limit a right code is refused too, or guessing could simply go on.
const findRow = batched<{ caller: Caller; code: string }, HostedPass | undefined>(
	async ({ db, clock }, lookUps) => {
		const codes = lookUps.map(({ code }) => code);
		const misses = lookUps.map(({ caller }) => missesOf(caller));
		const guards = misses.map(({ subject }) => subject);
		const rows = await selectHostedPasses(db.sql)
			.select(countAtLimit("missedCodes", guards, clock()).as("guardsAtLimit"))
			.where("passes.code", "in", codes)
			.execute();
		const refusals = rows[0]?.guardsAtLimit === 0 ? [] : await checkEach(db.sql, misses, clock());
		return lookUps.map(
			({ caller, code }, index): Problem | HostedPass | undefined =>
				refusals[index] ??
				rows.find((row) => row.code === code && row.communityId === caller.community.id),
		);
	},
);

async function findByCode(
	context: Context,
	caller: Caller,
	typed: string,
): Promise<CheckedPass | undefined> {
	const row = await findRow(context, { caller, code: readCode(typed) });
	return row && checkPass(staffPassView(context, row), todayIn(caller.community, context.clock()));
}

async function countMiss({ db, clock }: Context, caller: Caller): Promise<void> {
	try {
		throwAnyRefusal(await countEach(db.sql, [missesOf(caller)], clock()));
	} catch (error) {
		// The gate goes on reading while the disk is full.
		if (!(error instanceof StorageFull)) throw error;
	}
}

export async function lookUpCode(
	context: Context,
	caller: Caller,
	typed: string,
): Promise<CheckedPass> {
	const pass = await findByCode(context, caller, typed);
	if (pass) return pass;
	await countMiss(context, caller);
	throw notFound();
}

/** Some names could be one too, such as "Jeanette". */
export function couldBeCode(typed: string): boolean {
	return CODE.test(readCode(typed));
}

/** The pass whose code this is, or else the passes that it finds as a guest, a host or a unit. */
export async function lookUpCodeOrName(
	context: Context,
	caller: Caller,
	typed: string,
): Promise<CheckedPass | CheckedPass[]> {
	if (!couldBeCode(typed)) return listCurrentPasses(context, caller, typed);
	const pass = await findByCode(context, caller, typed);
	if (pass) return pass;
	const matches = await listCurrentPasses(context, caller, typed);
	if (matches.length === 0) await countMiss(context, caller);
	return matches;
}
