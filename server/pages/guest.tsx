import { formatCode, formatDateRange, type Locale, LOCALES, translator } from "@guest-pass/rules";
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

async function viewPass(pass: GuestsView, locale: Locale): Promise<VNode> {
	const t = translator(locale);
	return (
		<Document title={`${t("guestPage.title")} · ${pass.communityName}`} locale={locale}>
			<header class="guest">{pass.communityName}</header>
			<main class="guest">
				<h1>{pass.guestName}</h1>
				<p class="lead">{formatDateRange(pass, locale, pass.today)}</p>
				<PassChip status={pass.status} locale={locale} />
				{pass.code ? (
					<>
						<img class="qr" src={await drawQr(pass.code)} alt={t("guestPage.qr")} />
						<p class="code" translate={false}>
							{formatCode(pass.code)}
						</p>
						<p class="dim">
							{pass.startDate > pass.today ? t("guestPage.showLater") : t("guestPage.show")}
						</p>
					</>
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

/** The page that a guest's text links to. It opens in the language of that text. */
export function guestPage(scope: Api, context: Context): void {
	scope.get(
		"/p/:token",
		{
			config: { access: "anyone" },
			schema: {
				params: z.object({ token: addressText }),
				querystring: z.object({ lang: z.enum(LOCALES).optional().catch(undefined) }),
			},
			errorHandler(error, request, reply) {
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
			},
		},
		async ({ params, query }, reply) => {
			const pass = await readByLink(context, params.token);
			return sendPage(reply, await viewPass(pass, query.lang ?? pass.locale));
		},
	);
}
