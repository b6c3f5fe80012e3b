import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import {
	buttonNames,
	field,
	gone,
	pickDate,
	restartApp,
	openForm,
	see,
	seeScreen,
	signIn,
	signInToForm,
	tap,
	travelTo,
	type,
	UNREACHABLE,
} from "./support/app";
import { network } from "./support/network";
import { admit, makePass, makePastGuest, resident, TODAY, upcoming, world } from "./support/world";

const NAME = "Guest name";
const MOBILE = "Guest mobile (optional)";
const THREE = "1. Abe Cole - (415) 555-0134\n2. Bea Diaz\n3. Cal Eng";
const lines = () => buttonNames(/^Edit /).map((label) => label.slice(5));
const invited = async () => (await upcoming()).map(({ guestName }) => guestName);
const seeParty = () => screen.findByRole("button", { name: "Cancel all" });

describe("the list", () => {
	test("comes from pasting into a name field that keeps line breaks, and sends a party", async () => {
		await signInToForm();
		expect(field(NAME).props).toMatchObject({ multiline: true, submitBehavior: "submit" });
		type(NAME, THREE);
		type("Party name (optional)", "Birthday");
		await restartApp();
		await openForm();
		expect(lines()).toEqual(["Abe Cole, (415) 555-0134", "Bea Diaz", "Cal Eng"]);
		await tap("Send 3 passes");
		await seeParty();
		expect(await upcoming()).toMatchObject([
			{ guestName: "Abe Cole", partyName: "Birthday", textRequested: true },
			{ guestName: "Bea Diaz", textRequested: false },
			{ guestName: "Cal Eng" },
		]);
	});

	test("marks bad and repeated lines where they stand, to be corrected or removed", async () => {
		await signInToForm("Abe Cole\nBea Diaz 555-013\nabe cole\nCal Eng");
		expect(lines()).toEqual([
			"Abe Cole",
			expect.stringMatching(/^Bea Diaz, 555-013, Enter the full number/),
			"abe cole, This guest is already on the list.",
			"Cal Eng",
		]);
		await tap("Send 4 passes");
		expect(field(NAME)).toHaveDisplayValue("Bea Diaz");
		type(MOBILE, "415 555 0135");
		await tap("Remove abe cole");
		await tap("Send 3 passes");
		await seeParty();
		expect(await invited()).toEqual(["Abe Cole", "Bea Diaz", "Cal Eng"]);
	});

	test("grows by typing and from Past guests, and one guest's own note stays out of it", async () => {
		const rosa = await makePastGuest("Rosa Lindqvist");
		await resident.patch(`/guests/${rosa.guestId}`, { note: "Plate 7ABC123" });
		const theo = await makePastGuest("Theo Okafor", "contractor");
		await signInToForm("Ros");
		await tap("Fill in Rosa Lindqvist");
		await tap("Add guests");
		type(NAME, "Abe Cole");
		fireEvent(field(NAME), "submitEditing");
		await tap("Past guests");
		await seeScreen("Past guests");
		await tap(/^Theo Okafor, /);
		await tap("Send 3 passes");
		await seeParty();
		expect(await upcoming()).toMatchObject([
			{ guestId: rosa.guestId, note: null },
			{ guestName: "Abe Cole" },
			{ guestId: theo.guestId, passTypeLabel: "Day visitor" },
		]);
	});

	test("is offered for names in one line, and refuses more than a party holds", async () => {
		await signInToForm(Array.from({ length: 201 }, (_, at) => `Guest ${at}`).join("\n"));
		await see("A party holds at most 200 guests.");
		type(NAME, "Abe Cole, Bea Diaz, Cal Eng");
		await gone(/at most 200/);
		await tap("Split into 3 guests");
		expect(lines()).toEqual(["Abe Cole", "Bea Diaz", "Cal Eng"]);
	});

	test("says before sending that the daily limit leaves guests untexted", async () => {
		const guests = Array.from({ length: 199 }, (_, at) => ({
			guestName: `Guest ${at}`,
			guestMobile: `+1415556${1000 + at}`,
		}));
		const earlier = { guests, passTypeId: world.types.dayVisitor.id, startDate: TODAY };
		await resident.post("/parties", { ...earlier, textRequested: true });
		await signInToForm("Abe 415 555 0134\nBea 415 555 0135\nCal 415 555 0136");
		await see(/leaves 2 guests untexted/);
		fireEvent.press(screen.getByRole("switch"));
		await gone(/untexted/);
	});
});

describe("after a lost reply", () => {
	beforeEach(async () => {
		await signInToForm(THREE);
		network.loseReply(/^POST \/parties$/);
		network.refuse(/settle$/);
		await tap("Send 3 passes");
		await see(UNREACHABLE);
	});

	/** The connection is back, and the resident is quicker than the app's next question. */
	function retry() {
		network.restore();
		fireEvent.press(screen.getByRole("button", { name: /^Send \d passes$/ }));
	}

	test("a new date changes the party", async () => {
		await pickDate("Start date", "2027-03-13");
		retry();
		await seeParty();
		expect((await upcoming()).map(({ startDate }) => startDate)).toEqual(
			Array(3).fill("2027-03-13"),
		);
	});

	test("a guest who was removed meanwhile is not passed over in silence", async () => {
		fireEvent.press(screen.getByRole("button", { name: "Remove Cal Eng" }));
		retry();
		await see(/^The party went through/);
		await tap("Open");
		await see("Cal Eng");
	});

	test("a further guest is all that is left to add, on the party's own date", async () => {
		await pickDate("Start date", "2027-03-20");
		fireEvent.press(screen.getByRole("button", { name: "Add guests" }));
		type(NAME, "Dee Fox");
		retry();
		await see(/Only these guests are left to add/);
		await see("Day visitor · Today, Mar 10");
		await tap("Send");
		await seeParty();
		expect(await invited()).toEqual(["Abe Cole", "Bea Diaz", "Cal Eng", "Dee Fox"]);
	});
});

test("a party's screen adds guests and changes its date through the same form", async () => {
	const party = await resident.post("/parties", {
		guests: [{ guestName: "Abe Cole" }, { guestName: "Bea Diaz", guestMobile: "+14155550135" }],
		passTypeId: world.types.dayVisitor.id,
		startDate: TODAY,
	});
	await resident.patch(`/passes/${party.passes[0].id}`, { note: "Wheelchair" });
	await signIn();
	await tap(/2 guests/);
	await tap("Add guests");
	await waitFor(() => type(NAME, "Abe Cole\nBea Diaz\nCal Eng"));
	await see("This guest is already on the list.");
	await see("The party already has a guest of this name.");
	await tap("Remove Abe Cole");
	await tap("Remove Bea Diaz");
	await tap("Send");
	await seeParty();

	await tap(/^Change/);
	await seeScreen("Change party");
	await pickDate("Start date", "2027-03-13");
	await tap("Save");
	await seeParty();
	const startDate = "2027-03-13";
	expect(await upcoming()).toMatchObject([
		{ guestName: "Abe Cole", startDate, note: "Wheelchair" },
		{ guestName: "Bea Diaz", startDate },
		{ guestName: "Cal Eng", startDate },
	]);
});

test("a guest with a mobile who joins a party of names is texted", async () => {
	await signInToForm("Abe Cole\nBea Diaz");
	await tap("Send 2 passes");
	await seeParty();
	await tap(/^Abe Cole/);
	await tap("Add guests to the party");
	await waitFor(() => type(NAME, "Cal Eng"));
	type(MOBILE, "415 555 0136");
	await tap("Send");
	await waitFor(async () => expect(await world.texts()).toMatchObject([{ to: "+14155550136" }]));
});

test("Renew makes the same weeks from the day after, under one key through a failed try", async () => {
	await travelTo("2027-03-15T18:00:00Z");
	const terms = { weekdays: [1, 2, 3, 4, 5], note: "Has our key", guestMobile: "+14155550132" };
	const dates = { startDate: "2027-03-15", endDate: "2027-03-26" };
	await admit(await makePass("Nanny Jo", "houseGuest", { ...terms, ...dates }));
	await travelTo("2027-03-25T18:00:00Z");
	await signIn();
	network.refuse(/settle$/);
	network.once(/^POST \/passes$/, () => Promise.reject(new TypeError("Reset")));
	await tap(/^Renew/);
	await see(UNREACHABLE);
	await tap(/^Renew/);
	await see("Pass ready");
	expect(await upcoming()).toMatchObject([
		dates,
		{ ...terms, startDate: "2027-03-29", endDate: "2027-04-09" },
	]);
	const keys = network.named(/^POST \/passes$/).map(({ headers }) => headers["Idempotency-Key"]);
	expect(new Set(keys).size).toBe(1);
});
