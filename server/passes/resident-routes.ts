import {
	allowanceSchema,
	passChangeSchema,
	passRequestSchema,
	passSchema,
	settlementSchema,
} from "@guest-pass/rules";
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
import { changePass } from "./change";
import { createPass, sendAgain } from "./create";
import { settleKey } from "./idempotency";
import { sendUpcoming } from "./long-poll";
import { dismissalSchema } from "./notices";
import { cancelOwnPass, dismiss, listOwnPasses, readAllowance, readOwnPass } from "./resident";
import { textPass } from "./texts";

const listQuery = pageQuery.extend({
	upcoming: flag.describe("The whole upcoming list, with an ETag. Honours `Prefer: wait=10`."),
	notices: flag.describe("With `upcoming`, adds the passes that have an undismissed notice"),
	revisions: flag.describe("With `upcoming`, also wakes for what the Revisions header counts"),
	order: z.enum(["created", "visit"]).default("created"),
});

// What a header can hold, which leaves out what a database cannot.
const settledKey = idempotencyHeader.shape["idempotency-key"].unwrap().regex(/^[\t -\xff]*$/);

const sendAgainBody = z
	.object({
		mobile: z.string().nullish().describe("Refuse unless this is still the guest's mobile"),
	})
	.nullish();

export function residentPassRoutes(api: Api, context: Context): void {
	const config = { access: "resident" } as const;
	const onePass = { params: idParams, response: { 200: passSchema } };
	const keyedPass = { ...onePass, headers: idempotencyHeader };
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
			if (query.upcoming) return sendUpcoming(context, reply, query);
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
			const again = { guestId: params.id, mobile: body?.mobile };
			return reply
				.code(201)
				.send(await sendAgain(context, caller, again, headers["idempotency-key"]));
		},
	);

	api.get(
		"/passes/:id",
		{ config, schema: { summary: "Read a pass", ...onePass } },
		({ caller, params }) => readOwnPass(context, caller, params.id),
	);

	api.patch(
		"/passes/:id",
		{ config, schema: { summary: "Change a pass", body: passChangeSchema, ...keyedPass } },
		({ caller, params, body, headers }) =>
			changePass(context, caller, params.id, body, headers["idempotency-key"]),
	);

	api.post(
		"/passes/:id/cancel",
		{ config, schema: { summary: "Cancel a pass", ...keyedPass } },
		({ caller, params, headers }) =>
			cancelOwnPass(context, caller, params.id, headers["idempotency-key"]),
	);

	api.post(
		"/passes/:id/text",
		{ config, schema: { summary: "Text a ready pass to its guest", ...keyedPass } },
		({ caller, params, headers }) =>
			textPass(context, caller, params.id, headers["idempotency-key"]),
	);

	api.post(
		"/passes/:id/dismiss",
		{
			config,
			schema: {
				summary: "Dismiss a pass's notice",
				params: idParams,
				body: dismissalSchema.nullish(),
				response: { 204: noContent },
			},
		},
		async ({ caller, params, body }, reply) => {
			await dismiss(context, caller, params.id, body ?? {});
			return reply.code(204).send();
		},
	);

	api.post(
		"/keys/settle",
		{
			config,
			schema: {
				summary: "Give what an idempotency key did, or else void it",
				body: z.object({ key: settledKey }),
				response: { 200: settlementSchema },
			},
		},
		({ caller, body }) => settleKey(context, caller, body.key),
	);

	api.get(
		"/allowance",
		{
			config,
			schema: {
				summary: "Read what is left of the daily limits",
				response: { 200: allowanceSchema },
			},
		},
		({ caller }) => readAllowance(context, caller),
	);
}
