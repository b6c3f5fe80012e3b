import type { ProblemCode, Tokens } from "@guest-pass/rules";
import AsyncStorage from "@react-native-async-storage/async-storage";
import * as z from "zod";
import { create } from "zustand";
import * as api from "@/api/accounts";
import {
	beginSession,
	closeSession,
	deleteSavedSession,
	resumeSession,
	revokeSession,
} from "@/api/session";
import { flushRetriedActions, retriedAction } from "@/stores/actions/retried";
import { eraseResidentStores, loadSavedStores } from "@/stores/persistence/saved-store";
import { useAppState } from "./app-state";
import { usePreferences } from "./preferences";

interface SignIn {
	phase: "loading" | "out" | "in";
	/** Why the server ended the last sign-in, if it did. */
	refusal: ProblemCode | null;
	/** The email that the next sign-in or Forgot password screen opens with. */
	email: string;
}

export const useSignIn = create<SignIn>(() => ({ phase: "loading", refusal: null, email: "" }));

const revocation = retriedAction({
	kind: "sign-out",
	input: z.object({ sessionId: z.string() }),
	subject: ({ sessionId }) => sessionId,
	perform: ({ sessionId }) => revokeSession(sessionId),
	describeFailure: (_input, t) => t("signOut.notEnded"),
	outlastsSignOut: true,
});

/** Every launch of every release saves something, and unlike the keychain that goes with the app. */
function isNewInstall(): Promise<boolean> {
	return AsyncStorage.getAllKeys().then(
		(keys) => keys.length === 0,
		() => false,
	);
}

/** Reads what the phone has saved. It makes no request. */
export async function resume(): Promise<void> {
	if (await isNewInstall()) await deleteSavedSession();
	const [session] = await Promise.all([resumeSession(signOut), loadSavedStores()]);
	// A keychain that is locked now may open at the next launch, so what is saved must stay.
	if (session === "none") await eraseResidentStores();
	useSignIn.setState({ phase: session === "resumed" ? "in" : "out", refusal: null });
}

/** Works offline too: the server is told as soon as it can be. */
export async function signOut(refusal: ProblemCode | null = null): Promise<void> {
	const closed = closeSession();
	useSignIn.setState({ phase: "out", refusal, email: "" });
	await eraseResidentStores();
	const sessionId = await closed;
	if (!sessionId) return;
	await revocation.start({ sessionId });
	await deleteSavedSession();
}

/** Whether the server answers and has all that was done here, so that signing out loses nothing. */
export async function isSafeToSignOut(): Promise<boolean> {
	if (!useAppState.getState().online) return false;
	return Promise.all([flushRetriedActions(), api.fetchMe()]).then(
		([flushed]) => flushed,
		() => false,
	);
}

async function enter(tokens: Tokens): Promise<void> {
	// A mailed link can be opened while someone else is signed in.
	if (useSignIn.getState().phase === "in") await flushRetriedActions();
	await signOut();
	usePreferences.setState({ localeUnsent: false });
	await beginSession(tokens);
	useSignIn.setState({ phase: "in" });
}

export async function signIn(credentials: { email: string; password: string }): Promise<void> {
	useSignIn.setState({ refusal: null });
	await enter(await api.logIn(credentials));
}

export async function setPassword(choice: { token: string; password: string }): Promise<void> {
	await enter(await api.setPassword(choice));
}
