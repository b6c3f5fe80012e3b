import type { Page } from "@playwright/test";
import { App } from "../support/app";
import { expect, PASSWORD, test } from "../support/fixtures";
import { CREATE, holdNextReply } from "../support/network";

const SIGN_IN_KEY = "guest-pass.sign-in";
const DAMAGE = {
	"cut short": '{"version":1,"state":{"passes":[{"id":"',
	"of the wrong shape": '{"version":1,"state":{"passes":[7],"guests":"x","me":{},"theme":0}}',
	"from a later release": '{"version":999,"state":null}',
};

const savedText = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

for (const [kind, damage] of Object.entries(DAMAGE)) {
	test(`a cache ${kind} is dropped and fetched again`, async ({ app, page, household }) => {
		await household.invite("Dana Ruiz");
		await household.addPastGuest("Theo Okafor");
		await app.signIn();
		await page.goto("/health");
		const damaged = await page.evaluate(
			({ damage, spared }) => {
				const keys = Object.keys(localStorage).filter((key) => key !== spared);
				keys.forEach((key) => localStorage.setItem(key, damage));
				return keys;
			},
			{ damage, spared: SIGN_IN_KEY },
		);
		expect(damaged).toContain("guest-pass.passes");
		await page.goto("/app/");

		await expect(app.passRow("Dana Ruiz")).toBeVisible();
		await app.sendAgainButton("Theo Okafor").click();
		await expect(app.code).toBeVisible();
	});
}

test("signing out offline leaves nothing of the resident", async ({
	app,
	page,
	context,
	household,
}) => {
	const { code } = await household.invite("Dana Ruiz");
	await app.signIn();
	await app.startPass("Half Typed");
	await app.button("Back").click();
	expect(await savedText(page)).toContain(code);
	await context.setOffline(true);
	await app.button("Settings").click();
	await app.button("Sign out").click();
	await app.button("Yes, sign out").click();

	await expect(app.button("Sign in")).toBeVisible();
	const traces = new RegExp(`${code}|Dana|Half Typed|Cypress|${app.email}|accessToken`);
	await expect.poll(() => savedText(page)).not.toMatch(traces);
	expect(await page.content()).not.toMatch(/Dana|Cypress/);
	// The refresh token stays only until the server has been told to end it.
	await context.setOffline(false);
	await expect.poll(() => savedText(page)).not.toMatch(/refreshToken/);
});

test("a reply that comes after signing out never reaches the next account", async ({
	app,
	page,
	community,
}) => {
	const neighbour = await community.addResident();
	await app.signIn();
	await app.startPass("Dana Ruiz");
	const reply = await holdNextReply(page, CREATE);
	await app.button("Send").click();
	await reply.saved;
	await app.button("Back").click();
	await app.button("Settings").click();
	await app.button("Sign out").click();
	await app.submitSignIn(neighbour.email, PASSWORD);
	await expect(app.text(/^No upcoming guests/)).toBeVisible();
	await reply.release();

	await app.button("New pass").click();
	await expect(app.field("Guest name")).toHaveValue("");
	expect(await savedText(page)).not.toContain("Dana");
});

test.describe("a second tab", () => {
	let other: App;
	test.beforeEach(async ({ app, context }) => {
		await app.signIn();
		other = new App(await context.newPage(), app.email);
		await other.page.goto("/app/");
		await expect(other.text(/^No upcoming guests/)).toBeVisible();
	});

	test("sees the first one's passes, and neither signs the other out", async ({ app, standIn }) => {
		for (const [round, tab] of [app, app, app, other].entries()) {
			// Each round outlasts an access token.
			standIn.clock.advance(20 * 60_000);
			await tab.startPass(`Guest ${round}`);
			await tab.button("Send").click();
			await expect(tab.code).toBeVisible();
			await tab.button("Back").click();
		}
		await expect(app.passRows).toHaveCount(4);
		await expect(other.passRows).toHaveCount(4);
	});

	test("is signed out with the first", async ({ app }) => {
		await app.button("Settings").click();
		await app.button("Sign out").click();
		await expect(other.button("Sign in")).toBeVisible();
		await expect.poll(() => savedText(other.page)).not.toContain(app.email);
	});
});
