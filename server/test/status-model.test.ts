import fc from "fast-check";
import { expect, test } from "vitest";
import { DAY, MORNING, openWorld } from "./world";

const dateOf = (day) => new Date(Date.parse(MORNING) + day * DAY).toISOString().slice(0, 10);
const isOpen = ({ status }) => status === "pending" || status === "ready";

function ending(pass, status, endedAs = null) {
	Object.assign(pass, { status, endedAs }, endedAs && { dismissed: false });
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
};
const RESIDENT_RULES = {
	cancel: (pass) => pass.status === "cancelled" || (isOpen(pass) && ending(pass, "cancelled")),
	dismiss: (pass) =>
		Object.assign(pass, { dismissed: Boolean(pass.endedAs) || pass.gateDay !== undefined }),
};

const anyStep = fc.oneof(
	{
		weight: 3,
		arbitrary: fc.record({
			type: fc.constantFrom("dayVisitor", "houseGuest", "contractor"),
			lead: fc.nat(1),
			nights: fc.nat(2),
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
	{ weight: 1, arbitrary: fc.constant({ midnight: true }) },
);

test("no order of resident, office, gate and clock actions leaves the rules", async () => {
	const { community, types, act, clock, expire } = await openWorld();
	let today = 0;

	async function take(step, resident, passes) {
		if (step.midnight) {
			clock.advance(DAY);
			today++;
			// The server's own job may run at any moment, so the model cannot lag behind it.
			await expire();
			for (const pass of passes.filter((pass) => isOpen(pass) && pass.end < today)) {
				ending(pass, "expired", pass.status === "pending" ? "unanswered" : null);
			}
		} else if (step.type) {
			const { id: passTypeId, multiDay, requiresApproval } = types[step.type];
			const start = today + step.lead;
			const end = multiDay ? start + step.nights : start;
			const { id } = await resident.post("/passes", {
				guestName: "Dana",
				passTypeId,
				startDate: dateOf(start),
				endDate: dateOf(end),
			});
			passes.push({
				id,
				start,
				end,
				multiDay,
				status: requiresApproval ? "pending" : "ready",
				endedAs: null,
				entryCount: 0,
				dismissed: false,
			});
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
		fc.asyncProperty(fc.array(anyStep, { minLength: 15, maxLength: 30 }), async (steps) => {
			const resident = await community.addResident();
			const passes = [];
			for (const step of steps) {
				await take(step, resident, passes);
				const expected = passes.map(({ id, status, endedAs, entryCount }) => {
					const secret = status === "ready" ? expect.any(String) : null;
					return { id, status, endedAs, entryCount, code: secret, link: secret };
				});
				expect((await resident.get("/passes")).reverse()).toMatchObject(expected);

				const hasNews = (pass) =>
					!pass.dismissed && (pass.endedAs || (pass.status === "used" && pass.gateDay === today));
				const held = passes
					.filter((pass) => isOpen(pass) || hasNews(pass))
					.sort((one, other) => one.start - other.start);
				expect(
					(await resident.get("/passes?upcoming=true&notices=true")).map(({ id }) => id),
				).toEqual(held.map(({ id }) => id));
			}
		}),
		{ seed: 5, numRuns: 20 },
	);
});
