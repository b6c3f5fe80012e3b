import { problemMessage } from "@guest-pass/rules";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "@/theme/context";
import { useWording } from "@/i18n/wording";
import { useLastUpdate, useSyncStatus } from "@/stores/sync/sync-loop";
import { useAppState } from "@/stores/session/app-state";
import { Alert } from "./Alert";
import { MARGIN } from "@/theme/tokens";
import { AppText } from "./AppText";

/** Says when what is on screen may be out of date, and since when. */
export function ConnectionBanner(): ReactNode {
	const { t, locale, moment } = useWording();
	const { text } = useColors();
	const online = useAppState((app) => app.online);
	const failure = useSyncStatus((sync) => sync.failure);
	const stale = !online || failure !== null;
	const updatedAtMs = useLastUpdate(({ atMs }) => (stale ? atMs : null));
	if (!stale) return null;

	return (
		<View style={[styles.banner, { backgroundColor: text }]}>
			<Alert
				tone="page"
				message={online && failure ? problemMessage(failure, locale) : t("home.offline")}
			/>
			{updatedAtMs !== null && (
				<AppText size="small" tone="page">
					{t("home.updated", { when: moment(updatedAtMs) })}
				</AppText>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	banner: { paddingHorizontal: MARGIN, paddingVertical: 8, marginBottom: 10 },
});
