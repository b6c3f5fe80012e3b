// Usage: setup.js install | server | all
// Does what is missing or stale, and no more. It runs before any package is installed, so it is
// plain JavaScript and loads the builders late.
import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { ROOT } from "./checkout.js";
import { installWhatIsMissing } from "./install.js";

const DIST = join(ROOT, "dist");
const NOT_SOURCE = /^(\..*|node_modules|test|dist|android|ios|expo-env\.d\.ts)$/;
const SHARED_SOURCES = ["rules", "package-lock.json"];

/**
 * @param {string} path
 * @returns {string[]}
 */
function filesAt(path) {
	if (!statSync(join(ROOT, path)).isDirectory()) return [path];
	const names = readdirSync(join(ROOT, path)).filter((name) => !NOT_SOURCE.test(name));
	return names.sort().flatMap((name) => filesAt(join(path, name)));
}

/**
 * @param {{ title: string, output: string, sources: string[] }} part
 * @param {() => Promise<void>} build
 * @returns {Promise<void>}
 */
async function buildIfStale({ title, output, sources }, build) {
	const hash = createHash("sha256");
	for (const file of [...sources, ...SHARED_SOURCES].flatMap(filesAt)) {
		hash.update(file).update(readFileSync(join(ROOT, file)));
	}
	const digest = hash.digest("hex");
	const stamp = join(DIST, `.${output}.stamp`);
	const exists = existsSync(join(DIST, output)) && existsSync(stamp);
	if (exists && readFileSync(stamp, "utf8") === digest) return;
	console.error(`Building ${title}.`);
	await build();
	writeFileSync(stamp, digest);
}

// The install that this script starts runs `prepare`, which is this script.
if (process.env.GUEST_PASS_INSTALLING) process.exit();
const goal = process.argv[2];

installWhatIsMissing();
if (goal !== "install") {
	const sources = ["server", "package.json", "tsconfig.json", "scripts/build-server.js"];
	await buildIfStale({ title: "the server", output: "guest-pass.js", sources }, async () =>
		(await import("./build-server.js")).buildServer(DIST),
	);
}
if (goal === "all") {
	const sources = ["phone", "scripts/build-web.js"];
	await buildIfStale({ title: "the app for the web", output: "web", sources }, async () =>
		(await import("./build-web.js")).buildWeb(DIST),
	);
}
