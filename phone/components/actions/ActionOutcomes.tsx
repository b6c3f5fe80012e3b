import { problemMessage } from "@guest-pass/rules";
import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import type { Pass } from "@/api/replies";
import { Alert } from "@/components/ui/Alert";
import { Button, IconButton } from "@/components/ui/Button";
import { openResult } from "@/hooks/navigation";
import { useWording } from "@/i18n/wording";
import {
	acknowledge,
	acknowledgeResults,
	actionKinds,
	useUntoldAction,
} from "@/stores/actions/record";
import { useColors, useTheme } from "@/theme/context";
import { COLUMN_WIDTH, MARGIN } from "@/theme/tokens";

/** Tells, on the screen in front, what became of something that the resident did on any screen. */
export function ActionOutcomes({ shownPasses }: { shownPasses?: readonly Pass[] }): ReactNode {
	const { t, locale } = useWording();
	const { dim } = useColors();
	const { cramped } = useTheme();
	const action = useUntoldAction();
	const inFront = useIsFocused();
	useEffect(() => {
		if (inFront) shownPasses?.forEach(({ id }) => acknowledgeResults(id));
	});
	const line = action && actionKinds.get(action.kind)?.describe(action, t);
	if (!inFront || !action || !line) return null;

	const { stage, reason, result } = action;
	const open = result && (
		<Button
			look="link"
			label={t("outcome.open")}
			onPress={() => {
				acknowledge(action);
				openResult(result);
			}}
		/>
	);
	return (
		<ScrollView
			keyboardShouldPersistTaps="handled"
			style={[styles.bar, { borderColor: dim }]}
			contentContainerStyle={styles.content}
		>
			<View style={styles.words}>
				<Alert size="body" tone={stage === "failed" ? "error" : "text"} message={line} />
				<Alert tone="dim" message={reason && problemMessage(reason, locale)} />
				{cramped && open}
			</View>
			{!cramped && open}
			<IconButton icon="close" label={t("outcome.close")} onPress={() => acknowledge(action)} />
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	// With very large text it scrolls, and leaves most of the screen to the screen.
	bar: { flexGrow: 0, flexShrink: 0, maxHeight: "35%", borderTopWidth: 1 },
	content: {
		flexDirection: "row",
		alignItems: "flex-start",
		alignSelf: "center",
		width: "100%",
		maxWidth: COLUMN_WIDTH,
		paddingHorizontal: MARGIN,
		paddingVertical: 6,
		columnGap: 8,
	},
	words: { flex: 1, alignSelf: "center" },
});
