import { AppState } from "react-native";
import { NOW } from "./world";

const realNow = Date.now;
const realSetTimeout = setTimeout;
const realClearTimeout = clearTimeout;

let clockOffsetMs = 0;
const timers = new Map<unknown, { ms: number; run: () => void }>();
const connectionListeners = new Set<(state: object) => void>();
const appStateListeners = new Set<(state: string) => void>();

/** The app's Undo and timeout. These run only when a test says so, however slow the machine. */
const MANUAL_TIMERS_MS = [5000, 15_000];

/** The phone under the app: its keychain, language, connection and clock. */
export const phone = {
	keychain: new Map<string, string>(),
	language: "en",
	online: true,
	/** The length of every timer set so far. */
	delaysMs: [] as number[],

	reset() {
		phone.keychain.clear();
		phone.language = "en";
		phone.online = true;
		phone.setClock(NOW);
		phone.delaysMs = [];
		timers.clear();
	},
	setClock: (time: string) => void (clockOffsetMs = Date.parse(time) - realNow()),
	setOnline(online: boolean) {
		phone.online = online;
		connectionListeners.forEach((listener) => listener({ isConnected: online }));
	},
	setAppState: (state: "active" | "background") =>
		appStateListeners.forEach((listener) => listener(state)),
	/** Runs the waiting timers of this length. */
	elapse(ms: number) {
		for (const [handle, timer] of [...timers])
			if (timer.ms === ms && timers.delete(handle)) timer.run();
	},
	watchConnection(listener: (state: object) => void) {
		connectionListeners.add(listener);
		listener({ isConnected: phone.online });
		return () => connectionListeners.delete(listener);
	},
};

export function installPhone() {
	Date.now = () => realNow() + clockOffsetMs;
	globalThis.setTimeout = ((run: () => void, ms: number, ...rest: []) => {
		phone.delaysMs.push(ms);
		if (!MANUAL_TIMERS_MS.includes(ms)) return realSetTimeout(run, ms, ...rest);
		const handle = {};
		timers.set(handle, { ms, run });
		return handle;
	}) as any;
	globalThis.clearTimeout = (handle: any) => timers.delete(handle) || realClearTimeout(handle);
	AppState.addEventListener = (type, listener: any) => {
		if (type === "change") appStateListeners.add(listener);
		return { remove: () => void appStateListeners.delete(listener) };
	};
}
