import type { Guest } from "@guest-pass/rules";
import { type ReactNode, useCallback, useLayoutEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { AppText } from "@/components/ui/AppText";
import { useWording } from "@/i18n/wording";
import { deleteGuest } from "@/stores/guests/deletion";
import { useAppState } from "@/stores/session/app-state";
import { useColors } from "@/theme/context";
import { MARGIN } from "@/theme/tokens";

const DISTANCE = 96;

interface Props {
	guest: Guest;
	/** Must ignore presses while `swiping`: with a mouse, the end of a swipe is also a click. */
	children(swiping: boolean): ReactNode;
}

/** A search hands a row from guest to guest. Its handlers stay the same, so no gesture is rebuilt. */
export function SwipeToDelete({ guest, children }: Props): ReactNode {
	const { t } = useWording();
	const colors = useColors();
	const online = useAppState((app) => app.online);
	const shown = useRef(guest);
	useLayoutEffect(() => {
		shown.current = guest;
	}, [guest]);

	const [swipedId, setSwipedId] = useState<string | null>(null);
	const [resets, setResets] = useState(0);
	// A swipe never carries over to the row's next guest.
	if (swipedId && swipedId !== guest.id) {
		setSwipedId(null);
		setResets(resets + 1);
	}
	const swiping = swipedId !== null;

	const begin = useCallback(() => setSwipedId(shown.current.id), []);
	const giveUp = useCallback(() => setSwipedId(null), []);
	const complete = useCallback(() => deleteGuest(shown.current), []);
	const drawBehind = useCallback(
		() => (
			<View aria-hidden style={[styles.behind, swiping && { backgroundColor: colors.error }]}>
				{swiping && (
					<AppText size="title" tone="page">
						{t("guests.delete")}
					</AppText>
				)}
			</View>
		),
		[swiping, colors, t],
	);

	return (
		<Swipeable
			key={resets}
			enabled={online}
			rightThreshold={DISTANCE}
			onSwipeableOpenStartDrag={begin}
			onSwipeableClose={giveUp}
			onSwipeableOpen={complete}
			renderRightActions={drawBehind}
		>
			<View style={[styles.row, swiping && { backgroundColor: colors.page }]}>
				{children(swiping)}
			</View>
		</Swipeable>
	);
}

const styles = StyleSheet.create({
	row: { paddingHorizontal: MARGIN, paddingVertical: 12 },
	behind: { flex: 1, alignItems: "flex-end", justifyContent: "center", paddingRight: MARGIN },
});
