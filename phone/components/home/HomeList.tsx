import { addCalendarDays, type CalendarDate } from "@guest-pass/rules";
import { router } from "expo-router";
import { memo, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { HomeScreenOffer } from "@/components/account/HomeScreenOffer";
import { VisitRow } from "@/components/party/PartyRow";
import { SavedPassList } from "@/components/pass/RowList";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Entrance } from "@/components/ui/Entrance";
import { PullToRefresh } from "@/device/PullToRefresh";
import { type HomeContent, type HomeRow, noticeRows, useHomeContent } from "@/hooks/useHomeRows";
import { useWording } from "@/i18n/wording";
import { useAppState } from "@/stores/session/app-state";
import { refreshNow, useConnected, useSyncStatus } from "@/stores/sync/sync-loop";
import { useColors } from "@/theme/context";
import { MARGIN } from "@/theme/tokens";
import { NoticeFold, NoticeRow } from "./NoticeRow";
import { RecentGuests } from "./RecentGuests";
import { RenewalOffer } from "./RenewalOffer";

const DayHeading = memo(function DayHeading({ day }: { day: CalendarDate }): ReactNode {
	const { t, today, weekday } = useWording();
	const names = { [today]: t("common.today"), [addCalendarDays(today, 1)]: t("common.tomorrow") };
	return (
		<AppText role="heading" aria-level={2} tone="dim" style={styles.day}>
			{names[day] ?? weekday(day)}
		</AppText>
	);
});

function Links(): ReactNode {
	const { t } = useWording();
	const online = useAppState((app) => app.online);
	const refreshing = useSyncStatus((sync) => sync.refreshing);
	return (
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
	);
}

const Rows = memo(function Rows({ notices, schedule, fetched }: HomeContent): ReactNode {
	const { t } = useWording();
	const { dim } = useColors();
	const connected = useConnected();
	const refreshing = useSyncStatus((sync) => sync.refreshing);
	const [unfolded, setUnfolded] = useState(false);
	const rows = [...noticeRows(notices, unfolded), ...schedule];
	if (unfolded && notices.length < 2) setUnfolded(false);

	// The rows of the first list just appear. Those that join it later ease in.
	const [firstKeys, setFirstKeys] = useState<Set<string>>();
	if (fetched && !firstKeys) setFirstKeys(new Set(rows.map(({ key }) => key)));

	function draw(row: HomeRow): ReactNode {
		switch (row.kind) {
			case "notice":
				return <NoticeRow notice={row.notice} />;
			case "fold":
				return (
					<NoticeFold
						notices={row.notices}
						unfolded={unfolded}
						onToggle={() => setUnfolded(!unfolded)}
					/>
				);
			case "day":
				return <DayHeading day={row.day} />;
			case "visit":
				return <VisitRow {...row.visit} />;
			case "renewal":
				return <RenewalOffer pass={row.pass} />;
		}
	}

	const footer = (
		<>
			<View style={styles.grows}>
				{schedule.length === 0 && (fetched || connected) && (
					<AppText size="title" tone="dim" style={styles.empty}>
						{t(fetched ? "home.empty" : "common.loading")}
					</AppText>
				)}
			</View>
			<RecentGuests />
			<HomeScreenOffer />
			<Links />
		</>
	);
	return (
		<SavedPassList
			data={rows}
			// Headings and notices count as rows, so a screenful here is more of them.
			initialNumToRender={13}
			refreshControl={
				<PullToRefresh refreshing={refreshing} onRefresh={refreshNow} tintColor={dim} />
			}
			contentContainerStyle={styles.grows}
			ListFooterComponent={footer}
			ListFooterComponentStyle={styles.grows}
			renderItem={({ item }) => (
				<Entrance as="row" when={firstKeys?.has(item.key) === false}>
					{draw(item)}
				</Entrance>
			)}
		/>
	);
});

/** Notices, the upcoming passes, and then the guests to send again, at the foot if there is room. */
export const HomeList = memo(function HomeList(): ReactNode {
	return <Rows {...useHomeContent()} />;
});

const styles = StyleSheet.create({
	grows: { flexGrow: 1 },
	day: { marginHorizontal: MARGIN, marginBottom: -4, paddingTop: 12 },
	empty: { marginHorizontal: MARGIN, paddingVertical: 16 },
	links: {
		flexDirection: "row",
		flexWrap: "wrap",
		justifyContent: "space-between",
		columnGap: 16,
		marginHorizontal: MARGIN,
		marginTop: 10,
	},
});
