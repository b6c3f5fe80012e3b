import { Cron } from "croner";
import { linkMailDelivery } from "../messages/link-mail";
import type { Context } from "../core/context";
import { sweep } from "../core/sweep";
import { Courier } from "../messages/courier";
import { expirePasses } from "../passes/expiry";
import { textDelivery } from "../passes/texts";

// Each community has its own midnight, and a run that fails is soon made up for.
const EVERY_MINUTE = "* * * * *";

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
	const deliveries = [textDelivery, linkMailDelivery("link"), linkMailDelivery("invitation")];
	const couriers = deliveries.map((delivery) => new Courier(context, delivery));

	let housekeeping = keepHouse(context);
	const schedule = new Cron(EVERY_MINUTE, { protect: true }, () => {
		return (housekeeping = housekeeping.then(() => keepHouse(context)));
	});

	return async () => {
		schedule.stop();
		await Promise.all([housekeeping, ...couriers.map((courier) => courier.stop())]);
	};
}
