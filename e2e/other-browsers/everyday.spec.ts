import { expect, test } from "@playwright/test";
import { PNG } from "pngjs";
import { By, type WebDriver, type WebElement } from "selenium-webdriver";
import { createHousehold } from "../support/household";
import { PASSWORD, requireWebBuild, startServer } from "../support/server";
import { BROWSERS } from "./drivers";

const WAIT_MS = 30_000;
const BUTTON = "*[self::button or @role='button' or @role='tab']";

function screenOf(driver: WebDriver) {
	/** Screens beneath the one in front stay in the document, hidden. */
	function find(xpath: string): Promise<WebElement> {
		const visible = async () => {
			for (const element of await driver.findElements(By.xpath(xpath)))
				if (await element.isDisplayed().catch(() => false)) return element;
		};
		return driver.wait(visible, WAIT_MS, `Nothing shows at ${xpath}`) as Promise<WebElement>;
	}
	const button = (name: string) =>
		find(`//${BUTTON}[starts-with(@aria-label, "${name}") or normalize-space() = "${name}"]`);

	return {
		button,
		field: (label: string) => find(`//*[self::input or self::textarea][@aria-label="${label}"]`),
		text: (words: string) => find(`//*[@id="root"]//*[contains(text(), "${words}")]`),
		tap: async (name: string) => (await button(name)).click(),

		/** A browser can lay a screen out and still leave it black, so this looks at its pixels. */
		async expectPainted(name: string, element: Promise<WebElement>) {
			const { x, y, width, height } = await (await element).getRect();
			let picture: Buffer;
			async function litPixels() {
				picture = Buffer.from(await driver.takeScreenshot(), "base64");
				const png = PNG.sync.read(picture);
				let lit = 0;
				for (let row = Math.ceil(y); row < y + height; row++)
					for (let column = Math.ceil(x); column < x + width; column++)
						if (png.data[4 * (row * png.width + column)]! > 128) lit++;
				return lit;
			}
			await expect.poll(litPixels, { message: `${name} is painted` }).toBeGreaterThan(50);
			await test.info().attach(name, { body: picture!, contentType: "image/png" });
		},
	};
}

for (const [name, open] of Object.entries(BROWSERS)) {
	test(`${name} signs in, sends a pass and sends again, and paints each screen`, async () => {
		requireWebBuild();
		const server = await startServer();
		const community = await server.addCommunity();
		const resident = await community.addResident();
		const household = createHousehold(community, resident);
		await household.addPastGuest("Theo Okafor");
		const { driver, close } = await open();
		const { button, field, text, tap, expectPainted } = screenOf(driver);
		const codeOf = async (guestName: string) => {
			const find = async () => (await household.upcoming()).find((p) => p.guestName === guestName);
			await expect.poll(find).toBeDefined();
			return (await find()).code.slice(0, 4);
		};

		try {
			await driver.manage().window().setRect({ width: 500, height: 950 });
			await driver.get(`${server.url}/app/`);
			await expectPainted("Sign-in", button("Forgot password"));
			await (await field("Email")).sendKeys(resident.email);
			await (await field("Password")).sendKeys(PASSWORD);
			await tap("Sign in");
			await expectPainted("Home", text("No upcoming guests"));

			await tap("New pass");
			await (await field("Guest name")).sendKeys("Dana Ruiz");
			await expectPainted("New pass", field("Guest name"));
			await tap("Send");
			await expectPainted("Pass detail", text(await codeOf("Dana Ruiz")));

			await tap("Back");
			await expectPainted("Home with a pass", text("Dana Ruiz"));
			await tap("Past guests");
			await field("Search");
			await expectPainted("Past guests", text("Theo Okafor"));
			await tap("Send again to Theo Okafor");
			await expectPainted("The pass sent again", text(await codeOf("Theo Okafor")));

			await tap("Back");
			await tap("Settings");
			await expectPainted("Settings", text(resident.email));
			expect(await household.upcoming()).toHaveLength(2);
		} finally {
			await close();
			await server.stop();
		}
	});
}
