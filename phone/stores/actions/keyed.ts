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
	newAction,
	recordAction,
	setActivity,
	useActivity,
	useActivityOf,
} from "./record";

/** After these, the request may or may not have been carried out. */
const INCONCLUSIVE: ProblemCode[] = ["unavailable", "internal"];

export interface KeyedDefinition<Input> {
	/** It is saved with each action, so it never changes once released. */
	kind: string;
	input: z.ZodType<Input>;
	subject(input: Input): string;
	perform(input: Input, key: string): Promise<ActionResult>;
	/** What the request with this key did, or null if it never landed. It must not repeat it. */
	findOut(input: Input, key: string, refusal?: Problem): Promise<ActionResult | null>;
	/** Whether what an earlier try did makes a further request needless. */
	suffices(earlier: ActionResult): boolean;
	/** Hears of a success, however late and by whichever way it became known. */
	onDone?(input: Input, result: ActionResult): void;
	describe(input: Input, stage: Action["stage"], t: TFunction): string;
}

interface Success {
	result: ActionResult;
	/** It comes from an earlier try, which may have asked for something else. */
	earlier: boolean;
	problem?: never;
}
export type Outcome = Success | { problem: Problem; result?: never };

/** Says, as an outcome arrives, whether the caller's screen will show it. Else any screen does. */
export type ShowsItself = (outcome: Outcome) => boolean;

export interface KeyedAction<Input> {
	/** Gives null while the subject's last request is still under way. */
	start(input: Input, showsItself?: ShowsItself): Promise<Outcome | null>;
	/** Takes on a request that an earlier release left unanswered. Says whether that was saved. */
	adopt(input: Input, key: string): Promise<boolean>;
	/** The inputs of those that have landed unseen, or may have. */
	unseen(): Input[];
	/** Drops the outcomes that later events have overtaken. */
	forget(isOvertaken: (input: Input, action: Action) => boolean): void;
	isSending(subject: string): boolean;
	useSending(subject: string): boolean;
}

/**
 * Defines a kind of action that needs a connection and must happen at most once. Only the resident
 * repeats it, and then under the same key. By itself, the app only finds out whether it landed.
 */
export function keyedAction<Input>(definition: KeyedDefinition<Input>): KeyedAction<Input> {
	const { kind } = definition;
	const inputOf = (action: Action): Input => definition.input.parse(action.input);
	const isSending = (subject: string): boolean =>
		useActivity.getState()[findAction({ kind, subject })?.key ?? ""] === "sending";

	function succeed(action: Action, result: ActionResult, untold: boolean): void {
		definition.onDone?.(inputOf(action), result);
		if (!untold) return forgetAction(action);
		void recordAction({ ...action, stage: "done", result, reason: null, untold });
	}

	function fail(action: Action, reason: ProblemCode, isRepeat: boolean, untold: boolean): void {
		// A repeat's refusal says nothing of the first try, which may still be on its way.
		const stage = isRepeat || INCONCLUSIVE.includes(reason) ? "open" : "failed";
		const failed: Action = { ...action, stage, reason, untold };
		if (untold) void recordAction(failed);
		else acknowledge(failed);
		if (stage === "open") followUpLater(action);
	}

	async function request(action: Action): Promise<Success> {
		// The key reaches the disk before the request leaves, in case the app is closed midway.
		if (!(await recordAction(action))) throw new Problem("phone_storage");
		try {
			return { result: await definition.perform(inputOf(action), action.key), earlier: false };
		} catch (error) {
			const refusal = toProblem(error);
			const result =
				refusal.code === "key_reused" &&
				(await definition.findOut(inputOf(action), action.key, refusal));
			if (!result) throw error;
			return { result, earlier: true };
		}
	}

	async function start(
		input: Input,
		showsItself: ShowsItself = () => false,
	): Promise<Outcome | null> {
		const subject = definition.subject(input);
		if (isSending(subject)) return null;
		const earlier = findAction({ kind, subject });
		if (earlier?.result && definition.suffices(earlier.result)) {
			const success = { result: earlier.result, earlier: true };
			succeed(earlier, success.result, !showsItself(success));
			return success;
		}

		const isRepeat = earlier?.stage === "open";
		const key = isRepeat ? earlier.key : undefined;
		const action = { ...newAction(kind, subject, input, key), untold: true };
		setActivity(action.key, "sending");
		const outcome: Outcome = await request(action).catch((error) => ({
			problem: toProblem(error),
		}));
		setActivity(action.key, null);

		const isSpent = outcome.result
			? !definition.suffices(outcome.result)
			: outcome.problem.code === "key_voided";
		if (isRepeat && isSpent) {
			forgetAction(action);
			return start(input, showsItself);
		}
		if (outcome.result) succeed(action, outcome.result, !showsItself(outcome));
		else fail(action, outcome.problem.code, isRepeat, !showsItself(outcome));
		return outcome;
	}

	actionKinds.set(kind, {
		input: definition.input,
		describe: (action, t) => definition.describe(inputOf(action), action.stage, t),
		async followUp(asked) {
			const { key, subject } = asked;
			const result = await definition.findOut(inputOf(asked), key);
			// The resident may have tried again meanwhile, and that try has the last word.
			const action = findAction({ kind, subject });
			if (action?.key !== key || action.stage !== "open" || isSending(subject)) return;
			if (result) return succeed(action, result, true);
			const reason = action.reason ?? "unavailable";
			// A refusal that the resident has seen needs no second telling.
			if (!action.untold && !INCONCLUSIVE.includes(reason)) forgetAction(action);
			else void recordAction({ ...action, stage: "failed", reason, untold: true });
		},
	});

	return {
		start,
		isSending,
		forget: (isOvertaken) =>
			allActions()
				.filter((action) => action.kind === kind && action.stage !== "open")
				.filter((action) => isOvertaken(inputOf(action), action))
				.forEach(forgetAction),
		useSending: (subject) => useActivityOf(kind, subject) === "sending",
		adopt: (input, key) =>
			recordAction({ ...newAction(kind, definition.subject(input), input, key), untold: true }),
		unseen: () =>
			allActions()
				.filter((action) => action.kind === kind && action.stage !== "failed")
				.map(inputOf),
	};
}
