import type { Page } from "@playwright/test";
import { translation as en } from "../../rules/catalogs/en";
import { translation as es } from "../../rules/catalogs/es";
import type { TestCommunity } from "../../server/test/stand-in";
import type { App } from "../support/app";
import { brokenWords } from "../support/checks";
import {
	expect,
	expectAccessible,
	expectNothingCutOff,
	PASSWORD,
	readQr,
	test,
} from "../support/fixtures";
import type { Household } from "../support/household";
import { furnish } from "../support/sample";

const LONG_NAME = "Maximiliana Wolfeschlegelsteinhausenberger de la Cruz-Ortega";

interface Tour {
	app: App;
	community: TestCommunity;
	household: Household;
	words?: typeof en;
	inspect(screen: string): Promise<void>;
}

/** Visits every screen, in its fullest states, and stops at each to inspect it. */
async function tour({ app, community, household, words = en, inspect }: Tour) {
	const { page } = app;
	const tap = (name: string | RegExp) => app.button(name).click();
	const back = () => tap(words.common.back);
	const stop = async (screen: string, landmark: string | RegExp) => {
		await expect(app.text(landmark).first()).toBeVisible();
		await inspect(screen);
	};

	await furnish(household);
	await household.invite(LONG_NAME, { guestMobile: "+447700900123" });
	const denied = await household.invite("Bay Pools", { type: "contractor" });
	await household.deny(denied, "No work permits on Sunday");

	await page.goto((await community.invite()).link);
	await tap(words.setPassword.save);
	await stop("Set Password", words.setPassword.openApp);
	await page.goto("/app/");
	await tap(words.signIn.forgot);
	await stop("Forgot password", words.forgot.intro);
	await back();
	await app.field(words.signIn.email).fill(app.email);
	await app.field(words.signIn.password).fill("not my password");
	await tap(words.signIn.title);
	await expect(page.getByRole("alert")).toBeVisible();
	await inspect("Sign-in");
	await app.field(words.signIn.password).fill(PASSWORD);
	await tap(words.signIn.title);
	await stop("Home", words.home.recent);

	for (const [screen, row, landmark] of [
		["a denied pass", /^(?!\w+:).*Bay Pools, |^Bay Pools/, words.status.denied],
		["a pending pass", /^Harbor Roofing, .*12/, words.pass.noCodeYet],
	] as const) {
		await tap(row);
		await stop(screen, landmark);
		await back();
	}
	await tap(new RegExp(`^${LONG_NAME}`));
	await stop("a ready pass", words.pass.share);
	await tap(words.pass.cancel);
	await stop("Cancel pass", words.cancel.consequence);
	await tap(words.cancel.keep);
	await back();

	await tap(words.tabs.newPass);
	await app.field(words.form.name).fill("R");
	await app.field(words.form.type).selectOption({ label: "Contractor" });
	await app.field(words.form.end).fill("2027-04-19");
	await app.field(words.form.mobile).fill("415 555 0132");
	await tap(words.form.send);
	await stop("New Pass", words.form.needsApproval);

	await tap(words.guests.title);
	await stop("Past Guests", words.guests.edit);
	await tap(words.guests.edit);
	await tap(words.guests.deleteGuest.replace("{{guest}}", "Bay Pools"));
	await stop("Past Guests, deleting", words.guests.undo);
	await back();
	await back();

	await tap(words.earlier.title);
	await stop("Earlier passes", words.status.denied);
	await back();
	await tap(words.tabs.settings);
	await stop("Settings", words.settings.signOut);
	await tap(words.deletion.title);
	await stop("Request data deletion", words.deletion.question);
	await tap(words.deletion.keep);

	await tap(words.tabs.passes);
	await page.context().setOffline(true);
	await stop("Home, offline", words.home.offline);
}

async function doubleTextSize(page: Page) {
	await page.addInitScript(() =>
		addEventListener("DOMContentLoaded", () => (document.documentElement.style.fontSize = "200%")),
	);
}

/** The height of each visible text's letters, in pixels. */
function textSizes(page: Page) {
	return page.evaluate(() =>
		[...document.querySelectorAll("#root *")]
			.filter((element) => element.checkVisibility({ opacityProperty: true }))
			.filter(
				(element) =>
					element.matches("input") || (!element.children.length && /\w/.test(element.textContent)),
			)
			.map((element) => parseFloat(getComputedStyle(element).fontSize)),
	);
}

for (const theme of ["dark", "light"]) {
	test(`no screen has an axe violation or cut-off text in the ${theme} theme`, async ({
		app,
		page,
		community,
		household,
	}) => {
		test.slow();
		if (theme === "light") {
			await app.signIn();
			await app.button("Settings").click();
			await page.getByRole("switch", { name: "Light theme" }).click();
			await app.button("Sign out").click();
		}
		const colour = theme === "light" ? "rgb(255, 255, 255)" : "rgb(0, 0, 0)";
		async function inspect(screen: string) {
			await expect(page.getByRole("main")).toHaveCSS("background-color", colour);
			await expectAccessible(page, screen);
			await expectNothingCutOff(page, screen);
		}
		await tour({ app, community, household, inspect });
	});
}

for (const [locale, words] of [
	["en-US", en],
	["es-MX", es],
] as const) {
	test.describe(`at 320 points wide with 200% text, in ${locale}`, () => {
		test.use({ locale, viewport: { width: 320, height: 568 } });

		test("text has grown on every screen, and none is cut off", async ({
			app,
			page,
			community,
			household,
		}) => {
			test.slow();
			await doubleTextSize(page);
			async function inspect(screen: string) {
				// The smallest text is 14 points as a rule, and the largest but for the code is 28.
				const sizes = await textSizes(page);
				expect(sizes.length).toBeGreaterThan(2);
				expect.soft(Math.min(...sizes), `smallest text on ${screen}`).toBeGreaterThanOrEqual(28);
				await expectNothingCutOff(page, screen);
				const breakable = /^Wolfeschlegel|@/;
				const broken = (await brokenWords(page)).filter((word) => !breakable.test(word));
				expect.soft(broken, `words broken on ${screen}`).toEqual([]);
				if (screen === "New Pass") await expectAccessible(page, screen);
			}
			await tour({ app, community, household, words, inspect });
		});
	});
}

test("a pass can be sent and scanned on a small screen with 200% text", async ({ app, page }) => {
	await page.setViewportSize({ width: 320, height: 568 });
	await app.signIn();
	await app.startPass("Dana Ruiz");
	await expect(app.field("Guest name")).toHaveCSS("font-size", "24px");
	await page.evaluate(() => (document.documentElement.style.fontSize = "200%"));
	await expect(app.field("Guest name")).toHaveCSS("font-size", "48px");
	await expect(app.button("Send")).toBeInViewport({ ratio: 1 });
	await app.button("Send").click();

	const code = await app.readCode();
	await app.qr.scrollIntoViewIfNeeded();
	expect(await readQr(page)).toBe(code);
});

test("a wide window shows one centred column", async ({ app, page, household }) => {
	await page.setViewportSize({ width: 1440, height: 900 });
	await household.invite("Dana Ruiz");
	await app.signIn();
	const { x, width } = (await app.passRow("Dana Ruiz").boundingBox())!;
	expect(width).toBeLessThan(600);
	expect(x + width / 2).toBeCloseTo(720, 0);
});
