// Runs before the page is first painted, so that it has the resident's theme while the app loads.
try {
	const { theme } = JSON.parse(localStorage.getItem("guest-pass.preferences")).state;
	document.documentElement.dataset.theme = theme;
} catch {
	// Nothing is saved yet, and the page is dark.
}
