import { PASS_STATUSES } from "@guest-pass/rules";
import * as z from "zod";
import type { Context } from "../core/context";
import { type Api, idParams, linkNext, pageQuery, searchQuery } from "../http/api";
import { decide, denialSchema, searchPasses } from "./office";
import { staffPassSchema } from "./staff-view";

export const passSearchQuery = pageQuery.extend({
	...searchQuery.shape,
	status: z
		.enum(["", ...PASS_STATUSES])
		.optional()
		.transform((status) => status || undefined),
});

export function officePassRoutes(api: Api, context: Context): void {
	const config = { access: "office" } as const;
	const onePass = { params: idParams, response: { 200: staffPassSchema } };

	api.get(
		"/staff/passes",
		{
			config,
			schema: {
				summary: "Search passes, newest first",
				querystring: passSearchQuery,
				response: { 200: z.array(staffPassSchema) },
			},
		},
		async ({ caller, query }, reply) =>
			linkNext(reply, context.publicUrl, await searchPasses(context, caller, query)),
	);

	api.post(
		"/staff/passes/:id/approve",
		{ config, schema: { summary: "Approve a pass", ...onePass } },
		({ caller, params }) => decide(context, caller, params.id, { action: "approve" }),
	);

	api.post(
		"/staff/passes/:id/deny",
		{ config, schema: { summary: "Deny a pass", body: denialSchema, ...onePass } },
		({ caller, params, body }) => decide(context, caller, params.id, { action: "deny", ...body }),
	);

	api.post(
		"/staff/passes/:id/cancel",
		{ config, schema: { summary: "Cancel a resident's pass", ...onePass } },
		({ caller, params }) => decide(context, caller, params.id, { action: "cancel" }),
	);
}
