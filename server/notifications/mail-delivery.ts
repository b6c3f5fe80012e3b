import { DAY_MS } from "@guest-pass/rules";
import { MINUTE_MS } from "../core/clock";
import type { Context, Mail } from "../core/context";
import type { MessageKind, OutboxRow } from "../db/tables";
import type { Delivery, SendResult } from "../messages/delivery";

/** The mail, or else why none goes now. */
export type Composed = Omit<Mail, "id"> | Exclude<SendResult, "sent">;

export function mailDelivery<Kind extends MessageKind>(
	kind: Kind,
	compose: (context: Context, message: OutboxRow<Kind>) => Promise<Composed>,
): Delivery<Kind> {
	return {
		kind,
		atOnce: 3,
		// RFC 5321 gives a server this long to accept a message. Hanging up sooner sends it twice.
		timeoutMs: 10 * MINUTE_MS,
		retryForMs: DAY_MS,
		longestPauseMs: 5 * MINUTE_MS,
		async send(context, message, giveUp) {
			if (!context.channels.mail) throw new Error("No mail server is set.");
			const composed = await compose(context, message);
			if (composed === "dropped" || "notBeforeMs" in composed) return composed;
			await context.channels.mail({ ...composed }, giveUp);
			return "sent";
		},
	};
}
