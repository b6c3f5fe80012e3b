import { setImmediate as nextTurn } from "node:timers/promises";
import { type CalendarDate, OPEN_STATUSES } from "@guest-pass/rules";
import { sql } from "kysely";
import { listCommunities } from "../communities/communities";
import { type Context, todayIn } from "../core/context";
import { selectPasses } from "./store";
import { movePass } from "./transitions";

const PASSES_AT_A_TIME = 50;
// Written into the statement, so that the planner can tell how few passes are open.
const OPEN_LITERALS = OPEN_STATUSES.map((status) => sql.lit(status));

function expireSome(context: Context, communityId: string, today: CalendarDate): Promise<number> {
	return context.db.transact(async (tx) => {
		const overdue = await selectPasses(tx.sql)
			.where("passes.communityId", "=", communityId)
			.where("status", "in", OPEN_LITERALS)
			.where("endDate", "<", today)
			.limit(PASSES_AT_A_TIME)
			.forNoKeyUpdate("passes")
			.execute();
		for (const pass of overdue) {
			const endedAs = pass.status === "pending" ? "unanswered" : null;
			await movePass(context, tx, pass, { action: "expire", today, changes: { endedAs } });
		}
		return overdue.length;
	});
}

/** Expires the open passes whose last day has ended in their community, and counts them. */
export async function expirePasses(context: Context): Promise<number> {
	let total = 0;
	for (const community of await listCommunities(context.db.sql)) {
		const today = todayIn(community, context.clock());
		while (!context.stopping.aborted) {
			const count = await expireSome(context, community.id, today);
			total += count;
			// SQLite's calls never yield, so requests would otherwise wait for the whole run.
			await nextTurn();
			if (count < PASSES_AT_A_TIME) break;
		}
	}
	return total;
}
