import { expect, test } from "vitest";
import { hiddenField, useSite } from "./visitor";

const site = useSite();
const textOf = async (path: string) => (await site.office.get(path)).text;

async function askForChange(fields: object) {
	const { id } = await site.sendPass("Bay Pools", "contractor");
	await site.community.office.post(`/staff/passes/${id}/approve`);
	await site.resident.patch(`/passes/${id}`, fields);
	return id;
}

test("each request says when it was asked, and those that start soon are marked and counted", async () => {
	await site.sendPass("Later", "contractor", { startDate: "2027-03-12" });
	await site.sendPass("Soon", "contractor", { startDate: "2027-03-11" });
	await site.sendPass("Now", "contractor", { weekdays: [1, 2, 3, 4, 5] });
	const text = await textOf("/office");
	expect(text).toMatch(/^\(3\) Approvals, 2 by tomorrow · /);
	expect(text).toMatch(/NowContractor · Mon–Fri, Mar 10–19.*Starts today.*Soon.*Starts tomorrow/);
	expect(text).toMatch(/Later.*Asked Mar 10, 2027 at 9:38 AMApprove/);
});

test("every decision on the pages carries the version that was shown", async () => {
	const { id } = await site.sendPass("Elm Tree Care", "contractor");
	await askForChange({ guestName: "Bay Spas" });
	await site.resident.post("/parties", {
		guests: [{ guestName: "Abe Cole" }],
		passTypeId: site.community.types.contractor.id,
		startDate: "2027-03-12",
		endDate: "2027-03-12",
	});
	const pages = [
		await site.office.get("/office"),
		await site.office.get(`/office/passes/${id}/cancel`),
	];
	const forms = pages.flatMap(({ html }) => html.match(/action="\/office\/pa.*?<\/form>/g));
	expect(forms).toHaveLength(9);
	for (const form of forms) {
		const version = Number(hiddenField(form, "version")) + 1;
		const path = /action="([^"]+)"/.exec(form)![1];
		const refused = await site.office.post(path, { reason: "No", version: String(version) });
		expect([path, refused.status]).toEqual([path, 409]);
	}
});

test("a change's row ends in who decided it, and never in an earlier decision", async () => {
	const id = await askForChange({ guestName: "Bay Spas" });
	const keyOnShow = async () => hiddenField((await site.office.get("/office")).html, "request");
	const outcomeOf = (key: string) => textOf(`/office/outcomes?requests=${key}`);

	const denied = await keyOnShow();
	const { location } = await site.office.post(`/office/passes/${id}/change/deny`, { reason: "No" });
	expect(await textOf(location!)).toContain("Denied the change for Bay Pools.");
	expect(await outcomeOf(denied)).toContain("Change denied by Office: No");
	expect(await textOf("/office/passes")).toContain("Change denied by Office · No");

	await site.resident.patch(`/passes/${id}`, { guestName: "Bay Ponds" });
	const withdrawn = await keyOnShow();
	await site.resident.patch(`/passes/${id}`, { guestName: "Bay Pools" });
	expect(await outcomeOf(withdrawn)).toContain("This change no longer waits.");

	const stranger = site.visitor();
	await stranger.signIn((await site.server.addCommunity()).officeEmail);
	expect((await stranger.get(`/office/outcomes?requests=${denied}`)).text).not.toContain("denied");
});

test("a party whose guests differ is shown guest by guest", async () => {
	const party = await site.resident.post("/parties", {
		guests: [{ guestName: "Abe Cole" }, { guestName: "Bea Diaz" }],
		passTypeId: site.community.types.contractor.id,
		startDate: "2027-03-12",
		endDate: "2027-03-12",
	});
	const alike = await site.office.get("/office");
	expect(alike.text).toMatch(
		/Ana Peña's party2 guests · Contractor · Mar 12Host.*Abe Cole · Bea Diaz/,
	);
	expect(alike.html).not.toContain("<details open");

	await site.resident.patch(`/passes/${party.passes[1].id}`, { endDate: "2027-03-30" });
	const unlike = await site.office.get("/office");
	expect(unlike.text).toContain("2 guests · ContractorHost");
	expect(unlike.html).toMatch(/<details open.*Bea Diaz.*Mar 12–30/);
});

test("cancelling a pass that a colleague has ended says who did", async () => {
	const { id, version } = await site.sendPass("Bay Pools", "contractor");
	const colleague = await site.community.addStaff("office", "Pat Lee");
	await colleague.post(`/staff/passes/${id}/cancel`);
	const { text } = await site.office.post(`/office/passes/${id}/cancel`, { version });
	expect(text).toMatch(/already ended.*Cancelled by Pat Lee/);
	expect(text).not.toContain("Yes, cancel");
});
