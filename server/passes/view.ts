import {
	localPassTypeLabel,
	type Pass,
	type PendingChange,
	type Schedule,
	tidyWeekdays,
} from "@guest-pass/rules";
import type { Account, Context } from "../core/context";
import type { PassRow } from "../db/tables";

export type LabelledPass = PassRow & { passTypeLabel: string };

type ScheduleColumns = Pick<PassRow, keyof Schedule>;

/** A stored pass with its weekdays as the rules take them. */
export function withWeekdays<Row extends ScheduleColumns>(
	row: Row,
): Omit<Row, "weekdays"> & Schedule {
	return { ...row, weekdays: readWeekdays(row) };
}

function readWeekdays({ weekdays }: ScheduleColumns): Schedule["weekdays"] {
	return weekdays === null ? null : tidyWeekdays(Array.from(weekdays, Number));
}

export function readPendingChange({ pendingChange }: PassRow): PendingChange | null {
	return pendingChange ? JSON.parse(pendingChange) : null;
}

export function guestLink(publicUrl: string, linkToken: string): string {
	return `${publicUrl}/p/${linkToken}`;
}

/** A pass as it leaves the server. The code and link go with it only while it is ready. */
export function passView({ publicUrl }: Context, row: LabelledPass): Pass {
	const ready = row.status === "ready";
	return {
		id: row.id,
		communityId: row.communityId,
		residentId: row.residentId,
		guestId: row.guestId,
		guestName: row.guestName,
		guestMobile: row.guestMobile,
		passTypeId: row.passTypeId,
		passTypeLabel: row.passTypeLabel,
		multiDay: row.multiDay,
		startDate: row.startDate,
		endDate: row.endDate,
		weekdays: readWeekdays(row),
		note: row.note,
		partyId: row.partyId,
		partyName: row.partyName,
		code: ready ? row.code : null,
		link: ready && row.linkToken ? guestLink(publicUrl, row.linkToken) : null,
		status: row.status,
		denyReason: row.denyReason,
		endedAs: row.endedAs,
		update: row.update,
		pendingChange: readPendingChange(row),
		changeRequestedAt: row.changeRequestedAt,
		changeDenyReason: row.changeDenyReason,
		textRequested: row.textRequested,
		textStatus: row.textStatus,
		textedAt: row.textedAt,
		codeTexted: row.codeTexted !== "no",
		entryCount: row.entryCount,
		lastEntryAt: row.lastEntryAt,
		usedAt: row.usedAt,
		gateDate: row.gateDate,
		dismissed: row.dismissed,
		noticeVersion: row.noticeVersion,
		renewalDismissed: row.renewalDismissed,
		version: row.version,
		createdAt: row.createdAt,
		updatedAt: row.updatedAt,
	};
}

/** A pass as its resident gets it, with its type in their language. */
export function ownPassView(context: Context, { locale }: Account, row: LabelledPass): Pass {
	const passTypeLabel = localPassTypeLabel(row.passTypeLabel, locale);
	return Object.assign(passView(context, row), { passTypeLabel });
}
