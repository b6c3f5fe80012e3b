import {
	type CalendarDate,
	type Locale,
	type PassStatus,
	type Schedule,
	statusOn,
} from "@guest-pass/rules";
import { type Context, todayIn } from "../core/context";
import { notFound } from "../core/problem";
import { guestLink, withWeekdays } from "./view";

/** All that the holder of a pass's link may see. */
export interface GuestsView extends Schedule {
	communityName: string;
	directions: string | null;
	hostName: string;
	guestName: string;
	multiDay: boolean;
	status: PassStatus;
	code: string | null;
	link: string;
	version: number;
	today: CalendarDate;
	/** The host's language, which the text was in. */
	locale: Locale;
}

export async function readByLink(
	{ db, clock, publicUrl }: Context,
	linkToken: string,
): Promise<GuestsView> {
	const { timezone, ...row } = await db.sql
		.selectFrom("passes")
		.innerJoin("communities", "communities.id", "passes.communityId")
		.innerJoin("accounts", "accounts.id", "passes.residentId")
		.select(["guestName", "startDate", "endDate", "weekdays", "multiDay"])
		.select(["passes.status", "code", "version"])
		.select(["communities.name as communityName", "directions", "timezone"])
		.select(["accounts.displayName as hostName", "locale"])
		.where("linkToken", "=", linkToken)
		.executeTakeFirstOrThrow(notFound);
	const pass = withWeekdays(row);
	const today = todayIn({ timezone }, clock());
	const status = statusOn(pass, today);
	const code = status === "ready" ? pass.code : null;
	return { ...pass, today, status, code, link: guestLink(publicUrl, linkToken) };
}
