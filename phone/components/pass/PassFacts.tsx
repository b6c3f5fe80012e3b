import { maskPhoneNumber, type Pass, type PassStatus } from "@guest-pass/rules";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { dotted, useWording } from "@/i18n/wording";

interface Props {
	pass: Pass;
	status: PassStatus;
}

/** Why a pass has ended, or null while it has not. */
export function endingOf({ pass, status }: Props, t: TFunction): string | null {
	switch (status) {
		case "denied":
			return pass.denyReason;
		case "cancelled":
			return t(pass.endedAs ? "pass.byOffice" : "pass.byYou");
		case "expired":
			return t(pass.endedAs || pass.status === "pending" ? "pass.unanswered" : "pass.lapsed");
		case "used":
			return t(pass.usedAt === pass.lastEntryAt ? "pass.admitted" : "pass.closed");
		default:
			return null;
	}
}

function textingOf({ pass, status }: Props, t: TFunction): string | null {
	if (!pass.guestMobile) return null;
	const number = maskPhoneNumber(pass.guestMobile);
	if (status === "pending") return pass.textRequested ? t("pass.willText", { number }) : null;
	if (pass.textStatus === "none" || (status !== "ready" && pass.textStatus !== "sent")) return null;
	return t(`pass.text.${pass.textStatus}`, { number });
}

/** What the pass is for, and what its status means right now. */
export function PassFacts({ pass, status }: Props): ReactNode {
	const { t, today, datesInFull, moment, weekday } = useWording();
	const startsLater = pass.startDate > today;
	const texting = textingOf({ pass, status }, t);
	const lines = [
		status === "pending" && t("pass.askedAt", { when: moment(pass.createdAt) }),
		pass.lastEntryAt && t("pass.arrived", { when: moment(pass.lastEntryAt) }),
		pass.multiDay && pass.entryCount > 0 && t("pass.entries", { count: pass.entryCount }),
		pass.note && t("pass.note", { note: pass.note }),
	].filter((line) => typeof line === "string");

	return (
		<View style={styles.facts}>
			<AppText size="body" centred>
				{dotted(pass.passTypeLabel, datesInFull(pass))}
			</AppText>
			{status === "ready" && startsLater && (
				<AppText size="body" centred>
					{t("pass.validFrom", { date: weekday(pass.startDate) })}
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
