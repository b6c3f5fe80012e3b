import { isProblemCode, type ProblemCode } from "@guest-pass/rules";
import { randomUUID } from "expo-crypto";
import type { TFunction } from "i18next";
import * as z from "zod";
import { create } from "zustand";
import { erasedOnSignOut, save, savedStore } from "@/stores/persistence/saved-store";

const resultSchema = z.object({ passId: z.string(), partyId: z.string().nullable() });
/** What an action made or changed: one pass, or a party and its first pass. */
export type ActionResult = z.infer<typeof resultSchema>;

const actionSchema = z.object({
	/** Also the request's idempotency key. */
	key: z.string(),
	kind: z.string(),
	/** What it acts on. The record holds one action of a kind for each subject. */
	subject: z.string(),
	input: z.unknown(),
	/** An action is open until the server has said what became of it. */
	stage: z.enum(["open", "done", "failed"]),
	result: resultSchema.nullable(),
	/** Why the last try came to nothing. */
	reason: z
		.custom<ProblemCode>((code) => typeof code === "string" && isProblemCode(code))
		.nullable()
		.catch("internal"),
	/** The resident has yet to be told how it stands. */
	untold: z.boolean(),
});
export type Action = z.infer<typeof actionSchema>;

interface ActionKind {
	input: z.ZodType;
	outlastsSignOut?: boolean;
	/** Takes an open action a step on. It throws while the server cannot say how that went. */
	followUp(action: Action): Promise<void>;
	/** One line that says which action this is, and how it stands. */
	describe(action: Action, t: TFunction): string;
}

export const actionKinds = new Map<string, ActionKind>();

function isReadable({ kind, input }: Action): boolean {
	return actionKinds.get(kind)?.input.safeParse(input).success ?? true;
}

/** Every action that is unfinished, or whose outcome has not been seen. Oldest first. */
export const useActionRecord = erasedOnSignOut(
	savedStore({
		name: "actions",
		schema: z.object({ actions: z.array(actionSchema).transform((all) => all.filter(isReadable)) }),
		initial: { actions: [] },
	}),
	({ actions }) => ({
		actions: actions.filter(({ kind }) => actionKinds.get(kind)?.outlastsSignOut),
	}),
);

type Activity = "undoable" | "sending";

/** What is happening to each action right now, by key. None of it outlasts a restart. */
export const useActivity = erasedOnSignOut(create<Partial<Record<string, Activity>>>(() => ({})));

export function setActivity(key: string, activity: Activity | null): void {
	const { [key]: _ended, ...others } = useActivity.getState();
	useActivity.setState(activity ? { ...others, [key]: activity } : others, true);
}

export function newAction(
	kind: string,
	subject: string,
	input: unknown,
	key: string = randomUUID(),
): Action {
	return { key, kind, subject, input, stage: "open", result: null, reason: null, untold: false };
}

export function allActions(): Action[] {
	return useActionRecord.getState().actions;
}

export function findAction({
	kind,
	subject,
}: Pick<Action, "kind" | "subject">): Action | undefined {
	return allActions().find((action) => action.kind === kind && action.subject === subject);
}

export function useActivityOf(kind: string, subject: string): Activity | undefined {
	const key = useActionRecord(() => findAction({ kind, subject })?.key ?? "");
	return useActivity((activity) => activity[key]);
}

/** Takes the place of the subject's earlier action, and says whether it reached the disk. */
export function recordAction(action: Action): Promise<boolean> {
	const earlier = findAction(action);
	const others = allActions().filter((other) => other !== earlier);
	return save(useActionRecord, { actions: [...others, action] });
}

export function forgetAction({ key }: Action): void {
	useActionRecord.setState({ actions: allActions().filter((action) => action.key !== key) });
}

/** The resident has seen how it stands. An open action stays, since its outcome is still to come. */
export function acknowledge(action: Action): void {
	if (action.stage === "open") void recordAction({ ...action, untold: false });
	else forgetAction(action);
}

/** Looking at a pass tells the resident all that a successful action on it could. */
export function acknowledgeResults(passId: string): void {
	allActions()
		.filter(({ result }) => result?.passId === passId)
		.forEach(forgetAction);
}

/** The latest action that the resident has yet to be told about. */
export function useUntoldAction(): Action | undefined {
	const activity = useActivity();
	const { actions } = useActionRecord();
	return actions.filter(({ key, untold }) => untold && !activity[key]).at(-1);
}
