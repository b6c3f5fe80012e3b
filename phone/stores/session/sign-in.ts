import type { ProblemCode, Tokens } from "@guest-pass/rules";
import { create } from "zustand";
import * as api from "@/api/accounts";
import { beginSession, endSession, resumeSession } from "@/api/session";
import { eraseResidentStores, loadSavedStores } from "@/stores/persistence/saved-store";

interface SignIn {
	phase: "loading" | "out" | "in";
	/** Why the server ended the last sign-in, if it did. */
	refusal: ProblemCode | null;
}

export const useSignIn = create<SignIn>(() => ({ phase: "loading", refusal: null }));

/** Reads what the phone has saved. It makes no request. */
export async function resume(): Promise<void> {
	const [session] = await Promise.all([resumeSession(signOut), loadSavedStores()]);
	// A keychain that is locked now may open at the next launch, so what is saved must stay.
	if (session === "none") await eraseResidentStores();
	useSignIn.setState({ phase: session === "resumed" ? "in" : "out", refusal: null });
}

export async function signOut(refusal: ProblemCode | null = null): Promise<void> {
	const ended = endSession();
	useSignIn.setState({ phase: "out", refusal });
	await Promise.all([ended, eraseResidentStores()]);
}

async function enter(tokens: Tokens): Promise<void> {
	// A mailed link can be opened while someone else is signed in.
	await signOut();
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

export { askForPasswordLink } from "@/api/accounts";
