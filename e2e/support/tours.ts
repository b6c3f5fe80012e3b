import { expect } from "@playwright/test";
import type { Catalog } from "../../rules";
import type { StandIn, TestCommunity, TestResident } from "../../server/test/stand-in";
import type { App } from "./app";
import type { Household } from "./household";
import { furnish } from "./sample";
import { PASSWORD } from "./server";

const LONG_NAME = "Maximiliana Wolfeschlegelsteinhausenberger de la Cruz-Ortega";
const DAY_MS = 86_400_000;

interface Tour {
	app: App;
	standIn: StandIn;
	community: TestCommunity;
	resident: TestResident;
	household: Household;
	words: Catalog;
	inspect(screen: string): Promise<void>;
}

const fill = (wording: string, value: string | number) => wording.replace(/{{\w+}}/, `${value}`);

function stepsOf({ app, words, inspect }: Tour) {
	const tap = (name: string | RegExp) => app.button(name).click();
	/** A list draws only the rows near the screen. */
	async function scrollTo(name: RegExp) {
		await app.page.mouse.move(160, 300);
		await expect
			.poll(
				async () => {
					await app.page.mouse.wheel(0, 300);
					return app.button(name).count();
				},
				{ intervals: [100] },
			)
			.toBe(1);
	}
	async function stop(screen: string, landmark: string | RegExp) {
		await expect(app.text(landmark).first()).toBeVisible();
		await inspect(screen);
	}
	async function submitSignIn(password = PASSWORD) {
		await app.field(words.signIn.email).fill(app.email);
		await app.field(words.signIn.password).fill(password);
		await tap(words.signIn.title);
	}
	async function signIn() {
		await app.page.goto("/app/");
		await submitSignIn();
	}
	return { tap, scrollTo, stop, submitSignIn, signIn, back: () => tap(words.common.back) };
}

async function account(tour: Tour) {
	const { app, community, resident, words, inspect } = tour;
	const { page } = app;
	const { tap, back, stop, submitSignIn } = stepsOf(tour);

	await page.goto((await community.invite()).link);
	await tap(words.setPassword.save);
	await stop("Set Password", words.setPassword.openApp);
	const reset = await community.office.post(`/staff/residents/${resident.id}/invitation`);
	tour.standIn.clock.advance(8 * DAY_MS);
	await page.goto(reset.link);
	await stop("a dead link", words.setPassword.newLink);
	await tap(words.signIn.title);
	await tap(words.signIn.forgot);
	await stop("Forgot password", words.forgot.intro);
	await back();
	await submitSignIn("not my password");
	await expect(page.getByRole("alert")).toBeVisible();
	await inspect("Sign-in");
	await submitSignIn();
	await stop("an empty Home", words.homeScreen.offer);

	await tap(words.tabs.settings);
	await stop("Settings", words.settings.mail);
	await tap(words.deletion.title);
	await stop("Request data deletion", words.deletion.question);
	await tap(words.deletion.confirm);
	await stop("Settings, with a deletion request", words.deletion.requested);
	await page.context().setOffline(true);
	await tap(words.settings.signOut);
	await stop("Sign out", words.signOut.question);
}

async function passes(tour: Tour) {
	const { app, standIn, community, household, words } = tour;
	const { tap, scrollTo, back, stop, signIn } = stepsOf(tour);
	const hours = { officePhone: "+14155550100", officeHours: "Mon–Fri, 9 to 5" };
	await community.office.patch("/staff/community", hours);
	standIn.clock.advance(-7 * DAY_MS);
	await household.admit(
		await household.invite("Nora Field", { type: "houseGuest", endDate: "2027-03-11" }),
	);
	standIn.clock.advance(7 * DAY_MS);
	await furnish(household);
	await household.invite(LONG_NAME, { guestMobile: "+447700900123" });
	await household.approve(await household.invite("Pool Co", { type: "contractor" }));
	const denied = await household.invite("Bay Pools", { type: "contractor" });
	await household.deny(denied, "No work permits on Sunday");

	await signIn();
	await stop("Home", words.renewal.renew);
	await tap(new RegExp(`^${fill(words.notice.denied, "Bay Pools")}`));
	await stop("a denied pass", words.status.denied);
	await back();
	await scrollTo(/^Harbor Roofing, .*12/);
	await tap(/^Harbor Roofing, .*12/);
	await stop("a pending pass", words.pass.callOffice);
	await back();
	await tap(new RegExp(`^${LONG_NAME}`));
	await stop("a ready pass", words.pass.share);
	await tap(words.pass.change);
	await stop("Change pass", words.form.save);
	await back();
	await tap(words.pass.cancel);
	await stop("Cancel pass", words.cancel.consequence);
	await app.page.route("**/cancel", (route) => route.abort());
	await tap(words.cancel.confirm);
	await stop("a cancellation that failed", words.problem.unavailable);
	await back();
	await back();

	await tap(words.earlier.title);
	await stop("Earlier passes", words.status.denied);
	await back();
	await app.page.context().setOffline(true);
	await stop("Home, offline", words.home.offline);

	await app.page.evaluate(() => {
		document.createElementNS = () => {
			throw new Error("A bug in drawing the QR code.");
		};
	});
	await tap(/^Dana Ruiz, /);
	await stop("a crash", words.recovery.codes);
	await tap(words.common.retry);
	await expect(app.title).toHaveText("Cypress Point");
}

async function guests(tour: Tour) {
	const { app, household, words } = tour;
	const { tap, back, stop, signIn } = stepsOf(tour);
	await furnish(household);
	await household.addPastGuest(LONG_NAME);
	await signIn();

	await tap(words.tabs.newPass);
	await app.field(words.form.name).fill("R");
	await app.field(words.form.type).selectOption({ label: words.defaultPassTypes.contractor });
	await app.field(words.form.end).fill("2027-04-19");
	await tap(words.form.everyDay);
	await app.field(words.form.mobile).fill("415 555 0132");
	await tap(words.form.send);
	await stop("New Pass", words.form.needsApproval);

	await tap(words.guests.title);
	await stop("Past Guests", words.guests.edit);
	await tap(words.guests.edit);
	await tap(new RegExp(`^${fill(words.guests.editGuest, "Dana Ruiz")}`));
	await stop("Edit guest", words.guestEditor.noteHint);
	await back();
	await tap(fill(words.guests.deleteGuest, LONG_NAME));
	await stop("Past Guests, deleting", words.guests.undo);
}

async function party(tour: Tour) {
	const { app, words } = tour;
	const { tap, back, stop, signIn } = stepsOf(tour);
	await signIn();
	await tap(words.tabs.newPass);
	await app.field(words.form.name).fill(`Abe Cole, 415 555 0132\n${LONG_NAME}\nBea Diaz\nX`);
	await tap(fill(words.form.sendMany, 4));
	await stop("a party's form", fill(words.form.sendMany, 4));
	await tap(fill(words.form.removeLine, "X"));
	await tap(fill(words.form.sendMany, 3));
	await stop("a party", words.partyList.changeDate);
	await tap(words.partyList.cancel);
	await stop("Cancel all", words.cancel.party.consequence);
	await tap(words.cancel.party.keep);
	await back();
	await stop("Home, with a party", words.earlier.title);
}

/** Between them, these visit every screen in its fullest states, and stop at each to inspect it. */
export const TOURS = { account, passes, guests, party };
