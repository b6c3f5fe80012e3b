import { readSettings } from "../app/settings";
import { runService } from "./run-service";

export function serve(): Promise<void> {
	return runService(readSettings(process.env), {}, ({ context, port }) => {
		const { log, publicUrl, channels } = context;
		log.info({ publicUrl, port, mail: !!channels.mail, texting: !!channels.text }, "serving");
	});
}
