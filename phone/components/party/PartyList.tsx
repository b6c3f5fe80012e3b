import { router, useIsFocused } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import type { Pass } from "@/api/replies";
import { PassRow } from "@/components/pass/PassRow";
import { SavedPassList } from "@/components/pass/RowList";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { openForm } from "@/hooks/navigation";
import { useWording } from "@/i18n/wording";
import { acknowledgeResults, useActionRecord } from "@/stores/actions/record";
import { summariseParty } from "@/stores/passes/parties";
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

/** The actions come first, since the list can be 200 long. */
export function PartyList({ id, passes }: { id: string; passes: Pass[] }): ReactNode {
	const wording = useWording();
	const party = summariseParty(passes, wording.today);
	const inFront = useIsFocused();
	const { actions } = useActionRecord();
	useEffect(() => {
		if (inFront) passes.forEach((pass) => acknowledgeResults(pass.id));
	}, [inFront, passes, actions]);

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
}

const styles = StyleSheet.create({
	header: { marginHorizontal: MARGIN, paddingTop: 8 },
	actions: {
		flexDirection: "row",
		flexWrap: "wrap",
		justifyContent: "space-between",
		columnGap: 12,
	},
});
