import { expect, PASSWORD, readQr, test, TODAY } from "../support/fixtures";
import { catchHandOffs, enterAirplaneMode } from "../support/network";

const NO_PASSES = "No upcoming guests. Tap New pass to invite someone.";

test("1. Rejected sign-in", async ({ app, page }) => {
	await page.goto("/");
	await app.submitSignIn(app.email, "not my password");

	await expect(app.text("Email or password is incorrect.")).toBeVisible();
	await expect(page).toHaveURL("/app/sign-in");
	await expect(app.field("Email")).toHaveValue(app.email);
});

test("2. No self sign-up", async ({ app, page }) => {
	await page.goto("/");
	await app.submitSignIn("stranger@example.com", PASSWORD);

	await expect(app.text("Your account isn't active. Contact your community office.")).toBeVisible();
	await expect(page.getByRole("button").filter({ hasText: /\w/ })).toHaveText([
		"Forgot password",
		"Sign in",
	]);
	await expect(page.getByRole("link")).toHaveCount(0);
});

test("3. Pass that needs no approval", async ({ app, page, household }) => {
	await app.signIn();
	await expect(app.text(NO_PASSES)).toBeVisible();
	await app.startPass("Dana Ruiz", "Day visitor");
	await app.button("Send").click();
	await expect(app.text("Pass ready")).toBeVisible();

	await app.button("Back").click();
	await expect(app.passRows).toHaveAccessibleName("Dana Ruiz, Day visitor · Mar 10, Ready");
	await app.passRows.click();
	const [pass] = await household.passes();
	expect(await app.readCode()).toBe(pass.code);
	await expect(app.qr).toBeVisible();
	expect(await readQr(page)).toBe(pass.code);
});

test("4. Pass that needs approval", async ({ app, household }) => {
	await app.signIn();
	await app.startPass("Harbor Roofing", "Contractor");
	await app.button("Send").click();
	await expect(app.text("Sent for approval")).toBeVisible();
	await expect(app.text("Awaiting approval")).toBeVisible();
	await expect(app.text("Code available once approved")).toBeVisible();
	await expect(app.code.or(app.qr)).toHaveCount(0);

	await app.button("Back").click();
	await household.approve((await household.passes())[0]);
	await app.button("Refresh").click();
	await expect(app.passRows).toHaveAccessibleName("Harbor Roofing, Contractor · Mar 10, Ready");
	await app.passRows.click();
	expect(await app.readCode()).toBe((await household.passes())[0].code);
});

test("5. Denied pass", async ({ app, household }) => {
	const pass = await household.invite("Bay Pools", { type: "contractor" });
	await app.signIn();
	await app.passRow("Bay Pools").click();

	await household.deny(pass, "No work permits on Sunday");
	await expect(app.text("Denied")).toBeVisible();
	await expect(app.text("No work permits on Sunday")).toBeVisible();
	await app.button("Back").click();
	await expect(app.text(NO_PASSES)).toBeVisible();
	await expect(app.passRows).toHaveCount(0);
});

test("6. Text to guest", async ({ app, page, standIn, household }) => {
	await app.signIn();
	await app.startPass("Dana Ruiz");
	await app.field("Guest mobile (optional)").fill("+15551234567");
	await expect(page.getByRole("switch", { name: "Text pass to guest" })).toBeChecked();
	await app.button("Send").click();

	await expect(app.text(/^Texted at .+ to •••\s4567$/)).toBeVisible();
	expect(standIn.texts.received).toMatchObject([
		{ to: "+15551234567", body: expect.stringContaining(await app.readCode()) },
	]);
	expect(await household.passes()).toMatchObject([{ textStatus: "sent" }]);
});

test("7. Send again", async ({ app, community, household }) => {
	const stay = { type: "houseGuest", endDate: "2027-03-14", guestMobile: "+14155550132" } as const;
	await household.addPastGuest("Rosa Lindqvist", stay);
	await app.signIn();
	await app.button("Past guests").click();
	await app.sendAgainButton("Rosa Lindqvist").click();

	await expect(app.text("House guest · Today, Mar 10")).toBeVisible();
	expect(await household.upcoming()).toMatchObject([
		{
			code: await app.readCode(),
			guestMobile: "+14155550132",
			passTypeId: community.types.houseGuest.id,
			startDate: TODAY,
			endDate: TODAY,
		},
	]);
});

test("8. Date validation", async ({ app, household }) => {
	await app.signIn();
	await app.startPass("Priya Nair", "House guest");
	await app.field("End date").fill("2027-04-19");
	await app.button("Send").click();

	await expect(app.field("End date")).toBeFocused();
	await expect(app.field("End date")).toHaveAccessibleDescription(
		"Passes can last at most 30 days.",
	);
	await expect(app.text("Passes can last at most 30 days.")).toBeVisible();
	expect(await household.passes()).toEqual([]);
});

test("9. Cancel a pass", async ({ app, standIn, household }) => {
	await household.invite("Dana Ruiz");
	await app.signIn();
	await app.passRow("Dana Ruiz").click();
	await app.button("Cancel pass").click();
	await app.button("Yes, cancel pass").click();

	await expect(app.text(NO_PASSES)).toBeVisible();
	await expect(app.passRows).toHaveCount(0);
	const stored = await standIn.sql.selectFrom("passes").select("status").execute();
	expect(stored).toEqual([{ status: "cancelled" }]);
});

test("10. Offline view", async ({ app, page, household }) => {
	const { code } = await household.invite("Dana Ruiz");
	await household.invite("Harbor Roofing", { type: "contractor" });
	await app.signIn();
	await enterAirplaneMode(page);
	await page.reload();

	await expect(app.text("Offline – showing saved passes")).toBeVisible();
	await expect(app.text(/^Last updated at 9:\d\d AM$/)).toBeVisible();
	await expect(app.title).toHaveText("Cypress Point");
	await expect(app.passRows).toContainText(["Dana Ruiz", "Harbor Roofing"]);
	await expect(app.button("New pass")).toBeDisabled();

	await app.passRow("Dana Ruiz").click();
	await expect(app.button("Cancel pass")).toBeDisabled();
	expect(await readQr(page)).toBe(code);
});

test("11. Call security", async ({ app, page, community }) => {
	const dialled = await catchHandOffs(page);
	await community.office.patch("/staff/community", { securityPhone: "(415) 555-0100" });
	await app.signIn();
	await app.button("Call security").click();
	await expect.poll(() => dialled).toEqual(["tel:+14155550100"]);

	await community.office.patch("/staff/community", { securityPhone: null, name: "Cypress" });
	await app.button("Refresh").click();
	await expect(app.title).toHaveText("Cypress");
	await app.button("Call security").click();
	await expect(app.text("Your community hasn't set a security number.")).toBeVisible();
	expect(dialled).toHaveLength(1);
});

test("12. Nightly expiry", async ({ app, standIn, household }) => {
	await household.invite("Dana Ruiz");
	await app.signIn();
	await expect(app.passRow("Dana Ruiz")).toBeVisible();

	standIn.clock.set("2027-03-11T08:01:00Z");
	await standIn.expire();
	await expect(app.text(NO_PASSES)).toBeVisible();
	await expect(app.passRows).toHaveCount(0);
	const stored = await standIn.sql.selectFrom("passes").select("status").execute();
	expect(stored).toEqual([{ status: "expired" }]);
});
