const PAINTED_WITHIN_MS = 100;

/** Puts off work that would delay a screen as it opens. Gives a function that calls the work off. */
export function afterPaint(work: () => unknown): () => void {
	const waiting = setTimeout(work, PAINTED_WITHIN_MS);
	return () => clearTimeout(waiting);
}
