import { expect } from "../support/fixtures";
import { test } from "./fixtures";

test("a Monday-to-Friday pass rests at the weekend, across a change of clocks", async ({
	app,
	staff,
	page,
	standIn,
	community,
	household,
}) => {
	await app.signIn();
	await app.startPass("Priya Nair", "House guest");
	await app.field("End date").fill("2027-03-21");
	await app.button("Every day").click();
	for (const name of ["Saturday", "Sunday"]) await page.getByRole("switch", { name }).click();
	await app.button("Send").click();
	const code = await app.readCode();
	const guard = await community.addStaff("gate");

	async function arriveAt(time: string) {
		standIn.clock.set(time);
		await page.context().clearCookies();
		await staff.signIn(guard.email, "/gate");
		await expect(staff.field("Code or name")).toBeFocused();
		await staff.scan(code);
	}

	await arriveAt("2027-03-12T23:30:00-08:00");
	await expect(page.getByText("Mon–Fri, Mar 10–19")).toBeVisible();
	await staff.admit();

	// The clocks go forward on Sunday morning, so by the old ones Monday has not yet begun below.
	for (const dayOff of ["2027-03-13T00:10:00-08:00", "2027-03-14T23:30:00-07:00"]) {
		await arriveAt(dayOff);
		await expect(staff.verdict).toHaveText("Not valid today");
		await expect(page.getByText("Next works Mon, Mar 15")).toBeVisible();
		await expect(staff.button("Admit")).toHaveCount(0);
	}

	await arriveAt("2027-03-15T00:10:00-07:00");
	await staff.admit();
	expect(await household.passes()).toMatchObject([{ status: "ready", entryCount: 2 }]);
});
