import * as Brightness from "expo-brightness";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Platform } from "react-native";

// One change at a time, or a second code would take full brightness for the level to go back to.
let changes: Promise<unknown> = Promise.resolve();

/** Keeps the screen bright and awake, for a scanner. Returns the way to undo it. */
export function keepScreenBright(): () => void {
	let usual: number | undefined;
	const brighten = async (): Promise<void> => {
		usual = await Brightness.getBrightnessAsync();
		await Brightness.setBrightnessAsync(1);
	};
	const restore = async (): Promise<void> => {
		if (Platform.OS === "android") await Brightness.restoreSystemBrightnessAsync();
		else if (usual !== undefined) await Brightness.setBrightnessAsync(usual);
	};

	changes = changes.then(() => Promise.allSettled([brighten(), activateKeepAwakeAsync()]));
	return () => {
		changes = changes.then(() => Promise.allSettled([restore(), deactivateKeepAwake()]));
	};
}
