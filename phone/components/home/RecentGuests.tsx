import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { GuestLine } from "@/components/guests/GuestLine";
import {
	type GuestRowProps,
	SendAgainButton,
	SendAgainStatus,
	useLastType,
} from "@/components/guests/SendAgain";
import { Button } from "@/components/ui/Button";
import { MARGIN } from "@/theme/tokens";
import { AppText } from "@/components/ui/AppText";
import { useColors, useTheme } from "@/theme/context";
import { useGuests } from "@/hooks/useGuests";
import { useRecentGuests } from "@/hooks/useRecentGuests";
import { inviteGuest, useSendAgain } from "@/hooks/useSendAgain";
import { dotted, useWording } from "@/i18n/wording";
import { shownMobile } from "@/stores/guests/lists";

/** The height, at the usual text size, that leaves the passes room beside one, two or three rows. */
const HEIGHTS_FOR_ROWS = [520, 640, 780];

export function useRoomForGuests(): number {
	const height = useWindowDimensions().height / useTheme().textScale;
	return HEIGHTS_FOR_ROWS.filter((needed) => height >= needed).length;
}

const RecentGuest = memo(function RecentGuest(row: GuestRowProps): ReactNode {
	const { guest, mobile } = row;
	const { t } = useWording();
	const texting =
		mobile && t(guest.lastTextRequested ? "guests.texts" : "guests.noTextTo", { number: mobile });
	const plan = dotted(useLastType(guest), texting);

	return (
		<GuestLine guest={guest} details={[plan]} onPress={() => inviteGuest(guest)}>
			<SendAgainButton {...row} />
		</GuestLine>
	);
});

export function RecentGuests({ most }: { most: number }): ReactNode {
	const { t } = useWording();
	const { headerTop } = useColors();
	const guests = useGuests();
	const recent = useRecentGuests().slice(0, most);
	const send = useSendAgain();
	if (guests.length === 0 && recent.length === 0) return null;

	return (
		<View style={[styles.panel, { borderColor: headerTop }]}>
			<View style={styles.heading}>
				<AppText role="heading" aria-level={2} tone="dim">
					{t("home.recent")}
				</AppText>
				<Button
					look="link"
					label={t("guests.title")}
					onPress={() => router.navigate("/past-guests")}
				/>
			</View>
			<View style={styles.rows}>
				{recent.length > 0 ? (
					<SendAgainStatus />
				) : (
					<AppText tone="dim">{t("home.allInvited")}</AppText>
				)}
				{recent.map((guest) => (
					<RecentGuest
						key={guest.id}
						guest={guest}
						mobile={shownMobile(guest, guests)}
						onSend={send}
					/>
				))}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	panel: { marginHorizontal: MARGIN, borderTopWidth: 1, paddingBottom: 10 },
	heading: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		columnGap: 12,
	},
	rows: { gap: 14 },
});
