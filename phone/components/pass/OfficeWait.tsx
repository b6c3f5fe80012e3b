import { isSameSchedule } from "@guest-pass/rules";
import type { TFunction } from "i18next";
import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Alert } from "@/components/ui/Alert";
import { AppText } from "@/components/ui/AppText";
import { dotted, useWording } from "@/i18n/wording";
import { serverNow, useAccount } from "@/stores/session/account";
import type { ShownPass } from "./PassFacts";

const MINUTE_MS = 60_000;

function waitOf(minutes: number, t: TFunction): string {
	const hours = Math.floor(minutes / 60);
	if (minutes < 1) return t("pass.waited.moment");
	if (hours < 1) return t("pass.waited.minutes", { count: minutes });
	if (hours < 48) return t("pass.waited.hours", { count: hours });
	return t("pass.waited.days", { count: Math.floor(hours / 24) });
}

function Wait({ since, justSent }: { since: string; justSent: boolean }): ReactNode {
	const { t } = useWording();
	const hours = useAccount(({ me }) => me?.community.officeHours);
	const [nowMs, setNowMs] = useState(serverNow);
	useEffect(() => {
		const clock = setInterval(() => setNowMs(serverNow()), MINUTE_MS / 4);
		return () => clearInterval(clock);
	}, []);
	const minutes = Math.floor((nowMs - Date.parse(since)) / MINUTE_MS);

	return (
		<>
			{justSent && minutes < 1 ? (
				<Alert size="body" tone="text" centred message={t("pass.sentForApproval")} />
			) : (
				<AppText tone="dim" centred>
					{waitOf(minutes, t)}
				</AppText>
			)}
			{hours && (
				<AppText tone="dim" centred>
					{t("pass.officeHours", { hours })}
				</AppText>
			)}
		</>
	);
}

/** What the office has yet to decide, and for how long, or the change that it refused. */
export function OfficeWait({
	pass,
	status,
	justSent,
}: ShownPass & { justSent: boolean }): ReactNode {
	const { t, datesInFull } = useWording();
	if (status === "pending") {
		return (
			<View style={styles.lines}>
				<Wait since={pass.createdAt} justSent={justSent} />
			</View>
		);
	}

	const { pendingChange: asked, changeRequestedAt, changeDenyReason: reason } = pass;
	if (status !== "ready") return null;
	if (!asked) {
		return (
			reason && (
				<AppText tone="error" centred>
					{t("pass.changeDenied", { reason })}
				</AppText>
			)
		);
	}
	const change = dotted(
		asked.guestName !== pass.guestName && asked.guestName,
		!isSameSchedule(asked, pass) && datesInFull(asked),
	);
	return (
		<View style={styles.lines}>
			<Alert size="body" tone="pending" centred message={t("pass.changeWaiting", { change })} />
			{changeRequestedAt && <Wait since={changeRequestedAt} justSent={false} />}
		</View>
	);
}

const styles = StyleSheet.create({
	lines: { alignSelf: "stretch", gap: 7 },
});
