import type { Guest } from "@guest-pass/rules";
import { useIsFocused } from "expo-router";
import { useMemo, useState } from "react";
import { likeliestGuests } from "@/stores/guests/lists";
import { useAppState } from "@/stores/session/app-state";
import { useToday } from "@/stores/session/day";
import { useSyncStatus } from "@/stores/sync/sync-loop";
import { useGuests, useTodaysPasses } from "./useGuests";

const MOST = 3;

export interface Offer {
	guest: Guest;
	/** The guest has since got a pass or been deleted, and only the row's place is left. */
	withdrawn: boolean;
}

/**
 * The guests to offer on Home. Their places hold while Home is in view, so that no row slides under
 * a finger. After a launch they wait for the server, which may know of a pass that the phone does not.
 */
export function useRecentGuests(): Offer[] {
	const guests = useGuests();
	const withPass = useTodaysPasses();
	const today = useToday();
	const { online, inFront } = useAppState();
	const { tried, refreshing } = useSyncStatus();
	const inView = useIsFocused() && inFront && !refreshing;

	const ready = tried || !online;
	const ranked = useMemo(() => likeliestGuests(guests), [guests]);
	const likeliest = useMemo(
		() => (ready ? ranked.filter(({ id }) => !withPass.has(id)) : []),
		[ready, ranked, withPass],
	);
	const [held, hold] = useState({ likeliest, today, inView });
	const free = !held.inView || held.likeliest.length === 0 || held.today !== today;
	if (held.inView !== inView || (free && (held.likeliest !== likeliest || held.today !== today)))
		hold({ likeliest, today, inView });

	return held.likeliest.slice(0, MOST).map((guest) => {
		const current = likeliest.find(({ id }) => id === guest.id);
		return { guest: current ?? guest, withdrawn: !current };
	});
}
