import { existsSync, readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { join } from "node:path";
import { npm, ROOT } from "./checkout.js";

/** @typedef {Record<string, { version?: string, optional?: boolean }>} Packages */

/** @type {(lockfile: string) => Packages} */
const packagesIn = (lockfile) => JSON.parse(readFileSync(join(ROOT, lockfile), "utf8")).packages;

// npm writes this as the last step of any install, whoever asked for it.
const INSTALLED = "node_modules/.package-lock.json";

/** @returns {boolean} */
function matchesLockfile() {
	if (!existsSync(join(ROOT, INSTALLED))) return false;
	const installed = packagesIn(INSTALLED);
	return Object.entries(packagesIn("package-lock.json")).every(
		([path, { version, optional }]) =>
			path === "" || (installed[path] ? installed[path].version === version : optional),
	);
}

/** @returns {boolean} False after a change of Node version, or an install without scripts. */
function sqliteLoads() {
	try {
		const Sqlite = createRequire(import.meta.url)("better-sqlite3");
		new Sqlite(":memory:").close();
		return true;
	} catch {
		return false;
	}
}

/** @returns {void} */
export function installWhatIsMissing() {
	const env = { GUEST_PASS_INSTALLING: "1" };
	if (!matchesLockfile()) {
		console.error("Installing packages. The first time takes a few minutes.");
		const command = existsSync(join(ROOT, "node_modules")) ? ["install", "--no-save"] : ["ci"];
		npm([...command, "--include=dev", "--no-audit", "--no-fund"], env);
	}
	if (!sqliteLoads()) {
		console.error(`Building SQLite for Node ${process.versions.node}.`);
		npm(["rebuild", "better-sqlite3"], env);
	}
}
