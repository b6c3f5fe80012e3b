import { spawnSync } from "node:child_process";
import { cpSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, test } from "vitest";
import { POSTGRES_URL } from "../databases";
import { newSite, refusal, run, scratchFolder, serve } from "./command";
import { PASSWORD, populate, query } from "./site";

// The disk is a small tmpfs that only the process under test has mounted, which takes Linux.
const OWN_MOUNTS = ["unshare", "--map-root-user", "--mount"];
const canMount = spawnSync(OWN_MOUNTS[0], [...OWN_MOUNTS.slice(1), "true"]).status === 0;

function onSmallDisk(folder: string, size: string, preparation: string) {
	const script = `mount -t tmpfs -o size=${size} tmpfs "$0" && ${preparation} && exec "$@"`;
	return [...OWN_MOUNTS, "sh", "-c", script, folder];
}

describe.runIf(canMount && !POSTGRES_URL)("a full disk", () => {
	test("refuses a pass, keeps the rest, and serves again once there is room", async () => {
		const seed = await newSite();
		const first = await serve(seed);
		const { office, resident, pass } = await populate(seed, first.url);
		const signedIn = await fetch(`${first.url}/office/sign-in`, {
			method: "POST",
			body: new URLSearchParams({ email: "office@example.com", password: PASSWORD }),
			redirect: "manual",
		});
		const cookie = signedIn.headers
			.getSetCookie()
			.map((line) => line.split(";")[0])
			.join("; ");
		await first.stop();
		// The browser's session is now due for renewal, which is a write.
		const soon = new Date(Date.now() + 3_600_000).toISOString();
		await query(
			seed,
			`update tokens set "accessExpiresAt" = '${soon}', "expiresAt" = '${soon}' where "refreshHash" is null`,
		);

		const disk = scratchFolder();
		const wrapper = onSmallDisk(disk, "8m", 'cp "$SEED"/* "$0"');
		const server = await serve({ DATA_DIR: disk, SEED: seed.DATA_DIR }, wrapper);
		const client = resident.at(server.url);
		const made = [await client.post("/passes", pass("Before"))];
		const asMounted = `/proc/${server.pid}/root${disk}`;
		const ballast = join(asMounted, "ballast");
		expect(() => writeFileSync(ballast, Buffer.alloc(8 * 1024 * 1024))).toThrow("ENOSPC");

		const retried = [pass("Refused at first"), { "idempotency-key": "retried" }] as const;
		const refused = await client.send("POST", "/passes", ...retried);
		expect(refused).toMatchObject({ status: 507, body: { code: "storage_full" } });
		expect(await client.get("/passes?upcoming=true")).toEqual(made);
		expect(await client.get("/guests")).toHaveLength(1);
		const page = (path: string) =>
			fetch(server.url + path, { headers: { cookie }, redirect: "manual" });
		for (const path of [`/gate?code=${made[0].code}`, "/office/passes"]) {
			const answer = await page(path);
			expect([answer.status, await answer.text()]).toEqual([
				200,
				expect.stringContaining("Before"),
			]);
		}
		const missed = await office.at(server.url).send("GET", "/staff/codes/ABCDEFGH");
		expect(missed.status).toBe(404);

		rmSync(ballast);
		made.push(await client.post("/passes", ...retried));
		expect(await client.get("/passes?upcoming=true")).toEqual(made);
		const copy = { DATA_DIR: scratchFolder() };
		for (const name of readdirSync(asMounted))
			cpSync(join(asMounted, name), join(copy.DATA_DIR, name));
		expect(await query(copy, "pragma integrity_check")).toEqual([{ integrity_check: "ok" }]);
		expect(await query(copy, "select id from passes")).toHaveLength(2);
	});

	test("stops a backup with one line", async () => {
		const env = await newSite();
		await serve(env);
		const disk = scratchFolder();
		const file = join(disk, "copy");
		const wrapper = onSmallDisk(disk, "4k", 'echo > "$0/ballast"');
		expect(await run(["backup", file], env, wrapper)).toEqual(
			refusal(`Can't write ${file}: no space left on device.`),
		);
	});
});
