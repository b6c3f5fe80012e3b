import { memo, type ReactNode, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { MARGIN } from "@/theme/tokens";
import { AppText } from "@/components/ui/AppText";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { useColors } from "@/theme/context";
import { inviteGuest } from "@/hooks/useSendAgain";
import { dotted, useWording } from "@/i18n/wording";
import { deleteGuestSoon } from "@/stores/guests/deletion";
import { useAppState } from "@/stores/session/app-state";
import { GuestLine } from "./GuestLine";
import { guestLabel, type GuestRowProps, SendAgainButton, useLastType } from "./SendAgain";

const SWIPE_TO_DELETE = 96;

interface Props extends GuestRowProps {
	hasPassToday: boolean;
	/** Delete takes the place of Send again, for those who do not swipe. */
	editing: boolean;
}

export const PastGuestRow = memo(function PastGuestRow({
	editing,
	hasPassToday,
	...row
}: Props): ReactNode {
	const { guest, mobile, onSend } = row;
	const { t, dayOf } = useWording();
	const colors = useColors();
	const online = useAppState((presence) => presence.online);
	const [swiping, setSwiping] = useState(false);
	// With a mouse, the end of a swipe is also a click on whatever it began on.
	const swiped = useRef(false);
	const markSwipe = (underWay: boolean) => (): void => {
		swiped.current = underWay;
		setSwiping(underWay);
	};

	const visit = guest.lastVisitAt
		? t("guests.lastVisit", { date: dayOf(guest.lastVisitAt) })
		: t("guests.noVisits");
	const texting = mobile && t(guest.lastTextRequested ? "guests.textsGuest" : "guests.noText");
	const plan = dotted(useLastType(guest), texting, hasPassToday && t("guests.hasPass"));

	return (
		<Swipeable
			testID={`swipe-${guest.id}`}
			enabled={online}
			rightThreshold={SWIPE_TO_DELETE}
			onSwipeableOpenStartDrag={markSwipe(true)}
			onSwipeableClose={markSwipe(false)}
			onSwipeableOpen={() => deleteGuestSoon(guest)}
			renderRightActions={() => (
				<View aria-hidden style={[styles.behind, swiping && { backgroundColor: colors.error }]}>
					{swiping && (
						<AppText size="title" tone="page">
							{t("guests.delete")}
						</AppText>
					)}
				</View>
			)}
		>
			<GuestLine
				guest={guest}
				details={[dotted(mobile, visit), plan]}
				onPress={() => swiped.current || inviteGuest(guest)}
				style={[styles.row, swiping && { backgroundColor: colors.page }]}
			>
				{editing ? (
					<Button
						look="outline"
						tone="error"
						label={t("guests.delete")}
						aria-label={t("guests.deleteGuest", { guest: guestLabel(row) })}
						disabled={!online}
						onPress={() => swiped.current || deleteGuestSoon(guest)}
					/>
				) : (
					<SendAgainButton {...row} onSend={() => swiped.current || onSend(guest)} />
				)}
			</GuestLine>
		</Swipeable>
	);
});

const styles = StyleSheet.create({
	row: { paddingHorizontal: MARGIN, paddingVertical: 12 },
	behind: { flex: 1, alignItems: "flex-end", justifyContent: "center", paddingRight: MARGIN },
});
