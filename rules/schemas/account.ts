import * as z from "zod";
import * as catalogs from "../catalogs";
import { type Locale, LOCALES } from "../locales";
import { calendarDate, instant } from "./common";

// A field with a default is one that an older server does not send.

export const tokensSchema = z.object({
	accessToken: z.string(),
	refreshToken: z.string(),
	expiresIn: z.int().describe("Seconds for which the access token works"),
	deviceToken: z
		.string()
		.optional()
		.describe(
			"Send it with later sign-ins, so that others' failed tries don't lock this device out",
		),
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
	officePhone: z.string().nullable().default(null),
	officeHours: z.string().nullable().default(null),
	directions: z.string().nullable().default(null),
	timezone: z.string(),
	country: z.string(),
	maxPassDays: z.int(),
	today: calendarDate,
	dayEndsAt: instant,
});
export type Community = z.infer<typeof communitySchema>;

export const passTypeSchema = z.object({
	id: z.string(),
	communityId: z.string(),
	label: z.string(),
	multiDay: z.boolean(),
	requiresApproval: z.boolean(),
	active: z.boolean(),
});
export type PassType = z.infer<typeof passTypeSchema>;

export const DEFAULT_PASS_TYPE_LABELS = catalogs.en.translation.defaultPassTypes;

/** A default type's label in the reader's language. One that the office wrote stays as it is. */
export function localPassTypeLabel(label: string, locale: Locale): string {
	const keys = Object.keys(DEFAULT_PASS_TYPE_LABELS) as (keyof typeof DEFAULT_PASS_TYPE_LABELS)[];
	const key = keys.find((key) => DEFAULT_PASS_TYPE_LABELS[key] === label);
	return key ? catalogs[locale].translation.defaultPassTypes[key] : label;
}

export const deletionRequestSchema = z.object({
	id: z.string(),
	residentId: z.string(),
	status: z.enum(["open", "done"]),
	createdAt: instant,
});
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;

export const meSchema = z.object({
	resident: residentSchema.extend({
		localeChosen: z.boolean().default(false).describe("Whether the resident picked the language"),
		mailUpdates: z.boolean().default(true),
		mailArrivals: z.boolean().default(false),
	}),
	community: communitySchema.extend({
		clockChanges: z
			.array(communitySchema.pick({ today: true, dayEndsAt: true }))
			.default([])
			.describe("The days of the next three months that do not have 24 hours, in order"),
	}),
	canText: z.boolean().default(true).describe("Whether the server has a texting channel"),
	canMail: z.boolean().default(false).describe("Whether the server has a mail server"),
	deletionRequest: deletionRequestSchema.nullable().default(null).describe("The open one"),
	revisions: z
		.object({ account: z.int(), community: z.int() })
		.nullable()
		.default(null)
		.describe("What the upcoming list's Revisions header said when this was read"),
	now: instant,
});
export type Me = z.infer<typeof meSchema>;

export const meChangesSchema = z
	.object({
		locale: z.enum(LOCALES),
		localeChosen: z
			.boolean()
			.describe("True when the resident picked `locale`. Only another such choice replaces it."),
		mailUpdates: z.boolean(),
		mailArrivals: z.boolean(),
	})
	.partial();
export type MeChanges = z.infer<typeof meChangesSchema>;

/** Whose set-password link this is, and whether it still works. */
export const linkCheckSchema = z.object({
	usable: z.boolean(),
	hasPassword: z.boolean().describe("False while the account is only invited"),
	email: z.string(),
	displayName: z.string(),
	communityName: z.string(),
	canMail: z.boolean().describe("Whether the server can mail a new link"),
});
export type LinkCheck = z.infer<typeof linkCheckSchema>;

export const forgotPasswordReplySchema = z.object({
	canMail: z
		.boolean()
		.describe("False if the server has no mail server, so that no link will come"),
});
