import { screen, waitFor } from "@testing-library/react-native";
import { makeParty, makeRosa, openPastGuests } from "./household";
import {
	buttonNames,
	field,
	inTime,
	pickDate,
	picked,
	see,
	seeScreen,
	signIn,
	submitSignIn,
	synced,
	tap,
	type,
	UNREACHABLE,
} from "./support/app";
import { network } from "./support/network";
import { makePass, resident, upcoming } from "./support/world";

const NAME = "Guest name";
const NOTE = "Note (optional)";
const KEPT = "Your earlier edits are still here.";

async function open(button: string, title: string) {
	await tap(button);
	await seeScreen(title);
}

async function backTo(title: string) {
	await open("Back", title);
}

describe("Change pass", () => {
	const openChange = () => open("Change", "Change pass");
	let id: string;
	beforeEach(async () => {
		({ id } = await makePass("Dana Riuz"));
		await signIn();
		await tap(/^Dana Riuz, /);
		await openChange();
	});

	test("opens as it was left, on the pass as it now stands, and afresh once saved", async () => {
		type(NAME, "Dana Ruiz");
		await backTo("Dana Riuz");
		await resident.patch(`/passes/${id}`, { note: "Blue van" });
		await see("Note: Blue van");
		await openChange();
		await see(KEPT);
		expect(field(NAME)).toHaveDisplayValue("Dana Ruiz");
		expect(field(NOTE)).toHaveDisplayValue("Blue van");
		await open("Save", "Dana Ruiz");
		expect(await upcoming()).toMatchObject([{ guestName: "Dana Ruiz", note: "Blue van" }]);

		await resident.patch(`/passes/${id}`, { guestName: "Dana Berg" });
		await seeScreen("Dana Berg");
		await openChange();
		expect(field(NAME)).toHaveDisplayValue("Dana Berg");
		expect(screen.queryByText(KEPT)).toBeNull();
	});

	test("lets its edits be discarded, and takes no change from elsewhere for one", async () => {
		type(NOTE, "Side gate");
		await backTo("Dana Riuz");
		await openChange();
		await tap("Discard");
		expect(field(NOTE)).toHaveDisplayValue("");
		expect(screen.queryByText(KEPT)).toBeNull();

		await resident.patch(`/passes/${id}`, { note: "Blue van" });
		await waitFor(() => expect(field(NOTE)).toHaveDisplayValue("Blue van"));
		await backTo("Dana Riuz");
		await resident.patch(`/passes/${id}`, { note: "Red van" });
		await see("Note: Red van");
		await openChange();
		expect(field(NOTE)).toHaveDisplayValue("Red van");
		expect(screen.queryByText(KEPT)).toBeNull();
	});

	test("keeps no edits that landed although their reply was lost", async () => {
		type(NAME, "Dana Ruiz ");
		network.loseReply(/^PATCH/);
		await tap("Save");
		await see(UNREACHABLE);
		await backTo("Dana Ruiz");
		await openChange();
		expect(field(NAME)).toHaveDisplayValue("Dana Ruiz");
		expect(screen.queryByText(KEPT)).toBeNull();
	});

	test("offers no Discard once kept edits have been sent", async () => {
		type(NAME, "Dana Ruiz");
		await backTo("Dana Riuz");
		await openChange();
		await see(KEPT);
		network.loseReply(/^PATCH/);
		await tap("Save");
		await waitFor(() => expect(screen.queryByText(KEPT)).toBeNull());
		expect(await upcoming()).toMatchObject([{ guestName: "Dana Ruiz" }]);
	});

	test("keeps nothing past signing out", async () => {
		type(NOTE, "Side gate");
		await backTo("Dana Riuz");
		await backTo("Cypress Point");
		await tap("Settings");
		await open("Sign out", "Guest Pass");
		await submitSignIn();
		await synced();
		await tap(/^Dana Riuz, /);
		await openChange();
		expect(field(NOTE)).toHaveDisplayValue("");
	});
});

describe("a party's forms", () => {
	const openAdd = () => open("Add guests", "Add guests");
	const openChange = () => open("Change date", "Change party");
	let id: string;
	beforeEach(async () => {
		({ id } = await makeParty(2, { name: "Birthday" }));
		await signIn();
		await tap(/^Birthday, /);
	});

	test("each open as they were left", async () => {
		await openAdd();
		await waitFor(() => type(NAME, "Cal Eng\nDee Fox"));
		await backTo("Birthday");
		await openChange();
		await pickDate("Start date", "2027-03-13");
		await backTo("Birthday");

		await openChange();
		await see(KEPT);
		expect(picked("Start date")).toBe("Sat, Mar 13");
		await open("Save", "Birthday");
		await openAdd();
		await see(KEPT);
		expect(buttonNames(/^Edit /)).toEqual(["Edit Cal Eng", "Edit Dee Fox"]);
		await open("Send 2 passes", "Birthday");
		expect(await upcoming()).toMatchObject(Array(4).fill({ startDate: "2027-03-13" }));
	});

	test("offer no list again that landed after it was left", async () => {
		await openAdd();
		await waitFor(() => type(NAME, "Cal Eng\nDee Fox"));
		network.refuse(/settle/);
		network.loseReply(/^POST \/parties/);
		await tap("Send 2 passes");
		await see(UNREACHABLE);
		await backTo("Birthday");
		network.restore();
		await inTime(() => expect(screen.queryByText(UNREACHABLE)).toBeNull());
		await openAdd();
		await waitFor(() => expect(field(NAME)).toHaveDisplayValue(""));
		expect(screen.queryByText(KEPT)).toBeNull();
		expect(await upcoming()).toHaveLength(4);
	});

	test("open from what the party's screen fetched, unless the party has changed since", async () => {
		await openChange();
		await screen.findByLabelText(NOTE);
		await backTo("Birthday");
		const fetches = network.named(/^GET \/parties/).length;
		await openChange();
		expect(field(NOTE)).toHaveDisplayValue("");
		expect(network.named(/^GET \/parties/)).toHaveLength(fetches);
		await backTo("Birthday");

		await resident.patch(`/parties/${id}`, { name: "Picnic", note: "Bring chairs" });
		await seeScreen("Picnic");
		await openChange();
		expect(await screen.findByLabelText(NOTE)).toHaveDisplayValue("Bring chairs");
	});
});

test("Edit guest opens as it was left, until that is discarded or saved", async () => {
	const openEditor = async () => {
		await tap(/^Edit Rosa/);
		await seeScreen("Edit guest");
	};
	await makeRosa();
	await signIn();
	await openPastGuests();
	await tap("Edit");
	await openEditor();
	type(NAME, "Rosa Berg");
	await backTo("Past guests");
	await openEditor();
	await see(KEPT);
	expect(field(NAME)).toHaveDisplayValue("Rosa Berg");
	await tap("Discard");
	expect(field(NAME)).toHaveDisplayValue("Rosa Lindqvist");

	type(NAME, "Rosa Holm");
	await open("Save", "Past guests");
	await openEditor();
	expect(field(NAME)).toHaveDisplayValue("Rosa Holm");
	expect(screen.queryByText(KEPT)).toBeNull();
});

test("Edit guest offers no Discard for edits that landed although their reply was lost", async () => {
	await makeRosa();
	await signIn();
	await openPastGuests();
	await tap("Edit");
	await tap(/^Edit Rosa/);
	await seeScreen("Edit guest");
	type(NAME, "Rosa Berg");
	await backTo("Past guests");
	await tap(/^Edit Rosa/);
	await see(KEPT);
	network.loseReply(/^PATCH/);
	await tap("Save");
	await see(UNREACHABLE);
	expect(screen.queryByText(KEPT)).toBeNull();

	await backTo("Past guests");
	await tap(/^Edit Rosa Berg/);
	await seeScreen("Edit guest");
	expect(field(NAME)).toHaveDisplayValue("Rosa Berg");
	expect(screen.queryByText(KEPT)).toBeNull();
});
