import { DAY_MS, translator } from "@guest-pass/rules";
import { MINUTE_MS } from "../core/clock";
import { type Context, type Mail, Undeliverable } from "../core/context";
import type { OutboxRow } from "../db/tables";
import type { Delivery } from "./courier";
import { lockAccount } from "../accounts/accounts";
import { makeLink } from "../accounts/password-links";

function compose(context: Context, { kind, subjectId }: OutboxRow): Promise<Mail | null> {
	return context.db.transact(async (tx) => {
		const account = await lockAccount(tx, subjectId);
		const invited = account.status === "invited";
		if (account.status === "deactivated" || (kind === "invitation" && !invited)) return null;
		const community = await tx.sql
			.selectFrom("communities")
			.select("name")
			.where("id", "=", account.communityId)
			.executeTakeFirstOrThrow();
		const link = await makeLink(context, tx, account);
		const t = translator(account.locale);
		const mail = invited ? "mail.invitation" : "mail.reset";
		const parts = { name: account.displayName, community: community.name, link };
		return {
			to: account.email,
			subject: t(`${mail}.subject`, parts),
			body: t(`${mail}.body`, parts),
		};
	});
}

export function linkMailDelivery(kind: "invitation" | "link"): Delivery {
	return {
		kind,
		atOnce: 3,
		timeoutMs: MINUTE_MS,
		retryForMs: DAY_MS,
		longestPauseMs: 15 * MINUTE_MS,
		async send(context, message, giveUp) {
			if (!context.channels.mail) throw new Undeliverable("No mail server is set.");
			const mail = await compose(context, message);
			if (!mail) return "dropped";
			await context.channels.mail(mail, giveUp);
			return "sent";
		},
	};
}
