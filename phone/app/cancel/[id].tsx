import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { CancelScreen } from "@/components/actions/CancelScreen";
import { MissingPass } from "@/components/pass/MissingPass";
import { useWording } from "@/i18n/wording";
import { passCancellation } from "@/stores/passes/keyed-actions";
import { usePass } from "@/stores/passes/passes";

export default function CancelPass(): ReactNode {
	const { t } = useWording();
	const { id } = useLocalSearchParams<{ id: string }>();
	const pass = usePass(id);
	if (!pass) return <MissingPass id={id} />;

	return (
		<CancelScreen
			action={passCancellation}
			id={id}
			name={pass.guestName}
			ended={pass.status === "cancelled"}
			words={{
				title: t("pass.cancel"),
				question: t("cancel.question", { name: pass.guestName }),
				consequence: t("cancel.consequence"),
				confirmLabel: t("cancel.confirm"),
				keepLabel: t("cancel.keep"),
			}}
		/>
	);
}
