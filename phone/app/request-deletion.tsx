import type { ReactNode } from "react";
import { Confirmation } from "@/components/ui/Confirmation";
import { goBack, useIsInFront } from "@/hooks/navigation";
import { useWording } from "@/i18n/wording";
import { requestDeletion } from "@/stores/session/account";

export default function RequestDeletion(): ReactNode {
	const { t } = useWording();
	const isInFront = useIsInFront();
	return (
		<Confirmation
			title={t("deletion.title")}
			question={t("deletion.question")}
			consequence={t("deletion.consequence")}
			confirmLabel={t("deletion.confirm")}
			keepLabel={t("deletion.keep")}
			offlineReason={t("deletion.offline")}
			onConfirm={async () => {
				await requestDeletion();
				if (isInFront()) goBack();
			}}
		/>
	);
}
