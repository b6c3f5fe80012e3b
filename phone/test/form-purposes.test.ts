import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import {
	buttonNames,
	chooseType,
	field,
	gone,
	inTime,
	openForm,
	pickDate,
	picked,
	see,
	seeScreen,
	signIn,
	signInToForm,
	tap,
	type,
} from "./support/app";
import { network } from "./support/network";
import {
	approve,
	changeType,
	makePass,
	makePastGuest,
	office,
	resident,
	TODAY,
	upcoming,
	world,
} from "./support/world";

const NAME = "Guest name";
const MOBILE = "Guest mobile (optional)";
const NOTE = "Note (optional)";
const texted = { guestMobile: "+14155550142", textRequested: true };
const typeAndDates = () => ["Pass type", "Start date", "End date"].map(picked);

async function tapPastGuest(name: RegExp) {
	await tap("Past guests");
	await seeScreen("Past guests");
	await tap(name);
	await seeScreen("New pass");
}

describe("a form inherits nothing from another", () => {
	test("a new pass for a past pass's guest leaves the draft and the next guest alone", async () => {
		const stay = { startDate: "2027-03-20", endDate: "2027-04-12", note: "Has our key" };
		await makePastGuest("Priya Nair", "houseGuest", stay);
		await makePastGuest("Theo Okafor", "houseGuest");
		await signInToForm("Half typ");
		await tap("Back");
		await tap("Earlier passes");
		await tap(/^Priya Nair, .*Cancelled$/);
		await tap("New pass for this guest");
		await seeScreen("New pass");
		expect(field(NAME)).toHaveDisplayValue("Priya Nair");
		expect(field(NOTE)).toHaveDisplayValue("Has our key");
		expect(typeAndDates()).toEqual(["House guest", "Wed, Mar 10", "Fri, Apr 2"]);

		for (const title of ["Priya Nair", "Earlier passes", "Cypress Point"]) {
			await tap("Back");
			await seeScreen(title);
		}
		await tapPastGuest(/^Theo Okafor, /);
		await tap("Send");
		await see("Pass ready");
		expect(await upcoming()).toMatchObject([
			{ guestName: "Theo Okafor", endDate: TODAY, note: null },
		]);
		await tap("Back");
		await openForm();
		expect(field(NAME)).toHaveDisplayValue("Half typ");
	});

	test("another guest gets the same type and dates, however they are picked, and no later form does", async () => {
		await makePastGuest("Raj Nair");
		await makePass("Priya Nair", "houseGuest", {
			startDate: "2027-03-23",
			endDate: "2027-03-29",
			note: "Dog",
		});
		await signIn();
		await tap(/^Priya Nair, .*Ready$/);
		await tap("Another guest, same dates");
		await seeScreen("New pass");
		expect(field(NAME)).toHaveDisplayValue("");
		const stay = ["House guest", "Tue, Mar 23", "Mon, Mar 29"];

		type(NAME, "nair raj");
		await tap("Fill in Raj Nair");
		expect(typeAndDates()).toEqual(stay);
		await tapPastGuest(/^Raj Nair, /);
		expect(typeAndDates()).toEqual(stay);
		await tap("Send");
		await seeScreen("Raj Nair");
		expect((await upcoming())[1]).toMatchObject({
			startDate: "2027-03-23",
			endDate: "2027-03-29",
			note: null,
		});

		await tap("Back");
		await openForm();
		expect(picked("Start date")).toBe("Wed, Mar 10");
	});

	test("retyping a picked name drops the guest and all that came with them", async () => {
		const { guestId } = await makePastGuest("Sam", "contractor", texted);
		await resident.patch(`/guests/${guestId}`, { note: "Plate 7ABC123" });
		await signInToForm("Sa");
		await tap(/^Fill in Sam/);
		expect(field(NOTE)).toHaveDisplayValue("Plate 7ABC123");
		type(NAME, "Samantha");
		await tap("Send");
		await see("Pass ready");

		expect(await upcoming()).toMatchObject([
			{ guestName: "Samantha", guestMobile: null, note: null, passTypeLabel: "Day visitor" },
		]);
		expect(await resident.get("/guests")).toMatchObject([{ name: "Samantha" }, { name: "Sam" }]);
	});
});

describe("a saved guest's form", () => {
	test("says that a new number replaces the old, and makes no second guest", async () => {
		await makePastGuest("Rosa Lindqvist", "dayVisitor", texted);
		await signIn();
		await tapPastGuest(/^Rosa Lindqvist, /);
		type(MOBILE, "415 555 0199");
		await see("Replaces ••• 0142");
		await tap("Send");
		await see("Pass ready");
		expect(await resident.get("/guests")).toMatchObject([{ mobile: "+14155550199" }]);
	});

	test("changes only the chosen one of two namesakes", async () => {
		const other = await makePastGuest("Maria Garcia", "contractor", {
			guestMobile: "+14155550101",
		});
		await resident.patch(`/guests/${other.guestId}`, { mobile: "+14155550102" });
		const chosen = await makePastGuest("Maria Garcia", "dayVisitor", texted);
		await resident.patch(`/guests/${other.guestId}`, { mobile: null });
		await signIn();
		await tapPastGuest(/^Maria Garcia, ••• 0142/);
		type(MOBILE, "");
		await tap("Send");
		await see("Pass ready");

		expect(await upcoming()).toMatchObject([{ guestId: chosen.guestId, guestMobile: null }]);
		expect(await resident.get("/guests")).toMatchObject([
			{ id: chosen.guestId, mobile: "+14155550142" },
			{ id: other.guestId, lastPassTypeId: world.types.contractor.id },
		]);
	});

	test("opens, and says why, when Send again meets a retired type", async () => {
		await makePastGuest("Rosa Lindqvist");
		await changeType("dayVisitor", { active: false });
		await signIn();
		await tap("Past guests");
		await seeScreen("Past guests");
		await tap("Send again to Rosa Lindqvist");
		await seeScreen("New pass");
		await see("Your community no longer offers this pass type. Choose another.");
		expect(field(NAME)).toHaveDisplayValue("Rosa Lindqvist");
		expect(await upcoming()).toEqual([]);
	});
});

describe("Change", () => {
	async function openChange(name: RegExp) {
		await signIn();
		await tap(name);
		await tap("Change");
		await seeScreen("Change pass");
	}

	test("corrects a name, and keeps the code", async () => {
		const { code } = await makePass("Dana Riuz", "dayVisitor", { ...texted, note: "Blue van" });
		await openChange(/^Dana Riuz, /);
		type(NAME, "Abe Cole\nBea Diaz");
		await see("This form takes one name.");
		type(NAME, "Dana Ruiz");
		expect(screen.queryAllByRole("alert")).toEqual([]);
		await tap("Save");
		await seeScreen("Dana Ruiz");
		expect(await upcoming()).toMatchObject([
			{ ...texted, guestName: "Dana Ruiz", note: "Blue van", code },
		]);
		expect(await world.texts()).toHaveLength(1);
		await tap("Back");
		await seeScreen("Cypress Point");
	});

	test("says beforehand that another mobile means another code", async () => {
		const { code } = await makePass("Dana Ruiz", "dayVisitor", texted);
		await openChange(/^Dana Ruiz, /);
		type(MOBILE, "415 555 0199");
		await see(/the pass gets a new one/);
		await tap("Save with a new code");
		await see(/^Texted .* to ••• 0199$/);
		expect((await upcoming())[0].code).not.toBe(code);
	});

	test("says beforehand that the office must approve, and the pass stays ready meanwhile", async () => {
		const pass = await approve(await makePass("Bay Pools", "contractor"));
		await openChange(/^Bay Pools, /);
		type(NOTE, "Side gate");
		expect(screen.queryByText(/must approve/)).toBeNull();
		type(NAME, "Bay Spas");
		await see(/^The office must approve the new name/);
		type(NAME, "Bay Pools");
		await pickDate("End date", "2027-03-12");
		await see(/^The office must approve the new days/);
		await tap("Save");
		await see("Change awaiting approval: Mar 10–12");
		await see("Ready");

		await tap("Change");
		await seeScreen("Change pass");
		expect(picked("End date")).toBe("Fri, Mar 12");
		await tap("Back");
		await office.post(`/staff/passes/${pass.id}/change/deny`, { reason: "Road works" });
		await see("The office denied your change: Road works");
		await gone(/awaiting approval/);
	});

	test("gives a regular's new number to the saved guest, and makes no second one", async () => {
		await makePastGuest("Rosa Lindqvist", "dayVisitor", texted);
		await makePass("Rosa Lindqvist", "dayVisitor", texted);
		await openChange(/^Rosa Lindqvist, .*Ready$/);
		type(MOBILE, "415 555 0199");
		await see("Replaces ••• 0142");
		await tap(/^Save/);
		await seeScreen("Rosa Lindqvist");
		expect(await resident.get("/guests")).toMatchObject([{ mobile: "+14155550199" }]);
	});

	test("keeps what changed elsewhere while it was open, heard of or not", async () => {
		const { id } = await makePass("Dana Riuz");
		await openChange(/^Dana Riuz, /);
		type(NAME, "Dana Ruiz");
		network.refuse(/upcoming/);
		await resident.patch(`/passes/${id}`, { startDate: "2027-03-13" });
		await waitFor(() => expect(picked("Start date")).toBe("Sat, Mar 13"));
		await resident.patch(`/passes/${id}`, { note: "Blue van" });
		await tap("Save");
		await seeScreen("Dana Ruiz");
		expect(await upcoming()).toMatchObject([{ startDate: "2027-03-13", note: "Blue van" }]);
	});

	test("does not ask again for what the office denies while it is open", async () => {
		const { id } = await approve(await makePass("Bay Pools", "contractor"));
		await resident.patch(`/passes/${id}`, { endDate: "2027-03-12" });
		await openChange(/^Bay Pools, /);
		await office.post(`/staff/passes/${id}/change/deny`, { reason: "Road works" });
		await waitFor(() => expect(picked("End date")).toBe("Wed, Mar 10"));
		type(NOTE, "Side gate");
		await tap("Save");
		await see("The office denied your change: Road works");
		expect(await upcoming()).toMatchObject([{ pendingChange: null, note: "Side gate" }]);
	});

	test("gives way when the pass ends meanwhile", async () => {
		const pass = await makePass("Dana Ruiz");
		await openChange(/^Dana Ruiz, /);
		await resident.post(`/passes/${pass.id}/cancel`);
		await see("This pass was cancelled.");
		await waitFor(() => expect(buttonNames(/^Save$/)).toEqual([]));
	});
});

test("weekdays appear only under a multi-day type's dates", async () => {
	await signInToForm("Nanny Jo");
	expect(buttonNames(/Every day/)).toEqual([]);
	await chooseType("houseGuest");
	await pickDate("End date", "2027-03-28");
	await tap("Every day");
	for (const name of ["Saturday", "Sunday"]) fireEvent.press(screen.getByRole("switch", { name }));
	await see("Mon–Fri, Mar 10–26");
	await tap("Send");
	await see("House guest · Mon–Fri, Mar 10–26");
	expect(await upcoming()).toMatchObject([{ weekdays: [1, 2, 3, 4, 5], endDate: "2027-03-26" }]);
});

test("a server from before changes, weekdays and parties is offered none of them", async () => {
	network.rewrite(/^GET \/me$/, ({ revisions: _, ...me }) => me);
	await signInToForm("Nanny Jo");
	await chooseType("houseGuest");
	expect(buttonNames(/Every day|Add guests/)).toEqual([]);
	await tap("Send");
	await see("Pass ready");
	expect(buttonNames(/^Change$/)).toEqual([]);
});

test("with a server that cannot settle keys, its list shows that a lost Send landed", async () => {
	network.rewrite(/^GET \/me$/, ({ revisions: _, ...me }) => me);
	network.refuse(/settle$/);
	await signInToForm("Gil Amari");
	network.loseReply(/^POST \/passes$/);
	await tap("Send");
	await inTime(() => screen.getByText("The pass for Gil Amari went through as first sent."));
	await tap("Done");
	await see("Pass ready");
	expect(await upcoming()).toHaveLength(1);
});
