/** Wraps a fetch so that its result is applied only if no later call's result has been. */
export function latestOnly<Result>(
	fetchResult: () => Promise<Result>,
	apply: (result: Result) => void,
): () => Promise<void> {
	let begun = 0;
	let applied = 0;
	return async () => {
		const turn = ++begun;
		const result = await fetchResult();
		if (turn < applied) return;
		applied = turn;
		apply(result);
	};
}
