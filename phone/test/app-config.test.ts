import { LOCALES } from "@guest-pass/rules";

function configWith(env: Record<string, string>) {
	const before = process.env;
	process.env = { ...before, ...env };
	try {
		let config: any;
		jest.isolateModules(() => (config = jest.requireActual("../app.config").default));
		return config;
	} finally {
		process.env = before;
	}
}

test("the build settings reach both systems", () => {
	const config = configWith({
		GUEST_PASS_URL: "https://passes.example.com",
		GUEST_PASS_BUILD_NUMBER: "42",
		GUEST_PASS_PRIVACY_URL: "https://example.com/privacy",
	});
	expect(config).toMatchObject({
		ios: { buildNumber: "42" },
		android: { versionCode: 42 },
		extra: {
			serverAddress: "https://passes.example.com",
			privacyPolicy: "https://example.com/privacy",
		},
	});
	expect(config.plugins).toContainEqual(["expo-localization", { supportedLocales: LOCALES }]);
});

test.each([
	[{ NODE_ENV: "production" }, /GUEST_PASS_URL/],
	[{ NODE_ENV: "production", GUEST_PASS_URL: "http://passes.example.com" }, /GUEST_PASS_URL/],
	[{ GUEST_PASS_BUILD_NUMBER: "1.2" }, /GUEST_PASS_BUILD_NUMBER/],
	[{ GUEST_PASS_PRIVACY_URL: "example.com/privacy" }, /GUEST_PASS_PRIVACY_URL/],
])("a build with %j is refused", (env, cause) => {
	expect(() => configWith(env)).toThrow(cause);
});
