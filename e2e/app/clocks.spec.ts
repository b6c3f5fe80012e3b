import { setPhoneClock } from "../support/clock";
import { expect, test, TODAY } from "../support/fixtures";
import { enterAirplaneMode } from "../support/network";

const EVENING = "2027-03-11T02:30:00Z";

for (const timezoneId of ["America/Los_Angeles", "Pacific/Kiritimati", "Pacific/Pago_Pago"]) {
	test.describe(`on a phone in ${timezoneId}`, () => {
		test.use({ now: EVENING, timezoneId });

		test("the dates picked are the dates sent and shown", async ({ app, page, household }) => {
			await setPhoneClock(page, EVENING);
			await app.signIn();
			await app.startPass("Priya Nair", "House guest");
			await expect(app.field("Start date")).toHaveValue(TODAY);
			await expect(app.text("Dates follow Cypress Point, where today is Wed, Mar 10.")).toBeVisible(
				{ visible: timezoneId === "Pacific/Kiritimati" },
			);
			// Across the start of daylight saving.
			await app.field("End date").fill("2027-03-15");
			await expect(app.text("6 days")).toBeVisible();
			await app.button("Send").click();

			await expect(app.text("House guest · Mar 10–15")).toBeVisible();
			expect(await household.passes()).toMatchObject([{ startDate: TODAY, endDate: "2027-03-15" }]);
		});
	});
}

for (const time of ["2019-07-04T12:00:00Z", "2031-12-25T12:00:00Z"]) {
	test(`a phone that thinks it is ${time.slice(0, 4)} sends and keeps today's pass`, async ({
		app,
		page,
		household,
	}) => {
		await setPhoneClock(page, time);
		await app.signIn();
		await app.startPass("Dana Ruiz");
		await app.button("Send").click();
		await expect(app.code).toBeVisible();
		expect(await household.passes()).toMatchObject([{ startDate: TODAY }]);

		await enterAirplaneMode(page);
		await page.goto("/app/");
		await expect(app.passRows).toHaveAccessibleName("Dana Ruiz, Day visitor · Mar 10, Ready");
	});
}

test.describe("near the community's midnight", () => {
	const HOUR_MS = 3_600_000;
	test.use({ now: "2027-03-11T07:30:00Z" });
	test.beforeEach(({ page, now }) => setPhoneClock(page, now));

	test("the form offers tomorrow", async ({ app }) => {
		await app.signIn();
		await app.startPass("Dana Ruiz");
		await expect(app.text("A pass for today ends at 12:00 AM.")).toBeVisible();
		await app.button("Make it tomorrow").click();
		await expect(app.field("Start date")).toHaveValue("2027-03-11");
	});

	test("a form left open moves its untouched date on", async ({
		app,
		page,
		standIn,
		household,
	}) => {
		await app.signIn();
		await app.startPass("Dana Ruiz");
		await expect(app.field("Start date")).toHaveValue(TODAY);
		standIn.clock.advance(HOUR_MS);
		await page.clock.fastForward(HOUR_MS);
		await expect(app.field("Start date")).toHaveValue("2027-03-11");
		await app.button("Send").click();

		await expect(app.code).toBeVisible();
		expect(await household.passes()).toMatchObject([{ startDate: "2027-03-11" }]);
	});

	test("saved passes leave the list, also offline", async ({ app, page, context, household }) => {
		await household.invite("Dana Ruiz");
		await household.invite("Priya Nair", { startDate: "2027-03-11" });
		await app.signIn();
		await context.setOffline(true);
		await expect(app.passRows).toHaveCount(2);
		await page.clock.fastForward(HOUR_MS);

		await expect(app.passRow("Dana Ruiz")).toBeHidden();
		await expect(app.passRows).toHaveAccessibleName("Priya Nair, Day visitor · Mar 11, Ready");
	});
});
