import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Haptics from "expo-haptics";
import { router } from "expo-router";
import { Linking, RefreshControl } from "react-native";
import {
	announcements,
	buttonNames,
	closeApp,
	gone,
	heldRequests,
	NO_PASSES,
	openApp,
	openForm,
	restartApp,
	savedState,
	see,
	seeScreen,
	signIn,
	submitSignIn,
	synced,
	tap,
	travelTo,
	UNREACHABLE,
} from "./support/app";
import { network } from "./support/network";
import { phone } from "./support/phone";
import {
	admit,
	approve,
	deny,
	makePass,
	makePastGuest,
	office,
	resident,
	world,
} from "./support/world";

const LIST = /upcoming=true/;

describe("Pass Detail says what the status means", () => {
	test("while pending, with no code anywhere", async () => {
		await makePass("Harbor Roofing", "contractor", {
			guestMobile: "+14155550177",
			textRequested: true,
			note: "Ladder truck",
		});
		await signIn();
		await tap(/^Harbor Roofing, /);
		await see(/^Sent for approval at 3:0\d AM$/);
		await see("We'll text ••• 0177 when it's ready");
		await see("Note: Ladder truck");
		expect(buttonNames(/./)).toEqual(["Back", "Call security", "Invite again", "Cancel pass"]);
		const saved = JSON.parse((await AsyncStorage.getItem("guest-pass.passes"))!);
		expect(saved.state.passes).toMatchObject([{ code: null, link: null }]);
	});

	test("for a pass that starts later", async () => {
		await makePass("Priya Nair", "houseGuest", { startDate: "2027-03-20", endDate: "2027-03-23" });
		await signIn();
		await tap("Priya Nair, House guest · Mar 20–23, Ready");
		await see("Valid from Sat, Mar 20");
	});

	test("as a guest comes and goes", async () => {
		const pass = await makePass("Priya Nair", "houseGuest", { endDate: "2027-03-13" });
		await signIn();
		await tap(/^Priya Nair, /);
		await admit(pass);
		await see("1 entry so far");
		await admit(pass);
		await see("2 entries so far");
		await see(/^Arrived at 3:0\d AM$/);
		await office.post(`/staff/passes/${pass.id}/use`);
		await see("Used");
		expect(screen.queryByRole("img")).toBeNull();
	});
});

describe("live", () => {
	test("Home is sorted by start date, and shows a decision untouched, with a haptic and a word", async () => {
		await makePass("Later", "dayVisitor", { startDate: "2027-03-11" });
		const pass = await makePass("Bay Pools", "contractor");
		await signIn();
		await approve(pass);
		await gone("Awaiting approval");
		expect(buttonNames(/Ready$/)).toEqual([
			"Bay Pools, Contractor · Today, Ready",
			"Later, Day visitor · Tomorrow, Ready",
		]);
		expect(announcements()).toEqual(["Bay Pools's pass was approved"]);
		expect(Haptics.notificationAsync).toHaveBeenCalledWith("success");
	});

	test("one request is held, which stops in the background or offline and resumes after", async () => {
		const pass = await makePass("Bay Pools", "contractor");
		await signIn();
		phone.setAppState("background");
		await waitFor(() => expect(heldRequests()).toEqual([]));
		await approve(pass);
		phone.setAppState("active");
		await see("Ready");
		await synced();

		phone.setOnline(false);
		await waitFor(() => expect(heldRequests()).toEqual([]));
		await resident.post(`/passes/${pass.id}/cancel`);
		phone.setOnline(true);
		await see(NO_PASSES);
		await synced();
	});

	test("backs off while the server is away, and returns by itself", async () => {
		await signIn();
		network.refuse();
		const random = jest.spyOn(Math, "random").mockReturnValue(0.5);
		await tap("Refresh");
		await see(UNREACHABLE);
		await waitFor(() => expect(phone.delaysMs).toEqual(expect.arrayContaining([375, 750, 1500])));
		random.mockRestore();
		network.restore();
		await gone(UNREACHABLE);
	});

	test("pulling down fetches everything again", async () => {
		await signIn();
		await office.patch("/staff/community", { name: "Cypress Shores" });
		fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");
		await seeScreen("Cypress Shores");
		await waitFor(() =>
			expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false),
		);
	});

	test("a late list does not revive a cancelled pass", async () => {
		await makePass("Dana Ruiz");
		await signIn();
		const stale = network.holdReply(LIST);
		await tap("Refresh");
		await stale.answered;
		await tap(/^Dana Ruiz, .*Ready/);
		await tap("Cancel pass");
		await tap("Yes, cancel pass");
		await see(NO_PASSES);

		// No newer list may come to put things right.
		const newer = network.holdReply(LIST);
		stale.release();
		await newer.answered;
		expect(screen.queryByText("Ready")).toBeNull();
	});

	test("a late list does not drop a pass that was made since", async () => {
		await signIn();
		const stale = network.holdReply(LIST);
		await tap("Refresh");
		await stale.answered;
		await openForm("Dana Ruiz");
		await tap("Send");
		await see("Pass ready");
		const newer = network.holdReply(LIST);
		stale.release();
		await newer.answered;
		await tap("Back");
		await see("Ready");
	});
});

describe("notices", () => {
	test("tell what ended while the app was closed, and stay until dismissed", async () => {
		const denied = await makePass("Bay Pools", "contractor");
		const cancelled = await makePass("Dana Ruiz");
		await makePass("Harbor Roofing", "contractor");
		await signIn();
		await closeApp();
		await deny(denied, "No work permits on Sunday");
		await office.post(`/staff/passes/${cancelled.id}/cancel`);
		await travelTo("2027-03-12T18:00:00Z");
		await world.expire();
		await openApp();

		await see("Dana Ruiz was cancelled");
		await see("Harbor Roofing wasn't approved in time");
		await tap("Bay Pools was denied, No work permits on Sunday");
		await seeScreen("Bay Pools");
		await tap("Back");
		await tap("Dismiss: Bay Pools was denied");
		await waitFor(async () =>
			expect((await resident.get(`/passes/${denied.id}`)).dismissed).toBe(true),
		);
		await restartApp();
		await synced();
		expect(buttonNames(/^Dismiss/)).toHaveLength(2);
	});

	test("tell of each arrival, and can be dismissed offline", async () => {
		const pass = await makePass("Priya Nair", "houseGuest", { endDate: "2027-03-13" });
		await signIn();
		await admit(pass);
		await see("Priya Nair arrived");

		phone.setOnline(false);
		network.refuse();
		await tap("Dismiss: Priya Nair arrived");
		await gone("Priya Nair arrived");
		network.restore();
		phone.setOnline(true);
		await waitFor(async () =>
			expect((await resident.get(`/passes/${pass.id}`)).dismissed).toBe(true),
		);
		await admit(pass);
		await see("Priya Nair arrived");
	});
});

test("Earlier passes pages past the upcoming ones", async () => {
	await makePastGuest("Long Ago");
	let added = 0;
	do await Promise.all(Array.from({ length: 20 }, () => makePass(`Guest ${++added}`)));
	while ((await resident.get("/passes")).length > added);
	await signIn();
	act(() => router.push("/earlier"));
	await see("Long Ago");
	expect(buttonNames(/ · /)).toEqual(["Long Ago, Day visitor · Today, Cancelled"]);
});

describe("without the server", () => {
	test("saved passes show before any reply", async () => {
		await makePass("Dana Ruiz");
		await signIn();
		network.always(/./, () => new Promise(() => {}));
		await restartApp();
		await seeScreen("Cypress Point");
		await see("Ready");
	});

	test("a failure leaves the cache alone and signs no one out, even with an expired token", async () => {
		await makePass("Dana Ruiz");
		await signIn();
		await closeApp();
		const saved = await savedState();
		await travelTo("2027-03-10T20:00:00Z");
		network.always(
			/refresh/,
			async () => ({ status: 403, text: async () => "<h1>Hotel Wi-Fi</h1>" }) as any,
		);
		await openApp();
		await see(UNREACHABLE);
		await see(/^Last updated at 3:0\d AM$/);
		await see("Ready");
		expect(await savedState()).toEqual(saved);
	});

	test("saved passes leave at the community's midnight, and Call security still works", async () => {
		await office.patch("/staff/community", { securityPhone: "+14155550100" });
		await makePass("Dana Ruiz");
		await makePass("Bay Pools", "contractor");
		await signIn();
		phone.setOnline(false);
		phone.setClock("2027-03-11T07:55:00Z");
		await restartApp();
		await see("Ready");
		phone.setClock("2027-03-11T08:01:00Z");
		await see(NO_PASSES);
		await see("Bay Pools wasn't approved in time");
		await tap("Call security");
		expect(Linking.openURL).toHaveBeenCalledWith("tel:+14155550100");
	});

	test.each(["{not json", '{"version":1,"state":{"passes":[{"id":7}],"me":3,"guests":"x"}}'])(
		"a damaged cache is dropped and fetched again: %s",
		async (damage) => {
			await makePass("Dana Ruiz");
			await signIn();
			await closeApp();
			for (const key of await AsyncStorage.getAllKeys()) await AsyncStorage.setItem(key, damage);
			await openApp();
			await seeScreen("Cypress Point");
			await see("Ready");
		},
	);
});

test("the next account sees nothing of the last, not even from a late reply", async () => {
	const neighbour = await world.addResident({ displayName: "Ben Ito" });
	await makePastGuest("Rosa Lindqvist");
	await makePass("Dana Ruiz");
	await signIn();
	const late = network.holdReply(/send-again/);
	await tap("Send again to Rosa Lindqvist");
	await late.answered;
	await tap("Settings");
	await tap("Sign out");
	await seeScreen("Guest Pass");
	await submitSignIn(neighbour);
	await synced();

	late.release();
	await waitFor(() => expect(network.named(/send-again/)).toMatchObject([{ open: false }]));
	await tap("Refresh");
	await synced();
	await see(NO_PASSES);
	expect(screen.queryByText(/Rosa|Dana/, { includeHiddenElements: true })).toBeNull();
	expect(JSON.stringify(await savedState())).not.toMatch(/Rosa|Dana|Ana Peña/);
});
