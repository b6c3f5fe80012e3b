import Fastify, {
	type FastifyBaseLogger,
	type FastifyServerOptions,
	LogController,
	type RouteOptions,
} from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import { MINUTE_MS } from "../core/clock";
import type { Context } from "../core/context";
import type { Api } from "../http/api";
import { compileSerializer, compileValidator } from "../http/compilers";
import { sendProblem } from "../http/errors";
import { pages } from "../pages/pages";
import { drainOnClose } from "./draining";
import { jsonApi } from "./json-api";
import type { Settings } from "./settings";

const JSON_BODY_LIMIT = 16 * 1024;

export interface App {
	server: Api;
	routes: RouteOptions[];
}

// Fastify trusts no one when given a number, so a count of hops goes in as a function.
function proxyTrust({ trustProxy }: Settings): FastifyServerOptions["trustProxy"] {
	return typeof trustProxy === "number" ? (_, hop) => hop < trustProxy : (trustProxy ?? false);
}

// A request is logged by its route's pattern, since an address can hold a code or a link's token.
function logRequests(server: Api): void {
	server.addHook("onResponse", (request, reply, done) => {
		const level = reply.statusCode >= 400 ? "info" : "debug";
		const { method, routeOptions } = request;
		const ms = Math.round(reply.elapsedTime);
		request.log[level](
			{ method, route: routeOptions.url, status: reply.statusCode, ms },
			"request",
		);
		done();
	});
}

/** The whole server, not yet listening. `webRoot` is the folder of the app's web build. */
export async function buildApp(
	context: Context,
	settings: Settings,
	webRoot: string,
): Promise<App> {
	const server = Fastify({
		loggerInstance: context.log as FastifyBaseLogger,
		logController: new LogController({ disableRequestLogging: true }),
		bodyLimit: JSON_BODY_LIMIT,
		requestTimeout: MINUTE_MS,
		trustProxy: proxyTrust(settings),
		frameworkErrors: sendProblem,
		// A request that arrives while stopping is served, and told to take the next elsewhere.
		return503OnClosing: false,
	}).withTypeProvider<ZodTypeProvider>();

	const routes: RouteOptions[] = [];
	server.addHook("onRoute", (route) => {
		if (!route.config?.access) throw new Error(`${route.method} ${route.url} states no access.`);
		routes.push(route);
	});
	drainOnClose(server, context.stopping);
	server.decorateRequest("caller");
	server.setValidatorCompiler(compileValidator);
	server.setSerializerCompiler(compileSerializer);
	server.setErrorHandler(sendProblem);
	logRequests(server);

	// Made on first use, since its libraries are slow to load.
	let description: Promise<object> | undefined;
	server.get(
		"/openapi.json",
		{ config: { access: "anyone" } },
		() => (description ??= import("./openapi").then(({ describeApi }) => describeApi(context))),
	);
	await server.register(async (api) => jsonApi(api, context));
	await server.register((scope) => pages(scope, context, { webRoot, appIds: settings.appIds }));
	return { server, routes };
}
