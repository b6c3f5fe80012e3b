import { parse } from "csv-parse/sync";
import { expect, test } from "vitest";
import { useSite } from "./visitor";

const site = useSite();

async function admit(guestName: string, host = site.resident) {
	const { office, types, today } = site.community;
	const request = { guestName, passTypeId: types.dayVisitor.id, startDate: await today() };
	const pass = await host.post("/passes", request);
	await office.post(`/staff/passes/${pass.id}/admit`);
	return pass;
}

const entries = (query = "") => site.community.office.get(`/staff/entries?${query}`);
const namesIn = async (query: string) => (await entries(query)).map(({ guestName }) => guestName);

test("an entry keeps the host and unit of its moment", async () => {
	const host = await site.community.addResident({ displayName: "Lee Park", unit: "12" });
	const { code } = await admit("Dana Ruiz", host);
	const moved = { displayName: "Lee Moss", unit: "40" };
	await site.community.office.patch(`/staff/residents/${host.id}`, moved);
	await admit("Mei Chen", host);

	expect(await entries()).toMatchObject([
		{ guestName: "Mei Chen", host: moved },
		{ guestName: "Dana Ruiz", host: { displayName: "Lee Park", unit: "12" } },
	]);
	for (const query of ["unit=12", "q=park", "q=ruiz+dana", `q=${code}`])
		expect(await namesIn(query), query).toEqual(["Dana Ruiz"]);
	expect(await namesIn("unit=40")).toEqual(["Mei Chen"]);
});

test("an entry keeps the name that the guest entered under", async () => {
	const { id } = await site.sendPass("Priya Nair", "houseGuest");
	await site.community.office.post(`/staff/passes/${id}/admit`);
	await site.resident.patch(`/passes/${id}`, { guestName: "Sam Roe" });
	expect(await namesIn("q=priya")).toEqual(["Priya Nair"]);
	expect(await namesIn("q=sam")).toEqual([]);
});

test("erasing a resident leaves their entries with no name, and their neighbour's whole", async () => {
	await admit("Dana Ruiz");
	await admit("Mei Chen", await site.community.addResident({ displayName: "Lee Park", unit: "3" }));
	const { id } = await site.resident.post("/deletion-requests");
	await site.community.office.post(`/staff/deletion-requests/${id}/complete`);
	expect(await entries()).toMatchObject([
		{ guestName: "Mei Chen", host: { unit: "3" } },
		{ guestName: "", host: { displayName: "", unit: "" } },
	]);
	const stored = await site.server.sql.selectFrom("entries").selectAll().execute();
	expect(JSON.stringify(stored)).not.toMatch(/ruiz|pe[nñ]a|"12b"/i);
});

test("the unit filter takes the whole unit, however it is written", async () => {
	for (const unit of ["12", "112", "212", "B-204"])
		await admit(`Guest of ${unit}`, await site.community.addResident({ unit }));
	for (const unit of ["12", "Unit 12"])
		expect(await namesIn(`unit=${unit}`)).toEqual(["Guest of 12"]);
	expect(await namesIn("unit=b204")).toEqual(["Guest of B-204"]);
	expect(await namesIn("unit=12&q=nobody")).toEqual([]);
	expect((await site.office.get("/office/log?unit=2")).text).toContain("Nothing matches");
});

test("dates are the community's, across a change of its clocks", async () => {
	const times = {
		"Late Saturday": "2027-03-14T07:59:00Z",
		"Early Sunday": "2027-03-14T08:00:00Z",
		"Late Sunday": "2027-03-15T06:59:00Z",
		"Early Monday": "2027-03-15T07:00:00Z",
	};
	for (const [name, time] of Object.entries(times)) {
		site.server.clock.set(time);
		await admit(name);
	}
	for (const also of ["", "unit=12B&", "q=pena&"]) {
		const sunday = await namesIn(`${also}from=2027-03-14&to=2027-03-14`);
		expect(sunday).toEqual(["Late Sunday", "Early Sunday"]);
		expect(await namesIn(`${also}from=2027-03-15&to=`)).toEqual(["Early Monday"]);
		expect(await namesIn(`${also}to=2027-03-13`)).toEqual(["Late Saturday"]);
		expect(await namesIn(`${also}from=0002-01-01&to=9999-12-31`)).toHaveLength(4);
		expect(await namesIn(`${also}to=0027-03-14`)).toEqual([]);
	}
});

test("dates that make no sense are refused by name, and the page keeps its filters", async () => {
	const backwards = "from=2027-03-10&to=2027-03-09";
	for (const [query, field] of [
		["from=2027-02-30", "from"],
		[backwards, "to"],
	]) {
		expect(await site.community.office.send("GET", `/staff/entries?${query}`)).toMatchObject({
			status: 422,
			body: { errors: [{ field }] },
		});
	}
	const { text, html } = await site.office.get(`/office/log?${backwards}`);
	expect(text).toContain("The end date can't be before the start date.");
	expect(html).toContain('value="2027-03-09"');
});

test("the download holds the page's result, and users' text stays text", async () => {
	const host = await site.community.addResident({ displayName: '@Lee "Park", Jr', unit: "-1" });
	await admit("Dana Ruiz");
	for (const name of ["=1+2", "+José", "Al;=1+2"]) await admit(name, host);

	const { html } = await site.office.get("/office/log?q=park");
	const link = /href="([^"]+)">Download CSV/.exec(html)![1]!.replaceAll("&amp;", "&");
	const download = await site.office.get(link);
	expect(download.headers.get("content-disposition")).toContain("gate-log-2027-03-10.csv");
	const time = expect.stringMatching(/^09:3\d:\d\d$/);
	expect(parse(download.html)).toEqual([
		["Date", "Time", "Guest", "Host", "Unit", "Admitted by"],
		...["Al;'=1+2", "'+José", "'=1+2"].map((guest) => [
			"2027-03-10",
			time,
			guest,
			`'@Lee "Park", Jr`,
			"'-1",
			"Office",
		]),
	]);
});

test("a long download has every entry once", async () => {
	await admit("Dana Ruiz");
	const { sql } = site.server;
	const model = await sql.selectFrom("entries").selectAll().executeTakeFirstOrThrow();
	const older = Array.from({ length: 1200 }, (_, number) => ({
		...model,
		id: String(number).padStart(4, "0"),
		guestName: `Guest ${number}`,
		createdAt: new Date(Math.floor(number / 7) * 1000).toISOString(),
	}));
	await sql.insertInto("entries").values(older).execute();

	const expected = ["Guest", "Dana Ruiz", ...older.map(({ guestName }) => guestName).reverse()];
	for (const query of ["", "unit=12b"]) {
		const { html } = await site.office.get(`/office/log.csv?${query}`);
		expect(parse(html).map((record) => record[2])).toEqual(expected);
	}
});
