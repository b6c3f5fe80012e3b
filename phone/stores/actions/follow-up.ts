import { toProblem } from "@/api/problem";
import { type Action, actionKinds, allActions, useActivity } from "./record";

const BACKOFF_MS = { first: 1000, longest: 20_000 };

const timers = new Map<string, ReturnType<typeof setTimeout>>();
let connected = false;

/** Takes the action with this key a step on, and tries again later if the server cannot answer. */
export async function followUp(key: string, failures = 0): Promise<void> {
	clearTimeout(timers.get(key));
	timers.delete(key);
	const action = allActions().find((candidate) => candidate.key === key);
	if (action?.stage !== "open" || useActivity.getState()[key]) return;
	try {
		await actionKinds.get(action.kind)?.followUp(action);
	} catch (error) {
		// A server from before keys could be settled will not learn to by being asked again.
		if (toProblem(error).code !== "not_found") followUpLater(action, failures + 1);
	}
}

export function followUpLater({ key }: Action, failures = 0): void {
	if (!connected) return;
	const waitMs = Math.min(BACKOFF_MS.first * 2 ** failures, BACKOFF_MS.longest);
	clearTimeout(timers.get(key));
	timers.set(
		key,
		setTimeout(() => followUp(key, failures), waitMs),
	);
}

/** Follows up every open action now, as when the server has just been heard from. */
export function followUpActions(): void {
	for (const { key } of allActions()) void followUp(key);
}

/** Keeps following up open actions while there is a connection. Returns the way to stop. */
export function startFollowingUp(): () => void {
	connected = true;
	followUpActions();
	return () => {
		connected = false;
		timers.forEach(clearTimeout);
		timers.clear();
	};
}
