import type { StandIn } from "../../server/test/stand-in";
import type { App } from "../support/app";
import { expect, PASSWORD, test } from "../support/fixtures";

const NEW_PASSWORD = "gulls over the marina";
const LINK_EXPIRED = "Ask your community office to resend your invitation.";

async function mailedLink({ mail }: StandIn, to: string, subject: RegExp) {
	const find = () => mail.find((message) => message.to === to && subject.test(message.subject));
	await expect.poll(find).toBeDefined();
	return find()!.body.match(/http\S+/)![0];
}

async function choosePassword(app: App, password: string, confirmation = password) {
	await app.field("New password").fill(password);
	await app.field("Confirm password").fill(confirmation);
	await app.button("Save password").click();
}

test("the mailed invitation sets a password and leads Home, once", async ({
	app,
	page,
	standIn,
	community,
}) => {
	const { email } = await community.invite();
	const link = await mailedLink(standIn, email, /invites you/);
	await page.goto(link);
	await expect(page.getByRole("link", { name: "Open in the app" })).toHaveAttribute(
		"href",
		`guestpass://set-password${new URL(link).search}`,
	);
	await choosePassword(app, NEW_PASSWORD, "something else");
	await expect(app.text("The passwords don't match.")).toBeVisible();
	await choosePassword(app, NEW_PASSWORD);
	await expect(app.title).toHaveText("Cypress Point");
	await expect(page).not.toHaveURL(/token/);

	await page.goto(link);
	await expect(app.text(`This link for ${email} has been used or has expired.`)).toBeVisible();
	await app.button("Passes").click();
	await expect(app.title).toHaveText("Cypress Point");
});

test("an invitation over a week old asks for a new one", async ({
	app,
	page,
	standIn,
	community,
}) => {
	const { link } = await community.invite();
	standIn.clock.advance(8 * 24 * 3_600_000);
	await page.goto(link);
	await expect(app.text(LINK_EXPIRED)).toBeVisible();
});

test("a link opened over someone else's sign-in shows nothing of theirs", async ({
	app,
	page,
	community,
	household,
}) => {
	await household.invite("Dana Ruiz");
	await app.signIn();
	await page.goto((await community.invite({ displayName: "Noor Haddad" })).link);
	await choosePassword(app, NEW_PASSWORD);

	await expect(app.text(/^No upcoming guests/)).toBeVisible();
	await app.button("Settings").click();
	await expect(app.text("Noor Haddad")).toBeVisible();
});

test("Forgot password mails a link that sets a new one", async ({ app, page, standIn }) => {
	await page.goto("/");
	await app.button("Forgot password").click();
	await app.field("Email").fill(app.email);
	await app.button("Send link").click();
	await page.goto(await mailedLink(standIn, app.email, /new Guest Pass password/));
	await choosePassword(app, NEW_PASSWORD);
	await app.button("Settings").click();
	await app.button("Sign out").click();

	await app.submitSignIn(` ${app.email.toUpperCase()} `, NEW_PASSWORD);
	await expect(app.title).toHaveText("Cypress Point");
});

test("sign-in is marked for password managers, and can show the password", async ({
	app,
	page,
}) => {
	await page.goto("/");
	await expect(app.field("Email")).toHaveAttribute("autocomplete", "username");
	await expect(app.field("Password")).toHaveAttribute("autocomplete", "current-password");
	await expect(app.field("Password")).toHaveAttribute("type", "password");
	await app.button("Show password").click();
	await expect(app.field("Password")).toHaveJSProperty("type", "text");
});

test("a deactivated resident is signed out and told why", async ({ app, community, resident }) => {
	await app.signIn();
	await community.office.post(`/staff/residents/${resident.id}/deactivate`);
	await expect(app.text("Your account isn't active. Contact your community office.")).toBeVisible();
	await expect(app.button("Sign in")).toBeVisible();
});

test("a request for data deletion reaches the office", async ({ app, community, resident }) => {
	await app.signIn();
	await app.button("Settings").click();
	await app.button("Request data deletion").click();
	await app.button("Yes, request deletion").click();

	await expect(app.text("Your request is with the community office.")).toBeVisible();
	expect(await community.office.get("/staff/deletion-requests")).toMatchObject([
		{ residentId: resident.id, status: "open" },
	]);
});

test.describe("on a Spanish phone", () => {
	test.use({ locale: "es-MX" });

	test("the app and its refusals are in Spanish", async ({ app, page }) => {
		await page.goto("/");
		await app.field("Correo electrónico").fill(app.email);
		await app.field("Contraseña").fill("no es esta");
		await page.keyboard.press("Enter");
		await expect(app.text("El correo o la contraseña no son correctos.")).toBeVisible();
		await expect(page.locator("html")).toHaveAttribute("lang", "es");
	});

	test("Home's header is one line on a small screen", async ({ app, page }) => {
		await page.setViewportSize({ width: 360, height: 640 });
		await page.goto("/");
		await app.field("Correo electrónico").fill(app.email);
		await app.field("Contraseña").fill(PASSWORD);
		await page.keyboard.press("Enter");
		await expect(app.title).toHaveText("Cypress Point");
		const title = (await app.title.boundingBox())!;
		const call = (await app.button("Llamar a seguridad").boundingBox())!;
		expect(call.x).toBeGreaterThanOrEqual(title.x + title.width);
		expect(call.y).toBeLessThanOrEqual(title.y);
	});
});

test("the language and theme chosen outlast a reload", async ({ app, page, resident }) => {
	await app.signIn();
	await app.button("Settings").click();
	await page.getByRole("switch", { name: "Light theme" }).click();
	await page.getByRole("radio", { name: "Español" }).click();
	await expect.poll(async () => (await resident.get("/me")).resident.locale).toBe("es");
	await page.reload();

	await expect(app.title).toHaveText("Ajustes");
	await expect(page.getByRole("main")).toHaveCSS("background-color", "rgb(255, 255, 255)");
});

test("the browser's address, reload and Back follow the tabs and the screens above them", async ({
	app,
	page,
}) => {
	await app.signIn();
	await app.button("Settings").click();
	await expect(page).toHaveURL(/\/app\/settings$/);
	await expect(app.button("Settings")).toHaveAttribute("aria-current", "page");
	await app.button("Request data deletion").click();
	await page.goBack();
	await expect(app.title).toHaveText("Settings");
	await page.goBack();
	await expect(app.button("Call security")).toBeVisible();
	await page.goForward();
	await expect(app.title).toHaveText("Settings");
	await page.reload();
	await expect(app.title).toHaveText("Settings");
	await app.button("Passes").click();
	await expect(app.button("Call security")).toBeVisible();
});
