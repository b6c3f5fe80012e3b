import { type Guest, type GuestEdit, guestSchema } from "@guest-pass/rules";
import isEqual from "fast-deep-equal";
import * as z from "zod";
import { create } from "zustand";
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

function keepGuests(fresh: readonly Guest[]): void {
	const guests = fresh.filter(({ id }) => !deletedIds.has(id));
	if (!isEqual(guests, useGuestStore.getState().guests)) useGuestStore.setState({ guests });
}

export const refreshGuests = latestOnly(
	() => api.fetchGuests(useGuestStore.getState().guests ?? []),
	keepGuests,
);

export function forgetGuest(id: string): void {
	deletedIds.add(id);
	const { guests } = useGuestStore.getState();
	if (guests) keepGuests(guests);
}

/** What the resident has changed of each guest and not saved, so that going back loses nothing. */
export const useGuestEdits = erasedOnSignOut(
	create<Partial<Record<string, GuestEdit>>>(() => ({})),
);

export async function editGuest(id: string, changes: GuestEdit): Promise<void> {
	const edited = await api.editGuest(id, changes);
	useGuestEdits.setState({ [id]: undefined });
	const { guests } = useGuestStore.getState();
	if (guests) keepGuests(guests.map((guest) => (guest.id === id ? edited : guest)));
}
