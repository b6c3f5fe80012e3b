import { problemMessage } from "@guest-pass/rules";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { View } from "@/device/elements";
import { useColors } from "@/hooks/look";
import { useWording } from "@/hooks/useWording";
import { useLastUpdate, useLive } from "@/stores/live";
import { usePresence } from "@/stores/presence";
import { Alert } from "./Alert";
import { MARGIN } from "./theme";
import { Words } from "./Words";

/** Says when what is on screen may be out of date, and since when. */
export function ConnectionBanner(): ReactNode {
	const { t, locale, moment } = useWording();
	const { text } = useColors();
	const online = usePresence((presence) => presence.online);
	const stale = useLive((live) => live.unreachable) || !online;
	const updatedAtMs = useLastUpdate(({ atMs }) => (stale ? atMs : null));
	if (!stale) return null;

	return (
		<View style={[styles.banner, { backgroundColor: text }]}>
			<Alert
				tone="page"
				message={online ? problemMessage("unavailable", locale) : t("home.offline")}
			/>
			{updatedAtMs !== null && (
				<Words size="small" tone="page">
					{t("home.updated", { when: moment(updatedAtMs) })}
				</Words>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	banner: { paddingHorizontal: MARGIN, paddingVertical: 8, marginBottom: 10 },
});
