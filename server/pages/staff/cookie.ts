import type { FastifyReply, FastifyRequest } from "fastify";
import { BROWSER_SESSION_MS } from "../../accounts/browser-sessions";
import { SECOND_MS } from "../../core/clock";
import type { Context } from "../../core/context";

function isSecure({ publicUrl }: Context): boolean {
	return publicUrl.startsWith("https:");
}

// The prefix stops a neighbouring subdomain from planting the cookie. It needs HTTPS.
function cookieName(context: Context): string {
	return isSecure(context) ? "__Host-shift" : "shift";
}

export function sessionToken(context: Context, request: FastifyRequest): string | undefined {
	return request.cookies[cookieName(context)];
}

/** Keeps a session's token in the browser, or with `null` removes it. */
export function setSessionCookie(
	context: Context,
	reply: FastifyReply,
	token: string | null,
): void {
	reply.setCookie(cookieName(context), token ?? "", {
		path: "/",
		httpOnly: true,
		sameSite: "lax",
		secure: isSecure(context),
		maxAge: token ? BROWSER_SESSION_MS / SECOND_MS : 0,
	});
}
