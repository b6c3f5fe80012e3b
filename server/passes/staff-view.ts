import { ACCOUNT_STATUSES, type AccountStatus, passSchema, readCode } from "@guest-pass/rules";
import { type Expression, expressionBuilder, type SelectQueryBuilder, type SqlBool } from "kysely";
import * as z from "zod";
import type { Account, Context } from "../core/context";
import type { Sql } from "../db/engine";
import { matchesTyped } from "../db/search";
import type { Tables } from "../db/tables";
import { DECISIONS } from "../db/tables/passes";
import { requireReach, selectPasses } from "./store";
import { type LabelledPass, passView } from "./view";

export const hostSchema = z.object({
	displayName: z.string(),
	unit: z.string(),
	status: z.enum(ACCOUNT_STATUSES),
});

export const staffPassSchema = passSchema.extend({
	host: hostSchema,
	decision: z.enum(DECISIONS).nullable().describe("The office's latest"),
	decidedBy: z.string().nullable().describe("Who in the office made it"),
	decidedAt: z.iso.datetime().nullable(),
});
export type StaffPass = z.infer<typeof staffPassSchema>;

export type HostedPass = LabelledPass & {
	hostName: string;
	hostUnit: string;
	hostStatus: AccountStatus;
	deciderName: string | null;
};

export function selectHostedPasses(
	sql: Sql,
): SelectQueryBuilder<Tables, "passes" | "passTypes" | "accounts", HostedPass> {
	return selectPasses(sql)
		.innerJoin("accounts", "accounts.id", "passes.residentId")
		.select([
			"accounts.displayName as hostName",
			"accounts.unit as hostUnit",
			"accounts.status as hostStatus",
		])
		.select((eb) =>
			eb
				.selectFrom("accounts as decider")
				.select("decider.displayName")
				.whereRef("decider.id", "=", "passes.decidedBy")
				.as("deciderName"),
		);
}

export function staffPassView(context: Context, row: HostedPass): StaffPass {
	const host = { displayName: row.hostName, unit: row.hostUnit, status: row.hostStatus };
	const { decision, deciderName: decidedBy, decidedAt } = row;
	return Object.assign(passView(context, row), { host, decision, decidedBy, decidedAt });
}

export async function readStaffPass(
	context: Context,
	sql: Sql,
	staff: Account,
	id: string,
): Promise<StaffPass> {
	const pass = await selectHostedPasses(sql).where("passes.id", "=", id).executeTakeFirst();
	return staffPassView(context, requireReach(staff, pass));
}

/** Matches the guest, the host, the unit or the whole code, in a query that joins the host. */
export function matchesSearch(typed: string): Expression<SqlBool> {
	const eb = expressionBuilder<Tables, "passes">();
	return eb.or([
		matchesTyped(typed, "passes.searchKey", "accounts.searchKey"),
		eb("passes.code", "=", readCode(typed)),
	]);
}
