import type { FastifyReply, FastifyRequest } from "fastify";
import { BROWSER_SESSION_MS } from "../../accounts/browser-sessions";
import { KNOWN_FOR_MS } from "../../accounts/sign-in-limits";
import { MINUTE_MS, SECOND_MS } from "../../core/clock";
import type { Context } from "../../core/context";

interface Cookie {
	read(context: Context, request: FastifyRequest): string | undefined;
	/** `null` removes it. */
	write(context: Context, reply: FastifyReply, value: string | null): void;
}

function isSecure({ publicUrl }: Context): boolean {
	return publicUrl.startsWith("https:");
}

function cookie(name: string, lifetimeMs: number): Cookie {
	// The prefix stops a neighbouring subdomain from planting the cookie. It needs HTTPS.
	const fullName = (context: Context): string => (isSecure(context) ? `__Host-${name}` : name);
	return {
		read: (context, request) => request.cookies[fullName(context)],
		write(context, reply, value) {
			reply.setCookie(fullName(context), value ?? "", {
				path: "/",
				httpOnly: true,
				sameSite: "lax",
				secure: isSecure(context),
				maxAge: value ? lifetimeMs / SECOND_MS : 0,
			});
		},
	};
}

// Renaming this cookie would sign everyone out.
export const sessionCookie = cookie("shift", BROWSER_SESSION_MS);

/** Outlives signing out, so that others' failed sign-ins cannot lock this browser out. */
export const deviceCookie = cookie("device", KNOWN_FOR_MS);

/** Carries a new set-password link to the page that shows it, since the server keeps only a hash. */
export const newLinkCookie = cookie("new-link", 15 * MINUTE_MS);
