import { addCalendarDays, isCalendarDate, readCode, unitKey } from "@guest-pass/rules";
import { type Expression, expressionBuilder, type SqlBool } from "kysely";
import * as z from "zod";
import { startOfDay } from "../core/clock";
import type { Caller, Context } from "../core/context";
import { invalid } from "../core/problem";
import type { Transaction } from "../db/database";
import { readHistory } from "../db/history";
import { mapPage, newestFirst, type Page, type PageRequest, readPage } from "../db/paging";
import { matchesTyped } from "../db/search";
import type { EntryNames, PassRow, Tables } from "../db/tables";
import { addressText, searchQuery } from "../http/api";
import { hostSchema } from "../passes/staff-view";

export const entrySchema = z.object({
	id: z.string(),
	passId: z.string(),
	guestName: z.string().describe("As it was at the time, like the host's name and unit"),
	host: hostSchema,
	admittedBy: z.string(),
	createdAt: z.iso.datetime(),
});
export type Entry = z.infer<typeof entrySchema>;

const LAST_DATE = "9999-12-31";

// A form sends the fields that were left empty too.
const dateFilter = z
	.string()
	.refine((date) => date === "" || isCalendarDate(date), "date_invalid")
	.optional();

export const entryFilters = searchQuery.extend({
	unit: addressText.max(200).optional().describe("The whole unit"),
	from: dateFilter.describe("The first community date"),
	to: dateFilter.describe("The last community date"),
});
export type EntryFilters = z.infer<typeof entryFilters>;

/** Whom an entry on this pass names at this moment. */
export async function namesForEntry(tx: Transaction, pass: PassRow): Promise<EntryNames> {
	const host = await tx.sql
		.selectFrom("accounts")
		.select(["displayName as hostName", "searchKey as hostKey", "unit"])
		.where("id", "=", pass.residentId)
		.executeTakeFirstOrThrow();
	const guest = { guestName: pass.guestName, guestKey: pass.searchKey };
	return { ...guest, ...host, unitKey: unitKey(host.unit) };
}

/** Leaves a resident's entries with their times alone. Their passes must admit no more by now. */
export async function eraseEntries(tx: Transaction, residentId: string): Promise<void> {
	const nobody: EntryNames = {
		guestName: "",
		guestKey: "",
		hostName: "",
		hostKey: "",
		unit: "",
		unitKey: "",
	};
	const passes = tx.sql.selectFrom("passes").select("id").where("residentId", "=", residentId);
	await tx.sql.updateTable("entries").set(nobody).where("passId", "in", passes).execute();
}

/** Reads an entry's own columns alone, so that only the matches are joined to their passes. */
function matchesEntry(typed: string): Expression<SqlBool> {
	const eb = expressionBuilder<Tables, "entries">();
	const coded = eb
		.selectFrom("passes")
		.select("passes.id")
		.where("passes.code", "=", readCode(typed));
	return eb.or([
		matchesTyped(typed, "entries.guestKey", "entries.hostKey"),
		eb("entries.passId", "=", coded),
	]);
}

/** The gate log, newest first. */
export async function listEntries(
	{ db }: Context,
	{ community }: Caller,
	{ q, unit, from, to, ...page }: EntryFilters & PageRequest,
): Promise<Page<Entry>> {
	if (from && to && to < from) throw invalid([{ field: "to", code: "end_before_start" }]);
	const { timezone } = community;
	const period = {
		from: from ? startOfDay(timezone, from) : undefined,
		before: to && to < LAST_DATE ? startOfDay(timezone, addCalendarDays(to, 1)) : undefined,
	};
	const search = q ? matchesEntry(q) : null;
	const entries = db.sql
		.selectFrom("entries")
		.innerJoin("passes", "passes.id", "entries.passId")
		.innerJoin("accounts", "accounts.id", "passes.residentId")
		.innerJoin("accounts as staff", "staff.id", "entries.staffId")
		.select(["entries.id", "entries.passId", "entries.createdAt", "entries.guestName"])
		.select(["entries.hostName", "entries.unit", "accounts.status"])
		.select("staff.displayName as admittedBy");

	// One home's entries have an index of their own, and are few enough to read at once.
	const rows = unit
		? readPage(
				entries
					.where("entries.communityId", "=", community.id)
					.where("entries.unitKey", "=", unitKey(unit))
					.$if(!!period.from, (query) => query.where("entries.createdAt", ">=", period.from!))
					.$if(!!period.before, (query) => query.where("entries.createdAt", "<", period.before!))
					.$if(!!search, (query) => query.where(search!)),
				newestFirst("entries"),
				page,
			)
		: readHistory(
				db.sql,
				entries,
				{ table: "entries", communityId: community.id, search, ...period },
				page,
			);
	return mapPage(await rows, ({ hostName, unit, status, ...entry }) => ({
		...entry,
		host: { displayName: hostName, unit, status },
	}));
}
