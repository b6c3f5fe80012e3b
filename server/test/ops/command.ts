import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { inject, onTestFinished } from "vitest";
import { createTestDatabase, POSTGRES_URL } from "../databases";

export type Env = Record<string, string>;

export function scratchFolder() {
	const folder = mkdtempSync(join(tmpdir(), "guest-pass-"));
	onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
	return folder;
}

/** The settings of an installation that has no database yet, or an empty one. */
export async function newSite(engine = POSTGRES_URL ? "postgres" : "sqlite"): Promise<Env> {
	const DATA_DIR = join(scratchFolder(), "data");
	if (engine === "sqlite") return { DATA_DIR };
	const { location, drop } = await createTestDatabase();
	onTestFinished(drop);
	return { DATA_DIR, DATABASE_URL: location };
}

/** Starts the built command, with these settings alone. `wrapper` is a program to run it under. */
export function launch(args: string[], env: Env, wrapper: string[] = []) {
	const [program, ...rest] = [...wrapper, process.execPath, inject("command"), ...args];
	const child = spawn(program, rest, { env: { PATH: process.env.PATH, PORT: "0", ...env } });
	const output = { stdout: "", stderr: "" };
	for (const name of ["stdout", "stderr"]) {
		child[name].setEncoding("utf8").on("data", (text) => (output[name] += text));
	}
	const ended = once(child, "close").then(([code]) => ({ code, ...output }));
	const stop = (signal: NodeJS.Signals = "SIGTERM") => (child.kill(signal), ended);
	onTestFinished(async () => void (await stop("SIGKILL")));

	const printed = (pattern: RegExp) =>
		new Promise<RegExpExecArray>((resolve, reject) => {
			const look = () => {
				const match = pattern.exec(output.stdout);
				if (match) resolve(match);
			};
			child.stdout.on("data", look);
			look();
			ended.then(() => reject(new Error(`Ended before printing ${pattern}: ${output.stderr}`)));
		});
	return { pid: child.pid!, ended, stop, printed };
}

export function run(args: string[], env: Env = {}, wrapper?: string[]) {
	return launch(args, env, wrapper).ended;
}

/** Runs a command that must succeed, and gives what it printed. */
export async function succeed(args: string[], env: Env) {
	const { code, stdout, stderr } = await run(args, env);
	if (code !== 0) throw new Error(`${args.join(" ")} ended with ${code}: ${stderr}`);
	return stdout.trim();
}

/** What a command gives when it stops with one plain line. */
export function refusal(line: string) {
	return { code: 1, stdout: "", stderr: `error: ${line}\n` };
}

export async function serve(env: Env, wrapper?: string[]) {
	const server = launch(["serve"], env, wrapper);
	const [, port] = await server.printed(/"port":(\d+).*"serving"/);
	return { ...server, port, url: `http://127.0.0.1:${port}` };
}
