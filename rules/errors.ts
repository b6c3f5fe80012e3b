import { translation } from "./catalogs/en";
import { type Catalog, type Locale, translator } from "./locales";

export type FieldErrorCode = keyof Catalog["field"];
export type ProblemCode = keyof Catalog["problem"];

export interface FieldError {
	field: string;
	code: FieldErrorCode;
	limit?: number;
}

export function fieldMessage({ code, limit }: Omit<FieldError, "field">, locale: Locale): string {
	return translator(locale)(`field.${code}`, { limit });
}

export function problemMessage(
	code: ProblemCode,
	locale: Locale,
	retryAfterSeconds?: number,
): string {
	if (code === "rate_limited" && retryAfterSeconds) {
		const minutes = Math.ceil(retryAfterSeconds / 60);
		return translator(locale)("problem.rate_limited_minutes", { minutes });
	}
	return translator(locale)(`problem.${code}`);
}

export function isFieldErrorCode(code: string): code is FieldErrorCode {
	return Object.keys(translation.field).includes(code);
}

export function isProblemCode(code: string): code is ProblemCode {
	return Object.keys(translation.problem).includes(code);
}
