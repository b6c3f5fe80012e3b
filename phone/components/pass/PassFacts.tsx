import { localPassTypeLabel, maskPhoneNumber, nextDateOf } from "@guest-pass/rules";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Pass } from "@/api/replies";
import { AppText } from "@/components/ui/AppText";
import { dotted, useWording, type Wording } from "@/i18n/wording";
import { useAccount } from "@/stores/session/account";

export interface ShownPass {
	pass: Pass;
	status: Pass["status"];
}

/** Why a pass has ended, as far as the server has said. Null while it has not. */
export function endingOf({ pass, status }: ShownPass, t: TFunction): string | null {
	if (pass.endedAs === "unknown") return null;
	switch (status) {
		case "denied":
			return pass.denyReason;
		case "cancelled":
			return t(pass.endedAs ? "pass.byOffice" : "pass.cancelled");
		case "expired":
			if (pass.endedAs === "unanswered") return t("pass.unanswered");
			return t(pass.entryCount > 0 ? "pass.cameAndEnded" : "pass.lapsed");
		case "used":
			return t(pass.usedAt === pass.lastEntryAt ? "pass.admitted" : "pass.closed");
		case "unknown":
			return t(pass.status === "pending" ? "pass.outcomeUnknown" : "pass.statusUnknown");
		default:
			return null;
	}
}

function textingOf(
	{ pass, status }: ShownPass,
	canText: boolean,
	{ t, moment }: Wording,
): string | null {
	const { guestMobile, textStatus, textedAt } = pass;
	if (!guestMobile) return null;
	const number = maskPhoneNumber(guestMobile);
	if (status === "pending")
		return pass.textRequested && canText ? t("pass.willText", { number }) : null;
	if (textStatus === "sent" && textedAt)
		return t("pass.textedAt", { number, when: moment(textedAt) });
	if (textStatus === "none" || (status !== "ready" && textStatus !== "sent")) return null;
	return t(`pass.text.${textStatus}`, { number });
}

/** What the pass is for, and what its status means right now. */
export function PassFacts({ pass, status }: ShownPass): ReactNode {
	const wording = useWording();
	const { t, locale, today, datesInFull, moment, weekday } = wording;
	const canText = useAccount(({ me }) => me?.canText ?? false);
	const nextDate = status === "ready" ? nextDateOf(pass, today) : null;
	const texting = textingOf({ pass, status }, canText, wording);
	const isOver = status !== "ready" && status !== "pending";
	const lines = [
		dotted(!pass.multiDay && !isOver && t("pass.oneEntry"), pass.partyName),
		pass.lastEntryAt &&
			t(pass.entryCount > 1 ? "pass.lastArrived" : "pass.arrived", {
				when: moment(pass.lastEntryAt),
			}),
		pass.multiDay &&
			pass.entryCount > 0 &&
			t(isOver ? "pass.entriesInAll" : "pass.entries", { count: pass.entryCount }),
		pass.note && t("pass.note", { note: pass.note }),
	].filter((line): line is string => Boolean(line));

	return (
		<View style={styles.facts}>
			<AppText size="body" centred>
				{dotted(localPassTypeLabel(pass.passTypeLabel, locale), datesInFull(pass))}
			</AppText>
			{nextDate && nextDate > today && (
				<AppText size="body" centred>
					{t(pass.startDate > today ? "pass.validFrom" : "pass.validNext", {
						date: weekday(nextDate),
					})}
				</AppText>
			)}
			{lines.map((line) => (
				<AppText key={line} tone="dim" centred>
					{line}
				</AppText>
			))}
			{texting && (
				<AppText tone={pass.textStatus === "failed" ? "error" : "dim"} centred>
					{texting}
				</AppText>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	facts: { alignSelf: "stretch", gap: 7 },
});
