import {
	cleanName,
	type Community,
	type FieldError,
	isCountry,
	lineOfText,
	optionalLine,
	readPhoneNumber,
	typedText,
} from "@guest-pass/rules";
import * as z from "zod";
import { addAccount, newAccount } from "../accounts/accounts";
import { accountEmailField } from "../accounts/emails";
import { makeLink } from "../accounts/password-links";
import { dayIn } from "../core/clock";
import type { Caller, Context } from "../core/context";
import { newId } from "../core/ids";
import { invalid } from "../core/problem";
import { findTimezone } from "../core/time-zones";
import type { Sql } from "../db/engine";
import type { CommunityRow } from "../db/tables";
import { leavingZone } from "./calendar";
import { addStarterPassTypes } from "./pass-types";
import { raiseCommunityRevision } from "./revision";

const DEFAULT_MAX_PASS_DAYS = 30;

/** The zone's name in its proper letter case, or "" if it is not a place's zone. */
function readTimezone(typed: string): string {
	const name = cleanName(typed).replaceAll(" ", "_");
	// An abbreviation such as EST is a fixed offset, which would put midnight wrong all summer.
	return (/^(utc|[a-z]+\/[\w/+-]+)$/i.test(name) && findTimezone(name)) || "";
}

const name = lineOfText(100);
const timezone = typedText(100, "timezone_invalid")
	.overwrite(readTimezone)
	.min(1, "timezone_invalid");
const country = typedText(2, "country_invalid")
	.overwrite((typed) => cleanName(typed).toUpperCase())
	.refine((code): boolean => isCountry(code), "country_invalid");

export const newCommunitySchema = z.object({
	name,
	timezone,
	country,
	officeEmail: accountEmailField,
});

export const communityChangesSchema = z
	.object({
		name,
		timezone,
		country,
		securityPhone: optionalLine(100),
		officePhone: optionalLine(100),
		officeHours: optionalLine(200),
		directions: optionalLine(200),
		maxPassDays: z.int().min(1).max(3660),
	})
	.partial();

export function communityView(community: CommunityRow, nowMs: number): Community {
	return { ...community, ...dayIn(community.timezone, nowMs) };
}

export function listCommunities(sql: Sql): Promise<CommunityRow[]> {
	return sql.selectFrom("communities").selectAll().orderBy("id").execute();
}

/** Makes a community with its first office account, and gives that account's set-password link. */
export function addCommunity(
	context: Context,
	{ officeEmail, ...details }: z.infer<typeof newCommunitySchema>,
): Promise<{ community: CommunityRow; link: string }> {
	return context.db.transact(async (tx) => {
		const community = await tx.sql
			.insertInto("communities")
			.values({ id: newId(), ...details, maxPassDays: DEFAULT_MAX_PASS_DAYS, revision: 0 })
			.returningAll()
			.executeTakeFirstOrThrow();
		await addStarterPassTypes(tx, community.id);
		const person = { displayName: "Office", email: officeEmail, unit: "" };
		const office = await addAccount(
			tx,
			newAccount(community.id, "office", person, context.clock()),
		);
		return { community, link: await makeLink(context, tx, office) };
	});
}

type CommunityChanges = z.infer<typeof communityChangesSchema>;

function readPhones(typed: CommunityChanges, country: string): CommunityChanges {
	const phones: CommunityChanges = {};
	const errors: FieldError[] = [];
	for (const field of ["securityPhone", "officePhone"] as const) {
		if (!typed[field]) continue;
		phones[field] = readPhoneNumber(typed[field], country);
		if (!phones[field]) errors.push({ field, code: "phone_invalid" });
	}
	if (errors.length > 0) throw invalid(errors);
	return phones;
}

export function changeCommunity(
	{ db, clock }: Context,
	caller: Caller,
	typed: CommunityChanges,
): Promise<Community> {
	return db.transact(async (tx) => {
		const before = await raiseCommunityRevision(tx, caller.community.id);
		const { timezone = before.timezone, country = before.country } = typed;
		const changed = await tx.sql
			.updateTable("communities")
			.set({
				...typed,
				...readPhones(typed, country),
				...(timezone !== before.timezone && leavingZone(before, clock())),
				timezone,
			})
			.where("id", "=", before.id)
			.returningAll()
			.executeTakeFirstOrThrow();
		return communityView(changed, clock());
	});
}
