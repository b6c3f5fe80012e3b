import { spawn } from "node:child_process";
import { once } from "node:events";
import { chmodSync, writeFileSync } from "node:fs";
import { delimiter, join } from "node:path";
import { describe, expect, onTestFinished, test } from "vitest";
import { freePort, ordinaryUser } from "../../../scripts/postgres";
import { POSTGRES_URL } from "../databases";
import { type Env, newSite, refusal, run, scratchFolder, serve } from "./command";
import { communityAdd, everyRow, populate } from "./site";

/** Starts pgbouncer in front of a site's database, and gives the settings that lead through it. */
async function throughPgbouncer(env: Env, settings: string): Promise<Env> {
	const url = new URL(env.DATABASE_URL);
	const [folder, port] = [scratchFolder(), await freePort()];
	chmodSync(folder, 0o755);
	writeFileSync(join(folder, "users"), `"${url.username}" "${url.password}"`);
	const lines = [
		"[databases]",
		`* = host=${url.hostname} port=${url.port}`,
		"[pgbouncer]",
		"listen_addr = 127.0.0.1",
		`listen_port = ${port}`,
		"unix_socket_dir =",
		"auth_type = plain",
		"auth_file = users",
		settings,
	];
	writeFileSync(join(folder, "pgbouncer.ini"), lines.join("\n"));
	const pooler = spawn("pgbouncer", ["pgbouncer.ini"], {
		...ordinaryUser(),
		cwd: folder,
		env: { PATH: [process.env.PATH, "/usr/sbin"].join(delimiter) },
	});
	await once(pooler, "spawn");
	onTestFinished(() => void pooler.kill("SIGKILL"));
	let log = "";
	pooler.stderr.on("data", (text) => (log += text));
	await expect.poll(() => log).toContain("process up");

	url.port = String(port);
	return { ...env, DATABASE_URL: url.href };
}

describe.runIf(POSTGRES_URL)("behind pgbouncer", () => {
	test.each([
		"pool_mode = transaction",
		"pool_mode = transaction\nserver_round_robin = 1\nmin_pool_size = 2",
		"pool_mode = statement",
	])("with %j, nothing starts and the reason is given", async (settings) => {
		const env = await newSite();
		const pooled = await throughPgbouncer(env, settings);
		for (const command of [["serve"], communityAdd()]) {
			expect(await run(command, pooled)).toEqual(
				refusal(
					"DATABASE_URL leads to a pooler in transaction or statement mode, which loses prepared statements, time limits and LISTEN. Connect to PostgreSQL directly, or use session mode.",
				),
			);
		}
		expect(await everyRow(env)).toEqual({});
	});

	test("in session mode, passes are sent and listed, also after a restart", async () => {
		const env = await throughPgbouncer(await newSite(), "pool_mode = session");
		let server = await serve(env);
		const { resident, pass } = await populate(env, server.url);
		for (const total of [20, 40]) {
			const client = resident.at(server.url);
			await Promise.all(
				Array.from({ length: 20 }, () => client.post("/passes", pass("Dana Ruiz"))),
			);
			expect(await client.get("/passes?upcoming=true")).toHaveLength(total);
			await server.stop();
			server = await serve(env);
		}
	});
});
