import { DAY_MS, type Locale } from "@guest-pass/rules";
import { MINUTE_MS } from "../core/clock";
import { type Context, type Mail, Undeliverable } from "../core/context";
import type { OutboxRow } from "../db/tables";
import type { Delivery } from "../messages/courier";
import { lockAccount } from "./accounts";
import { makeLink } from "./password-links";

type Wording = (parts: { name: string; community: string; link: string }) => Omit<Mail, "to">;

const WORDING: Record<Locale, Record<"invitation" | "reset", Wording>> = {
	en: {
		invitation: ({ name, community, link }) => ({
			subject: `${community} invites you to Guest Pass`,
			body: `Hello ${name},\n\n${community} uses Guest Pass to let guests in at the gate. Choose a password to begin:\n\n${link}\n\nThe link works for 7 days.\n`,
		}),
		reset: ({ name, community, link }) => ({
			subject: "Choose a new Guest Pass password",
			body: `Hello ${name},\n\nChoose a new password for Guest Pass at ${community}:\n\n${link}\n\nThe link works for one hour. If you didn't ask for it, your password stays as it is.\n`,
		}),
	},
	es: {
		invitation: ({ name, community, link }) => ({
			subject: `${community} te invita a Guest Pass`,
			body: `Hola, ${name}:\n\n${community} usa Guest Pass para dar acceso a los invitados. Elige una contraseña para empezar:\n\n${link}\n\nEl enlace sirve durante 7 días.\n`,
		}),
		reset: ({ name, community, link }) => ({
			subject: "Elige una nueva contraseña de Guest Pass",
			body: `Hola, ${name}:\n\nElige una nueva contraseña para Guest Pass en ${community}:\n\n${link}\n\nEl enlace sirve durante una hora. Si no lo pediste, tu contraseña no cambia.\n`,
		}),
	},
};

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
		const word = WORDING[account.locale][invited ? "invitation" : "reset"];
		return {
			to: account.email,
			...word({ name: account.displayName, community: community.name, link }),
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
