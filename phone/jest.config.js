function project(platform) {
	const { transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
	return {
		preset: `jest-expo/${platform}`,
		displayName: platform,
		roots: ["<rootDir>"],
		testMatch: ["<rootDir>/test/*.test.{ts,tsx}"],
		moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
		transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
			pattern.replace("(?!(", "(?!(moti|"),
		),
		setupFiles: ["react-native-gesture-handler/jestSetup"],
		setupFilesAfterEnv: ["<rootDir>/test/support/setup.ts"],
	};
}

module.exports = {
	projects: [project("ios"), project("android")],
	globalSetup: "<rootDir>/test/support/start-servers.js",
	globalTeardown: "<rootDir>/test/support/stop-servers.js",
	maxWorkers: 2,
	testTimeout: 120_000,
};
