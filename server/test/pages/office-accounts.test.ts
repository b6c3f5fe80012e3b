import { describe, expect, test } from "vitest";
import { Undeliverable } from "../../core/context";
import { useSite } from "./visitor";

const site = useSite();
const textOf = async (path: string | null) => (await site.office.get(path!)).text;
const linkOn = ({ html }) => /id="link" value="([^"]+)"/.exec(html)?.[1];

describe("a new link", () => {
	test("shows at an address that can be reloaded, in that browser alone", async () => {
		const person = { displayName: "Gus Ward", email: "gus@example.com", role: "gate" };
		const { location } = await site.office.post("/office/staff", person);
		const link = linkOn(await site.office.get(location!));
		expect(link).toContain("/office/set-password?token=");
		expect(linkOn(await site.office.get(location!))).toBe(link);
		expect(linkOn(await site.office.get("/office/staff"))).toBeUndefined();

		await site.office.signIn((await site.server.addCommunity()).officeEmail);
		expect(linkOn(await site.office.get(location!))).toBeUndefined();
	});

	test("is not shown for another resident, nor once it is void", async () => {
		const path = `/office/residents/${site.resident.id}`;
		const { location } = await site.office.post(`${path}/invitation`);
		const other = await site.community.invite();
		expect(
			linkOn(await site.office.get(location!.replace(site.resident.id, other.id))),
		).toBeUndefined();
		await site.office.post(`${path}/deactivate`);
		expect(linkOn(await site.office.get(location!))).toBeUndefined();
	});

	test("follows a corrected email", async () => {
		const { id } = await site.community.invite();
		const { location } = await site.office.post(`/office/residents/${id}`, {
			email: "right@example.com",
		});
		const page = await site.office.get(location!);
		expect(page.text).toMatch(/Saved\..*pass this link on to right@example.com/);
		expect(linkOn(page)).toBeDefined();
	});
});

test("a refused invitation says so on each page, until it is resent", async () => {
	const { channels } = site.server.service.context;
	const accept = channels.mail;
	channels.mail = () => Promise.reject(new Undeliverable("550"));
	const person = { displayName: "Mei Chen", email: "mei@example.com", unit: "7" };
	const { location } = await site.office.post("/office/invite", person);
	await expect.poll(() => textOf(location)).toContain("the mail server refused this address");
	expect(await textOf("/office/residents?unreached=true")).toMatch(
		/1 invitation could not be mailed.*Mei Chen.*refused this address/,
	);

	channels.mail = accept;
	await site.office.post("/office/resend-invitations");
	await expect.poll(() => textOf("/office/residents")).toContain("Invitation mailed");
	expect(await textOf("/office/residents")).not.toContain("could not be mailed");
});

test("inviting a deactivated resident's email asks first whether it is the same person", async () => {
	const { id, email } = site.resident;
	await site.office.post(`/office/residents/${id}/deactivate`);
	const person = { displayName: "Lee Park", email, unit: "12B" };
	const asked = await site.office.post("/office/invite", person);
	expect(asked.html).toContain(`action="/office/residents/${id}/reactivate"`);
	expect(await site.community.office.get("/staff/residents")).toHaveLength(1);

	await site.office.post("/office/invite", { ...person, newOccupant: "yes" });
	expect(await site.community.office.get("/staff/residents?q=lee")).toMatchObject([
		{ email, status: "invited" },
	]);
});

test("an erased account offers nothing, and the office is told which accounts go with it", async () => {
	const { id, email } = site.resident;
	const path = `/office/residents/${id}`;
	expect(await textOf(path)).not.toContain("Delete their data");
	await site.office.post(`${path}/deactivate`);
	const again = await site.community.invite({ email, unit: "40" });
	await site.office.post(`/office/residents/${again.id}/deactivate`);
	await site.community.invite({ email, displayName: "Lee Park" });
	expect(await textOf(path)).toMatch(
		/erased too: Ana Peña, unit 40.*A similar account stays.*Lee Park/,
	);

	const { location } = await site.office.post(`${path}/erase`);
	for (const page of [location, `${path}/deactivate`, `/office/residents/${again.id}`]) {
		expect(await textOf(page)).toContain("Closed account");
		expect(await textOf(page)).not.toMatch(/Save|Reactivate|deactivate|Ana Peña/);
	}
});

test("the navigation counts the deletion requests that wait", async () => {
	await site.resident.post("/deletion-requests");
	expect(await textOf("/office")).toContain("Deletions (1 waiting)");
	await site.resident.delete("/deletion-requests");
	expect(await textOf("/office")).not.toContain("waiting)");
});

test("retiring the last type on offer asks first, and is then pointed out", async () => {
	const { dayVisitor, houseGuest, contractor } = site.community.types;
	const retire = ({ id, label }, more = {}) =>
		site.office.post(`/office/pass-types/${id}`, { label, ...more });
	await retire(houseGuest);
	await retire(contractor);
	expect((await retire(dayVisitor)).text).toContain("residents can't send passes");
	expect(await site.resident.get("/pass-types")).toHaveLength(1);
	expect(await textOf((await retire(dayVisitor, { confirmed: "yes" })).location)).toContain(
		"No type is offered",
	);
});

test("the pickers list current zone names, and keep an older one that is stored", async () => {
	await site.community.office.patch("/staff/community", { timezone: "Asia/Calcutta" });
	const { html } = await site.office.get("/office/settings");
	for (const zone of ["Europe/Kyiv", "Asia/Kolkata"])
		expect(html).toContain(`<option value="${zone}">`);
	expect(
		[...html.matchAll(/<option ([^>]*selected[^>]*)>([^<]*)/g)].map((option) => option[2]),
	).toEqual(["United States", "Calcutta (Asia)"]);
});

test("the mail switch is each account's own, and is not offered without a mail server", async () => {
	const colleague = await site.community.addStaff("office");
	await site.office.post("/office/settings/mail");
	expect((await site.community.office.get("/staff/me")).member.mailRequests).toBe(false);
	expect((await colleague.get("/staff/me")).member.mailRequests).toBe(true);
	expect(await textOf("/office/settings")).toContain("Mail me when a request waits");
	site.server.service.context.channels.mail = null;
	expect(await textOf("/office/settings")).not.toContain("Mail me");
});
