import { communitySchema, passTypeSchema } from "@guest-pass/rules";
import * as z from "zod";
import { memberSchema, memberView } from "../accounts/members";
import type { Context } from "../core/context";
import { type Api, idParams } from "../http/api";
import { changeCommunity, communityChangesSchema, communityView } from "./communities";
import {
	addPassType,
	changePassType,
	listPassTypes,
	newPassTypeSchema,
	passTypeChangesSchema,
} from "./pass-types";

export function communityRoutes(api: Api, context: Context): void {
	const config = { access: "office" } as const;
	const passTypes = { 200: z.array(passTypeSchema) };

	api.get(
		"/pass-types",
		{
			config: { access: "resident" },
			schema: { summary: "List the active pass types", response: passTypes },
		},
		async ({ caller }) =>
			(await listPassTypes(context.db.sql, [caller.community.id])).filter(({ active }) => active),
	);

	api.get(
		"/staff/me",
		{
			config: { access: "gate" },
			schema: {
				summary: "Read your own account",
				response: { 200: z.object({ member: memberSchema, community: communitySchema }) },
			},
		},
		async ({ caller }) => ({
			member: memberView(caller.account),
			community: communityView(caller.community, context.clock()),
		}),
	);

	api.get(
		"/staff/community",
		{ config, schema: { summary: "Read the community", response: { 200: communitySchema } } },
		async ({ caller }) => communityView(caller.community, context.clock()),
	);

	api.patch(
		"/staff/community",
		{
			config,
			schema: {
				summary: "Change the community",
				body: communityChangesSchema,
				response: { 200: communitySchema },
			},
		},
		({ caller, body }) => changeCommunity(context, caller, body),
	);

	api.get(
		"/staff/pass-types",
		{ config, schema: { summary: "List all pass types", response: passTypes } },
		({ caller }) => listPassTypes(context.db.sql, [caller.community.id]),
	);

	api.post(
		"/staff/pass-types",
		{
			config,
			schema: {
				summary: "Add a pass type",
				body: newPassTypeSchema,
				response: { 201: passTypeSchema },
			},
		},
		async ({ caller, body }, reply) =>
			reply.code(201).send(await addPassType(context, caller, body)),
	);

	api.patch(
		"/staff/pass-types/:id",
		{
			config,
			schema: {
				summary: "Change or retire a pass type",
				params: idParams,
				body: passTypeChangesSchema,
				response: { 200: passTypeSchema },
			},
		},
		({ caller, params, body }) => changePassType(context, caller, params.id, body),
	);
}
