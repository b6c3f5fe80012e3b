import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/Button";
import { canAddToHomeScreen } from "@/device/offline-copy";
import { useWording } from "@/i18n/wording";
import { usePreferences } from "@/stores/session/preferences";
import { MARGIN } from "@/theme/tokens";

/** Safari erases a site's storage after seven idle days, unless it is on the home screen. */
export function HomeScreenOffer(): ReactNode {
	const { t } = useWording();
	const closed = usePreferences((preferences) => preferences.homeScreenOfferClosed);
	if (closed || !canAddToHomeScreen()) return null;

	return (
		<View style={styles.offer}>
			<AppText tone="dim">{t("homeScreen.offer")}</AppText>
			<IconButton
				icon="close"
				label={t("homeScreen.close")}
				onPress={() => usePreferences.setState({ homeScreenOfferClosed: true })}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	offer: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "space-between",
		marginHorizontal: MARGIN,
		marginVertical: 8,
	},
});
