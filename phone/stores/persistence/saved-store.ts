import AsyncStorage from "@react-native-async-storage/async-storage";
import type * as z from "zod";
import { create, type StoreApi, type UseBoundStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** A saved store's `setState` returns a promise, which settles once the state is on disk. */
type Store<State> = UseBoundStore<StoreApi<State>>;

const loaders: (() => unknown)[] = [];
const erasers: (() => unknown)[] = [];

// The app works on without storage, as on a full disk or in a browser that forbids it.
const storage = {
	getItem: (name: string) => AsyncStorage.getItem(name).catch(() => null),
	setItem: (name: string, value: string) => AsyncStorage.setItem(name, value).catch(() => {}),
	removeItem: (name: string) => AsyncStorage.removeItem(name).catch(() => {}),
};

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
			name: `guest-pass.${name}`,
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

/** Marks a store as the signed-in resident's, so that signing out erases it. */
export function erasedOnSignOut<State>(store: Store<State>): Store<State> {
	erasers.push(() => store.setState(store.getInitialState(), true));
	return store;
}

export async function loadSavedStores(): Promise<void> {
	await Promise.all(loaders.map((load) => load()));
}

export async function eraseResidentStores(): Promise<void> {
	await Promise.all(erasers.map((erase) => erase()));
}
