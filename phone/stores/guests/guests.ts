import { type Guest, guestSchema } from "@guest-pass/rules";
import * as z from "zod";
import { fetchGuests } from "@/api/guests";
import { erasedOnSignOut, savedStore } from "@/stores/persistence/saved-store";
import { latestOnly } from "@/stores/persistence/latest-only";

/** Last invited first. Null until they have been fetched once. */
export const useGuestStore = erasedOnSignOut(
	savedStore({
		name: "guests",
		schema: z.object({ guests: z.array(guestSchema).nullable() }),
		initial: { guests: null },
	}),
);

export const refreshGuests = latestOnly(fetchGuests, (guests: Guest[]) =>
	useGuestStore.setState({ guests }),
);
