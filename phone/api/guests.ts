import { type Guest, type GuestEdit, guestSchema } from "@guest-pass/rules";
import { readBody } from "./http";
import { request } from "./session";

const guestsSchema = guestSchema.array();

function pathOf(id: string): string {
	return `/guests/${encodeURIComponent(id)}`;
}

export async function fetchGuests(): Promise<Guest[]> {
	return readBody(guestsSchema, await request({ path: "/guests" }));
}

export async function editGuest(id: string, body: GuestEdit): Promise<Guest> {
	return readBody(guestSchema, await request({ method: "PATCH", path: pathOf(id), body }));
}

export async function deleteGuest(id: string): Promise<void> {
	await request({ method: "DELETE", path: pathOf(id) });
}
