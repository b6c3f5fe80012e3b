// Where each form other than the blank one starts from. None inherits anything from another.
import type { Guest, Schedule } from "@guest-pass/rules";
import type { Party, Pass } from "@/api/replies";
import { currentDate } from "@/stores/session/day";
import { endAfter, pickGuest } from "./edits";
import { BLANK_FORM, type Form } from "./form";
import { savedGuest } from "./view";

function daysOf({ startDate, endDate, weekdays }: Schedule): Partial<Form> {
	return { startDate, endDate, weekdays, endIsFixed: endDate > startDate };
}

export function formForGuest(guest: Guest): Form {
	return pickGuest(guest)(BLANK_FORM);
}

/** The same guest, at the number now saved for them, for as long a stay from today. */
export function formForSameGuest(pass: Pass): Form {
	const saved = savedGuest(pass.guestId);
	const unsaved = {
		guestName: pass.guestName,
		guestId: pass.guestId,
		guestMobile: pass.guestMobile,
	};
	const form = saved
		? formForGuest(saved)
		: { ...BLANK_FORM, guests: [unsaved], textRequested: pass.textRequested };
	return {
		...form,
		...(pass.note && { note: pass.note, noteIsGuests: true }),
		passTypeId: pass.passTypeId,
		endDate: endAfter(currentDate(), pass),
		weekdays: pass.weekdays,
	};
}

/** The same type and remaining days, for someone else. */
export function formForSameDates(pass: Pass): Form {
	return {
		...BLANK_FORM,
		...daysOf(pass),
		passTypeId: pass.passTypeId,
		startDate: pass.startDate > currentDate() ? pass.startDate : null,
	};
}

/** Starts from a change that is waiting, since sending the approved values would withdraw it. */
export function formForChange(pass: Pass): Form {
	const asked = pass.pendingChange ?? pass;
	return {
		...BLANK_FORM,
		...daysOf(asked),
		target: { kind: "change", passId: pass.id },
		guests: [{ guestName: asked.guestName, guestId: null, guestMobile: null }],
		textRequested: pass.guestMobile ? pass.textRequested : null,
		note: pass.note ?? "",
	};
}

/** When what a form started from has changed, the fields that the resident has not edited follow. */
export function rebased(form: Form, old: Form, fresh: Form): Form {
	const groups = [
		["startDate", "endDate", "weekdays"],
		["textRequested"],
		["note", "noteIsGuests"],
		["partyName"],
	] as const;
	const unedited = groups.filter((group) =>
		group.every((field) => String(form[field]) === String(old[field])),
	);
	const guest = form.guests[0]!;
	const guestName =
		guest.guestName === old.guests[0]!.guestName ? fresh.guests[0]!.guestName : guest.guestName;
	return {
		...form,
		target: fresh.target,
		guests: [{ ...guest, guestName }, ...form.guests.slice(1)],
		...Object.fromEntries(unedited.flat().map((field) => [field, fresh[field]])),
	};
}

function formForParty(party: Party): Form {
	return {
		...BLANK_FORM,
		...daysOf({ ...party, weekdays: null }),
		partyName: party.name ?? "",
		textRequested: party.textRequested,
		note: party.note ?? "",
	};
}

export function formForAddedGuests(party: Party): Form {
	return { ...formForParty(party), target: { kind: "addGuests", partyId: party.id } };
}

export function formForPartyChange(party: Party): Form {
	const { id: partyId, name, startDate, endDate, note } = party;
	const before = { name, startDate, endDate, note };
	return { ...formForParty(party), target: { kind: "changeParty", partyId, before } };
}
