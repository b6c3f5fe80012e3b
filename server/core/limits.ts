import { DAY_MS, type ProblemCode } from "@guest-pass/rules";
import { type RawBuilder, sql } from "kysely";
import type { Sql } from "../db/engine";
import type { CounterRow } from "../db/tables";
import { HOUR_MS, instant, MINUTE_MS, SECOND_MS } from "./clock";
import { Problem } from "./problem";

interface Limit {
	most: number;
	/** Counted from the first event, and then afresh. */
	windowMs: number;
	refusal: ProblemCode;
}

const SIGN_IN = { windowMs: 15 * MINUTE_MS, refusal: "rate_limited" } as const;

const LIMITS = {
	signInsForEmailFromAddress: { most: 10, ...SIGN_IN },
	signInsFromDevice: { most: 10, ...SIGN_IN },
	signInsFromAddress: { most: 100, ...SIGN_IN },
	signInsForEmail: { most: 50, ...SIGN_IN },
	resetMails: { most: 5, windowMs: HOUR_MS, refusal: "rate_limited" },
	passes: { most: 500, windowMs: DAY_MS, refusal: "pass_limit" },
	textsForResident: { most: 200, windowMs: DAY_MS, refusal: "text_limit" },
	textsForPass: { most: 5, windowMs: DAY_MS, refusal: "text_limit" },
	missedCodes: { most: 60, windowMs: MINUTE_MS, refusal: "rate_limited" },
} as const satisfies Record<string, Limit>;

/** Use of a limit. It is counted in the database, so that it holds across instances and restarts. */
export interface Usage {
	limit: keyof typeof LIMITS;
	subject: string;
	/** Splits a subject's count, as by the address that it came from. */
	part?: string;
	/** One unless given. */
	amount?: number;
}

type CounterKey = Pick<CounterRow, "subject" | "scope">;

function counterOf({ subject, limit, part }: Usage): CounterKey {
	return { subject, scope: part ? `${limit}:${part}` : limit };
}

function idOf({ subject, scope }: CounterKey): string {
	return `${subject} ${scope}`;
}

function byId(rows: CounterRow[]): Map<string, CounterRow> {
	return new Map(rows.map((row) => [idOf(row), row]));
}

function refusalAt(usage: Usage, count: number, expiresAt: string, nowMs: number): Problem | null {
	const { most, refusal } = LIMITS[usage.limit];
	if (count <= most) return null;
	const retryAfterSeconds = Math.ceil((Date.parse(expiresAt) - nowMs) / SECOND_MS);
	return new Problem(429, refusal, { retryAfterSeconds });
}

function unusedCounter(usage: Usage, nowMs: number): CounterRow {
	const expiresAt = instant(nowMs + LIMITS[usage.limit].windowMs);
	return { ...counterOf(usage), count: 0, expiresAt };
}

/** One row a counter, in a fixed order so that two statements never deadlock over them. */
function sumByCounter(usages: Usage[], nowMs: number): CounterRow[] {
	const sums = new Map<string, CounterRow>();
	for (const usage of usages) {
		const id = idOf(counterOf(usage));
		const sum = sums.get(id) ?? unusedCounter(usage, nowMs);
		sums.set(id, { ...sum, count: sum.count + (usage.amount ?? 1) });
	}
	return [...sums.keys()].sort().map((id) => sums.get(id)!);
}

/**
 * Counts each usage, in one statement, and gives a refusal for each that went past its limit.
 * Repeats add up in the order given, so the first of them may fit where the last does not.
 */
export async function countEach(
	db: Sql,
	usages: Usage[],
	nowMs: number,
): Promise<(Problem | null)[]> {
	if (usages.length === 0) return [];
	const isLive = sql`counters."expiresAt" > ${instant(nowMs)}`;
	const counters = await db
		.insertInto("counters")
		.values(sumByCounter(usages, nowMs))
		.onConflict((conflict) =>
			conflict.columns(["subject", "scope"]).doUpdateSet({
				count: sql`excluded.count + case when ${isLive} then counters.count else 0 end`,
				expiresAt: sql`case when ${isLive} then counters."expiresAt" else excluded."expiresAt" end`,
			}),
		)
		.returningAll()
		.execute()
		.then(byId);
	// Working back from the totals gives the count as it stood after each usage.
	const refusals = usages.toReversed().map((usage) => {
		const counter = counters.get(idOf(counterOf(usage)))!;
		const refusal = refusalAt(usage, counter.count, counter.expiresAt, nowMs);
		counter.count -= usage.amount ?? 1;
		return refusal;
	});
	return refusals.reverse();
}

/** The counter of each usage as it stands. */
async function readCounters(db: Sql, usages: Usage[], nowMs: number): Promise<CounterRow[]> {
	const keys = usages.map(counterOf);
	const subjects = keys.map(({ subject }) => subject);
	const live = await db
		.selectFrom("counters")
		.selectAll()
		.where("subject", "in", subjects)
		.where("scope", "in", [...new Set(keys.map(({ scope }) => scope))])
		.where("expiresAt", ">", instant(nowMs))
		.execute()
		.then(byId);
	return usages.map((usage) => live.get(idOf(counterOf(usage))) ?? unusedCounter(usage, nowMs));
}

/** How much more this subject may use before its window ends. */
export async function remaining(db: Sql, usage: Usage, nowMs: number): Promise<number> {
	const [counter] = await readCounters(db, [usage], nowMs);
	return Math.max(0, LIMITS[usage.limit].most - counter!.count);
}

/** Gives a refusal for each usage that, taken alone, would go past its limit. Counts nothing. */
export async function checkEach(
	db: Sql,
	usages: Usage[],
	nowMs: number,
): Promise<(Problem | null)[]> {
	const counters = await readCounters(db, usages, nowMs);
	return usages.map((usage, index) => {
		const { count, expiresAt } = counters[index]!;
		return refusalAt(usage, count + (usage.amount ?? 1), expiresAt, nowMs);
	});
}

/** For a query to carry, and so save `checkEach` a trip: how many of these subjects are at the limit. */
export function countAtLimit(
	limit: Usage["limit"],
	subjects: string[],
	nowMs: number,
): RawBuilder<number> {
	return sql`(select count(*) from counters where subject in (${sql.join(subjects)})
		and scope = ${limit} and count >= ${LIMITS[limit].most} and "expiresAt" > ${instant(nowMs)})`;
}

/** Throws the refusal with the longest wait, since an earlier try would only meet that one. */
export function throwAnyRefusal(outcomes: (Problem | null)[]): void {
	const waitOf = (refusal: Problem): number => refusal.particulars.retryAfterSeconds ?? 0;
	const refusals = outcomes.filter((outcome) => outcome !== null);
	if (refusals.length > 0) throw refusals.sort((one, other) => waitOf(other) - waitOf(one))[0];
}

/** Takes back what `countEach` added. */
export async function uncountEach(db: Sql, usages: Usage[]): Promise<void> {
	for (const { subject, scope, count } of sumByCounter(usages, 0)) {
		await db
			.updateTable("counters")
			.set((eb) => ({ count: eb("count", "-", count) }))
			.where((eb) => eb.and({ subject, scope }))
			.where("count", ">=", count)
			.execute();
	}
}

export async function forgetCounts(db: Sql, subject: string): Promise<void> {
	await db.deleteFrom("counters").where("subject", "=", subject).execute();
}
