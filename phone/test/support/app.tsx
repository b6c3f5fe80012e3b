import AsyncStorage from "@react-native-async-storage/async-storage";
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Picker } from "@react-native-picker/picker";
import {
	act,
	cleanupAsync,
	fireEvent,
	render,
	screen,
	waitFor,
} from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/build/testing-library/mock-config";
import path from "node:path";
import { AccessibilityInfo, Platform } from "react-native";
import { resumeSession } from "@/api/session";
import { eraseResidentStores } from "@/stores/persistence/saved-store";
import { useLastUpdate } from "@/stores/sync/sync-loop";
import { useSignIn } from "@/stores/session/sign-in";
import { network } from "./network";
import { phone } from "./phone";
import { world } from "./world";

type Name = string | RegExp;

export const NO_PASSES = "No upcoming guests. Tap New pass to invite someone.";
export const UNREACHABLE = "Couldn't reach the server. Try again.";

export async function openApp(location = "/") {
	process.env.EXPO_ROUTER_IMPORT_MODE = "sync";
	phone.launchLink = location;
	render(
		<ExpoRoot context={getMockContext(path.join(__dirname, "../../app"))} location={location} />,
	);
	// With a cold cache, the first screen waits for Babel to compile most of React Native.
	await screen.findAllByRole("heading", {}, { timeout: 120_000 });
}

export async function savedState() {
	return AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
}

/** As when the system ends the app: what was saved stays, and all else is forgotten. */
export async function closeApp() {
	await cleanupAsync();
	const saved = await savedState();
	const keychain = phone.keychain;
	phone.keychain = new Map();
	await resumeSession(() => {});
	phone.keychain = keychain;
	await eraseResidentStores();
	useSignIn.setState(useSignIn.getInitialState());
	await AsyncStorage.clear();
	if (saved.length > 0) await AsyncStorage.multiSet(saved as [string, string][]);
}

export async function restartApp() {
	await closeApp();
	await openApp();
}

export const button = (name: Name) => screen.getByRole("button", { name });
export const see = (text: Name) => screen.findByText(text);
export const seeScreen = (name: string) => screen.findByRole("heading", { name });
export const gone = (text: Name) => waitFor(() => expect(screen.queryByText(text)).toBeNull());
export const field = (label: string) => screen.getByLabelText(label);
export const type = (label: string, text: string) => fireEvent.changeText(field(label), text);

/** The accessible names of the buttons that match, in the order of the screen. */
export function buttonNames(name: RegExp): string[] {
	return screen
		.queryAllByRole("button")
		.map(({ props }) => props.accessibilityLabel ?? "")
		.filter((label) => name.test(label));
}

/** Presses a button, once it is there and enabled. */
export async function tap(name: Name) {
	const target = await waitFor(() => {
		const found = button(name);
		expect(found).toBeEnabled();
		return found;
	});
	fireEvent.press(target);
}

export async function submitSignIn(email = world.email, password = world.password) {
	const spanish = screen.queryByLabelText("Contraseña") !== null;
	type(spanish ? "Correo electrónico" : "Email", email);
	type(spanish ? "Contraseña" : "Password", password);
	await tap(spanish ? "Iniciar sesión" : "Sign in");
}

export const heldRequests = () =>
	network.named(/upcoming/).filter(({ open, headers }) => open && headers.Prefer);

/** Until the app has everything, and is waiting for the next change. */
export async function synced() {
	await waitFor(() => {
		expect(heldRequests()).toHaveLength(1);
		expect(useLastUpdate.getState().atMs).not.toBeNull();
	});
	await new Promise(setImmediate);
}

export async function signIn() {
	await openApp();
	await submitSignIn();
	await synced();
}

export async function openForm(guestName?: string) {
	await tap("New pass");
	await seeScreen("New pass");
	if (guestName) type("Guest name", guestName);
}

export async function signInToForm(guestName?: string) {
	await signIn();
	await openForm(guestName);
}

export async function chooseType(name: keyof typeof world.types) {
	await tap("Pass type");
	fireEvent(screen.UNSAFE_getByType(Picker), "valueChange", world.types[name].id);
	if (Platform.OS === "ios") await tap("Done");
}

/** Picks a day on the system's calendar, and gives the options with which that was opened. */
export async function pickDate(label: string, date: string) {
	await tap(label);
	const calendar: any =
		Platform.OS === "ios"
			? screen.UNSAFE_getByType("DateTimePicker" as any).props
			: jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
	act(() => calendar.onValueChange({}, new Date(`${date}T12:00:00`)));
	if (Platform.OS === "ios") await tap("Done");
	return calendar;
}

export const picked = (label: string) => button(label).props.accessibilityValue.text;

export function announcements(): string[] {
	return jest
		.mocked(AccessibilityInfo.announceForAccessibilityWithOptions)
		.mock.calls.map(([text]) => text);
}

/** Waits for `check` to hold while the phone's time runs fast, through any wait between retries. */
export function inTime<Result>(check: () => Result | Promise<Result>): Promise<Result> {
	return waitFor(async () => {
		try {
			return await check();
		} catch (error) {
			// A request under way is left its real time, or it would time out.
			if (network.requests.every(({ open, headers }) => !open || headers.Prefer))
				phone.elapse(1000);
			throw error;
		}
	});
}

/** Time passes for the phone and the server alike. */
export async function travelTo(time: string) {
	await world.setClock(time);
	phone.setClock(time);
}
