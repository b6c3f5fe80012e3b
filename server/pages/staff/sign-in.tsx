import {
	forgotPasswordSchema,
	type LinkCheck,
	PASSWORD_LENGTH,
	setPasswordSchema,
	signInSchema,
} from "@guest-pass/rules";
import type { VNode } from "preact";
import { endBrowserSession, grantBrowserSession } from "../../accounts/browser-sessions";
import {
	checkLink,
	forgotPassword,
	linkExpired,
	SET_PASSWORD_PATHS,
} from "../../accounts/password-links";
import { setPassword } from "../../accounts/set-password";
import { type SignedIn, signIn } from "../../accounts/sign-in";
import type { Client } from "../../accounts/sign-in-limits";
import type { Account, Context } from "../../core/context";
import { invalid, parseFields } from "../../core/problem";
import { Field, Form } from "../parts/form";
import type { PageContext } from "../parts/page-context";
import { Shell } from "../parts/shell";
import { deviceCookie, newLinkCookie, sessionCookie } from "./cookie";
import type { Site } from "./site";

const realm = "staff";

/** Only a page of our own that this role may see, so that a link cannot send staff elsewhere. */
function landing({ role }: Account, next = ""): string {
	const area = /^\/(office|gate)([/?][!-~]*)?$/.exec(next)?.[1];
	if (area === "gate" || area === role) return next;
	return role === "office" ? "/office" : "/gate";
}

function viewSignIn({ query, typed }: PageContext): VNode {
	return (
		<Shell title="Staff sign-in" narrow>
			<Form action="/office/sign-in" submit="Sign in" hidden={{ next: typed.next ?? query.next }}>
				<Field name="email" label="Email" type="email" autocomplete="username" />
				<Field name="password" label="Password" type="password" autocomplete="current-password" />
			</Form>
			<div class="actions">
				<a class="link" href="/office/forgot-password">
					Forgot password
				</a>
				<a class="link" href="/app/">
					I'm a resident
				</a>
			</div>
		</Shell>
	);
}

function DeadLink({ email, canMail }: LinkCheck): VNode {
	return (
		<Shell title="This link no longer works" narrow>
			<p>
				{email} has a password. If you don't know it,{" "}
				{canMail
					? "get a new link by mail."
					: "ask the office, or whoever runs this server, for a new link."}
			</p>
			<div class="actions">
				<a class="primary" href="/office/sign-in">
					Sign in
				</a>
				{canMail && (
					<Form
						action="/office/forgot-password"
						submit="Mail me a link"
						look="button"
						hidden={{ email }}
					/>
				)}
			</div>
		</Shell>
	);
}

export function signInPages(site: Site, context: Context): void {
	function clientOf({ request }: PageContext): Client {
		return { address: request.ip, deviceToken: deviceCookie.read(context, request) };
	}

	async function leaveSession({ request }: PageContext): Promise<void> {
		const token = sessionCookie.read(context, request);
		if (token) await endBrowserSession(context, token);
	}

	async function beginSession(
		ctx: PageContext,
		{ token, account, deviceToken }: SignedIn<{ token: string; account: Account }>,
	): Promise<string> {
		await leaveSession(ctx);
		sessionCookie.write(context, ctx.reply, token);
		deviceCookie.write(context, ctx.reply, deviceToken);
		return landing(account, ctx.typed.next);
	}

	const viewForgot = (): VNode => (
		<Shell title="Forgot password" narrow>
			{context.channels.mail ? (
				<Form action="/office/forgot-password" submit="Mail me a link">
					<Field name="email" label="Email" type="email" autocomplete="username" />
				</Form>
			) : (
				<p>This server sends no mail. Ask whoever runs it for a new set-password link.</p>
			)}
			<a class="link" href="/office/sign-in">
				Back to sign-in
			</a>
		</Shell>
	);

	async function viewSetPassword(ctx: PageContext): Promise<VNode> {
		const token = ctx.typed.token ?? ctx.query.token ?? "";
		const link = await checkLink(context, realm, token);
		if (!link.usable) {
			if (!link.hasPassword) throw linkExpired();
			ctx.reply.code(410);
			// The page explains the refusal better than its own wording, which is about invitations.
			delete ctx.problem;
			return <DeadLink {...link} />;
		}
		const secret = { type: "password", autocomplete: "new-password" } as const;
		const hint = `At least ${PASSWORD_LENGTH.min} characters`;
		return (
			<Shell title="Set your password" narrow>
				<Form action={SET_PASSWORD_PATHS.staff} submit="Save password" hidden={{ token }}>
					<Field name="email" label="Email" value={link.email} autocomplete="username" readOnly />
					<Field name="password" label="New password" hint={hint} {...secret} />
					<Field name="confirmation" label="Confirm password" {...secret} />
				</Form>
			</Shell>
		);
	}

	site.page("/office/sign-in", viewSignIn);
	site.form("/office/sign-in", viewSignIn, async (ctx) => {
		const attempt = { ...parseFields(signInSchema, ctx.typed), ...clientOf(ctx) };
		return beginSession(ctx, await signIn(context, { ...attempt, realm }, grantBrowserSession));
	});

	site.form("/office/sign-out", viewSignIn, async (ctx) => {
		await leaveSession(ctx);
		sessionCookie.write(context, ctx.reply, null);
		newLinkCookie.write(context, ctx.reply, null);
		return "/office/sign-in";
	});

	site.page("/office/forgot-password", viewForgot);
	site.form("/office/forgot-password", viewForgot, async ({ typed }) => {
		await forgotPassword(context, realm, parseFields(forgotPasswordSchema, typed).email);
		return context.channels.mail ? "/office/sign-in?done=mailed" : "/office/forgot-password";
	});

	site.page(SET_PASSWORD_PATHS.staff, viewSetPassword);
	site.form(SET_PASSWORD_PATHS.staff, viewSetPassword, async (ctx) => {
		const choice = { ...parseFields(setPasswordSchema, ctx.typed), ...clientOf(ctx) };
		if (choice.password !== ctx.typed.confirmation) {
			throw invalid([{ field: "confirmation", code: "password_mismatch" }]);
		}
		return beginSession(ctx, await setPassword(context, { ...choice, realm }, grantBrowserSession));
	});
}
