import { waitFor } from "@testing-library/react-native";
import {
	buttonNames,
	closeApp,
	gone,
	NO_PASSES,
	openApp,
	restartApp,
	see,
	seeScreen,
	signIn,
	synced,
	tap,
	travelTo,
} from "./support/app";
import { network } from "./support/network";
import { phone } from "./support/phone";
import { admit, approve, deny, makePass, office, resident, world } from "./support/world";

const notices = () => buttonNames(/^Dismiss: /).map((name) => name.slice(9));
const isDismissed = async ({ id }: any) => (await resident.get(`/passes/${id}`)).dismissed;

function setConnected(connected: boolean) {
	if (connected) network.restore();
	else network.refuse();
	phone.setOnline(connected);
}

test("tell what was decided while the app was closed, by whom and of which pass", async () => {
	const sunday = await makePass("Pool Co", "contractor", { startDate: "2027-03-14" });
	const monday = await makePass("Pool Co", "contractor", { startDate: "2027-03-15" });
	const cancelled = await makePass("Dana Ruiz");
	await makePass("Harbor Roofing", "contractor");
	await signIn();
	await closeApp();
	await office.post(`/staff/passes/${cancelled.id}/cancel`);
	await deny(sunday, "No work permits on Sunday");
	await approve(monday);
	await travelTo("2027-03-12T18:00:00Z");
	await world.expire();
	await openApp();

	await tap("3 more updates");
	expect(buttonNames(/^The office/)).toEqual([
		"The office denied your request for Pool Co, Contractor · Mar 14, No work permits on Sunday",
		"The office cancelled the pass for Dana Ruiz, Day visitor · Mar 10",
		"The office didn't answer your request for Harbor Roofing, Contractor · Mar 10",
		"The office approved your request for Pool Co, Contractor · Mar 15",
	]);
	await tap(/^The office denied/);
	await seeScreen("Pool Co");
	await tap("Back");
	await tap(/^Dismiss: The office denied/);
	await waitFor(async () => expect(await isDismissed(sunday)).toBe(true));
	await restartApp();
	await synced();
	await see("2 more updates");
	expect(notices()).toEqual(["The office cancelled the pass for Dana Ruiz"]);

	await tap("Dismiss all");
	expect(notices()).toEqual([]);
	await waitFor(async () =>
		expect(await resident.get("/passes?upcoming=true&notices=true")).toMatchObject([
			{ id: monday.id, dismissed: true },
		]),
	);
});

test("guess nothing of requests that were decided while the phone was offline", async () => {
	const approved = await makePass("Bay Pools", "contractor");
	const denied = await makePass("Harbor Roofing", "contractor");
	await signIn();
	await closeApp();
	setConnected(false);
	await approve(approved);
	await deny(denied, "No permit");
	await travelTo("2027-03-11T16:00:00Z");
	await world.expire();
	await openApp();
	await see(NO_PASSES);
	expect(notices()).toEqual([]);
	await tap("Earlier passes");
	await waitFor(() => expect(buttonNames(/Status unknown$/)).toHaveLength(2));
	await tap("Back");

	setConnected(true);
	await waitFor(() =>
		expect(notices()).toEqual(["The office denied your request for Harbor Roofing"]),
	);
});

test("tell of each arrival, and a dismissal made offline outlasts a restart", async () => {
	const pass = await makePass("Priya Nair", "houseGuest", { endDate: "2027-03-13" });
	await signIn();
	await admit(pass);
	await see("Priya Nair arrived");

	setConnected(false);
	await tap("Dismiss: Priya Nair arrived");
	await gone("Priya Nair arrived");
	await restartApp();
	await see("Ready");
	expect(notices()).toEqual([]);
	setConnected(true);
	await waitFor(async () => expect(await isDismissed(pass)).toBe(true));
	await admit(pass);
	await see("Priya Nair arrived");
});

test("a late dismissal leaves newer news standing", async () => {
	const pass = await makePass("Bay Pools", "contractor");
	await approve(pass);
	await signIn();
	setConnected(false);
	await tap("Dismiss: The office approved your request for Bay Pools");
	await office.post(`/staff/passes/${pass.id}/cancel`);
	setConnected(true);

	await see("The office cancelled the pass for Bay Pools");
	// The pass is fetched once its dismissal has landed.
	await waitFor(() => expect(network.named(/^GET \/passes\//)).toMatchObject([{ open: false }]));
	expect(await isDismissed(pass)).toBe(false);
});

test("a text that fails after approval leads to sharing, and its row goes on saying so", async () => {
	await world.setTextMode("refuse");
	const pass = await makePass("Bay Pools", "contractor", {
		guestMobile: "+14155550177",
		textRequested: true,
	});
	await signIn();
	await approve(pass);
	await tap(/^Couldn't text Bay Pools, .*share the pass yourself$/);
	await see("Share by text");
	await tap("Back");
	await tap("Dismiss: Couldn't text Bay Pools");
	expect(buttonNames(/Bay Pools/)).toEqual(["Bay Pools, Contractor · Mar 10, Text failed, Ready"]);
});

test("a waiting change shows on its row, and its denial in a notice", async () => {
	const pass = await makePass("Bay Pools", "contractor");
	await approve(pass);
	await signIn();
	await resident.patch(`/passes/${pass.id}`, { endDate: "2027-03-12" });
	await see("Change awaiting approval: Mar 10–12");
	await office.post(`/staff/passes/${pass.id}/change/deny`, { reason: "Paving on Friday" });
	await gone("Change awaiting approval: Mar 10–12");
	expect(buttonNames(/^(The office|Bay)/)).toEqual([
		"The office denied your change for Bay Pools, Contractor · Mar 10, Paving on Friday",
		"Bay Pools, Contractor · Mar 10, Ready",
	]);
});
