import type { Locator } from "@playwright/test";
import { PNG } from "pngjs";
import { expect, expectAccessible, expectNothingCutOff, test, TODAY } from "../support/fixtures";

const longName = (first: string) => `${first} Maria de los Angeles Featherstonehaugh-Villanueva`;
const named = (count: number) => Array.from({ length: count }, (_, index) => `Guest ${index + 10}`);

/** The share of a row's pixels that are lit, on the black page. */
async function litShare(row: Locator) {
	const clip = (await row.boundingBox())!;
	const { data } = PNG.sync.read(await row.page().screenshot({ clip }));
	return data.filter((value, at) => at % 4 === 0 && value > 128).length / (data.length / 4);
}

test("offline on a small screen, with notices and long names, the first pass shows whole", async ({
	app,
	page,
	context,
	household,
}) => {
	await page.setViewportSize({ width: 360, height: 640 });
	for (const name of ["Ada", "Ben"]) await household.addPastGuest(longName(name));
	for (const name of ["Cyd", "Dev", "Eli", "Fay"]) {
		const pass = await household.invite(longName(name), { type: "contractor" });
		await household.deny(pass, "No work permits are given on Sundays or holidays. ".repeat(3));
	}
	await household.invite(longName("Gil"));
	await app.signIn();
	await context.setOffline(true);
	await expect(app.text("Offline – showing saved passes")).toBeInViewport();
	await expect(app.passRows).toBeInViewport({ ratio: 1 });

	await app.button("3 more updates").click();
	await expectAccessible(page);
	await app.button("Dismiss all").click();
	await expect(app.button(/^Dismiss/)).toHaveCount(0);
	await app.sendAgainButton("Ada").scrollIntoViewIfNeeded();
	await expect(app.sendAgainButton("Ada")).toBeInViewport();
});

test("beside three passes on a small screen, Send again needs no scrolling", async ({
	app,
	page,
	household,
}) => {
	await page.setViewportSize({ width: 360, height: 640 });
	await household.addPastGuest("Rosa Lindqvist");
	await household.invite("Dana Ruiz");
	await household.invite("Harbor Roofing", { type: "contractor", endDate: "2027-03-19" });
	await household.invite("Priya Nair", { startDate: "2027-03-11" });
	await app.signIn();
	await expect(app.sendAgainButton("Rosa Lindqvist")).toBeInViewport({ ratio: 1 });
});

for (const list of ["Home", "Past guests"]) {
	test(`a long list is drawn where it was left after a look at a pass: ${list}`, async ({
		app,
		page,
		household,
	}) => {
		for (const name of named(60)) await household.invite(name);
		await app.signIn();
		if (list !== "Home") {
			await app.button("New pass").click();
			await app.button("Past guests").click();
		}
		const row = list === "Home" ? app.passRow("Guest 55") : app.button(/for Guest 25: Ready/);
		await page.mouse.move(200, 400);
		await expect(async () => {
			await page.mouse.wheel(0, 500);
			await expect(row).toBeVisible({ timeout: 200 });
		}).toPass({ intervals: [50] });
		await row.click();
		await expect(app.code).toBeVisible();
		await app.button("Back").click();

		await expect(row).toBeInViewport();
		await expect.poll(() => litShare(row)).toBeGreaterThan(0.005);
	});
}

test("a party is cancelled in three taps from Home, and one request", async ({
	app,
	page,
	community,
	resident,
	household,
}) => {
	await resident.post("/parties", {
		name: "Ana's birthday",
		guests: named(200).map((guestName) => ({ guestName })),
		passTypeId: community.types.dayVisitor.id,
		startDate: TODAY,
	});
	await app.signIn();
	const requests: string[] = [];
	page.on("request", (request) => requests.push(request.method()));
	const taps = await app.countTaps();

	await app.button("Ana's birthday, 200 guests · Wed, Mar 10, Ready").click();
	await expect(app.passRow("Guest 10").first()).toBeVisible();
	await expectAccessible(page);
	await expectNothingCutOff(page);
	await app.button("Cancel all").click();
	await app.button(/^Yes, /).click();

	await expect(app.text(/^No upcoming guests/)).toBeVisible();
	expect(await taps()).toBe(3);
	expect(await household.upcoming()).toEqual([]);
	expect(requests.filter((method) => method === "POST")).toHaveLength(1);
	expect(requests.length).toBeLessThan(15);
});
