// What becomes of a form once its Send is known to have landed, which can be long after the tap.
import { nameKey, readMobile } from "@guest-pass/rules";
import type { Pass } from "@/api/replies";
import { usePassStore } from "@/stores/passes/passes";
import { BLANK_FORM, type Form, isList, NO_GUEST } from "./form";
import { type GuestView, viewOf } from "./view";

export function isFor(pass: Pass, { saved, guestName }: GuestView): boolean {
	return saved ? saved.id === pass.guestId : nameKey(guestName) === nameKey(pass.guestName);
}

export function madePassOf({ madePassId }: Form): Pass | undefined {
	return usePassStore.getState().passes.find(({ id }) => id === madePassId);
}

/** From now on the form changes what was made, or adds to it. It can no longer make it twice. */
export function afterLanding(form: Form, made: readonly Pass[]): Form {
	const first = made[0]!;
	const { partyId, partyName: name, startDate, endDate, note } = first;
	const madePassId = first.id;
	if (!partyId && !isList(form)) {
		return { ...form, id: null, madePassId, target: { kind: "change", passId: first.id } };
	}

	const view = viewOf(form);
	const hasPass = (guest: GuestView): boolean =>
		made.some(
			(pass) =>
				isFor(pass, guest) &&
				pass.guestMobile === readMobile(guest.guestMobile, view.policy.country),
		);
	const left = form.guests.filter((_, at) => !view.guests[at]!.blank && !hasPass(view.guests[at]!));
	const rest = { ...form, id: null, madePassId, guests: left.length > 0 ? left : [NO_GUEST] };
	if (!partyId) return rest;
	if (left.length > 0) {
		// Added guests get the party's terms, so these are what the form must show.
		const terms = { partyName: name ?? "", startDate, endDate, note: note ?? "" };
		return { ...rest, ...terms, target: { kind: "addGuests", partyId } };
	}
	const before = { name, startDate, endDate, note };
	return { ...rest, target: { kind: "changeParty", partyId, before } };
}

/** The form as one for a further pass. Someone else gets nothing that was the first guest's. */
export function separated(form: Form): Form {
	const further: Form = { ...form, id: null, madePassId: null, target: { kind: "new" } };
	const made = madePassOf(form);
	const view = viewOf(further);
	const guest = view.guests[0]!;
	if (!made || view.list || isFor(made, guest)) return further;

	const { guestName, guestId } = form.guests[0]!;
	const hasTheirMobile = readMobile(guest.guestMobile, view.policy.country) === made.guestMobile;
	const hasTheirNote = made.note !== null && form.note.includes(made.note);
	const guests = hasTheirMobile ? [{ guestName, guestId, guestMobile: null }] : form.guests;
	return { ...further, guests, note: hasTheirNote ? "" : form.note };
}

/** What the draft holds when it is next opened: only guests who have yet to get a pass. */
export function unsentPart(form: Form): Form {
	if (!form.madePassId) return form;
	const made = madePassOf(form);
	const { guests } = viewOf(form);
	const isDone = (guest: GuestView): boolean =>
		guest.blank || (form.target.kind === "change" && (!made || isFor(made, guest)));
	return guests.every(isDone) ? BLANK_FORM : separated(form);
}
