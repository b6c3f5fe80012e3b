import { findProgram } from "./programs";

export const launchOptions = {
	executablePath: findProgram("CHROMIUM", ["chromium", "chromium-browser", "google-chrome"]),
	args: ["--disable-background-networking", "--disable-component-update", "--disable-sync"],
};

export const PHONE = {
	viewport: { width: 390, height: 844 },
	locale: "en-US",
	timezoneId: "America/Los_Angeles",
};
