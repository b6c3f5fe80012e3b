import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { TOUCH } from "@/theme/tokens";
import { AppText } from "@/components/ui/AppText";

/** A picker's value, drawn like the text of an input. */
export function PickedValue({ text, children }: { text: string; children?: ReactNode }): ReactNode {
	return (
		<View style={styles.row}>
			<AppText size="action">{text}</AppText>
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "space-between",
		minHeight: TOUCH,
	},
});
