import { expect, test } from "vitest";
import { PASSWORD, tokenOf } from "../stand-in";
import { useSite } from "./visitor";

const site = useSite();
const textOf = async (path: string | null) => (await site.office.get(path!)).text;

test("approvals come soonest first, with host, unit and note", async () => {
	await site.sendPass("Bay Pools", "contractor", { startDate: "2027-03-12" });
	await site.sendPass("Harbor Roofing", "contractor", { note: "Two vans" });
	await site.sendPass("Dana Ruiz", "dayVisitor");
	const text = await textOf("/office");
	expect(text).toMatch(/Harbor Roofing.*Host Ana Peña · Unit 12BTwo vans.*Bay Pools/);
	expect(text).not.toContain("Dana Ruiz");
});

test("a denial needs a reason, keeps one that is too long, and is put down to its author", async () => {
	const { id } = await site.sendPass("Bay Pools", "contractor");
	const deny = (reason: string) => site.office.post(`/office/passes/${id}/deny`, { reason });
	expect((await deny(" ")).text).toContain("Fill this in.");
	const refused = await deny("x".repeat(201));
	expect(refused.html).toContain(`value="${"x".repeat(201)}"`);
	expect(refused.html).toContain("<details open");

	expect(await textOf((await deny("No permit")).location)).toContain(
		"Denied the pass for Bay Pools.",
	);
	expect(await textOf("/office/passes?status=denied")).toContain("Denied by Office · No permit");
});

test("approving a pass that the resident has just cancelled says so", async () => {
	const { id } = await site.sendPass("Bay Pools", "contractor");
	await site.resident.post(`/passes/${id}/cancel`);
	const page = await site.office.post(`/office/passes/${id}/approve`);
	expect(page.status).toBe(409);
	expect(page.text).toContain("This pass was cancelled.");
});

test("an invitation keeps what was typed after an error, and then gives a link that works", async () => {
	const person = { displayName: "Mei Chen", email: site.resident.email, unit: "007" };
	const taken = await site.office.post("/office/invite", person);
	expect(taken.text).toContain("Someone already has this email.");
	expect(taken.html).toMatch(/value="Mei Chen".*value="007"/);

	const { location } = await site.office.post("/office/invite", {
		...person,
		email: "mei@example.com",
	});
	const { html } = await site.office.get(location!);
	const token = tokenOf(/id="link" value="([^"]+)"/.exec(html)![1]!);
	await site.server.anyone.post("/auth/set-password", { token, password: PASSWORD });
	expect(await textOf("/office/residents?q=MEI")).toMatch(/Mei ChenUnit 007.*Active/);
});

test("deactivating lists the open passes, and leaves those that the office doesn't cancel", async () => {
	const kept = await site.sendPass("Dana Ruiz", "dayVisitor");
	const dropped = await site.sendPass("Bay Pools", "contractor");
	const path = `/office/residents/${site.resident.id}`;
	expect(await textOf(`${path}/deactivate`)).toMatch(/Dana Ruiz.*Bay Pools/);

	const back = `${path}/deactivate`;
	const cancelled = await site.office.post(`/office/passes/${dropped.id}/cancel`, { back });
	expect(cancelled.location).toBe(`${back}?done=cancelled`);
	await site.office.post(`${path}/deactivate`);
	expect(await site.community.office.get("/staff/passes?status=ready")).toMatchObject([
		{ id: kept.id, host: { status: "deactivated" } },
	]);
	expect(await textOf((await site.office.post(`${path}/reactivate`)).location)).toContain("Active");
});

test("a long list of residents goes on to a next page, with its search", async () => {
	const rows = Array.from({ length: 60 }, (_, n) => `Lee ${100 + n},lee${n}@example.com,1`);
	await site.community.office.post(
		"/staff/residents/import",
		`name,email,unit\n${rows.join("\n")}`,
		{
			"content-type": "text/csv",
		},
	);
	const { html } = await site.office.get("/office/residents?q=lee");
	const next = /href="([^"]+)">Next page/.exec(html)![1]!.replaceAll("&amp;", "&");
	expect((await textOf(next)).match(/Lee \d+/g)).toHaveLength(10);
});

test("settings are saved together or not at all", async () => {
	const typed = {
		name: "Cypress",
		securityPhone: "(415) 555-0100",
		timezone: "america/new york",
		country: "us",
		maxPassDays: " 14 ",
	};
	const refused = await site.office.post("/office/settings", {
		...typed,
		securityPhone: "ask Gus",
	});
	expect(refused.status).toBe(422);
	expect(refused.html).toMatch(/value="Cypress".*value="ask Gus"/);
	expect((await site.resident.get("/me")).community.name).toBe("Cypress Point");

	await site.office.post("/office/settings", typed);
	expect((await site.resident.get("/me")).community).toMatchObject({
		securityPhone: "+14155550100",
		timezone: "America/New_York",
		maxPassDays: 14,
	});
});

test("a pass type's switches turn off as well as on", async () => {
	const { contractor, houseGuest } = site.community.types;
	await site.office.post(`/office/pass-types/${contractor.id}`, { label: "Trades", active: "on" });
	await site.office.post(`/office/pass-types/${houseGuest.id}`, { label: "House guest" });
	await site.office.post("/office/pass-types", {
		label: "Movers",
		active: "on",
		requiresApproval: "on",
	});
	expect(await site.resident.get("/pass-types")).toMatchObject([
		{ label: "Day visitor" },
		{ label: "Trades", multiDay: false, requiresApproval: false },
		{ label: "Movers", multiDay: false, requiresApproval: true },
	]);
});

test("the last office account cannot be deactivated", async () => {
	const { member } = await site.community.office.get("/staff/me");
	const page = await site.office.post(`/office/staff/${member.id}/deactivate`);
	expect(page.text).toContain("The last office account can't be deactivated.");
});

test("after a deletion, no page names the resident or their guests", async () => {
	const pass = await site.sendPass("Dana Ruiz", "dayVisitor");
	await site.office.post(`/gate/passes/${pass.id}/admit`);
	const { id } = await site.resident.post("/deletion-requests");
	expect(await textOf("/office/deletions")).toContain("Ana Peña");

	await site.office.post(`/office/deletions/${id}/complete`);
	for (const path of ["deletions", "residents", "passes", "log"]) {
		expect(await textOf(`/office/${path}`)).not.toMatch(/Ana Peña|Dana Ruiz|12B/);
	}
	expect(await textOf("/office/log")).toMatch(/Name erased.*Admitted by Office/);
});

test("another community's office finds nothing of ours", async () => {
	const pass = await site.sendPass("Bay Pools", "contractor");
	const stranger = site.visitor();
	await stranger.signIn((await site.server.addCommunity()).officeEmail);
	for (const page of [
		await stranger.get(`/office/residents/${site.resident.id}`),
		await stranger.get(`/office?decided=${pass.id}`),
		await stranger.get(`/gate/passes/${pass.id}`),
		await stranger.post(`/office/passes/${pass.id}/approve`),
	]) {
		expect(page.status).toBe(404);
		expect(page.text).not.toMatch(/Bay Pools|Ana Peña/);
	}
});
