import * as Brightness from "expo-brightness";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { AppState, Platform } from "react-native";

// One change at a time, or a second code would take full brightness for the level to go back to.
let changes: Promise<unknown> = Promise.resolve();
let usualLevel: number | null = null;
/** The next pass can open just before the last one lets go. */
let codesShowing = 0;

async function brighten(): Promise<void> {
	usualLevel ??= await Brightness.getBrightnessAsync();
	await Brightness.setBrightnessAsync(1);
}

async function restore(): Promise<void> {
	if (usualLevel === null) return;
	if (Platform.OS === "android") await Brightness.restoreSystemBrightnessAsync();
	else await Brightness.setBrightnessAsync(usualLevel);
	usualLevel = null;
}

function setBright(bright: boolean): void {
	changes = changes.then(() =>
		Promise.allSettled(
			bright ? [brighten(), activateKeepAwakeAsync()] : [restore(), deactivateKeepAwake()],
		),
	);
}

/** Keeps the screen bright and awake, for a scanner. Returns the way to undo it. */
export function keepScreenBright(): () => void {
	codesShowing++;
	setBright(true);
	// iOS sets the whole phone's level, and ignores an app that is already in the background.
	const appState = AppState.addEventListener("change", (state) => setBright(state === "active"));
	return () => {
		appState.remove();
		if (--codesShowing === 0) setBright(false);
	};
}
