import { test as base, type BrowserContext, expect } from "@playwright/test";
import type { StandIn, TestCommunity, TestResident } from "../../server/test/stand-in";
import { App } from "./app";
import { createHousehold, type Household } from "./household";
import { NOW, requireWebBuild, startServer } from "./server";

export { expect };
export { expectAccessible, expectNothingCutOff, readQr } from "./checks";
export { NOW, PASSWORD, TODAY } from "./server";

/** Gathers uncaught errors and security-policy violations from every tab of a context. */
async function watchForFaults(context: BrowserContext, faults: string[]) {
	context.on("weberror", (fault) => faults.push(String(fault.error().stack || fault.error())));
	// The console tells of violations where scripts are off; the event, of those a script catches.
	context.on("console", (message) => {
		if (message.text().includes("Content Security Policy")) faults.push(message.text());
	});
	await context.addInitScript(() =>
		addEventListener("securitypolicyviolation", (event) =>
			console.error(`Content Security Policy: ${event.violatedDirective} ${event.blockedURI}`),
		),
	);
}

interface Fixtures {
	/** Where the server's clock starts. The browser keeps the machine's. */
	now: string;
	standIn: StandIn;
	community: TestCommunity;
	resident: TestResident;
	household: Household;
	/** The resident's app, not yet opened. */
	app: App;
	faults: string[];
}

export const test = base.extend<Fixtures>({
	now: [NOW, { option: true }],
	// `page.route` misses requests that pass through a service worker, so tests of one allow it.
	serviceWorkers: "block",
	async standIn({ now }, use) {
		const standIn = await startServer({ now });
		await use(standIn);
		await standIn.stop();
	},
	// The context depends on this, so the browser lets go of the server before it stops.
	baseURL: ({ standIn }, use) => use(standIn.url),
	community: async ({ standIn }, use) => use(await standIn.addCommunity()),
	resident: async ({ community }, use) => use(await community.addResident()),
	household: ({ community, resident }, use) => use(createHousehold(community, resident)),
	async app({ page, resident }, use) {
		requireWebBuild();
		await use(new App(page, resident.email));
	},
	faults: [
		async ({ context }, use) => {
			const faults: string[] = [];
			await watchForFaults(context, faults);
			await use(faults);
			expect(faults, "page errors and security-policy violations").toEqual([]);
		},
		{ auto: true },
	],
});
