import { type CalendarDate, isOpen } from "@guest-pass/rules";
import type { SelectQueryBuilder } from "kysely";
import { instant } from "../core/clock";
import type { Account, Context } from "../core/context";
import { notFound } from "../core/problem";
import type { Transaction } from "../db/database";
import type { Sql } from "../db/engine";
import type { PassRow, Tables } from "../db/tables";
import type { LabelledPass } from "./view";

export { guestLink, type LabelledPass, passView } from "./view";

const UNTIL_DISMISSED = "9999-12-31";

export function selectPasses(
	sql: Sql,
): SelectQueryBuilder<Tables, "passes" | "passTypes", LabelledPass> {
	return sql
		.selectFrom("passes")
		.innerJoin("passTypes", "passTypes.id", "passes.passTypeId")
		.selectAll("passes")
		.select("passTypes.label as passTypeLabel");
}

/** A resident reaches their own passes, and staff their community's. */
export function requireReach<Row extends PassRow>(account: Account, pass: Row | undefined): Row {
	const reaches =
		account.role === "resident"
			? pass?.residentId === account.id
			: pass?.communityId === account.communityId;
	if (!pass || !reaches) throw notFound();
	return pass;
}

/** Reads a pass and makes every other change to it wait. Whoever gets here first decides a race. */
export function lockPass(tx: Transaction, id: string): Promise<LabelledPass> {
	return selectPasses(tx.sql)
		.where("passes.id", "=", id)
		.forNoKeyUpdate("passes")
		.executeTakeFirstOrThrow(notFound);
}

function listedUntil(pass: PassRow): CalendarDate | null {
	if (isOpen(pass.status)) return pass.endDate;
	if (pass.dismissed) return null;
	if (pass.endedAs) return UNTIL_DISMISSED;
	return pass.status === "used" ? pass.gateDate : null;
}

/** Changes a locked pass, raises its version, and wakes its resident's held requests. */
export async function savePass(
	{ clock }: Context,
	tx: Transaction,
	pass: LabelledPass,
	changes: Partial<PassRow>,
): Promise<LabelledPass> {
	const saved = {
		...changes,
		listedUntil: listedUntil({ ...pass, ...changes }),
		version: pass.version + 1,
		updatedAt: instant(clock()),
	};
	await tx.sql.updateTable("passes").set(saved).where("id", "=", pass.id).execute();
	tx.signal(pass.residentId);
	return { ...pass, ...saved };
}
