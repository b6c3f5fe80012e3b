import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Pass } from "@/api/replies";
import { PassRow } from "@/components/pass/PassRow";
import { SavedPassList } from "@/components/pass/RowList";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { openForm } from "@/hooks/navigation";
import { useWording } from "@/i18n/wording";
import type { PartySummary } from "@/stores/passes/parties";
import { useAppState } from "@/stores/session/app-state";
import { MARGIN } from "@/theme/tokens";
import { describeParty } from "./PartyRow";

function PartyActions({ id }: { id: string }): ReactNode {
	const { t } = useWording();
	const online = useAppState((app) => app.online);
	const actions = {
		add: () => openForm({ purpose: "addGuests", id }),
		changeDate: () => openForm({ purpose: "changeParty", id }),
		cancel: () => router.navigate({ pathname: "/cancel-party/[id]", params: { id } }),
	};
	return (
		<View style={styles.actions}>
			{(["add", "changeDate", "cancel"] as const).map((name) => (
				<Button
					key={name}
					look="link"
					label={t(`partyList.${name}`)}
					disabled={!online}
					onPress={actions[name]}
				/>
			))}
		</View>
	);
}

interface Props {
	id: string;
	passes: Pass[];
	party: PartySummary;
}

/** The actions come first, since the list can be 200 long. */
export const PartyList = memo(function PartyList({ id, passes, party }: Props): ReactNode {
	const wording = useWording();

	const header = (
		<View style={styles.header}>
			<AppText size="body">{describeParty(party, wording)}</AppText>
			{party.ready + party.pending > 0 && <PartyActions id={id} />}
		</View>
	);
	return (
		<SavedPassList
			data={passes}
			keyExtractor={(pass) => pass.id}
			header={header}
			renderItem={({ item }) => <PassRow pass={item} />}
		/>
	);
});

const styles = StyleSheet.create({
	header: { marginHorizontal: MARGIN, paddingTop: 8 },
	actions: {
		flexDirection: "row",
		flexWrap: "wrap",
		justifyContent: "space-between",
		columnGap: 12,
	},
});
