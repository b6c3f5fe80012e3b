import {
	addCalendarDays,
	type CalendarDate,
	dateLocaleOf,
	type DateRange,
	formatDate,
	formatDateRange,
	formatWeekday,
	type Locale,
} from "@guest-pass/rules";
import { format } from "date-fns/format";
import type { TFunction } from "i18next";
import { createContext, use } from "react";
import { serverNow } from "@/stores/session/account";

export interface Wording {
	t: TFunction;
	locale: Locale;
	/** The community's date. */
	today: CalendarDate;
	/** "Fri, Mar 12". */
	weekday(date: CalendarDate): string;
	/** "Today", "Tomorrow" or "Mar 12–19". */
	dates(range: DateRange): string;
	/** "Today, Mar 10" or "Mar 12–19". */
	datesInFull(range: DateRange): string;
	/** "Mar 3": the day of an instant, in the phone's zone. */
	dayOf(instant: string | number): string;
	/** "at 9:38 AM", in the phone's zone. */
	time(instant: string | number): string;
	/** Like `time`, with the day unless that is today. */
	moment(instant: string | number): string;
}

/** The date on the phone's own calendar, which need not be the community's. */
export function localDate(instant: string | number): CalendarDate {
	return format(new Date(instant), "yyyy-MM-dd");
}

/** "Day visitor · Today", from whichever parts there are. */
export function dotted(...parts: (string | false | null | undefined)[]): string {
	return parts.filter(Boolean).join(" · ");
}

export function createWording(t: TFunction, locale: Locale, today: CalendarDate): Wording {
	function nameOfDay({ startDate, endDate }: DateRange): string | null {
		if (startDate !== endDate) return null;
		if (startDate === today) return t("common.today");
		return startDate === addCalendarDays(today, 1) ? t("common.tomorrow") : null;
	}
	const dayOf: Wording["dayOf"] = (instant) => formatDate(localDate(instant), locale, today);
	const clock: Wording["time"] = (instant) =>
		format(new Date(instant), "p", { locale: dateLocaleOf(locale) });
	const time: Wording["time"] = (instant) => t("common.atTime", { time: clock(instant) });

	return {
		t,
		locale,
		today,
		dayOf,
		time,
		weekday: (date) => formatWeekday(date, locale, today),
		dates: (range) => nameOfDay(range) ?? formatDateRange(range, locale, today),
		datesInFull: (range) =>
			[nameOfDay(range), formatDateRange(range, locale, today)].filter(Boolean).join(", "),
		moment: (instant) =>
			localDate(instant) === localDate(serverNow())
				? time(instant)
				: t("common.onDateAtTime", { date: dayOf(instant), time: clock(instant) }),
	};
}

export const WordingContext = createContext<Wording | null>(null);

export function useWording(): Wording {
	return use(WordingContext)!;
}
