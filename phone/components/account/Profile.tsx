import type { ReactNode } from "react";
import { WaitingForSync } from "@/components/ui/Waiting";
import { Words } from "@/components/ui/Words";
import { View } from "@/device/elements";
import { useWording } from "@/hooks/useWording";
import { useAccount } from "@/stores/account";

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
			<Words tone="dim">{label}</Words>
			<Words size="title">{value}</Words>
		</View>
	));
}
