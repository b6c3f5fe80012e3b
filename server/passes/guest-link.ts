import { type DateRange, type Locale, type PassStatus, statusOn } from "@guest-pass/rules";
import { type Context, todayIn } from "../core/context";
import { notFound } from "../core/problem";

/** All that the holder of a pass's link may see. */
export interface GuestsView extends DateRange {
	communityName: string;
	guestName: string;
	status: PassStatus;
	code: string | null;
	today: string;
	/** The host's language, which the text was in. */
	locale: Locale;
}

export async function readByLink({ db, clock }: Context, linkToken: string): Promise<GuestsView> {
	const { timezone, ...pass } = await db.sql
		.selectFrom("passes")
		.innerJoin("communities", "communities.id", "passes.communityId")
		.innerJoin("accounts", "accounts.id", "passes.residentId")
		.select(["guestName", "startDate", "endDate", "passes.status", "code"])
		.select(["communities.name as communityName", "timezone", "locale"])
		.where("linkToken", "=", linkToken)
		.executeTakeFirstOrThrow(notFound);
	const today = todayIn({ timezone }, clock());
	const status = statusOn(pass, today);
	return { ...pass, today, status, code: status === "ready" ? pass.code : null };
}
