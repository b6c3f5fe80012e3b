import { sql } from "kysely";
import { expect, onTestFinished, test } from "vitest";
import { openEngine } from "../db/database";
import { migrate } from "../db/migrate";
import { createTestDatabase } from "./databases";

test("an upgrade renews search keys, names decisions, and suggests only guests who have had a ready pass", async () => {
	const database = await createTestDatabase();
	const engine = await openEngine(database.location);
	onTestFinished(() => engine.close().then(database.drop));

	await engine.maintenance.transaction().execute(async (tx) => {
		await migrate(engine, tx, 1);
		await sql`insert into communities values ('c', 'C', null, 'UTC', 'US', 30)`.execute(tx);
		await sql`insert into "passTypes" values ('t', 'c', 'T', false, true, true)`.execute(tx);
		await sql`insert into accounts values ('r', 'c', 'resident', 'resident', 'Lee St. John', 'l@example.com',
			'B-204', ${"lee st. john\tb-204"}, 'active', 'en', null, 0, null, '2027')`.execute(tx);
		for (const [id, key, code] of [
			["1", "cy o'dea", "AAAAAAAA"],
			["2", "أحمد علی", null],
			["3", "dana ruiz", null],
		]) {
			await sql`insert into guests values (${id}, 'r', ${key}, ${key}, null, 't', false, '2027', null, '2027')`.execute(
				tx,
			);
			await sql`insert into passes (id, "communityId", "residentId", "guestId", "guestName", "searchKey",
				"passTypeId", "multiDay", "startDate", "endDate", code, status, "textRequested", "textStatus",
				"entryCount", dismissed, version, "createdAt", "updatedAt")
				values (${id}, 'c', 'r', ${id}, ${key}, ${key}, 't', false, '2027-01-01', '2027-01-01', ${code},
				'expired', false, 'none', 0, false, 1, '2027', '2027')`.execute(tx);
		}
		await sql`update passes set "decidedBy" = 'r' where id <> '3'`.execute(tx);
		await sql`update passes set status = 'denied', "endedAs" = 'denied' where id = '2'`.execute(tx);
		await migrate(engine, tx);
	});

	const column = async (table, name) =>
		(await engine.sql.selectFrom(table).selectAll().orderBy("id").execute()).map(
			(row) => row[name],
		);
	expect(await column("passes", "searchKey")).toEqual(["cy odea", "احمد علي", "dana ruiz"]);
	expect(await column("accounts", "searchKey")).toEqual(["lee st john\tb204"]);
	expect(await column("passes", "decision")).toEqual(["approved", "denied", null]);
	expect(await column("guests", "hadOwnPass")).toEqual([true, false, false]);
});
