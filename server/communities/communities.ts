import {
	cleanName,
	type Community,
	emailField,
	isCountry,
	lineOfText,
	readPhoneNumber,
} from "@guest-pass/rules";
import * as z from "zod";
import { addAccount, newAccount } from "../accounts/accounts";
import { makeLink } from "../accounts/password-links";
import { dayIn } from "../core/clock";
import type { Caller, Context } from "../core/context";
import { newId } from "../core/ids";
import { invalid } from "../core/problem";
import type { Sql } from "../db/engine";
import type { CommunityRow } from "../db/tables";
import { addStarterPassTypes } from "./pass-types";

const DEFAULT_MAX_PASS_DAYS = 30;

/** The zone's name in its proper letter case, or "" if it is not a place's zone. */
function readTimezone(typed: string): string {
	const name = cleanName(typed).replaceAll(" ", "_");
	// An abbreviation such as EST is a fixed offset, which would put midnight wrong all summer.
	if (!/^(utc|[a-z]+\/[\w/+-]+)$/i.test(name)) return "";
	try {
		const { timeZone } = new Intl.DateTimeFormat("en", { timeZone: name }).resolvedOptions();
		// Intl swaps some current names for older ones, as Asia/Kolkata for Asia/Calcutta.
		return timeZone.toLowerCase() === name.toLowerCase() ? timeZone : name;
	} catch {
		return "";
	}
}

const name = lineOfText(100);
const timezone = z.string().overwrite(readTimezone).min(1, "timezone_invalid");
const country = z
	.string()
	.overwrite((typed) => cleanName(typed).toUpperCase())
	.refine((code): boolean => isCountry(code), "country_invalid");

export const newCommunitySchema = z.object({ name, timezone, country, officeEmail: emailField });

export const communityChangesSchema = z
	.object({
		name,
		timezone,
		country,
		securityPhone: z.string().nullable(),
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
		const community = {
			id: newId(),
			...details,
			securityPhone: null,
			maxPassDays: DEFAULT_MAX_PASS_DAYS,
		};
		await tx.sql.insertInto("communities").values(community).execute();
		await addStarterPassTypes(tx, community.id);
		const person = { displayName: "Office", email: officeEmail, unit: "" };
		const office = await addAccount(
			tx,
			newAccount(community.id, "office", person, context.clock()),
		);
		return { community, link: await makeLink(context, tx, office) };
	});
}

function readSecurityPhone(typed: string | null, country: string): string | null {
	if (!cleanName(typed ?? "")) return null;
	const number = readPhoneNumber(typed ?? "", country);
	if (!number) throw invalid([{ field: "securityPhone", code: "phone_invalid" }]);
	return number;
}

export function changeCommunity(
	{ db, clock }: Context,
	{ community }: Caller,
	typed: z.infer<typeof communityChangesSchema>,
): Promise<Community> {
	return db.transact(async (tx) => {
		const changes = { ...typed };
		if (typed.securityPhone !== undefined) {
			changes.securityPhone = readSecurityPhone(
				typed.securityPhone,
				typed.country ?? community.country,
			);
		}
		const changed = await tx.sql
			.updateTable("communities")
			.set(({ ref }) => ({ ...changes, name: changes.name ?? ref("name") }))
			.where("id", "=", community.id)
			.returningAll()
			.executeTakeFirstOrThrow();
		tx.signal(community.id);
		return communityView(changed, clock());
	});
}
