import { deletionRequestSchema, LOCALES, type Me, meSchema } from "@guest-pass/rules";
import * as z from "zod";
import { residentView } from "../accounts/accounts";
import { communityView } from "../communities/communities";
import { instant } from "../core/clock";
import type { Caller, Context } from "../core/context";
import type { Api } from "../http/api";
import { requestDeletion } from "./deletion";

function meView({ account, community }: Caller, nowMs: number): Me {
	return {
		resident: residentView(account),
		community: communityView(community, nowMs),
		now: instant(nowMs),
	};
}

export function ownAccountRoutes(api: Api, context: Context): void {
	const config = { access: "resident" } as const;
	const response = { 200: meSchema };

	api.get(
		"/me",
		{ config, schema: { summary: "Read your account and community", response } },
		async ({ caller }) => meView(caller, context.clock()),
	);

	api.patch(
		"/me",
		{
			config,
			schema: {
				summary: "Choose the language of your texts and mail",
				body: z.object({ locale: z.enum(LOCALES) }),
				response,
			},
		},
		async ({ caller, body }) => {
			await context.db.sql
				.updateTable("accounts")
				.set(body)
				.where("id", "=", caller.account.id)
				.execute();
			return meView({ ...caller, account: { ...caller.account, ...body } }, context.clock());
		},
	);

	api.post(
		"/deletion-requests",
		{
			config,
			schema: {
				summary: "Ask the office to delete your data",
				response: { 201: deletionRequestSchema },
			},
		},
		async ({ caller }, reply) => reply.code(201).send(await requestDeletion(context, caller)),
	);
}
