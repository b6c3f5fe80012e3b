import { startFollowingUp } from "@/stores/actions/follow-up";
import { refreshAccount } from "@/stores/session/account";
import { updateDay, useDay } from "@/stores/session/day";
import { startSync, stopSync } from "./sync-loop";
import { announcePassChanges } from "./announcements";
import { useAppState, watchAppState } from "@/stores/session/app-state";
import "./saved-stores";
import { resume, useSignIn } from "@/stores/session/sign-in";

const CLOCK_TICK_MS = 1000;

type Stop = () => void;

function stopAll(...stops: Stop[]): Stop {
	return () => stops.forEach((stop) => stop());
}

function keepTime(): Stop {
	updateDay();
	const clock = setInterval(updateDay, CLOCK_TICK_MS);
	return () => clearInterval(clock);
}

function followServer(): Stop {
	const resync = (): void => void refreshAccount().catch(() => {});
	startSync();
	return stopAll(
		stopSync,
		useDay.subscribe((day, before) => day.today !== before.today && resync()),
	);
}

/** Keeps something running for as long as the app is in front and a condition holds. */
function runWhile(holds: () => boolean, start: () => Stop): Stop {
	let stop: Stop | null = null;
	function adapt(): void {
		const wanted = useAppState.getState().inFront && holds();
		if (wanted === (stop !== null)) return;
		stop?.();
		stop = wanted ? start() : null;
	}
	return stopAll(useAppState.subscribe(adapt), useSignIn.subscribe(adapt), () => stop?.());
}

/** Starts the app's life outside its screens. Returns the way to end it. */
export function launch(): Stop {
	const phase = (): string => useSignIn.getState().phase;
	const online = (): boolean => useAppState.getState().online;

	const stop = stopAll(
		watchAppState(),
		runWhile(() => phase() === "in", keepTime),
		runWhile(() => phase() === "in", announcePassChanges),
		runWhile(() => phase() === "in" && online(), followServer),
		// Signing out is itself an action that may still have to reach the server.
		runWhile(() => phase() !== "loading" && online(), startFollowingUp),
	);
	void resume();
	return stop;
}
