import { createRequire } from "node:module";
import { basename, dirname } from "node:path";
import { fileURLToPath } from "node:url";
import fastifyStatic from "@fastify/static";
import { PALETTES } from "@guest-pass/rules";
import type { Api } from "../http/api";

// The build keeps this folder beside the bundled server.
const ROOT = fileURLToPath(new URL("assets", import.meta.url));
const FILES = ["pages.css", "gate.css", "public-sans.ttf", "dist/staff.js"];

function variables(palette: Record<string, string>): string {
	const declarations = Object.entries(palette).map(([name, colour]) => `--${name}:${colour}`);
	return `:root{${declarations.join(";")}}`;
}

export async function assets(scope: Api): Promise<void> {
	const options = { config: { access: "anyone" } } as const;
	await scope.register(fastifyStatic, { root: ROOT, serve: false });

	for (const file of FILES) {
		scope.get(`/assets/${file}`, options, (_, reply) =>
			reply.sendFile(file, { maxAge: file.endsWith(".ttf") ? "30d" : 0 }),
		);
	}
	scope.get("/assets/palette.css", options, (_, reply) =>
		reply
			.type("text/css")
			.header("cache-control", "max-age=3600")
			.send(`${variables(PALETTES.dark)}@media print{${variables(PALETTES.light)}}`),
	);
	scope.get("/assets/jsqr.js", options, (_, reply) => {
		const decoder = createRequire(import.meta.url).resolve("jsqr");
		return reply.sendFile(basename(decoder), dirname(decoder));
	});
}
