import type { Guest, ProblemCode } from "@guest-pass/rules";
import { create } from "zustand";
import { deleteGuest } from "@/api/guests";
import { toProblem } from "@/api/problem";
import { erasedOnSignOut } from "@/stores/persistence/saved-store";

const UNDO_MS = 5000;

interface Deletions {
	/** Deleted on screen, while Undo is still offered. */
	undoable: Guest[];
	/** Sent to the server. An id never comes back, so these stay hidden from any late list too. */
	goneIds: string[];
	failure: { guest: Guest; code: ProblemCode } | null;
	/** Settles when every deletion sent so far has its answer. */
	answered: Promise<unknown>;
}

export const useDeletions = erasedOnSignOut(
	create<Deletions>(() => ({
		undoable: [],
		goneIds: [],
		failure: null,
		answered: Promise.resolve(),
	})),
);

function withdraw(guest: Guest): Guest[] {
	return useDeletions.getState().undoable.filter((other) => other !== guest);
}

async function tellServer(guest: Guest): Promise<void> {
	try {
		await deleteGuest(guest.id);
	} catch (error) {
		const { code } = toProblem(error);
		if (code === "not_found") return;
		useDeletions.setState(({ goneIds }) => ({
			goneIds: goneIds.filter((id) => id !== guest.id),
			failure: { guest, code },
		}));
	}
}

function send(guest: Guest): void {
	// After Undo or signing out, the timer finds its guest gone from here.
	if (!useDeletions.getState().undoable.includes(guest)) return;
	useDeletions.setState(({ goneIds, answered }) => ({
		undoable: withdraw(guest),
		goneIds: [...goneIds, guest.id],
		answered: Promise.all([answered, tellServer(guest)]),
	}));
}

export function deleteGuestSoon(guest: Guest): void {
	// A copy, so that the timer of an undone deletion cannot send a later one early.
	const deletion = { ...guest };
	useDeletions.setState(({ undoable }) => ({ undoable: [...undoable, deletion], failure: null }));
	setTimeout(() => send(deletion), UNDO_MS);
}

export function undoDeletion(guest: Guest): void {
	useDeletions.setState({ undoable: withdraw(guest) });
}

/** A new pass must come after these, or it could be saved to a guest who is about to go. */
export async function finishDeletions(): Promise<void> {
	useDeletions.getState().undoable.forEach(send);
	await useDeletions.getState().answered;
}
