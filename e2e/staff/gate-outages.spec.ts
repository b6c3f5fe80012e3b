import type { Page } from "@playwright/test";
import { expect } from "../support/fixtures";
import { holdNextReply, loseNextReply } from "../support/network";
import { test } from "./fixtures";

test.use({ viewport: { width: 1024, height: 768 } });

const green = (page: Page) => page.locator(".on-ready").filter({ visible: true });

let guardEmail: string;
test.beforeEach(async ({ staff, page, community }) => {
	await page.clock.install();
	guardEmail = (await community.addStaff("gate")).email;
	await staff.signIn(guardEmail, "/gate");
});

test("a verdict says when it was checked, and goes stale within a minute", async ({
	staff,
	page,
	household,
}) => {
	const pass = await household.invite("Dana Ruiz");
	await staff.scan(pass.code);
	await expect(green(page)).toContainText(/Checked at 9:\d\d:\d\d AM/);
	await page.clock.runFor(59_000);
	await expect(staff.verdict).toHaveText("Out of date");
	await expect(green(page)).toHaveCount(0);
	await expect(staff.button("Admit")).toHaveCount(0);

	await staff.link("Check again").click();
	await expect(staff.verdict).toHaveText("Valid");
	await household.cancel(pass);
	// A tablet that slept: the clock has moved on, and no timer has.
	await page.clock.setSystemTime(Date.now() + 13 * 3_600_000);
	await expect(staff.verdict).toHaveText("Out of date");
	await staff.link("Check again").click();
	await expect(staff.verdict).toHaveText("Cancelled");
});

test("nothing is green while the next code is typed", async ({ staff, page, household }) => {
	await staff.scan((await household.invite("Dana Ruiz")).code);
	await page.keyboard.type(" ");
	await expect(green(page)).toHaveCount(1);
	await page.keyboard.type("K");
	await expect(green(page)).toHaveCount(0);
});

test("an Admit with no connection is never green, and ends in the pass's refusal", async ({
	staff,
	page,
	context,
	household,
}) => {
	const pass = await household.invite("Dana Ruiz");
	await staff.scan(pass.code);
	await expect(staff.verdict).toHaveText("Valid");
	await context.setOffline(true);
	await household.cancel(pass);
	await staff.button("Admit").click();
	await expect(staff.verdict).toHaveText("Not confirmed");
	await expect(green(page)).toHaveCount(0);

	await context.setOffline(false);
	await staff.button("Try again").click();
	await expect(staff.verdict).toHaveText("Not admitted");
	await expect(page.getByText("This pass was cancelled.")).toBeVisible();
});

test("slow outcomes name their guests and stay beside the next car until seen", async ({
	staff,
	page,
	household,
}) => {
	const passes = [];
	for (const name of ["Dana Ruiz", "Lee Park", "Mei Chen"])
		passes.push(await household.invite(name));
	const replies = [];
	await staff.scan(passes[0].code);
	for (const [index, pass] of passes.slice(0, 2).entries()) {
		await expect(green(page)).toContainText(pass.guestName);
		if (index === 0) await household.cancel(pass);
		replies.push(await holdNextReply(page, `**/${pass.id}/admit`));
		await staff.button("Admit").click();
		await expect(staff.verdict).toHaveText("Sending…");
		await staff.scan(passes[index + 1].code);
	}
	await expect(green(page)).toContainText("Mei Chen");
	for (const reply of replies) await reply.release();
	await expect(staff.outcome("Dana Ruiz")).toContainText(/Not admitted.*was cancelled/);
	await expect(staff.outcome("Lee Park")).toContainText(/^Admitted/);
	await expect(green(page)).toContainText("Mei Chen");

	await page.reload();
	await staff.outcome("Dana Ruiz").getByRole("button", { name: "OK" }).click();
	await page.reload();
	await expect(staff.outcome("Lee Park")).toBeVisible();
	await expect(staff.outcome("Dana Ruiz")).toHaveCount(0);
});

test("a reload during an Admit leaves it unconfirmed, not forgotten", async ({
	staff,
	page,
	household,
}) => {
	await staff.scan((await household.invite("Priya Nair", { type: "houseGuest" })).code);
	const reply = await holdNextReply(page, "**/admit");
	await staff.button("Admit").click();
	await reply.saved;
	await page.reload();
	await expect(staff.outcome("Priya Nair")).toContainText("Not confirmed");
	await page.context().clearCookies();
	await staff.button("Try again").click();
	await staff.link("Sign in").click();
	await staff.answerSignIn(guardEmail, "/gate");
	await expect(staff.outcome("Priya Nair")).toContainText("Not confirmed");
	await staff.button("Try again").click();
	await expect(staff.outcome("Priya Nair")).toContainText(/^Admitted/);
	expect(await household.passes()).toMatchObject([{ entryCount: 1 }]);
});

test("scanning the same guest again after a lost reply logs one entry", async ({
	staff,
	page,
	household,
}) => {
	const { code } = await household.invite("Priya Nair", { type: "houseGuest" });
	await staff.scan(code);
	await loseNextReply(page, "**/admit");
	await staff.button("Admit").click();
	await expect(staff.verdict).toHaveText("Not confirmed");
	await staff.scan(code);
	await staff.admit();
	await expect(staff.outcome("Priya Nair")).toHaveCount(0);
	expect(await household.passes()).toMatchObject([{ entryCount: 1 }]);

	await staff.scan(code);
	await staff.admit();
	expect(await household.passes()).toMatchObject([{ entryCount: 2 }]);
});

test("an Admit after the shift has ended says so, and waits through the sign-in", async ({
	staff,
	context,
	household,
}) => {
	await staff.scan((await household.invite("Dana Ruiz")).code);
	await expect(staff.verdict).toHaveText("Valid");
	await context.clearCookies();
	await staff.button("Admit").click();
	await expect(staff.verdict).toHaveText("Not logged");

	await staff.link("Sign in").click();
	await staff.answerSignIn(guardEmail, "/gate");
	await expect(staff.outcome("Dana Ruiz")).toContainText("The shift had ended.");
	await staff.button("Try again").click();
	await expect(staff.outcome("Dana Ruiz")).toContainText(/^Admitted/);
	expect(await household.passes()).toMatchObject([{ status: "used" }]);
});

test("with no connection, today's list stays in the page, searchable and with its time", async ({
	staff,
	page,
	context,
	household,
}) => {
	await household.invite("Dana Ruiz");
	const { code } = await household.invite("Lee Park");
	const refreshed = page.waitForEvent("requestfinished", (sent) => sent.url().endsWith("/today"));
	await page.clock.runFor(60_000);
	await refreshed;
	await context.setOffline(true);
	const names = page.locator(".name");

	await staff.link("Today's passes").click();
	await expect(names).toHaveText(["Dana Ruiz", "Lee Park"]);
	await expect(page.getByText(/As of Mar 10, 2027 at 9:\d\d AM/)).toBeVisible();
	for (const [typed, found] of [
		["Ruiz Dana", ["Dana Ruiz"]],
		[`]Q1${code}`, ["Lee Park"]],
		["Nobody", []],
		["Unit 12B", ["Dana Ruiz", "Lee Park"]],
	] as const) {
		await staff.scan(typed);
		await expect(staff.verdict).toHaveText("Not checked");
		await expect(names).toHaveText([...found]);
	}
	await staff.link("Lee Park").click();
	await expect(names).toHaveText(["Lee Park"]);
	await page.goBack();
	await expect(names).toHaveText(["Dana Ruiz", "Lee Park"]);

	await context.setOffline(false);
	await staff.link("Lee Park").click();
	await staff.admit();
});

test("today's list keeps itself current, and goes when the shift ends", async ({
	staff,
	page,
	context,
	household,
}) => {
	await staff.link("Today's passes").click();
	await expect(page.getByText("No guests are expected today.")).toBeVisible();
	await household.invite("Dana Ruiz");
	await page.clock.runFor(60_000);
	await expect(staff.link("Dana Ruiz")).toBeVisible();

	await context.clearCookies();
	await page.clock.runFor(60_000);
	await expect(page.getByText("Your shift has ended.")).toBeVisible();
	await context.setOffline(true);
	await staff.scan("Dana");
	await expect(staff.verdict).toHaveText("Not checked");
	await expect(staff.link("Dana Ruiz")).toHaveCount(0);
});
