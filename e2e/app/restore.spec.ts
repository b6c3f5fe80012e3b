import { execFile } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { expect, test } from "@playwright/test";
import { App } from "../support/app";
import { PASSWORD, startServer, TODAY } from "../support/server";

const COMMAND = fileURLToPath(new URL("../../dist/guest-pass.js", import.meta.url));

let folder: string;
let server: Awaited<ReturnType<typeof startServer>>;

test.beforeEach(async () => {
	folder = mkdtempSync(join(tmpdir(), "guest-pass-"));
	server = await startServer({ database: join(folder, "lost/guest-pass.sqlite") });
});
test.afterEach(async () => {
	await server.stop();
	rmSync(folder, { recursive: true });
});
test.use({ serviceWorkers: "block" });

function run(command: "backup" | "restore", site: string) {
	const env = { DATA_DIR: join(folder, site) };
	return promisify(execFile)(process.execPath, [COMMAND, command, join(folder, "copy")], { env });
}

test("after a restore, the app drops a code that the gate no longer knows", async ({ page }) => {
	const community = await server.addCommunity();
	const resident = await community.addResident();
	const { id } = await resident.post("/passes", {
		guestName: "Harbor Roofing",
		passTypeId: community.types.contractor.id,
		startDate: TODAY,
		endDate: TODAY,
	});
	const app = new App(page, resident.email);
	await page.goto(`${server.url}/app/`);
	await app.submitSignIn(resident.email, PASSWORD);
	await expect(app.passRow("Harbor Roofing")).toContainText("Awaiting approval");

	await run("backup", "lost");
	await community.office.post(`/staff/passes/${id}/approve`);
	await expect(app.passRow("Harbor Roofing")).toContainText("Ready");

	await run("restore", "restored");
	await server.stop();
	server = await startServer({
		database: join(folder, "restored/guest-pass.sqlite"),
		env: { PORT: String(server.service.port) },
	});
	await page.reload();
	await app.submitSignIn(resident.email, PASSWORD);
	await expect(app.passRow("Harbor Roofing")).toContainText("Awaiting approval");
});
