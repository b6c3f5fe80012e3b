import {
	forgotPasswordReplySchema,
	forgotPasswordSchema,
	linkCheckSchema,
	setPasswordSchema,
	signInSchema,
	tokensSchema,
} from "@guest-pass/rules";
import * as z from "zod";
import type { Context } from "../core/context";
import type { Realm } from "../db/tables";
import { type Api, noContent } from "../http/api";
import { checkLink, forgotPassword } from "./password-links";
import { setPassword } from "./set-password";
import { signIn } from "./sign-in";
import { grantTokens, refresh, signOut } from "./tokens";

const refreshTokenBody = z.object({ refreshToken: z.string() });

export function authRoutes(api: Api, context: Context, realm: Realm): void {
	const base = realm === "staff" ? "/staff/auth" : "/auth";
	const config = { access: "anyone" } as const;
	const response = { 200: tokensSchema };

	api.post(
		`${base}/login`,
		{ config, schema: { summary: "Sign in", body: signInSchema, response } },
		({ body, ip }) => signIn(context, { ...body, realm, address: ip }, grantTokens),
	);

	api.post(
		`${base}/refresh`,
		{ config, schema: { summary: "Get new tokens", body: refreshTokenBody, response } },
		({ body }) => refresh(context, realm, body.refreshToken),
	);

	api.post(
		`${base}/logout`,
		{
			config,
			schema: { summary: "End a sign-in", body: refreshTokenBody, response: { 204: noContent } },
		},
		async ({ body }, reply) => {
			await signOut(context, realm, body.refreshToken);
			return reply.code(204).send();
		},
	);

	api.post(
		`${base}/check-link`,
		{
			config,
			schema: {
				summary: "Say whose set-password link this is, and whether it works",
				body: setPasswordSchema.pick({ token: true }),
				response: { 200: linkCheckSchema },
			},
		},
		({ body }) => checkLink(context, realm, body.token),
	);

	api.post(
		`${base}/set-password`,
		{
			config,
			schema: { summary: "Set a password from a link", body: setPasswordSchema, response },
		},
		({ body, ip }) => setPassword(context, { ...body, realm, address: ip }, grantTokens),
	);

	api.post(
		`${base}/forgot-password`,
		{
			config,
			schema: {
				summary: "Mail a set-password link",
				body: forgotPasswordSchema,
				response: { 202: forgotPasswordReplySchema },
			},
		},
		async ({ body }, reply) => {
			await forgotPassword(context, realm, body.email);
			return reply.code(202).send({ canMail: context.channels.mail !== null });
		},
	);
}
