import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, test } from "vitest";
import { POSTGRES_URL } from "../databases";
import { type Env, newSite, serve } from "./command";
import { populate } from "./site";

function filesNaming(name: string, { DATA_DIR }: Env) {
	return readdirSync(DATA_DIR).filter((file) => readFileSync(join(DATA_DIR, file)).includes(name));
}

async function eraseAResident(env: Env) {
	const server = await serve(env);
	const { office, resident, pass } = await populate(env, server.url);
	for (let n = 0; n < 60; n++) await resident.at(server.url).post("/passes", pass(`Zorblat ${n}`));
	const { id } = await resident.at(server.url).post("/deletion-requests");
	await office.at(server.url).post(`/staff/deletion-requests/${id}/complete`);
	return server;
}

describe.skipIf(POSTGRES_URL)("an erased name leaves SQLite's files", () => {
	test("when the server stops", async () => {
		const env = await newSite();
		const { code, stdout } = await (await eraseAResident(env)).stop();
		expect(code).toBe(0);
		expect(stdout).not.toContain("purge failed");
		expect(filesNaming("Zorblat", env)).toEqual([]);
	});

	test("when a server that was killed starts again", async () => {
		const env = await newSite();
		await (await eraseAResident(env)).stop("SIGKILL");
		expect(filesNaming("Zorblat", env)).not.toEqual([]);
		await serve(env);
		await expect.poll(() => filesNaming("Zorblat", env)).toEqual([]);
	});
});
