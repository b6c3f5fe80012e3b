import { request } from "node:http";
import { expect, test } from "vitest";
import { readSettings } from "../app/settings";
import { PASSWORD, tokenOf } from "./stand-in";
import { DAY, eventually, keyed, MINUTE, openWorld, refusal, TEXTED, times } from "./world";

/** Sends the headers and a first piece of the body, and gives the answer without sending more. */
function begin(url: string, headers, piece: string) {
	return new Promise<{ status; body }>((resolve, reject) => {
		const sending = request(
			url,
			{ method: "POST", headers: { "content-type": "application/json", ...headers } },
			async (response) => {
				resolve({
					status: response.statusCode,
					body: JSON.parse((await response.toArray()).join("")),
				});
				sending.destroy();
			},
		);
		sending.on("error", reject).write(piece);
	});
}

test("a body over 16 KB is refused before it has all been sent", async () => {
	const { url } = await openWorld();
	expect(await begin(`${url}/auth/login`, { "content-length": 1e9 }, "{")).toMatchObject(
		refusal(413, "too_large"),
	);
	expect(await begin(`${url}/auth/login`, {}, " ".repeat(17_000))).toMatchObject(
		refusal(413, "too_large"),
	);
});

test("a body that is not JSON gets a problem", async () => {
	const { resident } = await openWorld();
	expect(await resident.send("POST", "/passes", "{oops")).toMatchObject(
		refusal(400, "bad_request"),
	);
	expect(
		await resident.send("POST", "/passes", "a=1", { "content-type": "text/plain" }),
	).toMatchObject(refusal(415, "unsupported_type"));
	expect(await resident.send("GET", "/passes/%E0%A4")).toMatchObject(refusal(400, "bad_request"));
});

test("a resident makes 500 passes and 200 texts a day, and a pass past the texts is still made", async () => {
	const { resident, dayPass, clock, send, job, act } = await openWorld();
	const request = dayPass({ startDate: "2027-03-20" });
	const pending = await send(job(TEXTED));
	const texted = await times(201, () => send({ ...request, ...TEXTED }));
	expect(texted.filter(({ textStatus }) => textStatus === "failed")).toMatchObject([
		{ status: "ready" },
	]);
	expect((await act(pending, "approve")).body).toMatchObject({
		status: "ready",
		textStatus: "failed",
	});

	await times(297, () => send(request));
	const last = await resident.post("/passes", request, keyed("last"));
	const refused = await resident.send("POST", "/passes", request, keyed("over"));
	expect(refused).toMatchObject(refusal(429, "pass_limit"));
	expect(Number(refused.headers.get("retry-after"))).toBeGreaterThan(0);
	expect((await resident.post("/passes", request, keyed("last"))).id).toBe(last.id);
	clock.advance(DAY);
	expect((await resident.send("POST", "/passes", request, keyed("over"))).status).toBe(201);
});

test("after 60 missed codes in a minute, that account alone is refused, right codes included", async () => {
	const { community, office, send, clock } = await openWorld();
	const gate = await community.addStaff("gate");
	const { code } = await send();
	await times(70, () => gate.get(`/staff/codes/${code}`));
	const misses = await times(64, () => gate.send("GET", "/staff/codes/AAAAAAAA"));
	expect(misses.filter(({ status }) => status === 404)).toHaveLength(60);
	expect(await gate.send("GET", `/staff/codes/${code}`)).toMatchObject(
		refusal(429, "rate_limited"),
	);
	await office.get(`/staff/codes/${code}`);
	clock.advance(MINUTE);
	await gate.get(`/staff/codes/${code}`);
});

test("links are built from PUBLIC_URL, whatever host a request names", async () => {
	const env = { PUBLIC_URL: "https://passes.example.com/", TRUST_PROXY: "1" };
	const { resident, office, dayPass, mail } = await openWorld({ env });
	const forged = { "x-forwarded-host": "other.example.net" };
	await resident.post("/passes", dayPass(), forged);
	const links = [
		(await resident.post("/passes", dayPass(), forged)).link,
		(await office.post(`/staff/residents/${resident.id}/invitation`, undefined, forged)).link,
		(await resident.send("GET", "/passes?limit=1", undefined, forged)).headers.get("link"),
		await eventually(() => mail[0].body),
	];
	for (const link of links) expect(link).toContain("https://passes.example.com/");
});

test("the log holds no password, token, code, link or mobile", async () => {
	const { anyone, resident, office, community, dayPass, logs, texts } = await openWorld();
	texts.mode = "refuse";
	const tokens = await anyone.post("/auth/login", { email: resident.email, password: PASSWORD });
	const pass = await resident.post("/passes", dayPass(TEXTED));
	const { link } = await community.invite();
	await office.get(`/staff/codes/${pass.code}`);
	for (const path of [link, pass.link, `${pass.link}/nothing`, `/staff/codes/${pass.code}%E0`])
		await anyone.send("GET", path);
	await eventually(() => expect(logs.join()).toContain("delivery failed"));

	expect(logs.map((line) => JSON.parse(line).route)).toContain("/staff/codes/:code");
	for (const secret of [
		PASSWORD,
		tokens.accessToken,
		tokens.refreshToken,
		tokenOf(link),
		pass.code,
		pass.link.slice(-22),
		"5551234567",
	]) {
		expect(logs.join()).not.toContain(secret);
	}
});

test.each([
	[{ PORT: "eighty" }, "PORT must be a number from 0 to 65535."],
	[{ PUBLIC_URL: "passes.example.com" }, "PUBLIC_URL must be an http:// or https:// address."],
	[
		{ PUBLIC_URL: "https://example.com/passes" },
		"PUBLIC_URL must have no path, as in https://passes.example.com.",
	],
	[
		{ DATABASE_URL: "mysql://user:secret@127.0.0.1/db" },
		"DATABASE_URL must be a postgres:// address.",
	],
	[{ SMTP_URL: "smtp://127.0.0.1" }, "SMTP_URL needs MAIL_FROM to be set too."],
	[
		{ TEXT_CHANNEL_SECRET: "hunter2" },
		"TEXT_CHANNEL_SECRET must be whsec_ followed by 24 to 64 bytes in base64, as from `openssl rand -base64 32`.",
	],
	[
		{ TRUST_PROXY: "true" },
		"TRUST_PROXY must be the number of proxies in front, or a list of their addresses.",
	],
])("the setting %j is refused in one line", (env, line) => {
	expect(() => readSettings(env)).toThrow(new Error(line));
});
