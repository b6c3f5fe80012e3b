import { WEEKDAYS } from "@guest-pass/rules";
import * as z from "zod";
import type { StoreApi } from "zustand";

const formGuestSchema = z.object({
	guestName: z.string(),
	/** The saved guest who was picked, until the name is retyped. */
	guestId: z.string().nullable(),
	/** As typed. Null follows the saved guest, or the pass that is being changed. */
	guestMobile: z.string().nullable(),
});
export type FormGuest = z.infer<typeof formGuestSchema>;

const partyTermsSchema = z.object({
	name: z.string().nullable(),
	startDate: z.iso.date(),
	endDate: z.iso.date(),
	note: z.string().nullable(),
});

/** What sending the form does. */
const targetSchema = z.discriminatedUnion("kind", [
	z.object({ kind: z.literal("new") }),
	z.object({ kind: z.literal("change"), passId: z.string() }),
	z.object({ kind: z.literal("addGuests"), partyId: z.string() }),
	z.object({ kind: z.literal("changeParty"), partyId: z.string(), before: partyTermsSchema }),
]);
export type FormTarget = z.infer<typeof targetSchema>;

/** What the resident has put into a form. A null is something that they have left to the app. */
export const formSchema = z.object({
	/** Ties its tries together in the record of actions. Null until the first Send. */
	id: z.string().nullable(),
	target: targetSchema,
	/** The pass, or the party's first, that the form is known to have made. */
	madePassId: z.string().nullable(),
	/** More than one makes a party. */
	guests: z.array(formGuestSchema).min(1),
	partyName: z.string(),
	/** Chosen, or carried from a pass. Null is the picked guest's type, or else the usual one. */
	passTypeId: z.string().nullable(),
	/** The usual type as it was at the first edit, so that no change by the office swaps it unseen. */
	usualTypeId: z.string().nullable(),
	/** Null is the community's today, whichever day that has become. */
	startDate: z.iso.date().nullable(),
	/** Null is the start date. */
	endDate: z.iso.date().nullable(),
	/** The end is a day that matters in itself. Otherwise it moves with the start. */
	endIsFixed: z.boolean(),
	weekdays: z.array(z.literal(WEEKDAYS)).nullable(),
	/** Null is the picked guest's saved choice, or else yes. */
	textRequested: z.boolean().nullable(),
	note: z.string(),
	/** The note came with the guest, and leaves with them. */
	noteIsGuests: z.boolean(),
});
export type Form = z.infer<typeof formSchema>;
export type FormStore = StoreApi<Form>;

export const NO_GUEST: FormGuest = { guestName: "", guestId: null, guestMobile: null };

export const BLANK_FORM: Form = {
	id: null,
	target: { kind: "new" },
	madePassId: null,
	guests: [NO_GUEST],
	partyName: "",
	passTypeId: null,
	usualTypeId: null,
	startDate: null,
	endDate: null,
	endIsFixed: false,
	weekdays: null,
	textRequested: null,
	note: "",
	noteIsGuests: false,
};

export function isBlank({ guestName, guestMobile }: FormGuest): boolean {
	return !guestName.trim() && !guestMobile?.trim();
}

/** Whether the form shows its guests as a list. */
export function isList({ guests, target }: Form): boolean {
	return guests.length > 1 || target.kind === "addGuests";
}
