import { type CalendarDate, isUpcoming, nextDateOf } from "@guest-pass/rules";
import type { Pass } from "@/api/replies";
import { ascendingBy, groupBy } from "./grouping";

/** One row of Home: a pass, or all the passes of a party. */
export interface Visit {
	id: string;
	passes: [Pass, ...Pass[]];
	/** The first day, from today on, on which the gate expects it. */
	day: CalendarDate;
}

/** Whether Home lists the pass. Of a status unknown here, only the server can say that it is open. */
export function isExpected(pass: Pass, today: CalendarDate, listedIds: readonly string[]): boolean {
	if (pass.status !== "unknown") return isUpcoming(pass, today);
	return pass.endDate >= today && pass.endedAs === null && listedIds.includes(pass.id);
}

export const bySoonestStart = ascendingBy<Pass>(
	(pass) => pass.startDate + pass.createdAt + pass.id,
);

/** By the day on which they are next expected, and within a day by start date. */
export function upcomingVisits(
	passes: readonly Pass[],
	listedIds: readonly string[],
	today: CalendarDate,
): Visit[] {
	const groups = groupBy([...passes].sort(bySoonestStart), (pass) => pass.partyId ?? pass.id);
	return [...groups]
		.flatMap(([id, group]) => {
			const [day] = group
				.filter((pass) => isExpected(pass, today, listedIds))
				.map((pass) => nextDateOf(pass, today) ?? pass.endDate)
				.sort();
			return day ? [{ id, passes: group, day }] : [];
		})
		.sort(ascendingBy((visit) => visit.day));
}

/** The passes that have left Home, latest visit first. */
export function earlierPasses(
	passes: readonly Pass[],
	listedIds: readonly string[],
	today: CalendarDate,
): Pass[] {
	return passes
		.filter((pass) => !isExpected(pass, today, listedIds))
		.sort(bySoonestStart)
		.reverse();
}
