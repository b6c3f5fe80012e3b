import type { FastifyRequest } from "fastify";
import { batched } from "../core/batching";
import { instant } from "../core/clock";
import type { Caller, Context } from "../core/context";
import { Problem, unauthorized } from "../core/problem";
import { digest } from "../core/secrets";
import { prepared } from "../db/prepared";
import type { Access } from "../http/api";

const findTokens = prepared((sql, { hashes }: { hashes: string[] }) =>
	sql
		.selectFrom("tokens as t")
		.innerJoin("accounts as a", "a.id", "t.accountId")
		.innerJoin("communities as c", "c.id", "a.communityId")
		.select(["t.accessHash", "t.accessExpiresAt"])
		.select([
			"a.id",
			"a.communityId",
			"a.role",
			"a.displayName",
			"a.email",
			"a.unit",
			"a.status",
			"a.locale",
		])
		.select(["c.name", "c.securityPhone", "c.timezone", "c.country", "c.maxPassDays"])
		.where("t.accessHash", "in", hashes)
		.whereRef("t.signInEra", "=", "a.signInEra"),
);

const findCaller = batched<string, Caller | undefined>(async ({ db, clock }, hashes) => {
	const rows = await findTokens(db.sql, { hashes });
	const now = instant(clock());
	return hashes.map((hash) => {
		const row = rows.find(({ accessHash }) => accessHash === hash);
		if (!row || row.accessExpiresAt <= now || row.status !== "active") return undefined;
		const { id, communityId, role, displayName, email, unit, status, locale } = row;
		const { name, securityPhone, timezone, country, maxPassDays } = row;
		return {
			account: { id, communityId, role, displayName, email, unit, status, locale },
			community: { id: communityId, name, securityPhone, timezone, country, maxPassDays },
		};
	});
});

/** Who holds this token, if they have the access asked for. It is read afresh on every call. */
export async function authenticate(
	context: Context,
	token: string | undefined,
	access: Exclude<Access, "anyone">,
): Promise<Caller> {
	const caller = token ? await findCaller(context, digest(token)) : undefined;
	if (!caller || (caller.account.role === "resident") !== (access === "resident"))
		throw unauthorized();
	if (access === "office" && caller.account.role !== "office") throw new Problem(403, "forbidden");
	return caller;
}

export function bearerToken(request: FastifyRequest): string | undefined {
	return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
}
