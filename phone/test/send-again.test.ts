import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as fc from "fast-check";
import { Dimensions } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import {
	button,
	buttonNames,
	closeApp,
	field,
	openApp,
	openForm,
	picked,
	restartApp,
	see,
	seeScreen,
	signIn,
	signInToForm,
	tap,
	travelTo,
	type,
} from "./support/app";
import { network } from "./support/network";
import { phone } from "./support/phone";
import {
	admit,
	changeType,
	makePass,
	makePastGuest,
	resident,
	upcoming,
	world,
} from "./support/world";

const RESEND = /send-again$/;
const ROSA = "Send again to Rosa Lindqvist, ••• 0132";
const makeRosa = () =>
	makePastGuest("Rosa Lindqvist", "dayVisitor", {
		guestMobile: "+14155550132",
		textRequested: true,
	});
const offered = () => buttonNames(/^Send again to/).map((name) => name.slice(14));

function resize(height: number, fontScale: number) {
	act(() => Dimensions.set({ window: { width: 390, height, scale: 3, fontScale } }));
}

async function openPastGuests() {
	await tap("Past guests");
	await seeScreen("Past guests");
}

beforeEach(() => resize(844, 1));

describe("Recent guests", () => {
	test("are those with no pass today, regulars first, and fewer where there is less room", async () => {
		await makePastGuest("Cleaner");
		await makePastGuest("Cleaner");
		for (const name of ["Party One", "Party Two", "Party Three"]) await makePastGuest(name);
		await makePass("Here Today");
		await signIn();
		expect(offered()).toEqual(["Cleaner", "Party Three", "Party Two"]);
		resize(667, 1);
		expect(offered()).toEqual(["Cleaner", "Party Three"]);
		resize(844, 2);
		expect(offered()).toEqual(["Cleaner"]);
	});

	test("hold still while Home is in view", async () => {
		await makePastGuest("Theo Okafor");
		await makePastGuest("Priya Nair");
		await signIn();
		await makePass("Priya Nair");
		await see("Ready");
		expect(offered()).toEqual(["Priya Nair", "Theo Okafor"]);
		await tap("Settings");
		await tap("Passes");
		await waitFor(() => expect(offered()).toEqual(["Theo Okafor"]));
	});

	test("say what a tap will do, and one tap does it, with progress on its row", async () => {
		await makeRosa();
		await makePastGuest("Theo Okafor", "contractor");
		await signIn();
		await see("Day visitor · texts ••• 0132");
		await see("Contractor · needs approval");

		const reply = network.holdReply(RESEND);
		await tap("Send again to Theo Okafor");
		await reply.answered;
		expect(button("Send again to Theo Okafor")).toBeBusy();
		expect(button(ROSA)).not.toBeBusy();
		reply.release();
		await see("Sent for approval");
		expect(button("Cancel pass")).toBeEnabled();
	});

	test("stay listed offline, with the reason that Send again is off", async () => {
		await makeRosa();
		await signIn();
		phone.setOnline(false);
		await restartApp();
		await see("Send again needs a connection.");
		expect(button(ROSA)).toBeDisabled();
	});
});

describe("Send again", () => {
	beforeEach(async () => {
		await makeRosa();
		await signIn();
	});

	async function textsForOpenPasses() {
		const codes = (await upcoming()).map(({ code }) => code);
		return (await world.texts()).filter(({ body }) => codes.some((code) => body.includes(code)));
	}

	test("makes one pass of a double tap, and another of a later tap", async () => {
		await tap(ROSA);
		await tap(ROSA);
		await see("Texted to ••• 0132");
		expect(await upcoming()).toHaveLength(1);
		expect(await textsForOpenPasses()).toHaveLength(1);

		await tap("Back");
		await openPastGuests();
		await see("Day visitor · texts the guest · has a pass today");
		await tap(ROSA);
		await see("Pass ready");
		expect(await upcoming()).toHaveLength(2);
	});

	test("makes one pass through a timeout and a restart", async () => {
		const reply = network.holdReply(RESEND);
		await tap(ROSA);
		await reply.answered;
		phone.elapse(15_000);
		await see("Rosa Lindqvist: Couldn't reach the server. Try again.");
		await restartApp();
		await openPastGuests();
		await tap(ROSA);
		await see("Texted to ••• 0132");
		expect(await upcoming()).toHaveLength(1);
		expect(await textsForOpenPasses()).toHaveLength(1);
	});

	test("drops an unanswered key when the community's day ends", async () => {
		network.loseReply(RESEND);
		await tap(ROSA);
		await see(/^Rosa Lindqvist: Couldn't reach/);
		await closeApp();
		await travelTo("2027-03-11T18:00:00Z");
		await openApp();
		await tap(ROSA);
		await see("Day visitor · Today, Mar 11");
	});

	test("opens the form, and says why, when the type is retired", async () => {
		await changeType("dayVisitor", { active: false });
		await tap(ROSA);
		await see("Your community no longer offers this pass type. Choose another.");
		expect(field("Guest name")).toHaveDisplayValue("Rosa Lindqvist");
		expect(await upcoming()).toEqual([]);
	});
});

describe("Past guests", () => {
	test("starts empty", async () => {
		await signInToForm();
		await openPastGuests();
		await see("Guests you invite will appear here.");
	});

	test("shows visits and masked mobiles, tells namesakes apart, and searches past accents", async () => {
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

	test("a swipe deletes after five seconds of Undo, and leaves the guest's passes", async () => {
		await makePass("Dana Ruiz");
		await signIn();
		await openPastGuests();
		const swipe = () => act(() => screen.UNSAFE_getByType(Swipeable).props.onSwipeableOpen());
		swipe();
		expect(offered()).toEqual([]);
		await tap("Undo deleting Dana Ruiz");
		phone.elapse(5000);
		expect(offered()).toEqual(["Dana Ruiz"]);
		expect(network.named(/^DELETE/)).toEqual([]);

		swipe();
		phone.elapse(5000);
		await waitFor(async () => expect(await resident.get("/guests")).toEqual([]));
		expect(await upcoming()).toHaveLength(1);
	});

	test("Edit deletes without a swipe, and a delete that fails brings the guest back", async () => {
		await makePastGuest("Dana Ruiz");
		await signIn();
		await openPastGuests();
		await tap("Edit");
		await tap("Delete Dana Ruiz");
		network.refuse(/^DELETE/);
		phone.elapse(5000);
		await see("Dana Ruiz wasn't deleted. Couldn't reach the server. Try again.");
		expect(button("Delete Dana Ruiz")).toBeOnTheScreen();
	});

	test("a guest invited again during Undo is saved afresh", async () => {
		const { guestId } = await makeRosa();
		await signIn();
		await openPastGuests();
		await tap("Edit");
		await tap(/^Delete Rosa/);
		await tap("Back");
		await openForm("Rosa Lindqvist");
		await tap("Send");
		await see("Pass ready");
		phone.elapse(5000);
		const guests = await resident.get("/guests");
		expect(guests).toMatchObject([{ name: "Rosa Lindqvist", mobile: null }]);
		expect(guests[0].id).not.toBe(guestId);
	});
});

test("Invite again fills the form from a pass", async () => {
	await makePastGuest("Priya Nair", "houseGuest", {
		startDate: "2027-03-20",
		endDate: "2027-03-23",
		note: "Has a dog",
	});
	await signIn();
	await tap("Earlier passes");
	await tap(/^Priya Nair, .*Cancelled$/);
	await tap("Invite again");
	await seeScreen("New pass");
	expect(field("Guest name")).toHaveDisplayValue("Priya Nair");
	expect(field("Note (optional)")).toHaveDisplayValue("Has a dog");
	expect(["Pass type", "Start date", "End date"].map(picked)).toEqual([
		"House guest",
		"Wed, Mar 10",
		"Sat, Mar 13",
	]);
});

test("no order of creating, deleting and sending again texts a number other than the row's", async () => {
	const row = fc.nat(5);
	const step = fc.oneof(
		{
			weight: 3,
			arbitrary: fc.record({
				kind: fc.constant("create"),
				name: fc.constantFrom("Maria Garcia", "maria garcia", "Pat O’Neil"),
				mobile: fc.constantFrom(null, "+14155550101", "+14155550102"),
				// A guest changed on another device, which this phone has not heard of.
				unheard: fc.boolean(),
			}),
		},
		{ weight: 1, arbitrary: fc.record({ kind: fc.constant("delete"), row, sent: fc.boolean() }) },
		{ weight: 3, arbitrary: fc.record({ kind: fc.constant("send"), row }) },
	);
	const outcomes = { texted: 0, refused: 0 };
	const idle = () =>
		waitFor(() => expect(network.named(/guests/).filter(({ open }) => open)).toEqual([]));
	await signInToForm();
	await openPastGuests();

	async function create({ name, mobile, unheard }: any) {
		const fetched = network.named(/^GET \/guests/).length;
		if (unheard) network.refuse(/^GET \/guests/);
		await makePass(name, "dayVisitor", { guestMobile: mobile, textRequested: mobile !== null });
		await waitFor(() => expect(network.named(/^GET \/guests/).length).toBeGreaterThan(fetched));
		await idle();
		network.restore();
	}

	async function send(label: string) {
		const before = new Set((await upcoming()).map(({ id }) => id));
		const target = screen.queryAllByRole("button", { name: `Send again to ${label}` })[0];
		if (!target) return;
		fireEvent.press(target);
		await see(/^Pass ready$|number has changed|no longer saved/);
		const made = (await upcoming()).filter(({ id }) => !before.has(id));
		if (made.length === 0) return void outcomes.refused++;

		const [{ code, guestMobile, textRequested }] = made;
		const shown = label.match(/\d{4}$/)?.[0];
		expect(guestMobile?.slice(-4)).toBe(shown);
		if (textRequested) {
			await see(/^Texted to/);
			const texts = (await world.texts()).filter(({ body }) => body.includes(code));
			expect(texts.map(({ to }) => to.slice(-4))).toEqual([shown]);
			outcomes.texted++;
		}
		await tap("Back");
		await openPastGuests();
	}

	// The runs follow on from one another, which makes one long history.
	await fc.assert(
		fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 8 }), async (steps: any[]) => {
			for (const next of steps) {
				await idle();
				const label = offered()[next.row % offered().length];
				if (next.kind === "create") await create(next);
				else if (label && next.kind === "send") await send(label);
				else if (label) {
					act(() =>
						screen
							.UNSAFE_getAllByType(Swipeable)
							[next.row % offered().length].props.onSwipeableOpen(),
					);
					if (next.sent) phone.elapse(5000);
				}
			}
		}),
		{ seed: 4, numRuns: 5, endOnFailure: true },
	);
	expect(outcomes.texted).toBeGreaterThan(0);
});

test("a row that is out of date texts no one, and is brought up to date", async () => {
	await makePastGuest("Maria Garcia");
	await signIn();
	network.once(/^GET \/guests/, () => Promise.reject(new TypeError("Refused")));
	await makePass("Maria Garcia", "contractor", {
		guestMobile: "+14155550102",
		textRequested: true,
	});
	await see("Awaiting approval");
	await tap("Send again to Maria Garcia");
	await see(/This guest's number has changed/);
	expect(offered()).toEqual(["Maria Garcia, ••• 0102"]);
	expect(await upcoming()).toHaveLength(1);
});
