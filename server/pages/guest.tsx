import {
	formatCode,
	formatVisitDays,
	formatWeekday,
	type Locale,
	LOCALES,
	nextDateOf,
	translator,
} from "@guest-pass/rules";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import type { VNode } from "preact";
import * as z from "zod";
import type { Context } from "../core/context";
import { addressText, type Api } from "../http/api";
import { requestLocale, toProblem, wordProblem } from "../http/errors";
import { type GuestsView, readByLink } from "../passes/guest-link";
import { PassChip } from "./parts/chip";
import { Document, sendPage } from "./parts/document";

async function drawQr(code: string): Promise<string> {
	const { toString } = await import("qrcode");
	const svg = await toString(code, { type: "svg", margin: 4 });
	return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

async function viewCode(pass: GuestsView, code: string, locale: Locale): Promise<VNode> {
	const t = translator(locale);
	const nextDate = nextDateOf(pass, pass.today);
	return (
		<>
			<img class="qr" src={await drawQr(code)} alt={t("guestPage.qr")} />
			<p class="code" translate={false}>
				{formatCode(code)}
			</p>
			<p class="dim">
				{nextDate && nextDate !== pass.today
					? t("guestPage.showLater", { date: formatWeekday(nextDate, locale, pass.today) })
					: t("guestPage.show")}
			</p>
			{pass.directions && (
				<>
					<h2>{t("guestPage.directions")}</h2>
					<p dir="auto">{pass.directions}</p>
				</>
			)}
			<a class="link" href={`${new URL(pass.link).pathname}/calendar.ics?lang=${locale}`}>
				{t("guestPage.addToCalendar")}
			</a>
		</>
	);
}

async function viewPass(pass: GuestsView, locale: Locale): Promise<VNode> {
	const t = translator(locale);
	const days = formatVisitDays(pass, locale, pass.today);
	return (
		<Document title={`${t("guestPage.title")} · ${pass.communityName}`} locale={locale}>
			<header class="guest">{pass.communityName}</header>
			<main class="guest">
				<h1>{pass.guestName}</h1>
				<p class="lead">{pass.multiDay ? days : `${days} · ${t("guestPage.oneEntry")}`}</p>
				<p class="dim">{t("guestPage.host", { hostName: pass.hostName })}</p>
				<PassChip status={pass.status} locale={locale} />
				{pass.code ? (
					await viewCode(pass, pass.code, locale)
				) : (
					<p class="lead">{t("guestPage.over")}</p>
				)}
				{LOCALES.filter((other) => other !== locale).map((other) => (
					<a class="link" href={`?lang=${other}`} lang={other}>
						{translator(other)("languageName")}
					</a>
				))}
			</main>
		</Document>
	);
}

function errorHandler(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
	const locale = requestLocale(request);
	const t = translator(locale);
	const { status, detail } = wordProblem(toProblem(error, request), locale);
	sendPage(
		reply.code(status),
		<Document title={t("guestPage.title")} locale={locale}>
			<main class="guest">
				<h1>{t("guestPage.title")}</h1>
				<p class="lead">{status === 404 ? t("guestPage.unknown") : detail}</p>
			</main>
		</Document>,
	);
}

/** The page that a guest's text links to. It opens in the language of that text. */
export function guestPage(scope: Api, context: Context): void {
	const options = {
		config: { access: "anyone" },
		schema: {
			params: z.object({ token: addressText }),
			querystring: z.object({ lang: z.enum(LOCALES).optional().catch(undefined) }),
		},
		errorHandler,
	} as const;

	scope.get("/p/:token", options, async ({ params, query }, reply) => {
		const pass = await readByLink(context, params.token);
		return sendPage(reply, await viewPass(pass, query.lang ?? pass.locale));
	});

	scope.get("/p/:token/calendar.ics", options, async ({ params, query }, reply) => {
		const pass = await readByLink(context, params.token);
		const locale = query.lang ?? pass.locale;
		// The pass ended while its page was open, and the page says so.
		if (!pass.code) return reply.redirect(`/p/${params.token}?lang=${locale}`);
		const { calendarFile } = await import("./guest-calendar");
		return reply
			.type("text/calendar; charset=utf-8")
			.header("content-disposition", 'inline; filename="guest-pass.ics"')
			.header("cache-control", "no-store")
			.header("x-robots-tag", "noindex, nofollow")
			.send(calendarFile(pass, locale, context.clock()));
	});
}
