import { problemMessage } from "@guest-pass/rules";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Alert } from "@/components/ui/Alert";
import { Button } from "@/components/ui/Button";
import { MARGIN } from "@/theme/tokens";
import { useColors } from "@/theme/context";
import { useWording } from "@/i18n/wording";
import { undoDeletion, useDeletions } from "@/stores/guests/deletion";

/** Undo for each deletion that has not been sent, and word of one that failed. */
export function DeletionStatus(): ReactNode {
	const { t, locale } = useWording();
	const { text } = useColors();
	const { undoable, failure } = useDeletions();

	return (
		<>
			{failure && (
				<Alert
					style={styles.failure}
					message={t("guests.notDeleted", {
						name: failure.guest.name,
						reason: problemMessage(failure.code, locale),
					})}
				/>
			)}
			{undoable.map((guest) => (
				<View key={guest.id} style={[styles.bar, { backgroundColor: text }]}>
					<Alert size="body" tone="page" message={t("guests.deleted", { name: guest.name })} />
					<Button
						look="corner"
						tone="page"
						label={t("guests.undo")}
						aria-label={t("guests.undoFor", { name: guest.name })}
						onPress={() => undoDeletion(guest)}
					/>
				</View>
			))}
		</>
	);
}

const styles = StyleSheet.create({
	failure: { paddingHorizontal: MARGIN, paddingVertical: 12 },
	bar: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		columnGap: 12,
		paddingHorizontal: MARGIN,
		paddingVertical: 4,
	},
});
