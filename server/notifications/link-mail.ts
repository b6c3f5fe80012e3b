import { translator } from "@guest-pass/rules";
import { lockAccount } from "../accounts/accounts";
import { makeLink } from "../accounts/password-links";
import { instant, MINUTE_MS } from "../core/clock";
import type { Context } from "../core/context";
import type { OutboxRow } from "../db/tables";
import type { Delivery } from "../messages/delivery";
import { type Composed, mailDelivery, readAddressee } from "./mail-delivery";

type Kind = "invitation" | "link";

const STATUS_FOR_TOPIC = { invitation: "invited", reset: "active" } as const;

function compose(context: Context, { topic, subjectId }: OutboxRow<Kind>): Promise<Composed> {
	return context.db.transact(async (tx) => {
		const account = await lockAccount(tx, subjectId);
		if (account.status !== STATUS_FOR_TOPIC[topic]) return "dropped";
		const { community } = await readAddressee(tx.sql, subjectId);
		const link = await makeLink(context, tx, account);
		const t = translator(account.locale);
		const parts = { name: account.displayName, community: community.name, link };
		return {
			to: account.email,
			subject: t(`mail.${topic}.subject`, parts),
			body: t(`mail.${topic}.body`, parts),
		};
	});
}

/** Invitations and password resets. A link is made as its mail leaves, so the outbox holds none. */
export function linkMailDelivery(kind: Kind): Delivery<Kind> {
	return {
		...mailDelivery(kind, compose),
		// Each try makes a link, and a roster can hold thousands.
		...(kind === "invitation" && { longestPauseMs: 15 * MINUTE_MS }),
		lock: lockAccount,
		async record({ clock }, { sql }, { topic, subjectId }, outcome) {
			if (topic !== "invitation") return;
			if (outcome === "dropped") {
				await sql.deleteFrom("invitationMails").where("accountId", "=", subjectId).execute();
				return;
			}
			await sql
				.updateTable("invitationMails")
				.set({ status: outcome === "late" ? "delayed" : outcome, updatedAt: instant(clock()) })
				.where("accountId", "=", subjectId)
				.execute();
		},
	};
}
