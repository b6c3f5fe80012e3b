import * as z from "zod";
import { ENDINGS, PASS_STATUSES, TEXT_STATUSES, UPDATES } from "../states";
import { WEEKDAYS } from "../weekdays";
import { calendarDate, instant } from "./common";

const weekdays = z
	.array(z.literal(WEEKDAYS))
	.nullable()
	.describe("From 1 (Monday) to 7 (Sunday). Null is every day.");

const pendingChangeSchema = z.object({
	guestName: z.string(),
	startDate: calendarDate,
	endDate: calendarDate,
	weekdays,
});
export type PendingChange = z.infer<typeof pendingChangeSchema>;

// The defaults are what the app assumes of a server that predates a field.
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
	weekdays: weekdays.default(null),
	note: z.string().nullable(),
	partyId: z.string().nullable().default(null),
	partyName: z.string().nullable().default(null),
	code: z.string().nullable().describe("Only while the pass is ready"),
	link: z.string().nullable().describe("The guest's page, only while the pass is ready"),
	status: z.enum(PASS_STATUSES),
	denyReason: z.string().nullable(),
	endedAs: z.enum(ENDINGS).nullable(),
	update: z.enum(UPDATES).nullable().default(null).describe("The latest, until it is dismissed"),
	pendingChange: pendingChangeSchema.nullable().default(null).describe("Waits for the office"),
	changeRequestedAt: instant.nullable().default(null),
	changeDenyReason: z.string().nullable().default(null),
	textRequested: z.boolean(),
	textStatus: z.enum(TEXT_STATUSES),
	textedAt: instant.nullable().default(null).describe("When a text last went to this mobile"),
	codeTexted: z.boolean().default(false).describe("Replacing the mobile would replace the code"),
	entryCount: z.int(),
	lastEntryAt: instant.nullable(),
	usedAt: instant.nullable(),
	gateDate: calendarDate.nullable().describe("When the gate last admitted it or marked it used"),
	dismissed: z.boolean().describe("The resident has dismissed its latest notice"),
	noticeVersion: z.int().default(0).describe("The version that brought its latest notice"),
	renewalDismissed: z.boolean().default(false),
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
	note: z.string().nullable().default(null).describe("For the gate. Send again carries it."),
	lastPassTypeId: z.string().nullable(),
	lastTextRequested: z.boolean(),
	lastInvitedAt: instant,
	lastVisitAt: instant.nullable(),
	recentInvites: z.int().describe("Passes made in the last 90 days"),
	recentVisits: z.int().default(0).describe("How many of those the guest came on"),
	suggested: z
		.boolean()
		.default(true)
		.describe("Has had a ready pass outside a party, or has lately come to several parties"),
	createdAt: instant,
});
export type Guest = z.infer<typeof guestSchema>;

/** The type, dates, note and texting choice are those that an added guest gets. */
export const partySchema = z.object({
	id: z.string(),
	name: z.string().nullable(),
	passTypeId: z.string(),
	startDate: calendarDate,
	endDate: calendarDate,
	note: z.string().nullable(),
	textRequested: z.boolean(),
	passes: z.array(passSchema),
});
export type Party = z.infer<typeof partySchema>;

/** What an idempotency key made or changed. With no pass, it never landed and now never will. */
export const settlementSchema = z.object({ passes: z.array(passSchema) });
export type Settlement = z.infer<typeof settlementSchema>;

/** What is left of a resident's daily limits. */
export const allowanceSchema = z.object({ passes: z.int(), texts: z.int() });
export type Allowance = z.infer<typeof allowanceSchema>;
