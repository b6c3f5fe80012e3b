import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium() {
	const folders = (process.env.PATH ?? "").split(delimiter);
	const found = NAMES.flatMap((name) => folders.map((f) => join(f, name))).find(existsSync);
	if (!found) throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM to its path.");
	return found;
}

export const launchOptions = {
	executablePath: process.env.CHROMIUM || findChromium(),
	args: ["--disable-background-networking", "--disable-component-update", "--disable-sync"],
};

export const PHONE = {
	viewport: { width: 390, height: 844 },
	locale: "en-US",
	timezoneId: "America/Los_Angeles",
};
