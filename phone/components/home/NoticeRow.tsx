import { statusOn } from "@guest-pass/rules";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { endingOf } from "@/components/pass/PassFacts";
import { IconButton } from "@/components/ui/Button";
import { Entrance } from "@/components/ui/Entrance";
import { Touchable } from "@/components/ui/Touchable";
import { MARGIN } from "@/theme/tokens";
import { AppText } from "@/components/ui/AppText";
import { openPass } from "@/hooks/navigation";
import { useColors } from "@/theme/context";
import { useWording } from "@/i18n/wording";
import { dismissNotice, type PassNotice } from "@/stores/passes/notices";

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
				<Touchable
					aria-label={`${headline}, ${reason}`}
					onPress={() => openPass(pass.id)}
					style={styles.text}
				>
					<AppText size="body">{headline}</AppText>
					<AppText tone="dim">{reason}</AppText>
				</Touchable>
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
