import { cpSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { build } from "esbuild";
import { ROOT } from "./checkout.js";

/**
 * @param {string[]} inputs The files that went into a bundle.
 * @returns {string}
 */
function licencesOf(inputs) {
	const libraries = inputs.flatMap(
		(path) => /.*node_modules\/(@[^/]+\/)?[^/]+/.exec(path)?.[0] ?? [],
	);
	const files = [...new Set(libraries)].flatMap((library) =>
		readdirSync(join(ROOT, library))
			.filter((name) => /^licen[cs]e/i.test(name))
			.map((name) => join(library, name)),
	);
	return files.map((file) => `${file}\n\n${readFileSync(join(ROOT, file), "utf8")}`).join("\n\n");
}

/**
 * Bundles the command into `folder`. The chunks lie flat, since the code looks for web/ and assets/
 * beside itself. Libraries of hundreds of small files are slow to load, so package.json lists those
 * under devDependencies, and they are bundled too.
 * @param {string} folder
 * @returns {Promise<void>}
 */
export async function buildServer(folder) {
	const { dependencies } = JSON.parse(readFileSync(join(ROOT, "package.json"), "utf8"));
	mkdirSync(folder, { recursive: true });
	const { metafile } = await build({
		absWorkingDir: ROOT,
		entryPoints: {
			"guest-pass": "server/cli/main.ts",
			"sqlite-worker": "server/db/sqlite-worker.js",
			"workbook-worker": "server/residents/roster/workbook-worker.js",
		},
		outdir: folder,
		bundle: true,
		splitting: true,
		format: "esm",
		platform: "node",
		target: "node20",
		external: Object.keys(dependencies),
		alias: { "@guest-pass/rules": "./rules/index.ts" },
		metafile: true,
	});
	writeFileSync(join(folder, "licences.txt"), licencesOf(Object.keys(metafile.inputs)));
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
