import { PASS_STATUSES } from "@guest-pass/rules";
import * as z from "zod";
import type { Context } from "../core/context";
import { type Api, idParams, linkNext, pageQuery, searchQuery } from "../http/api";
import { decide, denialSchema, versionSchema } from "./decisions";
import { listWaitingChanges, searchPasses } from "./office";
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

	api.get(
		"/staff/changes",
		{
			config,
			schema: {
				summary: "List the passes with a change that waits",
				response: { 200: z.array(staffPassSchema) },
			},
		},
		({ caller }) => listWaitingChanges(context, caller),
	);

	for (const [path, action, summary] of [
		["approve", "approve", "Approve a pass"],
		["cancel", "cancel", "Cancel a resident's pass"],
		["change/approve", "approveChange", "Apply a pass's waiting change"],
	] as const) {
		api.post(
			`/staff/passes/:id/${path}`,
			{ config, schema: { summary, body: versionSchema.nullish(), ...onePass } },
			({ caller, params, body }) => decide(context, caller, params.id, { action, ...body }),
		);
	}

	for (const [path, action, summary] of [
		["deny", "deny", "Deny a pass"],
		["change/deny", "denyChange", "Drop a pass's waiting change"],
	] as const) {
		api.post(
			`/staff/passes/:id/${path}`,
			{ config, schema: { summary, body: denialSchema, ...onePass } },
			({ caller, params, body }) => decide(context, caller, params.id, { action, ...body }),
		);
	}
}
