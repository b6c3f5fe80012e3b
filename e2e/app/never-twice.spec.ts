import type { App } from "../support/app";
import { setPhoneClock } from "../support/clock";
import { expect, NOW, test } from "../support/fixtures";
import type { Household } from "../support/household";
import { CREATE, holdNextReply, loseNextReply, SEND_AGAIN } from "../support/network";

const UNREACHABLE = /Couldn't reach the server\. Try again\./;
const SETTLE = "**/keys/settle";
const MOBILE = "+14155550132";

/** The two ways to send a pass. Each readies the app, and gives the button that sends. */
const WAYS = {
	Send: {
		address: CREATE,
		async prepare(app: App) {
			await app.signIn();
			await app.startPass("Rosa Lindqvist");
			await app.field("Guest mobile (optional)").fill(MOBILE);
			return app.button("Send");
		},
	},
	"Send again": {
		address: SEND_AGAIN,
		async prepare(app: App, household: Household) {
			// A pass that was never approved leaves a saved guest, and no text.
			const first = await household.invite("Rosa Lindqvist", {
				type: "contractor",
				guestMobile: MOBILE,
				textRequested: true,
			});
			await household.deny(first, "Not today");
			await household.changeType("contractor", { requiresApproval: false });
			await app.signIn();
			await app.button("Past guests").click();
			return app.sendAgainButton("Rosa Lindqvist");
		},
	},
};

for (const [name, { address, prepare }] of Object.entries(WAYS)) {
	test.describe(`${name} makes one pass and one text`, () => {
		// The resident tries again before the app has found out what became of the first try.
		test.beforeEach(({ page }) => page.route(SETTLE, (route) => route.abort()));

		test.afterEach(async ({ app, standIn, household }) => {
			await expect(app.text(/^Texted at .+ to •••\s0132$/)).toBeVisible();
			expect(await household.upcoming()).toMatchObject([{ code: await app.readCode() }]);
			expect(standIn.texts.received).toMatchObject([{ to: MOBILE }]);
		});

		test("on a double tap", async ({ app, household }) => {
			await app.doubleTap(await prepare(app, household));
		});

		test("on a second tap while the reply is slow", async ({ app, page, household }) => {
			const send = await prepare(app, household);
			const reply = await holdNextReply(page, address);
			await send.click();
			await reply.saved;
			await expect(send).toHaveAttribute("aria-busy", "true");
			await send.click();
			await reply.release();
		});

		test("when the reply is lost after the server saved", async ({ app, page, household }) => {
			const send = await prepare(app, household);
			await loseNextReply(page, address);
			await send.click();
			await expect(app.text(UNREACHABLE)).toBeVisible();
			await send.click();
		});

		test("when it times out and is tried again", async ({ app, page, household }) => {
			await setPhoneClock(page, NOW);
			const send = await prepare(app, household);
			const reply = await holdNextReply(page, address);
			await send.click();
			await reply.saved;
			await page.clock.fastForward(15_000);
			await expect(app.text(UNREACHABLE)).toBeVisible();
			await send.click();
		});

		test("when the page is reloaded mid-send", async ({ app, page, household }) => {
			const send = await prepare(app, household);
			const reply = await holdNextReply(page, address);
			await send.click();
			await reply.saved;
			await page.reload();
			await send.click();
		});
	});
}

test("an edit after a lost reply changes the pass that was made", async ({
	app,
	page,
	household,
}) => {
	await app.signIn();
	await app.startPass("Dana Ruiz");
	await loseNextReply(page, CREATE);
	await app.button("Send").click();
	await expect(app.text(/^The pass for Dana Ruiz went through/)).toBeVisible();
	await expect(app.text(UNREACHABLE)).toBeHidden();
	await app.field("Note (optional)").fill("Blue van");
	await app.button("Send").click();

	expect(await app.readCode()).toBe((await household.passes())[0].code);
	expect(await household.passes()).toMatchObject([{ note: "Blue van" }]);
});

test.describe("the second tap of a double tap does nothing on the next screen", () => {
	test.beforeEach(async ({ household }) => {
		for (let guest = 1; guest <= 9; guest++) await household.addPastGuest(`Guest ${guest}`);
	});

	test("New pass does not send a waiting draft", async ({ app, household }) => {
		await app.signIn();
		await app.startPass("Dana Ruiz");
		await app.button("Back").click();
		await app.doubleTap(app.button("New pass"));

		await expect(app.field("Guest name")).toHaveValue("Dana Ruiz");
		expect(await household.upcoming()).toEqual([]);
	});

	test("Past guests does not send again", async ({ app, household }) => {
		await app.signIn();
		await app.doubleTap(app.button("Past guests"));

		await expect(app.title).toHaveText("Past guests");
		expect(await household.upcoming()).toEqual([]);
	});

	test("confirming a cancellation does not send again", async ({ app, household }) => {
		await household.invite("Dana Ruiz");
		await app.signIn();
		await app.passRow("Dana Ruiz").click();
		await app.button("Cancel pass").click();
		await app.doubleTap(app.button("Yes, cancel pass"), 0.85);

		await expect(app.title).toHaveText("Cypress Point");
		expect(await household.upcoming()).toEqual([]);
	});

	test("Delete does not delete the guest who moves up", async ({ app }) => {
		await app.signIn();
		await app.button("Past guests").click();
		await app.button("Edit").click();
		await app.doubleTap(app.button("Delete Guest 9"));

		await expect(app.button("Delete Guest 9")).toBeHidden();
		await expect(app.button("Delete Guest 8")).toBeVisible();
	});
});
