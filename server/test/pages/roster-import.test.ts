import { expect, test } from "vitest";
import { workbook } from "./roster-workbook";
import { hiddenField, useSite } from "./visitor";

const site = useSite();
const ROSTER = "name,email,unit\nMei Chen,mei@example.com,007\nTheo Okafor,theo@example.com,12B\n";

const send = (csv: string, query = "") =>
	site.community.office.send("POST", `/staff/residents/import${query}`, csv, {
		"content-type": "text/csv; charset=utf-8",
	});
const find = (q: string) => site.community.office.get(`/staff/residents?q=${q}`);

function upload(file: string | Blob, fields = {}) {
	const form = new FormData();
	for (const [name, value] of Object.entries(fields)) form.set(name, String(value));
	form.set("file", file);
	return form;
}

const confirm = ({ html }, fields = {}) =>
	upload(hiddenField(html, "file"), { previewed: hiddenField(html, "previewed"), ...fields });

async function invitedEmails() {
	await expect.poll(() => site.server.sql.selectFrom("outbox").select("id").execute()).toEqual([]);
	const emails = site.server.mail.map(({ to }) => to);
	return emails.filter((email) => email !== site.resident.email).sort();
}

test("a dry run counts, and saves nothing", async () => {
	const { body } = await send(ROSTER, "?dryRun=true");
	expect(body).toEqual({ added: 2, updated: 0, unchanged: 0, errors: [], unreadEmailColumns: [] });
	expect(await find("mei")).toEqual([]);
});

test("importing again changes only what differs, and invites no one twice", async () => {
	await send(ROSTER);
	const changed = `${ROSTER.replace("007", "9C")}Ana Ruiz,${site.resident.email},12B`;
	expect((await send(changed)).body).toEqual({
		added: 0,
		updated: 2,
		unchanged: 1,
		errors: [],
		unreadEmailColumns: [],
	});
	expect(await find("9c")).toMatchObject([{ displayName: "Mei Chen", status: "invited" }]);
	expect((await site.resident.get("/me")).resident).toMatchObject({ displayName: "Ana Ruiz" });
	expect(await invitedEmails()).toEqual(["mei@example.com", "theo@example.com"]);
});

test("two imports at once add each resident once", async () => {
	const [one, other] = await Promise.all([send(ROSTER), send(ROSTER)]);
	expect(one.body.added + other.body.added).toBe(2);
	expect(await invitedEmails()).toEqual(["mei@example.com", "theo@example.com"]);
});

test("deactivated and taken emails are row errors, and the good rows go in", async () => {
	const { id } = await site.community.invite({ email: "mei@example.com" });
	await site.community.office.post(`/staff/residents/${id}/deactivate`);
	const elsewhere = await site.server.addCommunity();
	await elsewhere.invite({ email: "theo@example.com" });

	expect((await send(`${ROSTER}Lee Park,lee@example.com,3`)).body).toEqual({
		added: 1,
		updated: 0,
		unchanged: 0,
		unreadEmailColumns: [],
		errors: [
			{ row: 2, message: expect.stringContaining("deactivated") },
			{ row: 3, message: expect.stringContaining("taken") },
		],
	});
	expect(await find("mei@")).toMatchObject([{ status: "deactivated" }]);
	expect(await find(site.resident.email)).toMatchObject([{ status: "active" }]);
	expect(await elsewhere.office.get("/staff/residents")).toMatchObject([
		{ displayName: "Ana Peña" },
	]);
});

test("a file that is refused late changes nothing", async () => {
	const { status, body } = await send(`${ROSTER}"Lee`);
	expect([status, body.code]).toEqual([422, "roster_unreadable"]);
	expect(await find("mei")).toEqual([]);
});

test("the gate is answered part-way through 20,000 rows", async () => {
	const { code } = await site.sendPass("Dana Ruiz", "dayVisitor");
	const rows = Array.from({ length: 20_000 }, (_, n) => `Lee ${n},lee${n}@example.com,${n}`);
	const importing = send(`name,email,unit\n${rows.join("\n")}`);
	await expect.poll(() => find("lee0@")).toHaveLength(1);
	expect(await site.community.office.get(`/staff/codes/${code}`)).toMatchObject({
		verdict: "valid",
	});
	expect(await find("lee19999@")).toEqual([]);
	expect((await importing).body).toMatchObject({ added: 20_000, errors: [] });
});

test("the page previews a file, and imports it only when asked", async () => {
	const preview = await site.office.post(
		"/office/roster",
		upload(new Blob([`${ROSTER}Lee,lee,3`])),
	);
	expect(preview.text).toMatch(/New2Changed0Unchanged0Skipped1.*Row 4: The email “lee”/);
	expect(await find("mei")).toEqual([]);

	const done = await site.office.post("/office/roster/import", confirm(preview));
	expect(done.text).toContain("Roster imported");
	expect(await find("mei")).toMatchObject([{ unit: "007" }]);
});

test("the page takes a file of 5 MB through both steps, and refuses one byte more", async () => {
	const full = ROSTER.padEnd(5 * 1024 * 1024, "\n");
	const preview = await site.office.post("/office/roster", upload(new Blob([full])));
	const done = await site.office.post("/office/roster/import", confirm(preview));
	expect(done.text).toContain("New2");

	const refused = await site.office.post("/office/roster", upload(new Blob([`${full}\n`])));
	expect(refused.status).toBe(413);
	expect(refused.text).toContain("at most 20,000 rows, 500 columns and 5 MB");
});

test("the API takes a workbook", async () => {
	const file = workbook({
		Residents: [
			["Name", "Email", "Unit"],
			["Mei Chen", "mei@example.com", 7],
		],
	});
	await site.community.office.post("/staff/residents/import", file, {
		"content-type": "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
	});
	expect(await find("mei")).toMatchObject([{ unit: "7" }]);
});

test("where the columns are in doubt, the API refuses and the page asks", async () => {
	const csv = "Unit,Owner,Tenant,Email\n4,Lou Lord,Mei Chen,mei@example.com";
	const { status, body } = await send(csv);
	expect([status, body.detail]).toEqual([
		422,
		expect.stringContaining("“Owner”, “Tenant”, “Email”"),
	]);

	const asked = await site.office.post("/office/roster", upload(new Blob([csv])));
	expect(asked.text).toContain("Choose the columns");
	const tenant = { name1: 2, email1: 3, unit: 0 };
	const preview = await site.office.post(
		"/office/roster",
		upload(hiddenField(asked.html, "file"), tenant),
	);
	expect(preview.text).toContain("Name from “Tenant” · Email from “Email” · Unit from “Unit”");

	const unseen = await site.office.post(
		"/office/roster/import",
		confirm(preview, { ...tenant, name1: 1 }),
	);
	expect(unseen.text).toContain("Check the roster");
	expect(await find("mei@")).toEqual([]);
	await site.office.post("/office/roster/import", confirm(preview, tenant));
	expect(await find("mei@")).toMatchObject([{ displayName: "Mei Chen", unit: "4" }]);
});

test("a corrected email makes no second account unless the office says so", async () => {
	await send(ROSTER);
	const corrected = ROSTER.replace("mei@", "mei.chen@").replace("theo@", "theo.jr@");
	expect((await send(corrected)).body).toMatchObject({
		added: 0,
		errors: [
			{ row: 2, message: expect.stringContaining("already has an account, as mei@example.com") },
			{ row: 3 },
		],
	});

	const [mei] = await find("mei");
	const preview = await site.office.post("/office/roster", upload(new Blob([corrected])));
	expect(preview.text).toContain("is mei.chen@example.com the same Mei Chen of unit 007");
	const answers = { "answer:mei.chen@example.com": mei.id, "answer:theo.jr@example.com": "new" };
	await site.office.post("/office/roster/import", confirm(preview, answers));
	expect(await find("mei")).toMatchObject([{ id: mei.id, email: "mei.chen@example.com" }]);
	expect(await find("theo")).toHaveLength(2);
});

test("a part of a roster keeps the streets that the whole of it needed", async () => {
	const [header, al, bo] = [
		"Name,Email,Address,Unit",
		"Al Roy,al@example.com,12 Elm St,1",
		"Bo Yun,bo@example.com,12 Oak St,1",
	];
	await send([header, al, bo].join("\n"));
	expect((await send(`${header}\n${al}`)).body).toMatchObject({ updated: 0, unchanged: 1 });
	expect(await find("al+roy")).toMatchObject([{ unit: "12 Elm St, 1" }]);
});

test("a namesake is known in any spelling, and takes one new email at most", async () => {
	await send("name,email,unit\nMei Chen,mei@example.com,B-204");
	const [mei] = await find("mei");
	const csv = 'name,email,unit\n"Chen, Mei",one@example.com,B 204\nmei chen,two@example.com,b204';
	const preview = await site.office.post("/office/roster", upload(new Blob([csv])));
	const answers = { "answer:one@example.com": mei.id, "answer:two@example.com": mei.id };
	const done = await site.office.post("/office/roster/import", confirm(preview, answers));
	expect(done.text).toContain("New0Changed1Unchanged0Skipped1");
});

test("the page keeps a chosen column that is empty", async () => {
	const csv = "Unit,Name,Email,Name 2,Email 2\n1,Al Roy,al@example.com,Bo Roy,";
	const { html } = await site.office.post("/office/roster", upload(new Blob([csv])));
	expect(html).toContain('<option value="4" selected>Email 2: (empty)</option>');
});
