import { defineConfig } from "@playwright/test";
import { launchOptions, PHONE } from "./e2e/support/chromium";

export default defineConfig({
	fullyParallel: true,
	forbidOnly: !!process.env.CI,
	workers: 2,
	retries: 0,
	timeout: 90_000,
	expect: { timeout: 15_000 },
	reporter: "list",
	projects: [
		{
			name: "chromium",
			testDir: "e2e",
			testIgnore: ["other-browsers/**", "native/**"],
			use: { ...PHONE, launchOptions, screenshot: "only-on-failure" },
		},
		{ name: "other-browsers", testDir: "e2e/other-browsers", timeout: 180_000 },
		{ name: "native", testDir: "e2e/native" },
	],
});
