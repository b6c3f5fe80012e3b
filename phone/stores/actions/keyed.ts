import type { ProblemCode } from "@guest-pass/rules";
import type { TFunction } from "i18next";
import type * as z from "zod";
import { Problem, toProblem } from "@/api/problem";
import { followUpLater } from "./follow-up";
import {
	acknowledge,
	type Action,
	actionKinds,
	type ActionResult,
	allActions,
	findAction,
	forgetAction,
	isCurrent,
	newAction,
	recordAction,
	setActivity,
	useActionRecord,
	useActivity,
} from "./record";

/** After these, the request may or may not have been carried out. */
const INCONCLUSIVE: ProblemCode[] = ["unavailable", "internal"];

interface Definition<Input> {
	/** It is saved with each action, so it never changes once released. */
	kind: string;
	input: z.ZodType<Input>;
	subject(input: Input): string;
	perform(input: Input, key: string): Promise<ActionResult>;
	/** What the request with this key did, or null if it never landed. It must not repeat it. */
	findOut(key: string, input: Input): Promise<ActionResult | null>;
	/** Whether what an earlier try did makes a further request needless. */
	suffices(earlier: ActionResult): boolean;
	/** Hears of a success, however late and by whichever way it became known. */
	onDone?(input: Input, result: ActionResult): void;
	describe(input: Input, stage: Action["stage"], t: TFunction): string;
}

export type Outcome =
	{ result: ActionResult; problem?: never } | { problem: Problem; result?: never };

export interface KeyedAction<Input> {
	/**
	 * Gives null while the subject's last request is still under way. The outcome is shown on any
	 * screen, unless `showsItself` says, as it arrives, that the caller's screen will show it.
	 */
	start(input: Input, showsItself?: (outcome: Outcome) => boolean): Promise<Outcome | null>;
	/** Takes on a request that an earlier release left unanswered. Says whether that was saved. */
	adopt(input: Input, key: string): Promise<boolean>;
	/** The inputs of those that have landed unseen, or may have. */
	unseen(): Input[];
	isSending(subject: string): boolean;
	useSending(subject: string): boolean;
}

/**
 * Defines a kind of action that needs a connection and must happen at most once. Only the resident
 * repeats it, and then under the same key. By itself, the app only finds out whether it landed.
 */
export function keyedAction<Input>(definition: Definition<Input>): KeyedAction<Input> {
	const { kind } = definition;
	const inputOf = (action: Action): Input => definition.input.parse(action.input);

	function conclude(action: Action, result: ActionResult, untold: boolean): void {
		definition.onDone?.(inputOf(action), result);
		if (untold) void recordAction({ ...action, stage: "done", result, reason: null, untold });
		else forgetAction(action);
	}

	/** The key reaches the disk before the request leaves, in case the app is closed mid-way. */
	async function request(action: Action): Promise<Outcome> {
		setActivity(action.key, "sending");
		try {
			if (!(await recordAction(action))) throw new Problem("phone_storage");
			return { result: await definition.perform(inputOf(action), action.key) };
		} catch (error) {
			const problem = toProblem(error);
			return problem.code === "key_reused" ? await earlierOutcome(action, problem) : { problem };
		}
	}

	async function earlierOutcome(action: Action, problem: Problem): Promise<Outcome> {
		try {
			const result = await definition.findOut(action.key, inputOf(action));
			return result ? { result } : { problem };
		} catch (error) {
			return { problem: toProblem(error) };
		}
	}

	function finish(action: Action, outcome: Outcome, isRepeat: boolean, untold: boolean): void {
		setActivity(action.key, null);
		if (!isCurrent(action)) return;
		if (outcome.result) return conclude(action, outcome.result, untold);

		const reason = outcome.problem.code;
		// A repeat's refusal says nothing of the first try, which may still be on its way.
		const stage = isRepeat || INCONCLUSIVE.includes(reason) ? "open" : "failed";
		const ended: Action = { ...action, stage, reason, untold };
		if (untold) void recordAction(ended);
		else acknowledge(ended);
		if (stage === "open") followUpLater(action);
	}

	async function start(
		input: Input,
		showsItself: (outcome: Outcome) => boolean = () => false,
	): Promise<Outcome | null> {
		const subject = definition.subject(input);
		if (isSending(subject)) return null;
		const earlier = findAction(allActions(), { kind, subject });
		if (earlier?.result && definition.suffices(earlier.result)) {
			const outcome = { result: earlier.result };
			conclude(earlier, outcome.result, !showsItself(outcome));
			return outcome;
		}

		const isRepeat = earlier?.stage === "open";
		const action = newAction(kind, subject, input, isRepeat ? earlier.key : undefined);
		const outcome = await request({ ...action, untold: true });
		const recorded = allActions().find(({ key }) => key === action.key) ?? action;
		const keyIsSpent = outcome.result
			? !definition.suffices(outcome.result)
			: outcome.problem.code === "key_voided";
		if (isRepeat && keyIsSpent) {
			setActivity(action.key, null);
			forgetAction(action);
			return start(input, showsItself);
		}
		finish(recorded, outcome, isRepeat, !showsItself(outcome));
		return outcome;
	}

	function isSending(
		subject: string,
		actions = allActions(),
		activity = useActivity.getState(),
	): boolean {
		const action = findAction(actions, { kind, subject });
		return action !== undefined && activity[action.key] === "sending";
	}

	actionKinds.set(kind, {
		describe: (action, t) => definition.describe(inputOf(action), action.stage, t),
		async followUp(action) {
			const result = await definition.findOut(action.key, inputOf(action));
			if (!isCurrent(action)) return;
			if (result) return conclude(action, result, true);
			const reason = action.reason ?? "unavailable";
			// A refusal that a form has shown under its field needs no second telling.
			if (reason === "invalid" && !action.untold) forgetAction(action);
			else void recordAction({ ...action, stage: "failed", reason, untold: true });
		},
	});

	return {
		start,
		isSending: (subject) => isSending(subject),
		useSending: (subject) => isSending(subject, useActionRecord().actions, useActivity()),
		adopt: (input, key) =>
			recordAction({ ...newAction(kind, definition.subject(input), input, key), untold: true }),
		unseen: () =>
			allActions()
				.filter((action) => action.kind === kind && action.stage !== "failed")
				.map(inputOf),
	};
}
