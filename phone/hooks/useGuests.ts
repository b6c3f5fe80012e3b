import type { Guest } from "@guest-pass/rules";
import { useMemo } from "react";
import type { Pass } from "@/api/replies";
import { guestDeletion } from "@/stores/guests/deletion";
import { useGuestStore } from "@/stores/guests/guests";
import { passesByGuest } from "@/stores/guests/lists";
import { usePassStore } from "@/stores/passes/passes";
import { useToday } from "@/stores/session/day";

const NONE: Guest[] = [];

/** The saved guests, less those being deleted. */
export function useGuests(): readonly Guest[] {
	const guests = useGuestStore((store) => store.guests) ?? NONE;
	const deletions = guestDeletion.useUnfinished();
	return useMemo(() => {
		// The same array for every screen, so that they share what is worked out for it.
		if (deletions.length === 0) return guests;
		const hidden = new Set(deletions.map(({ id }) => id));
		return guests.filter(({ id }) => !hidden.has(id));
	}, [guests, deletions]);
}

/** By guest id. */
export function useTodaysPasses(): Map<string, Pass> {
	const passes = usePassStore((store) => store.passes);
	const today = useToday();
	return useMemo(() => passesByGuest(passes, today), [passes, today]);
}
