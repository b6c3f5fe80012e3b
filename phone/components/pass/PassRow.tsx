import { isUpcoming, localPassTypeLabel } from "@guest-pass/rules";
import { memo, type ReactNode } from "react";
import type { Pass } from "@/api/replies";
import { openPass } from "@/hooks/navigation";
import { dotted, useWording, type Wording } from "@/i18n/wording";
import { shownStatus } from "@/stores/passes/passes";
import { type Remark, StatusRow } from "./StatusRow";

/** "Contractor · Mar 12–19". */
export function describePass(pass: Pass, { locale, dates }: Wording): string {
	return dotted(localPassTypeLabel(pass.passTypeLabel, locale), dates(pass));
}

/** What a status alone would leave out, of one pass or of a party's. */
export function remarksOn(passes: readonly Pass[], { t, today }: Wording): Remark[] {
	const open = passes.filter((pass) => isUpcoming(pass, today));
	const remarks: Remark[] = [];
	if (open.some((pass) => pass.pendingChange))
		remarks.push({ text: t("home.changeWaits"), tone: "pending" });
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
