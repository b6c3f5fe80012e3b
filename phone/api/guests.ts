import { type Guest, guestSchema } from "@guest-pass/rules";
import { fetchPage, type Page } from "./pages";
import { request } from "./session";

const guestsSchema = guestSchema.array();

export async function fetchGuests(): Promise<Guest[]> {
	const guests: Guest[] = [];
	for (let query: string | null = ""; query !== null;) {
		const page: Page<Guest> = await fetchPage(guestsSchema, "/guests", query);
		guests.push(...page.items);
		query = page.next;
	}
	return guests;
}

export async function deleteGuest(id: string): Promise<void> {
	await request({ method: "DELETE", path: `/guests/${encodeURIComponent(id)}` });
}
