import { fileURLToPath } from "node:url";
import { expect, type Page } from "@playwright/test";
import { build } from "esbuild";
import { PASSWORD, test as base } from "../support/fixtures";

const inPages = (path: string) =>
	fileURLToPath(new URL(`../../server/pages/${path}`, import.meta.url));

export const MARKUP = "<b>Al</b> & Sons";

/** The staff pages, by the names that a screen reader gives their parts. */
export class Staff {
	constructor(readonly page: Page) {}

	button(name: string) {
		return this.page.getByRole("button", { name, exact: true });
	}

	link(name: string) {
		return this.page.getByRole("link", { name, exact: true });
	}

	field(label: string) {
		return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
	}

	row(name: string) {
		return this.page.getByRole("listitem").filter({ hasText: name });
	}

	get verdict() {
		return this.page.locator("#verdict").getByRole("heading");
	}

	/** What became of an Admit whose car has gone on. */
	outcome(guestName: string) {
		return this.page.locator("#outcomes > *").filter({ hasText: guestName });
	}

	async signIn(email: string, path: string) {
		await this.page.goto(path);
		await this.answerSignIn(email, path);
	}

	async answerSignIn(email: string, path: string) {
		await this.page.waitForURL(/sign-in/);
		await this.field("Email").fill(email);
		await this.field("Password").fill(PASSWORD);
		await this.button("Sign in").click();
		await this.page.waitForURL(path);
	}

	/** Types wherever the focus is and ends with Enter, as a hand scanner does. */
	async scan(code: string) {
		await this.page.keyboard.type(`${code}\n`);
	}

	async admit() {
		await this.button("Admit").click();
		await expect(this.verdict).toHaveText("Admitted");
	}

	async typeReason(guestName: string, reason: string) {
		await this.row(guestName).last().getByText("Deny", { exact: true }).click();
		await expect(this.row(guestName).last().getByLabel("Reason")).toBeFocused();
		await this.page.keyboard.type(reason);
	}

	async previewRoster(csv: string) {
		const file = { name: "roster.csv", mimeType: "text/csv", buffer: Buffer.from(csv) };
		await this.field("Roster file").setInputFiles(file);
		await this.button("Preview").click();
	}
}

export const test = base.extend<{ staff: Staff; colleague: Staff }, { script: void }>({
	staff: ({ page }, use) => use(new Staff(page)),
	/** A second member of the office, Pat Lee, with Approvals open in a browser of their own. */
	async colleague({ browser, baseURL, viewport, community }, use) {
		const context = await browser.newContext({ baseURL, viewport });
		const colleague = new Staff(await context.newPage());
		await colleague.signIn((await community.addStaff("office", "Pat Lee")).email, "/office");
		await use(colleague);
		await context.close();
	},
	script: [
		async ({}, use) => {
			await build({
				entryPoints: [inPages("browser/staff.ts")],
				outfile: inPages("assets/dist/staff.js"),
				bundle: true,
				format: "esm",
			});
			await use();
		},
		{ scope: "worker", auto: true },
	],
});
