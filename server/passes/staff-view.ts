import {
	ACCOUNT_STATUSES,
	type AccountStatus,
	passSchema,
	readCode,
	searchKey,
} from "@guest-pass/rules";
import { type Expression, expressionBuilder, type SelectQueryBuilder, type SqlBool } from "kysely";
import * as z from "zod";
import type { Account, Context } from "../core/context";
import type { Sql } from "../db/engine";
import { includes } from "../db/search";
import type { Tables } from "../db/tables";
import { type LabelledPass, passView, requireReach, selectPasses } from "./store";

export const hostSchema = z.object({
	displayName: z.string(),
	unit: z.string(),
	status: z.enum(ACCOUNT_STATUSES),
});

export const staffPassSchema = passSchema.extend({
	host: hostSchema,
	decidedBy: z
		.string()
		.nullable()
		.describe("Who in the office last approved, denied or cancelled it"),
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
	return Object.assign(passView(context, row), { host, decidedBy: row.deciderName });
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
	const key = searchKey(typed);
	return eb.or([
		includes("passes.searchKey", key),
		includes("accounts.searchKey", key),
		eb("passes.code", "=", readCode(typed)),
	]);
}
