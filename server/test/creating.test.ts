import { describe, expect, test } from "vitest";
import { DAY, eventually, keyed, openWorld, refusal, TEXTED, times, TODAY } from "./world";

describe("creating a pass", () => {
	test("a type without approval is ready at once, with what was typed cleaned", async () => {
		const { resident, dayPass, url } = await openWorld();
		const typed = {
			guestName: " Jose\u0301   Ruiz",
			guestMobile: "(415) 555-0132",
			note: " Blue van ",
		};
		const { status, body } = await resident.send("POST", "/passes", dayPass(typed));
		expect(status).toBe(201);
		expect(body).toMatchObject({
			guestName: "José Ruiz",
			guestMobile: "+14155550132",
			note: "Blue van",
			status: "ready",
			endDate: TODAY,
			passTypeLabel: "Day visitor",
			textStatus: "none",
			code: expect.stringMatching(/^[A-HJ-NP-Z2-9]{8}$/),
			link: expect.stringContaining(`${url}/p/`),
		});
		expect(await resident.get("/passes?upcoming=true")).toEqual([body]);
	});

	test("a type with approval waits, and no code exists yet", async () => {
		const { send, job, sql } = await openWorld();
		expect(await send(job(TEXTED))).toMatchObject({
			status: "pending",
			code: null,
			link: null,
			textStatus: "none",
		});
		expect(await sql.selectFrom("passes").select("code").execute()).toEqual([{ code: null }]);
	});

	test("each fault is named by its field, and nothing is saved", async () => {
		const { resident, dayPass, stay, sql } = await openWorld();
		const cases = [
			[dayPass({ guestName: " A " }), "guestName", "too_short"],
			[dayPass({ guestName: "😀".repeat(61) }), "guestName", "too_long"],
			[dayPass({ guestName: 7 }), "guestName", "invalid"],
			[dayPass({ passTypeId: "nope" }), "passTypeId", "pass_type_unknown"],
			[dayPass({ startDate: "2027-03-09" }), "startDate", "start_in_past"],
			[dayPass({ startDate: "2027-04-31" }), "startDate", "date_invalid"],
			[stay({ endDate: "2027-03-09" }), "endDate", "end_before_start"],
			[stay({ endDate: "2027-04-09" }), "endDate", "span_too_long"],
			[dayPass({ guestMobile: "555-01" }), "guestMobile", "phone_invalid"],
			[dayPass({ textRequested: true }), "guestMobile", "mobile_required"],
			[dayPass({ note: "n".repeat(201) }), "note", "too_long"],
		];
		for (const [request, field, code] of cases) {
			const answer = await resident.send("POST", "/passes", request);
			expect(answer).toMatchObject({ status: 422, body: { errors: [{ field, code }] } });
			expect(answer.headers.get("content-type")).toContain("application/problem+json");
		}
		expect(await sql.selectFrom("passes").selectAll().execute()).toEqual([]);
		expect(await resident.get("/guests")).toEqual([]);
		await resident.post("/passes", dayPass({ guestName: "😀".repeat(60), note: "😀".repeat(200) }));
	});

	test("errors come in the language asked for", async () => {
		const { resident, stay } = await openWorld();
		const message = async (headers) =>
			(await resident.send("POST", "/passes", stay({ endDate: "2027-04-19" }), headers)).body
				.errors[0].message;
		expect(await message({})).toBe("Passes can last at most 30 days.");
		expect(await message({ "accept-language": "es-MX,en;q=0.5" })).toBe(
			"Los pases pueden durar como máximo 30 días.",
		);
	});

	test("another community's type is unknown", async () => {
		const { addCommunity, resident, dayPass } = await openWorld();
		const { types } = await addCommunity();
		const answer = await resident.send(
			"POST",
			"/passes",
			dayPass({ passTypeId: types.dayVisitor.id }),
		);
		expect(answer.body.errors).toMatchObject([{ code: "pass_type_unknown" }]);
	});

	test("a code that was ever used is drawn again, on creating and on approving", async () => {
		const { send, job, act, nextCodes, resident } = await openWorld();
		const first = await send();
		await resident.post(`/passes/${first.id}/cancel`);
		nextCodes.push(first.code, first.code, "AAAAAAAA");
		expect((await send()).code).toBe("AAAAAAAA");
		const pending = await send(job());
		nextCodes.push("AAAAAAAA", "BBBBBBBB");
		expect((await act(pending, "approve")).body.code).toBe("BBBBBBBB");
		expect(await resident.get("/passes")).toHaveLength(3);
	});

	test("residents who send together each get their own answer", async () => {
		const { community, dayPass } = await openWorld();
		const residents = await times(8, () => community.addResident());
		const answers = await times(24, (index) =>
			residents[index % 8].send(
				"POST",
				"/passes",
				dayPass({ guestName: index % 5 ? `Guest ${index}` : "" }),
				keyed(`key ${index >> 3}`),
			),
		);
		answers.forEach(({ status, body }, index) => {
			if (index % 5 === 0) expect(status).toBe(422);
			else
				expect(body).toMatchObject({
					guestName: `Guest ${index}`,
					residentId: residents[index % 8].id,
				});
		});
	});

	test("history can be read by the date of the visit, with the default types in Spanish", async () => {
		const { resident, send, dayPass } = await openWorld();
		const [later, sooner] = [await send(dayPass({ startDate: "2027-03-20" })), await send()];
		await resident.patch("/me", { locale: "es" });
		const [{ label: passTypeLabel }] = await resident.get("/pass-types");
		expect(passTypeLabel).not.toBe("Day visitor");
		expect(await resident.get("/passes?order=visit")).toMatchObject([
			{ id: later.id, passTypeLabel },
			{ id: sooner.id },
		]);
	});

	test("history pages newest first, with no gap or repeat", async () => {
		const { resident, send, dayPass } = await openWorld();
		const made = [];
		for (let index = 0; index < 7; index++)
			made.unshift((await send(dayPass({ guestName: `Guest ${index}` }))).id);
		const seen = [];
		for (let next = "/passes?limit=3"; next;) {
			const { body, headers } = await resident.send("GET", next);
			seen.push(...body.map(({ id }) => id));
			next = /<(.+)>; rel="next"/.exec(headers.get("link") ?? "")?.[1];
		}
		expect(seen).toEqual(made);
	});
});

describe("an idempotency key", () => {
	test("makes one pass and one text, however many requests arrive together", async () => {
		const { resident, dayPass, texts, read, sql } = await openWorld();
		const answers = await times(12, () =>
			resident.send("POST", "/passes", dayPass(TEXTED), keyed("once")),
		);
		expect(new Set(answers.map(({ status, body }) => `${status} ${body.id}`))).toEqual(
			new Set([`201 ${answers[0].body.id}`]),
		);
		await eventually(async () => expect((await read(answers[0].body)).textStatus).toBe("sent"));
		expect(await sql.selectFrom("outbox").selectAll().execute()).toEqual([]);
		expect(texts.received).toHaveLength(1);
	});

	test("gives the pass as it now stands, after midnight and in any order of fields", async () => {
		const { resident, dayPass, clock, expire } = await openWorld();
		const pass = await resident.post("/passes", dayPass(), keyed("once"));
		clock.advance(DAY);
		await expire();
		const reordered = Object.fromEntries(Object.entries(dayPass()).reverse());
		expect(await resident.send("POST", "/passes", reordered, keyed("once"))).toMatchObject({
			status: 201,
			body: { id: pass.id, status: "expired", code: null },
		});
	});

	test("with another body or path is refused, and carries the first pass", async () => {
		const { resident, dayPass } = await openWorld();
		const pass = await resident.post("/passes", dayPass(), keyed("once"));
		const reused = { status: 422, body: { code: "key_reused", pass } };
		expect(
			await resident.send("POST", "/passes", dayPass({ note: "Edited" }), keyed("once")),
		).toMatchObject(reused);
		expect(
			await resident.send("POST", `/guests/${pass.guestId}/send-again`, undefined, keyed("once")),
		).toMatchObject(reused);
	});

	test("is not used up by a refusal, nor shared between residents", async () => {
		const { resident, community, dayPass } = await openWorld();
		expect(
			(await resident.send("POST", "/passes", dayPass({ guestName: "" }), keyed("once"))).status,
		).toBe(422);
		const mine = await resident.post("/passes", dayPass(), keyed("once"));
		const theirs = await (await community.addResident()).post("/passes", dayPass(), keyed("once"));
		expect(theirs.id).not.toBe(mine.id);
	});
});

describe("saved guests", () => {
	test.each([
		[{ guestName: "Pat O’Neil" }, { guestName: "pat o'neil" }, [["Pat O’Neil", null]]],
		[{ guestName: "İpek Kaya" }, { guestName: "ipek kaya" }, [["İpek Kaya", null]]],
		[
			{ guestName: "Dana", guestMobile: "415-555-0132" },
			{ guestMobile: "+14155550132" },
			[["Dana Ruiz", "+14155550132"]],
		],
		[{}, { guestMobile: "+14155550132" }, [["Dana Ruiz", "+14155550132"]]],
		[{ guestMobile: "+14155550132" }, {}, [["Dana Ruiz", "+14155550132"]]],
		[
			{ guestMobile: "+14155550101" },
			{ guestMobile: "+14155550102" },
			[
				["Dana Ruiz", "+14155550102"],
				["Dana Ruiz", "+14155550101"],
			],
		],
	])("%j and then %j", async (first, then, saved) => {
		const { send, dayPass, resident } = await openWorld();
		await send(dayPass(first));
		await send(dayPass(then));
		expect((await resident.get("/guests")).map(({ name, mobile }) => [name, mobile])).toEqual(
			saved,
		);
	});

	test("passes sent at once for a new guest save one guest", async () => {
		const { send, resident } = await openWorld();
		await times(6, () => send());
		expect(await resident.get("/guests")).toMatchObject([{ recentInvites: 6, lastVisitAt: null }]);
	});

	test("only the last 90 days count as recent, and only the gate sets the last visit", async () => {
		const { send, resident, act, clock } = await openWorld();
		const pass = await send();
		const { lastEntryAt } = (await act(pass, "admit")).body;
		clock.advance(50 * DAY);
		await resident.post(`/guests/${pass.guestId}/send-again`);
		clock.advance(50 * DAY);
		expect(await resident.get("/guests")).toMatchObject([
			{ recentInvites: 1, lastVisitAt: lastEntryAt },
		]);
	});

	test("deleting one leaves their passes, and inviting again saves them afresh", async () => {
		const { send, dayPass, resident, read } = await openWorld();
		const pass = await send(dayPass({ guestMobile: "+14155550132" }));
		expect((await resident.send("DELETE", `/guests/${pass.guestId}`)).status).toBe(204);
		expect(await read(pass)).toEqual(pass);
		expect(await resident.send("POST", `/guests/${pass.guestId}/send-again`)).toMatchObject(
			refusal(404, "not_found"),
		);
		await send();
		expect(await resident.get("/guests")).toMatchObject([{ mobile: null, recentInvites: 1 }]);
	});
});

describe("send again", () => {
	test("makes one day's pass with the last type, mobile and texting choice, and no note", async () => {
		const { send, job, resident, clock } = await openWorld();
		const first = await send(job({ ...TEXTED, note: "Roof" }));
		clock.advance(DAY);
		expect(await resident.send("POST", `/guests/${first.guestId}/send-again`, "")).toMatchObject({
			status: 201,
			body: {
				...TEXTED,
				passTypeId: first.passTypeId,
				startDate: "2027-03-11",
				endDate: "2027-03-11",
				note: null,
				status: "pending",
			},
		});
	});

	test("refuses a retired type, and a mobile that is not the one shown", async () => {
		const { send, dayPass, resident, office } = await openWorld();
		const { guestId, passTypeId } = await send(dayPass(TEXTED));
		const again = (body?) => resident.send("POST", `/guests/${guestId}/send-again`, body);
		expect(await again({ mobile: null })).toMatchObject(refusal(409, "guest_changed"));
		await office.patch(`/staff/pass-types/${passTypeId}`, { active: false });
		expect(await again()).toMatchObject(refusal(422, "pass_type_inactive"));
		expect(await resident.get("/pass-types")).toHaveLength(2);
	});

	test("a retry finds its pass even after the guest is deleted", async () => {
		const { send, resident } = await openWorld();
		const { guestId } = await send();
		const again = () => resident.post(`/guests/${guestId}/send-again`, undefined, keyed("tap"));
		const pass = await again();
		await resident.delete(`/guests/${guestId}`);
		expect((await again()).id).toBe(pass.id);
	});
});
