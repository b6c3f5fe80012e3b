import { type Guest, guestSchema } from "@guest-pass/rules";
import { readBody } from "./http";
import { request } from "./session";

const guestsSchema = guestSchema.array();

export async function fetchGuests(): Promise<Guest[]> {
	return readBody(guestsSchema, await request({ path: "/guests" }));
}

export async function deleteGuest(id: string): Promise<void> {
	await request({ method: "DELETE", path: `/guests/${encodeURIComponent(id)}` });
}
