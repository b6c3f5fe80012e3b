import {
	type CalendarDate,
	isUpcoming,
	type Notice as KnownNotice,
	noticeOn,
} from "@guest-pass/rules";
import type { Pass } from "@/api/replies";
import { groupBy } from "./grouping";

export type NoticeKind = KnownNotice | "unknown";

/** One piece of news, about a pass or about several passes of a party. */
export interface Notice {
	id: string;
	kind: NoticeKind;
	passes: [Pass, ...Pass[]];
}

/** News of a guest who is left without a way in. */
const URGENT: NoticeKind[] = ["text_failed", "denied", "cancelled_by_office", "change_denied"];

/** The server's latest news of the pass, dismissed or not, while that still matters. */
export function currentNews(pass: Pass, today: CalendarDate): NoticeKind | null {
	const { endedAs } = pass;
	const update = isUpcoming(pass, today) ? pass.update : null;
	if (endedAs === "unknown" || update === "unknown") return "unknown";
	return noticeOn({ ...pass, endedAs, update, dismissed: false }, today);
}

/**
 * Urgent ones first, then the newest. `seenVersions` holds, for each pass, the version at which
 * the resident dismissed its notice, until the server has heard of that.
 */
export function standingNotices(
	passes: readonly Pass[],
	seenVersions: ReadonlyMap<string, number>,
	today: CalendarDate,
): Notice[] {
	const isDismissed = (pass: Pass): boolean =>
		pass.dismissed || pass.noticeVersion <= (seenVersions.get(pass.id) ?? -1);
	const withNews = passes
		.filter((pass) => currentNews(pass, today))
		.sort((one, other) => Date.parse(other.updatedAt) - Date.parse(one.updatedAt));

	return [...groupBy(withNews, (pass) => `${pass.partyId ?? pass.id} ${currentNews(pass, today)}`)]
		.flatMap(([id, group]): Notice[] => {
			const kind = currentNews(group[0], today)!;
			const [first, ...others] = group.filter((pass) => !isDismissed(pass));
			// A party's arrivals are one notice, so the next guest does not bring it back.
			if (!first || (kind === "arrived" && group.some(isDismissed))) return [];
			return [{ id, kind, passes: [first, ...others] }];
		})
		.sort((one, other) => Number(URGENT.includes(other.kind)) - Number(URGENT.includes(one.kind)));
}
