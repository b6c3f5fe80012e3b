import { cpSync, mkdirSync, readdirSync, rmSync } from "node:fs";
import { join } from "node:path";
import { build } from "esbuild";
import { ROOT } from "./checkout.js";

/**
 * Bundles the command into `folder`. The chunks lie flat, since the code looks for web/ and assets/
 * beside itself.
 * @param {string} folder
 * @returns {Promise<void>}
 */
export async function buildServer(folder) {
	mkdirSync(folder, { recursive: true });
	const { metafile } = await build({
		absWorkingDir: ROOT,
		entryPoints: { "guest-pass": "server/cli/main.ts" },
		outdir: folder,
		bundle: true,
		splitting: true,
		format: "esm",
		platform: "node",
		target: "node20",
		packages: "external",
		alias: { "@guest-pass/rules": "./rules/index.ts" },
		metafile: true,
	});
	const written = Object.keys(metafile.outputs).map((path) => join(ROOT, path));
	for (const name of readdirSync(folder)) {
		const path = join(folder, name);
		if (name.endsWith(".js") && !written.includes(path)) rmSync(path);
	}
	rmSync(join(folder, "assets"), { recursive: true, force: true });
	cpSync(join(ROOT, "server/pages/assets"), join(folder, "assets"), { recursive: true });
	await build({
		entryPoints: [join(ROOT, "server/pages/browser/staff.ts")],
		outfile: join(folder, "assets/dist/staff.js"),
		bundle: true,
		minify: true,
		format: "esm",
		target: "es2020",
	});
}
