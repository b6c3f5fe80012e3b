import { cleanName } from "@guest-pass/rules";
import type { FastifyReply, FastifyRequest } from "fastify";
import type { VNode } from "preact";
import type { Access, Api } from "../../http/api";
import { toProblem, wordProblem } from "../../http/errors";
import { sendPage } from "../parts/document";
import { type Typed, type PageContext, CurrentPage } from "../parts/page-context";

export type View = (ctx: PageContext) => VNode | Promise<VNode>;
/** Gives the page to show, or the path to go on to. */
export type Action = (ctx: PageContext) => Promise<VNode | string>;

export interface Site {
	page(path: string, view: View): void;
	/** If the action is refused, `again` is shown with the reason and with what was typed. */
	form(path: string, again: View, action: Action): void;
}

export function pageContextOf(request: FastifyRequest, reply: FastifyReply): PageContext {
	const url = new URL(request.url, "http://origin.invalid");
	return {
		request,
		reply,
		caller: request.caller,
		path: url.pathname,
		id: cleanName((request.params as Typed).id ?? ""),
		query: Object.fromEntries(url.searchParams),
		typed: (request.body as Typed | undefined) ?? {},
	};
}

export function show(ctx: PageContext, page: VNode): FastifyReply {
	return sendPage(ctx.reply, <CurrentPage.Provider value={ctx}>{page}</CurrentPage.Provider>);
}

/** Sets the reply's status from an error, and gives the context with that error in words. */
export function refuse(ctx: PageContext, error: unknown): PageContext {
	const problem = toProblem(error, ctx.request);
	const { retryAfterSeconds } = problem.particulars;
	if (retryAfterSeconds) ctx.reply.header("retry-after", retryAfterSeconds);
	ctx.reply.code(problem.status);
	return { ...ctx, problem: wordProblem(problem, "en") };
}

export function siteFor(scope: Api, access: Access): Site {
	const options = { config: { access } };
	return {
		page(path, view) {
			scope.get(path, options, async (request, reply) => {
				const ctx = pageContextOf(request, reply);
				return show(ctx, await view(ctx));
			});
		},
		form(path, again, action) {
			scope.post(path, options, async (request, reply) => {
				const ctx = pageContextOf(request, reply);
				try {
					const next = await action(ctx);
					return typeof next === "string" ? reply.redirect(next, 303) : show(ctx, next);
				} catch (error) {
					const refused = refuse(ctx, error);
					return show(refused, await again(refused));
				}
			});
		},
	};
}
