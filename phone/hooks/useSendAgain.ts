import type { Guest } from "@guest-pass/rules";
import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { startFromGuest } from "@/stores/draft/draft";
import { sendAgain, useResending } from "@/stores/guests/send-again";
import { openForm, useIsInFront, useShowSent } from "./navigation";

export function inviteGuest(guest: Guest): void {
	startFromGuest(guest);
	openForm();
}

function forgetFailureOnLeaving(): () => void {
	return () => useResending.setState({ failure: null });
}

export function useSendAgain(): (guest: Guest) => Promise<void> {
	const isInFront = useIsInFront();
	const showSent = useShowSent();
	useFocusEffect(forgetFailureOnLeaving);

	return useCallback(
		async (guest) => {
			// The second tap of a double tap can come after a quick reply has opened the pass.
			if (!isInFront()) return;
			const result = await sendAgain(guest);
			if (result !== "retired") return result ? showSent(result, "earlier") : undefined;
			if (isInFront()) inviteGuest(guest);
		},
		[isInFront, showSent],
	);
}
