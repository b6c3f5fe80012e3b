/** Has the service worker keep the app's files. A page served over plain http can have none. */
export function keepAppOffline(): void {
	const workers = navigator.serviceWorker;
	if (__DEV__ || !workers) return;
	// Home's address has no slash at its end.
	workers.register("/app/service-worker.js", { scope: "/app" }).catch(() => {});
	// A browser looks for a new release only as a page loads, and this one may stay open for weeks.
	document.addEventListener("visibilitychange", () => {
		if (document.hidden) return;
		workers
			.getRegistration()
			.then((registration) => registration?.update())
			.catch(() => {});
	});
}

/** Asks the browser not to erase the saved passes when it is short of space. */
export function keepSavedData(): void {
	navigator.storage?.persist().catch(() => {});
}

export function canAddToHomeScreen(): boolean {
	return matchMedia("(display-mode: browser) and (pointer: coarse)").matches;
}
