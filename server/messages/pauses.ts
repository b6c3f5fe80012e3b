import { instant } from "../core/clock";
import type { Sql } from "../db/engine";
import type { MailPauseRow } from "../db/tables";

type Request = Omit<MailPauseRow, "expiresAt">;

/** When the pause that another message began ends, or null if none is in force. */
export async function pausedUntil(
	sql: Sql,
	{ subjectId, topic, messageId }: Request,
	nowMs: number,
): Promise<number | null> {
	const pause = await sql
		.selectFrom("mailPauses")
		.select("expiresAt")
		.where((eb) => eb.and({ subjectId, topic }))
		.where("messageId", "<>", messageId)
		.where("expiresAt", ">", instant(nowMs))
		.executeTakeFirst();
	return pause ? Date.parse(pause.expiresAt) : null;
}

/** Begins a pause, or renews this message's own. False if another's is in force, on any instance. */
export async function beginPause(
	sql: Sql,
	request: Request,
	lengthMs: number,
	nowMs: number,
): Promise<boolean> {
	const pause = { ...request, expiresAt: instant(nowMs + lengthMs) };
	const begun = await sql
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
		.returning("messageId")
		.executeTakeFirst();
	return begun !== undefined;
}
