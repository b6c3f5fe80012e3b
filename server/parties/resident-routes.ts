import {
	partyChangeSchema,
	partyGuestsSchema,
	partyRequestSchema,
	partySchema,
} from "@guest-pass/rules";
import * as z from "zod";
import type { Context } from "../core/context";
import { type Api, idempotencyHeader, idParams, noContent } from "../http/api";
import {
	addGuests,
	cancelParty,
	changeParty,
	createParty,
	dismissPartyNotices,
	readOwnParty,
} from "./resident";

const PARTY_BODY_LIMIT = 64 * 1024;

const dismissalsSchema = z.object({
	passes: z.array(z.object({ id: z.string(), version: z.int() })),
});

export function residentPartyRoutes(api: Api, context: Context): void {
	const config = { access: "resident" } as const;
	const withList = { config, bodyLimit: PARTY_BODY_LIMIT };
	const oneParty = { params: idParams, response: { 200: partySchema } };
	const newPasses = { headers: idempotencyHeader, response: { 201: partySchema } };

	api.post(
		"/parties",
		{
			...withList,
			schema: { summary: "Create a pass for each guest", body: partyRequestSchema, ...newPasses },
		},
		async ({ caller, body, headers }, reply) =>
			reply.code(201).send(await createParty(context, caller, body, headers["idempotency-key"])),
	);

	api.post(
		"/parties/:id/guests",
		{
			...withList,
			schema: {
				summary: "Add guests to a party",
				params: idParams,
				body: partyGuestsSchema,
				...newPasses,
			},
		},
		async ({ caller, params, body, headers }, reply) =>
			reply
				.code(201)
				.send(await addGuests(context, caller, params.id, body.guests, headers["idempotency-key"])),
	);

	api.get(
		"/parties/:id",
		{ config, schema: { summary: "Read a party", ...oneParty } },
		({ caller, params }) => readOwnParty(context, caller, params.id),
	);

	api.patch(
		"/parties/:id",
		{
			config,
			schema: {
				summary: "Change a party's open passes",
				headers: idempotencyHeader,
				body: partyChangeSchema,
				...oneParty,
			},
		},
		({ caller, params, body, headers }) =>
			changeParty(context, caller, params.id, body, headers["idempotency-key"]),
	);

	api.post(
		"/parties/:id/cancel",
		{
			config,
			schema: { summary: "Cancel a party's open passes", headers: idempotencyHeader, ...oneParty },
		},
		({ caller, params, headers }) =>
			cancelParty(context, caller, params.id, headers["idempotency-key"]),
	);

	api.post(
		"/parties/:id/dismiss",
		{
			...withList,
			schema: {
				summary: "Dismiss the notices of a party's passes",
				params: idParams,
				body: dismissalsSchema,
				response: { 204: noContent },
			},
		},
		async ({ caller, params, body }, reply) => {
			await dismissPartyNotices(context, caller, params.id, body.passes);
			return reply.code(204).send();
		},
	);
}
