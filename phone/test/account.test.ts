import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as Brightness from "expo-brightness";
import * as KeepAwake from "expo-keep-awake";
import { Platform, Share } from "react-native";
import { redirectSystemPath } from "@/app/+native-intent";
import {
	button,
	closeApp,
	field,
	openApp,
	restartApp,
	savedState,
	see,
	seeScreen,
	signIn,
	submitSignIn,
	synced,
	tap,
	travelTo,
	type,
} from "./support/app";
import { network } from "./support/network";
import { phone } from "./support/phone";
import { makePass, office, resident, world } from "./support/world";

async function choosePassword(password: string, confirmation = password) {
	type("New password", password);
	type("Confirm password", confirmation);
	await tap("Save password");
}

describe("Set Password", () => {
	test("opens from the mailed link, checks the password, and goes Home", async () => {
		await openApp(redirectSystemPath({ path: (await world.invite()).link }));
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
		await openApp(redirectSystemPath({ path: link }));
		await choosePassword("a quiet harbour");
		await see("Ask your community office to resend your invitation.");
	});

	test("replaces whoever was signed in", async () => {
		await makePass("Dana Ruiz");
		await signIn();
		await closeApp();
		await openApp(redirectSystemPath({ path: (await world.invite()).link }));
		await choosePassword("a quiet harbour");
		await see(/^No upcoming guests/);
		expect(JSON.stringify(await savedState())).not.toContain("Dana");
	});
});

describe("signing in", () => {
	test("checks the fields first, suits password managers, and can show the password", async () => {
		await openApp();
		await submitSignIn("ana@", "");
		await see("Enter a valid email address.");
		await see("Enter your password.");
		expect(network.requests).toEqual([]);
		expect(field("Email").props.autoComplete).toBe("username");
		expect(field("Password").props).toMatchObject({
			autoComplete: "current-password",
			secureTextEntry: true,
		});
		await tap("Show password");
		expect(field("Password").props.secureTextEntry).toBe(false);
	});

	test("Forgot password mails a link", async () => {
		await openApp();
		const before = (await world.mail()).length;
		await tap("Forgot password");
		await seeScreen("Forgot password");
		type("Email", ` ${world.email.toUpperCase()} `);
		await tap("Send link");
		await see(/a link is on its way/);
		await waitFor(async () => expect((await world.mail()).length).toBeGreaterThan(before));
		await tap("Back to sign in");
		await seeScreen("Guest Pass");
	});

	test("keeps its tokens in the keychain only, and requests share one refresh", async () => {
		await signIn();
		const { tokens } = JSON.parse(phone.keychain.get("guest-pass.sign-in")!);
		await closeApp();
		expect(JSON.stringify(await savedState())).not.toContain(tokens.refreshToken);
		await travelTo("2027-03-10T19:00:00Z");
		await openApp();
		await synced();
		expect(network.named(/refresh/)).toHaveLength(1);
	});

	test("a deactivated resident is signed out, and told why", async () => {
		await makePass("Dana Ruiz");
		await signIn();
		await office.post(`/staff/residents/${world.residentId}/deactivate`);
		phone.setAppState("background");
		phone.setAppState("active");
		await see("Your account isn't active. Contact your community office.");
		await waitFor(() => expect([...phone.keychain.keys()]).toEqual(["guest-pass.device"]));
		expect(JSON.stringify(await savedState())).not.toContain("Dana");
	});
});

describe("Settings", () => {
	test("shows the resident, keeps the theme, and signs out offline", async () => {
		await signIn();
		await tap("Settings");
		for (const text of ["Ana Peña", world.email, "12B", "Cypress Point"]) await see(text);
		fireEvent.press(screen.getByRole("switch", { name: "Light theme" }));
		await restartApp();
		expect(await seeScreen("Cypress Point")).toHaveStyle({ color: "#000000" });

		phone.setOnline(false);
		network.refuse();
		await tap("Settings");
		await tap("Sign out");
		await seeScreen("Guest Pass");
		await restartApp();
		await seeScreen("Guest Pass");
	});

	test("asks before requesting deletion", async () => {
		await signIn();
		await tap("Settings");
		await tap("Request data deletion");
		await tap("Keep my data");
		expect(await office.get("/staff/deletion-requests")).toEqual([]);
		await tap("Request data deletion");
		await tap("Yes, request deletion");
		await see("Your request is with the community office.");
		expect(await office.get("/staff/deletion-requests")).toMatchObject([{ status: "open" }]);
	});

	test("follows the phone's language until one is chosen, and tells the server", async () => {
		const storedLocale = async () => (await resident.get("/me")).resident.locale;
		phone.language = "es";
		await makePass("Priya Nair", "houseGuest", { startDate: "2027-03-20", endDate: "2027-03-23" });
		await openApp();
		await submitSignIn(world.email, "equivocada");
		await see("El correo o la contraseña no son correctos.");
		await submitSignIn();
		await synced();
		await see("House guest · 20–23 mar");
		expect(await storedLocale()).toBe("es");

		await tap("Ajustes");
		fireEvent.press(await screen.findByRole("radio", { name: "English" }));
		await waitFor(async () => expect(await storedLocale()).toBe("en"));
		await restartApp();
		await see("House guest · Mar 20–23");
	});
});

describe("Share by text", () => {
	async function openDana(more = {}) {
		const pass = await makePass("Dana Ruiz", "dayVisitor", more);
		await signIn();
		await tap(/^Dana Ruiz, /);
		return pass;
	}

	test("opens the share sheet for a guest with no mobile", async () => {
		const { code, link } = await openDana();
		await tap("Share by text");
		expect(Share.share).toHaveBeenCalledWith({
			message: `Cypress Point: pass for Dana Ruiz, Mar 10, 2027. Code ${code}\n${link}`,
		});
	});

	test("texts a guest with a mobile, and offline shares the same message", async () => {
		await openDana({ guestMobile: "+15551234567" });
		await tap("Share by text");
		await see("Texted to ••• 4567");
		await waitFor(() => expect(button("Share by text")).not.toBeBusy());
		expect(Share.share).not.toHaveBeenCalled();

		phone.setOnline(false);
		await tap("Share by text");
		expect(Share.share).toHaveBeenCalledWith({ message: (await world.texts())[0].body });
	});

	test("shows a text as queued, then failed, and then opens the share sheet", async () => {
		await world.setTextMode("fail");
		await openDana({ guestMobile: "+15551234567", textRequested: true });
		await see("Text to ••• 4567 is queued");
		await world.setTextMode("refuse");
		await travelTo("2027-03-10T18:00:50Z");
		await see(/^Couldn't text ••• 4567/);
		await tap("Share by text");
		expect(Share.share).toHaveBeenCalledTimes(1);
	});
});

test("the screen is bright and awake only while a code is showing", async () => {
	await makePass("Dana Ruiz");
	await signIn();
	expect(Brightness.setBrightnessAsync).not.toHaveBeenCalledWith(1);
	await tap(/^Dana Ruiz, /);
	await waitFor(() => expect(Brightness.setBrightnessAsync).toHaveBeenLastCalledWith(1));
	expect(KeepAwake.activateKeepAwakeAsync).toHaveBeenCalled();

	jest.clearAllMocks();
	await tap("Back");
	await waitFor(() => expect(KeepAwake.deactivateKeepAwake).toHaveBeenCalled());
	if (Platform.OS === "ios") expect(Brightness.setBrightnessAsync).toHaveBeenCalledWith(0.3);
	else expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalled();
});
