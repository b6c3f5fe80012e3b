import { randomUUID } from "expo-crypto";
import type { KeyedAction, Outcome, ShowsItself } from "@/stores/actions/keyed";
import { acknowledgeResults, type ActionResult } from "@/stores/actions/record";
import { refreshGuests } from "@/stores/guests/guests";
import { partyChange, passChange } from "@/stores/passes/keyed-actions";
import { refreshAccount } from "@/stores/session/account";
import { type CreateRequest, creation } from "./creation";
import { draft, forgetUnsent } from "./draft";
import { isFor } from "./landed";
import type { Edit } from "./edits";
import { BLANK_FORM, type Form, type FormStore } from "./form";
import { usualType } from "./pass-types";
import { type Request, submissionOf } from "./submission";
import { serverIsCurrent, viewOf } from "./view";

type Progress = Pick<KeyedAction<unknown>, "isSending" | "useSending">;

/** The action that sends this form, and its subject there. */
export function actionOf({ id, target }: Form): [Progress, string] {
	if (target.kind === "change") return [passChange, target.passId];
	if (target.kind === "changeParty") return [partyChange, target.partyId];
	return [creation, id ?? ""];
}

function isSending(store: FormStore): boolean {
	const [action, subject] = actionOf(store.getState());
	return action.isSending(subject);
}

/** A form is locked while it is being sent, so that what it shows is what the server gets. */
export function editForm(store: FormStore, edit: Edit): void {
	if (isSending(store)) return;
	const form = store.getState();
	store.setState(edit({ ...form, usualTypeId: form.usualTypeId ?? usualType()?.id ?? null }));
}

export function clearForm(store: FormStore, start = BLANK_FORM): void {
	if (!isSending(store)) store.setState(start);
}

function create(
	store: FormStore,
	request: CreateRequest,
	showsItself: ShowsItself,
): Promise<Outcome | null> {
	// The very same request is the same intent, even from a form that was closed and opened anew.
	const twin = creation.unseen().find((input) => isSameJson(input.request, request));
	const formId = store.getState().id ?? twin?.formId ?? randomUUID();
	store.setState({ id: formId, target: viewOf(store.getState()).target, madePassId: null });
	return creation.start({ formId, request }, showsItself);
}

function isSameJson(one: unknown, other: unknown): boolean {
	return JSON.stringify(one) === JSON.stringify(other);
}

function alreadySo(result: ActionResult): Outcome {
	acknowledgeResults(result.passId);
	return { result, earlier: false };
}

async function submit(
	store: FormStore,
	request: Request,
	showsItself: ShowsItself,
): Promise<Outcome | null> {
	// After a lost reply, what the phone knows of a pass is no guide to what needs changing.
	if (request.kind === "change") {
		const { id, guestName: name } = request.pass;
		const change = passChange.unseen().some((earlier) => earlier.id === id)
			? request.body
			: request.edited;
		if (Object.keys(change).length === 0 || !serverIsCurrent())
			return alreadySo({ passId: id, partyId: null });
		return passChange.start({ id, name, change }, showsItself);
	}
	if (request.kind === "changeParty") {
		const { partyId: id, pass, body, edited } = request;
		const change = partyChange.unseen().some((earlier) => earlier.id === id) ? body : edited;
		if (Object.keys(change).length === 0) return alreadySo({ passId: pass.id, partyId: id });
		return partyChange.start({ id, name: pass.partyName, change }, showsItself);
	}
	return create(store, request, showsItself);
}

/**
 * Sends a form that has no errors. Where an earlier try turns out to have gone through, edits for
 * the same guests and type are applied to it. For any others this gives null, and the form asks.
 */
export async function sendForm(
	store: FormStore,
	showsItself: ShowsItself = () => false,
): Promise<Outcome | null> {
	if (isSending(store)) return null;
	const shown = viewOf(store.getState());
	const outcome = await submit(store, submissionOf(shown).request, showsItself);

	if (outcome?.result && outcome.earlier) {
		const { target, passes, passTypeId } = viewOf(store.getState());
		const sameGuests =
			(target.kind === "changeParty" &&
				passes.length === shown.guests.filter(({ blank }) => !blank).length) ||
			(target.kind === "change" && isFor(passes[0]!, shown.guests[0]!));
		const canApply = sameGuests && passTypeId === shown.passTypeId && serverIsCurrent();
		return canApply ? sendForm(store, showsItself) : null;
	}
	if (outcome?.result) forgetUnsent(store);
	if (outcome?.result && store === draft && draft.getState().madePassId) clearForm(draft);
	// The phone found nothing wrong, so the office has changed the rules or a saved guest has gone.
	if (outcome?.problem?.fieldErrors.length || outcome?.problem?.code === "not_found") {
		await Promise.allSettled([refreshAccount(), refreshGuests()]);
	}
	return outcome;
}
