import { problemMessage } from "@guest-pass/rules";
import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Alert } from "@/components/ui/Alert";
import { Button, IconButton } from "@/components/ui/Button";
import { openResult } from "@/hooks/navigation";
import { useWording } from "@/i18n/wording";
import { acknowledge, actionKinds, useUntoldAction } from "@/stores/actions/record";
import { useColors } from "@/theme/context";
import { COLUMN_WIDTH, MARGIN } from "@/theme/tokens";

/** Tells, on the screen in front, what became of something that the resident did on any screen. */
export function ActionOutcomes(): ReactNode {
	const { t, locale } = useWording();
	const { dim } = useColors();
	const action = useUntoldAction();
	const inFront = useIsFocused();
	const line = action && actionKinds.get(action.kind)?.describe(action, t);
	if (!inFront || !action || !line) return null;

	const { stage, reason, result } = action;
	return (
		<View style={[styles.bar, { borderColor: dim }]}>
			<View style={styles.words}>
				<Alert size="body" tone={stage === "failed" ? "error" : "text"} message={line} />
				<Alert tone="dim" message={reason && problemMessage(reason, locale)} />
			</View>
			{result && (
				<Button
					look="link"
					label={t("outcome.open")}
					onPress={() => {
						acknowledge(action);
						openResult(result);
					}}
				/>
			)}
			<IconButton icon="close" label={t("outcome.close")} onPress={() => acknowledge(action)} />
		</View>
	);
}

const styles = StyleSheet.create({
	bar: {
		flexDirection: "row",
		alignItems: "center",
		alignSelf: "center",
		width: "100%",
		maxWidth: COLUMN_WIDTH,
		paddingHorizontal: MARGIN,
		paddingVertical: 6,
		columnGap: 8,
		borderTopWidth: 1,
	},
	words: { flex: 1 },
});
