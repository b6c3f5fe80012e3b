import type { Guest } from "@guest-pass/rules";
import { useMemo } from "react";
import { useToday } from "@/stores/day";
import { useDeletions } from "@/stores/guest-deletion";
import { guestsWithPassOn } from "@/stores/guest-lists";
import { useGuestBook } from "@/stores/guests";
import { usePassBook } from "@/stores/passes";

/** The saved guests, less those being deleted. */
export function useGuests(): readonly Guest[] {
	const { guests } = useGuestBook();
	const { undoable, goneIds } = useDeletions();
	return useMemo(() => {
		const hidden = new Set([...goneIds, ...undoable.map(({ id }) => id)]);
		// The same array for every screen, so that they share what is worked out for it.
		if (guests && hidden.size === 0) return guests;
		return (guests ?? []).filter(({ id }) => !hidden.has(id));
	}, [guests, undoable, goneIds]);
}

export function useGuestIdsWithPassToday(): Set<string> {
	const { passes } = usePassBook();
	const today = useToday();
	return useMemo(() => guestsWithPassOn(passes, today), [passes, today]);
}
