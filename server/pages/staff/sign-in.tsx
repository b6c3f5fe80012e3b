import {
	forgotPasswordSchema,
	PASSWORD_LENGTH,
	setPasswordSchema,
	signInSchema,
} from "@guest-pass/rules";
import type { VNode } from "preact";
import {
	forgotPassword,
	readLink,
	SET_PASSWORD_PATHS,
	setPassword,
} from "../../accounts/password-links";
import { endBrowserSession, grantBrowserSession } from "../../accounts/browser-sessions";
import { signIn } from "../../accounts/sign-in";
import type { Account, Context } from "../../core/context";
import { invalid, parseFields } from "../../core/problem";
import { Field, Form } from "../parts/form";
import { Shell } from "../parts/shell";
import type { PageContext } from "../parts/page-context";
import { setSessionCookie, sessionToken } from "./cookie";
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

export function signInPages(site: Site, context: Context): void {
	async function leaveSession({ request }: PageContext): Promise<void> {
		const token = sessionToken(context, request);
		if (token) await endBrowserSession(context, token);
	}

	async function beginSession(
		ctx: PageContext,
		{ token, account }: { token: string; account: Account },
	): Promise<string> {
		await leaveSession(ctx);
		setSessionCookie(context, ctx.reply, token);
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

	async function viewSetPassword({ query, typed }: PageContext): Promise<VNode> {
		const token = typed.token ?? query.token ?? "";
		const { email } = await readLink(context.db.sql, realm, token, context.clock());
		const secret = { type: "password", autocomplete: "new-password" } as const;
		const hint = `At least ${PASSWORD_LENGTH.min} characters`;
		return (
			<Shell title="Set your password" narrow>
				<Form action={SET_PASSWORD_PATHS.staff} submit="Save password" hidden={{ token }}>
					<Field name="email" label="Email" value={email} autocomplete="username" readOnly />
					<Field name="password" label="New password" hint={hint} {...secret} />
					<Field name="confirmation" label="Confirm password" {...secret} />
				</Form>
			</Shell>
		);
	}

	site.page("/office/sign-in", viewSignIn);
	site.form("/office/sign-in", viewSignIn, async (ctx) => {
		const attempt = { ...parseFields(signInSchema, ctx.typed), address: ctx.request.ip };
		return beginSession(ctx, await signIn(context, { ...attempt, realm }, grantBrowserSession));
	});

	site.form("/office/sign-out", viewSignIn, async (ctx) => {
		await leaveSession(ctx);
		setSessionCookie(context, ctx.reply, null);
		return "/office/sign-in";
	});

	site.page("/office/forgot-password", viewForgot);
	site.form("/office/forgot-password", viewForgot, async ({ typed }) => {
		await forgotPassword(context, realm, parseFields(forgotPasswordSchema, typed).email);
		return "/office/sign-in?done=mailed";
	});

	site.page(SET_PASSWORD_PATHS.staff, viewSetPassword);
	site.form(SET_PASSWORD_PATHS.staff, viewSetPassword, async (ctx) => {
		const choice = { ...parseFields(setPasswordSchema, ctx.typed), address: ctx.request.ip };
		if (choice.password !== ctx.typed.confirmation) {
			throw invalid([{ field: "confirmation", code: "password_mismatch" }]);
		}
		return beginSession(ctx, await setPassword(context, { ...choice, realm }, grantBrowserSession));
	});
}
