import { expect, test } from "vitest";
import { buildApp } from "../app/build";
import { readSettings } from "../app/settings";
import { createClient } from "./client";
import { openRouteTable } from "./route-table";
import { PASSWORD } from "./stand-in";
import { openWorld } from "./world";

async function snapshot(sql, communityId) {
	const own = (table, column = "communityId") =>
		sql.selectFrom(table).selectAll().where(column, "=", communityId).orderBy("id").execute();
	return Promise.all([
		own("communities", "id"),
		...["passTypes", "accounts", "passes", "entries", "deletionRequests"].map((table) =>
			own(table),
		),
	]);
}

test("every JSON route refuses whoever lacks its access, and changes nothing", async () => {
	const { routes, anyone, resident, gate, office, url, sql, community } = await openRouteTable();
	const forger = createClient(url, async () => "f".repeat(64));
	const refusals = {
		anyone: [],
		resident: [
			[anyone, 401],
			[forger, 401],
			[gate, 401],
			[office, 401],
		],
		gate: [
			[anyone, 401],
			[forger, 401],
			[resident, 401],
		],
		office: [
			[anyone, 401],
			[forger, 401],
			[resident, 401],
			[gate, 403],
		],
	};
	const before = await snapshot(sql, community.id);
	for (const { name, method, path, body, access } of routes) {
		for (const [caller, status] of refusals[access]) {
			expect([name, (await caller.send(method, path, body)).status]).toEqual([name, status]);
		}
	}
	expect(await snapshot(sql, community.id)).toEqual(before);
});

test("no route shows or touches what is a neighbour's or another community's", async () => {
	const { routes, community, addCommunity, sql, ids, resident } = await openRouteTable();
	const other = await addCommunity({ name: "Elsewhere" });
	const outsiders = {
		anyone: [],
		resident: [await other.addResident()],
		gate: [await other.addStaff("gate"), other.office],
		office: [other.office],
	};
	const neighbour = await community.addResident();
	const before = await snapshot(sql, community.id);
	const secrets = [
		ids.passes,
		ids.guests,
		ids.codes,
		ids.residents,
		ids.members,
		ids["deletion-requests"],
		resident.id,
	];

	for (const { name, method, url, path, body, access } of routes) {
		const namesAnObject = url.includes(":");
		const callers = [
			...outsiders[access],
			...(access === "resident" && (namesAnObject || method === "GET") ? [neighbour] : []),
		];
		for (const caller of callers) {
			const answer = await caller.send(method, path, body);
			if (namesAnObject) expect([name, answer.status]).toEqual([name, 404]);
			for (const secret of secrets) expect(JSON.stringify(answer.body), name).not.toContain(secret);
		}
	}
	expect(await snapshot(sql, community.id)).toEqual(before);
});

test("every route that names an object serves its owner, so those refusals were not typos", async () => {
	const { routes, resident, gate, office } = await openRouteTable();
	const owners = { resident, gate, office };
	for (const { name, method, path, body, access } of routes.filter(({ url }) =>
		url.includes(":"),
	)) {
		expect((await owners[access].send(method, path, body)).status, name).toBeOneOf([
			200, 201, 204, 409,
		]);
	}
});

test("only signing in and the health check are open to anyone, and five routes to the gate", async () => {
	const { routes } = await openRouteTable();
	const named = (access) => routes.filter((route) => route.access === access).map(({ url }) => url);
	expect(named("anyone").filter((url) => !/^(\/staff)?\/auth\//.test(url))).toEqual(["/health"]);
	expect(named("gate")).toEqual([
		"/staff/me",
		"/staff/codes/:code",
		"/staff/expected",
		"/staff/passes/:id/admit",
		"/staff/passes/:id/use",
	]);
	expect(named("resident").filter((url) => url.startsWith("/staff"))).toEqual([]);
});

test("every staff page refuses no one, a resident, the wrong role and another community", async () => {
	const { pages, browserOf, gate, resident, anyone, addCommunity, sql, community, ids } =
		await openRouteTable();
	const [nobody, asResident, asGate] = [
		await browserOf(),
		await browserOf(),
		await browserOf(gate.email),
	];
	const outsider = await browserOf((await addCommunity()).officeEmail);
	const { accessToken } = await anyone.post("/auth/login", {
		email: resident.email,
		password: PASSWORD,
	});
	asResident.useToken(accessToken);
	const before = await snapshot(sql, community.id);

	for (const { name, method, url, path, body, access } of pages.filter(
		({ access }) => access !== "anyone",
	)) {
		for (const stranger of [nobody, asResident]) {
			const { headers } = await stranger.send(method, path, body);
			expect(headers.get("location"), name).toMatch(/^\/office\/sign-in/);
		}
		if (access === "office") expect((await asGate.send(method, path, body)).status, name).toBe(403);
		const answer = await outsider.send(method, path, body);
		if (url.includes(":")) expect(answer.status, name).toBe(404);
		for (const secret of ["Harbor Roofing", "Dana Ruiz", resident.email, ids.codes]) {
			expect(answer.body, name).not.toContain(secret);
		}
	}
	expect(await snapshot(sql, community.id)).toEqual(before);
});

test("the only pages open to anyone are the app, a guest's pass, signing in and static files", async () => {
	const { pages } = await openRouteTable();
	const open = pages.filter(
		({ access, url }) => access === "anyone" && !url.startsWith("/assets/"),
	);
	expect([...new Set(open.map(({ url }) => url))].sort()).toEqual([
		"/",
		"/app",
		"/app/*",
		"/office/forgot-password",
		"/office/set-password",
		"/office/sign-in",
		"/office/sign-out",
		"/openapi.json",
		"/p/:token",
		"/p/:token/calendar.ics",
	]);
});

test("a route that states no access cannot be added", async () => {
	const { service } = await openWorld();
	const { server } = await buildApp(service.context, readSettings({}), import.meta.dirname);
	expect(() => server.get("/secrets", async () => "")).toThrow("GET /secrets states no access.");
});

test("/openapi.json describes every JSON route, with no dangling reference", async () => {
	const { routes, anyone } = await openRouteTable();
	const document = await anyone.get("/openapi.json");
	const described = Object.entries(document.paths).flatMap(([path, operations]) =>
		Object.keys(operations).map(
			(method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/, ":$1")}`,
		),
	);
	expect(described.sort()).toEqual(routes.map(({ name }) => name).sort());
	for (const [, name] of JSON.stringify(document).matchAll(/#\/components\/schemas\/(\w+)/g)) {
		expect(document.components.schemas).toHaveProperty(name);
	}
});
