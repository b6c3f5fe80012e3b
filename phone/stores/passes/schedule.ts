import { type CalendarDate, isUpcoming, nextDateOf } from "@guest-pass/rules";
import type { Pass } from "@/api/replies";
import { ascendingBy, groupBy } from "./grouping";

/** One row of a list: a pass, or all the passes of a party, by the party's id. */
export interface Visit {
	id: string;
	passes: [Pass, ...Pass[]];
}

export interface ExpectedVisit extends Visit {
	/** The first day, from today on, on which the gate expects it. */
	day: CalendarDate;
}

/** Whether Home lists the pass. Of a status unknown here, only the server can say that it is open. */
export function isExpected(pass: Pass, today: CalendarDate, listedIds: readonly string[]): boolean {
	if (pass.status !== "unknown") return isUpcoming(pass, today);
	return pass.endDate >= today && pass.endedAs === null && listedIds.includes(pass.id);
}

export const bySoonestStart = ascendingBy("startDate", "createdAt", "id");

/** By the day on which they are next expected, and within a day by start date. */
export function upcomingVisits(
	passes: readonly Pass[],
	listedIds: readonly string[],
	today: CalendarDate,
): ExpectedVisit[] {
	const groups = groupBy([...passes].sort(bySoonestStart), (pass) => pass.partyId ?? pass.id);
	return [...groups]
		.flatMap(([id, group]) => {
			const [day] = group
				.filter((pass) => isExpected(pass, today, listedIds))
				.map((pass) => nextDateOf(pass, today) ?? pass.endDate)
				.sort();
			return day ? [{ id, passes: group, day }] : [];
		})
		.sort(ascendingBy("day"));
}

/**
 * What has left Home, latest first. A party is one visit once it is over, and the phone has all of
 * it: a row for only some of its passes would give the wrong count.
 */
export function earlierVisits(
	passes: readonly Pass[],
	listedIds: readonly string[],
	wholePartyIds: readonly string[],
	today: CalendarDate,
): Visit[] {
	const parties = new Set<string | null>(wholePartyIds);
	const ended: Pass[] = [];
	for (const pass of passes) {
		if (isExpected(pass, today, listedIds)) parties.delete(pass.partyId);
		else ended.push(pass);
	}
	const idOf = ({ id, partyId }: Pass): string => (parties.has(partyId) ? partyId! : id);
	const groups = groupBy(ended.sort(bySoonestStart).reverse(), idOf);
	return [...groups].map(([id, group]) => ({ id, passes: group }));
}
