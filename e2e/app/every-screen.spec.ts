import type { Page } from "@playwright/test";
import { translation as en } from "../../rules/catalogs/en";
import { translation as es } from "../../rules/catalogs/es";
import { brokenWords } from "../support/checks";
import { expect, expectAccessible, expectNothingCutOff, readQr, test } from "../support/fixtures";
import { TOURS } from "../support/tours";

const PAGE_COLOURS = { dark: "rgb(0, 0, 0)", light: "rgb(255, 255, 255)" };

// Each theme and each language meets both checks.
const VARIANTS = [
	{ theme: "dark", locale: "en-US", words: en, largeText: false },
	{ theme: "light", locale: "es-MX", words: es, largeText: false },
	{ theme: "light", locale: "en-US", words: en, largeText: true },
	{ theme: "dark", locale: "es-MX", words: es, largeText: true },
] as const;

async function saveTheme(page: Page, theme: string) {
	const saved = JSON.stringify({ version: 1, state: { theme, locale: null } });
	await page.addInitScript((saved) => localStorage.setItem("guest-pass.preferences", saved), saved);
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
					element.matches("input, textarea") ||
					(!element.children.length && /\w/.test(element.textContent)),
			)
			.map((element) => parseFloat(getComputedStyle(element).fontSize)),
	);
}

async function expectLargeText(page: Page, screen: string) {
	// The smallest text is 14 points as a rule, and the largest but for the code is 28.
	const sizes = await textSizes(page);
	expect(sizes.length).toBeGreaterThan(2);
	expect.soft(Math.min(...sizes), `smallest text on ${screen}`).toBeGreaterThanOrEqual(28);
	const breakable = /^Wolfeschlegel|@/;
	const broken = (await brokenWords(page)).filter((word) => !breakable.test(word));
	expect.soft(broken, `words broken on ${screen}`).toEqual([]);
}

for (const { theme, locale, words, largeText } of VARIANTS) {
	const promise = largeText ? "grow with 200% text at 320 points wide" : "have no axe violation";

	test.describe(`${theme}, ${locale}`, () => {
		test.use({
			locale,
			hasTouch: true,
			...(largeText && { viewport: { width: 320, height: 568 } }),
		});

		for (const [subject, tour] of Object.entries(TOURS)) {
			test(`the ${subject} screens ${promise}, and nothing is cut off`, async ({
				app,
				page,
				standIn,
				community,
				resident,
				household,
			}) => {
				test.slow();
				await saveTheme(page, theme);
				if (largeText) await doubleTextSize(page);
				async function inspect(screen: string) {
					await expect(page.getByRole("main")).toHaveCSS("background-color", PAGE_COLOURS[theme]);
					await expectNothingCutOff(page, screen);
					if (largeText) await expectLargeText(page, screen);
					if (!largeText || screen === "New Pass") await expectAccessible(page, screen);
				}
				await tour({ app, standIn, community, resident, household, words, inspect });
			});
		}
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
