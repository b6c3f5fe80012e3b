import * as z from "zod";
import type { Context } from "../core/context";
import {
	type Api,
	idempotencyHeader,
	idParams,
	linkNext,
	pageQuery,
	searchQuery,
} from "../http/api";
import { staffPassSchema } from "../passes/staff-view";
import { admit, markUsed } from "./admit";
import { entrySchema, listEntries } from "./entries";
import { gateAnswerSchema, listExpected, lookUpCode } from "./look-up";

export function gateRoutes(api: Api, context: Context): void {
	const config = { access: "gate" } as const;
	const onePass = { params: idParams, response: { 200: staffPassSchema } };

	api.get(
		"/staff/codes/:code",
		{
			config,
			schema: {
				summary: "Look up a code",
				params: z.object({ code: z.string() }),
				response: { 200: gateAnswerSchema },
			},
		},
		({ caller, params }) => lookUpCode(context, caller, params.code),
	);

	api.get(
		"/staff/expected",
		{
			config,
			schema: {
				summary: "Search today's ready passes",
				querystring: searchQuery,
				response: { 200: z.array(staffPassSchema) },
			},
		},
		({ caller, query }) => listExpected(context, caller, query.q),
	);

	api.post(
		"/staff/passes/:id/admit",
		{ config, schema: { summary: "Admit a guest", headers: idempotencyHeader, ...onePass } },
		({ caller, params, headers }) => admit(context, caller, params.id, headers["idempotency-key"]),
	);

	api.post(
		"/staff/passes/:id/use",
		{ config, schema: { summary: "Mark a pass used, with no entry", ...onePass } },
		({ caller, params }) => markUsed(context, caller, params.id),
	);

	api.get(
		"/staff/entries",
		{
			config: { access: "office" },
			schema: {
				summary: "Search the gate log, newest first",
				querystring: pageQuery.extend(searchQuery.shape),
				response: { 200: z.array(entrySchema) },
			},
		},
		async ({ caller, query }, reply) =>
			linkNext(reply, context.publicUrl, await listEntries(context, caller, query)),
	);
}
