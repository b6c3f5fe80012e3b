import type { ReactNode } from "react";
import { View } from "react-native";
import { WaitingForSync } from "@/components/ui/Waiting";
import { AppText } from "@/components/ui/AppText";
import { useWording } from "@/i18n/wording";
import { useAccount } from "@/stores/session/account";

/** What the office has on file. Only the office can change it. */
export function Profile(): ReactNode {
	const { t } = useWording();
	const me = useAccount((account) => account.me);
	if (!me) return <WaitingForSync />;

	return [
		[t("settings.name"), me.resident.displayName],
		[t("signIn.email"), me.resident.email],
		[t("settings.unit"), me.resident.unit],
		[t("settings.community"), me.community.name],
	].map(([label, value]) => (
		<View key={label} accessible>
			<AppText tone="dim">{label}</AppText>
			<AppText size="title">{value}</AppText>
		</View>
	));
}
