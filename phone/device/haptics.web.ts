/** A browser's only haptic is a buzz, which is too much for every press. */
export function pressHaptic(): void {}

export function outcomeHaptic(good: boolean): void {
	if (navigator.userActivation?.hasBeenActive) navigator.vibrate?.(good ? 30 : [30, 80, 30]);
}
