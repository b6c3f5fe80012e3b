import { formatDateRange, isSameSchedule, isUpcoming, localPassTypeLabel } from "@guest-pass/rules";
import { memo, type ReactNode } from "react";
import type { Pass } from "@/api/replies";
import { openPass } from "@/hooks/navigation";
import { dotted, useWording, type Wording } from "@/i18n/wording";
import { shownStatus } from "@/stores/passes/passes";
import { type Remark, StatusRow } from "./StatusRow";

/** "Contractor · Mar 12–19". It is Home's headings that say "Today". */
export function describePass(pass: Pass, { locale, today }: Wording): string {
	return dotted(
		localPassTypeLabel(pass.passTypeLabel, locale),
		formatDateRange(pass, locale, today),
	);
}

function describeChange(pass: Pass, { locale, today }: Wording): string {
	const asked = pass.pendingChange ?? pass;
	return dotted(
		asked.guestName !== pass.guestName && asked.guestName,
		!isSameSchedule(asked, pass) && formatDateRange(asked, locale, today),
	);
}

/** What a status alone would leave out, of one pass or of a party's. */
export function remarksOn(passes: readonly Pass[], wording: Wording): Remark[] {
	const { t, today } = wording;
	const open = passes.filter((pass) => isUpcoming(pass, today));
	const remarks: Remark[] = [];
	const [change, another] = new Set(
		open.filter((pass) => pass.pendingChange).map((pass) => describeChange(pass, wording)),
	);
	if (change) {
		const text = another ? t("home.changesWait") : t("pass.changeWaiting", { change });
		remarks.push({ text, tone: "pending" });
	}
	if (open.some((pass) => pass.textStatus === "failed"))
		remarks.push({ text: t("home.textFailed"), tone: "error" });
	return remarks;
}

export const PassRow = memo(function PassRow({ pass }: { pass: Pass }): ReactNode {
	const wording = useWording();
	const { t, today } = wording;
	// "Used" already says that the guest of a one-entry pass came.
	const came = pass.multiDay && pass.entryCount > 0;
	const isOver = !isUpcoming(pass, today);

	return (
		<StatusRow
			name={pass.guestName}
			detail={dotted(
				describePass(pass, wording),
				came && (isOver || pass.partyId) && t("earlier.came", { count: pass.entryCount }),
			)}
			chips={[{ status: shownStatus(pass, today) }]}
			remarks={remarksOn([pass], wording)}
			onPress={() => openPass(pass.id)}
		/>
	);
});
