import { formatCode } from "@guest-pass/rules";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as Brightness from "expo-brightness";
import * as KeepAwake from "expo-keep-awake";
import { DeviceEventEmitter, KeyboardAvoidingView, Linking, Platform, View } from "react-native";
import { openForm, see, seeScreen, signIn, tap } from "./support/app";
import { network } from "./support/network";
import { phone } from "./support/phone";
import { makePass, office } from "./support/world";

const mockFaults = { qrCode: false };
jest.mock("react-native-qrcode-svg", () => () => {
	if (mockFaults.qrCode) throw new Error("A bug in drawing.");
	return null;
});

const setSecurityNumber = (securityPhone: string) =>
	office.patch("/staff/community", { securityPhone });

describe("the screen is bright and awake", () => {
	async function showCode() {
		await makePass("Dana Ruiz");
		await signIn();
		expect(Brightness.setBrightnessAsync).not.toHaveBeenCalledWith(1);
		await tap(/^Dana Ruiz, /);
		await waitFor(() => expect(Brightness.setBrightnessAsync).toHaveBeenLastCalledWith(1));
		expect(KeepAwake.activateKeepAwakeAsync).toHaveBeenCalled();
		jest.clearAllMocks();
	}

	async function expectRestored() {
		await waitFor(() => expect(KeepAwake.deactivateKeepAwake).toHaveBeenCalled());
		if (Platform.OS === "ios") expect(Brightness.setBrightnessAsync).toHaveBeenCalledWith(0.3);
		else expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalled();
	}

	test("only while a code is showing", async () => {
		await showCode();
		await tap("Back");
		await expectRestored();
	});

	test("until the app begins to leave the front, and again on its return", async () => {
		await showCode();
		phone.setAppState("inactive");
		await expectRestored();
		phone.setAppState("active");
		await waitFor(() => expect(Brightness.setBrightnessAsync).toHaveBeenLastCalledWith(1));
	});
});

describe("Call security", () => {
	const NO_DIALER = /^Couldn't open the dialer/;

	test("dials a number that the office changed while the app was open", async () => {
		await setSecurityNumber("+14155550100");
		await signIn();
		await office.patch("/staff/community", { name: "Cypress Bay", securityPhone: "+14155550199" });
		await seeScreen("Cypress Bay");
		await tap("Call security");
		expect(Linking.openURL).toHaveBeenCalledWith("tel:+14155550199");
	});

	test("dials a first number at the first tap, though the app had not heard of it", async () => {
		await signIn();
		network.refuse(/upcoming/);
		await tap("Refresh");
		await waitFor(() => expect(network.requests.filter(({ open }) => open)).toEqual([]));
		await setSecurityNumber("+14155550100");
		await tap("Call security");
		await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith("tel:+14155550100"));
	});

	test("gives the number where there is no dialer, and not when iOS's prompt is cancelled", async () => {
		await setSecurityNumber("+14155550100");
		await signIn();
		jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error("Unable to open URL"));
		if (Platform.OS === "ios") jest.mocked(Linking.canOpenURL).mockResolvedValueOnce(false);
		await tap("Call security");
		await see(NO_DIALER);
		if (Platform.OS !== "ios") return;

		jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error("Unable to open URL"));
		await tap("Call security");
		await waitFor(() => expect(screen.queryByText(NO_DIALER)).toBeNull());
	});
});

test("a screen opened while the keyboard is up stays above it", async () => {
	await signIn();
	const room = () => screen.UNSAFE_getByType(KeyboardAvoidingView).findByType(View);
	const layout = { x: 0, y: 0, width: 390, height: 844 };
	fireEvent(room(), "layout", { persist() {}, nativeEvent: { layout } });
	const event = Platform.OS === "ios" ? "keyboardWillShow" : "keyboardDidShow";
	await act(async () =>
		DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 544, height: 300 } }),
	);

	await openForm();
	expect(room().props.style).toContainEqual({ paddingBottom: 300 });
});

test("a bug in a screen leaves the saved codes and Call security in reach", async () => {
	const logged = jest.spyOn(console, "error").mockImplementation(() => {});
	await setSecurityNumber("+14155550100");
	const { code } = await makePass("Dana Ruiz");
	await makePass("Harbor Roofing", "contractor");
	await signIn();
	mockFaults.qrCode = true;
	await tap(/^Dana Ruiz, /);

	await seeScreen("Something went wrong in the app");
	await see(formatCode(code));
	expect(screen.queryByText(/Harbor Roofing|Couldn't reach/)).toBeNull();
	await tap("Call security");
	await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith("tel:+14155550100"));
	await tap("Try again");
	await seeScreen("Cypress Point");
	mockFaults.qrCode = false;
	logged.mockRestore();
});
