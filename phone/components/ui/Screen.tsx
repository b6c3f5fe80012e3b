import { useFocusEffect } from "expo-router";
import { type ReactNode, type Ref, useCallback } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Pass } from "@/api/replies";
import { ActionOutcomes } from "@/components/actions/ActionOutcomes";
import { setWindowTitle } from "@/device/system-ui";
import { useColors, useTheme } from "@/theme/context";
import { COLUMN_WIDTH, MARGIN } from "@/theme/tokens";
import { TitleBar, type TitleBarProps } from "./TitleBar";

interface Props extends TitleBarProps {
	/** The content is a list that scrolls by itself. */
	list?: boolean;
	/** The tab bar stands below, and keeps clear of the home bar itself. */
	tab?: boolean;
	/** Stays in reach, above the keyboard. */
	footer?: ReactNode;
	/** The passes that it shows, so that no outcome need tell of them. */
	passes?: readonly Pass[];
	scrollRef?: Ref<ScrollView>;
	children: ReactNode;
}

/** Apart from the screen, which would otherwise be drawn again at every step of navigation. */
function WindowTitle({ title }: { title: string }): null {
	useFocusEffect(useCallback(() => setWindowTitle(title), [title]));
	return null;
}

/** The shell of every screen: the title bar, one centred column, and the safe area. */
export function Screen({
	list,
	tab,
	footer,
	passes,
	scrollRef,
	children,
	...bar
}: Props): ReactNode {
	const { page } = useColors();
	const { bottom, left, right } = useSafeAreaInsets();
	// With very large text a title can fill the screen, so it scrolls away with the rest.
	const titleScrolls = useTheme().cramped && !list;

	return (
		<View
			role="main"
			style={[
				styles.fill,
				{
					backgroundColor: page,
					paddingBottom: tab ? 0 : bottom,
					paddingLeft: left,
					paddingRight: right,
				},
			]}
		>
			<WindowTitle title={bar.title} />
			{!titleScrolls && <TitleBar {...bar} />}
			{list ? (
				<View style={[styles.fill, styles.column]}>{children}</View>
			) : (
				<ScrollView
					ref={scrollRef}
					keyboardShouldPersistTaps="handled"
					contentContainerStyle={styles.grows}
				>
					{titleScrolls && <TitleBar {...bar} />}
					<View style={[styles.column, styles.grows, styles.content]}>{children}</View>
				</ScrollView>
			)}
			<ActionOutcomes shownPasses={passes} />
			{footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
		</View>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	grows: { flexGrow: 1 },
	column: { alignSelf: "center", width: "100%", maxWidth: COLUMN_WIDTH },
	content: { paddingHorizontal: MARGIN, paddingTop: 8, paddingBottom: 16, gap: 20 },
	footer: { paddingHorizontal: MARGIN, paddingTop: 8, paddingBottom: 16, gap: 10 },
});
