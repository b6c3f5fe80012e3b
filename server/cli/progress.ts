import type { Progress } from "../db/backup-tables";

const EVERY_MS = 2000;

export function rowsIn(count: number): string {
	return `${count.toLocaleString("en")} ${count === 1 ? "row" : "rows"}`;
}

/** Reports every few seconds, so that quick work says nothing. */
export function showProgress(activity: string): Progress {
	let shownAt = performance.now();
	return (done, total) => {
		if (performance.now() - shownAt < EVERY_MS) return;
		shownAt = performance.now();
		console.error(`${activity}: ${Math.floor((100 * done) / total)}% of ${rowsIn(total)}`);
	};
}
