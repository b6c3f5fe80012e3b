import { type CalendarDate, isUpcoming, noticeOn, type Pass, passSchema } from "@guest-pass/rules";
import * as z from "zod";
import * as api from "@/api/passes";
import { toProblem } from "@/api/problem";
import { useDay } from "@/stores/session/day";
import { erasedOnSignOut, savedStore } from "@/stores/persistence/saved-store";

function belongsOnHome(pass: Pass, today: CalendarDate): boolean {
	return isUpcoming(pass, today) || noticeOn(pass, today) !== null;
}

/**
 * Every pass seen since launch, each at its highest version. Ended ones stay in memory, so that a
 * late reply cannot revive them. Only those on Home are saved.
 */
export const usePassStore = erasedOnSignOut(
	savedStore({
		name: "passes",
		schema: z.object({ passes: z.array(passSchema) }),
		initial: { passes: [] },
		select: ({ passes }) => ({
			passes: passes.filter((pass) => belongsOnHome(pass, useDay.getState().today)),
		}),
	}),
);

const FIELDS = passSchema.keyof().options;

function differ(one: Pass, other: Pass): boolean {
	return FIELDS.some((field) => one[field] !== other[field]);
}

export function keepPasses(incoming: readonly Pass[]): void {
	const byId = new Map(usePassStore.getState().passes.map((pass) => [pass.id, pass]));
	const changed = incoming.filter((pass) => {
		const known = byId.get(pass.id);
		return !known || (pass.version >= known.version && differ(pass, known));
	});
	if (changed.length === 0) return;
	for (const pass of changed) byId.set(pass.id, pass);
	usePassStore.setState({ passes: [...byId.values()] });
}

export function usePass(id: string): Pass | undefined {
	return usePassStore(({ passes }) => passes.find((pass) => pass.id === id));
}

/** Soonest first. */
export function upcomingPasses(passes: readonly Pass[], today: CalendarDate): Pass[] {
	const rank = (pass: Pass): string => pass.startDate + pass.createdAt + pass.id;
	return passes
		.filter((pass) => isUpcoming(pass, today))
		.sort((one, other) => (rank(one) < rank(other) ? -1 : 1));
}

export async function refreshPass(id: string): Promise<void> {
	try {
		keepPasses([await api.fetchPass(id)]);
	} catch (error) {
		if (toProblem(error).code !== "not_found") throw error;
		usePassStore.setState(({ passes }) => ({ passes: passes.filter((pass) => pass.id !== id) }));
	}
}

/**
 * Takes in the server's list for Home. A pass that is missing from it may have ended, or may be
 * newer than the list, so the server is asked which.
 */
export async function keepHomeList(listed: readonly Pass[]): Promise<void> {
	keepPasses(listed);
	const listedIds = new Set(listed.map(({ id }) => id));
	const missing = usePassStore
		.getState()
		.passes.filter(
			(pass) => !listedIds.has(pass.id) && belongsOnHome(pass, useDay.getState().today),
		);
	await Promise.all(missing.map(({ id }) => refreshPass(id)));
}

export async function cancelPass(id: string): Promise<void> {
	keepPasses([await api.cancelPass(id)]);
}

export async function textPass(id: string): Promise<void> {
	keepPasses([await api.textPass(id)]);
}

/** Loads one page of all passes, newest first, and gives their ids. */
export async function loadPassPage(query: string): Promise<{ ids: string[]; next: string | null }> {
	const { items, next } = await api.fetchPassPage(query);
	keepPasses(items);
	return { ids: items.map(({ id }) => id), next };
}
