import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Haptics from "expo-haptics";
import { Linking, RefreshControl } from "react-native";
import {
	announcements,
	buttonNames,
	closeApp,
	gone,
	heldRequests,
	inTime,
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
import { admit, approve, makePass, makePastGuest, office, resident, world } from "./support/world";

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
		await see(/^Waiting for /);
		await see("We'll text ••• 0177 when it's ready");
		await see("Note: Ladder truck");
		expect(screen.queryByRole("img")).toBeNull();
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
		await see(/^Last arrived at 3:0\d AM$/);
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
			"Bay Pools, Contractor · Mar 10, Ready",
			"Later, Day visitor · Mar 11, Ready",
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

	test("asks less and less often while the server is away, and returns by itself", async () => {
		await signIn();
		network.refuse();
		network.requests = [];
		await tap("Refresh");
		await see(UNREACHABLE);
		await inTime(() => expect(network.named(LIST).length).toBeGreaterThan(7));
		const times = network.named(LIST).map(({ atMs }) => atMs);
		expect(times[7]! - times[0]!).toBeGreaterThan(20_000);
		network.restore();
		await inTime(() => expect(screen.queryByText(UNREACHABLE)).toBeNull());
	});

	test("the office's settings reach the open app untouched", async () => {
		await signIn();
		await office.patch("/staff/community", { name: "Cypress Cove", securityPhone: "+14155550100" });
		await seeScreen("Cypress Cove");
		await tap("Call security");
		await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith("tel:+14155550100"));
	});

	test("pulling down fetches everything again", async () => {
		await signIn();
		network.rewrite(/^GET \/me/, (me) => ({
			...me,
			community: { ...me.community, name: "Cypress Shores" },
		}));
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
		expect(buttonNames(/Bay Pools/)).toEqual([]);
		await tap("Call security");
		expect(Linking.openURL).toHaveBeenCalledWith("tel:+14155550100");
	});

	test("a saved pass stays for all 25 hours of the day on which the clocks go back", async () => {
		await makePass("Dana Ruiz", "dayVisitor", { startDate: "2027-11-07" });
		await travelTo("2027-11-06T19:00:00Z");
		await signIn();
		phone.setOnline(false);
		phone.setClock("2027-11-08T07:15:00Z");
		await restartApp();
		await see("Day visitor · Nov 7");
		phone.setClock("2027-11-08T08:01:00Z");
		await see(NO_PASSES);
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
