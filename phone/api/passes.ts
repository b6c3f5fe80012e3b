import { readBody, readList } from "./http";
import { type Party, partyReply, type Pass, passesReply, passReply } from "./replies";
import { request } from "./session";

function pathOf(id: string): string {
	return `/passes/${encodeURIComponent(id)}`;
}

function partyPathOf(id: string): string {
	return `/parties/${encodeURIComponent(id)}`;
}

export interface HomeList {
	passes: Pass[];
	etag: string | null;
	/** Changes when the account, its saved guests or its community do. An older server sends none. */
	revisions: string | null;
}

/** Given the list that the app has, the server holds this request until it changes, or for 10 s. */
export async function fetchHomeList(
	known: HomeList | null,
	signal: AbortSignal,
): Promise<HomeList> {
	const reply = await request({
		path: "/passes?upcoming=true&notices=true&revisions=true",
		headers: known?.etag ? { "If-None-Match": known.etag, Prefer: "wait=10" } : {},
		signal,
	});
	if (known && reply.status === 304) return known;
	return {
		passes: readList(passReply, reply, known?.passes ?? []),
		etag: reply.headers.get("ETag"),
		revisions: reply.headers.get("Revisions"),
	};
}

export interface PassPage {
	passes: Pass[];
	/** The query that asks for the next page, or null after the last. */
	next: string | null;
}

export async function fetchPassPage(query: string): Promise<PassPage> {
	const reply = await request({ path: `/passes${query}` });
	// Only the link's query is used, so the token goes to no address but the app's own server.
	const next = reply.headers.get("Link")?.match(/(\?[^>]*)>;\s*rel="next"/)?.[1] ?? null;
	return { passes: readBody(passesReply, reply), next };
}

export async function fetchPass(id: string): Promise<Pass> {
	return readBody(passReply, await request({ path: pathOf(id) }));
}

export async function fetchParty(id: string): Promise<Party> {
	return readBody(partyReply, await request({ path: partyPathOf(id) }));
}

export type SeenPass = Pick<Pass, "id" | "version">;

export async function dismissNotice({ id, version }: SeenPass): Promise<void> {
	await request({ method: "POST", path: `${pathOf(id)}/dismiss`, body: { version } });
}

export async function dismissPartyNotices(id: string, passes: SeenPass[]): Promise<void> {
	await request({ method: "POST", path: `${partyPathOf(id)}/dismiss`, body: { passes } });
}

export async function dismissRenewal(id: string): Promise<void> {
	await request({ method: "POST", path: `${pathOf(id)}/dismiss`, body: { renewal: true } });
}
