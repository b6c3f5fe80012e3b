import {
	type CalendarDate,
	formatPhoneNumber,
	type Guest,
	includesDay,
	isOpen,
	maskPhoneNumber,
	matchesWords,
	searchKey,
	searchWords,
} from "@guest-pass/rules";
import type { Pass } from "@/api/replies";
import { groupBy } from "@/stores/passes/grouping";

const searchKeys = new WeakMap<Guest, string>();

/** Worked out once for each guest, so that a keystroke costs a substring test a word. */
function searchKeyOf(guest: Guest): string {
	const key = searchKeys.get(guest) ?? searchKey(guest.name);
	searchKeys.set(guest, key);
	return key;
}

/** By the words of the name, in any order, or by digits of the mobile however they are spaced. */
export function searchGuests(guests: readonly Guest[], typed: string): readonly Guest[] {
	const words = searchWords(typed);
	if (words.length === 0) return guests;
	const digits = typed.replace(/[\s().-]/g, "");
	return guests.filter(
		(guest) =>
			matchesWords(words, searchKeyOf(guest), guest.mobile ?? "") ||
			(digits && guest.mobile?.includes(digits)),
	);
}

/** Like a search, but a name that begins with what is typed comes before one that only holds it. */
export function suggestGuests(guests: readonly Guest[], typed: string): Guest[] {
	const wanted = searchKey(typed);
	const begins = (guest: Guest): boolean => searchKeyOf(guest).startsWith(wanted);
	const found = searchGuests(guests, typed);
	return [...found.filter(begins), ...found.filter((guest) => !begins(guest))];
}

const nameIndexes = new WeakMap<readonly Guest[], Map<string, Guest[]>>();

/** Indexed once for each list, so that a row need not compare itself with every guest. */
export function namesakesOf(guest: Guest, guests: readonly Guest[]): Guest[] {
	const index = nameIndexes.get(guests) ?? groupBy(guests, searchKeyOf);
	nameIndexes.set(guests, index);
	return index.get(searchKeyOf(guest))?.filter(({ id }) => id !== guest.id) ?? [];
}

/** Masked, unless that would make two guests look the same. */
export function shownMobile(guest: Guest, guests: readonly Guest[]): string | null {
	const { mobile } = guest;
	if (!mobile) return null;
	const hasDouble = namesakesOf(guest, guests).some((other) =>
		other.mobile?.endsWith(mobile.slice(-4)),
	);
	return hasDouble ? formatPhoneNumber(mobile) : maskPhoneNumber(mobile);
}

/** The name, and the mobile too where another guest has that name. */
export function distinctName(guest: Guest, guests: readonly Guest[]): string {
	const mobile = namesakesOf(guest, guests).length > 0 && shownMobile(guest, guests);
	return mobile ? `${guest.name}, ${mobile}` : guest.name;
}

/** Each guest's open pass for the date, by guest id. A ready one comes before one that waits. */
export function passesByGuest(passes: readonly Pass[], date: CalendarDate): Map<string, Pass> {
	const found = new Map<string, Pass>();
	for (const pass of passes) {
		const isForDate = isOpen(pass.status) && includesDay(pass, date);
		if (isForDate && found.get(pass.guestId)?.status !== "ready") found.set(pass.guestId, pass);
	}
	return found;
}

/** Those who came most often first, then those who ever came, then the most invited. */
export function likeliestGuests(guests: readonly Guest[]): Guest[] {
	// The sort is stable, and the list comes with the last invited first.
	return guests
		.filter(({ suggested }) => suggested)
		.sort(
			(one, other) =>
				other.recentVisits - one.recentVisits ||
				Number(other.lastVisitAt !== null) - Number(one.lastVisitAt !== null) ||
				other.recentInvites - one.recentInvites,
		);
}
