import {
	type Locale,
	type Me,
	meSchema,
	type PassType,
	passTypeSchema,
	type Tokens,
	tokensSchema,
} from "@guest-pass/rules";
import { exchange, readBody } from "./http";
import { request } from "./session";

const passTypesSchema = passTypeSchema.array();

export async function logIn(body: { email: string; password: string }): Promise<Tokens> {
	return readBody(tokensSchema, await exchange({ method: "POST", path: "/auth/login", body }));
}

export async function setPassword(body: { token: string; password: string }): Promise<Tokens> {
	const reply = await exchange({ method: "POST", path: "/auth/set-password", body });
	return readBody(tokensSchema, reply);
}

export async function askForPasswordLink(body: { email: string }): Promise<void> {
	await exchange({ method: "POST", path: "/auth/forgot-password", body });
}

export async function fetchMe(): Promise<Me> {
	return readBody(meSchema, await request({ path: "/me" }));
}

export async function saveLocale(locale: Locale): Promise<void> {
	await request({ method: "PATCH", path: "/me", body: { locale } });
}

export async function fetchPassTypes(): Promise<PassType[]> {
	return readBody(passTypesSchema, await request({ path: "/pass-types" }));
}

export async function requestDeletion(): Promise<void> {
	await request({ method: "POST", path: "/deletion-requests" });
}
