import * as z from "zod";
import { ENDINGS, PASS_STATUSES, TEXT_STATUSES } from "../states";
import { calendarDate, instant } from "./common";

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
