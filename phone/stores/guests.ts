import { type Guest, guestSchema } from "@guest-pass/rules";
import * as z from "zod";
import { fetchGuests } from "@/api/guests";
import { personal, savedStore } from "./kinds";
import { keepingLatest } from "./latest";

/** Last invited first. Null until they have been fetched once. */
export const useGuestBook = personal(
	savedStore({
		name: "guests",
		schema: z.object({ guests: z.array(guestSchema).nullable() }),
		initial: { guests: null },
	}),
);

export const refreshGuests = keepingLatest(fetchGuests, (guests: Guest[]) =>
	useGuestBook.setState({ guests }),
);
