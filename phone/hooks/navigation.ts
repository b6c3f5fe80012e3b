import { type Href, router, useNavigationContainerRef, useRoute } from "expo-router";
import { useCallback, useEffect, useRef } from "react";
import { outcomeHaptic } from "@/device/haptics";
import type { Outcome } from "@/stores/actions/keyed";
import type { ActionResult } from "@/stores/actions/record";
import { useSignIn } from "@/stores/session/sign-in";

/** What a form other than the blank one is opened for. `id` is the guest's, the pass's or the party's. */
export type FormPurpose = {
	purpose: "guest" | "sameGuest" | "sameDates" | "change" | "addGuests" | "changeParty";
	id: string;
};

export function goHome(): void {
	router.dismissTo("/");
}

export function goBack(): void {
	if (router.canGoBack()) router.back();
	else router.replace(useSignIn.getState().phase === "in" ? "/" : "/sign-in");
}

export function openPass(id: string): void {
	router.navigate({ pathname: "/pass/[id]", params: { id } });
}

export function openForm(params: FormPurpose): void {
	router.navigate({ pathname: "/new-pass", params });
}

function screenOf({ passId, partyId }: ActionResult, params: { sent?: "yes" } = {}): Href {
	if (partyId) return { pathname: "/party/[id]", params: { id: partyId } };
	return { pathname: "/pass/[id]", params: { id: passId, ...params } };
}

export function openResult(result: ActionResult): void {
	router.navigate(screenOf(result));
}

/** Goes back to the pass or party that has been changed. */
export function returnToResult(result: ActionResult): void {
	router.dismissTo(screenOf(result));
}

/** Shows what has just been sent, with only Home behind it. */
export function showSent(result: ActionResult): void {
	if (router.canDismiss()) router.dismissAll();
	router.push(screenOf(result, { sent: "yes" }));
}

/** Gives a function that says whether the screen is in front. Navigating redraws nothing for it. */
export function useIsInFront(): () => boolean {
	const container = useNavigationContainerRef();
	const { key } = useRoute();
	return useCallback(() => {
		const current = container.getCurrentRoute() as { key: string } | undefined;
		return current?.key === key;
	}, [container, key]);
}

type Start = (showsItself: (outcome: Outcome) => boolean) => Promise<Outcome | null>;

/**
 * Runs a keyed action from this screen, and has `show` go on to its result if the resident is still
 * here. Any other outcome is left to be told on whichever screen they are on.
 */
export function useKeyedAction(): (
	start: Start,
	show?: (result: ActionResult) => void,
) => Promise<void> {
	const isInFront = useIsInFront();
	const container = useNavigationContainerRef();
	// The router acts a moment after it is asked, and the control is live again meanwhile.
	const leaving = useRef(false);
	useEffect(
		() => container.addListener("state", () => (leaving.current &&= isInFront())),
		[container, isInFront],
	);
	return useCallback(
		async (start, show) => {
			// The second tap of a double tap can come after a quick reply.
			if (!isInFront() || leaving.current) return;
			const outcome = await start(({ result }) => result !== undefined && isInFront());
			if (outcome) outcomeHaptic(!outcome.problem);
			if (!outcome?.result || !show || !isInFront()) return;
			leaving.current = true;
			show(outcome.result);
		},
		[isInFront],
	);
}
