function project(platform) {
	const { transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
	return {
		preset: `jest-expo/${platform}`,
		displayName: platform,
		roots: ["<rootDir>"],
		testMatch: ["<rootDir>/test/*.test.{ts,tsx}"],
		moduleNameMapper: {
			"^@/(.*)$": "<rootDir>/$1",
			// Metro takes its source, in which the worklets can still be recognised.
			"^react-native-gesture-handler/ReanimatedSwipeable$":
				require.resolve("react-native-gesture-handler/src/components/ReanimatedSwipeable/index.ts"),
		},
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
	testTimeout: 300_000,
};
