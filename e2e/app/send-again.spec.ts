import type { Locator, Page } from "@playwright/test";
import { setPhoneClock } from "../support/clock";
import { expect, expectAccessible, expectNothingCutOff, NOW, test } from "../support/fixtures";

async function swipeLeft(page: Page, from: Locator, distance: number) {
	await from.hover();
	const { x, y, width, height } = (await from.boundingBox())!;
	const start = x + width - 10;
	await page.mouse.move(start, y + height / 2);
	await page.mouse.down();
	await page.mouse.move(start - distance, y + height / 2, { steps: 12 });
	await page.mouse.up();
}

async function dragFingerLeft(page: Page, from: Locator, distance: number) {
	await from.hover();
	const { x, y, width, height } = (await from.boundingBox())!;
	const devtools = await page.context().newCDPSession(page);
	const startMs = Date.now();
	for (let step = 0; step <= 11; step++) {
		const finger = { x: x + width - 10 - (distance * step) / 10, y: y + height / 2 };
		await devtools.send("Input.dispatchTouchEvent", {
			type: step === 0 ? "touchStart" : step === 11 ? "touchEnd" : "touchMove",
			touchPoints: step === 11 ? [] : [finger],
			// The row follows a fling, so the finger's speed must not depend on the machine's.
			timestamp: (startMs + step * 40) / 1000,
		});
	}
	await devtools.detach();
}

test("a regular gets a pass in one tap from Home", async ({ app, household }) => {
	await household.addPastGuest("Rosa Lindqvist");
	await household.addPastGuest("Rosa Lindqvist", {
		guestMobile: "+14155550132",
		textRequested: true,
	});
	for (const name of ["Ada", "Ben", "Cyd", "Dev"]) await household.addPastGuest(name);
	await app.signIn();
	const taps = await app.countTaps();

	await expect(app.button(/^Send again/)).toHaveCount(3);
	await expect(app.text("Day visitor · texts ••• 0132")).toBeInViewport();
	await expect(app.button(/^Send again/).first()).toHaveAccessibleName(/Rosa/);
	await app.sendAgainButton("Rosa Lindqvist").click();

	await expect(app.text(/^Texted .*0132$/)).toBeVisible();
	expect(await taps()).toBe(1);
	expect(await household.upcoming()).toMatchObject([{ code: await app.readCode() }]);
});

test("a later, deliberate tap makes another pass", async ({ app, household }) => {
	await household.addPastGuest("Rosa Lindqvist");
	await app.signIn();
	await app.sendAgainButton("Rosa Lindqvist").click();
	const first = await app.readCode();
	await app.button("Back").click();
	await app.button("Past guests").click();
	await expect(app.button("Pass for today for Rosa Lindqvist: Ready")).toBeVisible();
	await app.sendAgainButton("Rosa Lindqvist").click();

	expect(await app.readCode()).not.toBe(first);
	expect(await household.upcoming()).toHaveLength(2);
});

test("no Send again button moves while passes and banners come and go", async ({
	app,
	context,
	household,
}) => {
	await household.addPastGuest("Ada");
	await household.addPastGuest("Ben");
	await household.addPastGuest("Cyd", { guestMobile: "+14155550132", textRequested: true });
	await app.signIn();
	const places = () =>
		Promise.all(["Ada", "Cyd"].map((name) => app.sendAgainButton(name).boundingBox()));
	const before = await places();

	await household.invite("Ben", { type: "contractor" });
	await household.invite("Dana Ruiz");
	await expect(app.passRows).toHaveCount(2);
	await expect(app.sendAgainButton("Ben")).toBeHidden();
	expect(await places()).toEqual(before);

	await context.setOffline(true);
	await expect(app.text("Send again needs a connection.")).toBeVisible();
	await expect(app.sendAgainButton("Ada")).toBeDisabled();
	expect(await places()).toEqual(before);
});

test("a retired type opens the form filled in, with the reason", async ({ app, household }) => {
	await household.addPastGuest("Theo Okafor");
	await household.addPastGuest("Theo Okafor", { type: "contractor" });
	await app.signIn();
	await household.changeType("contractor", { active: false });
	await expect(app.text("Pass type no longer offered")).toBeVisible();
	await app.sendAgainButton("Theo Okafor").click();

	await expect(app.field("Guest name")).toHaveValue("Theo Okafor");
	await expect(app.text(/no longer offers this pass type/)).toBeVisible();
	expect(await household.upcoming()).toEqual([]);
});

test.describe("Past Guests", () => {
	test.beforeEach(async ({ app, page, household }) => {
		await household.addPastGuest("José Peña");
		await household.addPastGuest("Theo Okafor");
		await setPhoneClock(page, NOW);
		await app.signIn();
		await app.button("Past guests").click();
	});

	test("search ignores case and accents", async ({ app }) => {
		await app.field("Search").fill("PENA");
		await expect(app.button(/^Send again/)).toHaveAccessibleName("Send again to José Peña");
	});

	test("a swipe with a mouse deletes the guest and leaves their passes", async ({
		app,
		page,
		household,
	}) => {
		await swipeLeft(page, app.button(/^Theo Okafor/), 200);
		await expect(app.text("Deleted Theo Okafor")).toBeVisible();
		await expect(app.title).toHaveText("Past guests");

		await expect.poll(household.guestNames).toEqual(["José Peña"]);
		expect(await household.passes()).toHaveLength(2);
	});

	test("a swipe that begins on Send again sends nothing", async ({ app, page, household }) => {
		await swipeLeft(page, app.sendAgainButton("Theo Okafor"), 40);
		await swipeLeft(page, app.sendAgainButton("José Peña"), 250);
		await expect(app.text("Deleted José Peña")).toBeVisible();
		expect(await household.upcoming()).toEqual([]);
	});

	test("a swipe with a finger deletes the guest, and a short one does not", async ({
		app,
		page,
		household,
	}) => {
		await dragFingerLeft(page, app.button(/^José Peña/), 40);
		await dragFingerLeft(page, app.button(/^Theo Okafor/), 180);
		await expect(app.text("Deleted Theo Okafor")).toBeVisible();
		await page.reload();

		await expect.poll(household.guestNames).toEqual(["José Peña"]);
		await expect(app.button(/^Send again/)).toHaveAccessibleName("Send again to José Peña");
	});

	test("the editor is accessible, and fits large text on a small screen", async ({ app, page }) => {
		await app.button("Edit").click();
		await expectAccessible(page);
		await app.button("Edit Theo Okafor").click();
		await app.field("Standing note (optional)").fill("Plate 7ABC123");
		await expectAccessible(page);
		await page.setViewportSize({ width: 320, height: 568 });
		await page.addStyleTag({ content: "html { font-size: 200% }" });
		await expectNothingCutOff(page);
		await app.button("Save").click();
		await expect(app.text("Note: Plate 7ABC123")).toBeVisible();
		await expectNothingCutOff(page);
	});

	test("Undo keeps the guest", async ({ app, page, household }) => {
		await app.button("Edit").click();
		await app.button("Delete Theo Okafor").click();
		await app.button("Undo deleting Theo Okafor").click();
		await app.button("Delete José Peña").click();
		await page.clock.fastForward(60_000);

		await expect.poll(household.guestNames).toEqual(["Theo Okafor"]);
		await expect(app.button("Delete Theo Okafor")).toBeVisible();
	});
});
