import { useFocusEffect } from "expo-router";
import type { ReactNode } from "react";
import { NewPassForm } from "@/components/form/NewPassForm";
import { Screen } from "@/components/ui/Screen";
import { WaitingForSync } from "@/components/ui/Waiting";
import { AppText } from "@/components/ui/AppText";
import { afterPaint } from "@/device/after-paint";
import { useWording } from "@/i18n/wording";
import { refreshAccount, useAccount } from "@/stores/session/account";

/** The form opens on the saved rules, and then follows if the office has changed them. */
function checkRules(): () => void {
	return afterPaint(() => refreshAccount().catch(() => {}));
}

export default function NewPass(): ReactNode {
	const { t } = useWording();
	const community = useAccount(({ me }) => me?.community);
	const hasTypes = useAccount(({ passTypes }) => passTypes.length > 0);
	useFocusEffect(checkRules);

	if (community && hasTypes) return <NewPassForm community={community} />;
	return (
		<Screen title={t("tabs.newPass")} back>
			{community ? <AppText size="title">{t("form.noTypes")}</AppText> : <WaitingForSync />}
		</Screen>
	);
}
