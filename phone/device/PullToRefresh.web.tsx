import { type ReactNode, useRef } from "react";
import { ActivityIndicator, type RefreshControlProps, StyleSheet, View } from "react-native";

const PULL_DISTANCE = 80;

/** react-native-web hands its refresh control the scroll view as a child, and draws nothing. */
export function PullToRefresh(props: RefreshControlProps): ReactNode {
	const { refreshing, onRefresh, tintColor, children } = props;
	const pulledFrom = useRef(Infinity);

	return (
		<div
			style={{ display: "flex", flexDirection: "column", flex: 1, minHeight: 0 }}
			onTouchStart={({ currentTarget, touches }) => {
				const atTop = currentTarget.firstElementChild?.scrollTop === 0;
				pulledFrom.current = atTop ? (touches[0]?.clientY ?? Infinity) : Infinity;
			}}
			onTouchEnd={({ changedTouches }) => {
				if ((changedTouches[0]?.clientY ?? 0) - pulledFrom.current > PULL_DISTANCE) onRefresh?.();
			}}
		>
			{children}
			{refreshing && (
				<View aria-hidden style={styles.spinner}>
					<ActivityIndicator color={tintColor} />
				</View>
			)}
		</div>
	);
}

const styles = StyleSheet.create({
	spinner: { position: "absolute", alignSelf: "center", padding: 8, pointerEvents: "none" },
});
