import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Pass } from "@/api/replies";
import { AppText } from "@/components/ui/AppText";
import { Button, IconButton } from "@/components/ui/Button";
import { useRenew } from "@/hooks/useRenew";
import { useWording } from "@/i18n/wording";
import { dismissRenewal } from "@/stores/passes/dismissals";
import { useAppState } from "@/stores/session/app-state";
import { MARGIN } from "@/theme/tokens";

/** Stands under the row of a regular whose pass is about to end. */
export function RenewalOffer({ pass }: { pass: Pass }): ReactNode {
	const { t, weekday } = useWording();
	const online = useAppState((app) => app.online);
	const { renew, busy } = useRenew(pass);
	const name = pass.guestName;

	return (
		<View style={styles.offer}>
			<AppText style={styles.text}>{t("renewal.ends", { date: weekday(pass.endDate) })}</AppText>
			<Button
				look="outline"
				label={t("renewal.renew")}
				aria-label={t("renewal.renewFor", { name })}
				busy={busy}
				disabled={!online}
				onPress={renew}
			/>
			<IconButton
				icon="close"
				label={t("renewal.decline", { name })}
				onPress={() => dismissRenewal(pass.id)}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	offer: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		marginHorizontal: MARGIN,
		paddingBottom: 10,
	},
	text: { flexGrow: 1, marginRight: 8 },
});
