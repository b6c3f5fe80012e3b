import { communitySchema, passTypeSchema } from "@guest-pass/rules";
import * as z from "zod";
import { memberSchema, memberView } from "../accounts/members";
import { changePreferences } from "../accounts/preferences";
import type { Caller, Context } from "../core/context";
import { type Api, idParams } from "../http/api";
import { changeCommunity, communityChangesSchema, communityView } from "./communities";
import {
	addPassType,
	changePassType,
	listOfferedPassTypes,
	listPassTypes,
	newPassTypeSchema,
	passTypeChangesSchema,
} from "./pass-types";

const staffMeSchema = z.object({
	member: memberSchema.extend({ mailRequests: z.boolean() }),
	community: communitySchema,
	canMail: z.boolean().describe("Whether the server has a mail server"),
});

export function communityRoutes(api: Api, context: Context): void {
	const config = { access: "office" } as const;
	const passTypes = { 200: z.array(passTypeSchema) };

	api.get(
		"/pass-types",
		{
			config: { access: "resident" },
			schema: { summary: "List the active pass types", response: passTypes },
		},
		({ caller }) => listOfferedPassTypes(context, caller),
	);

	const staffMe = { 200: staffMeSchema };
	const staffMeView = ({ account, community }: Caller): z.infer<typeof staffMeSchema> => ({
		member: { ...memberView(account), mailRequests: account.mailRequests },
		community: communityView(community, context.clock()),
		canMail: context.channels.mail !== null,
	});

	api.get(
		"/staff/me",
		{ config: { access: "gate" }, schema: { summary: "Read your own account", response: staffMe } },
		async ({ caller }) => staffMeView(caller),
	);

	api.patch(
		"/staff/me",
		{
			config,
			schema: {
				summary: "Choose whether you are mailed about waiting requests",
				body: z.object({ mailRequests: z.boolean().optional() }),
				response: staffMe,
			},
		},
		async ({ caller, body }) =>
			staffMeView({ ...caller, account: await changePreferences(context, caller, body) }),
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
		({ caller }) => listPassTypes(context.db.sql, caller.community.id),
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
