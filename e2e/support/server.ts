import { existsSync } from "node:fs";
import { join, resolve } from "node:path";
import { fileURLToPath } from "node:url";
import { tsImport } from "tsx/esm/api";
import type * as StandIn from "../../server/test/stand-in";

// Playwright's own compiler differs from the one that builds the server, so tsx loads it.
const standIn: typeof StandIn = await tsImport("../../server/test/stand-in.ts", import.meta.url);

export const { PASSWORD } = standIn;

/** A Wednesday morning in the test community's zone, so that no test meets midnight by chance. */
export const NOW = "2027-03-10T17:38:00Z";
export const TODAY = "2027-03-10";

export const WEB_ROOT = resolve(
	process.env.WEB_ROOT || fileURLToPath(new URL("../../dist/web", import.meta.url)),
);

export function startServer(options: Parameters<typeof StandIn.startStandIn>[0] = {}) {
	return standIn.startStandIn({ now: NOW, webRoot: WEB_ROOT, ...options });
}

export function requireWebBuild() {
	if (existsSync(join(WEB_ROOT, "index.html"))) return;
	throw new Error(`No web build in ${WEB_ROOT}. Run "npm run build", or set WEB_ROOT.`);
}
