import { type CalendarDate, isUpcoming, statusOn } from "@guest-pass/rules";
import isEqual from "fast-deep-equal";
import * as z from "zod";
import { create } from "zustand";
import { unlessNotFound } from "@/api/missing";
import * as api from "@/api/passes";
import { type Party, type Pass, passesReply } from "@/api/replies";
import { erasedOnSignOut, savedStore } from "@/stores/persistence/saved-store";
import { useDay } from "@/stores/session/day";
import { groupBy } from "./grouping";
import { currentNews } from "./notices";
import { bySoonestStart, isExpected } from "./schedule";

const schema = z.object({
	passes: passesReply,
	/** The passes that the server's latest list for Home held. */
	listedIds: z.array(z.string()),
});
type Passes = z.infer<typeof schema>;

/** The passes that Home shows or tells of, as far as this phone knows. */
function passesOnHome({ passes, listedIds }: Passes): Pass[] {
	const { today } = useDay.getState();
	return passes.filter(
		(pass) => isExpected(pass, today, listedIds) || (!pass.dismissed && currentNews(pass, today)),
	);
}

/**
 * Every pass seen since launch, each at its highest version. Ended ones stay in memory, so that a
 * late reply cannot revive them. Only those for Home are saved.
 */
export const usePassStore = erasedOnSignOut(
	savedStore({
		name: "passes",
		schema,
		initial: { passes: [], listedIds: [] },
		migrations: [(saved) => ({ ...saved, listedIds: [] })],
		select(state) {
			const ids = new Set([...state.listedIds, ...passesOnHome(state).map(({ id }) => id)]);
			return { ...state, passes: state.passes.filter(({ id }) => ids.has(id)) };
		},
	}),
);

/** Renaming a pass type changes its passes, but not their versions. */
function supersedes(pass: Pass, known: Pass | undefined): boolean {
	if (pass.version !== known?.version) return !known || pass.version > known.version;
	return !isEqual(pass, known);
}

export function keepPasses(incoming: readonly Pass[]): void {
	const byId = new Map(usePassStore.getState().passes.map((pass) => [pass.id, pass]));
	const changed = incoming.filter((pass) => supersedes(pass, byId.get(pass.id)));
	if (changed.length === 0) return;
	for (const pass of changed) byId.set(pass.id, pass);
	usePassStore.setState({ passes: [...byId.values()] });
}

function forgetPasses(isGone: (pass: Pass) => boolean): void {
	const { passes } = usePassStore.getState();
	if (passes.some(isGone))
		usePassStore.setState({ passes: passes.filter((pass) => !isGone(pass)) });
}

export function usePass(id: string): Pass | undefined {
	return usePassStore(({ passes }) => passes.find((pass) => pass.id === id));
}

export function upcomingPasses(passes: readonly Pass[], today: CalendarDate): Pass[] {
	return passes.filter((pass) => isUpcoming(pass, today)).sort(bySoonestStart);
}

/** Once a request's dates have passed, only the server knows whether the office answered in time. */
export function shownStatus(pass: Pass, today: CalendarDate): Pass["status"] {
	return pass.status === "pending" && pass.endDate < today ? "unknown" : statusOn(pass, today);
}

export async function refreshPass(id: string): Promise<void> {
	const pass = await unlessNotFound(api.fetchPass(id));
	if (pass) keepPasses([pass]);
	else forgetPasses((known) => known.id === id);
}

/** Each party as the server last gave it whole. */
export const useFetchedParties = erasedOnSignOut(
	create<Partial<Record<string, Party>>>(() => ({})),
);

export async function refreshParty(id: string): Promise<void> {
	const party = await unlessNotFound(api.fetchParty(id));
	if (party) keepPasses(party.passes);
	else forgetPasses((known) => known.partyId === id);
	useFetchedParties.setState({ [id]: party ?? undefined });
}

/** The party as last fetched, unless any of its passes has changed or joined it since. */
export function unchangedParty(id: string): Party | undefined {
	const party = useFetchedParties.getState()[id];
	const versions = new Map(party?.passes.map((pass) => [pass.id, pass.version]));
	const isSame = (pass: Pass): boolean =>
		pass.partyId !== id || pass.version === versions.get(pass.id);
	return usePassStore.getState().passes.every(isSame) ? party : undefined;
}

/**
 * Takes in the server's list for Home. A pass that is missing from it may have ended, or may be
 * newer than the list, so the server is asked which: once for a party, however large.
 */
export async function keepHomeList(listed: readonly Pass[]): Promise<void> {
	keepPasses(listed);
	const listedIds = new Set(listed.map(({ id }) => id));
	const state = usePassStore.getState();
	const missing = passesOnHome(state).filter(({ id }) => !listedIds.has(id));
	if (!isEqual(state.listedIds, [...listedIds]))
		usePassStore.setState({ listedIds: [...listedIds] });

	const groups = [...groupBy(missing, (pass) => pass.partyId ?? pass.id).values()];
	await Promise.all(
		groups.map(([{ id, partyId }]) => (partyId ? refreshParty(partyId) : refreshPass(id))),
	);
}

/** A page can end within a party, so the parties of its ended passes are fetched whole. */
export async function loadPassPage(query: string): Promise<api.PassPage> {
	const page = await api.fetchPassPage(query);
	const { today } = useDay.getState();
	const partyIds = page.passes.flatMap((pass) =>
		isUpcoming(pass, today) ? [] : (pass.partyId ?? []),
	);
	await Promise.all([...new Set(partyIds)].filter((id) => !unchangedParty(id)).map(refreshParty));
	keepPasses(page.passes);
	return page;
}
