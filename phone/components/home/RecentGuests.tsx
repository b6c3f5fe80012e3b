import { router } from "expo-router";
import { memo, type ReactNode, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { GuestLine } from "@/components/guests/GuestLine";
import {
	type GuestRowProps,
	SendAgainButton,
	SendAgainOffline,
	useLastType,
} from "@/components/guests/SendAgain";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { useGuests } from "@/hooks/useGuests";
import { type Offer, useRecentGuests } from "@/hooks/useRecentGuests";
import { inviteGuest, useSendAgain, useSendingAgain } from "@/hooks/useSendAgain";
import { dotted, useWording } from "@/i18n/wording";
import { shownMobile } from "@/stores/guests/lists";
import { useColors, useTheme } from "@/theme/context";
import { MARGIN } from "@/theme/tokens";

/** The heights, at the usual text size, from which a second and a third guest are offered. */
const HEIGHTS_FOR_MORE = [640, 780];

const RecentGuest = memo(function RecentGuest(props: GuestRowProps & Offer): ReactNode {
	const { withdrawn, ...row } = props;
	const { guest, mobile } = row;
	const { t } = useWording();
	const [height, setHeight] = useState(0);
	const sending = useSendingAgain(guest.id);
	const texting =
		mobile && t(guest.lastTextRequested ? "guests.texts" : "guests.noTextTo", { number: mobile });
	const plan = dotted(useLastType(guest), texting);

	if (withdrawn && !sending) return <View key="place" style={{ height }} />;
	return (
		// A browser measures a covered screen as empty.
		<View onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setHeight(layout.height)}>
			<GuestLine guest={guest} details={[plan]} onPress={() => inviteGuest(guest)}>
				<SendAgainButton {...row} />
			</GuestLine>
		</View>
	);
});

export function RecentGuests(): ReactNode {
	const { t } = useWording();
	const { headerTop } = useColors();
	const height = useWindowDimensions().height / useTheme().textScale;
	const most = 1 + HEIGHTS_FOR_MORE.filter((needed) => height >= needed).length;
	const guests = useGuests();
	const offers = useRecentGuests().slice(0, most);
	const send = useSendAgain();
	if (guests.length === 0) return null;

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
				{offers.length > 0 && <SendAgainOffline />}
				{offers.map((offer) => (
					<RecentGuest
						key={offer.guest.id}
						{...offer}
						mobile={shownMobile(offer.guest, guests)}
						onSend={send}
					/>
				))}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	panel: { marginHorizontal: MARGIN, marginTop: 8, borderTopWidth: 1 },
	heading: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		columnGap: 12,
	},
	rows: { gap: 14 },
});
