import type { Page } from "@playwright/test";
import { expect, expectAccessible, expectNothingCutOff, readQr } from "../support/fixtures";
import { MARKUP, test } from "./fixtures";

// Every name in these tests is markup, and every page is also tried narrow with its text doubled.
async function inspect(page: Page, landmark: string) {
	await expect(page.getByText(landmark).filter({ visible: true }).first()).toBeVisible();
	await expect(page.locator("b")).toHaveCount(0);
	await expectAccessible(page, `${page.url()} (${landmark})`);

	const usual = page.viewportSize()!;
	await page.setViewportSize({ width: 320, height: 640 });
	await page.evaluate(() => (document.documentElement.style.fontSize = "200%"));
	await expectNothingCutOff(page);
	await page.evaluate(() => (document.documentElement.style.fontSize = ""));
	await page.setViewportSize(usual);
}

async function visit(page: Page, path: string, landmark: string) {
	await page.goto(path);
	await inspect(page, landmark);
}

test.beforeEach(async ({ community, resident }) => {
	test.slow();
	const { office, types } = community;
	await office.patch("/staff/community", { name: MARKUP });
	await office.patch(`/staff/pass-types/${types.houseGuest.id}`, { label: MARKUP });
	await office.patch(`/staff/residents/${resident.id}`, { displayName: MARKUP, unit: MARKUP });
});

test("the sign-in pages", async ({ staff, page, community }) => {
	await visit(page, "/office", "Staff sign-in");
	await staff.button("Sign in").click();
	await inspect(page, "Enter your password.");
	await visit(page, "/office/forgot-password", "Mail me a link");
	const guard = { displayName: MARKUP, email: "gus@example.com", role: "gate" };
	await visit(
		page,
		(await community.office.post("/staff/members", guard)).link,
		"Set your password",
	);
	await visit(page, "/office/set-password?token=old", "resend your invitation");
});

test("the office's pages about passes", async ({ staff, page, community, household }) => {
	await staff.signIn((await community.addStaff("office", MARKUP)).email, "/office");
	await inspect(page, "Nothing is waiting.");
	const { id } = await household.invite(MARKUP, { type: "contractor", note: MARKUP });
	await household.admit(await household.invite(MARKUP, { type: "houseGuest" }));
	await page.getByText("Deny", { exact: true }).click();
	await staff.button(`Deny pass: ${MARKUP}`).click();
	await inspect(page, "Fill this in.");
	await visit(page, `/office/passes/${id}/cancel`, `Cancel the pass for ${MARKUP}?`);
	await household.deny({ id }, MARKUP);
	await visit(page, `/office/passes/${id}/cancel`, "This pass has already ended");
	await visit(page, "/office/log?from=2027-03-10&to=2027-03-09", "can't be before");
	await visit(page, "/office/passes", `Denied by Office · ${MARKUP}`);
	await visit(page, `/office/log?q=${encodeURIComponent(MARKUP)}`, `Host ${MARKUP}`);
	await expect(staff.field("Guest, host, unit or code")).toHaveValue(MARKUP);

	await page.goto("/office/settings");
	await staff.row(MARKUP).getByText("Change").click();
	await expect(staff.field("Label")).toHaveValue(MARKUP);
	await inspect(page, "Offered to residents");
});

test("a change, a party and their outcomes in Approvals", async ({
	staff,
	page,
	community,
	resident,
	household,
}) => {
	const pass = await household.approve(await household.invite(MARKUP, { type: "contractor" }));
	await resident.patch(`/passes/${pass.id}`, { guestName: `${MARKUP} 2`, endDate: "2027-04-02" });
	const party = await resident.post("/parties", {
		name: MARKUP,
		guests: [{ guestName: MARKUP }, { guestName: "Bea Diaz" }],
		passTypeId: community.types.contractor.id,
		startDate: "2027-03-11",
		endDate: "2027-03-11",
	});
	await staff.signIn((await community.addStaff("office", MARKUP)).email, "/office");
	await page.getByText("Guest by guest").click();
	await staff.typeReason("Bea Diaz", MARKUP);
	await inspect(page, "Asked for");
	await household.deny(party.passes[0], MARKUP.repeat(10));
	await household.approve(party.passes[1]);
	await inspect(page, `Denied by Office: ${MARKUP}`);
});

test("the office's pages about people", async ({ staff, page, community, resident, household }) => {
	await household.invite(MARKUP);
	await resident.post("/deletion-requests");
	await staff.signIn((await community.addStaff("office", MARKUP)).email, "/office/residents");
	await inspect(page, `Unit ${MARKUP}`);
	await visit(page, `/office/residents/${resident.id}`, `Host ${MARKUP}`);
	await visit(page, `/office/residents/${resident.id}/deactivate`, `Deactivate ${MARKUP}?`);
	await visit(page, "/office/staff", "Invite a member of staff");
	await expect(staff.row(MARKUP)).toHaveCount(1);
	await visit(page, "/office/deletions", `Unit ${MARKUP}`);

	await page.goto("/office/invite");
	await staff.field("Name").fill(MARKUP);
	await staff.field("Unit").fill("7");
	await staff.button("Send invitation").click();
	await inspect(page, "Enter a valid email address.");
	await staff.field("Email").fill("al@example.com");
	await staff.button("Send invitation").click();
	await inspect(page, `${MARKUP} is invited`);

	await visit(page, "/office/roster", "Roster file");
	await staff.previewRoster(`name,email,unit\n${MARKUP},bo@example.com,1\nLee,${MARKUP},2`);
	await inspect(page, `The email “${MARKUP}”`);
	await staff.button("Import 1 resident").click();
	await inspect(page, "Roster imported");
});

test("the office's questions and last steps", async ({
	staff,
	page,
	community,
	resident,
	household,
}) => {
	await staff.signIn(community.officeEmail, "/office/roster");
	await staff.previewRoster(`${MARKUP},Contact,Where\nLee Park,lee@example.com,3`);
	await inspect(page, "Choose the columns");
	await page.goto("/office/roster");
	await staff.previewRoster(`name,email,unit\n${MARKUP},new@example.com,${MARKUP}`);
	await inspect(page, "is new@example.com the same");

	for (const type of ["dayVisitor", "contractor"] as const)
		await household.changeType(type, { active: false });
	await page.goto("/office/settings");
	await staff.row(MARKUP).getByText("Change").click();
	await staff.field("Offered to residents").uncheck();
	await staff.button(`Save pass type: ${MARKUP}`).click();
	await inspect(page, "Stop all new passes?");

	await community.office.post(`/staff/residents/${resident.id}/deactivate`);
	await page.goto("/office/invite");
	await staff.field("Name").fill(MARKUP);
	await staff.field("Email").fill(resident.email);
	await staff.field("Unit").fill("7");
	await staff.button("Send invitation").click();
	await inspect(page, "Is this the same person?");

	await page.goto(`/office/residents/${resident.id}`);
	await page.getByText("Delete their data").click();
	await inspect(page, "It can't be undone.");
	await staff.button(`Yes, delete for good: ${MARKUP}`).click();
	await expect(page.getByRole("status")).toContainText("erased");
	await visit(page, `/office/residents/${resident.id}`, "Closed account");
});

test("the gate's pages", async ({ staff, page, community, resident, household }) => {
	const valid = await household.invite(MARKUP, { type: "houseGuest", note: MARKUP });
	const early = await household.invite(MARKUP, { startDate: "2027-03-14" });
	const cancelled = await household.invite(MARKUP);
	await household.cancel(cancelled);
	await community.office.post(`/staff/residents/${resident.id}/deactivate`);
	await staff.signIn((await community.addStaff("gate", MARKUP)).email, "/gate");
	await inspect(page, "Scan or type a code");

	for (const [code, landmark] of [
		["ZZZZZZZZ", "has the code ZZZZZZZZ"],
		[`${MARKUP} Ltd`, `Nothing matches “${MARKUP} Ltd”`],
		[MARKUP, `3 matching “${MARKUP}”`],
		[early.code, "Not valid yet"],
		[cancelled.code, "Cancelled"],
		[valid.code, "Mark used"],
	]) {
		await staff.scan(code);
		await inspect(page, landmark);
	}
	await staff.admit();
	await inspect(page, "Ready for the next code.");

	await staff.scan(valid.code);
	await expect(staff.verdict).toHaveText("Valid");
	await page.route("**/gate/**", (route) => route.abort());
	await staff.button("Admit").click();
	await inspect(page, "Not confirmed");
	await staff.link("Today's passes").click();
	await inspect(page, "Not checked");
	await page.unrouteAll();
	await visit(page, "/gate/today", `Host ${MARKUP}`);
	await visit(page, "/office", "Your account can't do this.");
});

test("the guest's page", async ({ page, household }) => {
	const pass = await household.invite(MARKUP);
	await visit(page, pass.link, "Show this code at the gate.");
	await expect(page.getByRole("heading")).toHaveText(MARKUP);
	expect(await readQr(page)).toBe(pass.code);
	await page.getByRole("link", { name: "Español" }).click();
	await inspect(page, "Muestra este código");
	await household.cancel(pass);
	await visit(page, pass.link, "no longer opens the gate");
	await visit(page, "/p/unknown", "doesn't lead to a pass");
});
