import { expect, onTestFinished, vi } from "vitest";
import { startStandIn } from "./stand-in";

export const TODAY = "2027-03-10";
/** Ten in the morning in the community. */
export const MORNING = "2027-03-10T18:00:00Z";
export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;

/** A server of its own for one test, with a community and a resident. */
export async function openWorld(options: Parameters<typeof startStandIn>[0] = {}) {
	const server = await startStandIn({ now: MORNING, ...options });
	onTestFinished(() => server.stop());
	const community = await server.addCommunity();
	const resident = await community.addResident();
	const { office, types } = community;

	const dayPass = (fields = {}) => ({
		guestName: "Dana Ruiz",
		passTypeId: types.dayVisitor.id,
		startDate: TODAY,
		...fields,
	});
	const stay = (fields = {}) =>
		dayPass({ passTypeId: types.houseGuest.id, endDate: "2027-03-12", ...fields });
	const job = (fields = {}) =>
		stay({ guestName: "Harbor Roofing", passTypeId: types.contractor.id, ...fields });
	const send = (request = dayPass()) => resident.post("/passes", request);
	const read = (pass) => resident.get(`/passes/${pass.id}`);
	const act = (pass, action, body?) =>
		office.send("POST", `/staff/passes/${pass.id}/${action}`, body);

	return { ...server, community, resident, office, types, dayPass, stay, job, send, read, act };
}

export const TEXTED = { guestMobile: "+15551234567", textRequested: true };

export function keyed(key: string) {
	return { "idempotency-key": key };
}

export function refusal(status: number, code: string) {
	return { status, body: { status, code, detail: expect.any(String) } };
}

export function times<T>(count: number, make: (index: number) => Promise<T>) {
	return Promise.all(Array.from({ length: count }, (_, index) => make(index)));
}

export function eventually<T>(check: () => T | Promise<T>) {
	return vi.waitFor(check, { timeout: 15_000, interval: 20 });
}
