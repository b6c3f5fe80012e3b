import type { PassType } from "@guest-pass/rules";
import * as z from "zod";
import { useGuestStore } from "@/stores/guests/guests";
import { erasedOnSignOut, savedStore } from "@/stores/persistence/saved-store";
import { useAccount } from "@/stores/session/account";

/** The types sent from this phone, latest first. */
const useTypeHistory = erasedOnSignOut(
	savedStore({
		name: "type-history",
		schema: z.object({ ids: z.array(z.string()) }),
		initial: { ids: [] },
	}),
);

export function rememberType(id: string): void {
	useTypeHistory.setState(({ ids }) => ({ ids: [...new Set([id, ...ids])] }));
}

/** A blank form is for someone who comes today: the last one-day type used that needs no approval. */
export function usualType(): PassType | undefined {
	const { passTypes } = useAccount.getState();
	const instant = passTypes.filter((type) => !type.requiresApproval);
	const plain = instant.filter((type) => !type.multiDay);
	const isPlain = (id: string | null): boolean => plain.some((type) => type.id === id);
	const lastId =
		useTypeHistory.getState().ids.find(isPlain) ??
		useGuestStore.getState().guests?.find((guest) => isPlain(guest.lastPassTypeId))?.lastPassTypeId;
	return plain.find((type) => type.id === lastId) ?? plain[0] ?? instant[0] ?? passTypes[0];
}
