import { guestEditSchema, guestSchema } from "@guest-pass/rules";
import * as z from "zod";
import type { Context } from "../core/context";
import { type Api, idParams, noContent } from "../http/api";
import { deleteGuest, editGuest, listGuests } from "./guests";

export function guestRoutes(api: Api, context: Context): void {
	const config = { access: "resident" } as const;

	api.get(
		"/guests",
		{
			config,
			schema: {
				summary: "List saved guests, last invited first",
				response: { 200: z.array(guestSchema) },
			},
		},
		({ caller }) => listGuests(context, caller),
	);

	api.patch(
		"/guests/:id",
		{
			config,
			schema: {
				summary: "Edit a saved guest",
				params: idParams,
				body: guestEditSchema,
				response: { 200: guestSchema },
			},
		},
		({ caller, params, body }) => editGuest(context, caller, params.id, body),
	);

	api.delete(
		"/guests/:id",
		{
			config,
			schema: { summary: "Delete a saved guest", params: idParams, response: { 204: noContent } },
		},
		async ({ caller, params }, reply) => {
			await deleteGuest(context, caller, params.id);
			return reply.code(204).send();
		},
	);
}
