import { spawnSync } from "node:child_process";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("..", import.meta.url));

/**
 * Runs npm in the checkout, and ends this process if it fails. All that it prints goes to stderr,
 * since `npm pack` answers on stdout.
 * @param {string[]} args
 * @param {NodeJS.ProcessEnv} env
 * @param {{ quiet?: boolean }} options A quiet run shows its stdout only if it fails.
 * @returns {void}
 */
export function npm(args, env, { quiet } = {}) {
	const cli = process.env.npm_execpath;
	if (!cli) throw new Error("Run this through npm, as in: npm run build");
	const { status, stdout } = spawnSync(process.execPath, [cli, ...args], {
		cwd: ROOT,
		stdio: ["ignore", quiet ? "pipe" : 2, 2],
		env: { ...process.env, ...env },
	});
	if (status === 0) return;
	process.stderr.write(stdout ?? "");
	process.exit(status ?? 1);
}
