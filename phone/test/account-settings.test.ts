import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import Constants from "expo-constants";
import { Linking } from "react-native";
import {
	closeApp,
	inTime,
	openApp,
	restartApp,
	see,
	seeScreen,
	signIn,
	submitSignIn,
	synced,
	tap,
} from "./support/app";
import { network } from "./support/network";
import { phone } from "./support/phone";
import { makePass, office, resident, world } from "./support/world";

const stored = async () => (await resident.get("/me")).resident;
const toggle = (name: string) => screen.getByRole("switch", { name });
const choose = async (name: string) => fireEvent.press(await screen.findByRole("radio", { name }));

async function openSettings() {
	await signIn();
	await tap("Settings");
	await seeScreen("Settings");
}

test("Settings shows the resident, and keeps the theme", async () => {
	await openSettings();
	for (const text of ["Ana Peña", world.email, "12B", "Cypress Point"]) await see(text);
	fireEvent.press(toggle("Light theme"));
	await restartApp();
	expect(await seeScreen("Cypress Point")).toHaveStyle({ color: "#000000" });
});

describe("the privacy link", () => {
	const link = () => screen.queryByRole("link", { name: "Privacy policy" });
	afterEach(() => delete Constants.expoConfig!.extra);

	test("is absent from a build that was given none", async () => {
		await openSettings();
		expect(link()).toBeNull();
	});

	test("opens the build's policy, before signing in and from Settings", async () => {
		const privacyPolicy = "https://passes.example.com/privacy";
		Constants.expoConfig!.extra = { privacyPolicy };
		await openApp();
		fireEvent.press(link()!);
		await submitSignIn();
		await tap("Settings");
		await seeScreen("Settings");
		fireEvent.press(link()!);
		expect(jest.mocked(Linking.openURL).mock.calls).toEqual([[privacyPolicy], [privacyPolicy]]);
	});
});

describe("the language", () => {
	test("follows the phone until one is chosen, and only the choice changes the account", async () => {
		phone.language = "es";
		await makePass("Priya Nair", "houseGuest", { startDate: "2027-03-20", endDate: "2027-03-23" });
		await openApp();
		await submitSignIn(world.email, "equivocada");
		await see("El correo o la contraseña no son correctos.");
		await submitSignIn();
		await synced();
		await see(/^Huésped.* · .*20–23 mar/);
		expect(await stored()).toMatchObject({ locale: "en", localeChosen: false });

		await tap("Ajustes");
		await choose("English");
		await waitFor(async () => expect((await stored()).localeChosen).toBe(true));
		await restartApp();
		await see(/^House guest · .*Mar 20–23/);
	});

	test("that the account chose is adopted by an English phone, also while it is open", async () => {
		await resident.patch("/me", { locale: "es", localeChosen: true });
		await signIn();
		await see("Ajustes");
		expect((await stored()).locale).toBe("es");
		await resident.patch("/me", { locale: "en", localeChosen: true });
		await see("Settings");
	});

	test("that one resident chose does not pass to the next account on the phone", async () => {
		await openSettings();
		await choose("Español");
		await tap("Cerrar sesión");
		await seeScreen("Guest Pass");
		expect((await stored()).locale).toBe("es");
		network.requests = [];
		await submitSignIn(await world.addResident({ displayName: "Noor Haddad" }));
		await synced();
		expect(network.named(/^PATCH/)).toEqual([]);
	});

	test("chosen offline stays through a restart, and then reaches the account", async () => {
		await resident.patch("/me", { locale: "en", localeChosen: true });
		await openSettings();
		network.refuse(/^PATCH/);
		await choose("Español");
		await restartApp();
		await synced();
		await see("Ajustes");
		network.restore();
		await inTime(async () => expect((await stored()).locale).toBe("es"));
	});

	test("chosen under the first release becomes the account's choice", async () => {
		await signIn();
		await closeApp();
		const saved = { version: 1, state: { theme: "dark", locale: "es" } };
		await AsyncStorage.setItem("guest-pass.preferences", JSON.stringify(saved));
		await openApp();
		await waitFor(async () =>
			expect(await stored()).toMatchObject({ locale: "es", localeChosen: true }),
		);
	});
});

describe("the mail switches", () => {
	test("change at once, and reach the server when it is back", async () => {
		await openSettings();
		expect(toggle("Pass updates")).toBeChecked();
		expect(toggle("Guest arrivals")).not.toBeChecked();
		network.refuse(/^PATCH/);
		fireEvent.press(toggle("Pass updates"));
		fireEvent.press(toggle("Guest arrivals"));
		await waitFor(() => expect(toggle("Guest arrivals")).toBeChecked());
		network.restore();
		await inTime(async () =>
			expect(await stored()).toMatchObject({ mailUpdates: false, mailArrivals: true }),
		);
		expect(toggle("Pass updates")).not.toBeChecked();
	});

	test("are not offered by a server with no mail", async () => {
		await world.restartWithoutMail();
		await openSettings();
		expect(screen.queryByText("Email me about")).toBeNull();
		expect(screen.getAllByRole("switch")).toHaveLength(1);
	});
});

describe("a request for deletion", () => {
	const REQUESTED = "Your request is with the community office.";
	const openRequests = async () =>
		(await office.get("/staff/deletion-requests")).filter(({ status }: any) => status === "open");

	test("asks first, shows after a restart, and can be withdrawn", async () => {
		await openSettings();
		await tap("Request data deletion");
		await tap("Keep my data");
		expect(await openRequests()).toEqual([]);
		await tap("Request data deletion");
		await tap("Yes, request deletion");
		await see(REQUESTED);
		expect(await openRequests()).toHaveLength(1);

		await restartApp();
		await tap("Settings");
		await see(REQUESTED);
		await tap("Withdraw deletion request");
		await see("Request data deletion");
		expect(await openRequests()).toEqual([]);
	});

	test("whose reply was lost shows as open all the same", async () => {
		await openSettings();
		await tap("Request data deletion");
		network.loseReply(/deletion-requests/);
		await tap("Yes, request deletion");
		await see(REQUESTED);
		expect(screen.queryByText("Keep my data")).toBeNull();
	});
});
