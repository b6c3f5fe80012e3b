import type { Pass } from "@guest-pass/rules";
import { router } from "expo-router";
import { type ReactNode, useMemo, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { PassRow } from "@/components/pass/PassRow";
import { Button } from "@/components/ui/Button";
import { MARGIN } from "@/theme/tokens";
import { AppText } from "@/components/ui/AppText";
import { PullToRefresh } from "@/device/PullToRefresh";
import { useColors } from "@/theme/context";
import { useWording } from "@/i18n/wording";
import { useToday } from "@/stores/session/day";
import { refreshNow, useLastUpdate, useSyncStatus } from "@/stores/sync/sync-loop";
import { type PassNotice, standingNotices, useDismissals } from "@/stores/passes/notices";
import { upcomingPasses, usePassStore } from "@/stores/passes/passes";
import { useAppState } from "@/stores/session/app-state";
import { NoticeRow } from "./NoticeRow";

type Row = PassNotice | { pass: Pass; notice: null };

function keyOf({ pass, notice }: Row): string {
	return `${pass.id} ${notice}`;
}

/** Notices, then the upcoming passes. What is `above` and `below` scrolls along with them. */
export function HomeList({ above, below }: { above?: ReactNode; below?: ReactNode }): ReactNode {
	const { t } = useWording();
	const { dim } = useColors();
	const { passes } = usePassStore();
	const { marks } = useDismissals();
	const today = useToday();
	const online = useAppState((presence) => presence.online);
	const refreshing = useSyncStatus((live) => live.refreshing);
	const unreachable = useSyncStatus((live) => live.unreachable);
	const known = useLastUpdate(({ atMs }) => atMs !== null);

	const rows = useMemo<Row[]>(
		() => [
			...standingNotices(passes, marks, today),
			...upcomingPasses(passes, today).map((pass) => ({ pass, notice: null })),
		],
		[passes, marks, today],
	);
	// The rows of the first list just appear. Those that join it later ease in.
	const [firstKeys, setFirstKeys] = useState(() => (known ? new Set(rows.map(keyOf)) : null));
	if (known && !firstKeys) setFirstKeys(new Set(rows.map(keyOf)));
	const noneUpcoming = rows.at(-1)?.notice !== null;

	const footer = (
		<>
			{noneUpcoming && (known || (online && !unreachable)) && (
				<AppText size="title" tone="dim" style={styles.empty}>
					{t(known ? "home.empty" : "common.loading")}
				</AppText>
			)}
			<View style={styles.links}>
				<Button
					look="link"
					tone="dim"
					label={t("earlier.title")}
					onPress={() => router.navigate("/earlier")}
				/>
				<Button
					look="link"
					tone="dim"
					label={t("home.refresh")}
					busy={refreshing}
					disabled={!online}
					onPress={refreshNow}
				/>
			</View>
			{below}
		</>
	);

	return (
		<FlatList
			data={rows}
			keyExtractor={keyOf}
			initialNumToRender={8}
			windowSize={5}
			refreshControl={
				<PullToRefresh refreshing={refreshing} onRefresh={refreshNow} tintColor={dim} />
			}
			ListHeaderComponent={<>{above}</>}
			ListFooterComponent={footer}
			renderItem={({ item }) => {
				const fresh = firstKeys !== null && !firstKeys.has(keyOf(item));
				return item.notice ? (
					<NoticeRow {...item} fresh={fresh} />
				) : (
					<PassRow pass={item.pass} fresh={fresh} />
				);
			}}
		/>
	);
}

const styles = StyleSheet.create({
	empty: { marginHorizontal: MARGIN, paddingVertical: 16 },
	links: {
		flexDirection: "row",
		flexWrap: "wrap",
		justifyContent: "space-between",
		columnGap: 16,
		marginHorizontal: MARGIN,
		marginBottom: 8,
	},
});
