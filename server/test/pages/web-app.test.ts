import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { expect, onTestFinished, test } from "vitest";
import { openWorld } from "../world";

test("the app's screens get its page, and its scripts come compressed and cacheable", async () => {
	const webRoot = mkdtempSync(join(tmpdir(), "guest-pass-web-"));
	onTestFinished(() => rmSync(webRoot, { recursive: true }));
	mkdirSync(join(webRoot, "_expo"));
	writeFileSync(join(webRoot, "index.html"), "the page");
	writeFileSync(join(webRoot, "_expo/app.js.gz"), gzipSync("the script"));
	const { anyone } = await openWorld({ webRoot });

	expect((await anyone.send("GET", "/")).headers.get("location")).toBe("/app/");
	const page = await anyone.send("GET", "/app/set-password?token=abc");
	expect([page.body, page.headers.get("cache-control")]).toEqual(["the page", "public, max-age=0"]);
	expect(page.headers.get("content-security-policy")).toContain("default-src 'self'");
	const script = await anyone.send("GET", "/app/_expo/app.js");
	expect([script.body, script.headers.get("content-encoding")]).toEqual(["the script", "gzip"]);
	expect(script.headers.get("cache-control")).toContain("immutable");
	expect((await anyone.send("GET", "/app/_expo/gone.js")).status).toBe(404);
});

test("the universal-link files are served only when the app's ids are set", async () => {
	const [APPLE, ANDROID] = [
		"/.well-known/apple-app-site-association",
		"/.well-known/assetlinks.json",
	];
	const unset = await openWorld();
	for (const path of [APPLE, ANDROID])
		expect((await unset.anyone.send("GET", path)).status).toBe(404);

	const fingerprint = Array(32).fill("AB").join(":");
	const env = {
		IOS_APP_ID: "ABCDE12345.com.example.passes",
		ANDROID_PACKAGE: "com.example.passes",
		ANDROID_CERT_SHA256: fingerprint.toLowerCase(),
	};
	const { anyone } = await openWorld({ env });
	expect((await anyone.get(APPLE)).applinks.details).toEqual([
		{
			appIDs: [env.IOS_APP_ID],
			components: [{ "/": "/app/set-password" }, { "/": "/app/pass/*" }, { "/": "/app/party/*" }],
		},
	]);
	expect(await anyone.get(ANDROID)).toMatchObject([
		{ target: { package_name: env.ANDROID_PACKAGE, sha256_cert_fingerprints: [fingerprint] } },
	]);
});
