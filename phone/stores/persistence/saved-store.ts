import AsyncStorage from "@react-native-async-storage/async-storage";
import type * as z from "zod";
import { create, type StoreApi, type UseBoundStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

type Store<State> = UseBoundStore<StoreApi<State>>;

const loaders: (() => unknown)[] = [];
const importers: (() => unknown)[] = [];
const erasers: (() => unknown)[] = [];

// Screens work on without storage, as on a full disk. What must be on disk goes through `save`.
const storage = {
	getItem: (name: string) => AsyncStorage.getItem(name).catch(() => null),
	setItem: (name: string, value: string) =>
		AsyncStorage.setItem(name, value).then(
			() => true,
			() => false,
		),
	removeItem: (name: string) => AsyncStorage.removeItem(name).catch(() => {}),
};

const storageKey = (name: string): string => `guest-pass.${name}`;

/** Takes a store's saved state from one version to the next. */
export type Migration = (saved: Record<string, unknown>) => Record<string, unknown>;

interface Options<State> {
	name: string;
	schema: z.ZodType<State>;
	initial: State;
	/** The first takes version 1 to 2. Once released, only ever add to the end. */
	migrations?: Migration[];
	/** What of the state is worth saving. By default, all of it. */
	select?(state: State): State;
}

/** State that outlasts a restart. A saved copy is migrated, and dropped only if it is damaged. */
export function savedStore<State>(options: Options<State>): Store<State> {
	const { name, schema, initial, migrations = [], select } = options;
	const store = create<State>()(
		persist(() => initial, {
			name: storageKey(name),
			version: migrations.length + 1,
			migrate: (saved, version) =>
				migrations
					.slice(version - 1)
					.reduce((state, migrate) => migrate(state), saved as Record<string, unknown>) as State,
			storage: createJSONStorage<State>(() => storage),
			skipHydration: true,
			partialize: select ?? ((state) => state),
			merge: (saved) => schema.safeParse(saved).data ?? initial,
		}),
	);
	loaders.push(store.persist.rehydrate);
	return store;
}

/** Changes a saved store at once, and then says whether the change reached the disk. */
export async function save<State>(
	store: StoreApi<State>,
	changes: Partial<State>,
): Promise<boolean> {
	// zustand's persist middleware returns the result of the storage's write.
	const written: unknown = await store.setState(changes);
	return written === true;
}

/**
 * Hands over what an earlier release saved in a store that no longer exists, once the current
 * stores have loaded. The old copy is removed when `adopt` says that it has been saved anew.
 */
export function retiredStore<State>(options: {
	name: string;
	schema: z.ZodType<State>;
	adopt(state: State): Promise<boolean>;
}): void {
	const { name, schema, adopt } = options;
	const json = createJSONStorage<unknown>(() => storage)!;
	importers.push(async () => {
		const saved = await Promise.resolve(json.getItem(storageKey(name))).catch(() => null);
		if (!saved) return;
		const { data } = schema.safeParse(saved.state);
		if (data === undefined || (await adopt(data))) await storage.removeItem(storageKey(name));
	});
	erasers.push(() => storage.removeItem(storageKey(name)));
}

/** Marks a store as the signed-in resident's, so that signing out erases all but its `remainder`. */
export function erasedOnSignOut<State>(
	store: Store<State>,
	remainder: (state: State) => State = store.getInitialState,
): Store<State> {
	erasers.push(() => store.setState(remainder(store.getState()), true));
	return store;
}

export async function loadSavedStores(): Promise<void> {
	await Promise.all(loaders.map((load) => load()));
	for (const importOld of importers) await importOld();
}

export async function eraseResidentStores(): Promise<void> {
	await Promise.all(erasers.map((erase) => erase()));
}
