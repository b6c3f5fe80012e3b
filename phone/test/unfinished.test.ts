import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import {
	button,
	buttonNames,
	closeApp,
	field,
	gone,
	inTime,
	NO_PASSES,
	openApp,
	openForm,
	restartApp,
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
import { phone } from "./support/phone";
import { makePass, makePastGuest, resident, upcoming, world } from "./support/world";

const CREATE = /^POST \/passes$/;
const SETTLE = /settle$/;
const NAME = "Guest name";
const MOBILE = "Guest mobile (optional)";
const NOTE = "Note (optional)";
const TEXTED = /^Texted at .+ to ••• 0132$/;
const texted = { guestMobile: "+14155550132", textRequested: true };

const seeInTime = (text: string | RegExp) => inTime(() => screen.getByText(text));

/** The reply is lost, and the app cannot find out what happened until the network is restored. */
function loseAndKeepInDoubt(pattern: RegExp) {
	network.loseReply(pattern);
	network.refuse(SETTLE);
}

/** The next such request is stuck on its way until `arrive` or `fail`. */
function stall(pattern: RegExp) {
	return new Promise<{ arrive(): Promise<Response>; fail(): void }>((resolve) =>
		network.once(
			pattern,
			(pass) =>
				new Promise((_, reject) =>
					resolve({ arrive: pass, fail: () => reject(new TypeError("Reset")) }),
				),
		),
	);
}

describe("Send makes one pass and one text", () => {
	beforeEach(async () => {
		await signInToForm("Gil Amari");
		type(MOBILE, "4155550132");
	});

	async function expectOne(fields = {}) {
		await see(TEXTED);
		expect(await upcoming()).toMatchObject([fields]);
		expect(await world.texts()).toHaveLength(1);
	}

	async function sendInDoubt() {
		loseAndKeepInDoubt(CREATE);
		await tap("Send");
		await see(UNREACHABLE);
	}

	test("through a double tap", async () => {
		await tap("Send");
		await tap("Send");
		await expectOne();
		expect(network.named(CREATE)).toHaveLength(1);
	});

	test("through a timeout and a retry, with the fields locked while it is slow", async () => {
		network.refuse(SETTLE);
		const reply = network.holdReply(CREATE);
		await tap("Send");
		type(NAME, "Typed too late");
		await reply.answered;
		phone.elapse(200);
		await waitFor(() => expect(button("Pass type")).toBeDisabled());
		expect(field(NAME)).toHaveDisplayValue("Gil Amari");
		for (const label of [NAME, MOBILE, NOTE]) expect(field(label).props.editable).toBe(false);
		for (const label of ["Pass type", "Start date", "Clear"]) expect(button(label)).toBeDisabled();
		expect(screen.getByRole("switch")).toBeDisabled();

		phone.elapse(15_000);
		await see(UNREACHABLE);
		await tap("Send");
		await expectOne();
	});

	test("through the app being closed mid-send", async () => {
		network.refuse(SETTLE);
		const reply = network.holdReply(CREATE);
		await tap("Send");
		await reply.answered;
		await restartApp();
		await see("Sending for Gil Amari isn't confirmed yet.");
		await openForm();
		await tap("Send");
		await expectOne();
	});

	test.each([
		["before", () => {}],
		["after", () => (network.restore(), seeInTime(/^The pass for Gil Amari went through/))],
	])("through a lost reply and an edit, sent %s the app has found out", async (_, findOut) => {
		await sendInDoubt();
		await findOut();
		type(NOTE, "Blue van");
		await tap("Send");
		await expectOne({ note: "Blue van" });
		await tap("Back");
		await openForm();
		expect(field(NAME)).toHaveDisplayValue("");
	});

	test("through a lost reply and a corrected name, once the resident has been asked", async () => {
		await sendInDoubt();
		type(NAME, "Gil Amar");
		await tap("Send");
		await see(/^The pass for Gil Amari went through/);
		expect(await upcoming()).toMatchObject([{ guestName: "Gil Amari" }]);
		await tap("Change Gil Amari's pass");
		await expectOne({ guestName: "Gil Amar" });
	});

	test("and a second only when asked, with nothing of the first guest in it", async () => {
		type(NOTE, "Has our key");
		await sendInDoubt();
		type(NAME, "Hana Sato");
		await tap("Send");
		await tap("Make a second pass");
		await tap("Send");
		await seeScreen("Hana Sato");
		expect(await upcoming()).toMatchObject([
			{ guestName: "Gil Amari", note: "Has our key" },
			{ guestName: "Hana Sato", note: null, guestMobile: null },
		]);
		expect(await world.texts()).toHaveLength(1);
	});

	test("and the form is blank once the pass is known", async () => {
		await sendInDoubt();
		await tap("Back");
		network.restore();
		await seeInTime("Sent for Gil Amari.");
		await gone(UNREACHABLE);
		await openForm();
		expect(field(NAME)).toHaveDisplayValue("");
		expect(field(MOBILE)).toHaveDisplayValue("");
		await tap("Open");
		await expectOne();
		expect(network.named(CREATE)).toHaveLength(1);
	});

	test("and none by itself: a request that failed is told of elsewhere, and cannot land late", async () => {
		const stalled = stall(CREATE);
		await tap("Send");
		const request = await stalled;
		await tap("Back");
		await seeScreen("Cypress Point");
		request.fail();
		await seeInTime("Nothing was sent for Gil Amari.");
		expect((await request.arrive()).status).toBe(409);
		await restartApp();
		await see("Nothing was sent for Gil Amari.");
		await tap("Close this message");
		await gone(/Nothing was sent/);
		expect(await upcoming()).toEqual([]);

		await openForm();
		await tap("Send");
		await expectOne();
	});

	test("and sends nothing while its key cannot be saved", async () => {
		const setItem = jest.mocked(AsyncStorage.setItem);
		const write = setItem.getMockImplementation()!;
		setItem.mockRejectedValue(new Error("The disk is full"));
		await tap("Send");
		await see(/^This device has no room/);
		setItem.mockImplementation(write);
		expect(network.named(CREATE)).toEqual([]);
		await tap("Send");
		await expectOne();
	});
});

describe("Send again", () => {
	const RESEND = /send-again$/;
	const ROSA = "Send again to Rosa Lindqvist, ••• 0132";

	async function tapInPastGuests() {
		await tap("Past guests");
		await seeScreen("Past guests");
		await tap(ROSA);
	}

	beforeEach(async () => {
		await makePastGuest("Rosa Lindqvist", "dayVisitor", texted);
		await signIn();
	});

	test("finds out that a lost reply's pass was made, and takes back the error", async () => {
		network.loseReply(RESEND);
		await tap(ROSA);
		await seeInTime("Sent for Rosa Lindqvist.");
		expect(screen.queryByText(UNREACHABLE)).toBeNull();
		await tap(/^Rosa Lindqvist, .*Ready$/);
		await see(TEXTED);
		await gone("Sent for Rosa Lindqvist.");
		expect(network.named(RESEND)).toHaveLength(1);
	});

	test("makes one pass through a lost reply and a restart", async () => {
		loseAndKeepInDoubt(RESEND);
		network.refuse(/upcoming/);
		await tap(ROSA);
		await see("Sending for Rosa Lindqvist isn't confirmed yet.");
		await closeApp();
		await openApp();
		await tapInPastGuests();
		await see("Pass ready");
		expect(await upcoming()).toHaveLength(1);
	});

	test("makes a new pass when the lost reply's has been cancelled", async () => {
		loseAndKeepInDoubt(RESEND);
		await tap(ROSA);
		await see(UNREACHABLE);
		await tap(/^Rosa Lindqvist, .*Ready$/);
		await tap("Cancel pass");
		await tap("Yes, cancel pass");
		await see(NO_PASSES);
		await tapInPastGuests();
		await see("Pass ready");
		expect(await upcoming()).toHaveLength(1);
	});

	test("makes today's pass when the lost reply's was yesterday's", async () => {
		loseAndKeepInDoubt(RESEND);
		await tap(ROSA);
		await see(UNREACHABLE);
		await closeApp();
		await travelTo("2027-03-11T18:00:00Z");
		await openApp();
		await tapInPastGuests();
		await see("Day visitor · Today, Mar 11");
	});
});

describe("on a pass", () => {
	let pass: any;
	beforeEach(async () => {
		pass = await makePass("Dana Ruiz", "dayVisitor", { guestMobile: "+14155550132" });
		await signIn();
		await tap(/^Dana Ruiz, /);
	});

	test("a slow Cancel offers no Keep, and its failure is told on the screen behind", async () => {
		const stalled = stall(/cancel$/);
		await tap("Cancel pass");
		await tap("Yes, cancel pass");
		const request = await stalled;
		expect(buttonNames(/Keep pass/)).toEqual([]);
		await tap("Back");
		await seeScreen("Dana Ruiz");
		request.fail();
		await seeInTime("The pass for Dana Ruiz wasn't cancelled.");
		await request.arrive();
		expect(await world.storedStatus(pass.id)).toBe("ready");
		await resident.post(`/passes/${pass.id}/cancel`);
		await gone(/wasn't cancelled/);
	});

	test("a Cancel whose reply is lost ends on Home, and says that it landed", async () => {
		network.loseReply(/cancel$/);
		await tap("Cancel pass");
		await tap("Yes, cancel pass");
		await see(NO_PASSES);
		await seeInTime("The pass for Dana Ruiz is cancelled.");
	});

	test("Share by text sends one text through a lost reply and a retry", async () => {
		loseAndKeepInDoubt(/text$/);
		await tap("Share by text");
		await see(UNREACHABLE);
		await see(TEXTED);
		await tap("Share by text");
		await gone(UNREACHABLE);
		await waitFor(() => expect(button("Share by text")).not.toBeBusy());
		expect(network.named(/text$/)).toHaveLength(2);
		expect((await upcoming())[0].textStatus).toBe("sent");
		expect(await world.texts()).toHaveLength(1);
	});

	test("a Change can be taken back after its reply is lost", async () => {
		await tap("Change");
		await seeScreen("Change pass");
		network.loseReply(/^PATCH/);
		network.refuse(/upcoming|settle$/);
		type(NOTE, "Blue van");
		await tap("Save");
		await see("The change for Dana Ruiz isn't confirmed yet.");
		type(NOTE, "");
		await tap("Save");
		await seeScreen("Dana Ruiz");
		expect(await upcoming()).toMatchObject([{ note: null }]);
	});
});
