import { translator } from "@guest-pass/rules";
import type { Delivery } from "../messages/delivery";
import { mailDelivery, readAddressee } from "./mail-delivery";

/** Tells someone that their data is erased, and then erases the address that it went to. */
export const erasureMailDelivery: Delivery<"erasure"> = {
	...mailDelivery("erasure", async ({ db }, { subjectId, address }) => {
		const { account, community } = await readAddressee(db.sql, subjectId);
		const t = translator(account.locale);
		return {
			to: address!,
			subject: t("mail.erasure.subject"),
			body: t("mail.erasure.body", { community: community.name }),
		};
	}),
	async record(_context, tx, _message, outcome) {
		if (outcome !== "late") await tx.schedulePurge();
	},
};
