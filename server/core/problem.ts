import {
	type Checked,
	checkFields,
	type FieldError,
	type Pass,
	type ProblemCode,
} from "@guest-pass/rules";
import type * as z from "zod";

interface Particulars {
	errors?: FieldError[];
	/** Stands in place of the code's usual wording. */
	detail?: string;
	pass?: Pass;
	retryAfterSeconds?: number;
}

/** A refusal that the caller can understand. JSON routes and pages each word it their own way. */
export class Problem extends Error {
	constructor(
		readonly status: number,
		readonly code: ProblemCode,
		readonly particulars: Particulars = {},
	) {
		super(code);
	}
}

export function invalid(errors: FieldError[]): Problem {
	const retired = errors.some(({ code }) => code === "pass_type_inactive");
	return new Problem(422, retired ? "pass_type_inactive" : "invalid", { errors });
}

export function notFound(): Problem {
	return new Problem(404, "not_found");
}

export function unauthorized(): Problem {
	return new Problem(401, "unauthorized");
}

/** Gives the checked value, or throws a 422 that names each faulty field. */
export function checkedValue<Value>(checked: Checked<Value>): Value {
	if (!checked.ok) throw invalid(checked.errors);
	return checked.value;
}

export function parseFields<Schema extends z.ZodType>(
	schema: Schema,
	input: unknown,
): z.output<Schema> {
	return checkedValue(checkFields(schema, input));
}
