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

interface Saving<State> {
	name: string;
	schema: z.ZodType<State>;
	initial: State;
	/** What of the state is worth saving. By default, all of it. */
	select?(state: State): State;
}

/** State that outlasts a restart. A saved copy that fails its schema is dropped. */
export function savedStore<State>({ name, schema, initial, select }: Saving<State>): Store<State> {
	const store = create<State>()(
		persist(() => initial, {
			name: `guest-pass.${name}`,
			version: 1,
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
export function personal<State>(store: Store<State>): Store<State> {
	erasers.push(() => store.setState(store.getInitialState(), true));
	return store;
}

export async function loadSavedStores(): Promise<void> {
	await Promise.all(loaders.map((load) => load()));
}

export async function erasePersonalStores(): Promise<void> {
	await Promise.all(erasers.map((erase) => erase()));
}
