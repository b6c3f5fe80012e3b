import { cleanName } from "@guest-pass/rules";
import type { FastifyReply, FastifyRequest } from "fastify";
import type { VNode } from "preact";
import type { Access, Api } from "../../http/api";
import { toProblem, wordProblem } from "../../http/errors";
import { sendPage } from "../parts/document";
import { type Typed, type Visit, VisitContext } from "../parts/visit";

export type View = (visit: Visit) => VNode | Promise<VNode>;
/** Gives the page to show, or the path to go on to. */
export type Action = (visit: Visit) => Promise<VNode | string>;

export interface Site {
	page(path: string, view: View): void;
	/** If the action is refused, `again` is shown with the reason and with what was typed. */
	form(path: string, again: View, action: Action): void;
}

export function visitOf(request: FastifyRequest, reply: FastifyReply): Visit {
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

export function show(visit: Visit, page: VNode): FastifyReply {
	return sendPage(visit.reply, <VisitContext.Provider value={visit}>{page}</VisitContext.Provider>);
}

/** Sets the reply's status from an error, and gives the visit with that error in words. */
export function refuse(visit: Visit, error: unknown): Visit {
	const problem = toProblem(error, visit.request);
	const { retryAfterSeconds } = problem.particulars;
	if (retryAfterSeconds) visit.reply.header("retry-after", retryAfterSeconds);
	visit.reply.code(problem.status);
	return { ...visit, problem: wordProblem(problem, "en") };
}

export function siteFor(scope: Api, access: Access): Site {
	const options = { config: { access } };
	return {
		page(path, view) {
			scope.get(path, options, async (request, reply) => {
				const visit = visitOf(request, reply);
				return show(visit, await view(visit));
			});
		},
		form(path, again, action) {
			scope.post(path, options, async (request, reply) => {
				const visit = visitOf(request, reply);
				try {
					const next = await action(visit);
					return typeof next === "string" ? reply.redirect(next, 303) : show(visit, next);
				} catch (error) {
					const refused = refuse(visit, error);
					return show(refused, await again(refused));
				}
			});
		},
	};
}
