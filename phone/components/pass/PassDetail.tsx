import { memo, type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { Pass } from "@/api/replies";
import { Alert } from "@/components/ui/Alert";
import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/Button";
import { ConnectionBanner } from "@/components/ui/ConnectionBanner";
import { Screen } from "@/components/ui/Screen";
import { announce } from "@/device/screen-reader";
import { useSharing } from "@/hooks/useSharing";
import { useWording } from "@/i18n/wording";
import { shownStatus } from "@/stores/passes/passes";
import { MARGIN } from "@/theme/tokens";
import { AwaitedCodePanel, CodePanel } from "./CodePanel";
import { OfficeWait } from "./OfficeWait";
import { PassActions } from "./PassActions";
import { endingOf, PassFacts } from "./PassFacts";
import { StatusChip } from "./StatusChip";

interface Props {
	pass: Pass;
	justSent: boolean;
}

export const PassDetail = memo(function PassDetail({ pass, justSent }: Props): ReactNode {
	const { t, today } = useWording();
	const sharing = useSharing(pass);
	const status = shownStatus(pass, today);
	const ending = endingOf({ pass, status }, t);

	const [statusWhenSent] = useState(justSent && status);
	const sentAs = statusWhenSent === status && status;
	const readyLabel = sentAs === "ready" ? t("pass.ready") : undefined;
	useEffect(() => {
		if (readyLabel) announce(readyLabel);
	}, [readyLabel]);

	const shareSheet = status === "ready" && (
		<IconButton icon="share" label={t("pass.shareSheet")} onPress={sharing.openSheet} />
	);
	return (
		<Screen title={pass.guestName} back action={shareSheet} passes={[pass]}>
			<View style={styles.bleed}>
				<ConnectionBanner />
				<View style={styles.summary}>
					<StatusChip status={status} label={readyLabel} />
					<Alert tone="text" centred message={sharing.notice} />
					{status === "ready" && pass.code && <CodePanel code={pass.code} />}
					{status === "pending" && <AwaitedCodePanel />}
					{ending && (
						<AppText size="action" centred style={styles.ending}>
							{ending}
						</AppText>
					)}
					<PassFacts pass={pass} status={status} />
					<OfficeWait pass={pass} status={status} justSent={sentAs === "pending"} />
				</View>
			</View>
			<PassActions pass={pass} status={status} sharing={sharing} />
		</Screen>
	);
});

const styles = StyleSheet.create({
	bleed: { flexGrow: 1, marginHorizontal: -MARGIN },
	summary: { alignItems: "center", paddingHorizontal: MARGIN, gap: 12 },
	ending: { paddingVertical: 40 },
});
