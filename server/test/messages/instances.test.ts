import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { createTestDatabase, POSTGRES_URL } from "../databases";
import { startStandIn } from "../stand-in";
import { eventually, MINUTE, TEXTED, times } from "../world";
import { held, openWithReceivers } from "./receivers";

/** A world, and a way to start further servers on its database and its clock. */
async function openShared() {
	const file = join(mkdtempSync(join(tmpdir(), "guest-pass-")), "shared.sqlite");
	const { location, drop } = await createTestDatabase(file);
	onTestFinished(async () => {
		await drop();
		rmSync(dirname(file), { recursive: true });
	});
	const world = await openWithReceivers({ database: location });
	async function startAnother() {
		const now = new Date(world.clock.now()).toISOString();
		const other = await startStandIn({ now, env: world.env, database: location });
		onTestFinished(() => other.stop());
		return other;
	}
	return { ...world, folder: dirname(file), startAnother };
}

test("the office's pause holds on a second instance, and on one that starts later", async () => {
	const world = await openShared();
	const inbox = () => world.mailTo(world.community.officeEmail);
	const second = await world.startAnother();
	await times(8, async () => {
		await world.send(world.job());
		second.service.context.db.signals.wake();
	});
	expect(await inbox()).toHaveLength(1);

	await world.send(world.job());
	const third = await world.startAnother();
	for (const server of [second, third, world]) server.clock.advance(14 * MINUTE);
	expect(await inbox()).toHaveLength(1);
	for (const server of [second, third, world]) server.clock.advance(MINUTE);
	expect(await inbox()).toMatchObject([{}, { subject: "Cypress Point: 9 awaiting approval" }]);
});

test("a text that a slow channel still holds is left alone by another instance", async () => {
	const { channel, ...world } = await openShared();
	const answer = held(202);
	channel.answer = () => (channel.posts.length === 1 ? answer.promise : 202);
	const slow = await world.send(world.dayPass(TEXTED));
	await eventually(() => expect(channel.posts).toHaveLength(1));
	const [{ leasedUntil: firstLease }] = await world.outbox();
	world.skip(25_000);
	await eventually(async () => expect((await world.outbox())[0].leasedUntil).not.toBe(firstLease));

	await world.startAnother();
	await world.becomes(await world.send(world.dayPass(TEXTED)), "sent");
	answer.release();
	await world.becomes(slow, "sent");
	expect(channel.posts).toHaveLength(2);
});

test.skipIf(POSTGRES_URL)("an erased address leaves SQLite's files after a late mail", async () => {
	const { resident, folder, smtp, ...world } = await openShared();
	const { db } = world.service.context;
	const holdsAddress = () =>
		readdirSync(folder).some((name) => readFileSync(join(folder, name)).includes(resident.email));
	smtp.answer = () => "421 Closed";
	const request = await resident.post("/deletion-requests");
	await world.office.post(`/staff/deletion-requests/${request.id}/complete`);
	await world.idle();
	await db.purge();
	expect(holdsAddress()).toBe(true);

	smtp.answer = () => undefined;
	await world.elapse(MINUTE);
	expect(smtp.to(resident.email)).toHaveLength(1);
	await db.purge();
	expect(holdsAddress()).toBe(false);
});
