import * as z from "zod";
import type { FieldError } from "./errors";
import { type Checked, lengthError } from "./fields";
import { cleanName, nameKey } from "./names";
import {
	fieldErrors,
	mobileField,
	nameField,
	noteField,
	type PassPolicy,
	type Reading,
} from "./pass-fields";
import { changedDaysFields } from "./pass-change";
import { type PassDetails, passRequestSchema, typeAndDaysFields } from "./pass-request";
import type { Party, Pass, PassType } from "./schemas";

export const MOST_PARTY_GUESTS = 200;
const PARTY_NAME_LENGTH = { min: 0, max: 60 } as const;

const partyGuestSchema = passRequestSchema.pick({
	guestName: true,
	guestMobile: true,
	guestId: true,
});
export type PartyGuest = z.infer<typeof partyGuestSchema>;

export const partyGuestsSchema = z.object({ guests: z.array(partyGuestSchema) });

export const partyRequestSchema = passRequestSchema
	.pick({ passTypeId: true, startDate: true, endDate: true, note: true, textRequested: true })
	.extend({ name: z.string().nullish(), ...partyGuestsSchema.shape });
export type PartyRequest = z.infer<typeof partyRequestSchema>;

export const partyChangeSchema = partyRequestSchema
	.pick({ name: true, startDate: true, endDate: true, note: true })
	.partial();
export type PartyChange = z.infer<typeof partyChangeSchema>;

type PartyTerms = Pick<Party, "name" | "startDate" | "endDate" | "note">;
type Invitee = Pick<PassDetails, "guestName" | "guestMobile" | "guestId">;

type HeldParty = Omit<Party, "passes"> & {
	passes: readonly (Invitee & Pick<Pass, "multiDay" | "entryCount"> & { status: string })[];
};

export interface PartyDetails extends PartyTerms {
	passType: PassType;
	textRequested: boolean;
	passes: PassDetails[];
}

function partyNameField(typed: string | null | undefined): Reading<string | null> {
	const value = cleanName(typed ?? "");
	return { value: value || null, fault: lengthError(value, PARTY_NAME_LENGTH) };
}

/** Gives a test of whether a guest has come up before. Two saved guests are never the same one. */
function repeatDetector(): (guest: Invitee) => boolean {
	const ids = new Set<string>();
	const everyone = new Set<string>();
	const typedIn = new Set<string>();
	return ({ guestId, guestName, guestMobile }) => {
		const person = `${guestMobile} ${nameKey(guestName)}`;
		const repeated = guestId ? ids.has(guestId) || typedIn.has(person) : everyone.has(person);
		everyone.add(person);
		if (guestId) ids.add(guestId);
		else typedIn.add(person);
		return repeated;
	};
}

function guestListFields(
	lines: readonly PartyGuest[],
	invited: readonly Invitee[],
	country: string,
): { guests: Invitee[]; errors: FieldError[] } {
	if (lines.length === 0) return { guests: [], errors: [{ field: "guests", code: "party_empty" }] };
	if (lines.length + invited.length > MOST_PARTY_GUESTS) {
		const limit = MOST_PARTY_GUESTS;
		return { guests: [], errors: [{ field: "guests", code: "party_too_large", limit }] };
	}
	const isRepeated = repeatDetector();
	invited.forEach(isRepeated);
	const errors: FieldError[] = [];
	const guests = lines.map((line, index) => {
		const name = nameField(line.guestName);
		const mobile = mobileField(line.guestMobile, { country });
		const guest = {
			guestName: name.value,
			guestMobile: mobile.value,
			guestId: line.guestId ?? null,
		};
		const repeated = !name.fault && !mobile.fault && isRepeated(guest);
		const guestName = repeated ? ({ code: "guest_repeated" } as const) : name.fault;
		errors.push(...fieldErrors({ guestName, guestMobile: mobile.fault }, `guests.${index}.`));
		return guest;
	});
	return { guests, errors };
}

/**
 * The one check of a party, run by the form and by the server. It names every bad line, as in
 * `guests.3.guestMobile`. When guests are added, `invited` holds those already in the party.
 */
export function checkPartyRequest(
	request: PartyRequest,
	policy: PassPolicy,
	invited: readonly Invitee[] = [],
): Checked<PartyDetails> {
	const list = guestListFields(request.guests, invited, policy.country);
	const name = partyNameField(request.name);
	const { passType, schedule, faults } = typeAndDaysFields(request, policy);
	const note = noteField(request.note);
	const errors = [
		...list.errors,
		...fieldErrors({ name: name.fault, ...faults, note: note.fault }),
	];
	if (!passType || errors.length > 0) return { ok: false, errors };

	const textRequested = request.textRequested ?? false;
	const { startDate, endDate } = schedule;
	const shared = { passType, startDate, endDate, note: note.value };
	const passes = list.guests.map((guest) => ({
		weekdays: null,
		textRequested: textRequested && guest.guestMobile !== null,
		...guest,
		...shared,
	}));
	return { ok: true, value: { ...shared, name: name.value, textRequested, passes } };
}

/** Whether a pass takes up a place in its party. */
export function isInvited({ status }: { status: string }): boolean {
	return status !== "cancelled" && status !== "denied";
}

/** The check of guests added to a party. They get its type, note and remaining days. */
export function checkAddedGuests(
	party: HeldParty,
	guests: PartyGuest[],
	policy: PassPolicy,
): Checked<PartyDetails> {
	const startDate = party.startDate > policy.today ? party.startDate : policy.today;
	return checkPartyRequest({ ...party, startDate, guests }, policy, party.passes.filter(isInvited));
}

/** A party's own name, dates and note after a change. `planChange` says what each pass does. */
export function checkPartyChange(
	party: HeldParty,
	change: PartyChange,
	policy: PassPolicy,
): Checked<PartyTerms> {
	const name = partyNameField(change.name === undefined ? party.name : change.name);
	const multiDay = party.passes.some((pass) => pass.multiDay);
	const entryCount = party.passes.filter((pass) => pass.multiDay && pass.entryCount > 0).length;
	const days = changedDaysFields(
		{ ...party, weekdays: null, multiDay, entryCount },
		change,
		policy,
	);
	const note = noteField(change.note === undefined ? party.note : change.note);
	const errors = fieldErrors({ name: name.fault, ...days.faults, note: note.fault });
	if (errors.length > 0) return { ok: false, errors };
	const { startDate, endDate } = days.value;
	return { ok: true, value: { name: name.value, startDate, endDate, note: note.value } };
}
