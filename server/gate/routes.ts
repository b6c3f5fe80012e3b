import * as z from "zod";
import type { Context } from "../core/context";
import {
	type Api,
	flag,
	idempotencyHeader,
	idParams,
	linkNext,
	pageQuery,
	searchQuery,
} from "../http/api";
import { hostSchema, staffPassSchema } from "../passes/staff-view";
import { admit, markUsed } from "./admit";
import { entryFilters, entrySchema, listEntries } from "./entries";
import { listCurrentPasses, listExpected } from "./expected";
import { lookUpCode } from "./look-up";
import { checkedPassSchema, verdictSchema } from "./verdict";

const expectedQuery = searchQuery.extend({
	all: flag.describe("Adds the passes for yesterday or later that would be refused today"),
});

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
				response: { 200: verdictSchema.extend({ pass: staffPassSchema, host: hostSchema }) },
			},
		},
		async ({ caller, params }) => {
			const pass = await lookUpCode(context, caller, params.code);
			return { verdict: pass.verdict, nextDate: pass.nextDate, pass, host: pass.host };
		},
	);

	api.get(
		"/staff/expected",
		{
			config,
			schema: {
				summary: "Search today's ready passes",
				querystring: expectedQuery,
				response: { 200: z.array(checkedPassSchema) },
			},
		},
		({ caller, query }) => (query.all ? listCurrentPasses : listExpected)(context, caller, query.q),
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
				querystring: pageQuery.extend(entryFilters.shape),
				response: { 200: z.array(entrySchema) },
			},
		},
		async ({ caller, query }, reply) =>
			linkNext(reply, context.publicUrl, await listEntries(context, caller, query)),
	);
}
