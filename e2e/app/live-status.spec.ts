import { expect, readQr, test } from "../support/fixtures";
import { holdNextReply, isApi, refuseApi } from "../support/network";

test("an approval, its text and the arrival show on Pass Detail, untouched", async ({
	app,
	page,
	household,
}) => {
	const pass = await household.invite("Harbor Roofing", {
		type: "contractor",
		endDate: "2027-03-12",
		guestMobile: "+14155550177",
		textRequested: true,
	});
	await app.signIn();
	await app.passRow("Harbor Roofing").click();
	await expect(app.text("We'll text ••• 0177 when it's ready")).toBeVisible();

	await household.approve(pass);
	await expect(app.announcements).toContainText("Harbor Roofing's pass was approved");
	await expect(app.text(/^Texted .*0177$/)).toBeVisible();
	expect(await readQr(page)).toBe((await household.passes())[0].code);

	await household.admit(pass);
	await household.admit(pass);
	await expect(app.text("2 entries so far")).toBeVisible();
	await expect(app.text(/^Last arrived at 9:\d\d AM$/)).toBeVisible();
});

test("Home follows the office and the gate, untouched", async ({ app, household }) => {
	const roofer = await household.invite("Harbor Roofing", { type: "contractor" });
	const dana = await household.invite("Dana Ruiz");
	await app.signIn();

	await household.approve(roofer);
	await expect(app.passRow("Harbor Roofing")).toContainText("Ready");
	await household.admit(dana);
	await expect(app.text("Dana Ruiz arrived")).toBeVisible();
	await expect(app.passRow("Dana Ruiz")).toBeHidden();
});

test("a denial while the app was closed leaves a notice until it is dismissed", async ({
	app,
	page,
	household,
}) => {
	const pass = await household.invite("Bay Pools", { type: "contractor" });
	await app.signIn();
	await page.goto("about:blank");
	await household.deny(pass, "No work permits on Sunday");
	await page.goto("/app/");

	await app.button(/^The office denied your request for Bay Pools, .*on Sunday$/).click();
	await expect(app.text("Denied")).toBeVisible();
	await app.button("Back").click();
	await app.button("Dismiss: The office denied your request for Bay Pools").click();
	await page.reload();
	await expect(app.text(/^No upcoming guests/)).toBeVisible();
	await expect(app.text(/^The office denied/)).toBeHidden();
	await app.button("Earlier passes").click();
	await expect(app.passRow("Bay Pools")).toContainText("Denied");
});

test("what changed while offline shows on reconnecting", async ({ app, context, household }) => {
	const pass = await household.invite("Harbor Roofing", { type: "contractor" });
	await app.signIn();
	await context.setOffline(true);
	await expect(app.text("Offline – showing saved passes")).toBeVisible();
	await household.approve(pass);
	await context.setOffline(false);

	await expect(app.passRow("Harbor Roofing")).toContainText("Ready");
	await expect(app.text("Offline – showing saved passes")).toBeHidden();
	await expect(app.button("New pass")).toBeEnabled();
});

test("with the server away and the token expired, the passes and the sign-in stay", async ({
	app,
	page,
	standIn,
	household,
}) => {
	await household.invite("Dana Ruiz");
	await app.signIn();
	await refuseApi(page);
	standIn.clock.advance(3_600_000);
	await page.reload();
	await expect(app.text("Couldn't reach the server. Try again.")).toBeVisible();
	await expect(app.text(/^Last updated/)).toBeVisible();
	await expect(app.passRow("Dana Ruiz")).toBeVisible();

	await household.invite("Priya Nair");
	await page.unroute(isApi);
	await app.button("Refresh").click();
	await expect(app.passRows).toHaveCount(2);
	await expect(app.text("Couldn't reach the server. Try again.")).toBeHidden();
});

test("a late list does not revive a cancelled pass", async ({ app, page, household }) => {
	await household.invite("Dana Ruiz");
	await app.signIn();
	const list = await holdNextReply(page, "**/passes?upcoming=true*");
	await app.button("Refresh").click();
	await list.saved;
	await app.passRow("Dana Ruiz").click();
	await app.button("Cancel pass").click();
	await app.button("Yes, cancel pass").click();
	await expect(app.text(/^No upcoming guests/)).toBeVisible();

	// With no later list to put it right, a revived pass would stay in view.
	await refuseApi(page);
	await list.release();
	await expect(app.text("Couldn't reach the server. Try again.")).toBeVisible();
	await expect(app.passRows).toHaveCount(0);
});

test("a text that fails leaves the message for the resident to send", async ({
	app,
	page,
	context,
	standIn,
	household,
}) => {
	await context.grantPermissions(["clipboard-read", "clipboard-write"]);
	standIn.texts.mode = "refuse";
	const pass = await household.invite("Dana Ruiz", {
		guestMobile: "+15551234567",
		textRequested: true,
	});
	await app.signIn();
	await app.passRow("Dana Ruiz").click();
	await expect(app.text(/^Couldn't text •••\s4567/)).toBeVisible();
	await page.evaluate(() => Object.defineProperty(navigator, "share", { value: undefined }));
	await app.button("Share by text").click();

	await expect(app.text(/^Message copied/)).toBeVisible();
	const message = await page.evaluate(() => navigator.clipboard.readText());
	for (const part of ["Cypress Point", "Dana Ruiz", pass.code, pass.link])
		expect(message).toContain(part);
});
