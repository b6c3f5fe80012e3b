import { setTimeout as sleep } from "node:timers/promises";
import { MINUTE_MS } from "../core/clock";
import type { Context } from "../core/context";

/**
 * Clears the traces of erased data out of the database's files, now and every minute, so that
 * erasures made together share one purge. Gives a function that makes the last one, once the server
 * has stopped answering.
 */
export function startPurging({ db, log, stopping }: Context): () => Promise<void> {
	const report = (err: unknown): void => log.error({ err }, "purge failed, and will run again");
	const running = (async () => {
		while (!stopping.aborted) {
			await db.purge(stopping).catch(report);
			await sleep(MINUTE_MS, null, { signal: stopping }).catch(() => {});
		}
	})();
	return () => running.then(db.purgeAtOnce).catch(report);
}
