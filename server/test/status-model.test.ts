import fc from "fast-check";
import { expect, test } from "vitest";
import { DAY, MORNING, openWorld } from "./world";

const dateOf = (day) => new Date(Date.parse(MORNING) + day * DAY).toISOString().slice(0, 10);
const isOpen = ({ status }) => status === "pending" || status === "ready";

function ending(pass, status, endedAs = null) {
	Object.assign(pass, { status, endedAs, askedEnd: null }, endedAs && { dismissed: false });
	return true;
}

function passesGate(pass, today) {
	return (
		pass.status === "ready" &&
		pass.start <= today &&
		today <= pass.end &&
		Object.assign(pass, { gateDay: today, dismissed: false })
	);
}

function decidesChange(pass, lastDecision, end) {
	if (pass.askedEnd === null) return isOpen(pass) && pass.lastDecision === lastDecision;
	return Object.assign(pass, { end, askedEnd: null, lastDecision });
}

function movesEnd(pass, end) {
	if (!isOpen(pass)) return false;
	if (pass.requiresApproval && pass.status === "ready" && end > pass.end) pass.askedEnd = end;
	else Object.assign(pass, { end, askedEnd: null }, pass.multiDay || { start: end });
	return true;
}

function decidesParty(passes, action, today) {
	for (const pass of passes) {
		if (pass.status === "pending") RULES[action](pass, today);
		else if (pass.askedEnd !== null) RULES[`change/${action}`](pass);
	}
}

// The rules, written apart from the server's. Each changes the pass and tells whether it may.
const RULES = {
	approve: (pass, today) =>
		pass.status === "ready" ||
		(pass.status === "pending" && pass.end >= today && ending(pass, "ready")),
	deny: (pass) =>
		pass.status === "denied" || (pass.status === "pending" && ending(pass, "denied", "denied")),
	cancel: (pass) =>
		pass.status === "cancelled" ||
		(isOpen(pass) && ending(pass, "cancelled", "cancelled_by_office")),
	admit: (pass, today) =>
		passesGate(pass, today) && ++pass.entryCount && (pass.multiDay || ending(pass, "used")),
	use: (pass, today) => passesGate(pass, today) && ending(pass, "used"),
	"change/approve": (pass) => decidesChange(pass, "approved", pass.askedEnd),
	"change/deny": (pass) => decidesChange(pass, "denied", pass.end),
};
const RESIDENT_RULES = {
	cancel: (pass) => pass.status === "cancelled" || (isOpen(pass) && ending(pass, "cancelled")),
	dismiss: (pass) =>
		Object.assign(pass, {
			dismissed: Boolean(pass.endedAs || pass.lapsed) || pass.gateDay !== undefined,
		}),
};

const anyStep = fc.oneof(
	{
		weight: 3,
		arbitrary: fc.record({
			type: fc.constantFrom("dayVisitor", "houseGuest", "contractor", "contractor"),
			lead: fc.nat(1),
			nights: fc.nat(2),
			isParty: fc.boolean(),
		}),
	},
	{
		weight: 7,
		arbitrary: fc.record({ staff: fc.constantFrom(...Object.keys(RULES)), pick: fc.nat() }),
	},
	{
		weight: 2,
		arbitrary: fc.record({ own: fc.constantFrom(...Object.keys(RESIDENT_RULES)), pick: fc.nat() }),
	},
	{ weight: 5, arbitrary: fc.record({ daysLeft: fc.nat(3), pick: fc.nat() }) },
	{
		weight: 4,
		arbitrary: fc.record({
			party: fc.constantFrom("approve", "approve", "deny", "cancel"),
			pick: fc.nat(),
		}),
	},
	{ weight: 2, arbitrary: fc.constant({ midnight: true }) },
);

test("no order of resident, office, gate and clock actions leaves the rules", async () => {
	const { community, types, act, office, clock, expire } = await openWorld();
	let today = 0;

	async function take(step, resident, passes) {
		if (step.midnight) {
			clock.advance(DAY);
			today++;
			// The server's own job may run at any moment, so the model cannot lag behind it.
			await expire();
			for (const pass of passes.filter((pass) => isOpen(pass) && pass.end < today)) {
				if (pass.askedEnd !== null) Object.assign(pass, { lapsed: true, dismissed: false });
				ending(pass, "expired", pass.status === "pending" ? "unanswered" : null);
			}
		} else if (step.type) {
			const { id: passTypeId, multiDay, requiresApproval } = types[step.type];
			const start = today + step.lead;
			const end = multiDay ? start + step.nights : start;
			const request = {
				guestName: "Dana",
				passTypeId,
				startDate: dateOf(start),
				endDate: dateOf(end),
			};
			const guests = [{ guestName: "Abe" }, { guestName: "Bea" }];
			const made = step.isParty
				? (await resident.post("/parties", { ...request, guests })).passes
				: [await resident.post("/passes", request)];
			for (const { id, partyId } of made) {
				passes.push({
					id,
					partyId,
					start,
					end,
					multiDay,
					requiresApproval,
					status: requiresApproval ? "pending" : "ready",
					endedAs: null,
					askedEnd: null,
					entryCount: 0,
					dismissed: false,
				});
			}
		} else if (step.party) {
			const partyId = passes[step.pick % passes.length]?.partyId;
			if (!partyId) return;
			const members = passes.filter((pass) => pass.partyId === partyId);
			if (step.party === "cancel") {
				members.forEach(RESIDENT_RULES.cancel);
				await resident.post(`/parties/${partyId}/cancel`);
			} else {
				decidesParty(members, step.party, today);
				await office.post(`/staff/parties/${partyId}/${step.party}`, { reason: "No" });
			}
		} else if (passes.length > 0 && "daysLeft" in step) {
			const pass = passes[step.pick % passes.length];
			const end = Math.max(today, pass.start) + step.daysLeft;
			const change = { [pass.multiDay ? "endDate" : "startDate"]: dateOf(end) };
			const { status } = await resident.send("PATCH", `/passes/${pass.id}`, change);
			expect(status).toBe(movesEnd(pass, end) ? 200 : 409);
		} else if (passes.length > 0) {
			const pass = passes[step.pick % passes.length];
			const allowed = (RULES[step.staff] ?? RESIDENT_RULES[step.own])(pass, today);
			const { status } = await (step.staff
				? act(pass, step.staff, { reason: "No" })
				: resident.send("POST", `/passes/${pass.id}/${step.own}`));
			expect(status).toBeOneOf(allowed ? [200, 204] : [409]);
		}
	}

	await fc.assert(
		fc.asyncProperty(fc.array(anyStep, { minLength: 30, maxLength: 45 }), async (steps) => {
			const resident = await community.addResident();
			const passes = [];
			for (const step of steps) {
				await take(step, resident, passes);
				const expected = passes.map(({ id, status, endedAs, entryCount, end, askedEnd }) => {
					const secret = status === "ready" ? expect.any(String) : null;
					const pendingChange = askedEnd === null ? null : { endDate: dateOf(askedEnd) };
					return {
						id,
						status,
						endedAs,
						entryCount,
						endDate: dateOf(end),
						pendingChange,
						code: secret,
						link: secret,
					};
				});
				expect((await resident.get("/passes")).reverse()).toMatchObject(expected);

				const hasNews = (pass) =>
					!pass.dismissed &&
					(pass.endedAs || pass.lapsed || (pass.status === "used" && pass.gateDay === today));
				const isCounted = (pass) => pass.partyId && pass.status === "used" && pass.end >= today;
				const held = passes
					.filter((pass) => isOpen(pass) || hasNews(pass) || isCounted(pass))
					.sort((one, other) => one.start - other.start);
				expect(
					(await resident.get("/passes?upcoming=true&notices=true")).map(({ id }) => id),
				).toEqual(held.map(({ id }) => id));
			}
		}),
		{ seed: 5, numRuns: 20 },
	);
});
