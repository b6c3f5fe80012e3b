import { STATUS_CODES } from "node:http";
import {
	fieldMessage,
	type Locale,
	LOCALES,
	type ProblemBody,
	type ProblemCode,
	problemMessage,
} from "@guest-pass/rules";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import Negotiator from "negotiator";
import { Problem } from "../core/problem";
import { DatabaseUnavailable, StorageFull } from "../db/engine";

const FRAMEWORK_CODES: Record<number, ProblemCode> = {
	403: "forbidden",
	404: "not_found",
	413: "too_large",
	415: "unsupported_type",
};

export function requestLocale(request: FastifyRequest): Locale {
	return (new Negotiator(request).language([...LOCALES]) as Locale | undefined) ?? "en";
}

/** Turns whatever was thrown into a refusal that is safe to show, and logs what is our fault. */
export function toProblem(error: unknown, request: FastifyRequest): Problem {
	if (error instanceof Problem) return error;
	const { statusCode = 500 } = error as FastifyError;
	if (statusCode >= 400 && statusCode < 500) {
		return new Problem(statusCode, FRAMEWORK_CODES[statusCode] ?? "bad_request");
	}
	request.log.error({ err: error, route: request.routeOptions.url }, "request failed");
	if (error instanceof DatabaseUnavailable) {
		return new Problem(503, "unavailable", { retryAfterSeconds: 1 });
	}
	return error instanceof StorageFull
		? new Problem(507, "storage_full")
		: new Problem(500, "internal");
}

/** An RFC 9457 problem, in the given language. */
export function wordProblem({ status, code, particulars }: Problem, locale: Locale): ProblemBody {
	const errors = particulars.errors?.map((error) => ({
		...error,
		message: fieldMessage(error, locale),
	}));
	const onlyFault = errors?.length === 1 ? errors[0]?.message : undefined;
	const detail =
		particulars.detail ?? onlyFault ?? problemMessage(code, locale, particulars.retryAfterSeconds);
	return {
		title: STATUS_CODES[status] ?? "",
		status,
		code,
		detail,
		errors,
		pass: particulars.pass,
	};
}

export function sendProblem(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
	const problem = toProblem(error, request);
	const { retryAfterSeconds } = problem.particulars;
	if (retryAfterSeconds) reply.header("retry-after", retryAfterSeconds);
	if (problem.status === 401) reply.header("www-authenticate", "Bearer");
	reply
		.code(problem.status)
		.type("application/problem+json; charset=utf-8")
		.send(JSON.stringify(wordProblem(problem, requestLocale(request))));
}
