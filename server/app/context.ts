import type { Clock } from "../core/clock";
import type { Channels, Context } from "../core/context";
import { createLog } from "../core/log";
import { drawCode } from "../core/secrets";
import { openDatabase } from "../db/database";
import { publicUrlOf, type Settings } from "./settings";

/** What the demo and the tests put in place of the real thing. */
export type Substitutes = Partial<
	Pick<Context, "clock" | "log" | "channels" | "drawCode" | "stopping">
>;

async function openChannels({ texting, mail }: Settings, clock: Clock): Promise<Channels> {
	return {
		text:
			texting &&
			(await import("../messages/text-channel")).createTextChannel(
				texting.url,
				texting.secret,
				clock,
			),
		mail:
			mail && (await import("../messages/mail-channel")).createMailChannel(mail.smtpUrl, mail.from),
	};
}

/** Opens and migrates the database. The caller closes it. */
export async function openContext(
	settings: Settings,
	substitutes: Substitutes = {},
): Promise<Context> {
	const clock = substitutes.clock ?? Date.now;
	return {
		clock,
		log: substitutes.log ?? createLog(settings.logLevel),
		publicUrl: publicUrlOf(settings, settings.port),
		channels: substitutes.channels ?? (await openChannels(settings, clock)),
		drawCode: substitutes.drawCode ?? drawCode,
		stopping: substitutes.stopping ?? new AbortController().signal,
		db: await openDatabase(settings.database),
	};
}
