import cookie from "@fastify/cookie";
import formbody from "@fastify/formbody";
import multipart from "@fastify/multipart";
import type { FastifyRequest } from "fastify";
import { authenticate } from "../../accounts/authenticate";
import { renewBrowserSession } from "../../accounts/browser-sessions";
import type { Context } from "../../core/context";
import { Problem } from "../../core/problem";
import type { Api } from "../../http/api";
import { countOpenDeletionRequests } from "../../residents/deletion";
import { Shell } from "../parts/shell";
import { sessionCookie } from "./cookie";
import { refuse, show, pageContextOf } from "./site";

declare module "fastify" {
	interface FastifyRequest {
		/** For the navigation of the office's pages. */
		openDeletions?: number;
	}
}

// Browsers send Sec-Fetch-Site only over HTTPS and to loopback, but Origin with every post.
function isCrossSite({ headers, host }: FastifyRequest, publicUrl: string): boolean {
	const { origin, "sec-fetch-site": site } = headers;
	if (site) return site !== "same-origin" && site !== "none";
	return origin !== undefined && origin !== publicUrl && URL.parse(origin)?.host !== host;
}

function signInPath({ method, url, headers, server }: FastifyRequest): string {
	const next = method === "GET" ? url : URL.parse(headers.referer ?? "")?.pathname;
	// The page that held the form may itself have been the answer to one, and then has no address.
	return next && next !== "/office" && server.findRoute({ method: "GET", url: next })
		? `/office/sign-in?${new URLSearchParams({ next })}`
		: "/office/sign-in";
}

/** Reads forms, refuses those from other sites, and holds each route to its stated access. */
export async function guardStaffPages(scope: Api, context: Context): Promise<void> {
	scope.removeAllContentTypeParsers();
	scope.decorateRequest("openDeletions");
	await scope.register(cookie);
	await scope.register(multipart);
	await scope.register(formbody, {
		parser: (body) => Object.fromEntries(new URLSearchParams(body)),
	});

	scope.addHook("onRequest", async (request, reply) => {
		if (request.method === "POST" && isCrossSite(request, context.publicUrl)) {
			const detail = "That form came from another site, so nothing was done.";
			throw new Problem(403, "forbidden", { detail });
		}
		const access = request.routeOptions.config.access!;
		if (access === "anyone") return;
		const token = sessionCookie.read(context, request);
		request.caller = await authenticate(context, token, access);
		if (access === "office")
			request.openDeletions = await countOpenDeletionRequests(context, request.caller);
		// A page that refreshes itself is not in use, and must not keep a session going for ever.
		if (token && !request.headers["x-unattended"] && (await renewBrowserSession(context, token))) {
			sessionCookie.write(context, reply, token);
		}
	});

	scope.setErrorHandler((error, request, reply) => {
		const ctx = refuse(pageContextOf(request, reply), error);
		if (reply.statusCode === 401) return reply.redirect(signInPath(request), 303);
		return show(
			ctx,
			<Shell title="That didn't work" narrow>
				{!ctx.caller && (
					<div class="actions">
						<a class="button" href="/gate">
							Go to the gate
						</a>
						<a class="link" href="/office/sign-in">
							Sign in to the office
						</a>
					</div>
				)}
			</Shell>,
		);
	});
}
