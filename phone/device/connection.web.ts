export function watchConnection(report: (online: boolean) => void): () => void {
	const watching = new AbortController();
	for (const event of ["online", "offline"]) {
		window.addEventListener(event, () => report(navigator.onLine), { signal: watching.signal });
	}
	report(navigator.onLine);
	return () => watching.abort();
}
