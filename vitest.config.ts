import { defineConfig } from "vitest/config";

const PROCESS_TESTS = "server/test/ops/**/*.test.ts";

export default defineConfig({
	test: {
		maxWorkers: 2,
		testTimeout: 120_000,
		hookTimeout: 120_000,
		expect: { poll: { timeout: 30_000, interval: 25 } },
		projects: [
			{ extends: true, test: { name: "rules", include: ["rules/test/**/*.test.ts"] } },
			{
				extends: true,
				test: {
					name: "server",
					include: ["server/test/**/*.test.{ts,tsx}"],
					exclude: [PROCESS_TESTS],
				},
			},
			{
				extends: true,
				test: {
					name: "processes",
					include: [PROCESS_TESTS],
					globalSetup: "server/test/ops/build-command.ts",
				},
			},
		],
	},
});
