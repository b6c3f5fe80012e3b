import { type Guest, type GuestEdit, guestSchema } from "@guest-pass/rules";
import * as z from "zod";
import { shallow } from "zustand/shallow";
import * as api from "@/api/guests";
import { latestOnly } from "@/stores/persistence/latest-only";
import { erasedOnSignOut, savedStore } from "@/stores/persistence/saved-store";

/** Last invited first. Null until they have been fetched once. */
export const useGuestStore = erasedOnSignOut(
	savedStore({
		name: "guests",
		schema: z.object({ guests: z.array(guestSchema).nullable() }),
		initial: { guests: null },
	}),
);

/** An id never comes back, so a list that left the server before the deletion cannot restore one. */
const deletedIds = new Set<string>();

/** Keeps the known copy of each unchanged guest, so that no row is drawn or indexed again. */
function keepGuests(fresh: readonly Guest[]): void {
	const before = useGuestStore.getState().guests;
	const known = new Map(before?.map((guest) => [guest.id, guest]));
	const guests = fresh
		.filter(({ id }) => !deletedIds.has(id))
		.map((guest) => (shallow(guest, known.get(guest.id)) ? known.get(guest.id)! : guest));
	if (!shallow(guests, before)) useGuestStore.setState({ guests });
}

export const refreshGuests = latestOnly(api.fetchGuests, keepGuests);

export function forgetGuest(id: string): void {
	deletedIds.add(id);
	const { guests } = useGuestStore.getState();
	if (guests) keepGuests(guests);
}

export async function editGuest(id: string, changes: GuestEdit): Promise<void> {
	const edited = await api.editGuest(id, changes);
	const { guests } = useGuestStore.getState();
	if (guests) keepGuests(guests.map((guest) => (guest.id === id ? edited : guest)));
}
