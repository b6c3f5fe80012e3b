import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import {
	button,
	buttonNames,
	closeApp,
	gone,
	openApp,
	restartApp,
	see,
	signIn,
	synced,
	tap,
} from "./support/app";
import { makeParty, makeRosa, makeVisitor, offered, openPastGuests, ROSA } from "./household";
import { network } from "./support/network";
import { phone } from "./support/phone";
import {
	changeType,
	deny,
	makePass,
	makePastGuest,
	resident,
	upcoming,
	world,
} from "./support/world";

function resize(height: number, fontScale: number) {
	act(() => Dimensions.set({ window: { width: 390, height, scale: 3, fontScale } }));
}

beforeEach(() => resize(844, 1));

describe("Home's offers", () => {
	test("put those who came, and often, first, and are fewer where there is less room", async () => {
		await makeVisitor("Cleaner");
		await makeVisitor("Cleaner");
		await makeVisitor("Came Once");
		for (const name of ["No Show", "No Show", "No Show", "Latest"]) await makePastGuest(name);
		await signIn();
		await waitFor(() => expect(offered()).toEqual(["Cleaner", "Came Once", "No Show"]));
		resize(667, 1);
		expect(offered()).toEqual(["Cleaner", "Came Once"]);
		resize(844, 2);
		expect(offered()).toEqual(["Cleaner"]);
	});

	test("leave out party guests, requests that wait or were denied, and today's guests", async () => {
		await makePastGuest("Theo Okafor");
		await makeParty(2, { startDate: "2027-03-13" });
		await makePass("Waiting", "contractor", { startDate: "2027-03-13" });
		await deny(await makePass("Denied", "contractor"), "No permit");
		await makePass("Here Today");
		await signIn();
		await waitFor(() => expect(offered()).toEqual(["Theo Okafor"]));
	});

	test("never include, after a cold start, a guest who got a pass meanwhile", async () => {
		await makePastGuest("Theo Okafor");
		await makePastGuest("Priya Nair");
		await signIn();
		await closeApp();
		await makePass("Priya Nair");
		const list = network.holdReply(/upcoming/);
		await openApp();
		await list.answered;
		await see("Recent guests");
		expect(offered()).toEqual([]);
		list.release();
		await waitFor(() => expect(offered()).toEqual(["Theo Okafor"]));
	});

	test("give no one the place of a guest who leaves while Home is in view", async () => {
		for (const name of ["Ada", "Ben", "Cyd", "Dev"]) await makePastGuest(name);
		await signIn();
		await makePass("Cyd");
		await waitFor(() => expect(offered()).toEqual(["Dev", "Ben"]));
		await tap("Settings");
		await tap("Passes");
		await waitFor(() => expect(offered()).toEqual(["Dev", "Ben", "Ada"]));
	});

	test("say what a tap will do, and one tap does it, with progress on its row", async () => {
		await makeRosa();
		await makePastGuest("Theo Okafor");
		await makePastGuest("Theo Okafor", "contractor");
		await signIn();
		await see("Day visitor · texts ••• 0132");
		await see("Contractor · needs approval");

		const reply = network.holdReply(/send-again$/);
		await tap("Send again to Theo Okafor");
		await reply.answered;
		await see("Awaiting approval");
		expect(button("Send again to Theo Okafor")).toBeBusy();
		expect(button(ROSA)).not.toBeBusy();
		reply.release();
		await see("Sent for approval");
		expect(button("Cancel pass")).toBeEnabled();
	});

	test("follow another phone's edit and deletion, and the office's types, untouched", async () => {
		const { guestId } = await makeRosa();
		await signIn();
		await changeType("dayVisitor", { requiresApproval: true });
		await see("Day visitor · needs approval · texts ••• 0132");
		await resident.patch(`/guests/${guestId}`, { mobile: "+14155550199" });
		await see("Day visitor · needs approval · texts ••• 0199");
		await resident.delete(`/guests/${guestId}`);
		await gone("Rosa Lindqvist");
	});

	test("stay listed offline, with the reason that Send again is off", async () => {
		await makeRosa();
		await signIn();
		phone.setOnline(false);
		await restartApp();
		await see("Send again needs a connection.");
		expect(button(ROSA)).toBeDisabled();
	});

	test("do not read as forwarding in Spanish", async () => {
		await makePastGuest("Theo Okafor");
		phone.language = "es";
		await signIn();
		await see("Invitar hoy");
		expect(buttonNames(/reenviar/i)).toEqual([]);
	});
});

test("Send again makes one pass of a double tap, and another of a later tap", async () => {
	await makeRosa();
	await signIn();
	const sendAgain = await screen.findByRole("button", { name: ROSA });
	// The second tap can fall at any moment until the pass is on screen.
	while (!screen.queryByText("Pass ready")) {
		fireEvent.press(sendAgain);
		await new Promise((resolve) => setTimeout(resolve));
	}
	await see(/^Texted .*0132$/);
	const passes = await upcoming();
	expect(passes).toHaveLength(1);
	expect((await world.texts()).filter(({ body }) => body.includes(passes[0].code))).toHaveLength(1);

	await tap("Back");
	await openPastGuests();
	await tap(ROSA);
	await see("Pass ready");
	expect(await upcoming()).toHaveLength(2);
});

test("a row that is out of date texts no one, and is brought up to date", async () => {
	const { guestId } = await makePastGuest("Maria Garcia");
	await signIn();
	const list = network.holdReply(/upcoming/);
	await tap("Refresh");
	await list.answered;
	await resident.patch(`/guests/${guestId}`, { mobile: "+14155550102", lastTextRequested: true });
	await tap("Send again to Maria Garcia");
	await see(/This guest's number has changed/);
	await waitFor(() => expect(offered()).toEqual(["Maria Garcia, ••• 0102"]));
	expect(await upcoming()).toEqual([]);
	list.release();
	await synced();
});
