// Passes as the app reads them. Its server may be older or newer than it is, so a
// missing field takes its default, and a value that the app has never heard of reads as "unknown".
import { ENDINGS, partySchema, PASS_STATUSES, passSchema, UPDATES } from "@guest-pass/rules";
import * as z from "zod";

function openEnum<Value extends string>(known: readonly Value[]): z.ZodType<Value | "unknown"> {
	return z.string().transform((read) => known.find((value) => value === read) ?? "unknown");
}

export const passReply = passSchema
	.extend({
		status: openEnum(PASS_STATUSES),
		endedAs: openEnum(ENDINGS).nullable(),
		update: openEnum(UPDATES).nullable().default(null),
		textStatus: passSchema.shape.textStatus.catch("none"),
		noticeVersion: z.int().optional(),
	})
	// Where the server does not say which change brought a notice, it may have been the latest.
	.transform(({ noticeVersion, ...pass }) => ({
		...pass,
		noticeVersion: noticeVersion ?? pass.version,
	}));
export type Pass = z.infer<typeof passReply>;

export const passesReply = z.array(passReply);

export const partyReply = partySchema.extend({ passes: passesReply });
export type Party = z.infer<typeof partyReply>;
