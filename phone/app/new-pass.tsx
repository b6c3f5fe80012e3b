import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { NewPassForm } from "@/components/form/NewPassForm";
import { Screen } from "@/components/ui/Screen";
import { WaitingForSync } from "@/components/ui/Waiting";
import { Words } from "@/components/ui/Words";
import { refreshAccount, useAccount } from "@/stores/account";

export default function NewPass(): ReactNode {
	const { t } = useTranslation();
	const { me, passTypes } = useAccount();
	// The form opens on the saved rules, and follows if the office has changed them.
	useEffect(() => void refreshAccount().catch(() => {}), []);

	if (me && passTypes.length > 0) return <NewPassForm community={me.community} />;
	return (
		<Screen title={t("tabs.newPass")} back>
			{me ? <Words size="title">{t("form.noTypes")}</Words> : <WaitingForSync />}
		</Screen>
	);
}
