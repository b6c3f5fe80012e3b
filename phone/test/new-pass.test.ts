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
	inTime,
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
} from "./support/app";
import { network } from "./support/network";
import { phone } from "./support/phone";
import { changeType, makePass, makePastGuest, office, TODAY, upcoming } from "./support/world";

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

	test("offers the last one-day type used that needs no approval, else the first type", async () => {
		const delivery = await office.post("/staff/pass-types", {
			label: "Delivery",
			multiDay: false,
			requiresApproval: false,
		});
		await makePass("Parcel Co", "dayVisitor", { passTypeId: delivery.id });
		await makePass("Bay Pools", "contractor");
		await signInToForm("Priya Nair");
		expect(picked("Pass type")).toBe("Delivery");
		await chooseType("houseGuest");
		await tap("Send");
		await see("Pass ready");
		await tap("Back");
		await openForm();
		expect(picked("Pass type")).toBe("Delivery");

		await changeType("dayVisitor", { requiresApproval: true });
		await changeType("houseGuest", { requiresApproval: true });
		await office.patch(`/staff/pass-types/${delivery.id}`, { requiresApproval: true });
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
});

describe("is clear before sending", () => {
	test("suggests names that begin with what is typed before later guests who only hold it", async () => {
		for (const name of ["Rosa Lindqvist", "Dana Ruiz", "Harbor Roofing", "Priya Nair"])
			await makePastGuest(name);
		await signInToForm("r");
		await waitFor(() => expect(buttonNames(/^Fill in/)).toHaveLength(3));
		expect(buttonNames(/^Fill in/)[0]).toContain("Rosa Lindqvist");
	});

	test("counts the days, and names the number to be texted", async () => {
		await signInToForm("Harbor Roofing");
		await chooseType("contractor");
		await pickDate("End date", "2027-03-17");
		await see("8 days");

		expect(screen.queryByRole("switch")).toBeNull();
		type(MOBILE, "\u202d(415) 555-0177\u202c");
		await see("Texts go to +1 415 555 0177");
		fireEvent.press(screen.getByRole("switch"));
		await gone(/Texts go to/);
		await tap("Send");
		await see("Sent for approval");
		expect(await upcoming()).toMatchObject([{ guestMobile: "+14155550177", textRequested: false }]);
	});

	test("keeps a picked end while it is valid, and otherwise the length of the stay", async () => {
		await signInToForm("Priya Nair");
		await chooseType("houseGuest");
		await pickDate("End date", "2027-03-17");
		await pickDate("Start date", "2027-03-15");
		expect(picked("End date")).toBe("Wed, Mar 17");
		await pickDate("Start date", "2027-03-20");
		expect(picked("End date")).toBe("Mon, Mar 22");
	});

	test("says what a one-day pass admits, who reads the note, and that a company will do", async () => {
		await signInToForm();
		await see("One entry");
		expect(field("Guest name").props.placeholder).toBe("Person or company");
		expect(field("Note (optional)").props.placeholder).toBe("For the gate and office");
		type("Note (optional)", "x".repeat(170));
		await see("170 of 200");
		await see("For the gate and office");
	});

	test("refuses an impossible mobile and a far start, and asks to check a doubtful mobile", async () => {
		await signInToForm("Dana Ruiz");
		await pickDate("Start date", "2029-03-12");
		await see("The start date can be at most two years away.");
		await pickDate("Start date", TODAY);
		await gone(/two years away/);

		type(MOBILE, "000-000-0000");
		await tap("Send");
		await see(/^Enter the full number/);
		type(MOBILE, "555 123 4567");
		await gone(/^Enter the full number/);
		await see(/Check it before you send/);
		await tap("Send");
		await see("Pass ready");
	});

	test("promises no text where the server has no texting channel", async () => {
		network.rewrite(/^GET \/me$/, (me) => ({ ...me, canText: false }));
		await signInToForm("Dana Ruiz");
		type(MOBILE, "415 555 0132");
		expect(screen.queryByRole("switch")).toBeNull();
		expect(screen.queryByText(/Texts go to/)).toBeNull();
		await tap("Send");
		await see("Pass ready");
		expect(await upcoming()).toMatchObject([{ guestMobile: "+14155550132", textRequested: false }]);
	});

	test("warns of a mobile saved under another name and of a pass on those dates, and still sends", async () => {
		await makePass("Dana Ruiz", "dayVisitor", texted);
		await signInToForm("dana ruiz");
		await see("Dana Ruiz already has a pass: Today.");
		type("Guest name", "Danielle");
		type(MOBILE, "415-555-0132");
		await see(/This number is saved as Dana Ruiz/);
		expect(screen.queryByText(/already has a pass/)).toBeNull();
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
		const focus = jest.mocked(TextInput.prototype.focus);
		type("Note (optional)", "x".repeat(201));
		focus.mockClear();
		await tap("Send");

		const errors = [
			"Use at least 2 characters.",
			"Enter the full number with its area code, and no letters or extension.",
			"Use at most 200 characters.",
		];
		expect(screen.getAllByRole("alert").map(({ props }) => props.children)).toEqual(errors);
		expect(announcements().sort()).toEqual(errors.sort());
		expect(focus.mock.contexts.map((input: any) => input.props["aria-label"])).toEqual([
			"Guest name",
		]);
		expect(network.named(CREATE)).toEqual([]);
	});
});

/** The office makes a change, and the phone fails to fetch it. */
async function unheard(change: () => Promise<unknown>) {
	const asked = network.named(/pass-types/).length;
	network.once(/pass-types/, () => Promise.reject(new TypeError("Refused")));
	network.refuse(/upcoming/);
	await change();
	await waitFor(() => expect(network.named(/pass-types/)).toHaveLength(asked + 1));
}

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
		await travelTo("2027-03-11T08:00:30Z");
		await waitFor(() => expect(picked("Start date")).toBe("Thu, Mar 11"));
		await tap("Send");
		await see("Day visitor · Today, Mar 11");
	});

	test("when the office retires the type or shortens passes meanwhile", async () => {
		await signInToForm("Priya Nair");
		await unheard(() => changeType("dayVisitor", { active: false }));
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

		await waitFor(() => expect(button("Send")).not.toBeBusy());
		await office.patch("/staff/community", { maxPassDays: 14 });
		network.restore();
		await inTime(() => expect(screen.queryByText(/at most 7 days/)).toBeNull());
	});

	test("when the office makes the type last one day meanwhile", async () => {
		await signInToForm("Priya Nair");
		await chooseType("houseGuest");
		await pickDate("End date", "2027-03-19");
		await unheard(() => changeType("houseGuest", { multiDay: false }));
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
