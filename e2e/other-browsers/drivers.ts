import { createRequire } from "node:module";
import { Builder, type WebDriver } from "selenium-webdriver";
import firefox from "selenium-webdriver/firefox.js";
import { findProgram } from "../support/programs";

// These have no types under the paths that `import` needs.
const require = createRequire(import.meta.url);
const { findFreePort } = require("selenium-webdriver/net/portprober");
const { DriverService } = require("selenium-webdriver/remote");

export interface OpenBrowser {
	driver: WebDriver;
	close(): Promise<void>;
}

async function openFirefox(): Promise<OpenBrowser> {
	const options = new firefox.Options();
	options.setBinary(findProgram("FIREFOX", ["firefox"])).addArguments("-headless");
	const driver = await new Builder()
		.forBrowser("firefox")
		.setFirefoxOptions(options)
		.setFirefoxService(new firefox.ServiceBuilder(findProgram("GECKODRIVER", ["geckodriver"])))
		.build();
	return { driver, close: () => driver.quit() };
}

/** WebKitGTK has no headless mode, so it needs a display such as xvfb-run's. */
async function openWebKit(): Promise<OpenBrowser> {
	const port = await findFreePort();
	const service = new DriverService(findProgram("WEBKIT_DRIVER", ["WebKitWebDriver"]), {
		loopback: true,
		port,
		args: [`--port=${port}`],
	});
	const driver = await new Builder()
		.usingServer(await service.start())
		.withCapabilities({ browserName: "MiniBrowser" })
		.build();
	return { driver, close: () => driver.quit().finally(() => service.kill()) };
}

export const BROWSERS = { Firefox: openFirefox, WebKit: openWebKit };
