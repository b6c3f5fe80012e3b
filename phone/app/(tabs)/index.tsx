import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { HomeList } from "@/components/home/HomeList";
import { Alert } from "@/components/ui/Alert";
import { Icon } from "@/components/ui/Icon";
import { Screen } from "@/components/ui/Screen";
import { Touchable } from "@/components/ui/Touchable";
import { MARGIN } from "@/theme/tokens";
import { AppText } from "@/components/ui/AppText";
import { useCallSecurity } from "@/hooks/useCallSecurity";
import { useWording } from "@/i18n/wording";
import { useAccount } from "@/stores/session/account";

export default function Home(): ReactNode {
	const { t } = useWording();
	const communityName = useAccount(({ me }) => me?.community.name);
	const security = useCallSecurity();

	const callSecurity = (
		<Touchable aria-label={t("security.call")} onPress={security.call} style={styles.call}>
			<Icon name="call" size={20} />
			<AppText size="body">{t("security.brief")}</AppText>
		</Touchable>
	);
	return (
		<Screen title={communityName ?? t("tabs.passes")} leading action={callSecurity} list tab>
			<Alert tone="pending" message={security.notice} style={styles.notice} />
			<HomeList />
		</Screen>
	);
}

const styles = StyleSheet.create({
	call: { flexDirection: "row", alignItems: "center", gap: 6 },
	notice: { flexShrink: 0, paddingHorizontal: MARGIN, paddingBottom: 8 },
});
