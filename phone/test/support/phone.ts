import { AppState, type AppStateStatus } from "react-native";
import { clock } from "./clock";
import { NOW } from "./world";

const connectionListeners = new Set<(state: object) => void>();
const appStateListeners = new Set<(state: string) => void>();

/** The phone under the app: its keychain, language, connection and clock. */
export const phone = {
	keychain: new Map<string, string>(),
	language: "en",
	online: true,
	/** The link that opened the app. */
	launchLink: null as string | null,

	reset() {
		phone.keychain.clear();
		phone.language = "en";
		phone.online = true;
		clock.set(NOW);
		clock.dropTimers();
	},
	/** Sets the time of day. No timer notices. */
	setClock: clock.set,
	/** Lets time pass on the phone: its clock moves on, and every timer that falls due runs. */
	elapse: clock.advance,
	setOnline(online: boolean) {
		phone.online = online;
		connectionListeners.forEach((listener) => listener({ isConnected: online }));
	},
	setAppState: (state: AppStateStatus) => appStateListeners.forEach((listener) => listener(state)),
	watchConnection(listener: (state: object) => void) {
		connectionListeners.add(listener);
		listener({ isConnected: phone.online });
		return () => connectionListeners.delete(listener);
	},
};

export function installPhone() {
	clock.install();
	AppState.addEventListener = (type, listener: any) => {
		if (type === "change") appStateListeners.add(listener);
		return { remove: () => void appStateListeners.delete(listener) };
	};
}
