import { randomUUID } from "node:crypto";
import { EventEmitter } from "node:events";
import { hostObject } from "./host-object";

export interface Device {
	platform: "ios" | "android";
	serverUrl: string;
	storage: Map<string, string>;
	keychain: Map<string, string>;
	/** What the app reported to the system as a crash or an error. */
	errors: string[];
	switchedOff: AbortSignal;
}

export type Callback = (...args: any[]) => void;

const SCREEN = { width: 390, height: 844, scale: 3, fontScale: 1 };
const ONLINE = { type: "wifi", isConnected: true, isInternetReachable: true, details: {} };

const withConstants = (constants: object, methods = {}) => ({
	...constants,
	getConstants: () => constants,
	...methods,
});

/** React Native's own modules, and those of libraries that are not Expo's. */
export function turboModules({ platform, storage, errors }: Device): Record<string, object> {
	const asyncStorage = {
		multiGet: (keys: string[], done: Callback) =>
			done(
				null,
				keys.map((key) => [key, storage.get(key) ?? null]),
			),
		multiSet(pairs: [string, string][], done: Callback) {
			pairs.forEach(([key, value]) => storage.set(key, value));
			done(null);
		},
		multiRemove(keys: string[], done: Callback) {
			keys.forEach((key) => storage.delete(key));
			done(null);
		},
		getAllKeys: (done: Callback) => done(null, [...storage.keys()]),
	};
	const answering = (value: unknown) => (done: Callback) => done(value);
	const modules = {
		AccessibilityInfo: { isReduceMotionEnabled: answering(false) },
		AccessibilityManager: { getCurrentReduceMotionState: answering(false) },
		Appearance: { getColorScheme: () => "dark" },
		AppState: withConstants({ initialAppState: "active" }),
		DeviceEventManager: {},
		DeviceInfo: withConstants({ Dimensions: { window: SCREEN, screen: SCREEN } }),
		ExceptionsManager: { reportException: ({ message }: Error) => errors.push(message) },
		ImageLoader: {},
		IntentAndroid: { getInitialURL: async () => null },
		KeyboardObserver: {},
		LinkingManager: { getInitialURL: async () => null },
		NativeAnimatedModule: {},
		NativeAnimatedTurboModule: {},
		NativeDOMCxx: {},
		NativeIdleCallbacksCxx: {},
		NativeMicrotasksCxx: { queueMicrotask },
		NativeReactNativeFeatureFlagsCxx: {},
		PlatformConstants: withConstants({
			reactNativeVersion: { major: 0, minor: 86, patch: 3 },
			...(platform === "ios" ? { osVersion: "26.0", interfaceIdiom: "phone" } : { Version: 36 }),
		}),
		ReanimatedModule: { installTurboModule: () => true },
		RNCAsyncStorage: asyncStorage,
		RNCDatePicker: {},
		RNCMaterialDatePicker: {},
		RNCMaterialTimePicker: {},
		RNCTimePicker: {},
		RNCNetInfo: { getCurrentState: async () => ONLINE },
		RNGestureHandlerModule: {},
		RNSVGRenderableModule: {},
		RNSVGSvgViewModule: {},
		SoundManager: {},
		SourceCode: withConstants({ scriptURL: "file:///main.jsbundle" }),
		StatusBarManager: withConstants({ HEIGHT: 47 }),
	};
	return Object.fromEntries(
		Object.entries(modules).map(([name, module]) => [name, hostObject(module)]),
	);
}

class SharedObject {
	#events = new EventEmitter();
	addListener(name: string, listener: () => void) {
		this.#events.on(name, listener);
		return { remove: () => this.#events.off(name, listener) };
	}
	removeListener = (name: string, listener: () => void) => this.#events.off(name, listener);
	removeAllListeners = (name: string) => this.#events.removeAllListeners(name);
}

/** The native half of Expo's fetch, over Node's. */
function fetchModule({ switchedOff }: Device) {
	const replies = new WeakMap<object, Response>();
	class NativeResponse extends SharedObject {
		get _rawHeaders() {
			return [...replies.get(this)!.headers];
		}
		get status() {
			return replies.get(this)!.status;
		}
		text() {
			return replies.get(this)!.text();
		}
	}
	class NativeRequest {
		#cancelled = new AbortController();
		constructor(private readonly response: NativeResponse) {}
		async start(url: string, { method, headers }: RequestInit, body: Uint8Array | null) {
			const signal = AbortSignal.any([this.#cancelled.signal, switchedOff]);
			const init = { method, headers, body: body && Buffer.from(body), signal };
			replies.set(this.response, await fetch(url, init));
		}
		cancel() {
			this.#cancelled.abort();
		}
	}
	return { NativeRequest, NativeResponse };
}

/** The `expo` global, through which Expo's packages reach their native halves. */
export function expoGlobal(device: Device) {
	const { keychain, serverUrl } = device;
	const loadedFonts: string[] = [];
	const manifest = { scheme: "guestpass", extra: { serverAddress: serverUrl } };
	const modules = {
		ExpoAsset: { downloadAsync: async (url: string) => url },
		ExpoBrightness: {},
		ExpoClipboard: {},
		ExpoCrypto: { randomUUID },
		ExpoCryptoAES: { EncryptionKey: class {}, SealedData: class {} },
		ExpoFetchModule: fetchModule(device),
		ExpoFontLoader: {
			getLoadedFonts: () => loadedFonts,
			loadAsync: async (name: string) => void loadedFonts.push(name),
		},
		ExpoGlassEffect: {},
		ExpoHaptics: {},
		ExpoKeepAwake: {},
		ExpoLinking: { getLinkingURL: () => null },
		ExpoLocalization: { getLocales: () => [{ languageTag: "en-US", languageCode: "en" }] },
		ExpoSecureStore: {
			getValueWithKeyAsync: async (key: string) => keychain.get(key) ?? null,
			setValueWithKeyAsync: async (value: string, key: string) => void keychain.set(key, value),
			deleteValueWithKeyAsync: async (key: string) => void keychain.delete(key),
		},
		ExpoSplashScreen: {},
		ExpoSystemUI: {},
	};
	const listening = { addListener: () => ({ remove() {} }) };
	return {
		EventEmitter: SharedObject,
		NativeModule: SharedObject,
		SharedObject,
		SharedRef: SharedObject,
		uuidv4: randomUUID,
		getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
		modules: {
			ExponentConstants: { manifest, executionEnvironment: "bare" },
			...Object.fromEntries(
				Object.entries(modules).map(([name, module]) => [
					name,
					hostObject({ ...listening, ...module }, async () => {}),
				]),
			),
		},
	};
}
