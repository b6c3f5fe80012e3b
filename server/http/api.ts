import { cleanName } from "@guest-pass/rules";
import type {
	FastifyBaseLogger,
	FastifyInstance,
	FastifyReply,
	FastifyRequest,
	RawReplyDefaultExpression,
	RawRequestDefaultExpression,
	RawServerDefault,
} from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import * as z from "zod";
import type { Caller } from "../core/context";
import type { Page } from "../db/paging";

/** Who may use a route. The office may also do what the gate does. */
export type Access = "anyone" | "resident" | "gate" | "office";

declare module "fastify" {
	interface FastifyContextConfig {
		/** Every route states this, or the server does not start. */
		access?: Access;
	}
	interface FastifyRequest {
		/** Set before the handler runs, on every route that is not open to anyone. */
		caller: Caller;
	}
}

export type Api = FastifyInstance<
	RawServerDefault,
	RawRequestDefaultExpression,
	RawReplyDefaultExpression,
	FastifyBaseLogger,
	ZodTypeProvider
>;

/** Text from an address, cleared of what a database cannot hold. Cleaning is costly, so it is second. */
export const addressText = z.string().max(255, { abort: true }).overwrite(cleanName);

export const idParams = z.object({ id: addressText });

export const noContent = z.undefined().describe("No content");

export const flag = z.stringbool().default(false);

export const searchQuery = z.object({ q: addressText.max(200).optional() });

export const pageQuery = z.object({
	after: z
		.string()
		.overwrite((cursor) => cursor.replaceAll("\0", ""))
		.optional()
		.describe("Taken from the Link header of the page before"),
	limit: z.coerce.number().int().min(1).max(200).default(50),
});

export const idempotencyHeader = z.object({
	"idempotency-key": z.string().min(1).max(255).optional(),
});

/** The address of the page after this one, without an origin. */
export function nextPagePath(request: FastifyRequest, next: string): string {
	const url = new URL(request.url, "http://origin.invalid");
	url.searchParams.set("after", next);
	return url.pathname + url.search;
}

/** Gives a page's items, and names the next page in a Link header. */
export function linkNext<Item>(reply: FastifyReply, publicUrl: string, page: Page<Item>): Item[] {
	if (page.next) {
		reply.header("link", `<${publicUrl}${nextPagePath(reply.request, page.next)}>; rel="next"`);
	}
	return page.items;
}
