// The rules of each field, shared by new passes, changes, parties and saved guests.
import { type CalendarDate, isCalendarDate, spanInDays } from "./dates";
import type { FieldError } from "./errors";
import { lengthError } from "./fields";
import { cleanName, cleanNote } from "./names";
import { isImpossibleMobile, readPhoneNumber } from "./phone-numbers";
import type { PassType } from "./schemas";
import { drawIn, nextDateOf, type Schedule, tidyWeekdays, WEEKDAYS } from "./weekdays";

const GUEST_NAME_LENGTH = { min: 2, max: 60 } as const;
export const NOTE_LENGTH = { min: 0, max: 200 } as const;
const MOST_YEARS_AHEAD = 2;

/** What a community allows today. */
export interface PassPolicy {
	today: CalendarDate;
	maxPassDays: number;
	country: string;
	passTypes: readonly PassType[];
}

export type Fault = Omit<FieldError, "field"> | null;

/** A field as it would be stored, and what is wrong with it. */
export interface Reading<Value> {
	value: Value;
	fault: Fault;
}

export function fieldErrors(faults: Record<string, Fault>, prefix = ""): FieldError[] {
	return Object.entries(faults).flatMap(([field, fault]) =>
		fault ? [{ field: prefix + field, ...fault }] : [],
	);
}

export function nameField(typed: string): Reading<string> {
	const value = cleanName(typed);
	return {
		value,
		fault: value ? lengthError(value, GUEST_NAME_LENGTH) : { code: "name_required" },
	};
}

export function noteField(typed: string | null | undefined): Reading<string | null> {
	const value = cleanNote(typed ?? "");
	return { value: value || null, fault: lengthError(value, NOTE_LENGTH) };
}

interface MobileUse {
	country: string;
	textRequested?: boolean | null | undefined;
	/** The number already stored, which may stay whatever today's rules make of it. */
	stored?: string | null | undefined;
}

export function mobileField(
	typed: string | null | undefined,
	{ country, textRequested, stored }: MobileUse,
): Reading<string | null> {
	if (!typed || !cleanName(typed)) {
		return { value: null, fault: textRequested ? { code: "mobile_required" } : null };
	}
	if (typed === stored) return { value: stored, fault: null };
	const value = readPhoneNumber(typed, country);
	if (!value) return { value, fault: { code: "phone_invalid" } };
	return { value, fault: isImpossibleMobile(value) ? { code: "mobile_impossible" } : null };
}

export function passTypeField(
	id: string,
	policy: Pick<PassPolicy, "passTypes">,
): Reading<PassType | undefined> {
	const value = policy.passTypes.find((type) => type.id === id);
	if (!value) return { value, fault: { code: "pass_type_unknown" } };
	return { value, fault: value.active ? null : { code: "pass_type_inactive" } };
}

export interface AskedDays {
	startDate: string;
	endDate?: string | null | undefined;
	weekdays?: readonly number[] | null | undefined;
}

export function startFault(startDate: string, { today }: PassPolicy): Fault {
	if (!isCalendarDate(startDate)) return { code: "date_invalid" };
	if (startDate < today) return { code: "start_in_past" };
	const latest = `${Number(today.slice(0, 4)) + MOST_YEARS_AHEAD}${today.slice(4)}`;
	return startDate > latest ? { code: "start_too_far" } : null;
}

export function endFault(
	{ startDate, endDate }: AskedDays,
	multiDay: boolean,
	{ maxPassDays }: PassPolicy,
): Fault {
	if (!endDate) return multiDay ? { code: "end_required" } : null;
	if (!isCalendarDate(endDate)) return { code: "date_invalid" };
	if (!isCalendarDate(startDate) || endDate === startDate) return null;
	if (!multiDay) return { code: "single_day" };
	if (endDate < startDate) return { code: "end_before_start" };
	if (spanInDays({ startDate, endDate }) <= maxPassDays) return null;
	return { code: maxPassDays === 1 ? "span_over_one_day" : "span_too_long", limit: maxPassDays };
}

export function weekdaysFault({ weekdays }: AskedDays, multiDay: boolean): Fault {
	if (!weekdays) return null;
	if (!multiDay) return { code: "single_day" };
	if (weekdays.length === 0) return { code: "weekdays_empty" };
	const known: readonly number[] = WEEKDAYS;
	return weekdays.every((weekday) => known.includes(weekday)) ? null : { code: "invalid" };
}

export function scheduleAsked({ startDate, endDate, weekdays }: AskedDays): Schedule {
	return { startDate, endDate: endDate || startDate, weekdays: tidyWeekdays(weekdays) };
}

export interface ScheduleReading {
	value: Schedule;
	faults: Record<keyof Schedule, Fault>;
}

/** Checks the weekdays against dates whose own faults are given, and draws those dates in. */
export function scheduleFields(
	asked: AskedDays,
	multiDay: boolean,
	today: CalendarDate,
	dateFaults: Record<"startDate" | "endDate", Fault>,
): ScheduleReading {
	const value = scheduleAsked(asked);
	const faults = { ...dateFaults, weekdays: weekdaysFault(asked, multiDay) };
	if (faults.startDate || faults.endDate || faults.weekdays) return { value, faults };
	const drawnIn = nextDateOf(value, today) ? drawIn(value) : null;
	if (drawnIn) return { value: drawnIn, faults };
	return { value, faults: { ...faults, weekdays: { code: "weekdays_outside_dates" } } };
}
