import type { Household } from "./household";

/** A lived-in home: regulars to send again, and passes that are ready and awaiting approval. */
export async function furnish(household: Household) {
	const rosa = { guestMobile: "+14155550132", textRequested: true };
	await household.addPastGuest("Theo Okafor", { type: "contractor" });
	await household.addPastGuest("Theo Okafor", { type: "contractor" });
	await household.addPastGuest("Mateo Silva");
	await household.addPastGuest("Mateo Silva");
	for (let visit = 0; visit < 3; visit++) await household.addPastGuest("Rosa Lindqvist", rosa);

	await household.invite("Priya Nair", {
		type: "houseGuest",
		startDate: "2027-03-20",
		endDate: "2027-03-23",
		note: "Bringing a dog",
	});
	await household.invite("Harbor Roofing", {
		type: "contractor",
		startDate: "2027-03-12",
		endDate: "2027-03-19",
		guestMobile: "+14155550177",
		textRequested: true,
	});
	await household.invite("Dana Ruiz", { guestMobile: "+15551234567", textRequested: true });
}
