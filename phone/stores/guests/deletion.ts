import type { Guest } from "@guest-pass/rules";
import * as z from "zod";
import * as api from "@/api/guests";
import { unlessNotFound } from "@/api/missing";
import { retriedAction } from "@/stores/actions/retried";
import { forgetGuest, useGuestStore } from "./guests";
import { distinctName } from "./lists";

const UNDO_MS = 5000;

export const guestDeletion = retriedAction({
	kind: "delete-guest",
	/** `name` includes what tells it from a namesake's. */
	input: z.object({ id: z.string(), name: z.string() }),
	subject: ({ id }) => id,
	async perform({ id }) {
		await unlessNotFound(api.deleteGuest(id));
		forgetGuest(id);
	},
	describeFailure: ({ name }, t) => t("guests.notDeleted", { name }),
	undoMs: UNDO_MS,
});

/** The guest leaves every list at once, and the server once the time for Undo is over. */
export function deleteGuest(guest: Guest): void {
	const name = distinctName(guest, useGuestStore.getState().guests ?? []);
	void guestDeletion.start({ id: guest.id, name });
}

/** A new pass must come after these, or it could be saved to a guest who is about to go. */
export const finishDeletions = guestDeletion.flush;
