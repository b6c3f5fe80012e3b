import { expect, test } from "vitest";
import { MINUTE, times, TODAY } from "../world";
import { guests, openWithReceivers } from "./receivers";

async function open() {
	const world = await openWithReceivers();
	return {
		...world,
		ask: (guestName: string) => world.send(world.job({ guestName })),
		inbox: () => world.mailTo(world.community.officeEmail),
	};
}

function linesOf({ text }) {
	return text.split("\n").filter((line) => line.startsWith("- "));
}

test("the first request is mailed at once, and later ones together after 15 minutes", async () => {
	const world = await open();
	await world.send();
	expect(await world.inbox()).toEqual([]);

	const first = await world.ask("Harbor Roofing");
	expect(await world.inbox()).toMatchObject([
		{
			subject: "Cypress Point: 1 awaiting approval",
			text: expect.stringContaining(`Approve or deny them: ${world.url}/office\n`),
		},
	]);

	await world.ask("Pool Co");
	await world.act(first, "approve");
	await world.change(first, { guestName: "Bay Roofing" });
	await world.resident.post("/parties", {
		name: "Crew",
		guests: guests(3),
		passTypeId: world.types.contractor.id,
		startDate: TODAY,
		endDate: TODAY,
	});
	await world.elapse(14 * MINUTE);
	expect(await world.inbox()).toHaveLength(1);
	await world.elapse(MINUTE);
	expect(linesOf((await world.inbox())[1])).toEqual([
		"- Pool Co · Contractor · Wed, Mar 10–Fri, Mar 12 · asked by Ana Peña, 12B",
		"- Crew (3 guests) · Contractor · Wed, Mar 10 · asked by Ana Peña, 12B",
		"- Change to Bay Roofing · Contractor · Wed, Mar 10–Fri, Mar 12 · asked by Ana Peña, 12B",
	]);

	await world.elapse(60 * MINUTE);
	expect(await world.inbox()).toHaveLength(2);
	expect(await world.outbox()).toEqual([]);
});

test("what was decided meanwhile is not mailed, and holds up no later request", async () => {
	const world = await open();
	const first = await world.ask("Harbor Roofing");
	await world.idle();
	for (const pass of [first, await world.ask("Pool Co")]) await world.act(pass, "approve");
	await world.elapse(16 * MINUTE);
	await world.ask("Elm Tree Care");
	expect((await world.inbox()).map(linesOf)).toEqual([
		[expect.stringContaining("Harbor Roofing")],
		[expect.stringContaining("Elm Tree Care")],
	]);
});

test("it goes to each active office account of the community that wants it", async () => {
	const { community, smtp, ...world } = await open();
	const [colleague, unwilling, former] = await times(3, () => community.addStaff("office"));
	await unwilling.patch("/staff/me", { mailRequests: false });
	await world.office.post(`/staff/members/${former.id}/deactivate`);
	await community.addStaff("gate");
	await world.office.post("/staff/members", {
		displayName: "Invited",
		email: "invited@example.com",
		role: "office",
	});
	await world.addCommunity({ name: "Elsewhere" });
	await world.idle();
	smtp.inbox.length = 0;

	await world.ask("Harbor Roofing");
	await world.idle();
	expect(smtp.inbox.map(({ recipient }) => recipient).sort()).toEqual(
		[community.officeEmail, colleague.email].sort(),
	);
});

test("requests made during a long outage make one mail when it ends", async () => {
	const world = await open();
	world.smtp.answer = () => "421 Closed";
	for (const name of ["Harbor Roofing", "Pool Co", "Elm Tree Care"]) {
		await world.ask(name);
		await world.elapse(20 * MINUTE);
	}
	world.smtp.answer = () => undefined;
	for (let turn = 0; turn < 4; turn++) await world.elapse(10 * MINUTE);
	expect((await world.inbox()).map((mail) => linesOf(mail).length)).toEqual([3]);
});
