import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { VisitRow } from "@/components/party/PartyRow";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { MARGIN } from "@/theme/tokens";
import { Waiting } from "@/components/ui/Waiting";
import { SavedPassList } from "@/components/pass/RowList";
import { AppText } from "@/components/ui/AppText";
import { useEarlierPasses } from "@/hooks/useEarlierPasses";
import { useWording } from "@/i18n/wording";
import { useConnected } from "@/stores/sync/sync-loop";

export default function EarlierPasses(): ReactNode {
	const { t } = useWording();
	const { visits, complete, busy, failure, loadMore } = useEarlierPasses();
	const connected = useConnected();

	function footer(): ReactNode {
		if (!connected && !complete) return null;
		if (busy || failure) return <Waiting failure={failure} onRetry={loadMore} />;
		if (!complete) return <Button look="link" label={t("earlier.more")} onPress={loadMore} />;
		if (visits.length > 0) return null;
		return (
			<AppText size="title" tone="dim">
				{t("earlier.empty")}
			</AppText>
		);
	}

	return (
		<Screen title={t("earlier.title")} back list>
			<SavedPassList
				data={visits}
				keyExtractor={({ id }) => id}
				renderItem={({ item }) => <VisitRow {...item} />}
				onEndReached={connected && !failure ? loadMore : undefined}
				ListFooterComponent={<View style={styles.footer}>{footer()}</View>}
			/>
		</Screen>
	);
}

const styles = StyleSheet.create({
	footer: { paddingHorizontal: MARGIN, paddingVertical: 16 },
});
