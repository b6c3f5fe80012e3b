import { type Pass, statusOn } from "@guest-pass/rules";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ConnectionBanner } from "@/components/ui/ConnectionBanner";
import { Alert } from "@/components/ui/Alert";
import { Screen } from "@/components/ui/Screen";
import { MARGIN } from "@/theme/tokens";
import { AppText } from "@/components/ui/AppText";
import type { Outcome } from "@/hooks/navigation";
import { useWording } from "@/i18n/wording";
import { AwaitedCodePanel, CodePanel } from "./CodePanel";
import { PassActions } from "./PassActions";
import { endingOf, PassFacts } from "./PassFacts";
import { StatusChip } from "./StatusChip";

export function PassDetail({ pass, outcome }: { pass: Pass; outcome?: Outcome }): ReactNode {
	const { t, today } = useWording();
	const status = statusOn(pass, today);
	const ending = endingOf({ pass, status }, t);

	function resultOfSending(): string | null {
		if (outcome === "earlier") return t("pass.earlier");
		if (outcome === "edited") return `${t("pass.earlier")} ${t("pass.editsKept")}`;
		if (outcome !== "sent" || ending) return null;
		return t(status === "ready" ? "pass.ready" : "pass.sentForApproval");
	}

	return (
		<Screen title={pass.guestName} back>
			<View style={styles.bleed}>
				<ConnectionBanner />
				<View style={styles.summary}>
					<View style={styles.status}>
						<Alert size="body" tone="text" centred message={resultOfSending()} />
						<StatusChip status={status} />
					</View>
					{status === "ready" && pass.code && <CodePanel code={pass.code} />}
					{status === "pending" && <AwaitedCodePanel />}
					{ending && (
						<AppText size="action" centred style={styles.ending}>
							{ending}
						</AppText>
					)}
					<PassFacts pass={pass} status={status} />
				</View>
			</View>
			<PassActions pass={pass} status={status} outcome={outcome} />
		</Screen>
	);
}

const styles = StyleSheet.create({
	bleed: { flexGrow: 1, marginHorizontal: -MARGIN },
	summary: { alignItems: "center", paddingHorizontal: MARGIN, gap: 14 },
	status: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		alignSelf: "stretch",
		justifyContent: "center",
		columnGap: 12,
		rowGap: 8,
	},
	ending: { paddingVertical: 40 },
});
