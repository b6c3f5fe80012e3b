import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Alert } from "@/components/ui/Alert";
import { Button } from "@/components/ui/Button";
import { useWording } from "@/i18n/wording";
import { guestDeletion } from "@/stores/guests/deletion";
import { useColors } from "@/theme/context";
import { MARGIN } from "@/theme/tokens";

/** One bar for each deleted guest who can still be brought back. */
export function UndoBars(): ReactNode {
	const { t } = useWording();
	const { text } = useColors();
	const deletions = guestDeletion.useUnfinished().filter(({ undoable }) => undoable);

	return deletions.map(({ input: { id, name } }) => (
		<View key={id} style={[styles.bar, { backgroundColor: text }]}>
			<Alert size="body" tone="page" message={t("guests.deleted", { name })} />
			<Button
				look="corner"
				tone="page"
				label={t("guests.undo")}
				aria-label={t("guests.undoFor", { name })}
				onPress={() => guestDeletion.undo(id)}
			/>
		</View>
	));
}

const styles = StyleSheet.create({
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
