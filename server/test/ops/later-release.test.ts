import { join } from "node:path";
import { sql } from "kysely";
import { expect, test, vi } from "vitest";
import { checkBackup, loadBackup } from "../../db/backup-restore";
import { openDatabase, openEngine } from "../../db/database";
import { newSite } from "./command";
import { databaseOf, query } from "./site";

// A release with one more migration, which renames a column that older backups hold.
vi.mock("../../db/migrate", async (original) => {
	const today: any = await original();
	const SCHEMA_VERSION = today.SCHEMA_VERSION + 1;
	async function migrate(engine, tx, target = SCHEMA_VERSION) {
		const tables = await tx.introspection.getTables();
		if (tables.some(({ columns }) => columns.some(({ name }) => name === "title"))) return;
		await today.migrate(engine, tx, Math.min(target, today.SCHEMA_VERSION));
		if (target < SCHEMA_VERSION) return;
		await sql`alter table communities rename column name to title`.execute(tx);
	}
	return { SCHEMA_VERSION, migrate };
});

test.each(["new", "migrated"])(
	"a later release loads an older backup into a %s database",
	async (state) => {
		const env = await newSite();
		if (state === "migrated") await (await openDatabase(databaseOf(env))).close();
		const file = join(import.meta.dirname, "schema-1.backup");
		const engine = await openEngine(databaseOf(env));
		await loadBackup(engine, file, await checkBackup(file)).finally(engine.close);

		expect(await query(env, "select title from communities")).toEqual([{ title: "Cypress Point" }]);
		expect(await query(env, "select id from passes")).toHaveLength(16);
	},
);
