import { v7 } from "uuid";

/** Ids rise with time, so new rows land together at the end of an index. */
export function newId(): string {
	return v7();
}
