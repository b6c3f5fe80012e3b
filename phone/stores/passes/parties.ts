import { type CalendarDate, isUpcoming, type Schedule } from "@guest-pass/rules";
import { useShallow } from "zustand/shallow";
import type { Pass } from "@/api/replies";
import { ascendingBy } from "./grouping";
import { usePassStore } from "./passes";

export interface PartySummary {
	name: string | null;
	/** Those who are expected or came. Once none is expected, all who were invited. */
	guests: Pass[];
	dates: Schedule;
	ready: number;
	pending: number;
	arrived: number;
}

/** Ids ascend in the order in which the guests were listed. */
const inListedOrder = ascendingBy("createdAt", "id");

export function summariseParty(passes: readonly Pass[], today: CalendarDate): PartySummary {
	const open = passes.filter((pass) => isUpcoming(pass, today));
	const mayCome = (pass: Pass): boolean => isUpcoming(pass, today) || pass.status === "unknown";
	const isOver = !passes.some(mayCome);
	const guests = passes
		.filter((pass) => isOver || mayCome(pass) || pass.entryCount > 0)
		.sort(inListedOrder);
	// Those who have been and gone keep their old date and name when the party's change.
	const current = open.length > 0 ? open : guests;
	const { partyName, weekdays } = current[0]!;
	const shareWeekdays = current.every((pass) => String(pass.weekdays) === String(weekdays));
	return {
		name: partyName,
		guests,
		dates: {
			startDate: current.map((pass) => pass.startDate).sort()[0]!,
			endDate: current
				.map((pass) => pass.endDate)
				.sort()
				.at(-1)!,
			weekdays: shareWeekdays ? weekdays : null,
		},
		ready: open.filter((pass) => pass.status === "ready").length,
		pending: open.filter((pass) => pass.status === "pending").length,
		arrived: passes.filter((pass) => pass.entryCount > 0).length,
	};
}

export function usePartyPasses(id: string): Pass[] {
	return usePassStore(
		useShallow(({ passes }) => passes.filter((pass) => pass.partyId === id).sort(inListedOrder)),
	);
}
