import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { Page } from "@playwright/test";
import { writeServiceWorker } from "../../scripts/build-web.js";
import { expect, PASSWORD, readQr, test, TODAY } from "../support/fixtures";
import { startServer, WEB_ROOT } from "../support/server";

const installed = (page: Page) =>
	expect
		.poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).active?.state))
		.toBe("activated");

test.describe("the service worker", () => {
	test.use({ serviceWorkers: "allow" });

	test("opens the saved passes and their codes with no network", async ({
		app,
		page,
		context,
		household,
	}) => {
		const { code } = await household.invite("Dana Ruiz");
		await app.signIn();
		await installed(page);
		const devtools = await context.newCDPSession(page);
		await devtools.send("Network.clearBrowserCache");
		await devtools.detach();
		await context.setOffline(true);
		await page.reload();

		await expect(app.text("Offline – showing saved passes")).toBeVisible();
		await expect(app.button("New pass")).toBeDisabled();
		await app.passRow("Dana Ruiz").click();
		await page.reload();
		expect(await app.readCode()).toBe(code);
		expect(await readQr(page)).toBe(code);
		const fonts = () => page.evaluate(() => [...document.fonts].map(({ status }) => status));
		await expect.poll(fonts).toEqual(["loaded", "loaded"]);

		await context.setOffline(false);
		await app.button("Back").click();
		await expect(app.button("New pass")).toBeEnabled();
	});

	test("keeps the app's files, and nothing of the API, a guest's page or the staff's", async ({
		app,
		page,
		context,
		household,
	}) => {
		const { link } = await household.invite("Dana Ruiz");
		await app.signIn();
		await installed(page);
		await page.goto("/app/set-password?token=secret");
		await expect(app.title).toHaveText("Set password");
		const others = [link, "/office", "/gate", "/health"];
		for (const address of others) await page.goto(address);

		const kept = await page.evaluate(async () => {
			const opened = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
			const requests = await Promise.all(opened.map((cache) => cache.keys()));
			return requests.flat().map(({ url }) => new URL(url).pathname);
		});
		expect(kept).toContain("/app/index.html");
		expect(
			kept.filter((path) => !/^\/app\/.*\.(html|js|css|json|png|ico|ttf)$/.test(path)),
		).toEqual([]);
		await context.setOffline(true);
		for (const address of others) await expect(page.goto(address)).rejects.toThrow();
	});

	test("gives a new release by the next launch", async ({ page }) => {
		const webRoot = mkdtempSync(join(tmpdir(), "guest-pass-web-"));
		cpSync(WEB_ROOT, webRoot, {
			recursive: true,
			filter: (path) => !/(index\.html|worker\.js)\./.test(path),
		});
		const server = await startServer({ webRoot });
		try {
			await page.goto(`${server.url}/app/`);
			await installed(page);
			const index = join(webRoot, "index.html");
			writeFileSync(index, readFileSync(index, "utf8").replace("<body", '<body id="new-release"'));
			await writeServiceWorker(webRoot);

			// The resident comes back to the app, which had been left open.
			await page.evaluate(async () => {
				const registration = await navigator.serviceWorker.ready;
				await new Promise<void>((resolve) => {
					registration.onupdatefound = () => {
						const worker = registration.installing!;
						worker.onstatechange = () => worker.state === "activated" && resolve();
					};
					document.dispatchEvent(new Event("visibilitychange"));
				});
			});
			await page.reload();
			await expect(
				page.locator("#new-release").getByRole("button", { name: "Sign in" }),
			).toBeVisible();
			await page.goto("about:blank");
		} finally {
			await server.stop();
			rmSync(webRoot, { recursive: true });
		}
	});
});

test("the app has a sound manifest, and asks the browser to keep its storage", async ({
	app,
	page,
	context,
}) => {
	await page.addInitScript(() => {
		navigator.storage.persist = async () => !!(document.documentElement.dataset.kept = "yes");
	});
	await app.signIn();
	await expect(page.locator("html")).toHaveAttribute("data-kept", "yes");
	const devtools = await context.newCDPSession(page);
	const { errors, data } = await devtools.send("Page.getAppManifest");
	expect(errors).toEqual([]);
	for (const { src } of JSON.parse(data!).icons) await expect(await page.request.get(src)).toBeOK();
	await expect(app.text(/Add to Home Screen/)).toBeHidden();
});

test.describe("in a phone's browser", () => {
	test.use({ hasTouch: true, isMobile: true });

	test("the home screen is offered until the offer is closed", async ({ app, page }) => {
		await app.signIn();
		await expect(app.text(/Add to Home Screen/)).toBeVisible();
		await app.button("Close this tip").click();
		await page.reload();
		await expect(app.button("Call security")).toBeVisible();
		await expect(app.text(/Add to Home Screen/)).toBeHidden();
	});

	test("Sign in stays above a keyboard that covers the page, as Safari's does", async ({
		app,
		page,
	}) => {
		await page.goto("/app/");
		await app.field("Password").focus();
		await page.evaluate(() => {
			Object.defineProperties(visualViewport, { height: { value: 300 }, pageTop: { value: 40 } });
			visualViewport!.dispatchEvent(new Event("resize"));
		});
		for (const control of [app.button("Sign in"), app.field("Password")]) {
			await expect(async () => {
				const { y, height } = (await control.boundingBox())!;
				expect(y).toBeGreaterThanOrEqual(40);
				expect(y + height).toBeLessThanOrEqual(340);
			}).toPass();
		}
	});
});

test("with the light theme, the page is white before the script loads", async ({ app, page }) => {
	await app.signIn();
	await app.button("Settings").click();
	await page.getByRole("switch", { name: "Light theme" }).press("Space");
	await expect(page.locator("html")).toHaveCSS("background-color", "rgb(255, 255, 255)");
	await page.route("**/_expo/**", (route) => route.abort());
	await page.reload();
	await expect(page.locator("#root")).toBeEmpty();
	await expect(page.locator("html")).toHaveCSS("background-color", "rgb(255, 255, 255)");
});

test("a mailed link opens its pass after signing in, with Home behind it", async ({
	app,
	page,
	household,
}) => {
	const { id, code } = await household.invite("Dana Ruiz");
	await page.goto(`/app/pass/${id}`);
	await app.submitSignIn(app.email, PASSWORD);
	expect(await app.readCode()).toBe(code);
	await app.button("Back").click();
	await expect(app.title).toHaveText("Cypress Point");
});

test("so does a link to a party", async ({ app, page, community, resident }) => {
	const { id } = await resident.post("/parties", {
		name: "Birthday",
		passTypeId: community.types.dayVisitor.id,
		startDate: TODAY,
		guests: [{ guestName: "Abe Cole" }, { guestName: "Bea Diaz" }],
	});
	await page.goto(`/app/party/${id}`);
	await app.submitSignIn(app.email, PASSWORD);
	await expect(app.title).toHaveText("Birthday");
	await expect(app.passRows).toHaveCount(2);
	await app.button("Back").click();
	await expect(app.title).toHaveText("Cypress Point");
});
