import * as z from "zod";
import type { CalendarDate } from "./dates";
import type { Checked } from "./fields";
import {
	endFault,
	type Fault,
	fieldErrors,
	mobileField,
	nameField,
	noteField,
	type PassPolicy,
	scheduleAsked,
	scheduleFields,
	type ScheduleReading,
	startFault,
	weekdaysFault,
} from "./pass-fields";
import { passRequestSchema, type PassTerms } from "./pass-request";
import type { Pass, PendingChange } from "./schemas";
import { addsDays, isSameSchedule, type Schedule } from "./weekdays";

/** A field that is left out stays as it is. `guestId` names the saved guest who takes a new mobile. */
export const passChangeSchema = passRequestSchema.omit({ passTypeId: true }).partial();
export type PassChange = z.infer<typeof passChangeSchema>;

/** What a change does, for the form to say beforehand and the server to carry out. */
export interface ChangePlan {
	/** The pass as it stands at once. */
	terms: PassTerms;
	/** What then waits for the office, which may be what was already waiting. */
	pendingChange: PendingChange | null;
	/** The old code and link stop working, since the number that was texted them is not the guest's. */
	newCode: boolean;
}

type Changeable = PassTerms & { status: string } & Pick<
		Pass,
		"passTypeId" | "multiDay" | "entryCount" | "pendingChange" | "codeTexted"
	>;

function scheduleOf({ startDate, endDate, weekdays }: Schedule): Schedule {
	return { startDate, endDate, weekdays };
}

type Dated = Schedule & Pick<Pass, "multiDay" | "entryCount">;

/** The days of a pass after a change. Days that stay as they are pass, whatever today's rules. */
export function changedDaysFields(
	pass: Dated,
	change: PassChange,
	policy: PassPolicy,
): ScheduleReading {
	const startDate = change.startDate ?? pass.startDate;
	const endDate = change.endDate ?? (pass.multiDay ? pass.endDate : startDate);
	const weekdays = change.weekdays === undefined ? pass.weekdays : change.weekdays;
	const asked = { startDate, endDate, weekdays };
	if (isSameSchedule(scheduleAsked(asked), pass) && !weekdaysFault(asked, pass.multiDay)) {
		return { value: scheduleOf(pass), faults: { startDate: null, endDate: null, weekdays: null } };
	}

	const entered = pass.entryCount > 0;
	const startStays = startDate === pass.startDate;
	const movedStart: Fault = entered ? { code: "start_fixed" } : startFault(startDate, policy);
	const endedAlready: Fault = startStays && endDate < policy.today ? { code: "end_in_past" } : null;
	const { value, faults } = scheduleFields(asked, pass.multiDay, policy.today, {
		startDate: startStays ? null : movedStart,
		endDate: endFault(asked, pass.multiDay, policy) ?? endedAlready,
	});
	return { value: entered ? { ...value, startDate } : value, faults };
}

function planFor(
	pass: Changeable,
	terms: PassTerms,
	pendingChange: PendingChange | null,
): ChangePlan {
	const newCode = pass.codeTexted && terms.guestMobile !== pass.guestMobile;
	return { terms, pendingChange, newCode };
}

/** Holds back from an approved pass what the office has not seen: a new name, and added days. */
function planForApproved(pass: Changeable, asked: PassTerms, addsADay: boolean): ChangePlan {
	const terms = { ...asked, guestName: pass.guestName, ...(addsADay && scheduleOf(pass)) };
	const waits = addsADay || asked.guestName !== pass.guestName;
	return planFor(pass, terms, waits ? { guestName: asked.guestName, ...scheduleOf(asked) } : null);
}

function leavesNameAndDays({ guestName, startDate, endDate, weekdays }: PassChange): boolean {
	return [guestName, startDate, endDate, weekdays].every((field) => field === undefined);
}

/** The one check of a change to an open pass, run by the form and by the server. */
export function planChange(
	pass: Changeable,
	change: PassChange,
	policy: PassPolicy,
): Checked<ChangePlan> {
	const name = nameField(change.guestName ?? pass.guestName);
	const days = changedDaysFields(pass, change, policy);
	const mobile = mobileField(
		change.guestMobile === undefined ? pass.guestMobile : change.guestMobile,
		{ country: policy.country, textRequested: change.textRequested, stored: pass.guestMobile },
	);
	const note = noteField(change.note === undefined ? pass.note : change.note);
	const errors = fieldErrors({
		guestName: name.fault,
		...days.faults,
		guestMobile: mobile.fault,
		note: note.fault,
	});
	if (errors.length > 0) return { ok: false, errors };

	// The app knows only the active types.
	const passType = policy.passTypes.find(({ id }) => id === pass.passTypeId);
	const addsADay = !isSameSchedule(days.value, pass) && addsDays(days.value, [pass], policy.today);
	if (addsADay && !passType?.active) {
		return { ok: false, errors: [{ field: "startDate", code: "days_not_offered" }] };
	}
	const asked = {
		guestName: name.value,
		...days.value,
		guestMobile: mobile.value,
		textRequested: mobile.value !== null && (change.textRequested ?? pass.textRequested),
		note: note.value,
	};
	if (leavesNameAndDays(change))
		return { ok: true, value: planFor(pass, asked, pass.pendingChange) };
	const isApproved = pass.status === "ready" && (passType?.requiresApproval ?? true);
	return {
		ok: true,
		value: isApproved ? planForApproved(pass, asked, addsADay) : planFor(pass, asked, null),
	};
}

/** What approving a waiting change does. Null if time, or the guest's entry, has overtaken it. */
export function planApproval(pass: Changeable, today: CalendarDate): ChangePlan | null {
	const waiting = pass.pendingChange;
	if (!waiting) return null;
	const startDate = pass.entryCount > 0 ? pass.startDate : waiting.startDate;
	const { guestMobile, textRequested, note } = pass;
	const terms = { ...waiting, startDate, guestMobile, textRequested, note };
	if (waiting.endDate < today || addsDays(terms, [pass, waiting], today)) return null;
	return planFor(pass, terms, null);
}
