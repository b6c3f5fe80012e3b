import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Alert } from "@/components/ui/Alert";
import { Button } from "@/components/ui/Button";
import { useWording } from "@/i18n/wording";

interface Props {
	disabled: boolean;
	onDiscard(): void;
}

/** Heads a form that opens as the resident left it, which could otherwise pass for what is saved. */
export function EarlierEdits({ disabled, onDiscard }: Props): ReactNode {
	const { t } = useWording();
	return (
		<View style={styles.line}>
			<Alert tone="pending" message={t("form.earlierEdits")} />
			<Button look="link" label={t("form.discard")} disabled={disabled} onPress={onDiscard} />
		</View>
	);
}

const styles = StyleSheet.create({
	line: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		columnGap: 12,
		marginBottom: -12,
	},
});
