import type { Locator, Page } from "@playwright/test";
import { expect, test, TODAY } from "../support/fixtures";
import { refuseApi } from "../support/network";

async function tabTo(page: Page, target: Locator) {
	await expect(target).toBeVisible();
	for (let presses = 0; presses < 20; presses++) {
		if (await target.evaluate((element) => element === document.activeElement)) return;
		await page.keyboard.press("Tab");
	}
	throw new Error(`Tab never reached ${target}.`);
}

test("a pass takes two taps and a name, and so does each further guest", async ({
	app,
	page,
	household,
}) => {
	await app.signIn();
	const taps = await app.countTaps();

	for (const [opener, name, tapsSoFar] of [
		["New pass", "Dana Ruiz", 2],
		["Another guest, same dates", "Priya Nair", 4],
	] as const) {
		await app.button(opener).click();
		await expect(app.field("Guest name")).toBeFocused();
		await page.keyboard.type(name);
		await app.button("Send").click();
		await expect(app.title).toHaveText(name);
		await expect(app.code).toBeVisible();
		expect(await taps()).toBe(tapsSoFar);
	}
	expect(await household.upcoming()).toMatchObject([{ startDate: TODAY }, { startDate: TODAY }]);
});

test("the form works by keyboard alone", async ({ app, page, household }) => {
	const { keyboard } = page;
	await app.signIn();
	const taps = await app.countTaps();

	await tabTo(page, app.button("New pass"));
	await keyboard.press("Enter");
	await tabTo(page, app.button("Send"));
	await keyboard.press("Enter");
	await expect(app.field("Guest name")).toBeFocused();
	await expect(page.getByRole("alert")).toHaveText("Enter the guest's name.");

	await keyboard.type("Priya Nair");
	await tabTo(page, app.field("Pass type"));
	await keyboard.press("ArrowDown");
	await tabTo(page, app.field("Start date"));
	await keyboard.type("03202027");
	await tabTo(page, app.field("End date"));
	await keyboard.type("04022027");
	await tabTo(page, app.field("Guest mobile (optional)"));
	await keyboard.type("415 555 0119");
	await tabTo(page, page.getByRole("switch"));
	await keyboard.press("Space");
	await tabTo(page, app.field("Note (optional)"));
	await keyboard.type("Bringing a dog");
	await tabTo(page, app.button("Send"));
	await keyboard.press("Enter");

	await expect(app.text("Valid from Sat, Mar 20")).toBeVisible();
	expect(await taps()).toBe(0);
	expect(await household.passes()).toMatchObject([
		{
			guestName: "Priya Nair",
			passTypeLabel: "House guest",
			startDate: "2027-03-20",
			endDate: "2027-04-02",
			guestMobile: "+14155550119",
			textRequested: false,
			note: "Bringing a dog",
		},
	]);
});

test("the code comes from the reply, with no further request", async ({ app, page }) => {
	await app.signIn();
	await app.startPass("Dana Ruiz");
	await refuseApi(page);
	await page.route("**/passes", (route) => route.continue());
	await app.button("Send").click();
	await expect(app.code).toBeVisible();
});

test("the browser's Back leads from a sent pass to Home, not to the form", async ({
	app,
	page,
}) => {
	await app.signIn();
	await app.startPass("Dana Ruiz");
	await app.button("Send").click();
	await expect(app.code).toBeVisible();
	await page.goBack();
	await expect(app.passRow("Dana Ruiz")).toBeVisible();
});

test("screens left by the browser's Back open afresh", async ({ app, page, household }) => {
	await household.addPastGuest("José Peña");
	await app.signIn();
	await app.button("Past guests").click();
	await app.field("Search").fill("zz");
	await page.goBack();

	await app.button("Past guests").click();
	await expect(app.field("Search")).toHaveValue("");
	await expect(app.sendAgainButton("José Peña")).toBeVisible();
});

test("Send stays in view when a keyboard takes half the screen", async ({ app, page }) => {
	await app.signIn();
	await app.startPass("Dana Ruiz");
	await page.setViewportSize({ width: 390, height: 400 });
	await expect(app.button("Send")).toBeInViewport({ ratio: 1 });
	await expect(app.field("Guest name")).toBeInViewport({ ratio: 1 });
});

test("one tap on a suggestion fills in a saved guest", async ({ app, page, household }) => {
	const saved = { type: "houseGuest", guestMobile: "+14155550132", textRequested: true } as const;
	await household.addPastGuest("José Peña", saved);
	await app.signIn();
	await app.startPass("jose");
	await app.button("Fill in José Peña, ••• 0132").click();

	await expect(app.field("Guest name")).toHaveValue("José Peña");
	await expect(app.field("Pass type").locator("option:checked")).toHaveText("House guest");
	await expect(page.getByRole("switch")).toBeChecked();
	await expect(app.text("Texts go to +1 415 555 0132")).toBeVisible();
});

test("a draft outlasts Past Guests, going offline and a reload", async ({ app, page, context }) => {
	await app.signIn();
	await app.startPass("Harbor Roofing", "Contractor");
	await app.field("End date").fill("2027-03-17");
	await app.button("Past guests").click();
	await app.button("Back").click();
	await context.setOffline(true);
	await expect(app.button("Send")).toBeDisabled();
	await context.setOffline(false);
	await page.reload();

	await expect(app.field("Guest name")).toHaveValue("Harbor Roofing");
	await expect(app.text("Needs approval from the office")).toBeVisible();
	await expect(app.text("8 days")).toBeVisible();
	await app.button("Clear").click();
	await expect(app.field("Guest name")).toHaveValue("");
});

test("markup and pasted direction marks in a guest's details stay harmless", async ({
	app,
	household,
}) => {
	const name = "<b>Al</b> & {{name}} $t(tabs.passes)";
	await app.signIn();
	await app.startPass(`  ${name} `);
	await app.field("Guest mobile (optional)").fill("\u202d(415) 555-0132\u202c");
	await app.button("Send").click();

	await expect(app.title).toHaveText(name);
	await app.button("Cancel pass").click();
	await expect(app.text(`Cancel the pass for ${name}?`)).toBeVisible();
	expect(await household.passes()).toMatchObject([
		{ guestName: name, guestMobile: "+14155550132" },
	]);
});

test("Return in the name sends, and leaves no line break in it", async ({
	app,
	page,
	household,
}) => {
	await app.signIn();
	await app.button("New pass").click();
	await app.field("Guest name").pressSequentially("D");
	await page.keyboard.press("Enter");
	await expect(page.getByRole("alert")).toHaveText("Use at least 2 characters.");
	await page.keyboard.type("ana Ruiz");
	await page.keyboard.press("Enter");
	await expect(app.code).toBeVisible();
	expect(await household.passes()).toMatchObject([{ guestName: "Dana Ruiz" }]);
});

for (const [width, height, textSize] of [
	[390, 844, "100%"],
	[360, 640, "100%"],
	[320, 568, "200%"],
] as const) {
	test(`Send scrolls the first error into view at ${width}×${height} with ${textSize} text`, async ({
		app,
		page,
	}) => {
		await page.setViewportSize({ width, height });
		await app.signIn();
		await page.evaluate((size) => (document.documentElement.style.fontSize = size), textSize);
		await app.startPass("Priya Nair", "House guest");
		await app.field("Note (optional)").fill("Blue van ".repeat(25) + "!");
		await app.field("Guest name").click();
		await app.button("Send").click();
		await expect(app.text("Use at most 200 characters.")).toBeInViewport({ ratio: 1 });

		await app.field("Guest name").fill("");
		await app.field("Note (optional)").fill("Blue van");
		await expect(app.text("Use at most 200 characters.")).toBeHidden();
		await app.button("Send").click();
		await expect(app.text("Enter the guest's name.")).toBeInViewport({ ratio: 1 });
	});
}

test("correcting a name is two taps and the typing", async ({ app, page, household }) => {
	const { code } = await household.invite("Dana Riuz");
	await app.signIn();
	await app.passRow("Dana Riuz").click();
	const taps = await app.countTaps();
	await app.button("Change").click();
	await expect(app.field("Guest name")).toBeFocused();
	for (let letter = 0; letter < 3; letter++) await page.keyboard.press("Backspace");
	await page.keyboard.type("uiz");
	await app.button("Save").click();

	await expect(app.title).toHaveText("Dana Ruiz");
	expect(await taps()).toBe(2);
	expect(await household.passes()).toMatchObject([{ guestName: "Dana Ruiz", code }]);
});

test("the browser's Back loses nothing that was typed into Change pass", async ({
	app,
	page,
	household,
}) => {
	await household.invite("Dana Riuz");
	await app.signIn();
	await app.passRow("Dana Riuz").click();
	await app.button("Change").click();
	await app.field("Guest name").fill("Dana Ruiz");
	await page.goBack();
	await expect(app.title).toHaveText("Dana Riuz");
	await page.goForward();
	await expect(app.text("Your earlier edits are still here.")).toBeVisible();
	await expect(app.field("Guest name")).toHaveValue("Dana Ruiz");
	await app.button("Save").click();
	await expect(app.title).toHaveText("Dana Ruiz");
});
