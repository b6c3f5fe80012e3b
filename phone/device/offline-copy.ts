// A phone's app is installed, and so already opens offline. Only a browser has anything to do.

export function keepAppOffline(): void {}

export function keepSavedData(): void {}

export function canAddToHomeScreen(): boolean {
	return false;
}
