import type { CalendarDate } from "@guest-pass/rules";
import { useMemo } from "react";
import type { Pass } from "@/api/replies";
import { useDismissedRenewals, useSeenVersions } from "@/stores/passes/dismissals";
import { groupBy } from "@/stores/passes/grouping";
import { type Notice, standingNotices } from "@/stores/passes/notices";
import { usePassStore } from "@/stores/passes/passes";
import { renewablePasses } from "@/stores/passes/renewals";
import { upcomingVisits, type Visit } from "@/stores/passes/schedule";
import { useAccount } from "@/stores/session/account";
import { useToday } from "@/stores/session/day";

export type HomeRow = { key: string } & (
	| { kind: "notice"; notice: Notice }
	| { kind: "fold"; notices: Notice[] }
	| { kind: "day"; day: CalendarDate }
	| { kind: "visit"; visit: Visit }
	| { kind: "renewal"; pass: Pass }
);

/** Folded, only the first notice shows, so that passes keep the screen. */
export function useNoticeRows(unfolded: boolean): HomeRow[] {
	const passes = usePassStore((store) => store.passes);
	const seenVersions = useSeenVersions();
	const today = useToday();

	return useMemo(() => {
		const notices = standingNotices(passes, seenVersions, today);
		const rows = (unfolded ? notices : notices.slice(0, 1)).map((notice): HomeRow => ({
			kind: "notice",
			key: notice.id,
			notice,
		}));
		return notices.length > 1 ? [...rows, { kind: "fold", key: "fold", notices }] : rows;
	}, [passes, seenVersions, today, unfolded]);
}

/** Each day's heading and its passes, with an offer to renew under those that have one. */
export function useScheduleRows(): HomeRow[] {
	const { passes, listedIds } = usePassStore();
	const passTypes = useAccount((account) => account.passTypes);
	const declinedIds = useDismissedRenewals();
	const today = useToday();

	return useMemo(() => {
		const renewable = renewablePasses(passes, passTypes, today).filter(
			({ id }) => !declinedIds.includes(id),
		);
		function rowsOf(visit: Visit): HomeRow[] {
			const row: HomeRow = { kind: "visit", key: visit.id, visit };
			const pass = renewable.find(({ id }) => id === visit.id);
			return pass ? [row, { kind: "renewal", key: `renew ${pass.id}`, pass }] : [row];
		}
		const days = groupBy(upcomingVisits(passes, listedIds, today), (visit) => visit.day);
		return [...days].flatMap(([day, visits]): HomeRow[] => [
			{ kind: "day", key: day, day },
			...visits.flatMap(rowsOf),
		]);
	}, [passes, listedIds, passTypes, declinedIds, today]);
}
