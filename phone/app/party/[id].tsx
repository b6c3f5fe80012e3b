import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useMemo } from "react";
import { PartyList } from "@/components/party/PartyList";
import { AppText } from "@/components/ui/AppText";
import { Screen } from "@/components/ui/Screen";
import { Waiting } from "@/components/ui/Waiting";
import { useParty } from "@/hooks/useParty";
import { useWording } from "@/i18n/wording";
import { summariseParty } from "@/stores/passes/parties";

export default function PartyScreen(): ReactNode {
	const { t, today } = useWording();
	const { id } = useLocalSearchParams<{ id: string }>();
	const { passes, answered, failure, load } = useParty(id);
	const party = useMemo(() => passes[0] && summariseParty(passes, today), [passes, today]);

	if (party) {
		return (
			<Screen title={party.name ?? t("partyList.title")} back list passes={passes}>
				<PartyList id={id} party={party} passes={passes} />
			</Screen>
		);
	}
	return (
		<Screen title={t("partyList.title")} back>
			{answered ? (
				<AppText size="title" tone="dim">
					{t("partyList.missing")}
				</AppText>
			) : (
				<Waiting failure={failure} onRetry={load} />
			)}
		</Screen>
	);
}
