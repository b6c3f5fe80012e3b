import { tsImport } from "tsx/esm/api";
import type * as Communities from "../../server/communities/communities";
import { App } from "../support/app";
import { expect, PASSWORD, readQr } from "../support/fixtures";
import { requireWebBuild } from "../support/server";
import { holdUpToCamera, removeFilm, withCamera } from "./camera";
import { MARKUP, test } from "./fixtures";

const { addCommunity }: typeof Communities = await tsImport(
	"../../server/communities/communities.ts",
	import.meta.url,
);

test.use(withCamera);
test.afterAll(removeFilm);

test("from a roster to a contractor's second day, through the screens alone", async ({
	staff,
	page,
	context,
	standIn,
}) => {
	test.slow();
	requireWebBuild();
	const officeEmail = "office@example.com";
	const app = new App(await context.newPage(), "ana@example.com");

	await test.step("the office follows the link that the operator gave it", async () => {
		const details = { name: "Cypress Point", timezone: "America/Los_Angeles", country: "US" };
		const { link } = await addCommunity(standIn.service.context, { ...details, officeEmail });
		await page.goto(link);
		await staff.field("New password").fill(PASSWORD);
		await staff.field("Confirm password").fill(PASSWORD);
		await staff.button("Save password").click();
	});

	await test.step("it imports a roster", async () => {
		await staff.link("Residents").click();
		await staff.link("Import a roster").click();
		await staff.previewRoster(`Unit;Full name;E-mail\n007;Ana Peña;${app.email}\n3;Lee Park;lee`);
		await expect(page.getByText("Row 3: The email “lee”")).toBeVisible();
		await staff.button("Import 1 resident").click();
		await expect(page.getByRole("heading", { name: "Roster imported" })).toBeVisible();
		await staff.link("Approvals").click();
	});

	await test.step("the resident follows the mailed link and sends a contractor's pass", async () => {
		await expect.poll(() => standIn.mail).toMatchObject([{ to: app.email }]);
		await app.page.goto(standIn.mail[0]!.body.match(/http\S+/)![0]);
		await app.field("New password").fill(PASSWORD);
		await app.field("Confirm password").fill(PASSWORD);
		await app.button("Save password").click();
		await app.startPass(MARKUP, "Contractor");
		await app.field("End date").fill("2027-03-12");
		await app.button("Send").click();
		await expect(app.text("Code available once approved")).toBeVisible();
	});

	await test.step("the office approves it", async () => {
		await expect(staff.row(MARKUP)).toContainText("Host Ana Peña · Unit 007");
		await staff.button(`Approve: ${MARKUP}`).click();
		await expect(app.qr).toBeVisible();
	});

	await test.step("the gate's camera reads the resident's screen", async () => {
		await holdUpToCamera(app.page);
		await staff.link("Gate").click();
		await staff.button("Camera").click();
		await expect(staff.verdict).toHaveText("Valid");
		await expect(page.getByText(MARKUP)).toBeVisible();
		await staff.admit();
		await expect(app.text(/^Arrived /)).toBeVisible();
		await staff.button("Camera").click();
	});

	await test.step("a hand scanner reads it the next day", async () => {
		const code = await readQr(app.page);
		standIn.clock.set("2027-03-11T16:05:00Z");
		await staff.signIn(officeEmail, "/gate");
		await expect(staff.field("Code or name")).toBeFocused();
		await staff.scan(code!);
		await expect(page.getByText("Last admitted Mar 10, 2027")).toBeVisible();
		await staff.admit();
	});

	await test.step("the app shows the arrival, and the log has both days", async () => {
		await app.page.goto("/app/");
		await expect(app.text(`${MARKUP} arrived`)).toBeVisible();
		await expect(app.text(/^Came through the gate .*8:\d\d AM/)).toBeVisible();
		await staff.link("Office").click();
		await staff.link("Gate log").click();
		await expect(staff.row(MARKUP)).toContainText(["Mar 11, 2027", "Mar 10, 2027"]);
	});
});
