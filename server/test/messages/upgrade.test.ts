import { rmSync } from "node:fs";
import { dirname } from "node:path";
import SqliteFile from "better-sqlite3";
import { expect, onTestFinished, test } from "vitest";
import { copyDatabase, facts } from "../released/release";
import { startStandIn } from "../stand-in";
import { eventually } from "../world";

test("what the first release had queued is still sent", async () => {
	const database = copyDatabase();
	onTestFinished(() => rmSync(dirname(database), { recursive: true }));
	const released = new SqliteFile(database);
	const queue = released.prepare(`insert into outbox (id, kind, "subjectId", attempts, "dueAt")
		select :kind || id, :kind, id, 0, :now from accounts where email = :email`);
	released.exec("delete from outbox where kind <> 'text'");
	queue.run({ kind: "link", now: facts.now, email: facts.residentEmail });
	const insertInvited = released.prepare(`insert into accounts
		select :email, "communityId", realm, role, "displayName", :email, unit, "searchKey", 'invited',
			locale, null, 0, null, "createdAt"
		from accounts where email = :like`);
	for (const kind of ["link", "invitation"]) {
		insertInvited.run({ email: `${kind}@example.com`, like: facts.residentEmail });
		queue.run({ kind, now: facts.now, email: `${kind}@example.com` });
	}
	released.close();

	const now = new Date(Date.parse(facts.now) + 60_000).toISOString();
	const { sql, texts, mail, stop } = await startStandIn({ now, database });
	onTestFinished(stop);
	await eventually(async () =>
		expect(await sql.selectFrom("outbox").selectAll().execute()).toEqual([]),
	);
	expect(texts.received).toMatchObject([{ to: facts.unsentTextTo }]);
	expect(Object.fromEntries(mail.map(({ to, subject }) => [to, subject]))).toEqual({
		[facts.residentEmail]: "Choose a new Guest Pass password",
		"link@example.com": "Cypress Point invites you to Guest Pass",
		"invitation@example.com": "Cypress Point invites you to Guest Pass",
	});
	expect(await sql.selectFrom("invitationMails").select("status").execute()).toEqual([
		{ status: "sent" },
		{ status: "sent" },
	]);
	const sent = sql.selectFrom("passes").select("codeTexted").where("textStatus", "=", "sent");
	expect(await sent.where("status", "=", "ready").distinct().execute()).toEqual([
		{ codeTexted: "yes" },
	]);
});
