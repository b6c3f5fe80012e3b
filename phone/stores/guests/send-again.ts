import { type Guest, includesDay, isOpen } from "@guest-pass/rules";
import * as z from "zod";
import * as api from "@/api/pass-actions";
import type { Outcome, ShowsItself } from "@/stores/actions/keyed";
import { passAction } from "@/stores/passes/keyed-actions";
import { retiredStore } from "@/stores/persistence/saved-store";
import { refreshAccount } from "@/stores/session/account";
import { currentDate } from "@/stores/session/day";
import { refreshGuests, useGuestStore } from "./guests";

export const sendingAgain = passAction({
	kind: "send-again",
	wording: "send",
	input: z.object({ id: z.string(), name: z.string(), mobile: z.string().nullable() }),
	subject: ({ id }) => id,
	name: ({ name }) => name,
	request: ({ id, mobile }, key) => api.sendAgain(id, mobile, key),
	suffices: (passes) =>
		passes.some((pass) => isOpen(pass.status) && includesDay(pass, currentDate())),
});

/** Whether Send again was refused because the guest's usual type is no longer offered. */
export function needsAnotherType({ problem }: Outcome): boolean {
	const codes = [problem?.code, ...(problem?.fieldErrors ?? []).map(({ code }) => code)];
	return codes.includes("pass_type_inactive");
}

export async function sendAgain(
	{ id, name, mobile }: Guest,
	showsItself?: ShowsItself,
): Promise<Outcome | null> {
	const outcome = await sendingAgain.start({ id, name, mobile }, showsItself);
	// The row promised something that is no longer so.
	if (outcome?.problem && outcome.problem.code !== "unavailable") {
		await Promise.allSettled([refreshAccount(), refreshGuests()]);
	}
	return outcome;
}

// Release 0.1.0 kept the keys of unanswered taps in a store of their own.
retiredStore({
	name: "unanswered",
	schema: z.object({ taps: z.array(z.object({ guestId: z.string(), key: z.string() })) }),
	async adopt({ taps }) {
		const adoptions = taps.map(({ guestId, key }) => {
			const guest = useGuestStore.getState().guests?.find(({ id }) => id === guestId);
			return (
				!guest || sendingAgain.adopt({ id: guestId, name: guest.name, mobile: guest.mobile }, key)
			);
		});
		return (await Promise.all(adoptions)).every(Boolean);
	},
});
