import type { ProblemCode } from "@guest-pass/rules";
import type { TFunction } from "i18next";
import { useMemo } from "react";
import type * as z from "zod";
import { create } from "zustand";
import { useShallow } from "zustand/shallow";
import { toProblem } from "@/api/problem";
import { erasedOnSignOut } from "@/stores/persistence/saved-store";
import { followUp } from "./follow-up";
import {
	type Action,
	actionKinds,
	allActions,
	findAction,
	forgetAction,
	newAction,
	recordAction,
	setActivity,
	useActionRecord,
	useActivity,
	useActivityOf,
} from "./record";

const PASSING_PROBLEMS: ProblemCode[] = ["unavailable", "internal", "rate_limited", "storage_full"];

interface Definition<Input> {
	/** It is saved with each action, so it never changes once released. */
	kind: string;
	input: z.ZodType<Input>;
	subject(input: Input): string;
	/** Must be safe to repeat. It throws the server's refusal. */
	perform(input: Input): Promise<void>;
	/** Says that it was not done, when the server refuses it for good. The reason follows. */
	describeFailure(input: Input, t: TFunction): string;
	/** How long it can be undone before it leaves. A restart ends the wait. */
	undoMs?: number;
	outlastsSignOut?: boolean;
}

export interface RetriedAction<Input> {
	/** Takes the place of the subject's earlier action, and says whether it reached the disk. */
	start(input: Input): Promise<boolean>;
	/** Does nothing once the time for Undo is over. */
	undo(subject: string): void;
	/** Ends any time for Undo, and tries each one now. Says whether none is left unfinished. */
	flush(): Promise<boolean>;
	unfinished(): Input[];
	/** The same array until one of this kind begins or ends. */
	useUnfinished(): Input[];
	useUndoable(subject: string): boolean;
}

/** The latest request for each kind and subject. The next waits for it, so that they keep their order. */
const useRequests = erasedOnSignOut(create<Partial<Record<string, Promise<void>>>>(() => ({})));
const laneOf = ({ kind, subject }: Action): string => `${kind} ${subject}`;

const flushers: (() => Promise<boolean>)[] = [];

/** Tries every harmless action now, as before signing out. Says whether none is left unfinished. */
export async function flushRetriedActions(): Promise<boolean> {
	return (await Promise.all(flushers.map((flush) => flush()))).every(Boolean);
}

/** Defines a harmless kind of action, which is repeated, across restarts too, until it lands. */
export function retriedAction<Input>(definition: Definition<Input>): RetriedAction<Input> {
	const { kind, undoMs, outlastsSignOut } = definition;
	const inputOf = (action: Action): Input => definition.input.parse(action.input);
	const isUnfinished = (action: Action): boolean => action.kind === kind && action.stage === "open";

	async function perform(action: Action, previous: Promise<void> | undefined): Promise<void> {
		setActivity(action.key, "sending");
		try {
			await previous;
			await definition.perform(inputOf(action));
			forgetAction(action);
		} catch (error) {
			const reason = toProblem(error).code;
			if (PASSING_PROBLEMS.includes(reason)) throw error;
			if (findAction(action) === action)
				void recordAction({ ...action, stage: "failed", reason, untold: true });
		} finally {
			setActivity(action.key, null);
		}
	}

	function release({ key }: Action): Promise<void> {
		if (useActivity.getState()[key] === "undoable") setActivity(key, null);
		return followUp(key);
	}

	async function flush(): Promise<boolean> {
		const tries = allActions()
			.filter(isUnfinished)
			.map((action) => release(action).then(() => useRequests.getState()[laneOf(action)]));
		await Promise.all(tries);
		return !allActions().some(isUnfinished);
	}

	if (!outlastsSignOut) flushers.push(flush);
	actionKinds.set(kind, {
		input: definition.input,
		outlastsSignOut,
		describe: (action, t) => definition.describeFailure(inputOf(action), t),
		followUp(action) {
			const request = perform(action, useRequests.getState()[laneOf(action)]);
			useRequests.setState({ [laneOf(action)]: request.catch(() => {}) });
			return request;
		},
	});

	return {
		flush,
		unfinished: () => allActions().filter(isUnfinished).map(inputOf),
		useUnfinished() {
			const actions = useActionRecord(useShallow(({ actions }) => actions.filter(isUnfinished)));
			return useMemo(() => actions.map(inputOf), [actions]);
		},
		useUndoable: (subject) => useActivityOf(kind, subject) === "undoable",
		start(input) {
			const action = newAction(kind, definition.subject(input), input);
			const saved = recordAction(action);
			if (undoMs) {
				setActivity(action.key, "undoable");
				setTimeout(() => release(action), undoMs);
			} else void release(action);
			return saved;
		},
		undo(subject) {
			const action = findAction({ kind, subject });
			if (!action || useActivity.getState()[action.key] !== "undoable") return;
			forgetAction(action);
			setActivity(action.key, null);
		},
	};
}
