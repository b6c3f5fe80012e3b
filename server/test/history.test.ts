import type { PassStatus } from "@guest-pass/rules";
import { expect, test } from "vitest";
import { ROWS_IN_A_STRETCH } from "../db/history";
import { openWorld } from "./world";

const statusOf = (number: number): PassStatus =>
	number % 97 === 0 ? "denied" : number % 3 === 0 || number > 1200 ? "used" : "expired";

async function pageThrough(office, query: string) {
	const ids = [];
	for (let next = `/staff/passes?${query}`; next;) {
		const { body, headers } = await office.send("GET", next);
		ids.push(...body.map(({ id }) => id));
		next = /<(.+)>/.exec(headers.get("link") ?? "")?.[1];
	}
	return ids;
}

test("a long history gives each match once and in order, whatever the page size", async () => {
	const { office, sql, send } = await openWorld();
	await send();
	const model = await sql.selectFrom("passes").selectAll().executeTakeFirstOrThrow();
	// Seven share each instant, so that ties straddle the ends of pages and of stretches.
	const history = Array.from({ length: ROWS_IN_A_STRETCH * 3.2 }, (_, number) => ({
		...model,
		id: String(number).padStart(5, "0"),
		searchKey: number === 0 ? "oldest" : number % 4 === 0 ? "common" : "other",
		status: statusOf(number),
		code: null,
		linkToken: null,
		createdAt: new Date(Math.floor(number / 7) * 1000).toISOString(),
	}));
	for (let first = 0; first < history.length; first += 400)
		await sql
			.insertInto("passes")
			.values(history.slice(first, first + 400))
			.execute();

	const idsFound = (query: string) => pageThrough(office, query);
	const idsOf = (key: string, only?: string) =>
		history
			.filter(({ searchKey, status }) => searchKey.includes(key) && status === (only ?? status))
			.map(({ id }) => id)
			.reverse();

	for (const limit of [13, 50, 125, 200]) {
		expect(await idsFound(`limit=${limit}`)).toEqual([model.id, ...idsOf("")]);
		expect(await idsFound(`q=common&limit=${limit}`)).toEqual(idsOf("common"));
	}
	expect(await idsFound("status=denied")).toEqual(idsOf("", "denied"));
	expect(await idsFound("q=o&status=expired&limit=200")).toEqual(idsOf("", "expired"));
	expect(await idsFound("status=expired&limit=200")).toEqual(idsOf("", "expired"));
	expect(await idsFound("q=oldest")).toEqual(["00000"]);
	expect(await idsFound("q=nobody")).toEqual([]);
});

test("a whole unit lists its own home's passes first, whatever the page size", async () => {
	const { office, community, dayPass } = await openWorld();
	const ids = { "12": [], "112": [], "7": [] };
	const hosts = await Promise.all(
		Object.keys(ids).map(async (unit) => [unit, await community.addResident({ unit })] as const),
	);
	for (let turn = 0; turn < 4; turn++) {
		for (const [unit, host] of hosts) ids[unit].unshift((await host.post("/passes", dayPass())).id);
	}
	for (const limit of [1, 3, 4, 8, 50]) {
		expect(await pageThrough(office, `q=Unit 12&limit=${limit}`)).toEqual([
			...ids[12],
			...ids[112],
		]);
	}
	expect(await pageThrough(office, "q=pena, dana 7")).toEqual(ids[7]);
});
