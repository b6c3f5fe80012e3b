import { instant } from "../core/clock";
import type { Context } from "../core/context";
import type { Sql } from "../db/engine";
import type { MailPauseRow } from "../db/tables";

/**
 * Begins a pause, or renews the same message's, and gives the pause that is then in force. The
 * mail may go if that one names it. Of two instances that ask at once, one waits for the other.
 */
export async function takePause(
	sql: Sql,
	pause: MailPauseRow,
	nowMs: number,
): Promise<MailPauseRow> {
	const taken = await sql
		.insertInto("mailPauses")
		.values(pause)
		.onConflict((conflict) =>
			conflict
				.columns(["subjectId", "topic"])
				.doUpdateSet({ messageId: pause.messageId, expiresAt: pause.expiresAt })
				.where((eb) =>
					eb.or([
						eb("mailPauses.expiresAt", "<=", instant(nowMs)),
						eb("mailPauses.messageId", "=", pause.messageId),
					]),
				),
		)
		.returningAll()
		.executeTakeFirst();
	return (
		taken ??
		sql
			.selectFrom("mailPauses")
			.selectAll()
			.where("subjectId", "=", pause.subjectId)
			.where("topic", "=", pause.topic)
			.executeTakeFirstOrThrow()
	);
}

export async function sweepPauses({ db, clock }: Context): Promise<void> {
	await db.sql.deleteFrom("mailPauses").where("expiresAt", "<=", instant(clock())).execute();
}
