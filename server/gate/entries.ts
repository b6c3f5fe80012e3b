import * as z from "zod";
import type { Caller, Context } from "../core/context";
import { readHistory } from "../db/history";
import { mapPage, type Page, type PageRequest } from "../db/paging";
import { hostSchema, matchesSearch } from "../passes/staff-view";

export const entrySchema = z.object({
	id: z.string(),
	passId: z.string(),
	guestName: z.string(),
	host: hostSchema,
	admittedBy: z.string(),
	createdAt: z.iso.datetime(),
});
export type Entry = z.infer<typeof entrySchema>;

/** The gate log, newest first. */
export async function listEntries(
	{ db }: Context,
	{ community }: Caller,
	{ q, ...page }: PageRequest & { q?: string | undefined },
): Promise<Page<Entry>> {
	const query = db.sql
		.selectFrom("entries")
		.innerJoin("passes", "passes.id", "entries.passId")
		.innerJoin("accounts", "accounts.id", "passes.residentId")
		.innerJoin("accounts as staff", "staff.id", "entries.staffId")
		.select(["entries.id", "entries.passId", "entries.createdAt", "passes.guestName"])
		.select([
			"accounts.displayName",
			"accounts.unit",
			"accounts.status",
			"staff.displayName as admittedBy",
		]);
	const search = q ? matchesSearch(q) : null;
	return mapPage(
		await readHistory(db.sql, query, { table: "entries", communityId: community.id, search }, page),
		({ displayName, unit, status, ...entry }) => ({
			...entry,
			host: { displayName, unit, status },
		}),
	);
}
