import { DAY_MS, type ProblemCode } from "@guest-pass/rules";
import type { Sql } from "../db/engine";
import { prepared } from "../db/prepared";
import type { CounterRow, Instant } from "../db/tables";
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
	signInsFromAddress: { most: 100, ...SIGN_IN },
	signInsForEmail: { most: 50, ...SIGN_IN },
	resetMails: { most: 5, windowMs: HOUR_MS, refusal: "rate_limited" },
	passes: { most: 500, windowMs: DAY_MS, refusal: "pass_limit" },
	textsForResident: { most: 200, windowMs: DAY_MS, refusal: "text_limit" },
	textsForPass: { most: 5, windowMs: DAY_MS, refusal: "text_limit" },
	missedCodes: { most: 60, windowMs: MINUTE_MS, refusal: "rate_limited" },
} as const satisfies Record<string, Limit>;

/** One count, kept in the database so that it holds across instances and restarts. */
export interface Tally {
	limit: keyof typeof LIMITS;
	subject: string;
	/** Splits a subject's count, as by the address that it came from. */
	part?: string;
}

function scopeOf({ limit, part }: Tally): string {
	return part ? `${limit}:${part}` : limit;
}

function refusals(
	tallies: Tally[],
	rows: CounterRow[],
	nowMs: number,
	extra: number,
): (Problem | null)[] {
	return tallies.map((tally) => {
		const scope = scopeOf(tally);
		const row = rows.find((row) => row.subject === tally.subject && row.scope === scope);
		const { most, refusal } = LIMITS[tally.limit];
		if (!row || row.count + extra <= most) return null;
		const retryAfterSeconds = Math.ceil((Date.parse(row.expiresAt) - nowMs) / SECOND_MS);
		return new Problem(429, refusal, { retryAfterSeconds });
	});
}

const addCounts = prepared(
	(sql, { firstCounts, now }: { firstCounts: CounterRow[]; now: Instant }) =>
		sql
			.insertInto("counters")
			.values(firstCounts)
			.onConflict((conflict) =>
				conflict.columns(["subject", "scope"]).doUpdateSet((eb) => {
					const whenLive = eb.case().when("counters.expiresAt", ">", now);
					return {
						count: whenLive
							.then(eb("counters.count", "+", 1))
							.else(1)
							.end(),
						expiresAt: whenLive
							.then(eb.ref("counters.expiresAt"))
							.else(eb.ref("excluded.expiresAt"))
							.end(),
					};
				}),
			)
			.returningAll(),
);

const readCounts = prepared(
	(sql, { subjects, scopes, now }: { subjects: string[]; scopes: string[]; now: Instant }) =>
		sql
			.selectFrom("counters")
			.selectAll()
			.where("subject", "in", subjects)
			.where("scope", "in", scopes)
			.where("expiresAt", ">", now),
);

/** Adds one to each tally, and gives a refusal for each that is now past its limit. */
export async function countEach(
	sql: Sql,
	tallies: Tally[],
	nowMs: number,
): Promise<(Problem | null)[]> {
	if (tallies.length === 0) return [];
	const firstCounts = tallies.map((tally) => ({
		subject: tally.subject,
		scope: scopeOf(tally),
		count: 1,
		expiresAt: instant(nowMs + LIMITS[tally.limit].windowMs),
	}));
	const rows = await addCounts(sql, { firstCounts, now: instant(nowMs) });
	return refusals(tallies, rows, nowMs, 0);
}

/** Gives a refusal for each tally that has no room for one more, and counts nothing. */
export async function checkEach(
	sql: Sql,
	tallies: Tally[],
	nowMs: number,
): Promise<(Problem | null)[]> {
	const rows = await readCounts(sql, {
		subjects: tallies.map(({ subject }) => subject),
		scopes: tallies.map(scopeOf),
		now: instant(nowMs),
	});
	return refusals(tallies, rows, nowMs, 1);
}

export function throwAnyRefusal(outcomes: (Problem | null)[]): void {
	for (const refusal of outcomes) if (refusal) throw refusal;
}

/** Takes back what `countEach` added. */
export async function uncountEach(sql: Sql, tallies: Tally[]): Promise<void> {
	await sql
		.updateTable("counters")
		.set((eb) => ({ count: eb("count", "-", 1) }))
		.where("count", ">", 0)
		.where((eb) =>
			eb.or(tallies.map((tally) => eb.and({ subject: tally.subject, scope: scopeOf(tally) }))),
		)
		.execute();
}

export async function forgetCounts(sql: Sql, subject: string): Promise<void> {
	await sql.deleteFrom("counters").where("subject", "=", subject).execute();
}
