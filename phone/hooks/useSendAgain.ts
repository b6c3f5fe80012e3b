import type { Guest } from "@guest-pass/rules";
import { router } from "expo-router";
import { useCallback } from "react";
import { topmostForm } from "@/stores/draft/draft";
import { pickGuest } from "@/stores/draft/edits";
import { editForm } from "@/stores/draft/sending";
import { needsAnotherType, sendAgain, sendingAgain } from "@/stores/guests/send-again";
import { openForm, showSent, useIsInFront, useKeyedAction } from "./navigation";

/** Opens a form for this guest, or puts them into the form from which Past guests was opened. */
export function inviteGuest(guest: Guest): void {
	const form = topmostForm();
	if (!form) return openForm({ purpose: "guest", id: guest.id });
	editForm(form, pickGuest(guest));
	router.back();
}

export function useSendAgain(): (guest: Guest) => Promise<void> {
	const isInFront = useIsInFront();
	const run = useKeyedAction();

	return useCallback(
		(guest) =>
			run(async (showsItself) => {
				const outcome = await sendAgain(
					guest,
					(early) => showsItself(early) || (needsAnotherType(early) && isInFront()),
				);
				if (outcome && needsAnotherType(outcome) && isInFront()) inviteGuest(guest);
				return outcome;
			}, showSent),
		[isInFront, run],
	);
}

export function useSendingAgain(guestId: string): boolean {
	return sendingAgain.useSending(guestId);
}
