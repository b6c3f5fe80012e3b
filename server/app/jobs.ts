import { Cron } from "croner";
import type { Context } from "../core/context";
import { sweep } from "../core/sweep";
import type { MessageKind } from "../db/tables";
import { Courier } from "../messages/courier";
import type { Delivery } from "../messages/delivery";
import { erasureMailDelivery } from "../notifications/erasure-mail";
import { textDelivery } from "../notifications/guest-text";
import { linkMailDelivery } from "../notifications/link-mail";
import { officeMailDelivery } from "../notifications/office-mail";
import { residentMailDelivery } from "../notifications/resident-mail";
import { expirePasses } from "../passes/expiry";

// Each community has its own midnight, and a run that fails is soon made up for.
const EVERY_MINUTE = "* * * * *";

const DELIVERIES: Delivery<MessageKind>[] = [
	textDelivery,
	linkMailDelivery("link"),
	linkMailDelivery("invitation"),
	residentMailDelivery,
	officeMailDelivery,
	erasureMailDelivery,
];

async function keepHouse(context: Context): Promise<void> {
	try {
		const expired = await expirePasses(context);
		if (expired > 0) context.log.info({ expired }, "passes expired");
		await sweep(context);
	} catch (err) {
		context.log.error({ err }, "expiry failed, and will run again");
	}
}

/** Starts sending, expiring and sweeping. Every instance may run these. Gives a way to stop. */
export function startJobs(context: Context): () => Promise<void> {
	const couriers = DELIVERIES.map((delivery) => new Courier(context, delivery));

	let housekeeping = keepHouse(context);
	const schedule = new Cron(EVERY_MINUTE, { protect: true }, () => {
		return (housekeeping = housekeeping.then(() => keepHouse(context)));
	});

	return async () => {
		schedule.stop();
		await Promise.all([housekeeping, ...couriers.map((courier) => courier.stop())]);
	};
}
