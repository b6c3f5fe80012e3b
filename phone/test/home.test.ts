import { screen, waitFor } from "@testing-library/react-native";
import { makeParty } from "./household";
import {
	announcements,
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
import {
	admit,
	approve,
	makePass,
	makePastGuest,
	office,
	resident,
	upcoming,
	world,
} from "./support/world";

const ROW = /, (Ready|Awaiting approval|Cancelled|Used|Expired|\d+ awaiting approval)$/;

/** The day headings and the rows under them, from top to bottom. */
function schedule() {
	return screen
		.getAllByRole(/heading|button/)
		.map(({ props }) => (props["aria-level"] === 2 ? props.children : props.accessibilityLabel))
		.filter((line) => ROW.test(line) || /^(Today|Tomorrow|\w{3}, \w{3} \d+)$/.test(line));
}

test("passes stand under the day on which they next work, by start date", async () => {
	await makePass("Nanny", "houseGuest", { endDate: "2027-03-19", weekdays: [1, 2, 3, 4, 5] });
	await makePass("Priya Nair", "houseGuest", { startDate: "2027-03-12", endDate: "2027-03-14" });
	await makePass("Monday", "dayVisitor", { startDate: "2027-03-15" });
	await makePass("Sunday", "dayVisitor", { startDate: "2027-03-14" });
	await makePass("Saturday", "dayVisitor", { startDate: "2027-03-13" });
	await travelTo("2027-03-13T18:00:00Z");
	await signIn();
	await waitFor(() =>
		expect(schedule()).toEqual([
			"Today",
			"Priya Nair, House guest · Mar 12–14, Ready",
			"Saturday, Day visitor · Mar 13, Ready",
			"Tomorrow",
			"Sunday, Day visitor · Mar 14, Ready",
			"Mon, Mar 15",
			"Nanny, House guest · Mon–Fri, Mar 10–19, Ready",
			"Monday, Day visitor · Mar 15, Ready",
		]),
	);
});

describe("Renew", () => {
	const renewals = () => buttonNames(/^Renew/);

	async function makeRegular(name: string, endDate: string) {
		const pass = await makePass(name, "houseGuest", { endDate, weekdays: [1, 2, 3, 4, 5] });
		await admit(pass);
		return pass;
	}

	test("is offered in the last three days of a week or more that was used", async () => {
		await makeRegular("Nanny", "2027-03-17");
		await makeRegular("Four Days Left", "2027-03-18");
		await makeRegular("Six Days", "2027-03-15");
		await makePass("Never Came", "houseGuest", { endDate: "2027-03-17" });
		await travelTo("2027-03-15T18:00:00Z");
		await signIn();
		await see("Ends Wed, Mar 17");
		expect(renewals()).toEqual(["Renew the pass for Nanny"]);

		await tap("Renew the pass for Nanny");
		await see("Pass ready");
		expect((await upcoming()).at(-1)).toMatchObject({
			guestName: "Nanny",
			startDate: "2027-03-18",
			weekdays: [1, 2, 3, 4, 5],
		});
		await tap("Back");
		await seeScreen("Cypress Point");
		expect(renewals()).toEqual([]);
	});

	test("stays dismissed, on other phones too", async () => {
		const { id } = await makeRegular("Nanny", "2027-03-17");
		await travelTo("2027-03-16T18:00:00Z");
		await signIn();
		await tap("Don't renew the pass for Nanny");
		expect(renewals()).toEqual([]);
		await waitFor(async () =>
			expect(await resident.get(`/passes/${id}`)).toMatchObject({ renewalDismissed: true }),
		);
		await restartApp();
		await see("Ready");
		expect(renewals()).toEqual([]);
	});
});

describe("a party", () => {
	const rows = () => buttonNames(ROW);

	test("is one row, which says how many wait, and one notice of their approval", async () => {
		const { id, passes } = await makeParty(30, {
			name: "Crew",
			passTypeId: world.types.contractor.id,
			startDate: "2027-03-13",
			endDate: "2027-03-13",
		});
		await signIn();
		expect(rows()).toEqual(["Crew, 30 guests · Sat, Mar 13, Awaiting approval"]);
		await approve(passes[0]);
		await see("29 awaiting approval");
		await office.post(`/staff/parties/${id}/approve`);
		await see("The office approved your request for 30 guests");
		expect(rows()).toEqual(["Crew, 30 guests · Sat, Mar 13, Ready"]);
		expect(announcements()).toEqual(["Guest 1's pass was approved", "29 passes have news"]);

		await tap(/^Dismiss: /);
		await waitFor(async () =>
			expect((await upcoming()).filter(({ dismissed }) => dismissed)).toHaveLength(30),
		);
		expect(network.named(/dismiss/)).toHaveLength(1);
	});

	test("has one notice of arrivals, and goes on counting them once that is dismissed", async () => {
		const { passes } = await makeParty(4);
		await signIn();
		await admit(passes[0]);
		await admit(passes[1]);
		await tap("Dismiss: 2 guests arrived");
		await waitFor(() => expect(network.named(/dismiss/)).toMatchObject([{ open: false }]));
		await admit(passes[2]);
		await see("4 guests · Wed, Mar 10 · 3 arrived");
		await closeApp();
		phone.setOnline(false);
		await openApp();
		await see("4 guests · Wed, Mar 10 · 3 arrived");
		expect(buttonNames(/^Dismiss/)).toEqual([]);
	});

	test("opens as a list, in which each pass has its status and opens as usual", async () => {
		const { passes } = await makeParty(3);
		await admit(passes[0]);
		await resident.post(`/passes/${passes[1].id}/cancel`);
		await signIn();
		await tap("Guest 1 and 1 more, 2 guests · Wed, Mar 10 · 1 arrived, Ready");
		await see("Cancelled");
		expect(rows()).toEqual([
			"Guest 1, Day visitor · Mar 10, Used",
			"Guest 2, Day visitor · Mar 10, Cancelled",
			"Guest 3, Day visitor · Mar 10, Ready",
		]);
		await tap(/^Guest 3/);
		await seeScreen("Guest 3");
	});

	test("of 200 that another phone cancels costs this one a few requests", async () => {
		const { id } = await makeParty(200);
		await signIn();
		const before = network.requests.length;
		await resident.post(`/parties/${id}/cancel`);
		await see(NO_PASSES);
		await synced();
		expect(network.requests.length - before).toBeLessThan(10);
	});
});

describe("Earlier passes", () => {
	test("pages past the upcoming ones", async () => {
		await makePastGuest("Long Ago");
		await makeParty(60);
		await signIn();
		await tap("Earlier passes");
		await see("Long Ago");
		expect(buttonNames(ROW)).toEqual(["Long Ago, Day visitor · Mar 10, Cancelled"]);
	});

	test("give a party that is over one row, with its whole count, though it spans pages", async () => {
		await makePastGuest("Long Ago");
		const { id, passes: invited } = await makeParty(120, { name: "Birthday" });
		await admit(invited[0]);
		await resident.post(`/parties/${id}/cancel`);
		const { passes } = await makeParty(2, { name: "Picnic" });
		await resident.post(`/passes/${passes[0].id}/cancel`);
		await signIn();
		await tap("Earlier passes");
		const rows = [
			"Guest 1, Day visitor · Mar 10, Cancelled",
			"Birthday, 120 guests · Wed, Mar 10 · 1 arrived, Used, Cancelled",
		];
		await waitFor(() => expect(buttonNames(ROW)).toEqual(rows));
		await tap("Show more");
		await see("Long Ago");
		expect(buttonNames(ROW)).toEqual([...rows, "Long Ago, Day visitor · Mar 10, Cancelled"]);
		expect(network.named(new RegExp(`^GET /parties/${id}`))).toHaveLength(1);
		await tap(/^Birthday, /);
		await seeScreen("Birthday");
	});

	test("are in the order of their visits, and tell a guest who came from a no-show", async () => {
		await makePass("Booked First", "dayVisitor", { startDate: "2027-03-14" });
		await admit(await makePass("Priya Nair", "houseGuest", { endDate: "2027-03-12" }));
		await makePass("No Show", "houseGuest", { startDate: "2027-03-11", endDate: "2027-03-12" });
		await travelTo("2027-03-16T18:00:00Z");
		await world.expire();
		await signIn();
		await tap("Earlier passes");
		await see("No Show");
		expect(buttonNames(ROW)).toEqual([
			"Booked First, Day visitor · Mar 14, Expired",
			"No Show, House guest · Mar 11–12, Expired",
			"Priya Nair, House guest · Mar 10–12 · Came once, Expired",
		]);
	});

	test("opened offline say so, and load on reconnecting", async () => {
		await makePastGuest("Long Ago");
		await signIn();
		phone.setOnline(false);
		await tap("Earlier passes");
		await seeScreen("Earlier passes");
		await see("Offline – showing saved passes");
		phone.setOnline(true);
		await see("Long Ago");
		await gone("Offline – showing saved passes");
	});
});
