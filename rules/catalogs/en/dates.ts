export const dates = {
	/** In date-fns notation. A range within a month names the month once. */
	datePatterns: {
		weekday: "EEE",
		weekdayInFull: "EEEE",
		day: "MMM d",
		dayWithYear: "MMM d, yyyy",
		rangeStart: "MMM d",
		rangeEnd: "d",
		rangeEndWithYear: "d, yyyy",
	},
};
