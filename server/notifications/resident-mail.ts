import {
	DAY_MS,
	formatVisitDays,
	formatWeekday,
	type Locale,
	PASS_STATUSES,
	translator,
} from "@guest-pass/rules";
import { formatIn, MINUTE_MS } from "../core/clock";
import { type Caller, type Context, todayIn } from "../core/context";
import type { OutboxRow, PassNews, PassRow } from "../db/tables";
import { mailSwitchFor } from "../messages/mail";
import { beginPause } from "../messages/pauses";
import { withWeekdays } from "../passes/view";
import { type Composed, mailDelivery, paragraphs, readAddressee } from "./mail-delivery";

type Message = OutboxRow<"news">;

/** News that can come for each guest of a party in turn, and for how long one mail covers it. */
const PARTY_PAUSES_MS: Partial<Record<PassNews, number>> = {
	arrived: 2 * DAY_MS,
	textFailed: 15 * MINUTE_MS,
	unanswered: 15 * MINUTE_MS,
	changeUnanswered: 15 * MINUTE_MS,
};

/** A mail can be hours late, and by then must not promise what no longer holds. */
function stillHolds(topic: PassNews, { status, textStatus }: PassRow): boolean {
	if (topic === "textFailed") return status === "ready" && textStatus === "failed";
	if (topic === "changeDenied") return status === "ready";
	if (topic === "approved" || topic === "changeApproved")
		return status === "ready" || status === "used";
	return true;
}

async function isFirstForParty(
	{ db, clock }: Context,
	{ id, topic }: Message,
	{ partyId, gateDate }: PassRow,
): Promise<boolean> {
	const pauseMs = PARTY_PAUSES_MS[topic];
	if (!partyId || !pauseMs) return true;
	const covers = topic === "arrived" ? `${topic}:${gateDate}` : topic;
	return beginPause(db.sql, { subjectId: partyId, topic: covers, messageId: id }, pauseMs, clock());
}

function describeEntry(
	{ account: { locale }, community: { timezone } }: Caller,
	pass: PassRow,
): string | null {
	if (!pass.lastEntryAt || !pass.gateDate) return null;
	const t = translator(locale);
	const date = formatWeekday(pass.gateDate, locale, pass.gateDate);
	return t("mail.entry", {
		date,
		time: formatIn(timezone, pass.lastEntryAt, t("mail.timePattern")),
	});
}

/** "Ready: 28", a line for each status that the party's passes now have. */
function countByStatus(locale: Locale, party: PassRow[]): string {
	return PASS_STATUSES.flatMap((status) => {
		const count = party.filter((pass) => pass.status === status).length;
		return count === 0 ? [] : `${translator(locale)(`status.${status}`)}: ${count}`;
	}).join("\n");
}

function write(
	{ clock, publicUrl }: Context,
	resident: Caller,
	topic: PassNews,
	pass: PassRow,
	party: PassRow[] | null,
): Composed {
	const { account, community } = resident;
	const t = translator(account.locale);
	const parts = {
		context: party ? "party" : undefined,
		name: party ? (pass.partyName ?? t("mail.party")) : pass.guestName,
		guestName: pass.guestName,
		community: community.name,
		dates: formatVisitDays(withWeekdays(pass), account.locale, todayIn(community, clock())),
		entry: describeEntry(resident, pass),
		link: `${publicUrl}/app/${party ? `party/${pass.partyId}` : `pass/${pass.id}`}`,
	} as const;
	const isDenial = topic === "denied" || topic === "changeDenied";
	const reason = isDenial ? (pass.denyReason ?? pass.changeDenyReason) : null;
	return {
		to: account.email,
		subject: t(`mail.news.${topic}.subject`, parts),
		body: paragraphs(
			t("mail.greeting", { name: account.displayName }),
			t(`mail.news.${topic}.line`, parts),
			reason && t("mail.reason", { reason }),
			party && !PARTY_PAUSES_MS[topic] ? countByStatus(account.locale, party) : null,
			t("mail.open", parts),
			t("mail.turnOff"),
		),
	};
}

async function compose(context: Context, message: Message): Promise<Composed> {
	const { topic, subjectId } = message;
	const passes = context.db.sql.selectFrom("passes").selectAll();
	const pass = await passes.where("id", "=", subjectId).executeTakeFirstOrThrow();
	const resident = await readAddressee(context.db.sql, pass.residentId);
	if (resident.account.status !== "active" || !resident.account[mailSwitchFor(topic)])
		return "dropped";

	const partyId = PARTY_PAUSES_MS[topic] ? pass.partyId : message.partyId;
	const party = partyId ? await passes.where("partyId", "=", partyId).execute() : null;
	if (!(party ?? [pass]).some((each) => stillHolds(topic, each))) return "dropped";
	if (!(await isFirstForParty(context, message, pass))) return "dropped";
	return write(context, resident, topic, pass, party);
}

/** What the office, the gate or the texting channel did with a resident's pass. It holds no code. */
export const residentMailDelivery = mailDelivery("news", compose);
