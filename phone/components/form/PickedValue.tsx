import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { TOUCH } from "@/components/ui/theme";
import { Words } from "@/components/ui/Words";
import { View } from "@/device/elements";

/** A picker's value, drawn like the text of an input. */
export function PickedValue({ text, children }: { text: string; children?: ReactNode }): ReactNode {
	return (
		<View style={styles.row}>
			<Words size="action">{text}</Words>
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
