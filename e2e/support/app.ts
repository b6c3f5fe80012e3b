import { expect, type Locator, type Page } from "@playwright/test";
import { PASSWORD } from "./server";

const CODE = /^[A-HJ-NP-Z2-9]{4} [A-HJ-NP-Z2-9]{4}$/;
const PASS_ROW = /, (Ready|Awaiting approval|Denied|Cancelled|Used|Expired)$/;
const DOUBLE_TAP_GAP_MS = 150;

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

	get title() {
		return this.page.getByRole("heading", { level: 1 });
	}

	get passRows() {
		return this.button(PASS_ROW);
	}

	passRow(guestName: string) {
		return this.passRows.filter({ hasText: guestName });
	}

	sendAgainButton(guestName: string) {
		return this.page.getByRole("button", { name: `Send again to ${guestName}` });
	}

	get code() {
		return this.text(CODE);
	}

	get qr() {
		return this.page.getByRole("img", { name: "QR code" });
	}

	/** What screen readers have just been told. */
	get announcements() {
		return this.page.locator("#announcements");
	}

	async readCode() {
		return (await this.code.innerText()).replace(" ", "");
	}

	async submitSignIn(email: string, password: string) {
		await this.field("Email").fill(email);
		await this.field("Password").fill(password);
		await this.button("Sign in").click();
	}

	/** Opens the app and signs in. It ends on Home, with everything fetched and saved. */
	async signIn() {
		await this.page.goto("/app/");
		const following = this.page.waitForRequest((request) => "prefer" in request.headers());
		await this.submitSignIn(this.email, PASSWORD);
		await following;
		await expect(this.button("Call security")).toBeVisible();
	}

	async startPass(guestName: string, type?: string) {
		await this.button("New pass").click();
		await this.field("Guest name").fill(guestName);
		if (type) await this.field("Pass type").selectOption({ label: type });
	}

	/** Taps one spot twice, as a shaky finger does. The second tap hits whatever is there by then. */
	async doubleTap(target: Locator, across = 0.5) {
		await target.click({ trial: true });
		const { x, y, width, height } = (await target.boundingBox())!;
		await this.page.mouse.move(x + width * across, y + height / 2);
		// With the time stamps set, a slow machine cannot stretch this into two separate taps.
		const devtools = await this.page.context().newCDPSession(this.page);
		const spot = { x: x + width * across, y: y + height / 2, button: "left" } as const;
		const startMs = Date.now();
		for (const clickCount of [1, 2]) {
			const timestamp = (startMs + (clickCount - 1) * DOUBLE_TAP_GAP_MS) / 1000;
			for (const type of ["mousePressed", "mouseReleased"] as const)
				await devtools.send("Input.dispatchMouseEvent", { ...spot, type, clickCount, timestamp });
			await this.page.waitForTimeout(DOUBLE_TAP_GAP_MS);
		}
		await devtools.detach();
	}

	/** Counts presses from now on, as the page sees them. */
	async countTaps() {
		const counter = await this.page.evaluateHandle(() => {
			const counter = { taps: 0 };
			addEventListener("pointerdown", () => counter.taps++, true);
			return counter;
		});
		return () => counter.evaluate(({ taps }) => taps);
	}
}
