import {
	type FieldError,
	isFieldErrorCode,
	isProblemCode,
	type Pass,
	type ProblemCode,
	problemSchema,
} from "@guest-pass/rules";

/** Why a request came to nothing. The app words it from the code, in the reader's language. */
export class Problem extends Error {
	constructor(
		readonly code: ProblemCode,
		readonly fieldErrors: FieldError[] = [],
		/** With `key_reused`: the pass that the key made. */
		readonly pass?: Pass,
		readonly retryAfterSeconds?: number,
	) {
		super(code);
	}
}

// A pass that this release cannot read must not hide the refusal that carries it.
const refusalSchema = problemSchema.extend({ pass: problemSchema.shape.pass.catch(undefined) });

/** A refusal in any other form is a proxy's or a captive portal's, so the server was not reached. */
export function readProblem(body: unknown, headers: Headers): Problem {
	const { data } = refusalSchema.safeParse(body);
	if (!data) return new Problem("unavailable");
	const fieldErrors = (data.errors ?? []).map(({ field, code, limit }) => ({
		field,
		code: isFieldErrorCode(code) ? code : "invalid",
		limit,
	}));
	const code = isProblemCode(data.code) ? data.code : "internal";
	return new Problem(code, fieldErrors, data.pass, Number(headers.get("Retry-After")) || undefined);
}

/** Any other error is a bug of ours. It is logged, and never blamed on the connection. */
export function toProblem(error: unknown): Problem {
	if (error instanceof Problem) return error;
	console.error(error);
	return new Problem("internal");
}
