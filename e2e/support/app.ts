import type { Page } from "@playwright/test";
import { PASSWORD } from "./server";

/** The resident's app, by the names that a screen reader gives its parts. */
export class App {
	constructor(
		readonly page: Page,
		readonly email: string,
	) {}

	button(name: string | RegExp) {
		return this.page.getByRole("button", { name, exact: true });
	}

	// Screens beneath the one in front stay in the document, hidden.
	field(label: string) {
		return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
	}

	text(words: string | RegExp) {
		return this.page.locator("#root").getByText(words, { exact: true }).filter({ visible: true });
	}

	async submitSignIn(email: string, password: string) {
		await this.field("Email").fill(email);
		await this.field("Password").fill(password);
		await this.button("Sign in").click();
	}

	/** Opens the app and signs in, ending on Home. */
	async signIn() {
		await this.page.goto("/app/");
		await this.submitSignIn(this.email, PASSWORD);
		await this.button("Call security").waitFor();
	}
}
