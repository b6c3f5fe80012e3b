// Usage: check-installed.ts FOLDER
// Tries the guest-pass that is installed in FOLDER as an operator would, with the Node on PATH.
import assert from "node:assert/strict";
import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync, mkdtempSync, readdirSync } from "node:fs";
import { join, relative } from "node:path";
import { ROOT } from "../scripts/checkout.js";

const folder = process.argv[2]!;
const command = join(folder, "node_modules/.bin/guest-pass");
const options = {
	cwd: mkdtempSync(join(folder, "site-")),
	env: { PATH: process.env.PATH, PORT: "0" },
	encoding: "utf8",
	timeout: 300_000,
} as const;

async function whileRunning(
	name: string,
	ready: RegExp,
	check: (...printed: string[]) => Promise<void>,
): Promise<void> {
	const child = spawn(command, [name], { ...options, stdio: ["ignore", "pipe", "inherit"] });
	const ended = once(child, "exit");
	const printed = await new Promise<string[]>((resolve, reject) => {
		let output = "";
		child.stdout.on("data", (chunk) => {
			const match = ready.exec((output += chunk));
			if (match) resolve(match.slice(1));
		});
		void ended.then(() => reject(new Error(`${name} ended early:\n${output}`)));
	});
	await check(...printed).finally(() => child.kill("SIGTERM"));
	assert.deepEqual(await ended, [0, null]);
}

async function load(url: string, init?: RequestInit): Promise<Response> {
	const response = await fetch(url, init);
	assert.ok(response.ok, `${url} gave ${response.status}`);
	return new Response(await response.arrayBuffer(), response);
}

async function post(url: string, body: object): Promise<Response> {
	const headers = { "content-type": "application/json" };
	return load(url, { method: "POST", headers, body: JSON.stringify(body) });
}

async function checkPages(url: string): Promise<void> {
	const app = await (await load(`${url}/app/`)).text();
	const script = await load(url + /<script src="([^"]+)"/.exec(app)![1], {
		headers: { "accept-encoding": "br" },
	});
	assert.equal(script.headers.get("content-encoding"), "br");
	const assets = ["pages.css", "jsqr.js", "dist/staff.js"].map((name) => `assets/${name}`);
	for (const path of ["office", "gate", "openapi.json", "health", ...assets]) {
		await load(`${url}/${path}`);
	}
}

for (const name of ["expo", "react", "react-native", "esbuild"]) {
	assert.ok(!existsSync(join(folder, "node_modules", name)), `${name} was installed`);
}
// npm leaves some names out of a package, and Expo names its folders after node_modules.
const appAssets = join(ROOT, "dist/web/assets");
for (const name of readdirSync(appAssets, { recursive: true, encoding: "utf8" })) {
	const path = relative(ROOT, join(appAssets, name));
	assert.ok(existsSync(join(folder, "node_modules/guest-pass", path)), `${path} is missing`);
}

await whileRunning(
	"demo",
	/App +(\S+)\/app\/ +(\S+).*Password +(\S+)\n/s,
	async (url, email, password) => {
		await checkPages(url);
		const signedIn = await post(`${url}/auth/login`, { email, password });
		const { accessToken } = (await signedIn.json()) as { accessToken: string };
		const headers = { authorization: `Bearer ${accessToken}` };
		const passes = await load(`${url}/passes?upcoming=true`, { headers });
		assert.match(await passes.text(), /Harbor Roofing/);
	},
);

await whileRunning("serve", /"publicUrl":"([^"]+)"/, async (url) => {
	await checkPages(url);
	const add =
		"community add --name Oakfield --timezone UTC --country US --office-email o@example.com";
	const [, token] = /token=(\w+)/.exec(execFileSync(command, add.split(" "), options))!;
	await post(`${url}/staff/auth/set-password`, { token, password: "lantern by the pier" });
	execFileSync(command, ["backup", "copy.backup"], options);
});

const node = execFileSync("node", ["--version"], options).trim();
console.log(`The installed demo and serve work on Node ${node}.`);
