import { expect } from "../support/fixtures";
import { test } from "./fixtures";

test.use({ viewport: { width: 1024, height: 768 } });

test.beforeEach(async ({ staff, community }) => {
	await staff.signIn((await community.addStaff("gate")).email, "/gate");
	await expect(staff.field("Code or name")).toBeFocused();
});

test("the next scan never admits the previous car", async ({ staff, page, household }) => {
	const first = await household.invite("Dana Ruiz");
	const second = await household.invite("Lee Park");
	await staff.scan(`${first.code}\n`);
	await expect(staff.verdict).toHaveText("Valid");

	await staff.button("Admit").focus();
	await page.keyboard.type(second.code.slice(0, 1));
	await expect(staff.button("Admit")).toHaveCount(0);
	await staff.scan(second.code.slice(1));
	await expect(page.getByText("Lee Park")).toBeVisible();
	await staff.admit();

	await expect(staff.field("Code or name")).toBeFocused();
	expect(await household.passes()).toMatchObject([
		{ guestName: "Lee Park", status: "used" },
		{ guestName: "Dana Ruiz", status: "ready", entryCount: 0 },
	]);
});

test("a late answer about the previous car is not shown", async ({ staff, page, household }) => {
	const { code } = await household.invite("Dana Ruiz");
	let release = () => {};
	const held = new Promise<void>((resolve) => (release = resolve));
	await page.route(`**/gate?code=${code}`, (route) => held.then(() => route.continue()));
	await staff.scan(code);
	await staff.scan("ZZZZZZZZ");
	await expect(staff.verdict).toHaveText("Unknown code");

	const late = page.waitForEvent("requestfinished", (request) => request.url().endsWith(code));
	release();
	await late;
	await page.evaluate(() => new Promise(requestAnimationFrame));
	await expect(staff.verdict).toHaveText("Unknown code");
});

test("a scan that cannot be checked takes the last verdict away", async ({
	staff,
	context,
	household,
}) => {
	await staff.scan((await household.invite("Dana Ruiz")).code);
	await expect(staff.verdict).toHaveText("Valid");
	await context.setOffline(true);
	await staff.scan("ZZZZZZZZ");
	await expect(staff.verdict).toHaveText("Not checked");
	await expect(staff.button("Admit")).toHaveCount(0);
});

test("pressing Admit again after a lost reply logs one entry", async ({
	staff,
	page,
	household,
}) => {
	await staff.scan((await household.invite("Priya Nair", { type: "houseGuest" })).code);
	await page.route("**/admit", (route) => route.fetch().then(() => route.abort()), { times: 1 });
	await staff.button("Admit").click();
	await expect(staff.verdict).toHaveText("Not confirmed");
	await staff.button("Try again").click();
	await expect(staff.verdict).toHaveText("Admitted");
	expect(await household.passes()).toMatchObject([{ entryCount: 1 }]);
});

test("a guest without a code is found by unit, and the pass marked used", async ({
	staff,
	page,
	household,
}) => {
	await household.invite("Priya Nair", { type: "houseGuest" });
	await staff.scan("12b");
	await expect(page.getByText("1 matching “12b”")).toBeVisible();
	await staff.link("Priya Nair").click();
	await page.getByText("Mark used", { exact: true }).click();
	await staff.button("Yes, mark used").click();
	await expect(staff.verdict).toHaveText("Marked used");
});

test("today's list prints black on white, with codes", async ({
	staff,
	page,
	standIn,
	household,
}) => {
	standIn.nextCodes.push("K7M2Q9XA");
	await household.invite("Dana Ruiz");
	await staff.link("Today's passes").click();
	await expect(staff.button("Print")).toBeVisible();
	await page.emulateMedia({ media: "print" });
	await expect(page.getByText("K7M2 Q9XA")).toHaveCSS("color", "rgb(0, 0, 0)");
	await expect(page.getByRole("navigation")).toHaveCount(0);
});

test("a camera that won't start says what to do", async ({ staff, page }) => {
	await staff.button("Camera").click();
	await expect(page.getByRole("alert")).toContainText("The camera didn't start.");
});
