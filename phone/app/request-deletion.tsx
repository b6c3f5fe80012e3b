import { useFocusEffect } from "expo-router";
import { type ReactNode, useCallback } from "react";
import { Confirmation } from "@/components/ui/Confirmation";
import { goBack } from "@/hooks/navigation";
import { useWording } from "@/i18n/wording";
import { requestDeletion, useAccount } from "@/stores/session/account";

export default function RequestDeletion(): ReactNode {
	const { t } = useWording();
	// However a request came to be open, Settings shows it, and "Keep my data" would not be true.
	const open = useAccount(({ me }) => Boolean(me?.deletionRequest));
	useFocusEffect(useCallback(() => (open ? goBack() : undefined), [open]));

	return (
		<Confirmation
			title={t("deletion.title")}
			question={t("deletion.question")}
			consequence={t("deletion.consequence")}
			confirmLabel={t("deletion.confirm")}
			keepLabel={t("deletion.keep")}
			offlineReason={t("deletion.offline")}
			onConfirm={requestDeletion}
		/>
	);
}
