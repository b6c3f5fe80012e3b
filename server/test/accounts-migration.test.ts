import { expect, onTestFinished, test } from "vitest";
import { findByEmail } from "../accounts/accounts";
import { findLink } from "../accounts/password-links";
import { digest } from "../core/secrets";
import { openEngine } from "../db/database";
import { migrate } from "../db/migrate";
import { createTestDatabase } from "./databases";

const NOW = "2027-03-10T18:00:00.000Z";

/** Stores these accounts, each with a link, under the first schema, and then migrates. */
async function upgradeFrom(accounts: [email: string, status: string][]) {
	const { location, drop } = await createTestDatabase();
	const engine = await openEngine(location);
	onTestFinished(() => engine.close().then(drop));
	await engine.maintenance.transaction().execute((tx) => migrate(engine, tx, 1));
	await engine.sql
		.insertInto("communities")
		.values({ id: "c", name: "Cypress", timezone: "UTC", country: "US", maxPassDays: 30 })
		.execute();
	for (const [index, [email, status]] of accounts.entries()) {
		const id = String(index);
		const person = {
			displayName: "Leo",
			unit: "1",
			searchKey: "leo\t1",
			locale: "es",
			email,
			status,
		};
		await engine.sql
			.insertInto("accounts")
			.values({
				id,
				communityId: "c",
				realm: "resident",
				role: "resident",
				...person,
				signInEra: 0,
				createdAt: NOW,
			})
			.execute();
		await engine.sql
			.insertInto("passwordLinks")
			.values({ tokenHash: digest(id), accountId: id, expiresAt: "2027-03-10T19:00:00.000Z" })
			.execute();
	}
	await engine.maintenance.transaction().execute((tx) => migrate(engine, tx));
	return engine.sql;
}

test("stored emails take the one spelling, and each account can still be found by its old one", async () => {
	const before: [string, string][] = [
		["leo@xn--pea-8ma.example", "active"],
		["leo@xn--pea-8ma.example", "deactivated"],
		["di.o’dea@example.com", "active"],
		["di.o'dea@example.com", "invited"],
		["cy’s@peña.example", "invited"],
		["cy's@xn--pea-8ma.example", "active"],
	];
	const sql = await upgradeFrom(before);
	const after = await sql.selectFrom("accounts").selectAll().orderBy("id").execute();
	expect(after.map(({ email }) => email)).toEqual([
		"leo@peña.example",
		"leo@peña.example",
		"di.o’dea@example.com",
		"di.o'dea@example.com",
		"cy’s@peña.example",
		"cy's@peña.example",
	]);
	for (const [index, [email, status]] of before.entries()) {
		if (status !== "deactivated")
			expect((await findByEmail(sql, "resident", email)).id).toBe(String(index));
	}
});

test("an account keeps its language, and its link lasts as long as it did", async () => {
	const sql = await upgradeFrom([["leo@example.com", "invited"]]);
	expect(await findByEmail(sql, "resident", "leo@example.com")).toMatchObject({
		locale: "es",
		localeChosen: false,
		mailUpdates: true,
		mailArrivals: false,
	});
	const usableAt = async (time) => (await findLink(sql, "resident", "0", Date.parse(time))).usable;
	expect([await usableAt(NOW), await usableAt("2027-03-10T19:00:00Z")]).toEqual([true, false]);
});
