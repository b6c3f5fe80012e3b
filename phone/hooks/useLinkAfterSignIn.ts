import { useLinkingURL } from "expo-linking";
import { type Href, router } from "expo-router";
import { useEffect, useRef } from "react";
import { useSignIn } from "@/stores/session/sign-in";

const MAILED_TARGET = /\/(pass|party)\/[\w-]+(?=$|[?#])/;

/** Opens the pass or party that a link led to, if the resident had to sign in first. */
export function useLinkAfterSignIn(): void {
	const url = useLinkingURL();
	const { phase, refusal } = useSignIn();
	const target = useRef<string>(undefined);
	const lastPhase = useRef(phase);

	useEffect(() => {
		target.current = url?.match(MAILED_TARGET)?.[0];
	}, [url]);

	useEffect(() => {
		const signedIn = lastPhase.current === "out" && phase === "in";
		const choseToSignOut = lastPhase.current === "in" && phase === "out" && !refusal;
		lastPhase.current = phase;
		if (signedIn && target.current) router.push(target.current as Href);
		if (signedIn || choseToSignOut) target.current = undefined;
	}, [phase, refusal]);
}
