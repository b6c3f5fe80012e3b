import { randomBytes } from "node:crypto";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { gunzipSync, gzipSync } from "node:zlib";
import { describe, expect, test } from "vitest";
import { createClient } from "../client";
import { POSTGRES_URL } from "../databases";
import { type Env, newSite, refusal, run, scratchFolder, serve, succeed } from "./command";
import { acceptLink, communityAdd, databaseOf, everyRow, PASSWORD, populate, query } from "./site";

// Written by the first release. Every later one must load it, so it is never made again.
const FIRST_BACKUP = join(import.meta.dirname, "schema-1.backup");

const DIRECTIONS = POSTGRES_URL
	? [
			["sqlite", "postgres"],
			["postgres", "sqlite"],
			["postgres", "postgres"],
		]
	: [["sqlite", "sqlite"]];

/** Leaves rows in every table, and more passes and counters than one batch holds. */
async function fillEveryTable(env: Env) {
	const { url, stop } = await serve(env);
	const { office, resident, addResident, pass } = await populate(env, url);
	const note = "\"Quotes\", \\slashes\\, 'apostrophes', 中文 and 🎉\nOn two lines";
	for (const host of [resident, await addResident("sam@example.com")]) {
		const send = (n: number) => host.at(url).post("/passes", pass(`Zoë ${n}`, { note }));
		await Promise.all(Array.from({ length: 260 }, (_, n) => send(n)));
	}
	const party = { ...pass(""), name: "Birthday", guests: [{ guestName: "Abe Cole" }] };
	const host = await addResident("bo@example.com");
	await host.at(url).post("/parties", party, { "idempotency-key": "party" });
	const signIn = new URLSearchParams({ email: "office@example.com", password: PASSWORD });
	await fetch(`${url}/office/sign-in`, { method: "POST", body: signIn, redirect: "manual" });
	const person = { displayName: "Mei", email: "mei@example.com", unit: "007" };
	await office.at(url).post("/staff/residents", person);
	await resident.at(url).post("/deletion-requests");
	await stop();
	const never = "'9999-01-01T00:00:00.000Z'";
	for (const statement of [
		`insert into counters select "residentId", id, 1, ${never} from passes`,
		`insert into outbox (id, kind, "subjectId", attempts, "firstTriedAt", "dueAt") select id, 'text', id, 0, null, ${never} from passes limit 1`,
		`insert into "mailPauses" select id, 'requests', id, ${never} from accounts limit 1`,
		`insert into "invitationMails" select id, 'sent', "createdAt" from accounts
			where id not in (select "accountId" from "invitationMails") limit 1`,
		`insert into entries (id, "communityId", "passId", "staffId", "idempotencyKey", "requestHash", "createdAt") select id, "communityId", id, "residentId", null, null, "createdAt" from passes limit 1`,
	]) {
		await query(env, statement);
	}
	return resident;
}

function edited(edit: (lines: any[]) => void) {
	const lines = gunzipSync(readFileSync(FIRST_BACKUP))
		.toString()
		.trim()
		.split("\n")
		.map((line) => JSON.parse(line));
	edit(lines);
	return gzipSync(lines.map((line) => `${JSON.stringify(line)}\n`).join(""));
}

describe("backup and restore", () => {
	test.each(DIRECTIONS)("give back every row, from %s to %s", async (from, to) => {
		const [source, target] = [await newSite(from), await newSite(to)];
		const resident = await fillEveryTable(source);
		const file = join(scratchFolder(), "copy.backup");
		await succeed(["backup", file], source);
		await succeed(["restore", "--keep-sign-ins", file], target);

		const rows = await everyRow(source);
		expect(Object.keys(rows).filter((table) => rows[table].length === 0)).toEqual([]);
		expect(await everyRow(target)).toEqual(rows);
		const { url } = await serve(target);
		expect(await resident.at(url).get("/passes?upcoming=true")).toHaveLength(260);
		await createClient(url).post("/auth/login", { email: "ana@example.com", password: PASSWORD });
	});

	test("bring back no sign-in and no link, so phones drop their newer passes", async () => {
		const [source, target] = [await newSite(), await newSite()];
		const before = await serve(source);
		const { office, resident, pass, types } = await populate(source, before.url);
		const credentials = { email: "ana@example.com", password: PASSWORD };
		const { refreshToken } = await createClient(before.url).post("/auth/login", credentials);
		const person = { displayName: "Mei", email: "mei@example.com", unit: "7" };
		const { id, link } = await office.at(before.url).post("/staff/residents", person);
		await query(source, `insert into "invitationMails" values ('${id}', 'sent', '2027-01-01')`);
		const request = pass("Harbor Roofing", { passTypeId: types.contractor.id });
		const pending = await resident.at(before.url).post("/passes", request);
		const file = join(scratchFolder(), "copy.backup");
		await succeed(["backup", file], source);

		await createClient(before.url).post("/auth/logout", { refreshToken });
		await acceptLink(before.url, link);
		await office.at(before.url).post(`/staff/passes/${pending.id}/approve`);
		expect(await succeed(["restore", file], target)).toContain("Everyone must sign in again");

		const { url } = await serve(target);
		const anyone = createClient(url);
		expect((await anyone.send("POST", "/auth/refresh", { refreshToken })).status).toBe(401);
		await expect(acceptLink(url, link)).rejects.toThrow("gave 410");
		expect((await resident.at(url).send("GET", "/passes?upcoming=true")).status).toBe(401);
		expect((await office.at(url).send("GET", "/staff/passes")).status).toBe(401);
		const { accessToken } = await anyone.post("/auth/login", credentials);
		const signedInAgain = createClient(url, async () => accessToken);
		expect(await signedInAgain.get("/passes?upcoming=true")).toEqual([pending]);
		const toResend = await query(target, `select "accountId", status from "invitationMails"`);
		expect(toResend).toEqual([{ accountId: id, status: "failed" }]);
	});

	test("copy one moment while passes are being sent", async () => {
		const [source, target] = [await newSite(), await newSite()];
		const { url } = await serve(source);
		const { addResident, pass } = await populate(source, url);
		const sent: string[] = [];
		let sending = true;
		const writing = (async () => {
			while (sending) {
				const host = (await addResident(`host${sent.length}@example.com`)).at(url);
				for (let n = 0; n < 200 && sending; n++) {
					sent.push((await host.post("/passes", pass(`Guest ${n}`))).id);
				}
			}
		})();
		await expect.poll(() => sent.length).toBeGreaterThan(20);

		const sentBefore = [...sent];
		const file = join(scratchFolder(), "copy.backup");
		await succeed(["backup", file], source).finally(() => (sending = false));
		await writing;
		await succeed(["restore", file], target);
		const { passes, guests } = await everyRow(target);
		expect(passes.map(({ id }) => id)).toEqual(expect.arrayContaining(sentBefore));
		expect(passes.map(({ guestId }) => guestId).sort()).toEqual(guests.map(({ id }) => id));
	});

	test("load the first release's backup, also into a database that serve has opened", async () => {
		const env = await newSite();
		const { url } = await serve(env);
		await createClient(url).send("POST", "/auth/login", { email: "a@example.com", password: "x" });
		expect(await succeed(["restore", FIRST_BACKUP], env)).toMatch(/^Restored 53 rows/);
		expect(await succeed(["community", "list"], env)).toContain("Cypress Point");
		expect(await query(env, "select id from passes")).toHaveLength(16);
	});
});

describe("backup", () => {
	test("replaces an earlier backup and nothing else", async () => {
		const env = await newSite();
		await succeed(communityAdd(), env);
		const folder = scratchFolder();
		const [copy, notes, lost] = ["copy", "notes", "lost/copy"].map((name) => join(folder, name));
		writeFileSync(copy, readFileSync(FIRST_BACKUP));
		writeFileSync(notes, "Keep me");

		expect(await succeed(["backup", copy], env)).toBe(`Backed up 6 rows to ${copy}.`);
		for (const path of [notes, folder, ...(POSTGRES_URL ? [] : [databaseOf(env)])]) {
			expect(await run(["backup", path], env)).toEqual(
				refusal(`${path} exists and is not a backup. Choose another name.`),
			);
		}
		expect(await run(["backup", lost], env)).toEqual(
			refusal(`Can't write ${lost}: no such file or directory.`),
		);
		expect(readFileSync(notes, "utf8")).toBe("Keep me");
		expect(readdirSync(folder)).toEqual(["copy", "notes"]);
	});

	test.runIf(POSTGRES_URL)("refuses a database that was never used", async () => {
		expect(await run(["backup", join(scratchFolder(), "copy")], await newSite())).toEqual(
			refusal("This database holds no Guest Pass data. Check DATA_DIR or DATABASE_URL."),
		);
	});
});

describe("restore refuses, and changes nothing, given", () => {
	const whole = readFileSync(FIRST_BACKUP);
	const FOREIGN = "is not a Guest Pass backup, or it is damaged.";
	const LATER = "was made by a later release. Install a newer guest-pass.";
	const DAMAGED = /(is cut off or|or it is) damaged\.\n$/;

	test.each([
		["an empty file", Buffer.alloc(0), FOREIGN],
		["a text file", Buffer.from("name,email\n"), FOREIGN],
		["another program's archive", gzipSync(randomBytes(5000)), FOREIGN],
		["an archive of one endless line", gzipSync(Buffer.alloc(40_000_000)), FOREIGN],
		["another program's JSON", gzipSync('{"format":"other"}\n'), FOREIGN],
		["half a backup", whole.subarray(0, whole.length / 2), DAMAGED],
		["a backup without its last byte", whole.subarray(0, -1), DAMAGED],
		["a backup with a changed byte", whole.map((byte, n) => (n === 3000 ? ~byte : byte)), DAMAGED],
		["a backup without its last table", edited((lines) => lines.pop()), DAMAGED],
		["a later format", edited(([header]) => (header.formatVersion = 9999)), LATER],
		["a later schema", edited(([header]) => (header.schemaVersion = 9999)), LATER],
	])("%s", async (_, content, message) => {
		const env = await newSite();
		const file = join(scratchFolder(), "copy");
		writeFileSync(file, content);
		const { code, stderr } = await run(["restore", file], env);
		expect(code).toBe(1);
		expect(stderr).toMatch(message);
		expect(readdirSync(join(env.DATA_DIR, ".."))).toEqual([]);
		expect(await everyRow(env)).toEqual({});
	});

	test("a file that is missing", async () => {
		const file = join(scratchFolder(), "copy");
		expect(await run(["restore", file], await newSite())).toEqual(
			refusal(`Can't read ${file}: no such file or directory.`),
		);
	});

	test("a last row that the database rejects", async () => {
		const env = await newSite();
		const file = join(scratchFolder(), "copy");
		writeFileSync(
			file,
			edited((lines) => lines.at(-1).rows.at(-1).fill(null)),
		);
		expect((await run(["restore", file], env)).code).toBe(1);
		expect(await everyRow(env)).toEqual({});
	});

	test("a database that has data", async () => {
		const env = await newSite();
		await succeed(communityAdd(), env);
		const before = await everyRow(env);
		expect(await run(["restore", FIRST_BACKUP], env)).toEqual(
			refusal("The database already has data. Restore into a new, empty one."),
		);
		expect(await everyRow(env)).toEqual(before);
	});
});
