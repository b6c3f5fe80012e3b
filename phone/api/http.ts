import type * as z from "zod";
import { SERVER_ADDRESS } from "@/device/server-address";
import { Problem, readProblem } from "./problem";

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

async function transfer(
	{ method, path, body, headers }: Call,
	signal: AbortSignal,
): Promise<Reply> {
	const response = await fetch(SERVER_ADDRESS + path, {
		method,
		signal,
		headers: body === undefined ? headers : { ...headers, "Content-Type": "application/json" },
		body: JSON.stringify(body),
	});
	const text = await response.text();
	return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
}

/** One request and its whole reply, within the timeout. Anything but success throws a `Problem`. */
export async function exchange(call: Call): Promise<Reply> {
	const controller = new AbortController();
	const abort = (): void => controller.abort();
	const timeout = setTimeout(abort, TIMEOUT_MS);
	call.signal?.addEventListener("abort", abort);
	if (call.signal?.aborted) abort();

	const reply = await transfer(call, controller.signal).catch(() => null);
	clearTimeout(timeout);
	call.signal?.removeEventListener("abort", abort);
	if (!reply) throw new Problem("unavailable");
	if (reply.status >= 400) throw readProblem(reply.body);
	return reply;
}

export function readBody<Body>(schema: z.ZodType<Body>, reply: Reply): Body {
	const result = schema.safeParse(reply.body);
	if (!result.success) throw new Problem("unavailable");
	return result.data;
}
