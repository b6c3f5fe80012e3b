import type { FastifyReply } from "fastify";
import { authenticate, bearerToken } from "../accounts/authenticate";
import { SECOND_MS } from "../core/clock";
import type { Caller, Context } from "../core/context";
import { digest } from "../core/secrets";
import { listUpcoming } from "./resident";

const LONGEST_WAIT_SECONDS = 10;

interface ListOptions {
	notices: boolean;
	revisions: boolean;
}

interface Watch {
	/** Waits, and tells whether there is reason to look again. */
	changed(): Promise<boolean>;
	end(): void;
}

function preferredWaitMs(prefer: string | string[] = ""): number {
	const seconds = /\bwait\s*=\s*"?(\d+)/i.exec(String(prefer))?.[1] ?? 0;
	return Math.min(Number(seconds), LONGEST_WAIT_SECONDS) * SECOND_MS;
}

async function sendIfNew(
	context: Context,
	reply: FastifyReply,
	caller: Caller,
	{ notices, revisions }: ListOptions,
): Promise<boolean> {
	const body = reply.serialize(await listUpcoming(context, caller, notices)) as string;
	const counts = revisions
		? `account=${caller.account.revision}, community=${caller.community.revision}`
		: "";
	if (revisions) reply.header("revisions", counts);
	const etag = `"${digest(body + counts)}"`;
	reply.header("etag", etag);
	if (reply.request.headers["if-none-match"]?.includes(etag)) return false;
	reply.type("application/json; charset=utf-8").send(body);
	return true;
}

/** Wakes on a signal for any of the topics, and ends when the time is up or the client leaves. */
function watch(
	{ db, stopping }: Context,
	reply: FastifyReply,
	topics: string[],
	waitMs: number,
): Watch {
	let signalled = false;
	let ended = false;
	let wake = (): void => {};
	const stops = topics.map((topic) =>
		db.signals.listen(topic, () => {
			signalled = true;
			wake();
		}),
	);
	const end = (): void => {
		ended = true;
		clearTimeout(timer);
		stops.forEach((stop) => stop());
		wake();
	};
	const timer = setTimeout(end, waitMs);
	reply.raw.once("close", end);
	return {
		end,
		async changed() {
			if (!signalled && !ended && !stopping.aborted)
				await new Promise<void>((resolve) => (wake = resolve));
			const worthALook = signalled && !ended && !stopping.aborted;
			signalled = false;
			return worthALook;
		},
	};
}

/**
 * Answers with the upcoming list, or with 304 if the client has it. A client that offers to wait is
 * held until the list changes. While held, it costs a timer and a listener, and no connection.
 */
export async function sendUpcoming(
	context: Context,
	reply: FastifyReply,
	options: ListOptions,
): Promise<FastifyReply> {
	const { request } = reply;
	const { account, community } = request.caller;
	const waitMs = request.headers["if-none-match"] ? preferredWaitMs(request.headers.prefer) : 0;

	// The watch starts before the first read, so that no change can fall between the two.
	const watcher = waitMs > 0 ? watch(context, reply, [account.id, community.id], waitMs) : null;
	try {
		const readCaller = (): Promise<Caller> =>
			authenticate(context, bearerToken(request), "resident");
		// The request's own caller, with its revisions, was read before the watch began.
		let caller = watcher && options.revisions ? await readCaller() : request.caller;
		for (;;) {
			if (await sendIfNew(context, reply, caller, options)) return reply;
			if (!(await watcher?.changed())) return reply.code(304).send();
			caller = await readCaller();
		}
	} finally {
		watcher?.end();
	}
}
