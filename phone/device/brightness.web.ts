/** A page can keep the screen awake, where the browser agrees, but cannot brighten it. */
export function keepScreenBright(): () => void {
	const lock = navigator.wakeLock?.request("screen").catch(() => undefined);
	return () => void lock?.then((held) => held?.release());
}
