import isEqual from "fast-deep-equal";
import * as z from "zod";
import { SERVER_ADDRESS } from "@/device/server-address";
import { Problem, readProblem, toProblem } from "./problem";

const TIMEOUT_MS = 15_000;

export interface Call {
	method?: "GET" | "POST" | "PATCH" | "DELETE";
	path: string;
	body?: unknown;
	headers?: Record<string, string>;
	signal?: AbortSignal;
}

export interface Reply {
	status: number;
	headers: Headers;
	body: unknown;
}

/** Null if the connection fails, or what answers is not JSON and so not our server. */
async function transfer(url: string, init: RequestInit): Promise<Reply | null> {
	try {
		const response = await fetch(url, init);
		const text = await response.text();
		return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
	} catch {
		return null;
	}
}

/** One request and its whole reply, within the timeout. Anything but success throws a `Problem`. */
export async function exchange(call: Call): Promise<Reply> {
	const { method, path, headers } = call;
	const body = JSON.stringify(call.body);
	const controller = new AbortController();
	const abort = (): void => controller.abort();
	const timeout = setTimeout(abort, TIMEOUT_MS);
	call.signal?.addEventListener("abort", abort);
	if (call.signal?.aborted) abort();

	const reply = await transfer(SERVER_ADDRESS + path, {
		method,
		signal: controller.signal,
		headers: body === undefined ? headers : { ...headers, "Content-Type": "application/json" },
		body,
	});
	clearTimeout(timeout);
	call.signal?.removeEventListener("abort", abort);
	if (!reply) throw new Problem("unavailable");
	if (reply.status >= 400) throw readProblem(reply.body, reply.headers);
	return reply;
}

/** A body that the app cannot read is a fault of ours, and not of the connection. */
export function readBody<Body>(schema: z.ZodType<Body>, reply: Pick<Reply, "body">): Body {
	const result = schema.safeParse(reply.body);
	if (!result.success) throw toProblem(result.error);
	return result.data;
}

const listSchema = z.array(z.custom<{ id?: string } | null>());

/** Reads a long list of which little has changed. An item that equals its known copy stays that. */
export function readList<Item extends { id: string }>(
	schema: z.ZodType<Item>,
	reply: Reply,
	known: readonly Item[],
): Item[] {
	const byId = new Map<unknown, Item>(known.map((item) => [item.id, item]));
	return readBody(listSchema, reply).map((body) => {
		const copy = byId.get(body?.id);
		return copy && isEqual(body, copy) ? copy : readBody(schema, { body });
	});
}
