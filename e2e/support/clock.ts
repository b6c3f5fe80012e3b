import type { Page } from "@playwright/test";

/** Sets the phone's clock, which then runs on. `page.clock.fastForward` makes it jump. */
export async function setPhoneClock(page: Page, time: string) {
	await page.clock.install({ time });
	// Playwright's Date cannot be subclassed, which date-fns does to work in UTC.
	await page.addInitScript(`globalThis.Date = new Proxy(Date, {
		construct: (Fake, args, Wanted) => Object.setPrototypeOf(new Fake(...args), Wanted.prototype),
	})`);
}
