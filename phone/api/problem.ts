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
	) {
		super(code);
	}
}

/** A refusal in any other form is a proxy's or a captive portal's, so the server was not reached. */
export function readProblem(body: unknown): Problem {
	const { data } = problemSchema.safeParse(body);
	if (!data) return new Problem("unavailable");
	const fieldErrors = (data.errors ?? []).map(({ field, code, limit }) => ({
		field,
		code: isFieldErrorCode(code) ? code : "invalid",
		limit,
	}));
	return new Problem(isProblemCode(data.code) ? data.code : "internal", fieldErrors, data.pass);
}

export function toProblem(error: unknown): Problem {
	return error instanceof Problem ? error : new Problem("internal");
}
