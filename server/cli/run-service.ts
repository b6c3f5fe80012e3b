import type { Substitutes } from "../app/context";
import { type Service, startService } from "../app/service";
import type { Settings } from "../app/settings";

function explain(error: NodeJS.ErrnoException, { host, port }: Settings): Error {
	if (error.syscall !== "listen" && error.syscall !== "getaddrinfo") return error;
	if (error.code === "EADDRINUSE") return new Error(`Port ${port} is in use. Set PORT to another.`);
	if (error.code === "EACCES") return new Error(`Port ${port} needs privileges. Set PORT higher.`);
	return new Error(`HOST must be an address of this machine, and ${host} is not.`);
}

/** Serves until SIGTERM or Ctrl-C, and then lets the requests in flight finish. */
export async function runService(
	settings: Settings,
	substitutes: Substitutes,
	onListening: (service: Service) => void,
): Promise<void> {
	// Repeats are heard and ignored, since under npm one Ctrl-C arrives twice.
	const told = new Promise((resolve) => process.on("SIGTERM", resolve).on("SIGINT", resolve));
	const service = await startService(settings, substitutes).catch((error) => {
		throw explain(error, settings);
	});
	onListening(service);
	service.context.log.info({ signal: await told }, "stopping");
	await service.stop();
	// A connection to a database that has gone silent would keep the process alive.
	process.exit();
}
