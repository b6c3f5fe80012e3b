import { readCode, VERDICTS, verdictOn } from "@guest-pass/rules";
import * as z from "zod";
import { batched } from "../core/batching";
import { type Caller, type Context, todayIn } from "../core/context";
import { checkEach, countEach, type Tally, throwAnyRefusal } from "../core/limits";
import { notFound, type Problem } from "../core/problem";
import {
	type HostedPass,
	hostSchema,
	matchesSearch,
	selectHostedPasses,
	type StaffPass,
	staffPassSchema,
	staffPassView,
} from "../passes/staff-view";

export const gateAnswerSchema = z.object({
	verdict: z.enum(VERDICTS),
	pass: staffPassSchema,
	host: hostSchema,
});
export type GateAnswer = z.infer<typeof gateAnswerSchema>;

function missesOf({ account }: Caller): Tally {
	return { limit: "missedCodes", subject: account.id };
}

// Past the limit a right code is refused too, or guessing could simply go on.
const findCode = batched<{ caller: Caller; code: string }, HostedPass | undefined>(
	async ({ db, clock }, lookUps) => {
		const codes = lookUps.map(({ code }) => code);
		const [refusals, rows] = await Promise.all([
			checkEach(
				db.sql,
				lookUps.map(({ caller }) => missesOf(caller)),
				clock(),
			),
			selectHostedPasses(db.sql).where("passes.code", "in", codes).execute(),
		]);
		return lookUps.map(
			({ caller, code }, index): Problem | HostedPass | undefined =>
				refusals[index] ??
				rows.find((row) => row.code === code && row.communityId === caller.community.id),
		);
	},
);

export function gateAnswer({ clock }: Context, { community }: Caller, pass: StaffPass): GateAnswer {
	return { verdict: verdictOn(pass, todayIn(community, clock())), pass, host: pass.host };
}

export async function lookUpCode(
	context: Context,
	caller: Caller,
	typed: string,
): Promise<GateAnswer> {
	const pass = await findCode(context, { caller, code: readCode(typed) });
	if (pass) return gateAnswer(context, caller, staffPassView(context, pass));
	throwAnyRefusal(await countEach(context.db.sql, [missesOf(caller)], context.clock()));
	throw notFound();
}

/** The passes that would be admitted today, by the guest's name. */
export async function listExpected(
	context: Context,
	{ community }: Caller,
	q?: string,
): Promise<StaffPass[]> {
	const today = todayIn(community, context.clock());
	let query = selectHostedPasses(context.db.sql)
		.where("passes.communityId", "=", community.id)
		.where("passes.status", "=", "ready")
		.where("passes.startDate", "<=", today)
		.where("passes.endDate", ">=", today);
	if (q) query = query.where(matchesSearch(q));
	const rows = await query.orderBy("passes.searchKey").orderBy("passes.id").execute();
	return rows.map((pass) => staffPassView(context, pass));
}
