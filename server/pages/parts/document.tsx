import type { Locale } from "@guest-pass/rules";
import type { FastifyReply } from "fastify";
import type { ComponentChildren, VNode } from "preact";
import { render } from "preact-render-to-string";

interface DocumentProps {
	title: string;
	locale?: Locale;
	head?: ComponentChildren;
	children: ComponentChildren;
}

export function Document({ title, locale = "en", head, children }: DocumentProps): VNode {
	return (
		<html lang={locale}>
			<head>
				<meta charset="utf-8" />
				<meta name="viewport" content="width=device-width, initial-scale=1" />
				<title>{title}</title>
				<link rel="icon" href="data:," />
				<link rel="stylesheet" href="/assets/palette.css" />
				<link rel="stylesheet" href="/assets/pages.css" />
				{head}
			</head>
			<body>{children}</body>
		</html>
	);
}

/** Every page names people or holds a code, so none is cached or indexed. */
export function sendPage(reply: FastifyReply, page: VNode): FastifyReply {
	return reply
		.type("text/html; charset=utf-8")
		.header("cache-control", "no-store")
		.header("x-robots-tag", "noindex, nofollow")
		.send(`<!doctype html>${render(page)}`);
}
