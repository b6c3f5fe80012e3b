import { type CalendarDate, type Notice, noticeOn, type Pass } from "@guest-pass/rules";
import * as z from "zod";
import * as api from "@/api/passes";
import { currentDate } from "@/stores/session/day";
import { erasedOnSignOut, savedStore } from "@/stores/persistence/saved-store";
import { usePassStore } from "./passes";

export interface PassNotice {
	pass: Pass;
	notice: Notice;
}

/** Notices dismissed here, which the server may not have heard of yet. */
export const useDismissals = erasedOnSignOut(
	savedStore({
		name: "dismissals",
		schema: z.object({ marks: z.array(z.string()) }),
		initial: { marks: [] },
	}),
);

/** Names one notice, so that dismissing an arrival does not hide the next. */
function markOf({ pass, notice }: PassNotice): string {
	return `${pass.id} ${notice} ${pass.entryCount}`;
}

function noticesOn(passes: readonly Pass[], today: CalendarDate): PassNotice[] {
	return passes.flatMap((pass) => {
		const notice = noticeOn(pass, today);
		return notice ? [{ pass, notice }] : [];
	});
}

/** Newest first. */
export function standingNotices(
	passes: readonly Pass[],
	marks: readonly string[],
	today: CalendarDate,
): PassNotice[] {
	return noticesOn(passes, today)
		.filter((notice) => !marks.includes(markOf(notice)))
		.sort((one, other) => Date.parse(other.pass.updatedAt) - Date.parse(one.pass.updatedAt));
}

/** Takes effect at once, also offline. */
export function dismissNotice(notice: PassNotice): void {
	const live = new Set(noticesOn(usePassStore.getState().passes, currentDate()).map(markOf));
	useDismissals.setState(({ marks }) => ({
		marks: [...marks.filter((mark) => live.has(mark)), markOf(notice)],
	}));
	api.dismissNotice(notice.pass.id).catch(() => {});
}

/** Tells the server again of the dismissals that its list does not show. */
export async function repeatDismissals(listed: readonly Pass[]): Promise<void> {
	const { marks } = useDismissals.getState();
	const unheard = noticesOn(listed, currentDate()).filter((notice) =>
		marks.includes(markOf(notice)),
	);
	await Promise.allSettled(unheard.map(({ pass }) => api.dismissNotice(pass.id)));
}
