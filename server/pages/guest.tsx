import { formatCode, formatDateRange, type Locale, LOCALES } from "@guest-pass/rules";
import type { VNode } from "preact";
import * as z from "zod";
import type { Context } from "../core/context";
import { addressText, type Api } from "../http/api";
import { requestLocale, toProblem, wordProblem } from "../http/errors";
import { type GuestsView, readByLink } from "../passes/guest-link";
import { PassChip } from "./parts/chip";
import { Document, sendPage } from "./parts/document";

const EN = {
	language: "English",
	title: "Guest pass",
	qr: "QR code",
	show: "Show this code at the gate.",
	showLater: "Show this code at the gate on the dates above.",
	over: "This pass no longer opens the gate. Ask your host for a new one.",
	unknown: "This link doesn't lead to a pass. Ask your host to send it again.",
};

const WORDING: Record<Locale, typeof EN> = {
	en: EN,
	es: {
		language: "Español",
		title: "Pase de invitado",
		qr: "Código QR",
		show: "Muestra este código en la entrada.",
		showLater: "Muestra este código en la entrada en las fechas indicadas.",
		over: "Este pase ya no da acceso. Pide uno nuevo a quien te invitó.",
		unknown: "Este enlace no lleva a ningún pase. Pide a quien te invitó que lo reenvíe.",
	},
};

async function drawQr(code: string): Promise<string> {
	const { toString } = await import("qrcode");
	const svg = await toString(code, { type: "svg", margin: 4 });
	return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

async function viewPass(pass: GuestsView, locale: Locale): Promise<VNode> {
	const words = WORDING[locale];
	return (
		<Document title={`${words.title} · ${pass.communityName}`} locale={locale}>
			<header class="guest">{pass.communityName}</header>
			<main class="guest">
				<h1>{pass.guestName}</h1>
				<p class="lead">{formatDateRange(pass, locale, pass.today)}</p>
				<PassChip status={pass.status} locale={locale} />
				{pass.code ? (
					<>
						<img class="qr" src={await drawQr(pass.code)} alt={words.qr} />
						<p class="code" translate={false}>
							{formatCode(pass.code)}
						</p>
						<p class="dim">{pass.startDate > pass.today ? words.showLater : words.show}</p>
					</>
				) : (
					<p class="lead">{words.over}</p>
				)}
				{LOCALES.filter((other) => other !== locale).map((other) => (
					<a class="link" href={`?lang=${other}`} lang={other}>
						{WORDING[other].language}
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
				const { status, detail } = wordProblem(toProblem(error, request), locale);
				sendPage(
					reply.code(status),
					<Document title={WORDING[locale].title} locale={locale}>
						<main class="guest">
							<h1>{WORDING[locale].title}</h1>
							<p class="lead">{status === 404 ? WORDING[locale].unknown : detail}</p>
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
