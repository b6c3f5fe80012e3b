import { screen, waitFor } from "@testing-library/react-native";
import * as Clipboard from "expo-clipboard";
import { Linking, Share } from "react-native";
import {
	button,
	buttonNames,
	chooseType,
	closeApp,
	gone,
	openApp,
	see,
	signIn,
	signInToForm,
	tap,
	travelTo,
} from "./support/app";
import { phone } from "./support/phone";
import { admit, makePass, office, resident, world } from "./support/world";

async function open(pass: any) {
	await signIn();
	await tap(new RegExp(`^${pass.guestName}, .*(Ready|approval)$`));
	return pass;
}
const openDana = async (more = {}) => open(await makePass("Dana Ruiz", "dayVisitor", more));
const actions = () => buttonNames(/^(?!Back|Code|Share another way)/);

describe("Share by text", () => {
	test("opens the share sheet for a guest with no mobile", async () => {
		const { code, link } = await openDana();
		await tap("Share by text");
		const [{ message }] = jest.mocked(Share.share).mock.lastCall!;
		for (const part of ["Cypress Point", "Ana Peña", "Dana Ruiz", "Mar 10", code, link])
			expect(message).toContain(part);
	});

	test("texts a guest with a mobile, and offline shares the same message", async () => {
		await openDana({ guestMobile: "+15551234567" });
		await tap("Share by text");
		await see(/^Texted at 3:0\d AM to ••• 4567$/);
		await waitFor(() => expect(button("Share by text")).not.toBeBusy());
		expect(Share.share).not.toHaveBeenCalled();

		await tap("Share another way");
		phone.setOnline(false);
		await tap("Share by text");
		const [{ body: message }, ...more] = await world.texts();
		expect(jest.mocked(Share.share).mock.calls).toEqual([[{ message }], [{ message }]]);
		expect(more).toEqual([]);
	});

	test("names the number first, and never texts one that the guest no longer has", async () => {
		const { guestId } = await openDana({ guestMobile: "+14155550142" });
		await see("Texts go to ••• 0142");
		await resident.patch(`/guests/${guestId}`, { mobile: "+14155550199" });
		await gone(/^Texts go to/);
		await tap("Share by text");
		expect(Share.share).toHaveBeenCalledTimes(1);
		expect(await world.texts()).toEqual([]);
	});

	test("opens the share sheet while a text is queued, and once it has failed", async () => {
		await world.setTextMode("fail");
		await openDana({ guestMobile: "+15551234567", textRequested: true });
		await see("Text to ••• 4567 is queued");
		await tap("Share by text");
		expect(Share.share).toHaveBeenCalledTimes(1);

		await world.setTextMode("refuse");
		await travelTo("2027-03-10T18:01:10Z");
		await see(/^Couldn't text ••• 4567/);
		await tap("Share by text");
		expect(Share.share).toHaveBeenCalledTimes(2);
	});
});

test("a ready pass says so once, has four actions, and copies its code at a tap", async () => {
	await signInToForm("Dana Ruiz");
	await tap("Send");
	await see("Pass ready");
	await see("One entry");
	expect(screen.queryByText("Ready")).toBeNull();
	expect(actions()).toEqual([
		"Share by text",
		"Change",
		"Another guest, same dates",
		"Cancel pass",
	]);

	await tap(/^Code /);
	await see("Code copied");
	expect(Clipboard.setStringAsync).toHaveBeenCalledWith(expect.stringMatching(/^[A-Z2-9]{8}$/));
});

test("a pending pass says how long it has waited, and whom to call", async () => {
	await signInToForm("Bay Pools");
	await chooseType("contractor");
	await tap("Send");
	await see("Sent for approval");
	expect(screen.getAllByText(/approv/)).toHaveLength(3);
	expect(actions()[0]).toBe("Call security");

	await office.patch("/staff/community", { officePhone: "+14155550111", officeHours: "9 to 5" });
	await see("Office hours: 9 to 5");
	expect(actions()).toEqual([
		"Call the office",
		"Change",
		"Another guest, same dates",
		"Cancel pass",
	]);
	await tap("Call the office");
	expect(Linking.openURL).toHaveBeenCalledWith("tel:+14155550111");

	await tap("Back");
	await travelTo("2027-03-10T21:30:00Z");
	await tap(/^Bay Pools, /);
	await see("Waiting for 3 hours");
	expect(screen.getAllByText(/approv/)).toHaveLength(2);
});

test("a request whose day passed offline does not say what the office did", async () => {
	const { id } = await open(await makePass("Bay Pools", "contractor"));
	await closeApp();
	phone.setOnline(false);
	await travelTo("2027-03-11T18:00:00Z");
	await openApp(`/pass/${id}`);
	await see(/Connect to see what the office decided/);
	expect(screen.queryByText(/didn't answer/)).toBeNull();

	await world.expire();
	phone.setOnline(true);
	await see("The office didn't answer before its last day.");
});

test("a weekday pass says on a day off when it next works, and at its end that the guest came", async () => {
	const pass = await makePass("Nanny Jo", "houseGuest", {
		endDate: "2027-03-15",
		weekdays: [1, 3],
	});
	await admit(pass);
	await travelTo("2027-03-13T18:00:00Z");
	await open(pass);
	await see("Not valid today. Next on Mon, Mar 15");

	await travelTo("2027-03-16T18:00:00Z");
	await world.expire();
	await see("Your guest came, and the pass has run its course.");
	await see("Expired");
	await see("1 entry");
});
