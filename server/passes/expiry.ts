import { setImmediate as nextTurn } from "node:timers/promises";
import { type CalendarDate, OPEN_STATUSES } from "@guest-pass/rules";
import { sql } from "kysely";
import { expiryDateIn } from "../communities/calendar";
import { listCommunities } from "../communities/communities";
import type { Context } from "../core/context";
import { mailResident } from "../messages/mail";
import { selectPasses } from "./store";
import { MOST_MOVED_AT_ONCE, movePasses } from "./transitions";

// Written into the statement, so that the planner can tell how few passes are open.
const OPEN_LITERALS = OPEN_STATUSES.map((status) => sql.lit(status));

function expireSome(context: Context, communityId: string, today: CalendarDate): Promise<number> {
	return context.db.transact(async (tx) => {
		const overdue = await selectPasses(tx.sql)
			.where("passes.communityId", "=", communityId)
			.where("status", "in", OPEN_LITERALS)
			.where("endDate", "<", today)
			.limit(MOST_MOVED_AT_ONCE)
			.forNoKeyUpdate("passes")
			.execute();
		const expired = await movePasses(context, tx, overdue, { action: "expire", today });
		const unanswered = expired.filter(({ endedAs }) => endedAs);
		await mailResident(context, tx, "unanswered", unanswered);
		const withLapsedChange = expired.filter(({ update }) => update);
		await mailResident(context, tx, "changeUnanswered", withLapsedChange);
		return overdue.length;
	});
}

/** Expires the open passes whose last day has ended in their community, and counts them. */
export async function expirePasses(context: Context): Promise<number> {
	let total = 0;
	for (const community of await listCommunities(context.db.sql)) {
		const today = expiryDateIn(community, context.clock());
		while (!context.stopping.aborted) {
			const count = await expireSome(context, community.id, today);
			total += count;
			// SQLite's calls never yield, so requests would otherwise wait for the whole run.
			await nextTurn();
			if (count < MOST_MOVED_AT_ONCE) break;
		}
	}
	return total;
}
