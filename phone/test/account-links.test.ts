import { screen, waitFor } from "@testing-library/react-native";
import { redirectSystemPath } from "@/app/+native-intent";
import { makeParty } from "./household";
import {
	closeApp,
	field,
	openApp,
	savedState,
	see,
	seeScreen,
	signIn,
	submitSignIn,
	tap,
	travelTo,
	type,
	UNREACHABLE,
} from "./support/app";
import { network } from "./support/network";
import { phone } from "./support/phone";
import { makePass, office, world } from "./support/world";

const ASK_THE_OFFICE = "Ask your community office to resend your invitation.";

const openLink = (link: string) => openApp(redirectSystemPath({ path: link }));

async function choosePassword(password: string, confirmation = password) {
	await screen.findByLabelText("New password");
	type("New password", password);
	type("Confirm password", confirmation);
	await tap("Save password");
}

describe("Set Password", () => {
	test("opens from the mailed link, checks the password, and goes Home", async () => {
		await openLink((await world.invite()).link);
		await see(/^For resident\d+@example.com, at Cypress Point$/);
		await choosePassword("short");
		await see("Use at least 8 characters.");
		await choosePassword("a quiet harbour", "a quiet harbor");
		await see("The passwords don't match.");
		await choosePassword("password");
		await see("That password is too common. Choose another.");
		await choosePassword("a quiet harbour");
		await seeScreen("Cypress Point");
	});

	test("says what to do about an expired link", async () => {
		const { link } = await world.invite();
		await travelTo("2027-03-18T18:00:00Z");
		await openLink(link);
		await see(ASK_THE_OFFICE);
		expect(screen.queryByLabelText("New password")).toBeNull();
	});

	test("says the same of a link that runs out while the password is typed", async () => {
		await openLink((await world.invite()).link);
		await see(/^For /);
		await travelTo("2027-03-18T18:00:00Z");
		await choosePassword("a quiet harbour");
		await see(ASK_THE_OFFICE);
	});

	test("offers a new link, and signing in, for an expired reset link", async () => {
		const { link } = await office.post(`/staff/residents/${world.residentId}/invitation`);
		await travelTo("2027-03-18T18:00:00Z");
		await openLink(link);
		await see(`This link for ${world.email} has been used or has expired.`);
		const before = (await world.mail()).length;
		await tap("Email me a new link");
		await see(/a link is on its way/);
		await waitFor(async () => expect((await world.mail()).length).toBeGreaterThan(before));
		await tap("Sign in");
		await seeScreen("Guest Pass");
		expect(field("Email").props.value).toBe(world.email);
	});

	test("goes Home on a second try after a lost reply", async () => {
		await openLink((await world.invite()).link);
		network.loseReply(/set-password/);
		await choosePassword("a quiet harbour");
		await see(UNREACHABLE);
		await tap("Save password");
		await seeScreen("Cypress Point");
	});

	test("still works when the link cannot be checked first", async () => {
		network.refuse(/check-link/);
		await openLink((await world.invite()).link);
		await choosePassword("a quiet harbour");
		await seeScreen("Cypress Point");
	});

	test("replaces whoever was signed in", async () => {
		await makePass("Dana Ruiz");
		await signIn();
		await closeApp();
		await openLink((await world.invite()).link);
		await choosePassword("a quiet harbour");
		await see(/^No upcoming guests/);
		expect(JSON.stringify(await savedState())).not.toContain("Dana");
	});
});

describe("Forgot password", () => {
	async function askForLink() {
		await openApp();
		type("Email", ` ${world.email.toUpperCase()} `);
		await tap("Forgot password");
		await seeScreen("Forgot password");
		await tap("Send link");
	}

	test("mails a link to the email that was just typed", async () => {
		const before = (await world.mail()).length;
		await askForLink();
		await see(/a link is on its way/);
		await waitFor(async () => expect((await world.mail()).length).toBeGreaterThan(before));
		await tap("Back to sign in");
		await seeScreen("Guest Pass");
	});

	test("promises no link when the server has no mail", async () => {
		await world.restartWithoutMail();
		await askForLink();
		await see(/^We can't send email here/);
	});
});

describe("a mailed link to a pass", () => {
	async function openPassLink() {
		const { id } = await makePass("Dana Ruiz");
		await openLink(`https://passes.example.com/app/pass/${id}`);
	}

	test("opens it after signing in, above Home, and only that once", async () => {
		await openPassLink();
		await submitSignIn();
		await seeScreen("Dana Ruiz");
		await tap("Back");
		await tap("Settings");
		await tap("Sign out");
		await seeScreen("Guest Pass");
		await submitSignIn();
		await seeScreen("Cypress Point");
	});

	test("opens it after signing in again, when the saved sign-in has ended", async () => {
		await signIn();
		await closeApp();
		const saved = JSON.parse(phone.keychain.get("guest-pass.sign-in")!);
		saved.tokens = { ...saved.tokens, accessToken: "ended", refreshToken: "ended" };
		phone.keychain.set("guest-pass.sign-in", JSON.stringify(saved));
		await openPassLink();
		await see("Sign in again.");
		await submitSignIn();
		await seeScreen("Dana Ruiz");
	});
});

test("a mailed link to a party opens it after signing in, above Home", async () => {
	const { id } = await makeParty(2, { name: "Birthday" });
	await openLink(`https://passes.example.com/app/party/${id}`);
	await submitSignIn();
	await seeScreen("Birthday");
	await see("Guest 2");
	await tap("Back");
	await seeScreen("Cypress Point");
});
