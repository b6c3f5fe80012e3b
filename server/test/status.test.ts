import { describe, expect, test } from "vitest";
import { DAY, eventually, keyed, MINUTE, openWorld, refusal, times } from "./world";

const HELD = "/passes?upcoming=true&notices=true";

describe("the office's decision", () => {
	test("approving gives a code, and repeating it changes nothing", async () => {
		const { send, job, act, read } = await openWorld();
		const pass = await send(job());
		const approved = await act(pass, "approve");
		expect(approved.body).toMatchObject({
			status: "ready",
			version: 2,
			decidedBy: "Office",
			host: { unit: "12B" },
		});
		expect((await act(pass, "approve")).body).toEqual(approved.body);
		expect((await read(pass)).code).toHaveLength(8);
		expect(await act(pass, "deny", { reason: "No" })).toMatchObject(refusal(409, "ready"));
	});

	test("the second of two clerks learns who decided first, and what", async () => {
		const { send, job, act, community } = await openWorld();
		const pass = await send(job());
		const first = await community.addStaff("office", "Ida Park");
		await first.post(`/staff/passes/${pass.id}/deny`, { reason: "First", version: 1 });
		const decided = { decision: "denied", decidedBy: "Ida Park", denyReason: "First" };
		expect(await act(pass, "deny", { reason: "Second", version: 1 })).toMatchObject({
			status: 409,
			body: { code: "pass_changed", pass: decided },
		});
		expect(await act(pass, "deny", { reason: "Second" })).toMatchObject({
			status: 200,
			body: decided,
		});
	});

	test("denying needs a reason, and leaves a notice until it is dismissed", async () => {
		const { send, job, act, resident, clock } = await openWorld();
		const pass = await send(job());
		expect((await act(pass, "deny", { reason: "  " })).body.errors).toMatchObject([
			{ field: "reason", code: "required" },
		]);
		await act(pass, "deny", { reason: "No work permits on Sunday" });
		clock.advance(30 * DAY);
		expect(await resident.get("/passes?upcoming=true")).toEqual([]);
		expect(await resident.get(HELD)).toMatchObject([
			{ endedAs: "denied", denyReason: "No work permits on Sunday" },
		]);
		expect((await resident.send("POST", `/passes/${pass.id}/dismiss`)).status).toBe(204);
		expect(await resident.get(HELD)).toEqual([]);
	});

	test("the office's cancelling is news even after a dismissed arrival, and the resident's is not", async () => {
		const { send, stay, act, resident } = await openWorld();
		const [mine, theirs] = [await send(), await send(stay())];
		await resident.post(`/passes/${mine.id}/cancel`);
		await act(mine, "cancel");
		await act(theirs, "admit");
		await resident.post(`/passes/${theirs.id}/dismiss`);
		await act(theirs, "cancel");
		expect(await resident.get(HELD)).toMatchObject([
			{ id: theirs.id, endedAs: "cancelled_by_office", code: null, link: null },
		]);
	});
});

describe("the gate", () => {
	test("a single-day pass admits once, and its arrival is news for that day", async () => {
		const { send, act, office, resident, clock } = await openWorld();
		const pass = await send();
		const typed = `${pass.code.slice(0, 4).toLowerCase()} -${pass.code.slice(4)}`;
		expect(await office.get(`/staff/codes/${typed}`)).toMatchObject({
			verdict: "valid",
			host: { displayName: "Ana Peña", status: "active" },
		});
		expect((await act(pass, "admit")).body).toMatchObject({ status: "used", entryCount: 1 });
		expect(await act(pass, "admit")).toMatchObject(refusal(409, "used"));
		expect((await office.get(`/staff/codes/${pass.code}`)).verdict).toBe("used");
		expect(await resident.get(HELD)).toHaveLength(1);
		clock.advance(DAY);
		expect(await resident.get(HELD)).toEqual([]);
	});

	test("a multi-day pass stays ready until it is marked used", async () => {
		const { send, stay, act, clock, office, types } = await openWorld();
		const pass = await send(stay());
		await office.patch(`/staff/pass-types/${types.houseGuest.id}`, { multiDay: false });
		await act(pass, "admit");
		clock.advance(DAY);
		expect((await act(pass, "admit")).body).toMatchObject({ status: "ready", entryCount: 2 });
		expect((await act(pass, "use")).body).toMatchObject({ status: "used", entryCount: 2 });
		expect(await office.get("/staff/entries")).toMatchObject([
			{ admittedBy: "Office" },
			{ guestName: "Dana Ruiz" },
		]);
	});

	test("checks the dates itself, whether or not expiry has run", async () => {
		const { send, dayPass, job, act, office, clock } = await openWorld();
		const pass = await send(dayPass({ startDate: "2027-03-11" }));
		expect(await act(await send(job()), "admit")).toMatchObject(refusal(409, "pending"));
		expect(await act(pass, "admit")).toMatchObject(refusal(409, "not_yet"));
		expect(await office.get("/staff/expected")).toEqual([]);
		clock.advance(DAY);
		expect(await office.get("/staff/expected?q=PENA")).toMatchObject([{ id: pass.id }]);
		expect(await office.get("/staff/expected?q=%25")).toEqual([]);
		clock.advance(DAY);
		expect((await office.get(`/staff/codes/${pass.code}`)).verdict).toBe("expired");
		expect(await act(pass, "admit")).toMatchObject(refusal(409, "expired"));
	});

	test("a weekday pass admits on Friday and Monday and not between, across a clock change", async () => {
		const { send, stay, act, clock, office } = await openWorld();
		const pass = await send(
			stay({ startDate: "2027-03-12", endDate: "2027-03-21", weekdays: [5, 4, 3, 2, 1] }),
		);
		expect(pass).toMatchObject({ endDate: "2027-03-19", weekdays: [1, 2, 3, 4, 5] });
		for (const [time, status] of [
			["2027-03-13T07:58:00Z", 200],
			["2027-03-13T08:00:00Z", 409],
			["2027-03-15T06:58:00Z", 409],
			["2027-03-15T07:00:00Z", 200],
		] as const) {
			clock.set(time);
			expect([time, (await act(pass, "admit")).status]).toEqual([time, status]);
			expect(await office.get("/staff/expected")).toHaveLength(status === 200 ? 1 : 0);
		}
	});

	test("a repeated admit logs one entry, and its key fits no other pass", async () => {
		const { send, stay, office } = await openWorld();
		const [pass, other] = [await send(stay()), await send(stay())];
		const admit = ({ id }) =>
			office.send("POST", `/staff/passes/${id}/admit`, undefined, keyed("car"));
		expect((await times(5, () => admit(pass))).map(({ body }) => body.entryCount)).toEqual([
			1, 1, 1, 1, 1,
		]);
		expect(await admit(other)).toMatchObject({
			status: 422,
			body: { code: "key_reused", pass: { id: pass.id } },
		});
	});
});

describe("expiry", () => {
	test("follows each community's own midnight, and is safe to repeat", async () => {
		const { send, job, read, act, clock, expire, addCommunity, dayPass } = await openWorld();
		const east = await addCommunity({ timezone: "America/New_York" });
		const eastern = await east.addResident();
		const theirs = await eastern.post("/passes", dayPass({ passTypeId: east.types.dayVisitor.id }));
		const [ready, pending] = [await send(), await send(job({ endDate: "2027-03-10" }))];

		clock.set("2027-03-11T05:00:00Z");
		await expire();
		expect((await eastern.get(`/passes/${theirs.id}`)).status).toBe("expired");
		expect((await read(ready)).status).toBe("ready");

		clock.set("2027-03-11T08:00:00Z");
		expect(await act(pending, "approve")).toMatchObject(refusal(409, "expired"));
		await expire();
		expect(await read(ready)).toMatchObject({ status: "expired", endedAs: null, code: null });
		expect(await read(pending)).toMatchObject({ status: "expired", endedAs: "unanswered" });
		expect(await expire()).toBe(0);
	});

	test.each([1, 60])(
		"a wrong zone that is undone after %i minutes ends no pass",
		async (minutes) => {
			const { send, job, read, office, clock, expire } = await openWorld();
			const passes = [await send(), await send(job({ endDate: "2027-03-10" }))];
			await office.patch("/staff/community", { timezone: "Asia/Tokyo" });
			clock.advance(minutes * MINUTE);
			expect(await expire()).toBe(0);
			await office.patch("/staff/community", { timezone: "America/Los_Angeles" });
			expect(await Promise.all(passes.map(read))).toEqual(passes);

			clock.set("2027-03-11T08:00:00Z");
			await expire();
			expect(await Promise.all(passes.map(read))).toMatchObject([
				{ status: "expired" },
				{ status: "expired" },
			]);
		},
	);
});

describe("races", () => {
	test("approve against cancel always ends cancelled", async () => {
		const { send, job, act, resident, read } = await openWorld();
		await times(10, async () => {
			const pass = await send(job());
			const [approval] = await Promise.all([
				act(pass, "approve"),
				resident.post(`/passes/${pass.id}/cancel`),
			]);
			expect(await read(pass)).toMatchObject({
				status: "cancelled",
				code: null,
				version: approval.status === 200 ? 3 : 2,
			});
		});
	});

	test("of two gate lanes, one admits", async () => {
		const { send, community, office } = await openWorld();
		const lanes = [await community.addStaff("gate"), await community.addStaff("gate")];
		await times(10, async () => {
			const { id } = await send();
			const answers = await times(2, (lane) =>
				lanes[lane].send("POST", `/staff/passes/${id}/admit`),
			);
			expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
		});
		expect(await office.get("/staff/entries")).toHaveLength(10);
	});

	test("expiry against approve leaves an unanswered pass with no code", async () => {
		const { send, job, act, clock, expire, sql, office } = await openWorld();
		const passes = await times(10, () => send(job()));
		clock.advance(3 * DAY);
		await office.get("/staff/me");
		await Promise.all([expire(), expire(), ...passes.map((pass) => act(pass, "approve"))]);
		const stored = await sql
			.selectFrom("passes")
			.select(["status", "endedAs", "code", "version"])
			.distinct()
			.execute();
		expect(stored).toEqual([{ status: "expired", endedAs: "unanswered", code: null, version: 2 }]);
	});
});

describe("the held list request", () => {
	async function hold({ resident, service }, seconds = 10, path = HELD) {
		const etag = (await resident.send("GET", path)).headers.get("etag");
		const arrived = new Promise((resolve) => service.server.server.once("request", resolve));
		const answer = resident.send("GET", path, undefined, {
			"if-none-match": etag,
			prefer: `wait=${seconds}`,
		});
		await arrived;
		await resident.get("/passes");
		return { etag, answer };
	}

	test("answers when the list changes", async () => {
		const world = await openWorld();
		const pass = await world.send(world.job());
		const { answer } = await hold(world);
		await world.act(pass, "approve");
		expect(await answer).toMatchObject({ status: 200, body: [{ status: "ready" }] });
	});

	test("with revisions, also answers when a guest, a type or a setting changes", async () => {
		const world = await openWorld();
		const { resident, office, types } = world;
		const guest = `/guests/${(await world.send()).guestId}`;
		for (const change of [
			() => resident.patch(guest, { note: "Van" }),
			() => resident.delete(guest),
			() => office.patch(`/staff/pass-types/${types.dayVisitor.id}`, { requiresApproval: true }),
			() => office.patch("/staff/community", { securityPhone: "+14155550100" }),
		]) {
			const { answer } = await hold(world, 10, `${HELD}&revisions=true`);
			await change();
			const { status, headers } = await answer;
			const { account, community } = (await resident.get("/me")).revisions;
			expect([status, headers.get("revisions")]).toEqual([
				200,
				`account=${account}, community=${community}`,
			]);
		}
	});

	test("answers 304 when the wait passes with only a neighbour's change", async () => {
		const world = await openWorld();
		const neighbour = await world.community.addResident();
		const { etag, answer } = await hold(world, 1);
		await neighbour.post("/passes", world.dayPass());
		const { status, headers } = await answer;
		expect([status, headers.get("etag")]).toEqual([304, etag]);
	});

	test("ends with a 401 when the resident is deactivated", async () => {
		const world = await openWorld();
		const { answer } = await hold(world);
		await world.office.post(`/staff/residents/${world.resident.id}/deactivate`);
		expect((await answer).status).toBe(401);
	});

	test("keeps no database connection, so far more can wait than the pool has", async () => {
		const world = await openWorld();
		const { etag, answer } = await hold(world);
		let answered = 0;
		const others = times(60, async () => {
			const { status } = await world.resident.send("GET", HELD, undefined, {
				"if-none-match": etag,
				prefer: "wait=10",
			});
			answered++;
			return status;
		});
		await world.office.get("/staff/passes");
		expect(answered).toBe(0);
		await world.send();
		await eventually(() => expect(answered).toBe(60));
		expect(new Set([(await answer).status, ...(await others)])).toEqual(new Set([200]));
	});
});
