import { readFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { createContext, runInContext } from "node:vm";
import { type Callback, type Device, expoGlobal, turboModules } from "./modules";
import { hostObject } from "./host-object";
import { createViews } from "./views";

export const EXPORT_FOLDER = fileURLToPath(new URL("../../phone/dist", import.meta.url));
const ROOT_TAG = 11;

const WITHOUT_WHAT_HERMES_LACKS = `
	delete Intl.PluralRules;
	delete Array.prototype.toSorted;
	delete Object.groupBy;
`;

function readBundle(platform: Device["platform"]) {
	const { fileMetadata } = JSON.parse(readFileSync(join(EXPORT_FOLDER, "metadata.json"), "utf8"));
	const path = join(EXPORT_FOLDER, fileMetadata[platform].bundle);
	return { path, code: readFileSync(path, "utf8") };
}

/** Timers that end with the phone, and report what their callbacks throw. */
function createTimers({ errors, switchedOff }: Device) {
	const timers = new Map<number, NodeJS.Timeout>();
	switchedOff.addEventListener("abort", () => timers.forEach(clearTimeout));
	const using =
		(start: (run: () => void, ms?: number) => NodeJS.Timeout) =>
		(callback: Callback, ms?: number, ...args: unknown[]) => {
			if (switchedOff.aborted) return 0;
			const timer = start(() => {
				try {
					callback(...args);
				} catch (error) {
					errors.push(String((error as Error).stack));
				}
			}, ms);
			timers.set(Number(timer), timer);
			return Number(timer);
		};
	const clear = (id: number) => clearTimeout(timers.get(id));
	return {
		setTimeout: using(setTimeout),
		setInterval: using(setInterval),
		requestAnimationFrame: (draw: Callback) => using(setTimeout)(draw, 16, performance.now()),
		clearTimeout: clear,
		clearInterval: clear,
		cancelAnimationFrame: clear,
	};
}

/**
 * Runs an exported bundle, unchanged, over stand-ins for the native side. Nothing is laid out or
 * drawn, and worklets are handed to a UI thread that never runs them.
 */
export function launchApp(device: Device) {
	const views = createViews();
	const modules = turboModules(device);
	const context = createContext({
		...createTimers(device),
		RN$Bridgeless: true,
		RN$registerCallableModule() {},
		RN$LegacyInterop_UIManager_getConstants: () => ({}),
		RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
		HermesInternal: { hasPromise: () => true, enablePromiseRejectionTracker() {} },
		TextEncoder,
		nativePerformanceNow: () => performance.now(),
		nativeLoggingHook: (message: string, level: number) => level > 2 && device.errors.push(message),
		nativeModuleProxy: modules,
		nativeFabricUIManager: views.uiManager,
		__nativeComponentRegistry__hasComponent: () => true,
		__reanimatedModuleProxy: hostObject({}),
		expo: expoGlobal(device),
	});
	// Worklets copies only plain objects of the app's own realm.
	context.__workletsModuleProxy = hostObject({}, runInContext("() => ({})", context));
	const { path, code } = readBundle(device.platform);
	runInContext(WITHOUT_WHAT_HERMES_LACKS, context);
	runInContext(code, context, { filename: path });
	context.RN$AppRegistry.runApplication("main", {
		rootTag: ROOT_TAG,
		initialProps: {},
		fabric: true,
	});
	return views;
}
