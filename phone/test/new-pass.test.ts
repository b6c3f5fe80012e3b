import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as Haptics from "expo-haptics";
import { KeyboardAvoidingView, ScrollView, TextInput } from "react-native";
import {
	announcements,
	button,
	buttonNames,
	chooseType,
	closeApp,
	field,
	gone,
	openApp,
	openForm,
	pickDate,
	picked,
	restartApp,
	see,
	seeScreen,
	signIn,
	signInToForm,
	submitSignIn,
	synced,
	tap,
	travelTo,
	type,
	UNREACHABLE,
} from "./support/app";
import { network } from "./support/network";
import { phone } from "./support/phone";
import {
	changeType,
	makePass,
	makePastGuest,
	office,
	TODAY,
	upcoming,
	world,
} from "./support/world";

const CREATE = /^POST \/passes$/;
const MOBILE = "Guest mobile (optional)";
const texted = { guestMobile: "+14155550132", textRequested: true };

describe("is fast", () => {
	test("opens on the name, the community's today and the first type that needs no approval", async () => {
		await signInToForm();
		expect(field("Guest name").props.autoFocus).toBe(true);
		expect(picked("Pass type")).toBe("Day visitor");
		expect(picked("Start date")).toBe("Wed, Mar 10");
		expect(screen.queryByLabelText("End date")).toBeNull();
		await see("Dates follow Cypress Point, where today is Wed, Mar 10.");
	});

	test("offers the last type used that needs no approval, else the first type", async () => {
		await makePass("Priya Nair", "houseGuest");
		await makePass("Bay Pools", "contractor");
		await signInToForm();
		expect(picked("Pass type")).toBe("House guest");

		await changeType("dayVisitor", { requiresApproval: true });
		await changeType("houseGuest", { requiresApproval: true });
		await tap("Back");
		await openForm();
		await waitFor(() => expect(picked("Pass type")).toBe("Day visitor"));
		await see("Needs approval from the office");
	});

	test("one tap on a suggestion fills in the guest", async () => {
		await makePastGuest("José Peña", "contractor", texted);
		await signInToForm("pena");
		await tap("Fill in José Peña, ••• 0132");
		expect(field("Guest name")).toHaveDisplayValue("José Peña");
		expect(picked("Pass type")).toBe("Contractor");
		expect(field(MOBILE)).toHaveDisplayValue("+1 415 555 0132");
		expect(screen.getByRole("switch")).toBeChecked();
		expect(buttonNames(/^Fill in/)).toEqual([]);
	});

	test("keeps Send outside the scrolling fields and above the keyboard", async () => {
		await signInToForm();
		const ancestors = [];
		for (let node = button("Send").parent; node; node = node.parent) ancestors.push(node.type);
		expect(ancestors).toContain(KeyboardAvoidingView);
		expect(ancestors).not.toContain(ScrollView);
	});

	test("shows the pass from the reply alone, with a haptic and Home behind it", async () => {
		await makePastGuest("Dana Ruiz");
		await signIn();
		await tap("Past guests");
		await seeScreen("Past guests");
		await tap(/^Dana Ruiz, /);
		await seeScreen("New pass");
		network.refuse(/^GET/);
		await tap("Send");
		await see("Pass ready");
		expect(Haptics.notificationAsync).toHaveBeenCalledWith("success");
		await tap("Back");
		await seeScreen("Cypress Point");
	});

	test("Invite another keeps the type and dates, but not for a later New pass", async () => {
		await signInToForm("Priya Nair");
		await chooseType("houseGuest");
		await pickDate("Start date", "2027-03-20");
		await pickDate("End date", "2027-03-23");
		await tap("Send");
		await tap("Invite another");
		await seeScreen("New pass");
		expect(field("Guest name")).toHaveDisplayValue("");
		type("Guest name", "Raj Nair");
		await tap("Send");
		await seeScreen("Raj Nair");
		const stay = { passTypeLabel: "House guest", startDate: "2027-03-20", endDate: "2027-03-23" };
		expect(await upcoming()).toMatchObject([stay, stay]);

		await tap("Invite another");
		await seeScreen("New pass");
		await tap("Back");
		await openForm();
		expect(picked("Start date")).toBe("Wed, Mar 10");
	});
});

describe("is clear before sending", () => {
	test("suggests names that begin with what is typed before later guests who only hold it", async () => {
		for (const name of ["Rosa Lindqvist", "Dana Ruiz", "Harbor Roofing", "Priya Nair"])
			await makePastGuest(name);
		await signInToForm("r");
		await waitFor(() => expect(buttonNames(/^Fill in/)).toHaveLength(3));
		expect(buttonNames(/^Fill in/)[0]).toContain("Rosa Lindqvist");
	});

	test("counts the days, carries the end date along, and names the number to be texted", async () => {
		await signInToForm("Harbor Roofing");
		await chooseType("contractor");
		await pickDate("End date", "2027-03-17");
		await see("8 days");
		await pickDate("Start date", "2027-03-12");
		expect(picked("End date")).toBe("Fri, Mar 19");

		expect(screen.queryByRole("switch")).toBeNull();
		type(MOBILE, "\u202d(415) 555-0177\u202c");
		await see("Texts go to +1 415 555 0177");
		fireEvent.press(screen.getByRole("switch"));
		await gone(/Texts go to/);
		await tap("Send");
		await see("Sent for approval");
		expect(await upcoming()).toMatchObject([{ guestMobile: "+14155550177", textRequested: false }]);
	});

	test("warns of a mobile saved under another name and of a pass on those dates, and still sends", async () => {
		await makePass("Dana Ruiz", "dayVisitor", texted);
		await signInToForm("dana ruiz");
		await see("Dana Ruiz already has a pass: Today.");
		type("Guest name", "Danielle");
		type(MOBILE, "415-555-0132");
		await see(/This number is saved as Dana Ruiz/);
		await tap("Send");
		await see("Pass ready");
	});

	test("in the day's last hour, says when today's pass ends and offers tomorrow", async () => {
		await travelTo("2027-03-11T07:20:00Z");
		await signInToForm();
		await see("A pass for today ends at 5:00 PM.");
		await tap("Make it tomorrow");
		expect(picked("Start date")).toBe("Thu, Mar 11");
		await gone(/A pass for today/);
	});

	test("announces each error, and puts the focus on the first", async () => {
		await signInToForm(" A ");
		type(MOBILE, "555-01");
		type("Note (optional)", "x".repeat(201));
		const focus = jest.mocked(TextInput.prototype.focus);
		focus.mockClear();
		await tap("Send");

		const errors = [
			"Use at least 2 characters.",
			"Enter the full number with its area code, and no letters or extension.",
			"Use at most 200 characters.",
		];
		expect(screen.getAllByRole("alert").map(({ props }) => props.children)).toEqual(errors);
		expect(announcements()).toEqual(errors);
		expect(focus.mock.contexts.map((input: any) => input.props["aria-label"])).toEqual([
			"Guest name",
		]);
		expect(network.named(CREATE)).toEqual([]);
	});
});

describe("is right", () => {
	test("whatever the phone's clock says", async () => {
		phone.setClock("2031-07-04T12:00:00Z");
		await signInToForm("  Jose\u0301   Pen\u0303a ");
		await tap("Send");
		await seeScreen("José Peña");
		expect(await upcoming()).toMatchObject([{ startDate: TODAY }]);
	});

	test("when left open over midnight", async () => {
		await signInToForm("Dana Ruiz");
		await waitFor(() => expect(network.named(/\/me|types/).filter(({ open }) => open)).toEqual([]));
		await travelTo("2027-03-11T08:00:30Z");
		await waitFor(() => expect(picked("Start date")).toBe("Thu, Mar 11"));
		await tap("Send");
		await see("Day visitor · Today, Mar 11");
	});

	test("when the office retires the type or shortens passes meanwhile", async () => {
		await signInToForm("Priya Nair");
		await waitFor(() => expect(network.named(/\/me|types/).filter(({ open }) => open)).toEqual([]));
		await changeType("dayVisitor", { active: false });
		await tap("Send");
		await see("Your community no longer offers this pass type. Choose another.");
		await waitFor(() => expect(button("Send")).not.toBeBusy());
		expect(picked("Pass type")).toBe("Choose a type");

		await chooseType("houseGuest");
		await pickDate("End date", "2027-03-19");
		await office.patch("/staff/community", { maxPassDays: 7 });
		await tap("Send");
		await see("Passes can last at most 7 days.");
		expect(await upcoming()).toEqual([]);
	});

	test("when the office makes the type last one day meanwhile", async () => {
		await signInToForm("Priya Nair");
		await chooseType("houseGuest");
		await pickDate("End date", "2027-03-19");
		await waitFor(() => expect(network.named(/\/me|types/).filter(({ open }) => open)).toEqual([]));
		await changeType("houseGuest", { multiDay: false });
		await tap("Send");
		await see("This pass type lasts one day.");
		expect(screen.queryByLabelText("End date")).toBeNull();
	});

	test("in a community with no active type", async () => {
		for (const name of ["dayVisitor", "houseGuest", "contractor"] as const)
			await changeType(name, { active: false });
		await signInToForm();
		await see(/isn't offering any pass types/);
		expect(buttonNames(/^Send$/)).toEqual([]);
	});
});

describe("makes one pass and one text", () => {
	beforeEach(async () => {
		await signInToForm("Dana Ruiz");
		type(MOBILE, "4155550132");
	});

	async function expectOne() {
		await see("Texted to ••• 0132");
		expect(await upcoming()).toHaveLength(1);
		expect(await world.texts()).toHaveLength(1);
	}

	test("through a double tap", async () => {
		await tap("Send");
		await tap("Send");
		await expectOne();
		expect(network.named(CREATE)).toHaveLength(1);
	});

	test("through a timeout and a retry", async () => {
		const reply = network.holdReply(CREATE);
		await tap("Send");
		await reply.answered;
		phone.elapse(15_000);
		await see(UNREACHABLE);
		await tap("Send");
		await expectOne();
	});

	test("through the app being closed mid-send", async () => {
		const reply = network.holdReply(CREATE);
		await tap("Send");
		await reply.answered;
		await restartApp();
		await openForm();
		await tap("Send");
		await expectOne();
	});

	test("through a lost reply and an edit, which is kept", async () => {
		network.loseReply(CREATE);
		await tap("Send");
		await see(UNREACHABLE);
		type("Note (optional)", "Blue van");
		await tap("Send");
		await see(/Your earlier try went through.*Your edits are still in the form/);
		await expectOne();
		await tap("Back to my edits");
		await seeScreen("New pass");
		expect(field("Note (optional)")).toHaveDisplayValue("Blue van");
	});
});

describe("the draft", () => {
	test("survives Past guests, going offline and a restart", async () => {
		await signInToForm("Dana Ruiz");
		await tap("Past guests");
		await seeScreen("Past guests");
		await tap("Back");
		phone.setOnline(false);
		await see("You're offline. Your draft is saved.");
		expect(button("Send")).toBeDisabled();
		phone.setOnline(true);
		await restartApp();
		await openForm();
		expect(field("Guest name")).toHaveDisplayValue("Dana Ruiz");
	});

	test("is not sent by the second tap of a double tap on New pass", async () => {
		const touch = (timestamp: number) => ({ nativeEvent: { pageX: 195, pageY: 800, timestamp } });
		await signInToForm("Dana Ruiz");
		await tap("Back");
		await seeScreen("Cypress Point");
		fireEvent.press(button("New pass"), touch(1000));
		await seeScreen("New pass");
		fireEvent.press(button("Send"), touch(1150));
		expect(button("Send")).not.toBeBusy();

		fireEvent.press(button("Send"), touch(2000));
		await see("Pass ready");
	});

	test("outlasts a launch at which the keychain is locked", async () => {
		await signInToForm("Dana Ruiz");
		await closeApp();
		jest.spyOn(phone.keychain, "get").mockImplementationOnce(() => {
			throw new Error("Locked");
		});
		await openApp();
		await seeScreen("Guest Pass");
		await restartApp();
		await openForm();
		expect(field("Guest name")).toHaveDisplayValue("Dana Ruiz");
	});

	test("is cleared by Clear, by success and by signing out", async () => {
		await signInToForm("Dana Ruiz");
		await tap("Clear");
		expect(field("Guest name")).toHaveDisplayValue("");

		type("Guest name", "Theo Okafor");
		await tap("Send");
		await see("Pass ready");
		await tap("Back");
		await openForm();
		expect(field("Guest name")).toHaveDisplayValue("");

		type("Guest name", "Rosa Lindqvist");
		await tap("Back");
		await tap("Settings");
		await tap("Sign out");
		await seeScreen("Guest Pass");
		await submitSignIn();
		await synced();
		await openForm();
		expect(field("Guest name")).toHaveDisplayValue("");
	});
});
