import { type Guest, type Pass, type PassRequest, passSchema } from "@guest-pass/rules";
import { type Call, readBody } from "./http";
import { request } from "./session";

const passesSchema = passSchema.array();

function pathOf(id: string): string {
	return `/passes/${encodeURIComponent(id)}`;
}

async function requestPass(call: Call): Promise<Pass> {
	return readBody(passSchema, await request(call));
}

export interface HomeList {
	passes: Pass[];
	etag: string | null;
}

/** Given the list that the app has, the server holds this request until it changes, or for 10 s. */
export async function fetchHomeList(
	known: HomeList | null,
	signal: AbortSignal,
): Promise<HomeList> {
	const reply = await request({
		path: "/passes?upcoming=true&notices=true",
		headers: known?.etag ? { "If-None-Match": known.etag, Prefer: "wait=10" } : {},
		signal,
	});
	if (known && reply.status === 304) return known;
	return { passes: readBody(passesSchema, reply), etag: reply.headers.get("ETag") };
}

/** `next` is the query that asks for the next page, or null after the last. */
export async function fetchPassPage(
	query: string,
): Promise<{ items: Pass[]; next: string | null }> {
	const reply = await request({ path: `/passes${query}` });
	// Only the link's query is used, so the token goes to no address but the app's own server.
	const next = reply.headers.get("Link")?.match(/(\?[^>]*)>;\s*rel="next"/)?.[1] ?? null;
	return { items: readBody(passesSchema, reply), next };
}

export function fetchPass(id: string): Promise<Pass> {
	return requestPass({ path: pathOf(id) });
}

export function createPass(body: PassRequest, key: string): Promise<Pass> {
	return requestPass({
		method: "POST",
		path: "/passes",
		body,
		headers: { "Idempotency-Key": key },
	});
}

/** The server refuses if the guest's mobile is no longer the one that the resident was shown. */
export function sendAgain({ id, mobile }: Guest, key: string): Promise<Pass> {
	return requestPass({
		method: "POST",
		path: `/guests/${encodeURIComponent(id)}/send-again`,
		body: { mobile },
		headers: { "Idempotency-Key": key },
	});
}

export function cancelPass(id: string): Promise<Pass> {
	return requestPass({ method: "POST", path: `${pathOf(id)}/cancel` });
}

export function textPass(id: string): Promise<Pass> {
	return requestPass({ method: "POST", path: `${pathOf(id)}/text` });
}

export async function dismissNotice(id: string): Promise<void> {
	await request({ method: "POST", path: `${pathOf(id)}/dismiss` });
}
