import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { AppText } from "@/components/ui/AppText";
import { useWording } from "@/i18n/wording";
import { useColors } from "@/theme/context";
import { MARGIN } from "@/theme/tokens";

const DISTANCE = 96;

interface Props {
	enabled: boolean;
	/** Tells when a swipe begins, and when the row is back in its place. */
	onSwipe(underWay: boolean): void;
	onDelete(): void;
	children: ReactNode;
}

export function SwipeToDelete({ enabled, onSwipe, onDelete, children }: Props): ReactNode {
	const { t } = useWording();
	const colors = useColors();
	const [swiping, setSwiping] = useState(false);
	const markSwipe = (underWay: boolean) => (): void => {
		onSwipe(underWay);
		setSwiping(underWay);
	};

	return (
		<Swipeable
			enabled={enabled}
			rightThreshold={DISTANCE}
			onSwipeableOpenStartDrag={markSwipe(true)}
			onSwipeableClose={markSwipe(false)}
			onSwipeableOpen={onDelete}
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
			<View style={[styles.row, swiping && { backgroundColor: colors.page }]}>{children}</View>
		</Swipeable>
	);
}

const styles = StyleSheet.create({
	row: { paddingHorizontal: MARGIN, paddingVertical: 12 },
	behind: { flex: 1, alignItems: "flex-end", justifyContent: "center", paddingRight: MARGIN },
});
