import type { Context } from "../core/context";
import { type Api, idParams } from "../http/api";
import { denialSchema, versionSchema } from "../passes/decisions";
import { decideParty, readStaffParty, staffPartySchema } from "./office";

export function officePartyRoutes(api: Api, context: Context): void {
	const config = { access: "office" } as const;
	const oneParty = { params: idParams, response: { 200: staffPartySchema } };

	api.get(
		"/staff/parties/:id",
		{ config, schema: { summary: "Read a party", ...oneParty } },
		({ caller, params }) => readStaffParty(context, context.db.sql, caller, params.id),
	);

	api.post(
		"/staff/parties/:id/approve",
		{
			config,
			schema: {
				summary: "Approve all that waits in a party",
				body: versionSchema.nullish(),
				...oneParty,
			},
		},
		({ caller, params, body }) =>
			decideParty(context, caller, params.id, { action: "approve", ...body }),
	);

	api.post(
		"/staff/parties/:id/deny",
		{
			config,
			schema: { summary: "Deny all that waits in a party", body: denialSchema, ...oneParty },
		},
		({ caller, params, body }) =>
			decideParty(context, caller, params.id, { action: "deny", ...body }),
	);
}
