import * as z from "zod";
import { LOCALES } from "../locales";
import { calendarDate, instant } from "./common";

export const tokensSchema = z.object({
	accessToken: z.string(),
	refreshToken: z.string(),
	expiresIn: z.int().describe("Seconds for which the access token works"),
});
export type Tokens = z.infer<typeof tokensSchema>;

export const ACCOUNT_STATUSES = ["invited", "active", "deactivated"] as const;
export type AccountStatus = (typeof ACCOUNT_STATUSES)[number];

export const residentSchema = z.object({
	id: z.string(),
	authUserId: z.string(),
	communityId: z.string(),
	unit: z.string(),
	displayName: z.string(),
	email: z.string(),
	status: z.enum(ACCOUNT_STATUSES),
	locale: z.enum(LOCALES),
});
export type Resident = z.infer<typeof residentSchema>;

export const communitySchema = z.object({
	id: z.string(),
	name: z.string(),
	securityPhone: z.string().nullable(),
	timezone: z.string(),
	country: z.string(),
	maxPassDays: z.int(),
	today: calendarDate,
	dayEndsAt: instant,
});
export type Community = z.infer<typeof communitySchema>;

export const meSchema = z.object({
	resident: residentSchema,
	community: communitySchema,
	now: instant,
});
export type Me = z.infer<typeof meSchema>;

export const passTypeSchema = z.object({
	id: z.string(),
	communityId: z.string(),
	label: z.string(),
	multiDay: z.boolean(),
	requiresApproval: z.boolean(),
	active: z.boolean(),
});
export type PassType = z.infer<typeof passTypeSchema>;

export const deletionRequestSchema = z.object({
	id: z.string(),
	residentId: z.string(),
	status: z.enum(["open", "done"]),
	createdAt: instant,
});
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;
