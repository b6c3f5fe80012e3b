import type { Pass } from "@guest-pass/rules";
import { Problem } from "../core/problem";
import { digest } from "../core/secrets";
import type { IdempotencyColumns } from "../db/tables";

/** `request` stands for the path and body. Its fields must always come in the same order. */
export function idempotencyColumns(key: string | undefined, request: unknown): IdempotencyColumns {
	if (!key) return { idempotencyKey: null, requestHash: null };
	return { idempotencyKey: key, requestHash: digest(JSON.stringify(request)) };
}

/** The answer to a key that was used before: its pass as it now stands, unless the request differs. */
export function answerRepeat<View extends Pass>(
	earlier: IdempotencyColumns,
	repeat: IdempotencyColumns,
	pass: View,
): View | Problem {
	return earlier.requestHash === repeat.requestHash
		? pass
		: new Problem(422, "key_reused", { pass });
}
