import type { AddressInfo } from "node:net";
import { fileURLToPath } from "node:url";
import type { Context } from "../core/context";
import { type App, buildApp } from "./build";
import { openContext, type Substitutes } from "./context";
import { startJobs } from "./jobs";
import { startPurging } from "./purging";
import { publicUrlOf, type Settings } from "./settings";

// The build puts the app's web files beside the bundled server.
const BUILT_WEB_ROOT = fileURLToPath(new URL("web", import.meta.url));
const CONNECTION_BACKLOG = 4096;

export interface Service extends App {
	context: Context;
	port: number;
	/** Finishes the requests in flight, releases held ones, and closes the database. */
	stop(): Promise<void>;
}

export async function startService(
	settings: Settings,
	{ webRoot = BUILT_WEB_ROOT, ...substitutes }: Substitutes & { webRoot?: string } = {},
): Promise<Service> {
	if (settings.publicUrl?.startsWith("https:") && settings.trustProxy === null) {
		throw new Error(
			"An https PUBLIC_URL needs TRUST_PROXY, or all clients would share the proxy's sign-in limits.",
		);
	}
	const stopping = new AbortController();
	const context = await openContext(settings, { ...substitutes, stopping: stopping.signal });
	let app: App;
	try {
		app = await buildApp(context, settings, webRoot);
		await app.server.listen({
			host: settings.host,
			port: settings.port,
			backlog: CONNECTION_BACKLOG,
		});
	} catch (error) {
		await context.db.close();
		throw error;
	}
	const { port } = app.server.server.address() as AddressInfo;
	context.publicUrl = publicUrlOf(settings, port);
	const stopJobs = startJobs(context);
	const finishPurging = startPurging(context);

	return {
		...app,
		context,
		port,
		async stop() {
			stopping.abort();
			context.db.signals.wake();
			await Promise.all([app.server.close(), stopJobs()]);
			await finishPurging();
			await context.db.close();
		},
	};
}
