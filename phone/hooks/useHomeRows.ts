import type { CalendarDate } from "@guest-pass/rules";
import { useDeferredValue, useMemo } from "react";
import type { Pass } from "@/api/replies";
import { useDismissedRenewals, useSeenVersions } from "@/stores/passes/dismissals";
import { groupBy } from "@/stores/passes/grouping";
import { type Notice, standingNotices } from "@/stores/passes/notices";
import { usePassStore } from "@/stores/passes/passes";
import { renewablePasses } from "@/stores/passes/renewals";
import { type ExpectedVisit, upcomingVisits, type Visit } from "@/stores/passes/schedule";
import { useAccount } from "@/stores/session/account";
import { useToday } from "@/stores/session/day";
import { useLastUpdate } from "@/stores/sync/sync-loop";

export type HomeRow = { key: string } & (
	| { kind: "notice"; notice: Notice }
	| { kind: "fold"; notices: Notice[] }
	| { kind: "day"; day: CalendarDate }
	| { kind: "visit"; visit: Visit }
	| { kind: "renewal"; pass: Pass }
);

export interface HomeContent {
	notices: Notice[];
	/** Each day's heading and its passes, with an offer to renew under those that have one. */
	schedule: HomeRow[];
	/** The server has given a list at least once. */
	fetched: boolean;
}

/** Folded, only the first notice shows, so that passes keep the screen. */
export function noticeRows(notices: Notice[], unfolded: boolean): HomeRow[] {
	const rows = (unfolded ? notices : notices.slice(0, 1)).map((notice): HomeRow => ({
		kind: "notice",
		key: notice.id,
		notice,
	}));
	return notices.length > 1 ? [...rows, { kind: "fold", key: "fold", notices }] : rows;
}

function scheduleRows(visits: ExpectedVisit[], renewable: Pass[]): HomeRow[] {
	function rowsOf(visit: Visit): HomeRow[] {
		const row: HomeRow = { kind: "visit", key: visit.id, visit };
		const pass = renewable.find(({ id }) => id === visit.id);
		return pass ? [row, { kind: "renewal", key: `renew ${pass.id}`, pass }] : [row];
	}
	return [...groupBy(visits, ({ day }) => day)].flatMap(([day, ofDay]): HomeRow[] => [
		{ kind: "day", key: day, day },
		...ofDay.flatMap(rowsOf),
	]);
}

/** Follows the stores at low priority, so that a pass that was just sent opens before Home lists it. */
export function useHomeContent(): HomeContent {
	const { passes, listedIds } = usePassStore();
	const seenVersions = useSeenVersions();
	const declinedIds = useDismissedRenewals();
	const fetched = useLastUpdate(({ atMs }) => atMs !== null);
	const passTypes = useAccount((account) => account.passTypes);
	const today = useToday();
	// Deferred as one, since together these say whether the list is empty or a notice has gone.
	const known = useDeferredValue(
		useMemo(
			() => ({ passes, listedIds, seenVersions, declinedIds, fetched }),
			[passes, listedIds, seenVersions, declinedIds, fetched],
		),
	);

	return useMemo(() => {
		const renewable = renewablePasses(known.passes, passTypes, today).filter(
			({ id }) => !known.declinedIds.includes(id),
		);
		return {
			notices: standingNotices(known.passes, known.seenVersions, today),
			schedule: scheduleRows(upcomingVisits(known.passes, known.listedIds, today), renewable),
			fetched: known.fetched,
		};
	}, [known, passTypes, today]);
}
