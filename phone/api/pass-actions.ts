// The requests that make or change passes. Each takes an idempotency key, and gives the passes.
import {
	type Allowance,
	allowanceSchema,
	type PartyChange,
	type PartyGuest,
	type PartyRequest,
	type PassChange,
	type PassRequest,
} from "@guest-pass/rules";
import * as z from "zod";
import { type Call, readBody } from "./http";
import { type Pass, passesReply, passReply } from "./replies";
import { request } from "./session";

const onePass = passReply.transform((pass) => [pass]);
const manyPasses = z.object({ passes: passesReply }).transform(({ passes }) => passes);

async function write(reply: z.ZodType<Pass[]>, key: string, call: Call): Promise<Pass[]> {
	const headers = { "Idempotency-Key": key };
	return readBody(reply, await request({ method: "POST", headers, ...call }));
}

const passPath = (id: string): string => `/passes/${encodeURIComponent(id)}`;
const partyPath = (id: string): string => `/parties/${encodeURIComponent(id)}`;

export function createPass(body: PassRequest, key: string): Promise<Pass[]> {
	return write(onePass, key, { path: "/passes", body });
}

/** The server refuses if the guest's mobile is no longer the one that the resident was shown. */
export function sendAgain(guestId: string, mobile: string | null, key: string): Promise<Pass[]> {
	const path = `/guests/${encodeURIComponent(guestId)}/send-again`;
	return write(onePass, key, { path, body: { mobile } });
}

export function changePass(id: string, body: PassChange, key: string): Promise<Pass[]> {
	return write(onePass, key, { method: "PATCH", path: passPath(id), body });
}

export function cancelPass(id: string, key: string): Promise<Pass[]> {
	return write(onePass, key, { path: `${passPath(id)}/cancel` });
}

export function textPass(id: string, key: string): Promise<Pass[]> {
	return write(onePass, key, { path: `${passPath(id)}/text` });
}

export function createParty(body: PartyRequest, key: string): Promise<Pass[]> {
	return write(manyPasses, key, { path: "/parties", body });
}

export function addGuests(id: string, guests: PartyGuest[], key: string): Promise<Pass[]> {
	return write(manyPasses, key, { path: `${partyPath(id)}/guests`, body: { guests } });
}

export function changeParty(id: string, body: PartyChange, key: string): Promise<Pass[]> {
	return write(manyPasses, key, { method: "PATCH", path: partyPath(id), body });
}

export function cancelParty(id: string, key: string): Promise<Pass[]> {
	return write(manyPasses, key, { path: `${partyPath(id)}/cancel` });
}

/** The passes that a key made or changed. If there are none, the server voids the key. */
export async function settleKey(key: string): Promise<Pass[]> {
	const reply = await request({ method: "POST", path: "/keys/settle", body: { key } });
	return readBody(manyPasses, reply);
}

export async function fetchAllowance(): Promise<Allowance> {
	return readBody(allowanceSchema, await request({ path: "/allowance" }));
}
