import { DAY_MS } from "@guest-pass/rules";
import { MINUTE_MS } from "../core/clock";
import type { Caller, Context, Mail } from "../core/context";
import type { Sql } from "../db/engine";
import type { MessageKind, OutboxRow } from "../db/tables";
import type { Delivery, SendResult } from "../messages/delivery";

/** The mail, or else why none goes now. */
export type Composed = Omit<Mail, "id"> | Exclude<SendResult, "sent">;

export async function readAddressee(sql: Sql, accountId: string): Promise<Caller> {
	const account = await sql
		.selectFrom("accounts")
		.selectAll()
		.where("id", "=", accountId)
		.executeTakeFirstOrThrow();
	const community = await sql
		.selectFrom("communities")
		.selectAll()
		.where("id", "=", account.communityId)
		.executeTakeFirstOrThrow();
	return { account, community };
}

export function paragraphs(...texts: (string | null)[]): string {
	return `${texts.filter(Boolean).join("\n\n")}\n`;
}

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
			await context.channels.mail({ id: message.id, ...composed }, giveUp);
			return "sent";
		},
	};
}
