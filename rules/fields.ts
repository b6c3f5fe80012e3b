import * as z from "zod";
import { type FieldError, type FieldErrorCode, isFieldErrorCode } from "./errors";
import { cleanName, countCodePoints } from "./names";

export const PASSWORD_LENGTH = { min: 8, max: 128 } as const;

interface Bounds {
	min: number;
	max: number;
}

export function lengthError(text: string, { min, max }: Bounds): Omit<FieldError, "field"> | null {
	const length = countCodePoints(text);
	if (length > max) return { code: "too_long", limit: max };
	if (length >= min) return null;
	return length === 0 && min === 1 ? { code: "required" } : { code: "too_short", limit: min };
}

function withinLength(bounds: Bounds): z.core.$ZodCheck<string> {
	return z.superRefine<string>((text, context) => {
		const error = lengthError(text, bounds);
		if (error) context.addIssue({ code: "custom", message: error.code, params: error });
	});
}

// Cleaning drops spaces and marks, so typed text may be longer than its limit, but not endlessly.
const TYPED_PER_STORED = 8;

/** Refuses far too long a text before it is normalised, which can take quadratic time. */
export function typedText(max: number, code: FieldErrorCode = "too_long"): z.ZodString {
	return z.string().refine((typed) => typed.length <= max * TYPED_PER_STORED, {
		error: code,
		params: { limit: max },
		abort: true,
	});
}

/** A required line of text, cleaned as names are. */
export function lineOfText(max: number): z.ZodString {
	return typedText(max)
		.overwrite(cleanName)
		.check(withinLength({ min: 1, max }));
}

/** A line of text that may be left out. An empty one reads as null. */
export function optionalLine(max: number): z.ZodNullable<z.ZodString> {
	return typedText(max)
		.overwrite(cleanName)
		.check(withinLength({ min: 0, max }))
		.nullable()
		.overwrite((line) => line || null);
}

export const emailField = typedText(254, "email_invalid")
	.overwrite((typed) => cleanName(typed).toLowerCase())
	.max(254, { error: "email_invalid", abort: true })
	// One address only: nothing that a mail header would read as a list, a name or a comment.
	.regex(
		/^[^\s@,;:<>()[\]"\\]+@([^\s@,;:<>()[\]"\\.]+\.)+[^\s@,;:<>()[\]"\\.]{2,}$/,
		"email_invalid",
	);

const deviceToken = z.string().optional().describe("From an earlier sign-in on this device");

export const signInSchema = z.object({
	email: emailField,
	password: typedText(PASSWORD_LENGTH.max).min(1, "password_required"),
	deviceToken,
});

export const setPasswordSchema = z.object({
	token: z.string(),
	password: z.string().check(withinLength(PASSWORD_LENGTH)),
	deviceToken,
});

export const forgotPasswordSchema = z.object({ email: emailField });

function readIssue(issue: z.core.$ZodIssue): Omit<FieldError, "field"> {
	if (isFieldErrorCode(issue.message)) {
		return {
			code: issue.message,
			limit: issue.code === "custom" ? issue.params?.limit : undefined,
		};
	}
	if (issue.code === "too_big") {
		return {
			code: issue.origin === "string" ? "too_long" : "too_big",
			limit: Number(issue.maximum),
		};
	}
	if (issue.code === "too_small") {
		return {
			code: issue.origin === "string" ? "too_short" : "too_small",
			limit: Number(issue.minimum),
		};
	}
	return { code: issue.input === undefined || issue.input === null ? "required" : "invalid" };
}

export type Checked<Value> = { ok: true; value: Value } | { ok: false; errors: FieldError[] };

/** Checks input against a schema, and names each fault by its field and a code that has wording. */
export function checkFields<Schema extends z.ZodType>(
	schema: Schema,
	input: unknown,
): Checked<z.output<Schema>> {
	const result = schema.safeParse(input, { reportInput: true });
	if (result.success) return { ok: true, value: result.data };
	const errors = result.error.issues.map((issue) => ({
		field: issue.path.join(".") || "body",
		...readIssue(issue),
	}));
	return { ok: false, errors };
}
