import { Webhook } from "standardwebhooks";
import type { Clock } from "../core/clock";
import { type Channel, type Text, Undeliverable } from "../core/context";

function isPassing(status: number): boolean {
	return status === 408 || status === 429 || status >= 500;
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
		const Failure = isPassing(response.status) ? Error : Undeliverable;
		throw new Failure(`The texting channel answered ${response.status}.`);
	};
}
