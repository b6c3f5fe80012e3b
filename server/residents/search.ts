import type { Resident } from "@guest-pass/rules";
import { sql } from "kysely";
import * as z from "zod";
import { residentView } from "../accounts/accounts";
import { canonicalEmail } from "../accounts/emails";
import {
	selectUnreached,
	type WithInvitationMail,
	withInvitationMails,
} from "../accounts/invitations";
import { unitsNamedBy } from "../accounts/units";
import type { Caller, Context } from "../core/context";
import { type Page, readPage } from "../db/paging";
import { includes, matchesTyped } from "../db/search";
import { flag, pageQuery, searchQuery } from "../http/api";

export const residentQuery = pageQuery.extend({
	...searchQuery.shape,
	unreached: flag.describe("Only those whose invitation could not be mailed"),
});

/** Residents by name, after those of a unit that the search names. Erased accounts are left out. */
export async function searchResidents(
	{ db }: Context,
	{ community }: Caller,
	{ q, unreached, ...page }: z.infer<typeof residentQuery>,
): Promise<Page<WithInvitationMail<Resident>>> {
	let residents = db.sql
		.selectFrom("accounts")
		.where("communityId", "=", community.id)
		.where("realm", "=", "resident")
		.where("closedAt", "is", null);
	if (unreached)
		residents = residents.where("id", "in", selectUnreached(db.sql, community.id).select("id"));

	let position = sql<string>`"searchKey"`;
	if (q) {
		const units = await unitsNamedBy(db.sql, community.id, q);
		residents = residents.where((eb) =>
			eb.or([
				matchesTyped(q, "searchKey"),
				includes("email", canonicalEmail(q.toLowerCase())),
				eb("unit", "in", units),
			]),
		);
		if (units.length > 0)
			position = sql`case when unit in (${sql.join(units)}) then '0' else '1' end || "searchKey"`;
	}

	const found = residents.selectAll().select(position.as("position")).as("found");
	const order = { table: "found", by: "position", direction: "asc" } as const;
	const { items, next } = await readPage(db.sql.selectFrom(found).selectAll(), order, page);
	return { items: await withInvitationMails(db.sql, items.map(residentView)), next };
}
