import { sql } from "kysely";
import { describe, expect, test } from "vitest";
import { POSTGRES_URL } from "../databases";
import { PASSWORD, tokenOf } from "../stand-in";
import { useSite } from "./visitor";

const HOUR_MS = 3_600_000;

describe("over plain HTTP", () => {
	const site = useSite();

	test("the cookie is HttpOnly and SameSite, and lasts twelve hours", async () => {
		const { setCookie, location } = await site.visitor().signIn(site.community.officeEmail);
		expect(location).toBe("/office");
		expect(setCookie).toMatch(/^shift=\w{64}; Max-Age=43200; Path=\/; HttpOnly; SameSite=Lax$/);
	});

	test("a wrong password keeps the email, and never echoes the password", async () => {
		const page = await site.visitor().signIn(site.community.officeEmail, { password: "mistyped" });
		expect(page).toMatchObject({ status: 401, setCookie: null });
		expect(page.text).toContain("Email or password is incorrect.");
		expect(page.html).toContain(`value="${site.community.officeEmail}"`);
		expect(page.html).not.toContain("mistyped");
	});

	test("a resident cannot sign in to the staff pages", async () => {
		expect(await site.visitor().signIn(site.resident.email)).toMatchObject({ status: 403 });
	});

	test("use renews a session, and a page that refreshes itself does not", async () => {
		site.server.clock.advance(11 * HOUR_MS);
		expect((await site.office.get("/office")).setCookie).toContain("Max-Age=43200");
		site.server.clock.advance(11 * HOUR_MS);
		expect(await site.office.get("/office", { "x-unattended": "1" })).toMatchObject({
			status: 200,
		});
		site.server.clock.advance(2 * HOUR_MS);
		expect((await site.office.get("/gate")).location).toBe("/office/sign-in?next=%2Fgate");
	});

	test.skipIf(POSTGRES_URL)("the gate still reads when the session cannot be renewed", async () => {
		const { code } = await site.sendPass("Dana Ruiz", "dayVisitor");
		await sql`create trigger refuse before update on tokens begin select raise(abort, 'full'); end`.execute(
			site.server.sql,
		);
		site.server.clock.advance(HOUR_MS);
		const page = await site.office.get(`/gate?code=${code}`);
		expect(page.status).toBe(200);
		expect(page.text).toContain("Dana Ruiz");
		expect(site.server.logs.join()).toContain("session not renewed");
	});

	test("others' guesses do not lock out a browser that has signed in before", async () => {
		const { officeEmail } = site.community;
		await site.office.post("/office/sign-out");
		for (let guess = 0; guess < 10; guess++)
			await site.visitor().signIn(officeEmail, { password: "guess" });
		const stranger = await site.visitor().signIn(officeEmail);
		expect(stranger.status).toBe(429);
		expect(stranger.text).toContain("Try again in 15 min.");
		expect((await site.office.signIn(officeEmail)).location).toBe("/office");
	});

	test("a dead reset link offers a new one, and a dead invitation sends its holder to the office", async () => {
		const { office, officeEmail } = site.community;
		const reset = await office.post(
			`/staff/members/${(await office.get("/staff/me")).member.id}/invitation`,
		);
		const invitation = await office.post("/staff/members", {
			displayName: "Gus",
			email: "gus@example.com",
			role: "gate",
		});
		site.server.clock.advance(8 * 24 * HOUR_MS);
		const late = { token: tokenOf(reset.link), password: PASSWORD, confirmation: PASSWORD };
		for (const page of [
			await site.visitor().get(reset.link),
			await site.visitor().post("/office/set-password", late),
		]) {
			expect(page.status).toBe(410);
			expect(page.text).toMatch(new RegExp(`${officeEmail}.*Mail me a link`));
			expect(page.text).not.toContain("resend your invitation");
		}
		expect((await site.visitor().get(invitation.link)).text).toContain(
			"Ask your community office to resend your invitation.",
		);
	});

	test("signing out voids the cookie on the server too", async () => {
		const cookie = site.office.cookie();
		await site.office.post("/office/sign-out");
		expect((await site.visitor().get("/office", { cookie })).location).toBe("/office/sign-in");
	});

	test("gate staff land at the gate, stay out of the office, and leave when deactivated", async () => {
		const guard = await site.community.addStaff("gate");
		const visitor = site.visitor();
		expect((await visitor.signIn(guard.email, { next: "/office/staff" })).location).toBe("/gate");
		expect((await visitor.get("/gate")).status).toBe(200);
		expect((await visitor.get("/office/residents")).status).toBe(403);
		await site.office.post(`/office/staff/${guard.id}/deactivate`);
		expect((await visitor.get("/gate")).status).toBe(303);
	});

	test("sign-in leads back to our own pages only", async () => {
		const landings = {
			"/gate/today?q=ana": "/gate/today?q=ana",
			"//example.com/office": "/office",
			"https://example.com/gate": "/office",
			"/office/\r\nset-cookie: a=b": "/office",
		};
		for (const [next, location] of Object.entries(landings)) {
			expect(await site.office.signIn(site.community.officeEmail, { next })).toMatchObject({
				location,
			});
		}
	});

	test("a post from another site is refused, and changes nothing", async () => {
		const { id } = await site.sendPass("Bay Pools", "contractor");
		for (const headers of [
			{ "sec-fetch-site": "cross-site" },
			{ "sec-fetch-site": "same-site" },
			{ origin: "https://example.com" },
			{ origin: "http://127.0.0.1:1" },
			{ origin: "null" },
		]) {
			expect((await site.office.post(`/office/passes/${id}/approve`, {}, headers)).status).toBe(
				403,
			);
			expect((await site.office.post("/office/sign-in", {}, headers)).status).toBe(403);
		}
		expect(await site.resident.get(`/passes/${id}`)).toMatchObject({ status: "pending" });
	});

	test("a mailed link sets a password once, and survives a mistyped confirmation", async () => {
		const visitor = site.visitor();
		const email = site.community.officeEmail;
		await visitor.post("/office/forgot-password", { email });
		const mailed = () =>
			site.server.mail.find(({ to }) => to === email)?.body.match(/http\S+/)?.[0];
		await expect.poll(mailed).toBeDefined();
		const link = mailed()!;
		const save = (confirmation: string) =>
			visitor.post("/office/set-password", {
				token: tokenOf(link),
				password: `${PASSWORD}!`,
				confirmation,
			});

		expect((await visitor.get(link)).html).toContain(email);
		expect((await save("other")).text).toContain("The passwords don't match.");
		expect((await save(`${PASSWORD}!`)).location).toBe("/office");
		expect((await visitor.get("/office")).status).toBe(200);
		expect((await site.office.get("/office")).status).toBe(303);
		expect((await visitor.get(link)).status).toBe(410);
	});

	test("pages allow no inline script or style, and are never cached", async () => {
		const { headers, html } = await site.office.get("/office");
		expect(headers.get("content-security-policy")).toContain("default-src 'none'");
		expect(headers.get("content-security-policy")).not.toContain("unsafe");
		expect(headers.get("cache-control")).toBe("no-store");
		for (const [, path] of html.matchAll(/href="(\/assets\/[^"]+)"/g)) {
			expect((await site.visitor().get(path!)).status, path).toBe(200);
		}
	});
});

describe("behind HTTPS", () => {
	const site = useSite({ PUBLIC_URL: "https://passes.example.com", TRUST_PROXY: "1" });

	test("the cookie is Secure and bound to this host", async () => {
		const { setCookie } = await site.visitor().signIn(site.community.officeEmail);
		expect(setCookie).toMatch(/^__Host-shift=.*; Secure/);
	});

	test("a browser that sends only Origin may post from either of the server's addresses", async () => {
		for (const origin of ["https://passes.example.com", site.server.url]) {
			const page = await site.office.post("/office/pass-types", { label: "Caterer" }, { origin });
			expect(page.location).toBe("/office/settings?done=saved");
		}
	});
});
