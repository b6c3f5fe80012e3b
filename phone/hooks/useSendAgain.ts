import type { Guest } from "@guest-pass/rules";
import { router } from "expo-router";
import { useCallback } from "react";
import type { ActionResult } from "@/stores/actions/record";
import { draft, topmostForm } from "@/stores/draft/draft";
import { pickGuest } from "@/stores/draft/edits";
import { editForm } from "@/stores/draft/sending";
import { needsAnotherType, sendAgain, sendingAgain } from "@/stores/guests/send-again";
import { openForm, openResult, showSent, useIsInFront, useKeyedAction } from "./navigation";

/** Opens a form for this guest, or puts them into the form from which Past guests was opened. */
export function inviteGuest(guest: Guest): void {
	const form = topmostForm();
	if (!form) return openForm({ purpose: "guest", id: guest.id });
	editForm(form, pickGuest(guest));
	router.back();
}

/** Only the draft is a tap away once it closes, so any other form stays open beneath the pass. */
function show(result: ActionResult): void {
	const form = topmostForm();
	if (form && form !== draft) openResult(result);
	else showSent(result);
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
			}, show),
		[isInFront, run],
	);
}

export function useSendingAgain(guestId: string): boolean {
	return sendingAgain.useSending(guestId);
}
