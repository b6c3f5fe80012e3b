import { Redirect } from "expo-router";
import type { ReactNode } from "react";
import { useSignIn } from "@/stores/session/sign-in";

export default function NotFound(): ReactNode {
	const signedIn = useSignIn(({ phase }) => phase === "in");
	return <Redirect href={signedIn ? "/" : "/sign-in"} />;
}
