import { statusOn } from "@guest-pass/rules";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { endingOf } from "@/components/pass/PassFacts";
import { IconButton } from "@/components/ui/Button";
import { Entrance } from "@/components/ui/Entrance";
import { Tap } from "@/components/ui/Tap";
import { MARGIN } from "@/components/ui/theme";
import { Words } from "@/components/ui/Words";
import { View } from "@/device/elements";
import { openPass } from "@/hooks/navigation";
import { useColors } from "@/hooks/look";
import { useWording } from "@/hooks/useWording";
import { dismissNotice, type PassNotice } from "@/stores/notices";

const TONES = {
	denied: "error",
	cancelled_by_office: "error",
	unanswered: "pending",
	arrived: "ready",
	used: "dim",
} as const;

export function NoticeRow({ pass, notice, fresh }: PassNotice & { fresh: boolean }): ReactNode {
	const { t, today, moment } = useWording();
	const borderColor = useColors()[TONES[notice]];
	const status = statusOn(pass, today);
	const headline = t(`notice.${notice}`, { name: pass.guestName });
	const reason =
		notice === "arrived" && pass.lastEntryAt
			? t("notice.entered", { when: moment(pass.lastEntryAt) })
			: endingOf({ pass, status }, t);

	return (
		<Entrance as="row" when={fresh}>
			<View style={[styles.notice, { borderColor }]}>
				<Tap
					aria-label={`${headline}, ${reason}`}
					onPress={() => openPass(pass.id)}
					style={styles.text}
				>
					<Words size="body">{headline}</Words>
					<Words tone="dim">{reason}</Words>
				</Tap>
				<IconButton
					icon="close"
					label={t("notice.dismiss", { notice: headline })}
					onPress={() => dismissNotice({ pass, notice })}
				/>
			</View>
		</Entrance>
	);
}

const styles = StyleSheet.create({
	notice: {
		flexDirection: "row",
		alignItems: "flex-start",
		marginHorizontal: MARGIN,
		marginVertical: 6,
		borderLeftWidth: 2,
		paddingLeft: 12,
	},
	text: { flex: 1 },
});
