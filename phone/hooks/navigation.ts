import { router, useNavigation } from "expo-router";
import { useCallback, useEffect, useRef } from "react";
import { outcomeHaptic } from "@/device/haptics";
import type { ActionResult } from "@/stores/actions/record";
import type { Sent } from "@/stores/draft/sending";
import { useSignIn } from "@/stores/session/sign-in";

/** How Pass Detail was reached, when it was by sending. */
export type Outcome = "sent" | "earlier" | "edited";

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

export function openResult({ passId, partyId }: ActionResult): void {
	if (partyId) router.navigate({ pathname: "/party/[id]", params: { id: partyId } });
	else openPass(passId);
}

/** Opens the form directly above Home, whatever was open. There is only ever one form. */
export function openForm(): void {
	if (router.canDismiss()) router.dismissAll();
	router.push("/new-pass");
}

/** Gives a function that says whether the screen is in front. It stays the same as the screen opens. */
export function useIsInFront(): () => boolean {
	const navigation = useNavigation();
	const latest = useRef(navigation);
	useEffect(() => {
		latest.current = navigation;
	}, [navigation]);
	return useCallback(() => latest.current.isFocused(), []);
}

/** Shows a pass that was just sent, with Home behind it, unless the resident has moved on. */
export function useShowSent(): (sent: Sent, ifEarlier: Outcome) => void {
	const isInFront = useIsInFront();
	return useCallback(
		({ pass, earlier }, ifEarlier) => {
			outcomeHaptic(!earlier);
			if (!isInFront()) return;
			if (router.canDismiss()) router.dismissAll();
			const outcome = earlier ? ifEarlier : "sent";
			router.push({ pathname: "/pass/[id]", params: { id: pass.id, outcome } });
		},
		[isInFront],
	);
}
