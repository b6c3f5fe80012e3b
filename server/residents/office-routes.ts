import { deletionRequestSchema, residentSchema } from "@guest-pass/rules";
import * as z from "zod";
import { invitationMailField, resendFailedInvitations } from "../accounts/invitations";
import type { Context } from "../core/context";
import { type Api, idParams, linkNext, pageQuery } from "../http/api";
import { completeDeletion, listDeletionRequests, namedRequestSchema } from "./deletion";
import { eraseDeactivatedResident } from "./erasure";
import {
	changeResident,
	deactivateResident,
	inviteResident,
	personSchema,
	reactivateResident,
	resendInvitation,
} from "./residents";
import { residentQuery, searchResidents } from "./search";

const invitedSchema = residentSchema.extend({
	link: z.string().describe("Sets the resident's password"),
});

export function officeResidentRoutes(api: Api, context: Context): void {
	const config = { access: "office" } as const;
	const oneResident = { params: idParams, response: { 200: residentSchema } };
	const maybeInvited = {
		params: idParams,
		response: { 200: invitedSchema.partial({ link: true }) },
	};

	api.get(
		"/staff/residents",
		{
			config,
			schema: {
				summary: "Search residents, by name",
				querystring: residentQuery,
				response: { 200: z.array(residentSchema.extend({ invitationMail: invitationMailField })) },
			},
		},
		async ({ caller, query }, reply) =>
			linkNext(reply, context.publicUrl, await searchResidents(context, caller, query)),
	);

	api.post(
		"/staff/residents",
		{
			config,
			schema: {
				summary: "Invite a resident",
				body: personSchema,
				response: { 201: invitedSchema },
			},
		},
		async ({ caller, body }, reply) =>
			reply.code(201).send(await inviteResident(context, caller, body)),
	);

	api.patch(
		"/staff/residents/:id",
		{
			config,
			schema: { summary: "Change a resident", body: personSchema.partial(), ...maybeInvited },
		},
		({ caller, params, body }) => changeResident(context, caller, params.id, body),
	);

	api.post(
		"/staff/residents/:id/invitation",
		{
			config,
			schema: {
				summary: "Send a new invitation or reset link",
				params: idParams,
				response: { 200: invitedSchema },
			},
		},
		({ caller, params }) => resendInvitation(context, caller, params.id),
	);

	api.post(
		"/staff/residents/:id/deactivate",
		{ config, schema: { summary: "Deactivate a resident", ...oneResident } },
		({ caller, params }) => deactivateResident(context, caller, params.id),
	);

	api.post(
		"/staff/residents/:id/reactivate",
		{ config, schema: { summary: "Reactivate a resident", ...maybeInvited } },
		({ caller, params }) => reactivateResident(context, caller, params.id),
	);

	api.post(
		"/staff/residents/:id/erase",
		{ config, schema: { summary: "Erase a deactivated resident's data", ...oneResident } },
		({ caller, params }) => eraseDeactivatedResident(context, caller, params.id),
	);

	api.post(
		"/staff/residents/resend-invitations",
		{
			config,
			schema: {
				summary: "Mail again each invitation that could not be mailed",
				response: { 200: z.object({ resent: z.int() }) },
			},
		},
		async ({ caller }) => ({ resent: await resendFailedInvitations(context, caller) }),
	);

	api.get(
		"/staff/deletion-requests",
		{
			config,
			schema: {
				summary: "List deletion requests, newest first",
				querystring: pageQuery,
				response: { 200: z.array(namedRequestSchema) },
			},
		},
		async ({ caller, query }, reply) =>
			linkNext(reply, context.publicUrl, await listDeletionRequests(context, caller, query)),
	);

	api.post(
		"/staff/deletion-requests/:id/complete",
		{
			config,
			schema: {
				summary: "Close the account and erase its data",
				params: idParams,
				response: { 200: deletionRequestSchema },
			},
		},
		({ caller, params }) => completeDeletion(context, caller, params.id),
	);
}
