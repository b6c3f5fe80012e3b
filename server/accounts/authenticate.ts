import type { FastifyRequest } from "fastify";
import { batched } from "../core/batching";
import { instant } from "../core/clock";
import type { Account, Caller, Context } from "../core/context";
import { Problem, unauthorized } from "../core/problem";
import { digest } from "../core/secrets";
import type { Access } from "../http/api";

const findCaller = batched<string, Caller | undefined>(async ({ db, clock }, hashes) => {
	const rows = await db.sql
		.selectFrom("tokens")
		.innerJoin("accounts", "accounts.id", "tokens.accountId")
		.innerJoin("communities", "communities.id", "accounts.communityId")
		.selectAll("communities")
		.select([
			"accessHash",
			"accountId",
			"role",
			"displayName",
			"email",
			"unit",
			"locale",
			"localeChosen",
			"mailUpdates",
			"mailArrivals",
			"mailRequests",
			"accounts.revision as accountRevision",
		])
		.where("accessHash", "in", hashes)
		.where("accessExpiresAt", ">", instant(clock()))
		.where("status", "=", "active")
		.whereRef("tokens.signInEra", "=", "accounts.signInEra")
		.execute();

	const callers = new Map<string, Caller>();
	for (const row of rows) {
		const {
			accessHash,
			accountId,
			role,
			displayName,
			email,
			unit,
			locale,
			localeChosen,
			mailUpdates,
			mailArrivals,
			mailRequests,
			accountRevision,
			...community
		} = row;
		const account: Account = {
			id: accountId,
			communityId: community.id,
			role,
			displayName,
			email,
			unit,
			status: "active",
			locale,
			localeChosen,
			mailUpdates,
			mailArrivals,
			mailRequests,
			revision: accountRevision,
		};
		callers.set(accessHash, { account, community });
	}
	return hashes.map((hash) => callers.get(hash));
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
