import { sql } from "kysely";
import * as z from "zod";
import { authRoutes } from "../accounts/auth-routes";
import { authenticate, bearerToken } from "../accounts/authenticate";
import { memberRoutes } from "../accounts/member-routes";
import { communityRoutes } from "../communities/routes";
import type { Context } from "../core/context";
import { gateRoutes } from "../gate/routes";
import { guestRoutes } from "../guests/routes";
import type { Api } from "../http/api";
import { officePartyRoutes } from "../parties/office-routes";
import { residentPartyRoutes } from "../parties/resident-routes";
import { officePassRoutes } from "../passes/office-routes";
import { residentPassRoutes } from "../passes/resident-routes";
import { officeResidentRoutes } from "../residents/office-routes";
import { ownAccountRoutes } from "../residents/own-routes";
import { rosterRoutes } from "../residents/roster/routes";

// Many clients send the JSON content type on every POST, with or without a body.
function acceptEmptyJson(api: Api): void {
	const parseJson = api.getDefaultJsonParser("error", "error");
	api.removeAllContentTypeParsers();
	api.addContentTypeParser<string>(
		"application/json",
		{ parseAs: "string" },
		(request, body, done) => (body === "" ? done(null, undefined) : parseJson(request, body, done)),
	);
}

export function jsonApi(api: Api, context: Context): void {
	acceptEmptyJson(api);
	// This runs before the body is read, so a stranger's upload costs nothing.
	api.addHook("onRequest", async (request, reply) => {
		reply.header("cache-control", "no-store").header("x-content-type-options", "nosniff");
		const access = request.routeOptions.config.access!;
		if (access !== "anyone")
			request.caller = await authenticate(context, bearerToken(request), access);
	});

	authRoutes(api, context, "resident");
	ownAccountRoutes(api, context);
	residentPassRoutes(api, context);
	residentPartyRoutes(api, context);
	guestRoutes(api, context);
	authRoutes(api, context, "staff");
	communityRoutes(api, context);
	officeResidentRoutes(api, context);
	rosterRoutes(api, context);
	memberRoutes(api, context);
	officePassRoutes(api, context);
	officePartyRoutes(api, context);
	gateRoutes(api, context);

	api.get(
		"/health",
		{
			config: { access: "anyone" },
			schema: {
				summary: "Check that the server and its database answer",
				response: { 200: z.object({ status: z.literal("ok") }) },
			},
		},
		async () => {
			await sql`select 1`.execute(context.db.sql);
			return { status: "ok" } as const;
		},
	);
}
