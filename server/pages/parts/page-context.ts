import type { ProblemBody } from "@guest-pass/rules";
import type { FastifyReply, FastifyRequest } from "fastify";
import { createContext } from "preact";
import { useContext } from "preact/hooks";
import type { Caller } from "../../core/context";

export type Typed = Partial<Record<string, string>>;

/** One request for a staff page. */
export interface PageContext {
	request: FastifyRequest;
	reply: FastifyReply;
	/** Unset on the pages that are open to anyone. */
	caller: Caller;
	path: string;
	/** The `:id` in the path. */
	id: string;
	query: Typed;
	/** The fields of the form that was posted. */
	typed: Typed;
	/** Why that form was refused. */
	problem?: ProblemBody;
}

export const CurrentPage = createContext<PageContext | null>(null);

export function usePageContext(): PageContext {
	return useContext(CurrentPage)!;
}
