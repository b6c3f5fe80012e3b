import type { ExpoConfig } from "expo/config";

// The build settings. docs/phone-builds.md describes them.
const server = new URL(process.env.GUEST_PASS_URL ?? "http://127.0.0.1:8080");
const appId = process.env.GUEST_PASS_APP_ID ?? "org.example.guestpass";

const BLACK = "#000000";
const TYPEFACE = "@expo-google-fonts/public-sans/400Regular/PublicSans_400Regular.ttf";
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
		supportsTablet: true,
		associatedDomains: linkHosts.flatMap((host) => [`applinks:${host}`, `webcredentials:${host}`]),
		config: { usesNonExemptEncryption: false },
	},
	android: {
		package: appId,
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
			data: [{ scheme: "https", host, path: "/app/set-password" }],
		})),
	},
	web: { output: "single", favicon: "./assets/icon.png" },
	plugins: [
		["expo-router", { sitemap: false }],
		["expo-secure-store", { faceIDPermission: false }],
		["expo-localization", { supportedLocales: ["en", "es"] }],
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
	extra: { serverAddress: server.origin },
};

export default config;
