import { advanceDay, type CalendarDate, type CommunityDay } from "@guest-pass/rules";
import { create } from "zustand";
import { shallow } from "zustand/shallow";
import { serverNow, useAccount } from "./account";

const HOUR_MS = 3_600_000;

interface Day extends CommunityDay {
	inLastHour: boolean;
}

function readDay(): Day {
	const nowMs = serverNow();
	// UTC stands in until the community is known, when there is nothing dated to show.
	const reported = useAccount.getState().me?.community ?? {
		today: "1970-01-01",
		dayEndsAt: "1970-01-02T00:00:00Z",
	};
	const day = advanceDay(reported, nowMs);
	return { ...day, inLastHour: Date.parse(day.dayEndsAt) - nowMs <= HOUR_MS };
}

/** The community's day, by the server's clock. */
export const useDay = create(readDay);

export function updateDay(): void {
	const day = readDay();
	if (!shallow(day, useDay.getState())) useDay.setState(day);
}

useAccount.subscribe(updateDay);

export function currentDate(): CalendarDate {
	updateDay();
	return useDay.getState().today;
}

export function useToday(): CalendarDate {
	return useDay((day) => day.today);
}
