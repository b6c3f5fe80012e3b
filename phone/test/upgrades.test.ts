import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { offered } from "./household";
import {
	buttonNames,
	closeApp,
	gone,
	inTime,
	openApp,
	restartApp,
	see,
	seeScreen,
	signIn,
	tap,
	UNREACHABLE,
} from "./support/app";
import { network } from "./support/network";
import { phone } from "./support/phone";
import { deny, makePass, makePastGuest, office, resident, RealResponse } from "./support/world";

const LIST = /upcoming=true/;
const GUESTS = /^GET \/guests/;

const FIRST_PASS_FIELDS = `id communityId residentId guestId guestName guestMobile passTypeId
	passTypeLabel multiDay startDate endDate note code link status denyReason endedAs textRequested
	textStatus entryCount lastEntryAt usedAt gateDate dismissed version createdAt updatedAt`;
const FIRST_GUEST_FIELDS = `id residentId name mobile lastPassTypeId lastTextRequested
	lastInvitedAt lastVisitAt recentInvites createdAt`;

/** As release 0.1.0 had them. */
const withOnly = (fields: string) => (items: any[]) =>
	items.map((item) => Object.fromEntries(fields.split(/\s+/).map((name) => [name, item[name]])));

test("a newer server's fields, statuses and endings still show the list, with no guess", async () => {
	await makePass("Dana Ruiz");
	await makePass("On Hold");
	await makePass("Barred");
	await makePastGuest("Theo Okafor");
	const news: Record<string, object> = {
		"Dana Ruiz": { lane: 2, textStatus: "read" },
		"On Hold": { status: "suspended" },
		Barred: { status: "cancelled", endedAs: "cancelled_by_security", code: null, link: null },
	};
	network.rewrite(LIST, (passes) =>
		passes.map((pass: any) => ({ ...pass, ...news[pass.guestName] })),
	);
	network.rewrite(GUESTS, (guests) => guests.map((guest: any) => ({ ...guest, photo: "x" })));
	await signIn();
	phone.setOnline(false);
	await restartApp();

	await see("Ready");
	expect(buttonNames(/Day visitor · Mar 10/)).toEqual([
		"There is news of the pass for Barred, Day visitor · Mar 10",
		"Dana Ruiz, Day visitor · Mar 10, Ready",
		"On Hold, Day visitor · Mar 10, Status unknown",
	]);
	expect(offered()).toContain("Theo Okafor");
	await tap(/^On Hold, .*unknown$/);
	await seeScreen("On Hold");
	expect(screen.queryByRole("img")).toBeNull();
	await tap("Back");
	await tap(/^There is news/);
	await seeScreen("Barred");
	expect(screen.queryByText(/office|you cancelled/i)).toBeNull();
});

test("the first release's server shows passes, notices and guests, and its settings arrive", async () => {
	await makePass("Dana Ruiz");
	await deny(await makePass("Bay Pools", "contractor"), "No permit");
	await makePastGuest("Theo Okafor");
	network.always(LIST, async (pass) => {
		const reply = await pass();
		if (reply.status !== 200) return reply;
		const body = JSON.stringify(withOnly(FIRST_PASS_FIELDS)(await reply.json()));
		return new RealResponse(body, { headers: { ETag: reply.headers.get("ETag")! } });
	});
	network.rewrite(GUESTS, withOnly(FIRST_GUEST_FIELDS));
	await signIn();
	await see("Ready");
	await see("The office denied your request for Bay Pools");
	await waitFor(() => expect(offered()).toContain("Theo Okafor"));
	expect(screen.queryByText(UNREACHABLE)).toBeNull();

	await office.patch("/staff/community", { name: "Cypress Shores" });
	phone.elapse(600_000);
	await inTime(() => screen.getByRole("heading", { name: "Cypress Shores" }));
});

test("the first release's saved passes, guests and dismissals open offline", async () => {
	await makePass("Dana Ruiz");
	await makePastGuest("Theo Okafor");
	const seen = await deny(await makePass("Bay Pools", "contractor"), "No permit");
	const unseen = await makePass("Harbor Roofing", "contractor");
	await signIn();
	await closeApp();
	const passes = await resident.get("/passes?upcoming=true&notices=true");
	const saved = {
		passes: { passes: withOnly(FIRST_PASS_FIELDS)(passes) },
		guests: { guests: withOnly(FIRST_GUEST_FIELDS)(await resident.get("/guests")) },
		// That release also let a resident dismiss its own guess that a request had lapsed.
		dismissals: { marks: [`${seen.id} denied 0`, `${unseen.id} unanswered 0`] },
	};
	for (const [name, state] of Object.entries(saved))
		await AsyncStorage.setItem(`guest-pass.${name}`, JSON.stringify({ version: 1, state }));
	await deny(unseen, "No permit");
	phone.setOnline(false);
	await openApp();

	await see("Ready");
	expect(offered()).toContain("Theo Okafor");
	expect(buttonNames(/^Dismiss/)).toEqual([]);
	phone.setOnline(true);
	await gone("Awaiting approval");
	await waitFor(async () =>
		expect(await resident.get(`/passes/${seen.id}`)).toMatchObject({ dismissed: true }),
	);
	expect(buttonNames(/^Dismiss/)).toEqual([
		"Dismiss: The office denied your request for Harbor Roofing",
	]);
});
