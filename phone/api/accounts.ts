import {
	deletionRequestSchema,
	forgotPasswordReplySchema,
	type LinkCheck,
	linkCheckSchema,
	type MeChanges,
	meSchema,
	type PassType,
	passTypeSchema,
	type Tokens,
	tokensSchema,
} from "@guest-pass/rules";
import * as z from "zod";
import { readSecret, writeSecret } from "@/device/secure-storage";
import { exchange, readBody } from "./http";
import { request } from "./session";

/** The secret that tells the server that this device has signed in before. */
const DEVICE_TOKEN = "device";

const { resident } = meSchema.shape;
const openRequestSchema = deletionRequestSchema.omit({ status: true });

/** `GET /me` as the app reads it: a newer server's languages and statuses do it no harm. */
export const accountSchema = meSchema.extend({
	resident: resident
		.omit({ status: true })
		.extend({ locale: resident.shape.locale.nullable().catch(null) }),
	deletionRequest: openRequestSchema.nullable().default(null),
});
export type Account = z.infer<typeof accountSchema>;

async function obtainTokens(path: string, fields: object): Promise<Tokens> {
	const known = await readSecret(DEVICE_TOKEN).catch(() => null);
	const body = { ...fields, deviceToken: known ?? undefined };
	const reply = await exchange({ method: "POST", path, body });
	const { deviceToken, ...tokens } = readBody(tokensSchema, reply);
	if (deviceToken) await writeSecret(DEVICE_TOKEN, deviceToken).catch(() => {});
	return tokens;
}

export function logIn(credentials: { email: string; password: string }): Promise<Tokens> {
	return obtainTokens("/auth/login", credentials);
}

export function setPassword(choice: { token: string; password: string }): Promise<Tokens> {
	return obtainTokens("/auth/set-password", choice);
}

export async function checkLink(token: string): Promise<LinkCheck> {
	const reply = await exchange({ method: "POST", path: "/auth/check-link", body: { token } });
	return readBody(linkCheckSchema, reply);
}

/** Says whether the server can mail the link. One from the first release sends no body. */
export async function askForPasswordLink(email: string): Promise<boolean> {
	const reply = await exchange({ method: "POST", path: "/auth/forgot-password", body: { email } });
	return !reply.body || readBody(forgotPasswordReplySchema, reply).canMail;
}

export async function fetchMe(): Promise<Account> {
	return readBody(accountSchema, await request({ path: "/me" }));
}

export async function changeMe(body: MeChanges): Promise<void> {
	await request({ method: "PATCH", path: "/me", body });
}

export async function fetchPassTypes(): Promise<PassType[]> {
	return readBody(z.array(passTypeSchema), await request({ path: "/pass-types" }));
}

export async function requestDeletion(): Promise<Account["deletionRequest"]> {
	return readBody(openRequestSchema, await request({ method: "POST", path: "/deletion-requests" }));
}

export async function withdrawDeletionRequest(): Promise<void> {
	await request({ method: "DELETE", path: "/deletion-requests" });
}
