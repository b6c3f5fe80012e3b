import { expect } from "../support/fixtures";
import { test } from "./fixtures";

test.use({ viewport: { width: 1200, height: 800 } });

test("an invitation's link can be copied", async ({ staff, page, context, community }) => {
	await context.grantPermissions(["clipboard-read"]);
	const { id } = await community.invite();
	await staff.signIn(community.officeEmail, `/office/residents/${id}`);
	await staff.button("Resend or copy invitation").click();
	await staff.button("Copy link").click();
	await expect(staff.button("Copied")).toBeVisible();
	expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
		/\/app\/set-password\?token=\w{64}$/,
	);
});

test("a form sent after the shift has ended is filled in again", async ({
	staff,
	page,
	context,
	community,
}) => {
	await staff.signIn(community.officeEmail, "/office/staff");
	await staff.field("Name").fill("Gus Ward");
	await staff.field("Email").fill(`gus.${community.officeEmail}`);
	await staff.field("Works at").selectOption("office");
	await context.clearCookies();
	await staff.button("Send invitation").click();
	await staff.answerSignIn(community.officeEmail, "/office/staff");
	await expect(page.getByRole("status")).toContainText("this wasn't saved");

	await staff.button("Send invitation").click();
	await expect(staff.row("Gus Ward")).toContainText("Office and gate");
	await expect(staff.field("Name")).toBeEmpty();

	// This page answered a form, so it has no address to come back to.
	await page.goto("/office/settings");
	await page.getByText("Add a pass type").click();
	await staff.button("Save pass type: new").click();
	await page.waitForURL(/pass-types$/);
	await context.clearCookies();
	await staff.button("Save pass type: new").click();
	await staff.answerSignIn(community.officeEmail, "/office");
});

test.describe("without scripts", () => {
	test.use({ javaScriptEnabled: false });

	test("staff can still approve and admit", async ({ staff, page, community, household }) => {
		await household.invite("Bay Pools", { type: "contractor" });
		await staff.signIn(community.officeEmail, "/office");
		await staff.button("Approve: Bay Pools").click();
		await expect(page.getByRole("status")).toContainText("Approved");
		await staff.link("Gate").click();
		await staff.field("Code or name").fill((await household.passes())[0].code);
		await staff.button("Check").click();
		await staff.admit();
	});
});
