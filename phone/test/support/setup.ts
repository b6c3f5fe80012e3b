/* eslint-disable @typescript-eslint/no-require-imports -- a mock's factory cannot use imports */
import AsyncStorage from "@react-native-async-storage/async-storage";
import { configure } from "@testing-library/react-native";
import { AccessibilityInfo, Linking, Share, UIManager } from "react-native";
import { closeApp } from "./app";
import { appFetch, network } from "./network";
import { installPhone, phone } from "./phone";
import { world } from "./world";

jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock(
	"react-native-safe-area-context",
	() => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-async-storage/async-storage", () =>
	require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () => ({
	...require("@react-native-community/netinfo/jest/netinfo-mock"),
	addEventListener: (listener: any) => require("./phone").phone.watchConnection(listener),
}));
jest.mock("@react-native-community/datetimepicker", () => ({
	__esModule: true,
	default: "DateTimePicker",
	DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("expo-secure-store", () => {
	const keychain = () => require("./phone").phone.keychain;
	return {
		getItemAsync: async (key: string) => keychain().get(key) ?? null,
		setItemAsync: async (key: string, value: string) => void keychain().set(key, value),
		deleteItemAsync: async (key: string) => void keychain().delete(key),
	};
});
jest.mock("expo-localization", () => {
	const getLocales = () => [{ languageCode: require("./phone").phone.language }];
	return { getLocales, useLocales: getLocales };
});
jest.mock("expo-linking", () => ({
	...jest.requireActual("expo-linking"),
	useLinkingURL: () => require("./phone").phone.launchLink,
}));
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-haptics", () => ({
	...jest.requireActual("expo-haptics"),
	impactAsync: jest.fn(async () => {}),
	notificationAsync: jest.fn(async () => {}),
}));
jest.mock("expo-brightness", () => ({
	getBrightnessAsync: jest.fn(async () => 0.3),
	setBrightnessAsync: jest.fn(async () => {}),
	restoreSystemBrightnessAsync: jest.fn(async () => {}),
}));
jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock("expo-keep-awake", () => ({
	activateKeepAwakeAsync: jest.fn(async () => {}),
	deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock("@/device/server-address", () => ({
	get SERVER_ADDRESS() {
		return require("./world").world.url;
	},
}));

configure({ asyncUtilTimeout: 40_000 });
installPhone();
Object.defineProperty(globalThis, "fetch", { value: appFetch });
AccessibilityInfo.announceForAccessibilityWithOptions = jest.fn();
UIManager.getViewManagerConfig = () => ({}) as any;
Linking.canOpenURL = jest.fn(async () => true);
Linking.openURL = jest.fn(async () => {});
Share.share = jest.fn(async () => ({ action: "sharedAction" as const }));

beforeEach(async () => {
	// Replies from a real server come when they will, and not inside act().
	(globalThis as any).IS_REACT_ACT_ENVIRONMENT = false;
	phone.reset();
	network.reset();
	await AsyncStorage.clear();
	jest.clearAllMocks();
	await world.start();
});

afterEach(async () => {
	await closeApp();
	await world.stop();
});
