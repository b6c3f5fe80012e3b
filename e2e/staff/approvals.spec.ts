import type { Page, Request } from "@playwright/test";
import { expect } from "../support/fixtures";
import { loseNextReply } from "../support/network";
import { test } from "./fixtures";

test.use({ viewport: { width: 1200, height: 800 } });

const JOB = { type: "contractor", startDate: "2027-03-15", endDate: "2027-03-19" } as const;

const placesOfRows = (page: Page) =>
	page
		.getByRole("listitem")
		.evaluateAll((rows) => rows.map((row) => row.getBoundingClientRect().toJSON()));

/** Keeps the page from learning anything by itself, as in the moment between two refreshes. */
async function holdRefreshes(page: Page) {
	let release = () => {};
	const released = new Promise<void>((resolve) => (release = resolve));
	const isRefresh = (request: Request) => "x-unattended" in request.headers();
	await page.route("**/office", async (route) => {
		if (isRefresh(route.request())) await released;
		await route.continue();
	});
	await page.waitForRequest(isRefresh);
	return release;
}

for (const width of [1200, 360]) {
	test(`at ${width} wide, no row moves under a resting pointer`, async ({
		staff,
		colleague,
		page,
		context,
		community,
		household,
	}) => {
		await page.setViewportSize({ width, height: 1400 });
		await household.invite("Bay Pools", JOB);
		const withdrawn = await household.invite("Elm Tree Care", JOB);
		await household.invite("Harbor Roofing", JOB);
		await staff.signIn(community.officeEmail, "/office");
		await page.evaluate(() => document.fonts.ready);
		await staff.button("Approve: Bay Pools").hover();
		const places = await placesOfRows(page);

		await colleague.typeReason("Bay Pools", "No permit for this work. ".repeat(8));
		await colleague.button("Deny pass: Bay Pools").click();
		await household.cancel(withdrawn);
		await household.invite("Urgent Plumbing", { type: "contractor" });
		await expect(staff.row("Urgent Plumbing")).toContainText("Starts today");
		await expect(staff.row("Bay Pools")).toContainText("Denied by Pat Lee: No permit");
		await expect(staff.row("Elm Tree Care")).toContainText("This pass was cancelled.");
		await page.mouse.down();
		await page.mouse.up();

		await staff.button("Approve: Harbor Roofing").click();
		await expect(staff.row("Harbor Roofing")).toContainText("Approved by Office");
		await expect(page).toHaveTitle(/^\(1\) Approvals/);
		await context.setOffline(true);
		await expect(page.getByRole("alert")).toContainText("may be out of date");
		expect((await placesOfRows(page)).slice(0, 3)).toEqual(places);
		await context.setOffline(false);
		await expect(page.getByText("may be out of date")).toHaveCount(0);
		expect((await household.passes()).map(({ status }) => status)).toEqual([
			"pending",
			"ready",
			"cancelled",
			"denied",
		]);
	});
}

test("of two clerks who deny one pass, the second is told that the first did", async ({
	staff,
	colleague,
	page,
	community,
	household,
}) => {
	await household.invite("Bay Pools", JOB);
	await staff.signIn(community.officeEmail, "/office");
	await staff.typeReason("Bay Pools", "No insurance");
	await colleague.typeReason("Bay Pools", "No permit");
	const release = await holdRefreshes(page);
	await colleague.button("Deny pass: Bay Pools").click();
	await expect(colleague.row("Bay Pools")).toContainText("Denied by Pat Lee: No permit");
	await staff.button("Deny pass: Bay Pools").click();

	await expect(page.getByRole("alert")).toHaveText(
		"Your decision on Bay Pools wasn't saved. Denied by Pat Lee: No permit",
	);
	release();
	await expect(staff.row("Bay Pools")).toContainText("Denied by Pat Lee");
	await expect(staff.field("Reason")).toHaveValue("No insurance");
	await expect(colleague.page.getByRole("alert")).toBeEmpty();
	expect(await household.passes()).toMatchObject([{ denyReason: "No permit" }]);
});

test("a colleague's approval leaves the row and the reason being typed", async ({
	staff,
	colleague,
	page,
	community,
	household,
}) => {
	await household.invite("Bay Pools", JOB);
	await staff.signIn(community.officeEmail, "/office");
	await staff.typeReason("Bay Pools", "No work permits");
	await colleague.button("Approve: Bay Pools").click();
	await expect(staff.row("Bay Pools")).toContainText("Approved by Pat Lee");
	await page.keyboard.press("Enter");
	await expect(staff.field("Reason")).toHaveValue("No work permits");
	await expect(page.getByText("Nothing is waiting.")).toBeVisible();
	await expect(page.getByRole("alert")).toBeEmpty();
});

test("requests come and go without disturbing a reason being typed", async ({
	staff,
	page,
	community,
	household,
}) => {
	await household.invite("Bay Pools", JOB);
	await staff.signIn(community.officeEmail, "/office");
	await staff.typeReason("Bay Pools", "\n");
	await expect(page.getByText("Fill this in.")).toBeVisible();
	await page.keyboard.type("No work permits");
	await household.invite("Harbor Roofing", { type: "contractor" });
	await expect(staff.row("Harbor Roofing")).toBeVisible();
	await page.keyboard.type(" on Sunday\n");
	await expect(staff.row("Bay Pools")).toContainText("Denied by Office: No work permits on Sunday");
});

test("a decision whose reply is lost ends in the truth", async ({
	staff,
	page,
	community,
	household,
}) => {
	await household.invite("Bay Pools", JOB);
	await staff.signIn(community.officeEmail, "/office");
	await loseNextReply(page, "**/approve");
	await staff.button("Approve: Bay Pools").click();
	await expect(staff.row("Bay Pools")).toContainText("Approved by Office");
	await expect(page.getByRole("alert")).toBeEmpty();
});

test("what the resident changes is never approved unseen", async ({
	staff,
	page,
	community,
	resident,
	household,
}) => {
	const { id } = await household.invite("Bay Pools", JOB);
	await staff.signIn(community.officeEmail, "/office");
	const release = await holdRefreshes(page);
	await resident.patch(`/passes/${id}`, { guestName: "Someone Else" });
	await staff.button("Approve: Bay Pools").click();
	await expect(page.getByRole("alert")).toContainText("wasn't saved. This pass has changed");
	release();
	await expect(staff.row("Bay Pools")).toContainText("Changed since.");
	await staff.button("Approve: Someone Else").click();
	await expect(staff.row("Someone Else")).toContainText("Approved by Office");
});

test("a waiting change shows old and new, and an entry meanwhile does not hold it up", async ({
	staff,
	page,
	community,
	resident,
	household,
}) => {
	const pass = await household.invite("Bay Pools", { type: "contractor", endDate: "2027-03-12" });
	await household.approve(pass);
	await resident.patch(`/passes/${pass.id}`, { guestName: "Bay Spas", endDate: "2027-03-19" });
	await staff.signIn(community.officeEmail, "/office");
	await expect(page.getByRole("cell")).toHaveText([
		"Bay Pools",
		"Bay Spas",
		"Mar 10–12",
		"Mar 10–19",
	]);
	const { version } = await household.admit(pass);
	await expect(page.locator("[name=version]").first()).toHaveValue(String(version));
	await staff.button("Approve change: Bay Pools").click();
	await expect(staff.row("Bay Pools")).toContainText("Change approved by Office");
	expect(await household.passes()).toMatchObject([{ guestName: "Bay Spas", pendingChange: null }]);
});

test("a party is decided guest by guest or at once, but never with a guest who was not shown", async ({
	staff,
	colleague,
	page,
	community,
	resident,
}) => {
	const guests = (...names: string[]) => names.map((guestName) => ({ guestName }));
	const party = await resident.post("/parties", {
		name: "Pool crew",
		guests: guests("Abe Cole", "Bea Diaz", "Cal Eng"),
		passTypeId: community.types.contractor.id,
		startDate: "2027-03-11",
		endDate: "2027-03-11",
	});
	await staff.signIn(community.officeEmail, "/office");
	await expect(page).toHaveTitle(/^\(1\) Approvals, 1 by tomorrow/);
	const rows = page.locator(".party");
	await expect(rows).toContainText(/3 guests.*Starts tomorrow/);

	await colleague.page.getByText("Guest by guest").click();
	await colleague.typeReason("Bea Diaz", "Barred\n");
	await expect(rows).toContainText("Denied by Pat Lee: Barred");
	await expect(rows).toHaveCount(1);

	const release = await holdRefreshes(page);
	await resident.post(`/parties/${party.id}/guests`, { guests: guests("Dee Fox") });
	await staff.button("Approve all: Pool crew").click();
	await expect(page.getByRole("alert")).toContainText("wasn't saved");
	release();
	await expect(rows).toContainText(["Changed since.", "3 guests"]);
	await staff.button("Approve all: Pool crew").click();
	await expect(rows.last().locator("> .decision")).toContainText("Approved by Office");
	const { passes } = await resident.get(`/parties/${party.id}`);
	expect(passes).toMatchObject(["ready", "denied", "ready", "ready"].map((status) => ({ status })));
});
