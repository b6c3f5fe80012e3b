// Draws the README's pictures from the real app and server. Run it with `npm run screenshots`.
import { fileURLToPath } from "node:url";
import { chromium } from "@playwright/test";
import { App } from "./support/app";
import { launchOptions, PHONE } from "./support/chromium";
import { setPhoneClock } from "./support/clock";
import { createHousehold } from "./support/household";
import { furnish } from "./support/sample";
import { NOW, requireWebBuild, startServer } from "./support/server";

requireWebBuild();
const server = await startServer({ now: "2027-03-03T17:00:00Z" });
const browser = await chromium.launch(launchOptions);
try {
	const community = await server.addCommunity();
	const resident = await community.addResident();
	const household = createHousehold(community, resident);
	const lastWeek = await household.invite("Rosa Lindqvist");
	await household.admit(lastWeek);
	server.clock.set(NOW);
	// The same codes on every run, so that a picture changes only when its screen does.
	server.nextCodes.push(...[..."ABCDEFGHJKLM"].map((letter) => `K7M2Q9X${letter}`));
	await furnish(household);

	const page = await browser.newPage({
		...PHONE,
		baseURL: server.url,
		deviceScaleFactor: 2,
		serviceWorkers: "block",
	});
	await setPhoneClock(page, NOW);
	page.on("pageerror", (error) => {
		throw error;
	});
	const app = new App(page, resident.email);

	async function shoot(name: string, landmark: string | RegExp) {
		await app.text(landmark).waitFor();
		await page.mouse.move(0, 0);
		await page.evaluate(() => document.fonts.ready);
		const path = fileURLToPath(new URL(`../docs/screenshots/${name}.png`, import.meta.url));
		await page.screenshot({ path, animations: "disabled" });
		console.log(path);
	}

	await app.signIn();
	await shoot("home", "Rosa Lindqvist");

	await app.passRow("Dana Ruiz").click();
	await shoot("pass", /^Texted .*4567$/);
	await app.button("Back").click();

	await app.button("Past guests").click();
	await shoot("past-guests", "Edit");
	await app.button("Back").click();

	await app.startPass("Bay Pools", "Contractor");
	await app.field("Start date").fill("2027-03-12");
	await app.field("End date").fill("2027-03-19");
	await app.field("Guest mobile (optional)").fill("(415) 555-0148");
	await shoot("new-pass", "Texts go to +1 415 555 0148");
} finally {
	await browser.close();
	await server.stop();
}
