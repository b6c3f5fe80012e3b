import * as z from "zod";
import { create } from "zustand";
import { fetchHomeList, type HomeList } from "@/api/passes";
import { serverNow, syncAccount } from "@/stores/session/account";
import { refreshGuests } from "@/stores/guests/guests";
import { erasedOnSignOut, savedStore } from "@/stores/persistence/saved-store";
import { repeatDismissals } from "@/stores/passes/notices";
import { keepHomeList } from "@/stores/passes/passes";

const BACKOFF_MS = { first: 500, longest: 15_000 };
const SHORTEST_HOLD_MS = 1000;
/** The list does not tell of a new security number or pass type, so those are asked for. */
const ACCOUNT_FRESH_MS = 300_000;

/** When the server last confirmed the list, by its clock. */
export const useLastUpdate = erasedOnSignOut(
	savedStore({
		name: "last-update",
		schema: z.object({ atMs: z.number().nullable() }),
		initial: { atMs: null },
	}),
);

export const useSyncStatus = erasedOnSignOut(
	create(() => ({ unreachable: false, refreshing: false })),
);

let loop: AbortController | null = null;

function pause(ms: number, signal: AbortSignal): Promise<void> {
	return new Promise((resolve) => {
		const timer = setTimeout(wake, ms);
		signal.addEventListener("abort", wake);
		function wake(): void {
			clearTimeout(timer);
			signal.removeEventListener("abort", wake);
			resolve();
		}
	});
}

/** Jitter keeps a whole community's phones from returning to a restarted server together. */
function backoffMs(failures: number): number {
	const ceiling = Math.min(BACKOFF_MS.first * 2 ** failures, BACKOFF_MS.longest);
	return ceiling * (0.5 + Math.random() / 2);
}

async function updateList(known: HomeList | null, signal: AbortSignal): Promise<HomeList> {
	const list = await fetchHomeList(known, signal);
	await keepHomeList(list.passes);
	return list;
}

async function updateAll(signal: AbortSignal): Promise<HomeList> {
	const [list] = await Promise.all([updateList(null, signal), syncAccount(), refreshGuests()]);
	void repeatDismissals(list.passes);
	return list;
}

async function follow(signal: AbortSignal): Promise<void> {
	let list: HomeList | null = null;
	let failures = 0;
	let accountAtMs = Date.now();

	while (!signal.aborted) {
		const known: HomeList | null = list;
		const askedAtMs = Date.now();
		list = await (known ? updateList(known, signal) : updateAll(signal)).catch(() => null);
		if (signal.aborted) return;

		useSyncStatus.setState({ unreachable: !list, refreshing: false });
		if (!list) {
			await pause(backoffMs(failures++), signal);
			continue;
		}
		failures = 0;
		useLastUpdate.setState({ atMs: serverNow() });
		if (Date.now() - accountAtMs > ACCOUNT_FRESH_MS) {
			accountAtMs = Date.now();
			syncAccount().catch(() => {});
		}
		// Behind a proxy that drops the headers, nothing is held, and this must not spin.
		const unchanged = known && (list.etag === null || list.etag === known.etag);
		if (unchanged && Date.now() - askedAtMs < SHORTEST_HOLD_MS)
			await pause(SHORTEST_HOLD_MS, signal);
	}
}

export function stopSync(): void {
	loop?.abort();
	loop = null;
	useSyncStatus.setState({ refreshing: false });
}

/** Fetches everything afresh, then keeps one request waiting for the list to change. */
export function startSync(): void {
	loop?.abort();
	loop = new AbortController();
	void follow(loop.signal);
}

/** Pull-to-refresh. Offline there is no loop, and nothing to ask. */
export function refreshNow(): void {
	if (!loop) return;
	useSyncStatus.setState({ refreshing: true });
	startSync();
}
