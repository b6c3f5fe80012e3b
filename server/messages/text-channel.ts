import { Webhook } from "standardwebhooks";
import { type Clock, SECOND_MS } from "../core/clock";
import { type Channel, type Text, Undeliverable } from "../core/context";
import { TryLater } from "./delivery";

function isPassing(status: number): boolean {
	return status === 408 || status === 429 || status >= 500;
}

/** `Retry-After` is a number of seconds or a date. Anything else asks for no wait. */
function requestedWaitMs(retryAfter: string, nowMs: number): number {
	if (/^\d+$/.test(retryAfter)) return Number(retryAfter) * SECOND_MS;
	return Math.max(Date.parse(retryAfter) - nowMs, 0) || 0;
}

/** Posts each text to the gate platform's texting channel, signed as Standard Webhooks. */
export function createTextChannel(url: string, secret: string, clock: Clock): Channel<Text> {
	const signer = new Webhook(secret);
	return async ({ id, to, body }, giveUp) => {
		const payload = JSON.stringify({ to, body });
		const sentAt = new Date(clock());
		const response = await fetch(url, {
			method: "POST",
			headers: {
				"content-type": "application/json",
				"webhook-id": id,
				"webhook-timestamp": String(Math.floor(sentAt.getTime() / 1000)),
				"webhook-signature": signer.sign(id, sentAt, payload),
			},
			body: payload,
			// Following a redirect would hand a code to an address that the operator never named.
			redirect: "manual",
			signal: giveUp,
		});
		await response.body?.cancel();
		if (response.ok) return;
		const cause = `The texting channel answered ${response.status}.`;
		if (!isPassing(response.status)) throw new Undeliverable(cause);
		throw new TryLater(cause, requestedWaitMs(response.headers.get("retry-after") ?? "", clock()));
	};
}
