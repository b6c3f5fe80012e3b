import type { Guest } from "@guest-pass/rules";
import { useMemo } from "react";
import { useToday } from "@/stores/session/day";
import { useDeletions } from "@/stores/guests/deletion";
import { guestsWithPassOn } from "@/stores/guests/lists";
import { useGuestStore } from "@/stores/guests/guests";
import { usePassStore } from "@/stores/passes/passes";

/** The saved guests, less those being deleted. */
export function useGuests(): readonly Guest[] {
	const { guests } = useGuestStore();
	const { undoable, goneIds } = useDeletions();
	return useMemo(() => {
		const hidden = new Set([...goneIds, ...undoable.map(({ id }) => id)]);
		// The same array for every screen, so that they share what is worked out for it.
		if (guests && hidden.size === 0) return guests;
		return (guests ?? []).filter(({ id }) => !hidden.has(id));
	}, [guests, undoable, goneIds]);
}

export function useGuestIdsWithPassToday(): Set<string> {
	const { passes } = usePassStore();
	const today = useToday();
	return useMemo(() => guestsWithPassOn(passes, today), [passes, today]);
}
