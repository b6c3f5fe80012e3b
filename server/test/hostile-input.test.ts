import fc from "fast-check";
import { expect, onTestFinished, test, vi } from "vitest";
import { openRouteTable } from "./route-table";

const hostileText = fc.oneof(
	fc.constantFrom(
		"",
		" ",
		"\0",
		"a\0b",
		"%",
		"_",
		"\\",
		"'; drop table passes; --",
		"<script>",
		"__proto__",
		"constructor",
		"..",
		"{a,b}",
		"NULL",
		"0000-00-00",
		"0000-01-01",
		"9999-12-31",
		"2027-02-30",
		"-1",
		"1e99",
		"a@b.co\r\nBcc: c@d.co",
		"İ".repeat(60),
		"x".repeat(3000),
	),
	fc.string({ unit: "binary", maxLength: 20 }),
);
const hostileValue = fc.oneof(
	hostileText,
	fc.constantFrom("\ud800", 2 ** 53, -0.5, null, [], { length: 1e9 }),
	fc.jsonValue({ maxDepth: 2 }),
);

const QUERY_FIELDS = [
	"q",
	"code",
	"after",
	"limit",
	"status",
	"token",
	"next",
	"lang",
	"done",
	"decided",
];
const FORM_FIELDS = [
	"email",
	"password",
	"token",
	"reason",
	"key",
	"displayName",
	"unit",
	"label",
	"timezone",
	"maxPassDays",
	"securityPhone",
	"next",
];

function fieldsOf(schema) {
	return Object.keys((schema?.unwrap?.().unwrap?.() ?? schema)?.shape ?? {});
}

function someOf(fields, values) {
	return fields.length > 0
		? fc.dictionary(fc.constantFrom(...fields), values, { maxKeys: 2 })
		: fc.constant({});
}

test("malformed and hostile values get no 500 from any JSON route", async () => {
	const { routes, anyone, resident, gate, office } = await openRouteTable();
	const callers = { anyone, resident, gate, office };

	for (const { name, method, url, path, body, access, schema } of routes) {
		const anyRequest = fc.record({
			param: fc.option(hostileText, { freq: 2 }),
			query: someOf(fieldsOf(schema.querystring), hostileText),
			body: fc.oneof(
				{
					weight: 5,
					arbitrary: someOf(fieldsOf(schema.body), hostileValue).map((changes) =>
						JSON.stringify({ ...body, ...changes }),
					),
				},
				{
					weight: 1,
					arbitrary: fc.oneof(
						hostileValue.map((value) => JSON.stringify(value)),
						hostileText,
					),
				},
			),
			headers: someOf(
				["idempotency-key", "if-none-match", "accept-language", "content-type"],
				fc.oneof(fc.string(), fc.constant("text/csv")),
			),
		});
		await fc.assert(
			fc.asyncProperty(anyRequest, async (request) => {
				const target =
					request.param === null
						? path
						: url.replace(/:\w+/, () => encodeURIComponent(request.param));
				const answer = await callers[access].send(
					method,
					`${target}?${new URLSearchParams(request.query)}`,
					body && request.body,
					request.headers,
				);
				expect(answer.status, name).toBeLessThan(500);
				if (answer.status >= 400)
					expect(answer.body, name).toMatchObject({
						status: answer.status,
						code: expect.any(String),
					});
			}),
			{ seed: 13, numRuns: 50 },
		);
	}
});

test("malformed and hostile values get no 500 from any page", async () => {
	const { pages, browserOf, community } = await openRouteTable();
	const [nobody, office] = [await browserOf(), await browserOf(community.officeEmail)];
	const anyRequest = fc.record({
		param: fc.option(hostileText, { freq: 2 }),
		query: someOf(QUERY_FIELDS, hostileText),
		fields: someOf(FORM_FIELDS, hostileText),
	});

	for (const { name, method, url, path, body, access } of pages) {
		await fc.assert(
			fc.asyncProperty(anyRequest, async ({ param, query, fields }) => {
				const target =
					param === null ? path : url.replace(/:\w+|\*/, () => encodeURIComponent(param));
				const browser = access === "anyone" ? nobody : office;
				const answer = await browser.send(
					method,
					`${target}?${new URLSearchParams(query)}`,
					body && { ...body, ...fields },
				);
				expect(answer.status, name).toBeLessThan(500);
			}),
			{ seed: 17, numRuns: 30 },
		);
	}
});

test("no route or page normalises a long run of accents, which takes quadratic time", async () => {
	const { routes, pages, browserOf, community, anyone, resident, gate, office } =
		await openRouteTable();
	const browser = await browserOf(community.officeEmail);
	const accents = `a${"\u0301\u0316".repeat(1200)}`;
	const normalize = vi.spyOn(String.prototype, "normalize");
	onTestFinished(() => normalize.mockRestore());
	const faults: string[] = [];

	async function check(where: string, answer: Promise<{ status: number }>) {
		const { status } = await answer;
		if (status >= 500) faults.push(`${where}: ${status}`);
		if (normalize.mock.contexts.some((text) => /\p{M}{2000}/u.test(text))) faults.push(where);
		normalize.mockClear();
	}

	for (const { name, method, path, body, access, schema } of [...routes, ...pages]) {
		const isPage = !schema?.summary;
		// Signing out would leave the pages after it untried.
		if (/sign-out/.test(path)) continue;
		const caller = isPage ? browser : { anyone, resident, gate, office }[access];
		for (const field of isPage ? QUERY_FIELDS : fieldsOf(schema.querystring)) {
			const query = new URLSearchParams({ [field]: accents });
			if (!body) await check(`${name} ?${field}`, caller.send(method, `${path}?${query}`));
		}
		if (!body) continue;
		for (const field of isPage ? FORM_FIELDS : fieldsOf(schema.body)) {
			const value =
				field === "guests"
					? [{ guestName: accents }, { guestName: "Bo", guestMobile: accents }]
					: accents;
			await check(`${name} ${field}`, caller.send(method, path, { ...body, [field]: value }));
		}
	}
	const roster = `Name,Email,Unit,${accents}\n${Array(4).fill(accents)}`;
	const csv = { "content-type": "text/csv" };
	await check("a roster", office.send("POST", "/staff/residents/import", roster, csv));
	expect(faults).toEqual([]);
});
