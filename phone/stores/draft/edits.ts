// What each thing that the resident does to a form makes of it.
import {
	addCalendarDays,
	type CalendarDate,
	cleanName,
	type DateRange,
	type Guest,
	isCalendarDate,
	type ListedGuest,
	spanInDays,
} from "@guest-pass/rules";
import { type Form, type FormGuest, isBlank, isList, NO_GUEST } from "./form";
import { viewOf } from "./view";

export type Edit = (form: Form) => Form;

export const setFields =
	(fields: Partial<Form>): Edit =>
	(form) => ({ ...form, ...fields });

function withGuest(form: Form, index: number, changes: Partial<FormGuest>): Form {
	const guests = form.guests.map((guest, at) => (at === index ? { ...guest, ...changes } : guest));
	return { ...form, guests };
}

function withoutGuestsNote(form: Form): Form {
	return form.noteIsGuests ? { ...form, note: "", noteIsGuests: false } : form;
}

/** Takes out a guest, and all that came with them. */
function withoutGuest(form: Form, index: number): Form {
	const emptied = withGuest(form, index, NO_GUEST);
	return isList(form) ? emptied : { ...withoutGuestsNote(emptied), textRequested: null };
}

/** Another name is another person, except on a pass that is being corrected. */
export const typeName =
	(index: number, guestName: string): Edit =>
	(form) => {
		const guest = form.guests[index]!;
		const isOther =
			(guest.guestId !== null || form.noteIsGuests) &&
			cleanName(guest.guestName) !== cleanName(guestName);
		return withGuest(isOther ? withoutGuest(form, index) : form, index, { guestName });
	};

export const typeMobile =
	(index: number, guestMobile: string): Edit =>
	(form) =>
		withGuest(form, index, { guestMobile });

export const typeNote =
	(note: string): Edit =>
	(form) => ({ ...form, note, noteIsGuests: form.noteIsGuests && note !== "" });

/** Puts a saved guest on this line. Without one, they take the form or join its list. */
export const pickGuest =
	(guest: Guest, index?: number): Edit =>
	(form) => {
		const line = { guestName: guest.name, guestId: guest.id, guestMobile: null };
		if (isList(form)) {
			if (index !== undefined) return withGuest(form, index, line);
			return { ...form, guests: [...form.guests.filter((other) => !isBlank(other)), line] };
		}
		const picked = withGuest(withoutGuest(form, 0), 0, line);
		return guest.note && !picked.note
			? { ...picked, note: guest.note, noteIsGuests: true }
			: picked;
	};

/** What one guest brought along is not the whole party's, other than the type that is showing. */
function withGuests(form: Form, guests: FormGuest[]): Form {
	if (isList(form) || guests.length === 1) return { ...form, guests };
	return { ...withoutGuestsNote(form), passTypeId: viewOf(form).passTypeId, guests };
}

export const addLine: Edit = (form) => withGuests(form, [...form.guests, NO_GUEST]);

export const removeLine =
	(index: number): Edit =>
	(form) => {
		const guests = form.guests.filter((_, at) => at !== index);
		return { ...form, guests: guests.length > 0 ? guests : [NO_GUEST] };
	};

/** Puts the guests of a pasted list in the place of one line. */
export const pasteGuests =
	(index: number, listed: readonly ListedGuest[]): Edit =>
	(form) => {
		const renamed = typeName(index, listed[0]?.guestName ?? "")(form);
		const pasted = listed.map((guest, at): FormGuest => {
			const line = at === 0 ? renamed.guests[index]! : NO_GUEST;
			return {
				...line,
				guestName: guest.guestName,
				guestMobile: guest.guestMobile || line.guestMobile,
			};
		});
		if (pasted.length === 0) return renamed;
		const { guests } = renamed;
		return withGuests(renamed, [...guests.slice(0, index), ...pasted, ...guests.slice(index + 1)]);
	};

/** The last day of a stay as long as `like`. */
export function endAfter(startDate: CalendarDate, like: DateRange): CalendarDate | null {
	const days = spanInDays(like);
	const endDate = addCalendarDays(startDate, days - 1);
	return days > 1 && isCalendarDate(endDate) ? endDate : null;
}

/** A fixed end stays while it is valid. Otherwise the stay keeps its length. */
export const pickStart =
	(startDate: CalendarDate): Edit =>
	(form) => {
		const view = viewOf(form);
		const days = spanInDays({ startDate, endDate: form.endDate ?? startDate });
		const stays = form.endIsFixed && days >= 1 && days <= view.policy.maxPassDays;
		if (stays) return { ...form, startDate };
		return { ...form, startDate, endDate: endAfter(startDate, view), endIsFixed: false };
	};

export const pickEnd = (endDate: CalendarDate): Edit => setFields({ endDate, endIsFixed: true });
