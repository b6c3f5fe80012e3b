import { describe, expect, test } from "vitest";
import { DAY, MINUTE, TEXTED, TODAY } from "../world";
import { guests, openWithReceivers } from "./receivers";

async function open() {
	const world = await openWithReceivers();
	const inbox = () => world.mailTo(world.resident.email);
	return {
		...world,
		inbox,
		subjects: async () => (await inbox()).map(({ subject }) => subject),
		sendParty: (type, fields = {}) =>
			world.resident.post("/parties", {
				name: "Birthday",
				guests: guests(3),
				passTypeId: world.types[type].id,
				startDate: TODAY,
				endDate: TODAY,
				...fields,
			}),
	};
}

const JOB = "Harbor Roofing, Wed, Mar 10–Fri, Mar 12";

test("an approval is mailed once, with a link to the app and no code", async () => {
	const world = await open();
	const pass = await world.send(world.job());
	await world.act(pass, "approve");
	await world.act(pass, "approve");
	expect(await world.inbox()).toMatchObject([
		{
			subject: `Approved: ${JOB}`,
			text: [
				"Hello Ana Peña,",
				`The office of Cypress Point approved your request for ${JOB}.`,
				`Open the pass: ${world.url}/app/pass/${pass.id}`,
				"You can turn these mails off in the app's Settings.\n",
			].join("\n\n"),
		},
	]);
});

test("a denial gives its reason, in the resident's language", async () => {
	const world = await open();
	await world.resident.patch("/me", { locale: "es" });
	await world.act(await world.send(world.job()), "deny", { reason: "No <work> on Sunday" });
	expect(await world.inbox()).toMatchObject([
		{
			subject: "Denegado: Harbor Roofing, mié, 10 mar–vie, 12 mar",
			text: expect.stringContaining("Motivo: No <work> on Sunday"),
			html: false,
		},
	]);
});

test("the office's cancellation and a lapse are mailed, and the resident's own doing is not", async () => {
	const world = await open();
	await world.resident.post(`/passes/${(await world.send()).id}/cancel`);
	await world.act(await world.send(world.dayPass({ guestName: "Lee Park" })), "cancel");
	await world.send();
	await world.send(world.job());
	await world.elapse(3 * DAY);
	await world.expire();
	expect(await world.subjects()).toEqual([
		"Cancelled by the office: Lee Park, Wed, Mar 10",
		`Not answered in time: ${JOB}`,
	]);
});

test("the decisions on a change are mailed", async () => {
	const world = await open();
	const pass = await world.send(world.job());
	await world.act(pass, "approve");
	await world.change(pass, { endDate: "2027-03-19" });
	await world.act(pass, "change/deny", { reason: "Too long" });
	expect(
		(await world.inbox()).find(({ subject }) => subject === `Change denied: ${JOB}`).text,
	).toContain("Reason: Too long");
	await world.change(pass, { endDate: "2027-03-15" });
	await world.act(pass, "change/approve");
	expect((await world.subjects()).slice(2)).toEqual([
		"Change approved: Harbor Roofing, Wed, Mar 10–Mon, Mar 15",
	]);
});

test("nothing is mailed to a resident who has switched it off, or been deactivated", async () => {
	const world = await open();
	const [first, second] = [await world.send(world.job()), await world.send(world.job())];
	await world.resident.patch("/me", { mailUpdates: false });
	await world.act(first, "approve");
	await world.resident.patch("/me", { mailUpdates: true });
	await world.office.post(`/staff/residents/${world.resident.id}/deactivate`);
	await world.act(second, "deny", { reason: "Moved out" });
	expect(await world.inbox()).toEqual([]);
});

test("after an outage, an approval that no longer holds is not mailed", async () => {
	const world = await open();
	const pass = await world.send(world.job());
	world.smtp.answer = () => "421 Closed";
	await world.act(pass, "approve");
	await world.act(pass, "cancel");
	for (let minute = 0; minute < 5; minute++) await world.elapse(MINUTE);
	world.smtp.answer = () => undefined;
	await world.elapse(5 * MINUTE);
	expect(await world.subjects()).toEqual([`Cancelled by the office: ${JOB}`]);
});

test("a text that fails after approval is mailed", async () => {
	const world = await open();
	world.channel.answer = () => 400;
	await world.act(await world.send(world.job(TEXTED)), "approve");
	expect((await world.subjects()).sort()).toEqual([`Approved: ${JOB}`, `Text not sent: ${JOB}`]);
});

test("a guest's first entry of each day is mailed to a resident who asks for that", async () => {
	const world = await open();
	await world.act(await world.send(), "admit");
	expect(await world.inbox()).toEqual([]);

	await world.resident.patch("/me", { mailArrivals: true });
	const pass = await world.send(world.stay());
	for (const wait of [MINUTE, DAY, MINUTE]) {
		await world.act(pass, "admit");
		await world.elapse(wait);
	}
	expect(await world.inbox()).toMatchObject([
		{
			subject: "Dana Ruiz has arrived",
			text: expect.stringContaining("gate of Cypress Point on Wed, Mar 10 at 10:00 AM."),
		},
		{ text: expect.stringContaining("on Thu, Mar 11 at 10:01 AM.") },
	]);
});

describe("a party", () => {
	test("has one mail for its decision, and one for a guest decided alone", async () => {
		const world = await open();
		const party = await world.sendParty("contractor");
		await world.act(party.passes[2], "deny", { reason: "Barred" });
		await world.idle();
		await world.office.post(`/staff/parties/${party.id}/approve`);
		expect(await world.inbox()).toMatchObject([
			{ subject: "Denied: Guest 3, Wed, Mar 10" },
			{
				subject: "Approved: Birthday, Wed, Mar 10",
				text: expect.stringContaining(
					`Ready: 2\nDenied: 1\n\nSee each guest: ${world.url}/app/party/${party.id}`,
				),
			},
		]);
	});

	test("has one mail for its arrivals", async () => {
		const world = await open();
		await world.resident.patch("/me", { mailArrivals: true });
		for (const pass of (await world.sendParty("dayVisitor")).passes) {
			await world.act(pass, "admit");
			await world.elapse(60 * MINUTE);
		}
		expect(await world.inbox()).toMatchObject([
			{
				subject: "Guest 1 has arrived",
				text: expect.stringContaining("the first guest of Birthday"),
			},
		]);
	});

	test("has one mail when its texts fail", async () => {
		const world = await open();
		world.channel.answer = () => 400;
		const texted = { name: undefined, guests: guests(20, { mobiles: true }), textRequested: true };
		await world.sendParty("dayVisitor", texted);
		expect(await world.subjects()).toEqual(["Text not sent: your party, Wed, Mar 10"]);
	});

	test("has one mail when it lapses, however large", async () => {
		const world = await open();
		await world.sendParty("contractor", { guests: guests(120) });
		await world.elapse(DAY);
		await world.expire();
		expect(await world.subjects()).toEqual(["Not answered in time: Birthday, Wed, Mar 10"]);
	});
});
