import { checkFields, fieldMessage } from "@guest-pass/rules";
import type * as z from "zod";

/** Checks a command's options by the rules that the API applies, and names the first faulty one. */
export function readOptions<Schema extends z.ZodType>(
	schema: Schema,
	options: unknown,
): z.output<Schema> {
	const checked = checkFields(schema, options);
	if (checked.ok) return checked.value;
	const fault = checked.errors[0]!;
	const flag = fault.field.replace(/[A-Z]/g, "-$&").toLowerCase();
	throw new Error(`--${flag}: ${fieldMessage(fault, "en")}`);
}
