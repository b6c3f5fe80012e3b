import { applySystemUi } from "@/device/system-ui";
import { syncAccount } from "@/stores/session/account";
import { updateDay, useDay } from "@/stores/session/day";
import { startSync, stopSync } from "./sync-loop";
import { announcePassChanges } from "./announcements";
import { currentLocale, usePreferences } from "@/stores/session/preferences";
import { useAppState, watchAppState } from "@/stores/session/app-state";
import "./saved-stores";
import { resume, useSignIn } from "@/stores/session/sign-in";

const CLOCK_TICK_MS = 1000;

function applyPreferences(): void {
	applySystemUi(usePreferences.getState().theme, currentLocale());
}

/** What runs while a resident has the app in front. Returns the way to stop it. */
function attend(online: boolean): () => void {
	updateDay();
	const clock = setInterval(updateDay, CLOCK_TICK_MS);
	const resync = (): void => void (online && syncAccount().catch(() => {}));
	const stops = [
		() => clearInterval(clock),
		stopSync,
		announcePassChanges(),
		// The phone counts days of 24 hours, and the server knows which ones are not.
		useDay.subscribe((day, before) => day.today !== before.today && resync()),
		usePreferences.subscribe((now, before) => now.locale !== before.locale && resync()),
	];
	if (online) startSync();
	return () => stops.forEach((stop) => stop());
}

/** Starts the app's life outside its screens. Returns the way to end it. */
export function launch(): () => void {
	let attending = { circumstances: "", stop: (): void => {} };

	function adapt(): void {
		const { online, inFront } = useAppState.getState();
		const present = inFront && useSignIn.getState().phase === "in";
		const circumstances = `${present} ${online}`;
		if (circumstances === attending.circumstances) return;
		attending.stop();
		attending = { circumstances, stop: present ? attend(online) : () => {} };
	}

	applyPreferences();
	const stops = [
		watchAppState(),
		useAppState.subscribe(adapt),
		useSignIn.subscribe(adapt),
		usePreferences.subscribe(applyPreferences),
		() => attending.stop(),
	];
	void resume();
	return () => stops.forEach((stop) => stop());
}
