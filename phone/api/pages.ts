import type * as z from "zod";
import { readBody } from "./http";
import { request } from "./session";

export interface Page<Item> {
	items: Item[];
	/** The query that asks for the next page, or null after the last. */
	next: string | null;
}

export async function fetchPage<Item>(
	schema: z.ZodType<Item[]>,
	path: string,
	query: string,
): Promise<Page<Item>> {
	const reply = await request({ path: path + query });
	// Only the link's query is used, so the token goes to no address but the app's own server.
	const next = reply.headers.get("Link")?.match(/(\?[^>]*)>;\s*rel="next"/)?.[1] ?? null;
	return { items: readBody(schema, reply), next };
}
