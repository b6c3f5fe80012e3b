import type { Guest, ProblemCode } from "@guest-pass/rules";
import { randomUUID } from "expo-crypto";
import * as z from "zod";
import { create } from "zustand";
import * as api from "@/api/passes";
import { toProblem } from "@/api/problem";
import { refreshAccount } from "@/stores/session/account";
import { currentDate } from "@/stores/session/day";
import { refreshGuests } from "./guests";
import { erasedOnSignOut, savedStore } from "@/stores/persistence/saved-store";
import { receivePass, type Sent } from "@/stores/draft/sending";

/** The keys of taps whose outcome is unknown. Each is good for one day of the community. */
const useUnanswered = erasedOnSignOut(
	savedStore({
		name: "unanswered",
		schema: z.object({
			taps: z.array(z.object({ guestId: z.string(), date: z.string(), key: z.string() })),
		}),
		initial: { taps: [] },
	}),
);

interface Resending {
	guestIds: string[];
	failure: { guest: Guest; code: ProblemCode } | null;
}

export const useResending = erasedOnSignOut(
	create<Resending>(() => ({ guestIds: [], failure: null })),
);

async function claimKey(guestId: string): Promise<string> {
	const date = currentDate();
	const taps = useUnanswered.getState().taps.filter((tap) => tap.date === date);
	const unanswered = taps.find((tap) => tap.guestId === guestId);
	if (unanswered) return unanswered.key;
	const key = randomUUID();
	await useUnanswered.setState({ taps: [...taps, { guestId, date, key }] });
	return key;
}

async function explain(guest: Guest, error: unknown): Promise<"retired" | null> {
	const { code, fieldErrors } = toProblem(error);
	if ([code, ...fieldErrors.map((fault) => fault.code)].includes("pass_type_inactive")) {
		await refreshAccount().catch(() => {});
		return "retired";
	}
	if (code === "guest_changed" || code === "not_found") await refreshGuests().catch(() => {});
	useResending.setState({ failure: { guest, code } });
	return null;
}

/** Gives null if this guest's pass is already under way, or if the request failed. */
export async function sendAgain(guest: Guest): Promise<Sent | "retired" | null> {
	if (useResending.getState().guestIds.includes(guest.id)) return null;
	useResending.setState(({ guestIds }) => ({ guestIds: [...guestIds, guest.id], failure: null }));
	try {
		const key = await claimKey(guest.id);
		const sent = await receivePass(api.sendAgain(guest, key));
		useUnanswered.setState(({ taps }) => ({ taps: taps.filter((tap) => tap.key !== key) }));
		return sent;
	} catch (error) {
		return await explain(guest, error);
	} finally {
		useResending.setState(({ guestIds }) => ({
			guestIds: guestIds.filter((id) => id !== guest.id),
		}));
	}
}
