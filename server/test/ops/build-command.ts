import { mkdirSync, mkdtempSync, rmSync } from "node:fs";
import { join } from "node:path";
import { buildServer } from "../../../scripts/build-server.js";

/** Bundles the command afresh for this run, in a place from which it finds its dependencies. */
export default async function setup({ provide }) {
	const cache = join(import.meta.dirname, "../../../node_modules/.cache");
	mkdirSync(cache, { recursive: true });
	const folder = mkdtempSync(join(cache, "guest-pass-"));
	await buildServer(folder);
	provide("command", join(folder, "guest-pass.js"));
	return () => rmSync(folder, { recursive: true });
}
