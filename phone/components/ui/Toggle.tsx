import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { View } from "@/device/elements";
import { useColors } from "@/hooks/look";
import { Tap } from "./Tap";
import { Words } from "./Words";

interface Props {
	label: string;
	on: boolean;
	onChange(on: boolean): void;
}

/** A line with a dot: hollow at the left for off, filled at the right for on. */
export function Toggle({ label, on, onChange }: Props): ReactNode {
	const { text, page } = useColors();
	return (
		<Tap
			role="switch"
			aria-label={label}
			aria-checked={on}
			onPress={() => onChange(!on)}
			style={styles.row}
		>
			<View
				style={[
					styles.track,
					{ backgroundColor: text, alignItems: on ? "flex-end" : "flex-start" },
				]}
			>
				<View style={[styles.dot, { borderColor: text, backgroundColor: on ? text : page }]} />
			</View>
			<Words size="action">{label}</Words>
		</Tap>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", justifyContent: "flex-start", gap: 16 },
	track: { width: 32, height: 2, justifyContent: "center" },
	dot: { width: 14, height: 14, borderRadius: 7, borderWidth: 2 },
});
