import type { ReactNode } from "react";
import { NewPassForm } from "@/components/form/NewPassForm";
import { Screen } from "@/components/ui/Screen";
import { WaitingForSync } from "@/components/ui/Waiting";
import { Words } from "@/components/ui/Words";
import { afterPaint } from "@/device/after-paint";
import { useWhileInFront } from "@/hooks/navigation";
import { useWording } from "@/hooks/useWording";
import { refreshAccount, useAccount } from "@/stores/account";

/** The form opens on the saved rules, and then follows if the office has changed them. */
function checkRules(): () => void {
	return afterPaint(() => refreshAccount().catch(() => {}));
}

export default function NewPass(): ReactNode {
	const { t } = useWording();
	const community = useAccount(({ me }) => me?.community);
	const hasTypes = useAccount(({ passTypes }) => passTypes.length > 0);
	useWhileInFront(checkRules);

	if (community && hasTypes) return <NewPassForm community={community} />;
	return (
		<Screen title={t("tabs.newPass")} back>
			{community ? <Words size="title">{t("form.noTypes")}</Words> : <WaitingForSync />}
		</Screen>
	);
}
