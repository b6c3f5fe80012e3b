import { formatVisitDays, localPassTypeLabel, translator } from "@guest-pass/rules";
import { MINUTE_MS } from "../core/clock";
import { type Caller, type Context, todayIn } from "../core/context";
import type { OutboxRow } from "../db/tables";
import { beginPause, pausedUntil } from "../messages/pauses";
import { listAwaitingApproval, listWaitingChanges } from "../passes/office";
import type { StaffPass } from "../passes/staff-view";
import { type Composed, mailDelivery, paragraphs, readAddressee } from "./mail-delivery";

const PAUSE_MS = 15 * MINUTE_MS;

/** All that waits. A party's requests are one group, and so are its changes. */
async function listWaiting(context: Context, member: Caller): Promise<StaffPass[][]> {
	const groups = new Map<string, StaffPass[]>();
	const passes = [
		...(await listAwaitingApproval(context, member)),
		...(await listWaitingChanges(context, member)),
	];
	for (const pass of passes) {
		const key = `${pass.status} ${pass.partyId ?? pass.id}`;
		groups.set(key, [...(groups.get(key) ?? []), pass]);
	}
	return [...groups.values()];
}

function describe({ clock }: Context, { account, community }: Caller, group: StaffPass[]): string {
	const t = translator(account.locale);
	const pass = group[0]!;
	const wanted = pass.pendingChange ?? pass;
	const party = { name: pass.partyName ?? t("mail.office.unnamedParty"), number: group.length };
	return t(pass.pendingChange ? "mail.office.change" : "mail.office.request", {
		name: group.length > 1 ? t("mail.office.party", party) : wanted.guestName,
		type: localPassTypeLabel(pass.passTypeLabel, account.locale),
		dates: formatVisitDays(wanted, account.locale, todayIn(community, clock())),
		host: pass.host.displayName,
		unit: pass.host.unit,
	});
}

function write(context: Context, member: Caller, waiting: StaffPass[][]): Composed {
	const t = translator(member.account.locale);
	const community = member.community.name;
	return {
		to: member.account.email,
		subject: t("mail.office.subject", { community, number: waiting.length }),
		body: paragraphs(
			t("mail.greeting", { name: member.account.displayName }),
			t("mail.office.intro", { community }),
			waiting.map((group) => `- ${describe(context, member, group)}`).join("\n"),
			t("mail.office.open", { link: `${context.publicUrl}/office` }),
			t("mail.office.turnOff"),
		),
	};
}

async function compose(context: Context, message: OutboxRow<"office">): Promise<Composed> {
	const { db, clock } = context;
	const { id, subjectId, topic } = message;
	const pause = { subjectId, topic, messageId: id };
	const notBeforeMs = await pausedUntil(db.sql, pause, clock());
	if (notBeforeMs) return { notBeforeMs };

	const member = await readAddressee(db.sql, subjectId);
	if (member.account.status !== "active" || !member.account.mailRequests) return "dropped";
	// Looked at before the pause begins, so that a mail that never goes holds up no other.
	if ((await listWaiting(context, member)).length === 0) return "dropped";
	if (!(await beginPause(db.sql, pause, PAUSE_MS, clock()))) return { notBeforeMs: clock() };

	// This mail stands for the others, so it reads what waits only after they are gone.
	await db.sql
		.deleteFrom("outbox")
		.where((eb) => eb.and({ subjectId, kind: "office" }))
		.where("id", "<>", id)
		.execute();
	const waiting = await listWaiting(context, member);
	return waiting.length === 0 ? "dropped" : write(context, member, waiting);
}

/** Tells an office account of all that waits for it: at once, and then once in 15 minutes at most. */
export const officeMailDelivery = mailDelivery("office", compose);
