import {
	type ChangePlan,
	type Checked,
	checkAddedGuests,
	checkPartyChange,
	checkPartyRequest,
	checkPassRequest,
	type FieldError,
	isSameSchedule,
	type PartyChange,
	type PassChange,
	type PassRequest,
	planChange,
	readMobile,
} from "@guest-pass/rules";
import type { Pass } from "@/api/replies";
import type { CreateRequest } from "./creation";
import type { FormTarget } from "./form";
import type { FormView } from "./view";

export type Request =
	| CreateRequest
	| { kind: "change"; pass: Pass; body: PassChange; edited: PassChange }
	| { kind: "changeParty"; partyId: string; pass: Pass; body: PartyChange; edited: PartyChange };

/** The request that a form stands for, and what the server would make of it. */
export interface Submission {
	request: Request;
	/** A guest's errors are named by their line in the form, as in `guests.0.guestName`. */
	errors: FieldError[];
	/** For a change, what it would do. */
	plan?: ChangePlan;
}

/** Blank lines are not sent, so the lines of the request are not always those of the form. */
function sentLines({ guests }: FormView): number[] {
	const filled = guests.flatMap(({ blank }, index) => (blank ? [] : [index]));
	return filled.length > 0 ? filled : [0];
}

/** Renames the errors of the request, the server's too, to the fields that the form shows. */
export function placeErrors(errors: readonly FieldError[], view: FormView): FieldError[] {
	const lines = sentLines(view);
	return errors.map((error) => {
		const [, line = "0", field] =
			/^(?:guests\.(\d+)\.)?(guestName|guestMobile)$/.exec(error.field) ?? [];
		if (field) return { ...error, field: `guests.${lines[Number(line)]}.${field}` };
		// The phone is given only active types, so one that it had and now lacks has been retired.
		if (error.code === "pass_type_unknown") return { ...error, code: "pass_type_inactive" };
		const isHidden = ["endDate", "weekdays"].includes(error.field) && !view.multiDay;
		return isHidden ? { ...error, field: "startDate" } : error;
	});
}

function errorsOf(checked: Checked<unknown>, view: FormView): FieldError[] {
	return checked.ok ? [] : placeErrors(checked.errors, view);
}

function sharedTerms({
	passTypeId,
	startDate,
	endDate,
	multiDay,
	textRequested,
	note,
}: FormView): Omit<PassRequest, "guestName"> {
	return { passTypeId, startDate, endDate: multiDay ? endDate : undefined, textRequested, note };
}

function guestsOf(view: FormView): Pick<PassRequest, "guestName" | "guestMobile" | "guestId">[] {
	return sentLines(view).map((line) => {
		const { guestName, guestMobile, saved } = view.guests[line]!;
		return { guestName, guestMobile, guestId: saved?.id };
	});
}

export function passRequestOf(view: FormView): PassRequest {
	return { ...guestsOf(view)[0]!, ...sharedTerms(view), weekdays: view.weekdays ?? undefined };
}

function newPasses(view: FormView): Submission {
	const guests = guestsOf(view);
	if (guests.length > 1) {
		// The choice also holds for guests who are added later.
		const body = {
			...sharedTerms(view),
			textRequested: view.wantsTexts,
			name: view.partyName,
			guests,
		};
		const errors = errorsOf(checkPartyRequest(body, view.policy), view);
		return { request: { kind: "party", body }, errors };
	}
	const body = passRequestOf(view);
	const savedMobile = view.guests[sentLines(view)[0]!]?.saved?.mobile;
	const errors = errorsOf(checkPassRequest(body, view.policy, savedMobile), view);
	return { request: { kind: "pass", body }, errors };
}

/** The part of a change that differs from the pass. The rest may have changed unheard of, and stays. */
function editedPart(
	pass: Pass,
	change: PassChange,
	{ terms, pendingChange }: ChangePlan,
): PassChange {
	const { guestName, startDate, endDate, weekdays, guestMobile, textRequested, note } = change;
	const [before, after] = [pass.pendingChange ?? pass, pendingChange ?? terms];
	const renamed = before.guestName !== after.guestName;
	const moved = !isSameSchedule(before, after);
	// A waiting change is replaced as a whole.
	const replacesWaiting = pass.pendingChange !== null && (renamed || moved);
	const retexted =
		pass.guestMobile !== terms.guestMobile || pass.textRequested !== terms.textRequested;
	return {
		...((renamed || replacesWaiting) && { guestName }),
		...((moved || replacesWaiting) && { startDate, endDate, weekdays }),
		...(retexted && { guestMobile, textRequested, guestId: change.guestId }),
		...(pass.note !== terms.note && { note }),
	};
}

function changedPass(view: FormView): Submission {
	const pass = view.passes[0]!;
	const { guestName, guestMobile, guestId, startDate, endDate, textRequested, note } =
		passRequestOf(view);
	const mobile = readMobile(guestMobile ?? "", view.policy.country);
	const body = {
		guestName,
		guestMobile,
		startDate,
		endDate,
		textRequested,
		note,
		weekdays: view.weekdays,
		// A new number for the same person replaces their saved one, and makes no second guest.
		...(mobile && mobile !== pass.guestMobile && guestId === pass.guestId && { guestId }),
	};
	const checked = planChange(pass, body, view.policy);
	const plan = checked.ok ? checked.value : undefined;
	return {
		request: { kind: "change", pass, body, edited: plan ? editedPart(pass, body, plan) : body },
		errors: errorsOf(checked, view),
		plan,
	};
}

function partyOf(view: FormView, id: string): Parameters<typeof checkAddedGuests>[0] {
	return { ...view, id, name: view.partyName };
}

function addedGuests(view: FormView, partyId: string): Submission {
	const guests = guestsOf(view);
	const errors = errorsOf(checkAddedGuests(partyOf(view, partyId), guests, view.policy), view);
	return { request: { kind: "addGuests", partyId, body: { guests } }, errors };
}

function changedParty(view: FormView, target: FormTarget & { kind: "changeParty" }): Submission {
	const { partyId, before } = target;
	const { startDate, endDate } = sharedTerms(view);
	const body = { name: view.partyName, startDate, endDate, note: view.note };
	// A guest may have a note or dates of their own, which only an edit of that field replaces.
	const edited = {
		...(body.name !== (before.name ?? "") && { name: body.name }),
		...(body.note !== (before.note ?? "") && { note: body.note }),
		...(!isSameSchedule(view, { ...before, weekdays: null }) && { startDate, endDate }),
	};
	const party = { ...partyOf(view, partyId), ...before };
	const approved = view.passes.find(({ status }) => status === "ready");
	const planned = approved && planChange(approved, edited, view.policy);
	return {
		request: { kind: "changeParty", partyId, pass: view.passes[0]!, body, edited },
		errors: errorsOf(checkPartyChange(party, edited, view.policy), view),
		plan: planned?.ok ? planned.value : undefined,
	};
}

export function submissionOf(view: FormView): Submission {
	const { target } = view;
	if (target.kind === "new") return newPasses(view);
	if (target.kind === "change") return changedPass(view);
	if (target.kind === "addGuests") return addedGuests(view, target.partyId);
	return changedParty(view, target);
}
