import { readdirSync } from "node:fs";
import { join } from "node:path";
import type { ExpoConfig } from "expo/config";

// The build settings, which docs/phone-builds.md describes. They belong in .env: Xcode and Gradle
// run this file again, with that file's variables and without the shell's.
const server = new URL(process.env.GUEST_PASS_URL || "http://127.0.0.1:8080");
const appId = process.env.GUEST_PASS_APP_ID || "org.example.guestpass";
const buildNumber = process.env.GUEST_PASS_BUILD_NUMBER || "1";
const privacyPolicy = process.env.GUEST_PASS_PRIVACY_URL || undefined;

// Expo sets NODE_ENV as it bundles a release. The web build talks to the server that serves it.
const phoneRelease = process.env.NODE_ENV === "production" && !process.env.GUEST_PASS_WEB_BUILD;
if (phoneRelease && server.protocol !== "https:")
	throw new Error("A release needs GUEST_PASS_URL=https://… in phone/.env.");
if (!/^[1-9]\d{0,8}$/.test(buildNumber))
	throw new Error("GUEST_PASS_BUILD_NUMBER must be a whole number, from 1.");
if (privacyPolicy && !privacyPolicy.startsWith("https://"))
	throw new Error("GUEST_PASS_PRIVACY_URL must be an https address.");

// Each language has a folder of catalogs.
const catalogs = join(require.resolve("@guest-pass/rules"), "../catalogs");
const supportedLocales = readdirSync(catalogs).filter((name) => !name.includes("."));

const BLACK = "#000000";
const TYPEFACE = "@expo-google-fonts/public-sans/400Regular/PublicSans_400Regular.ttf";
const MAILED_PATHS = ["/app/set-password", "/app/pass/", "/app/party/"];
// Both systems verify a link's owner over https only.
const linkHosts = server.protocol === "https:" ? [server.hostname] : [];

const config: ExpoConfig = {
	name: "Guest Pass",
	slug: "guest-pass",
	version: "0.1.0",
	scheme: "guestpass",
	icon: "./assets/icon.png",
	backgroundColor: BLACK,
	userInterfaceStyle: "automatic",
	ios: {
		bundleIdentifier: appId,
		buildNumber,
		supportsTablet: true,
		associatedDomains: linkHosts.flatMap((host) => [`applinks:${host}`, `webcredentials:${host}`]),
		infoPlist: { LSApplicationQueriesSchemes: ["tel"] },
		config: { usesNonExemptEncryption: false },
	},
	android: {
		package: appId,
		versionCode: Number(buildNumber),
		adaptiveIcon: {
			foregroundImage: "./assets/mark.png",
			monochromeImage: "./assets/mark.png",
			backgroundColor: BLACK,
		},
		// Saved passes hold working codes.
		allowBackup: false,
		blockedPermissions: [
			"android.permission.ACCESS_WIFI_STATE",
			"android.permission.READ_EXTERNAL_STORAGE",
			"android.permission.SYSTEM_ALERT_WINDOW",
			"android.permission.USE_BIOMETRIC",
			"android.permission.USE_FINGERPRINT",
			"android.permission.WRITE_EXTERNAL_STORAGE",
			"android.permission.WRITE_SETTINGS",
		],
		intentFilters: linkHosts.map((host) => ({
			action: "VIEW",
			autoVerify: true,
			category: ["BROWSABLE", "DEFAULT"],
			data: MAILED_PATHS.map((pathPrefix) => ({ scheme: "https", host, pathPrefix })),
		})),
	},
	web: { output: "single", favicon: "./assets/icon.png" },
	plugins: [
		["expo-router", { sitemap: false }],
		// The iOS 27 SDK requires the scene life cycle.
		["expo-build-properties", { ios: { enableSceneSupport: true } }],
		["expo-secure-store", { faceIDPermission: false }],
		["expo-localization", { supportedLocales }],
		["expo-splash-screen", { image: "./assets/mark.png", imageWidth: 240, backgroundColor: BLACK }],
		[
			"expo-font",
			{
				ios: { fonts: [TYPEFACE] },
				android: {
					fonts: [
						{
							fontFamily: "PublicSans-Regular",
							fontDefinitions: [{ path: TYPEFACE, weight: 400 }],
						},
					],
				},
			},
		],
	],
	experiments: { typedRoutes: true, baseUrl: "/app" },
	extra: { serverAddress: server.origin, privacyPolicy },
};

export default config;
