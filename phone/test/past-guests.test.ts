import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { makeRosa, offered, openPastGuests } from "./household";
import {
	buttonNames,
	chooseType,
	closeApp,
	field,
	gone,
	inTime,
	openApp,
	openForm,
	pickDate,
	restartApp,
	savedState,
	see,
	seeScreen,
	signIn,
	signInToForm,
	synced,
	tap,
	type,
	UNREACHABLE,
} from "./support/app";
import { network } from "./support/network";
import { phone } from "./support/phone";
import { admit, makePass, makePastGuest, resident, upcoming, world } from "./support/world";

const MINUTE_MS = 60_000;
const MOBILE = "Guest mobile (optional)";
const NOTE = "Standing note (optional)";

const savedGuests = (): Promise<any[]> => resident.get("/guests");
const flip = (name: string) => fireEvent.press(screen.getByRole("switch", { name }));

async function signInToEditing() {
	await signIn();
	await openPastGuests();
	await tap("Edit");
}

describe("the list", () => {
	test("starts empty", async () => {
		await signInToForm();
		await openPastGuests();
		await see("Guests you invite will appear here.");
	});

	test("shows visits and masked mobiles, and tells namesakes apart", async () => {
		await makePastGuest("María García", "dayVisitor", { guestMobile: "+14155550101" });
		await makePastGuest("María García", "dayVisitor", { guestMobile: "+12125550101" });
		await admit(await makePass("Dana Ruiz", "dayVisitor", { guestMobile: "+15551234567" }));
		await signIn();
		await openPastGuests();
		await see("••• 4567 · Last visit Mar 11");
		await see("+1 415 555 0101 · No visits yet");

		type("Search", "GARCIA");
		expect(offered()).toEqual(["María García, +1 212 555 0101", "María García, +1 415 555 0101"]);
		type("Search", "%");
		await see("No guest matches “%”.");
	});

	test("is searched by words in any order, past punctuation, and by mobile", async () => {
		for (const name of ["María García-López", "Pat O’Brien", "Lee St. John"])
			await makePastGuest(name);
		await makeRosa();
		await signIn();
		await openPastGuests();
		for (const [typed, found] of Object.entries({
			"garcia maria": "María García-López",
			"garcia lopez": "María García-López",
			obrien: "Pat O’Brien",
			"st john": "Lee St. John",
			"(415) 555-01": "Rosa Lindqvist, ••• 0132",
			"rosa 0132": "Rosa Lindqvist, ••• 0132",
		})) {
			type("Search", typed);
			expect([typed, ...offered()]).toEqual([typed, found]);
		}
	});

	test("only picks for a form that has its own date", async () => {
		await makePastGuest("Theo Okafor");
		await signInToForm();
		await pickDate("Start date", "2027-03-13");
		await openPastGuests();
		expect(offered()).toEqual([]);
		await tap(/^Theo Okafor, /);
		await seeScreen("New pass");
		expect(field("Guest name")).toHaveDisplayValue("Theo Okafor");
	});

	test("shows the status of a pass for today, which opens it", async () => {
		await makePass("Harbor Roofing", "contractor");
		await makePass("Dana Ruiz");
		await makePass("Tomorrow's", "dayVisitor", { startDate: "2027-03-11" });
		await signIn();
		await openPastGuests();
		expect(buttonNames(/^Pass for today/)).toEqual([
			"Pass for today for Dana Ruiz: Ready",
			"Pass for today for Harbor Roofing: Awaiting approval",
		]);
		await tap(/^Pass for today for Dana/);
		await seeScreen("Dana Ruiz");
		expect(await upcoming()).toHaveLength(3);
	});
});

describe("deleting", () => {
	test("a swipe deletes once the time for Undo is over, and leaves the guest's passes", async () => {
		await makePass("Dana Ruiz");
		await signIn();
		await openPastGuests();
		const swipe = () => act(() => screen.UNSAFE_getByType(Swipeable).props.onSwipeableOpen());
		swipe();
		expect(offered()).toEqual([]);
		await tap("Undo deleting Dana Ruiz");
		phone.elapse(MINUTE_MS);
		await waitFor(() => expect(offered()).toEqual(["Dana Ruiz"]));
		expect(network.named(/^DELETE/)).toEqual([]);

		swipe();
		await inTime(async () => expect(await savedGuests()).toEqual([]));
		await gone("Deleted Dana Ruiz");
		expect(await upcoming()).toHaveLength(1);
	});

	test("a swipe among search results deletes that guest, and the next row works", async () => {
		for (const name of ["Mara One", "Mara Two", "Theo Okafor"]) await makePastGuest(name);
		await signIn();
		await openPastGuests();
		type("Search", "mara");
		const { props } = screen.UNSAFE_getAllByType(Swipeable)[0]!;
		act(() => props.onSwipeableOpenStartDrag());
		act(() => props.onSwipeableOpen());
		await see("Deleted Mara Two");
		await tap("Send again to Mara One");
		await seeScreen("Mara One");
	});

	test("leaves nothing of the guest to show at the next launch", async () => {
		await makeRosa();
		await makePastGuest("Theo Okafor");
		await signInToEditing();
		network.refuse(/^GET \/guests/);
		await tap(/^Delete Rosa/);
		await inTime(async () => expect(JSON.stringify(await savedState())).not.toContain("Rosa"));
		phone.setOnline(false);
		await restartApp();
		await waitFor(() => expect(offered()).toEqual(["Theo Okafor"]));
	});

	test("holds when the app closes during Undo, also while the server is away", async () => {
		await makeRosa();
		await makePastGuest("Theo Okafor");
		await signInToEditing();
		await tap(/^Delete Rosa/);
		await closeApp();
		network.refuse(/^DELETE/);
		await openApp();
		await synced();
		await waitFor(() => expect(offered()).toEqual(["Theo Okafor"]));
		network.restore();
		await inTime(async () => expect(await savedGuests()).toMatchObject([{ name: "Theo Okafor" }]));
	});

	test("holds when the resident signs out during Undo", async () => {
		await makeRosa();
		await signInToEditing();
		await tap(/^Delete Rosa/);
		await tap("Back");
		await tap("Settings");
		await tap("Sign out");
		await seeScreen("Guest Pass");
		expect(await savedGuests()).toEqual([]);
	});

	test("two namesakes get Undo bars that tell them apart", async () => {
		await makePastGuest("Maria Garcia", "dayVisitor", { guestMobile: "+14155550101" });
		await makePastGuest("Maria Garcia", "dayVisitor", { guestMobile: "+14155550102" });
		await signInToEditing();
		await tap("Delete Maria Garcia, ••• 0101");
		await tap("Delete Maria Garcia, ••• 0102");
		await see("Deleted Maria Garcia, ••• 0101");
		await tap("Undo deleting Maria Garcia, ••• 0102");
		await inTime(async () =>
			expect(await savedGuests()).toMatchObject([{ mobile: "+14155550102" }]),
		);
	});

	test("so do two namesakes without a mobile", async () => {
		await makePastGuest("Maria Garcia");
		const { guestId } = await makePastGuest("Maria G", "contractor");
		await resident.patch(`/guests/${guestId}`, { name: "Maria Garcia" });
		await signInToEditing();
		fireEvent.press(screen.getAllByRole("button", { name: "Delete Maria Garcia" })[0]!);
		await tap("Delete Maria Garcia");
		await see("Deleted Maria Garcia (No visits yet · Day visitor)");
		await tap("Undo deleting Maria Garcia (No visits yet · Contractor · needs approval)");
		await inTime(async () => expect(await savedGuests()).toMatchObject([{ id: guestId }]));
	});

	test("a guest invited again during Undo is saved afresh", async () => {
		const { guestId } = await makeRosa();
		await signInToEditing();
		await tap(/^Delete Rosa/);
		await tap("Back");
		await openForm("Rosa Lindqvist");
		await tap("Send");
		await see("Pass ready");
		phone.elapse(MINUTE_MS);
		const guests = await savedGuests();
		expect(guests).toMatchObject([{ name: "Rosa Lindqvist", mobile: null }]);
		expect(guests[0].id).not.toBe(guestId);
	});
});

describe("editing", () => {
	let rosaId: string;
	beforeEach(async () => {
		rosaId = (await makeRosa()).guestId;
	});

	async function openEditor() {
		await signInToEditing();
		await tap("Edit Rosa Lindqvist, ••• 0132");
		await seeScreen("Edit guest");
	}

	test("changes what Send again does, and leaves earlier passes alone", async () => {
		await openEditor();
		type("Guest name", "Rosa Berg");
		type(MOBILE, "(415) 555-0199");
		flip("Text passes to guest");
		await chooseType("contractor");
		type(NOTE, "Plate 7ABC123");
		await tap("Save");
		await see("Note: Plate 7ABC123");
		await tap("Done");
		await tap("Send again to Rosa Berg, ••• 0199");
		await see("Sent for approval");
		expect(await resident.get("/passes")).toMatchObject([
			{
				guestId: rosaId,
				guestName: "Rosa Berg",
				guestMobile: "+14155550199",
				textRequested: false,
				passTypeId: world.types.contractor.id,
				note: "Plate 7ABC123",
			},
			{ guestName: "Rosa Lindqvist", guestMobile: "+14155550132", note: null },
		]);
	});

	test("removes the mobile, and keeps what another phone changed meanwhile", async () => {
		await openEditor();
		type(MOBILE, "");
		await resident.patch(`/guests/${rosaId}`, { note: "Blue van" });
		await tap("Save");
		await seeScreen("Past guests");
		expect(await savedGuests()).toMatchObject([
			{ mobile: null, lastTextRequested: false, note: "Blue van" },
		]);
	});

	test.each([
		{ removes: false, left: ["Rosa L", "Rosa Lindqvist"] },
		{ removes: true, left: ["Rosa Lindqvist"] },
	])("names a guest on the same mobile, and offers to remove them: %o", async (choice) => {
		await makePastGuest("Rosa L", "dayVisitor", { guestMobile: "+14155550199" });
		await openEditor();
		type(MOBILE, "415 555 0199");
		await see("Rosa L is saved with this number too.");
		if (choice.removes) flip("Remove the duplicate");
		await tap("Save");
		await seeScreen("Past guests");
		expect(buttonNames(/^Undo/)).toHaveLength(Number(choice.removes));
		await inTime(async () =>
			expect(await savedGuests()).toMatchObject(
				choice.left.map((name) => ({ name, mobile: "+14155550199" })),
			),
		);
	});

	test("keeps what was typed through bad input and a failure", async () => {
		await openEditor();
		type("Guest name", "Rosa Berg");
		type(MOBILE, "555");
		await tap("Save");
		expect(field(MOBILE).props["aria-invalid"]).toBe(true);
		expect(network.named(/^PATCH/)).toEqual([]);

		type(MOBILE, "415 555 0199");
		network.loseReply(/^PATCH/);
		await tap("Save");
		await see(UNREACHABLE);
		expect(field("Guest name")).toHaveDisplayValue("Rosa Berg");
		await tap("Save");
		await see("••• 0199 · No visits yet");
	});

	test("says so when the guest is deleted on another phone", async () => {
		await openEditor();
		await resident.delete(`/guests/${rosaId}`);
		await see("This guest is no longer saved.");
	});
});
