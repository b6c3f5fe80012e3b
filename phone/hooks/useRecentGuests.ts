import type { Guest } from "@guest-pass/rules";
import { useIsFocused } from "expo-router";
import { useMemo, useState } from "react";
import { useToday } from "@/stores/session/day";
import { likeliestGuests } from "@/stores/guests/lists";
import { useLastUpdate, useSyncStatus } from "@/stores/sync/sync-loop";
import { useAppState } from "@/stores/session/app-state";
import { useGuestIdsWithPassToday, useGuests } from "./useGuests";

const MOST = 3;

/**
 * The guests to offer on Home. Which they are, and their order, hold still while Home is in view,
 * so that no row moves under a finger. What each row says stays current.
 */
export function useRecentGuests(): Guest[] {
	const guests = useGuests();
	const withPass = useGuestIdsWithPassToday();
	const today = useToday();
	const passesKnown = useLastUpdate(({ atMs }) => atMs !== null);
	const refreshing = useSyncStatus((live) => live.refreshing);
	const inFront = useAppState((presence) => presence.inFront);
	const inView = useIsFocused() && inFront && !refreshing;

	const best = useMemo(
		() => (passesKnown ? likeliestGuests(guests, withPass).slice(0, MOST) : []),
		[passesKnown, guests, withPass],
	);
	const [held, hold] = useState({ rows: best, today, inView });
	const free = !held.inView || held.rows.length === 0 || held.today !== today;
	if (held.inView !== inView || (free && held.rows !== best)) hold({ rows: best, today, inView });

	return useMemo(
		() => held.rows.map((row) => guests.find(({ id }) => id === row.id) ?? row),
		[held.rows, guests],
	);
}
