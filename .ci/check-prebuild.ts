// Generates the native projects from a copy of phone/, and checks what a store build would ship.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import {
	cpSync,
	existsSync,
	mkdtempSync,
	readFileSync,
	rmSync,
	symlinkSync,
	writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { basename, join } from "node:path";
import { packages } from "../package-lock.json";
import { ROOT } from "../scripts/checkout.js";

const APP_ID = "com.example.passes";
const HOST = "passes.example.com";
const PERMISSIONS = ["ACCESS_NETWORK_STATE", "INTERNET", "VIBRATE"];

const workspace = mkdtempSync(join(tmpdir(), "guest-pass-prebuild-"));
process.once("exit", () => rmSync(workspace, { recursive: true }));
const app = join(workspace, "phone");
cpSync(join(ROOT, "phone"), app, {
	recursive: true,
	filter: (path) => !/^(android|ios|dist|\.expo|\.env.*)$/.test(basename(path)),
});
symlinkSync(join(ROOT, "node_modules"), join(workspace, "node_modules"));

const env = { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

const run = (script: string, ...args: string[]): unknown =>
	execFileSync(process.execPath, [join(ROOT, "node_modules", script), ...args], {
		cwd: app,
		stdio: "pipe",
		encoding: "utf8",
		env,
	});

// Xcode and Gradle bundle a release with this command, and embed its settings with getAppConfig.
const release = [
	"export:embed",
	"--platform",
	"ios",
	"--dev",
	"false",
	"--bundle-output",
	"main.js",
];
assert.throws(() => run("expo/bin/cli", ...release), /A release needs GUEST_PASS_URL/);
writeFileSync(
	join(app, ".env"),
	`GUEST_PASS_URL=https://${HOST}\nGUEST_PASS_APP_ID=${APP_ID}\nGUEST_PASS_BUILD_NUMBER=42\n`,
);
run("expo-constants/scripts/getAppConfig.js", app, workspace);
run("expo/bin/cli", "prebuild", "--no-install");

const read = (path: string): string => readFileSync(join(app, path), "utf8");

function expectIn(path: string, ...texts: string[]): void {
	for (const text of texts) assert.ok(read(path).includes(text), `${path} lacks ${text}`);
}

/** Gradle adds each library's permissions to the app's, less those that the app removes. */
function mergedPermissions(manifest: string): string[] {
	const libraries = Object.keys(packages)
		.map((path) => join(ROOT, path, "android/src/main/AndroidManifest.xml"))
		.filter((path) => existsSync(path))
		.map((path) => readFileSync(path, "utf8"));
	const tags = [manifest, ...libraries].join("").match(/<uses-permission[^>]*>/g) ?? [];
	const nameOf = (tag: string): string => /android:name="[^"]*\.(\w+)"/.exec(tag)![1]!;
	const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
	return [...new Set(tags.map(nameOf))].filter((name) => !removed.includes(name)).sort();
}

expectIn("../app.config", `"serverAddress":"https://${HOST}"`);

const MANIFEST = "android/app/src/main/AndroidManifest.xml";
assert.deepEqual(mergedPermissions(read(MANIFEST)), PERMISSIONS);
expectIn(MANIFEST, 'allowBackup="false"', 'scheme="guestpass"', `host="${HOST}"`, "autoVerify");
expectIn("android/app/build.gradle", `applicationId '${APP_ID}'`, "versionCode 42");
expectIn(MANIFEST, 'pathPrefix="/app/pass/"', 'pathPrefix="/app/party/"');

const IOS = "ios/GuestPass";
assert.deepEqual(read(`${IOS}/Info.plist`).match(/\w+UsageDescription/g), null);
expectIn(`${IOS}/Info.plist`, "<string>guestpass</string>", "PublicSans_400Regular.ttf");
expectIn(`${IOS}/Info.plist`, "UIApplicationSceneManifest", "<string>42</string>");
expectIn(`${IOS}/GuestPass.entitlements`, `applinks:${HOST}`);
expectIn(`${IOS}.xcodeproj/project.pbxproj`, APP_ID);

for (const picture of [
	"android/app/src/main/res/mipmap-xxxhdpi/ic_launcher_foreground.webp",
	"android/app/src/main/res/drawable-xxxhdpi/splashscreen_logo.png",
	`${IOS}/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png`,
	`${IOS}/Images.xcassets/SplashScreenLogo.imageset/image.png`,
]) {
	assert.ok(existsSync(join(app, picture)), `${picture} is missing`);
}
console.log(`The native projects are in order. Android asks for ${PERMISSIONS.join(", ")}.`);
