import { openContext } from "../app/context";
import type { Settings } from "../app/settings";
import type { Context } from "../core/context";

/** Opens the database for one job. Sending is left to `serve`. */
export async function withContext<Result>(
	settings: Settings,
	job: (context: Context) => Promise<Result>,
): Promise<Result> {
	const context = await openContext(settings, { channels: { text: null, mail: null } });
	try {
		return await job(context);
	} finally {
		await context.db.close();
	}
}
