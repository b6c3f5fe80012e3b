import { type ProblemCode, type Tokens, tokensSchema } from "@guest-pass/rules";
import { randomUUID } from "expo-crypto";
import * as z from "zod";
import { deleteSecret, readSecret, writeSecret } from "@/device/secure-storage";
import { type Call, exchange, readBody, type Reply } from "./http";
import { toProblem } from "./problem";

const SIGN_IN = "sign-in";
const closedName = (id: string): string => `signed-out.${id}`;

const savedSchema = z.object({ version: z.literal(1), id: z.string(), tokens: tokensSchema });

interface Session {
	/** Stays the same through renewals, and tells this sign-in from another tab's later one. */
	id: string;
	tokens: Tokens;
	renewal?: Promise<void>;
}

let current: Session | null = null;
let reportRefusal: (reason: ProblemCode) => void = () => {};

/** Null where secure storage is empty or damaged. It throws where that cannot be opened. */
async function readSession(): Promise<Session | null> {
	const saved = await readSecret(SIGN_IN);
	try {
		return savedSchema.parse(JSON.parse(saved ?? ""));
	} catch {
		return null;
	}
}

/** Where secure storage refuses, the sign-in still lasts until the app closes. */
function saveSession({ id, tokens }: Session): Promise<void> {
	return writeSecret(SIGN_IN, JSON.stringify({ version: 1, id, tokens })).catch(() => {});
}

/** Takes up the saved sign-in, if any. `onRefused` hears when the server ends a sign-in. */
export async function resumeSession(
	onRefused: typeof reportRefusal,
): Promise<"resumed" | "none" | "locked"> {
	reportRefusal = onRefused;
	current = null;
	try {
		current = await readSession();
		return current ? "resumed" : "none";
	} catch {
		return "locked";
	}
}

export async function beginSession(tokens: Tokens): Promise<void> {
	current = { id: randomUUID(), tokens };
	await saveSession(current);
}

/** Stops using the sign-in at once, and sets its refresh token aside for `revokeSession`. */
export async function closeSession(): Promise<string | null> {
	if (!current) return null;
	const { id, tokens } = current;
	current = null;
	await writeSecret(closedName(id), tokens.refreshToken).catch(() => {
		// With nowhere to keep the token, there is only this one try.
		logOut(tokens.refreshToken).catch(() => {});
	});
	return id;
}

/** Ends a closed sign-in on the server. It is safe to repeat. */
export async function revokeSession(id: string): Promise<void> {
	const refreshToken = await readSecret(closedName(id));
	if (!refreshToken) return;
	await logOut(refreshToken);
	await deleteSecret(closedName(id));
}

function logOut(refreshToken: string): Promise<Reply> {
	return exchange({ method: "POST", path: "/auth/logout", body: { refreshToken } });
}

export function deleteSavedSession(): Promise<void> {
	return deleteSecret(SIGN_IN).catch(() => {});
}

/** Settles as `work` does, unless the sign-in has ended by then. In that case it never settles. */
function during<Result>(session: Session, work: Promise<Result>): Promise<Result> {
	return work.finally(() => (session === current ? undefined : new Promise(() => {})));
}

async function renew(session: Session): Promise<void> {
	// Another tab may have moved on a generation, and an overtaken token would end the sign-in.
	const saved = await during(
		session,
		readSession().catch(() => null),
	);
	const { refreshToken } = (saved?.id === session.id ? saved : session).tokens;
	try {
		const call: Call = { method: "POST", path: "/auth/refresh", body: { refreshToken } };
		session.tokens = readBody(tokensSchema, await during(session, exchange(call)));
		await saveSession(session);
	} catch (error) {
		const { code } = toProblem(error);
		if (code === "unauthorized" || code === "account_inactive") reportRefusal(code);
		throw error;
	} finally {
		session.renewal = undefined;
	}
}

function withToken(call: Call, { accessToken }: Tokens): Promise<Reply> {
	return exchange({
		...call,
		headers: { ...call.headers, Authorization: `Bearer ${accessToken}` },
	});
}

/**
 * A request as the signed-in resident. Requests that meet an expired token share one renewal.
 * A reply that comes after signing out is dropped, so no caller can leak it to the next account.
 */
export async function request(call: Call): Promise<Reply> {
	const session = current;
	if (!session) return new Promise(() => {});

	const { tokens } = session;
	try {
		return await during(session, withToken(call, tokens));
	} catch (error) {
		if (toProblem(error).code !== "unauthorized") throw error;
	}
	if (session.tokens === tokens) await during(session, (session.renewal ??= renew(session)));
	return during(session, withToken(call, session.tokens));
}
