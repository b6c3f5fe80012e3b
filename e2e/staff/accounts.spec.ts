import type { Page } from "@playwright/test";
import { expect, PASSWORD } from "../support/fixtures";
import { test } from "./fixtures";

async function save(page: Page, button: string, fields: Record<string, string>) {
	for (const [label, value] of Object.entries(fields))
		await page.getByLabel(label, { exact: true }).fill(value);
	await Promise.all([
		page.waitForEvent("load"),
		page.getByRole("button", { name: button, exact: true }).click(),
	]);
}

test("settings left open undo nothing, even after a refusal or a new sign-in", async ({
	staff,
	page,
	context,
	colleague: { page: colleague },
	community,
}) => {
	const settings = () => community.office.get("/staff/community");
	await staff.signIn(community.officeEmail, "/office/settings");
	await colleague.goto("/office/settings");
	await save(colleague, "Save settings", { "Security number": "415 555 0100" });
	await save(page, "Save settings", { "Office hours": "9 to 5", "Longest pass, in days": "0" });
	await expect(staff.field("Security number")).toHaveValue("+1 415 555 0100");

	await save(colleague, "Save settings", { "Security number": "415 555 0199" });
	await context.clearCookies();
	await save(page, "Save settings", { "Longest pass, in days": "14" });
	await staff.answerSignIn(community.officeEmail, "/office/settings");
	await expect(staff.field("Office hours")).toHaveValue("9 to 5");
	await save(page, "Save settings", {});
	expect(await settings()).toMatchObject({
		securityPhone: "+14155550199",
		officeHours: "9 to 5",
		maxPassDays: 14,
	});
});

test("whoever changes a field second sees the first change before replacing it", async ({
	staff,
	page,
	colleague: { page: colleague },
	community,
}) => {
	const path = `/office/residents/${(await community.invite()).id}`;
	await staff.signIn(community.officeEmail, path);
	await colleague.goto(path);
	await save(colleague, "Save", { Unit: "40", Name: "Ana Ruiz" });
	await save(page, "Save", { Unit: "41" });
	await expect(staff.field("Unit")).toHaveAccessibleDescription(/A colleague changed this.*“40”/);
	expect(await community.office.get("/staff/residents?q=ruiz")).toMatchObject([{ unit: "40" }]);

	await save(page, "Save", {});
	expect(await community.office.get("/staff/residents?q=ruiz")).toMatchObject([{ unit: "41" }]);
});

test("renaming a type in a form left open keeps the approval that a colleague asked for", async ({
	staff,
	page,
	colleague: { page: colleague },
	community,
}) => {
	await staff.signIn(community.officeEmail, "/office/settings");
	await colleague.goto("/office/settings");
	const theirs = colleague.getByRole("listitem").filter({ hasText: "Day visitor" });
	await theirs.getByText("Change").click();
	await theirs.getByRole("switch", { name: "Needs approval" }).check();
	await save(colleague, "Save pass type: Day visitor", {});

	await staff.row("Day visitor").getByText("Change").click();
	await staff.field("Label").fill("Visitor");
	await save(page, "Save pass type: Day visitor", {});
	expect((await community.office.get("/staff/pass-types"))[0]).toMatchObject({
		label: "Visitor",
		requiresApproval: true,
		active: true,
	});
});

test("of two office accounts that deactivate each other, one stays signed in", async ({
	staff,
	page,
	colleague: { page: colleague },
	community,
}) => {
	await staff.signIn(community.officeEmail, "/office/staff");
	await colleague.goto("/office/staff");
	await staff.row("Pat Lee").getByText("Deactivate", { exact: true }).click();
	await colleague
		.getByRole("listitem")
		.filter({ hasText: community.officeEmail })
		.getByText("Deactivate", { exact: true })
		.click();
	await Promise.all([
		save(page, "Yes, deactivate: Pat Lee", {}),
		save(colleague, "Yes, deactivate: Office", {}),
	]);

	await Promise.all([page.goto("/office/staff"), colleague.goto("/office/staff")]);
	expect([page, colleague].map((one) => new URL(one.url()).pathname).sort()).toEqual([
		"/office/sign-in",
		"/office/staff",
	]);
});

test("reloading after an invitation shows the same link, and an accented email signs in", async ({
	staff,
	page,
	community,
}) => {
	const email = `leo.${community.id}@peña.example`;
	await staff.signIn(community.officeEmail, "/office/staff");
	await save(page, "Send invitation", { Name: "Leo Peña", Email: email });
	const link = page.getByLabel("Set-password link");
	const first = await link.inputValue();
	await page.reload();
	await expect(link).toHaveValue(first);
	await expect(page.getByRole("alert")).toBeEmpty();
	await expect(staff.row("Leo Peña")).toContainText(email);

	await page.goto(first);
	await save(page, "Save password", { "New password": PASSWORD, "Confirm password": PASSWORD });
	await staff.button("Sign out").click();
	await staff.answerSignIn(email, "/gate");
});
