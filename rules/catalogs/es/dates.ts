import type { dates as en } from "../en/dates";

export const dates: typeof en = {
	datePatterns: {
		weekday: "EEE",
		weekdayInFull: "EEEE",
		day: "d MMM",
		dayWithYear: "d MMM yyyy",
		rangeStart: "d",
		rangeEnd: "d MMM",
		rangeEndWithYear: "d MMM yyyy",
	},
};
