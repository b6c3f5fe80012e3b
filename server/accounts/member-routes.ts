import * as z from "zod";
import type { Context } from "../core/context";
import { type Api, idParams } from "../http/api";
import {
	addMember,
	deactivateMember,
	invitedMemberSchema,
	listedMemberSchema,
	listMembers,
	memberSchema,
	newMemberSchema,
	sendMemberLink,
} from "./members";

export function memberRoutes(api: Api, context: Context): void {
	const config = { access: "office" } as const;

	api.get(
		"/staff/members",
		{ config, schema: { summary: "List staff", response: { 200: z.array(listedMemberSchema) } } },
		({ caller }) => listMembers(context, caller),
	);

	api.post(
		"/staff/members",
		{
			config,
			schema: {
				summary: "Invite a member of staff",
				body: newMemberSchema,
				response: { 201: invitedMemberSchema },
			},
		},
		async ({ caller, body }, reply) => reply.code(201).send(await addMember(context, caller, body)),
	);

	api.post(
		"/staff/members/:id/invitation",
		{
			config,
			schema: {
				summary: "Send a member of staff a new invitation or reset link",
				params: idParams,
				response: { 200: invitedMemberSchema },
			},
		},
		({ caller, params }) => sendMemberLink(context, caller, params.id),
	);

	api.post(
		"/staff/members/:id/deactivate",
		{
			config,
			schema: {
				summary: "Deactivate a member of staff",
				params: idParams,
				response: { 200: memberSchema },
			},
		},
		({ caller, params }) => deactivateMember(context, caller, params.id),
	);
}
