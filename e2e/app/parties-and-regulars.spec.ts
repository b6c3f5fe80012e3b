import { expect, test } from "../support/fixtures";

test("thirty pasted guests are sent for a chosen day in five taps at most, and cancelled in three", async ({
	app,
	page,
	context,
	standIn,
	household,
}) => {
	const names = Array.from({ length: 30 }, (_, at) => `Guest ${at + 1} of Ana`);
	const list = names.map(
		(name, at) => `${at + 1}. ${name}${at < 2 ? ` - (415) 555-013${at}` : ""}`,
	);
	await context.grantPermissions(["clipboard-read", "clipboard-write"]);
	await app.signIn();
	await page.evaluate((text) => navigator.clipboard.writeText(text), list.join("\n"));
	const taps = await app.countTaps();

	await app.button("New pass").click();
	await expect(app.field("Guest name")).toBeFocused();
	await page.keyboard.press("ControlOrMeta+V");
	await expect(app.text("30 guests")).toBeVisible();
	await app.field("Start date").click();
	await app.field("Start date").fill("2027-03-13");
	await app.button("Send 30 passes").click();
	await expect(app.button("Cancel all")).toBeVisible();
	// The tap on a day of the browser's own calendar never reaches the page.
	expect((await taps()) + 1).toBeLessThanOrEqual(5);
	expect(await household.upcoming()).toMatchObject(
		names.map((guestName) => ({ guestName, startDate: "2027-03-13", status: "ready" })),
	);
	await expect
		.poll(() => standIn.texts.received.map(({ to }) => to).sort())
		.toEqual(["+14155550130", "+14155550131"]);

	await app.button("Back").click();
	const tapsBefore = await taps();
	await app.button(/30 guests/).click();
	await app.button("Cancel all").click();
	await app.button("Yes, cancel all").click();
	await expect(app.text("No upcoming guests. Tap New pass to invite someone.")).toBeVisible();
	expect((await taps()) - tapsBefore).toBe(3);
	expect(await household.upcoming()).toEqual([]);
});

test("a Monday-to-Friday pass opens the gate on Friday and Monday but not Saturday, across a clock change", async ({
	app,
	page,
	standIn,
	community,
	household,
}) => {
	await app.signIn();
	await app.startPass("Nanny Jo", "House guest");
	await app.field("End date").fill("2027-03-31");
	await app.button("Every day").click();
	for (const name of ["Saturday", "Sunday"]) await page.getByRole("switch", { name }).click();
	await app.button("Send").click();
	await expect(app.text("House guest · Mon–Fri, Mar 10–31")).toBeVisible();
	const code = await app.readCode();
	const [pass] = await household.upcoming();
	const lookUp = () => community.office.get(`/staff/codes/${code}`);

	// Los Angeles moves its clocks on Sunday the 14th, so its midnight moves from 08:00 to 07:00 UTC.
	standIn.clock.set("2027-03-13T07:50:00Z");
	await household.admit(pass);
	standIn.clock.set("2027-03-13T08:10:00Z");
	expect(await lookUp()).toMatchObject({ verdict: "not_yet", nextDate: "2027-03-15" });
	await expect(household.admit(pass)).rejects.toThrow(/409/);
	standIn.clock.set("2027-03-15T06:50:00Z");
	expect(await lookUp()).toMatchObject({ verdict: "not_yet" });
	standIn.clock.set("2027-03-15T07:10:00Z");
	await household.admit(pass);
	expect(await household.upcoming()).toMatchObject([{ entryCount: 2 }]);
});
