import {
	addCalendarDays,
	checkPassRequest,
	isUpcoming,
	partyGuestsSchema,
	partyRequestSchema,
	type PassRequest,
	passRequestSchema,
	spanInDays,
} from "@guest-pass/rules";
import * as z from "zod";
import * as api from "@/api/pass-actions";
import type { Pass } from "@/api/replies";
import type { Outcome, ShowsItself } from "@/stores/actions/keyed";
import { finishDeletions } from "@/stores/guests/deletion";
import { passAction, passesOf } from "@/stores/passes/keyed-actions";
import { usePassStore } from "@/stores/passes/passes";
import { currentDate } from "@/stores/session/day";
import { formsWithId } from "./draft";
import { afterLanding } from "./landed";
import { rememberType } from "./pass-types";
import { currentPolicy, savedGuest, serverIsCurrent } from "./view";

const createRequestSchema = z.discriminatedUnion("kind", [
	z.object({ kind: z.literal("pass"), body: passRequestSchema }),
	z.object({ kind: z.literal("party"), body: partyRequestSchema }),
	z.object({ kind: z.literal("addGuests"), partyId: z.string(), body: partyGuestsSchema }),
]);
export type CreateRequest = z.infer<typeof createRequestSchema>;

function nameOf(request: CreateRequest): string | null {
	if (request.kind === "pass") return request.body.guestName.trim();
	return (request.kind === "party" && request.body.name?.trim()) || null;
}

/** A 0.1.0 server cannot be asked about a key, but its list shows the very pass that was asked for. */
function listedPassFor(body: PassRequest): Pass | undefined {
	const checked = checkPassRequest(body, currentPolicy());
	if (!checked.ok) return undefined;
	const asked = { ...checked.value, passTypeId: body.passTypeId };
	const fields = [
		"guestName",
		"guestMobile",
		"passTypeId",
		"startDate",
		"endDate",
		"note",
	] as const;
	return usePassStore
		.getState()
		.passes.find(
			(pass) =>
				isUpcoming(pass, currentDate()) && fields.every((field) => pass[field] === asked[field]),
		);
}

/** One kind serves a pass and a party, since a form can turn from one into the other between tries. */
export const creation = passAction({
	kind: "create",
	wording: "send",
	input: z.object({ formId: z.string(), request: createRequestSchema }),
	subject: ({ formId }) => formId,
	name: ({ request }) => nameOf(request),
	async request({ request }, key) {
		await finishDeletions();
		if (request.kind === "pass") return api.createPass(request.body, key);
		if (request.kind === "party") return api.createParty(request.body, key);
		return api.addGuests(request.partyId, request.body.guests, key);
	},
	suffices: (passes) => passes.some((pass) => isUpcoming(pass, currentDate())),
	proof: ({ request }) =>
		request.kind === "pass" && !serverIsCurrent() ? listedPassFor(request.body) : undefined,
	onDone({ formId }, result) {
		const made = passesOf(result);
		rememberType(made[0]!.passTypeId);
		for (const store of formsWithId(formId)) store.setState(afterLanding(store.getState(), made));
	},
});

export const renewalOf = (pass: Pass): string => `renewal ${pass.id}`;

/** The same pass, for as long again, from the day after it ends. */
export function renew(pass: Pass, showsItself?: ShowsItself): Promise<Outcome | null> {
	const { guestName, passTypeId, weekdays, note } = pass;
	// Dates are drawn in to the weekdays, so without whole weeks each renewal would be shorter.
	const span = weekdays ? Math.ceil(spanInDays(pass) / 7) * 7 : spanInDays(pass);
	const days = Math.min(span, currentPolicy().maxPassDays);
	// The guest may have changed their number since.
	const saved = savedGuest(pass.guestId);
	const guestMobile = saved && pass.guestMobile ? saved.mobile : pass.guestMobile;
	const body = {
		...{ guestName, passTypeId, weekdays, note, guestMobile },
		guestId: saved?.id,
		startDate: addCalendarDays(pass.endDate, 1),
		endDate: addCalendarDays(pass.endDate, days),
		textRequested: pass.textRequested && guestMobile !== null,
	};
	return creation.start({ formId: renewalOf(pass), request: { kind: "pass", body } }, showsItself);
}
