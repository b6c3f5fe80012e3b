import { useNavigation } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Confirmation } from "@/components/ui/Confirmation";
import { goBack } from "@/hooks/navigation";
import { requestDeletion } from "@/stores/account";

export default function RequestDeletion(): ReactNode {
	const { t } = useTranslation();
	const navigation = useNavigation();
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
				if (navigation.isFocused()) goBack();
			}}
		/>
	);
}
