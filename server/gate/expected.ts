import {
	addCalendarDays,
	isOpen,
	matchesWords,
	OPEN_STATUSES,
	PASS_STATUSES,
	searchKey,
	searchWords,
	unitKey,
} from "@guest-pass/rules";
import { sql } from "kysely";
import { type Caller, type Context, todayIn } from "../core/context";
import { matchesSearch, selectHostedPasses, staffPassView } from "../passes/staff-view";
import { type CheckedPass, checkPass } from "./verdict";

// Written into the query, and in this order, so that both engines use the index of ended passes.
const ENDED = PASS_STATUSES.filter((status) => !isOpen(status)).map(sql.lit);

type PassQuery = ReturnType<typeof selectHostedPasses>;

function selectMatches({ db }: Context, { community }: Caller, q?: string): PassQuery {
	const passes = selectHostedPasses(db.sql)
		.where("passes.communityId", "=", community.id)
		.orderBy("passes.searchKey")
		.orderBy("passes.id");
	return q ? passes.where(matchesSearch(q)) : passes;
}

/** The home whose unit was typed comes first, and then whoever can enter. */
function inGateOrder(passes: CheckedPass[], q?: string): CheckedPass[] {
	const unit = q && unitKey(q);
	const rank = ({ host, verdict }: CheckedPass): number =>
		(unit && unitKey(host.unit) === unit ? 0 : 2) + (verdict === "valid" ? 0 : 1);
	return passes
		.map((pass) => ({ pass, rank: rank(pass) }))
		.sort((one, other) => one.rank - other.rank)
		.map(({ pass }) => pass);
}

/** The passes that would be admitted today, by the guest's name. */
export async function listExpected(
	context: Context,
	caller: Caller,
	q?: string,
): Promise<CheckedPass[]> {
	const today = todayIn(caller.community, context.clock());
	const started = await selectMatches(context, caller, q)
		.where("passes.status", "=", sql.lit("ready"))
		.where("passes.startDate", "<=", today)
		.execute();
	const valid = started
		.map((row) => checkPass(staffPassView(context, row), today))
		.filter(({ verdict }) => verdict === "valid");
	return inGateOrder(valid, q);
}

/** Guests who will have a pass only once the office approves its new name. */
async function findWaitingNames(
	context: Context,
	caller: Caller,
	q: string,
): Promise<CheckedPass[]> {
	const changing = await selectMatches(context, caller)
		.where("passes.pendingChange", "is not", null)
		.execute();
	const words = searchWords(q);
	return changing.flatMap((row) => {
		const pass = staffPassView(context, row);
		const asked = pass.pendingChange!;
		const isWanted = (name: string): boolean => matchesWords(words, searchKey(name));
		if (!isWanted(asked.guestName) || isWanted(pass.guestName)) return [];
		return { ...pass, ...asked, verdict: "pending", nextDate: null, code: null, link: null };
	});
}

/**
 * Every pass that a guest at the gate might be counting on: the open ones, and those that have
 * ended but were for yesterday or later. Only a pass that is valid today comes with its code.
 */
export async function listCurrentPasses(
	context: Context,
	caller: Caller,
	q?: string,
): Promise<CheckedPass[]> {
	const today = todayIn(caller.community, context.clock());
	const matches = selectMatches(context, caller, q);
	const found = await Promise.all([
		matches.where("passes.status", "in", OPEN_STATUSES.map(sql.lit)).execute(),
		matches
			.where("passes.status", "in", ENDED)
			.where("passes.endDate", ">=", addCalendarDays(today, -1))
			.execute(),
	]);
	const passes = found.flat().map((row) => {
		const pass = checkPass(staffPassView(context, row), today);
		return pass.verdict === "valid" ? pass : { ...pass, code: null, link: null };
	});
	return inGateOrder([...passes, ...(q ? await findWaitingNames(context, caller, q) : [])], q);
}
