import type { CalendarDate, DateRange } from "./dates";
import { includesDay, type Schedule } from "./weekdays";

export const PASS_STATUSES = [
	"pending",
	"ready",
	"denied",
	"cancelled",
	"used",
	"expired",
] as const;
export type PassStatus = (typeof PASS_STATUSES)[number];

export const TEXT_STATUSES = ["none", "queued", "sent", "failed"] as const;
export type TextStatus = (typeof TEXT_STATUSES)[number];

/** The ways a pass can end without the resident's doing, which the resident must hear of. */
export const ENDINGS = ["denied", "cancelled_by_office", "unanswered"] as const;
export type Ending = (typeof ENDINGS)[number];

/** What else can befall a pass without the resident's doing, short of ending it. */
export const UPDATES = [
	"approved",
	"text_failed",
	"change_approved",
	"change_denied",
	"change_unanswered",
] as const;
export type Update = (typeof UPDATES)[number];

export const OPEN_STATUSES = ["pending", "ready"] as const satisfies readonly PassStatus[];

interface Transition {
	from: readonly PassStatus[];
	to: PassStatus;
	/** Asking again, once the pass is there, changes nothing and is no error. */
	repeatable: boolean;
}

export const TRANSITIONS = {
	approve: { from: ["pending"], to: "ready", repeatable: true },
	deny: { from: ["pending"], to: "denied", repeatable: true },
	cancel: { from: OPEN_STATUSES, to: "cancelled", repeatable: true },
	use: { from: ["ready"], to: "used", repeatable: false },
	expire: { from: OPEN_STATUSES, to: "expired", repeatable: false },
} as const satisfies Record<string, Transition>;
export type PassAction = keyof typeof TRANSITIONS;

// The app may hold a status from a later server, so these take any.
type Dated<Status extends string = PassStatus> = DateRange & { status: Status };

export function isOpen(status: string): boolean {
	return status === "pending" || status === "ready";
}

export function isUpcoming(pass: Dated<string>, today: CalendarDate): boolean {
	return isOpen(pass.status) && pass.endDate >= today;
}

/** The status by the calendar, whether or not expiry has run yet. */
export function statusOn<Status extends string>(
	pass: Dated<Status>,
	today: CalendarDate,
): Status | "expired" {
	return isOpen(pass.status) && pass.endDate < today ? "expired" : pass.status;
}

/** What an action does to a pass: moves it, finds it there already, or is refused. */
export function effectOfAction(
	pass: Dated,
	action: PassAction,
	today: CalendarDate,
): "move" | "repeat" | "refuse" {
	const { from, to, repeatable }: Transition = TRANSITIONS[action];
	if (pass.status === to) return repeatable ? "repeat" : "refuse";
	if (!from.includes(pass.status)) return "refuse";
	if (action === "approve" && pass.endDate < today) return "refuse";
	if (action === "expire" && pass.endDate >= today) return "refuse";
	return "move";
}

export const VERDICTS = [
	"valid",
	"not_yet",
	"expired",
	"used",
	"cancelled",
	"pending",
	"denied",
] as const;
export type Verdict = (typeof VERDICTS)[number];

/** What the gate should do with a pass today. With `not_yet`, `nextDateOf` says when it works. */
export function verdictOn(pass: Dated & Schedule, today: CalendarDate): Verdict {
	const status = statusOn(pass, today);
	if (status !== "ready") return status;
	return includesDay(pass, today) ? "valid" : "not_yet";
}
