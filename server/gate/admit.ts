import { type CalendarDate, verdictOn } from "@guest-pass/rules";
import { instant } from "../core/clock";
import { type Account, type Caller, type Context, todayIn } from "../core/context";
import { newId } from "../core/ids";
import { Problem } from "../core/problem";
import { digest } from "../core/secrets";
import type { Transaction } from "../db/database";
import type { EntryRow, PassRow } from "../db/tables";
import { recordVisit } from "../guests/guests";
import { mailArrival } from "../messages/mail";
import { answerRepeat, idempotencyColumns } from "../passes/idempotency";
import { readStaffPass, type StaffPass } from "../passes/staff-view";
import { lockPass, requireReach, savePass } from "../passes/store";
import { movePass } from "../passes/transitions";
import { withWeekdays } from "../passes/view";
import { namesForEntry } from "./entries";

function requireValid(pass: PassRow, today: CalendarDate): void {
	const verdict = verdictOn(withWeekdays(pass), today);
	if (verdict !== "valid") throw new Problem(409, verdict);
}

async function findEntry(
	tx: Transaction,
	staff: Account,
	key?: string,
): Promise<EntryRow | undefined> {
	if (!key) return undefined;
	return tx.sql
		.selectFrom("entries")
		.selectAll()
		.where("idempotencyKey", "=", key)
		.where("staffId", "=", staff.id)
		.executeTakeFirst();
}

/** Stands for what a guard checks, and differs once the pass has a new name or code. */
export function identityOf({ guestName, code }: Pick<PassRow, "guestName" | "code">): string {
	return digest(`${code} ${guestName}`).slice(0, 16);
}

/**
 * Logs an entry. A single-day pass is then used, and a multi-day pass stays ready. Given the
 * identity that was checked, it refuses a pass that has since become someone else's.
 */
export function admit(
	context: Context,
	{ account, community }: Caller,
	id: string,
	key?: string,
	checked?: string,
): Promise<StaffPass> {
	const idempotency = idempotencyColumns(key, { admit: id });
	return context.db.transact(async (tx) => {
		const pass = requireReach(account, await lockPass(tx, id));
		const earlier = await findEntry(tx, account, key);
		if (earlier) {
			const answer = answerRepeat(
				earlier,
				idempotency,
				await readStaffPass(context, tx.sql, account, earlier.passId),
			);
			if (answer instanceof Problem) throw answer;
			return answer;
		}

		const nowMs = context.clock();
		const now = instant(nowMs);
		const today = todayIn(community, nowMs);
		requireValid(pass, today);
		if (checked && checked !== identityOf(pass)) throw new Problem(409, "pass_changed");

		await tx.sql
			.insertInto("entries")
			.values({
				id: newId(),
				communityId: community.id,
				passId: id,
				staffId: account.id,
				createdAt: now,
				...(await namesForEntry(tx, pass)),
				...idempotency,
			})
			.execute();
		await recordVisit(tx, pass.guestId, now);
		await mailArrival(context, tx, pass, today);
		const arrival = {
			entryCount: pass.entryCount + 1,
			lastEntryAt: now,
			gateDate: today,
			dismissed: false,
		};
		if (pass.multiDay) await savePass(context, tx, pass, arrival);
		else
			await movePass(context, tx, pass, {
				action: "use",
				today,
				changes: { ...arrival, usedAt: now },
			});
		return readStaffPass(context, tx.sql, account, id);
	});
}

/** Ends a ready pass with no entry logged, as when a contractor's job is done. */
export function markUsed(
	context: Context,
	{ account, community }: Caller,
	id: string,
): Promise<StaffPass> {
	return context.db.transact(async (tx) => {
		const pass = requireReach(account, await lockPass(tx, id));
		const nowMs = context.clock();
		const today = todayIn(community, nowMs);
		requireValid(pass, today);
		const changes = { usedAt: instant(nowMs), gateDate: today, dismissed: false };
		await movePass(context, tx, pass, { action: "use", today, changes });
		return readStaffPass(context, tx.sql, account, id);
	});
}
