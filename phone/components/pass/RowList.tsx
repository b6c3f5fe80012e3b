import type { ReactElement, ReactNode, Ref } from "react";
import {
	type CellRendererProps,
	FlatList,
	type FlatListProps,
	InteractionManager,
	Platform,
	ScrollView,
	type ScrollViewProps,
	View,
} from "react-native";
import { ConnectionBanner } from "@/components/ui/ConnectionBanner";
import { useTheme } from "@/theme/context";

// Without a deadline, a list in a browser draws its next rows in an idle callback. Chromium can
// withhold that after scrolling, and the list then ends early.
if (Platform.OS === "web") InteractionManager.setDeadline(16);

// A browser reports a covered screen as empty and unscrolled. A list that believed it would lose its
// place and come back blank, so these two pass on only what is measured in view.
function Cell<Item>({ onLayout, style, children }: CellRendererProps<Item>): ReactNode {
	return (
		<View
			style={style}
			onLayout={(event) => event.nativeEvent.layout.width > 0 && onLayout?.(event)}
		>
			{children}
		</View>
	);
}

function drawScroller({ onScroll, ...props }: ScrollViewProps): ReactElement<ScrollViewProps> {
	return (
		<ScrollView
			{...props}
			onScroll={(event) => event.nativeEvent.layoutMeasurement.width > 0 && onScroll?.(event)}
		/>
	);
}

/** A list of any length, which draws only the rows near the screen. */
export function RowList<Item>(
	props: FlatListProps<Item> & { ref?: Ref<FlatList<Item>> },
): ReactNode {
	return (
		<FlatList
			initialNumToRender={9}
			windowSize={5}
			CellRendererComponent={Cell}
			renderScrollComponent={drawScroller}
			{...props}
		/>
	);
}

/** Says when its passes may be out of date. That stays in view, unless large text needs the room. */
export function SavedPassList<Item>({
	header,
	...list
}: FlatListProps<Item> & { header?: ReactNode }): ReactNode {
	const { cramped } = useTheme();
	return (
		<>
			{!cramped && <ConnectionBanner />}
			<RowList
				{...list}
				ListHeaderComponent={
					<>
						{cramped && <ConnectionBanner />}
						{header}
					</>
				}
			/>
		</>
	);
}
