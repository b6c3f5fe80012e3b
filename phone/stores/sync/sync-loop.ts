import type { ProblemCode } from "@guest-pass/rules";
import * as z from "zod";
import { create } from "zustand";
import { fetchHomeList, type HomeList } from "@/api/passes";
import { toProblem } from "@/api/problem";
import { followUpActions } from "@/stores/actions/follow-up";
import { refreshGuests } from "@/stores/guests/guests";
import { keepHomeList } from "@/stores/passes/passes";
import { erasedOnSignOut, savedStore } from "@/stores/persistence/saved-store";
import { serverNow, refreshAccount } from "@/stores/session/account";
import { useAppState } from "@/stores/session/app-state";

const BACKOFF_MS = { first: 500, longest: 15_000 };
const SHORTEST_HOLD_MS = 1000;
/** How often settings and guests are fetched from a server that does not say when they change. */
const FRESH_MS = 300_000;

/** When the server last confirmed the list, by its clock. */
export const useLastUpdate = erasedOnSignOut(
	savedStore({
		name: "last-update",
		schema: z.object({ atMs: z.number().nullable() }),
		initial: { atMs: null },
	}),
);

export const useSyncStatus = erasedOnSignOut(
	create(() => ({
		/** The server has been asked since launch, and has answered or failed to. */
		tried: false,
		/** Why the last round came to nothing. */
		failure: null as ProblemCode | null,
		refreshing: false,
	})),
);

/** What the last round fetched. Each stamp changes when what it stands for may have changed. */
interface Round {
	list: HomeList;
	accountStamp: string;
	guestsStamp: string;
}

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

function stamp(list: HomeList): Round {
	const accountStamp = list.revisions ?? String(Math.floor(Date.now() / FRESH_MS));
	// Inviting, deciding and admitting change a saved guest too, and raise no revision.
	const visits = list.passes.map((pass) => [
		pass.id,
		pass.guestId,
		pass.guestName,
		pass.guestMobile,
		pass.status,
		pass.entryCount,
	]);
	return { list, accountStamp, guestsStamp: JSON.stringify([accountStamp, visits]) };
}

/** The list comes first, so that whatever is fetched after it is at least as new as its revisions. */
async function syncOnce(last: Round | null, signal: AbortSignal): Promise<Round> {
	const round = stamp(await fetchHomeList(last?.list ?? null, signal));
	await Promise.all([
		keepHomeList(round.list.passes),
		round.accountStamp !== last?.accountStamp && refreshAccount(),
		round.guestsStamp !== last?.guestsStamp && refreshGuests(),
	]);
	if (round.list !== last?.list) followUpActions();
	return round;
}

async function keepInSync(signal: AbortSignal): Promise<void> {
	let round: Round | null = null;
	let failures = 0;

	while (!signal.aborted) {
		const last: Round | null = round;
		const askedAtMs = Date.now();
		let failure: ProblemCode | null = null;
		try {
			round = await syncOnce(last, signal);
		} catch (error) {
			round = null;
			failure = toProblem(error).code;
		}
		if (signal.aborted) return;

		useSyncStatus.setState({ tried: true, failure, refreshing: false });
		if (!round) {
			await pause(backoffMs(failures++), signal);
			continue;
		}
		failures = 0;
		useLastUpdate.setState({ atMs: serverNow() });
		// Behind a proxy that drops the headers, nothing is held, and this must not spin.
		if (round.list.etag === last?.list.etag && Date.now() - askedAtMs < SHORTEST_HOLD_MS)
			await pause(SHORTEST_HOLD_MS, signal);
	}
}

export function stopSync(): void {
	loop?.abort();
	loop = null;
	useSyncStatus.setState({ refreshing: false });
}

/** Fetches everything afresh, then keeps one request waiting for the next change. */
export function startSync(): void {
	loop?.abort();
	loop = new AbortController();
	void keepInSync(loop.signal);
}

/** Pull-to-refresh. Offline there is no loop, and nothing to ask. */
export function refreshNow(): void {
	if (!loop) return;
	useSyncStatus.setState({ refreshing: true });
	startSync();
}

/** False while the phone is offline or the server is not answering. */
export function useConnected(): boolean {
	const online = useAppState((app) => app.online);
	return useSyncStatus((sync) => sync.failure === null) && online;
}
