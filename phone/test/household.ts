import { buttonNames, seeScreen, tap } from "./support/app";
import { admit, makePass, makePastGuest, resident, TODAY, world } from "./support/world";

export const ROSA = "Send again to Rosa Lindqvist, ••• 0132";

export const makeRosa = () =>
	makePastGuest("Rosa Lindqvist", "dayVisitor", {
		guestMobile: "+14155550132",
		textRequested: true,
	});

/** Saves a guest who has been through the gate. */
export const makeVisitor = async (name: string) => admit(await makePass(name));

export function makeParty(size: number, more = {}) {
	const guests = Array.from({ length: size }, (_, index) => ({ guestName: `Guest ${index + 1}` }));
	return resident.post("/parties", {
		guests,
		passTypeId: world.types.dayVisitor.id,
		startDate: TODAY,
		...more,
	});
}

/** Who has a Send again button, in the order of the screen. */
export const offered = () => buttonNames(/^Send again to/).map((name) => name.slice(14));

export async function openPastGuests() {
	await tap("Past guests");
	await seeScreen("Past guests");
}
