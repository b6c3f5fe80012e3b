import { expect } from "../support/fixtures";
import { test } from "./fixtures";

test.use({ viewport: { width: 1200, height: 800 } });

test("requests come and go without disturbing a reason being typed", async ({
	staff,
	page,
	community,
	household,
}) => {
	await household.invite("Bay Pools", { type: "contractor", startDate: "2027-03-12" });
	const withdrawn = await household.invite("Elm Tree Care", { type: "contractor" });
	await staff.signIn(community.officeEmail, "/office");
	await staff.row("Bay Pools").getByText("Deny", { exact: true }).click();
	await expect(staff.field("Reason")).toBeFocused();
	await page.keyboard.type("No work permits");

	await household.invite("Harbor Roofing", { type: "contractor" });
	await household.cancel(withdrawn);
	await expect(staff.row("Elm Tree Care")).toHaveCount(0);
	await expect(page.getByRole("listitem")).toContainText(["Harbor Roofing", "Bay Pools"]);
	await page.keyboard.type(" on Sunday");
	await staff.button("Approve: Harbor Roofing").click();
	await expect(page.getByRole("status")).toHaveText("Approved the pass for Harbor Roofing.");

	await staff.button("Deny pass: Bay Pools").click();
	await expect(page.getByText("Nothing is waiting.")).toBeVisible();
	expect(await household.passes()).toMatchObject([
		{ status: "ready" },
		{ status: "cancelled" },
		{ status: "denied", denyReason: "No work permits on Sunday" },
	]);
});

test("a slow double click does not approve the request that moves up", async ({
	staff,
	page,
	community,
	household,
}) => {
	await household.invite("Bay Pools", { type: "contractor" });
	await household.invite("Harbor Roofing", { type: "contractor" });
	await staff.signIn(community.officeEmail, "/office");
	await staff.button("Approve: Bay Pools").click();
	await expect(staff.row("Bay Pools")).toHaveCount(0);
	await staff.button("Approve: Harbor Roofing").hover();
	await page.mouse.down({ clickCount: 2 });
	await page.mouse.up({ clickCount: 2 });

	await page.waitForResponse((response) => "x-unattended" in response.request().headers());
	expect(await household.passes()).toMatchObject([{ status: "pending" }, { status: "ready" }]);
});

test("the approvals say when they are out of date, and recover", async ({
	staff,
	page,
	context,
	community,
}) => {
	await staff.signIn(community.officeEmail, "/office");
	await context.setOffline(true);
	await expect(page.getByRole("alert")).toContainText("may be out of date");
	await context.setOffline(false);
	await expect(page.getByText("may be out of date")).toHaveCount(0);
});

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
	await staff.button("New link: Gus Ward").click();
	await page.waitForURL(/invitation$/);
	await context.clearCookies();
	await staff.button("New link: Gus Ward").click();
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
