import { Problem } from "../../core/problem";

export const MOST_BYTES = 5 * 1024 * 1024;
export const MOST_ROWS = 20_000;
/** A title and a header stand above the residents, within this many rows. */
export const MOST_TOP_ROWS = 50;
export const MOST_ROWS_WITH_EMPTY = 5 * MOST_ROWS;
export const MOST_COLUMNS = 500;

export function unreadable(detail: string): Problem {
	return new Problem(422, "roster_unreadable", { detail });
}

export function tooLarge(): Problem {
	const detail =
		"A roster can have at most 20,000 rows, 500 columns and 5 MB. Split the file and import each part.";
	return new Problem(413, "too_large", { detail });
}
