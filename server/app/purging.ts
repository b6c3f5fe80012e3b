import { setTimeout as sleep } from "node:timers/promises";
import { MINUTE_MS } from "../core/clock";
import type { Context } from "../core/context";

/** Clears the traces of erased data out of the database's files, and logs a failure. */
export async function purge({ db, log }: Context): Promise<void> {
	await db.purge().catch((err) => log.error({ err }, "purge failed, and will run again"));
}

/** Purges now and every minute, so that erasures made together share one. Ends with the server. */
export async function keepPurging(context: Context): Promise<void> {
	while (!context.stopping.aborted) {
		await purge(context);
		await sleep(MINUTE_MS, null, { signal: context.stopping }).catch(() => {});
	}
}
