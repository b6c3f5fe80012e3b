import { defineConfig } from "@playwright/test";
import { launchOptions, PHONE } from "./e2e/support/chromium";

export default defineConfig({
	testDir: "e2e",
	fullyParallel: true,
	forbidOnly: !!process.env.CI,
	workers: 2,
	retries: 0,
	timeout: 90_000,
	expect: { timeout: 15_000 },
	reporter: "list",
	use: { ...PHONE, launchOptions, screenshot: "only-on-failure" },
});
