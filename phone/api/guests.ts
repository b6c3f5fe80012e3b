import { type Guest, type GuestEdit, guestSchema } from "@guest-pass/rules";
import { readBody, readList } from "./http";
import { request } from "./session";

function pathOf(id: string): string {
	return `/guests/${encodeURIComponent(id)}`;
}

export async function fetchGuests(known: readonly Guest[]): Promise<Guest[]> {
	return readList(guestSchema, await request({ path: "/guests" }), known);
}

export async function editGuest(id: string, body: GuestEdit): Promise<Guest> {
	return readBody(guestSchema, await request({ method: "PATCH", path: pathOf(id), body }));
}

export async function deleteGuest(id: string): Promise<void> {
	await request({ method: "DELETE", path: pathOf(id) });
}
