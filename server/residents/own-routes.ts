import { deletionRequestSchema, type Me, meChangesSchema, meSchema } from "@guest-pass/rules";
import { residentView } from "../accounts/accounts";
import { changePreferences } from "../accounts/preferences";
import { clockChangesIn } from "../communities/calendar";
import { communityView } from "../communities/communities";
import { instant } from "../core/clock";
import type { Caller, Context } from "../core/context";
import { type Api, noContent } from "../http/api";
import { findOpenDeletionRequest, requestDeletion, withdrawDeletionRequest } from "./deletion";

async function readMe(
	{ db, clock, channels }: Context,
	{ account, community }: Caller,
): Promise<Me> {
	const deletionRequest = await findOpenDeletionRequest(db.sql, account.id);
	const { localeChosen, mailUpdates, mailArrivals } = account;
	const nowMs = clock();
	return {
		resident: { ...residentView(account), localeChosen, mailUpdates, mailArrivals },
		community: {
			...communityView(community, nowMs),
			clockChanges: clockChangesIn(community.timezone, nowMs),
		},
		canText: channels.text !== null,
		canMail: channels.mail !== null,
		deletionRequest: deletionRequest ?? null,
		revisions: { account: account.revision, community: community.revision },
		now: instant(nowMs),
	};
}

export function ownAccountRoutes(api: Api, context: Context): void {
	const config = { access: "resident" } as const;
	const response = { 200: meSchema };

	api.get(
		"/me",
		{ config, schema: { summary: "Read your account and community", response } },
		({ caller }) => readMe(context, caller),
	);

	api.patch(
		"/me",
		{
			config,
			schema: {
				summary: "Choose your language, and what you are mailed about",
				body: meChangesSchema,
				response,
			},
		},
		async ({ caller, body }) =>
			readMe(context, { ...caller, account: await changePreferences(context, caller, body) }),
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

	api.delete(
		"/deletion-requests",
		{
			config,
			schema: { summary: "Withdraw your open deletion request", response: { 204: noContent } },
		},
		async ({ caller }, reply) => {
			await withdrawDeletionRequest(context, caller);
			return reply.code(204).send();
		},
	);
}
