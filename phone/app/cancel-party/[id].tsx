import { isOpen } from "@guest-pass/rules";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { CancelScreen } from "@/components/actions/CancelScreen";
import { useWording } from "@/i18n/wording";
import { partyCancellation } from "@/stores/passes/keyed-actions";
import { usePartyPasses } from "@/stores/passes/parties";

export default function CancelParty(): ReactNode {
	const { t } = useWording();
	const { id } = useLocalSearchParams<{ id: string }>();
	const open = usePartyPasses(id).filter(({ status }) => isOpen(status));
	const [count] = useState(open.length);

	return (
		<CancelScreen
			action={partyCancellation}
			id={id}
			name={open[0]?.partyName ?? null}
			ended={open.length === 0}
			words={{
				title: t("cancel.party.title"),
				question: t("cancel.party.question", { count }),
				consequence: t("cancel.party.consequence"),
				confirmLabel: t("cancel.party.confirm"),
				keepLabel: t("cancel.party.keep"),
			}}
		/>
	);
}
