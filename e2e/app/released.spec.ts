import { rmSync } from "node:fs";
import { dirname } from "node:path";
import { copyDatabase, facts, phoneStorage } from "../../server/test/released/release";
import { App } from "../support/app";
import { setPhoneClock } from "../support/clock";
import { test as base, expect } from "../support/fixtures";
import { refuseApi } from "../support/network";
import { startServer } from "../support/server";

const test = base.extend({
	async standIn({}, use) {
		const database = copyDatabase();
		const standIn = await startServer({ database, now: facts.now });
		await use(standIn);
		await standIn.stop();
		rmSync(dirname(database), { recursive: true });
	},
	async app({ page }, use) {
		await setPhoneClock(page, facts.now);
		await page.goto("/health");
		await page.evaluate((saved) => Object.assign(localStorage, saved), phoneStorage);
		await use(new App(page, facts.residentEmail));
	},
});

const released = facts.replies.resident["/passes"];

test("what the first release saved opens with no server", async ({ app, page }) => {
	await refuseApi(page);
	await page.goto("/app/");

	await expect(app.passRow("Harbor Roofing")).toContainText("Awaiting approval");
	await expect(page.locator("html")).toHaveCSS("color-scheme", "light");
	await expect(page.locator("#root")).not.toContainText("Elm Tree Care");
	await app.passRow("Dana Ruiz").click();
	const dana = released.find((pass: any) => pass.guestName === "Dana Ruiz");
	expect(await app.readCode()).toBe(dana.code);
});

test("what the first release left unanswered ends once", async ({ app, page, standIn }) => {
	await page.goto("/app/");
	const stored = () => standIn.sql.selectFrom("passes").selectAll().execute();

	await expect(app.passRow("Gil Amari")).toHaveCount(1);
	await expect(app.passRow("Theo Okafor")).toHaveCount(1);
	await expect
		.poll(async () => (await stored()).find((pass) => pass.guestName === "Elm Tree Care"))
		.toMatchObject({ dismissed: true });
	await app.button("New pass").click();
	await expect(app.field("Guest name")).toHaveValue("");
	expect(await stored()).toHaveLength(released.length);
});
