import { mkdtempSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { brotliCompressSync, constants, gzipSync } from "node:zlib";
import { generateSW } from "workbox-build";
import { npm } from "./checkout.js";

const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf|ico)$/;
/** The top quality, 11, takes some twenty times as long. */
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

/**
 * Writes the service worker that opens the app with no network. It holds the export's files, and
 * leaves every other request to the network.
 * @param {string} web
 * @returns {Promise<void>}
 */
export async function writeServiceWorker(web) {
	const { warnings } = await generateSW({
		swDest: join(web, "service-worker.js"),
		globDirectory: web,
		globPatterns: ["**/*.{js,css,html,json,png,ttf,ico}"],
		globIgnores: ["metadata.json"],
		maximumFileSizeToCacheInBytes: 10_000_000,
		dontCacheBustURLsMatching: /^(_expo|assets)\//,
		navigateFallback: "index.html",
		navigateFallbackAllowlist: [/^\/app($|[/?])/],
		// The app is one script, so a page that is open needs nothing of the release it came from.
		skipWaiting: true,
		cleanupOutdatedCaches: true,
		inlineWorkboxRuntime: true,
		sourcemap: false,
	});
	if (warnings.length > 0) throw new Error(warnings.join("\n"));
}

/**
 * Exports the residents' app to `folder`/web, with the compressed copies that the server sends.
 * @param {string} folder
 * @returns {Promise<void>}
 */
export async function buildWeb(folder) {
	// Made apart and then swapped in, so that a running server never has half an app.
	const draft = mkdtempSync(join(folder, ".web-"));
	process.once("exit", () => rmSync(draft, { recursive: true, force: true }));
	const web = join(draft, "web");
	npm(
		["exec", "-w", "phone", "--", "expo", "export", "--platform", "web", "--output-dir", web],
		{ EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_NO_DOTENV: "1", GUEST_PASS_WEB_BUILD: "1" },
		{ quiet: true },
	);
	await writeServiceWorker(web);
	for (const name of readdirSync(web, { recursive: true, encoding: "utf8" })) {
		if (!COMPRESSIBLE.test(name)) continue;
		const content = readFileSync(join(web, name));
		writeFileSync(join(web, `${name}.gz`), gzipSync(content, { level: 9 }));
		writeFileSync(join(web, `${name}.br`), brotliCompressSync(content, BROTLI));
	}
	rmSync(join(folder, "web"), { recursive: true, force: true });
	renameSync(web, join(folder, "web"));
}
