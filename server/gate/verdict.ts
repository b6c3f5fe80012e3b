import { type CalendarDate, nextDateOf, VERDICTS, verdictOn } from "@guest-pass/rules";
import * as z from "zod";
import { type StaffPass, staffPassSchema } from "../passes/staff-view";

export const verdictSchema = z.object({
	verdict: z.enum(VERDICTS),
	nextDate: z.iso.date().nullable().describe("With not_yet, the next day that the pass works"),
});

export const checkedPassSchema = staffPassSchema.extend(verdictSchema.shape);
export type CheckedPass = z.infer<typeof checkedPassSchema>;

export function checkPass(pass: StaffPass, today: CalendarDate): CheckedPass {
	const verdict = verdictOn(pass, today);
	const nextDate = verdict === "not_yet" ? nextDateOf(pass, today) : null;
	return Object.assign({}, pass, { verdict, nextDate });
}
