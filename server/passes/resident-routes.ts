import { passRequestSchema, passSchema } from "@guest-pass/rules";
import * as z from "zod";
import type { Context } from "../core/context";
import {
	type Api,
	flag,
	idempotencyHeader,
	idParams,
	linkNext,
	noContent,
	pageQuery,
} from "../http/api";
import { createPass } from "./create";
import { sendUpcoming } from "./long-poll";
import { cancelOwnPass, dismissNotice, listOwnPasses, readOwnPass } from "./resident";
import { textPass } from "./texts";

const listQuery = pageQuery.extend({
	upcoming: flag.describe("The whole upcoming list, with an ETag. Honours `Prefer: wait=10`."),
	notices: flag.describe("With `upcoming`, adds the passes that have an undismissed notice"),
});

const sendAgainBody = z
	.object({
		mobile: z.string().nullish().describe("Refuse unless this is still the guest's mobile"),
	})
	.nullish();

export function residentPassRoutes(api: Api, context: Context): void {
	const config = { access: "resident" } as const;
	const onePass = { params: idParams, response: { 200: passSchema } };
	const newPass = { headers: idempotencyHeader, response: { 201: passSchema } };

	api.get(
		"/passes",
		{
			config,
			schema: {
				summary: "List your passes",
				querystring: listQuery,
				response: { 200: z.array(passSchema) },
			},
		},
		async ({ caller, query }, reply) => {
			if (query.upcoming) return sendUpcoming(context, reply, query.notices);
			return linkNext(reply, context.publicUrl, await listOwnPasses(context, caller, query));
		},
	);

	api.post(
		"/passes",
		{ config, schema: { summary: "Create a pass", body: passRequestSchema, ...newPass } },
		async ({ caller, body, headers }, reply) =>
			reply.code(201).send(await createPass(context, caller, body, headers["idempotency-key"])),
	);

	api.post(
		"/guests/:id/send-again",
		{
			config,
			schema: {
				summary: "Create today's pass for a saved guest",
				params: idParams,
				body: sendAgainBody,
				...newPass,
			},
		},
		async ({ caller, params, body, headers }, reply) => {
			const wish = { guestId: params.id, mobile: body?.mobile };
			return reply
				.code(201)
				.send(await createPass(context, caller, wish, headers["idempotency-key"]));
		},
	);

	api.get(
		"/passes/:id",
		{ config, schema: { summary: "Read a pass", ...onePass } },
		({ caller, params }) => readOwnPass(context, caller, params.id),
	);

	api.post(
		"/passes/:id/cancel",
		{ config, schema: { summary: "Cancel a pass", ...onePass } },
		({ caller, params }) => cancelOwnPass(context, caller, params.id),
	);

	api.post(
		"/passes/:id/text",
		{ config, schema: { summary: "Text a ready pass to its guest", ...onePass } },
		({ caller, params }) => textPass(context, caller, params.id),
	);

	api.post(
		"/passes/:id/dismiss",
		{
			config,
			schema: {
				summary: "Dismiss a pass's notice",
				params: idParams,
				response: { 204: noContent },
			},
		},
		async ({ caller, params }, reply) => {
			await dismissNotice(context, caller, params.id);
			return reply.code(204).send();
		},
	);
}
