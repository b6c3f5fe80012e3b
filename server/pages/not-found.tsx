import type { Locale } from "@guest-pass/rules";
import Negotiator from "negotiator";
import { notFound } from "../core/problem";
import type { Api } from "../http/api";
import { requestLocale, sendProblem } from "../http/errors";
import { Document, sendPage } from "./parts/document";

const EN = {
	title: "There's no page here",
	advice: "Check the address. If it came in a message, ask for it to be sent again.",
	links: { "/app/": "The app", "/office": "The office", "/gate": "The gate" },
};

const WORDING: Record<Locale, typeof EN> = {
	en: EN,
	es: {
		title: "Aquí no hay ninguna página",
		advice: "Revisa la dirección. Si llegó en un mensaje, pide que te la reenvíen.",
		links: { "/app/": "La app", "/office": "La oficina", "/gate": "La entrada" },
	},
};

/** Answers an unknown address with a page for a person, and with a problem for a program. */
export function notFoundPage(scope: Api): void {
	scope.setNotFoundHandler((request, reply) => {
		const wanted = new Negotiator(request).mediaType(["application/json", "text/html"]);
		if (wanted !== "text/html") return sendProblem(notFound(), request, reply);
		const locale = requestLocale(request);
		const { title, advice, links } = WORDING[locale];
		return sendPage(
			reply.code(404),
			<Document title={title} locale={locale}>
				<header class="guest">Guest Pass</header>
				<main class="guest">
					<h1>{title}</h1>
					<p class="lead">{advice}</p>
					{Object.entries(links).map(([href, name]) => (
						<a class="link" href={href}>
							{name}
						</a>
					))}
				</main>
			</Document>,
		);
	});
}
