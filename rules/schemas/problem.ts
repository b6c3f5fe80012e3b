import * as z from "zod";
import { passSchema } from "./pass";

export const problemSchema = z.object({
	title: z.string(),
	status: z.int(),
	code: z.string(),
	detail: z.string(),
	errors: z
		.array(
			z.object({
				field: z.string(),
				code: z.string(),
				message: z.string(),
				limit: z.number().optional(),
			}),
		)
		.optional(),
	pass: passSchema
		.optional()
		.describe("With key_reused, the pass that the key made. With pass_changed, the pass now."),
});
export type ProblemBody = z.infer<typeof problemSchema>;
