import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { MissingPass } from "@/components/pass/MissingPass";
import { Confirmation } from "@/components/ui/Confirmation";
import { goHome, useIsInFront } from "@/hooks/navigation";
import { useWording } from "@/i18n/wording";
import { cancelPass, usePass } from "@/stores/passes/passes";

export default function CancelPass(): ReactNode {
	const { t } = useWording();
	const isInFront = useIsInFront();
	const { id } = useLocalSearchParams<{ id: string }>();
	const pass = usePass(id);
	if (!pass) return <MissingPass id={id} />;

	return (
		<Confirmation
			title={t("pass.cancel")}
			question={t("cancel.question", { name: pass.guestName })}
			consequence={t("cancel.consequence")}
			confirmLabel={t("cancel.confirm")}
			keepLabel={t("cancel.keep")}
			offlineReason={t("pass.cancelOffline")}
			onConfirm={async () => {
				await cancelPass(id);
				if (isInFront()) goHome();
			}}
		/>
	);
}
