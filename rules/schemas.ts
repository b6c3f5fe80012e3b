import * as z from "zod";
import { LOCALES } from "./locales";
import { ENDINGS, PASS_STATUSES, TEXT_STATUSES } from "./states";

// What the server sends to a resident. The phone also checks its saved copies against these.

const calendarDate = z.iso.date();
const instant = z.iso.datetime();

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

export const passSchema = z.object({
	id: z.string(),
	communityId: z.string(),
	residentId: z.string(),
	guestId: z.string(),
	guestName: z.string(),
	guestMobile: z.string().nullable(),
	passTypeId: z.string(),
	passTypeLabel: z.string(),
	multiDay: z.boolean(),
	startDate: calendarDate,
	endDate: calendarDate,
	note: z.string().nullable(),
	code: z.string().nullable().describe("Only while the pass is ready"),
	link: z.string().nullable().describe("The guest's page, only while the pass is ready"),
	status: z.enum(PASS_STATUSES),
	denyReason: z.string().nullable(),
	endedAs: z.enum(ENDINGS).nullable(),
	textRequested: z.boolean(),
	textStatus: z.enum(TEXT_STATUSES),
	entryCount: z.int(),
	lastEntryAt: instant.nullable(),
	usedAt: instant.nullable(),
	gateDate: calendarDate.nullable().describe("When the gate last admitted it or marked it used"),
	dismissed: z.boolean().describe("The resident has dismissed its latest notice"),
	version: z.int().describe("Raised by every change"),
	createdAt: instant,
	updatedAt: instant,
});
export type Pass = z.infer<typeof passSchema>;

export const guestSchema = z.object({
	id: z.string(),
	residentId: z.string(),
	name: z.string(),
	mobile: z.string().nullable(),
	lastPassTypeId: z.string().nullable(),
	lastTextRequested: z.boolean(),
	lastInvitedAt: instant,
	lastVisitAt: instant.nullable(),
	recentInvites: z.int().describe("Passes made in the last 90 days"),
	createdAt: instant,
});
export type Guest = z.infer<typeof guestSchema>;

export const deletionRequestSchema = z.object({
	id: z.string(),
	residentId: z.string(),
	status: z.enum(["open", "done"]),
	createdAt: instant,
});
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;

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
	pass: passSchema.optional().describe("With key_reused: the pass that the key made"),
});
export type ProblemBody = z.infer<typeof problemSchema>;
