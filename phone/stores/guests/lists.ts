import {
	type CalendarDate,
	covers,
	formatPhoneNumber,
	type Guest,
	isOpen,
	maskPhoneNumber,
	nameKey,
	type Pass,
	searchKey,
} from "@guest-pass/rules";

// Worked out once for each guest, so that a keystroke costs one substring test a row.
const searchKeys = new WeakMap<Guest, string>();

function searchKeyOf(guest: Guest): string {
	const key = searchKeys.get(guest) ?? searchKey(guest.name);
	searchKeys.set(guest, key);
	return key;
}

/** By any part of the name, whatever its case and accents, or by digits of the mobile. */
export function searchGuests(guests: readonly Guest[], typed: string): readonly Guest[] {
	const wanted = searchKey(typed);
	if (!wanted) return guests;
	const digits = wanted.replace(/[ ().-]/g, "");
	return guests.filter(
		(guest) => searchKeyOf(guest).includes(wanted) || (digits && guest.mobile?.includes(digits)),
	);
}

/** Like a search, but a name that begins with what is typed comes before one that only holds it. */
export function suggestGuests(guests: readonly Guest[], typed: string): Guest[] {
	const wanted = searchKey(typed);
	const begins = (guest: Guest): boolean => searchKeyOf(guest).startsWith(wanted);
	const found = searchGuests(guests, typed);
	return [...found.filter(begins), ...found.filter((guest) => !begins(guest))];
}

// Worked out once for each list, so that a row need not compare itself with every guest.
const endingIndexes = new WeakMap<readonly Guest[], Map<string | undefined, Guest[]>>();

function guestsEndingIn(ending: string, guests: readonly Guest[]): Guest[] {
	let index = endingIndexes.get(guests);
	if (!index) {
		endingIndexes.set(guests, (index = new Map()));
		for (const guest of guests) {
			const key = guest.mobile?.slice(-4);
			if (!index.has(key)) index.set(key, []);
			index.get(key)?.push(guest);
		}
	}
	return index.get(ending) ?? [];
}

/** Masked, unless that would make two guests look the same. */
export function shownMobile({ id, name, mobile }: Guest, guests: readonly Guest[]): string | null {
	if (!mobile) return null;
	const hasDouble = guestsEndingIn(mobile.slice(-4), guests).some(
		(other) => other.id !== id && nameKey(other.name) === nameKey(name),
	);
	return hasDouble ? formatPhoneNumber(mobile) : maskPhoneNumber(mobile);
}

export function guestsWithPassOn(passes: readonly Pass[], date: CalendarDate): Set<string> {
	const good = passes.filter((pass) => isOpen(pass.status) && covers(pass, date));
	return new Set(good.map(({ guestId }) => guestId));
}

/** Regulars first, so that a party does not push out the weekly cleaner. Then the latest. */
export function likeliestGuests(guests: readonly Guest[], excluded: Set<string>): Guest[] {
	// The sort is stable, and the list comes with the latest first.
	return guests
		.filter(({ id }) => !excluded.has(id))
		.sort((one, other) => other.recentInvites - one.recentInvites);
}
