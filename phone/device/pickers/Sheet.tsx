import { PALETTES } from "@guest-pass/rules";
import type { ReactNode } from "react";
import { Modal, Pressable, StyleSheet, Text, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FONT_FAMILY } from "../typeface";
import type { PickerProps } from "./props";

type Props = Pick<PickerProps, "doneLabel" | "theme" | "children"> & { onClose(): void };

/** iOS gives its pickers no dialog of their own. */
export function Sheet({ doneLabel, theme, children, onClose }: Props): ReactNode {
	const { headerTop, text } = PALETTES[theme];
	const { bottom } = useSafeAreaInsets();

	return (
		<Modal transparent onRequestClose={onClose} supportedOrientations={["portrait", "landscape"]}>
			<Pressable accessible={false} style={styles.backdrop} onPress={onClose} />
			<View
				style={[styles.sheet, { backgroundColor: headerTop, paddingBottom: bottom }]}
				onAccessibilityEscape={onClose}
			>
				<Pressable role="button" style={styles.done} onPress={onClose}>
					<Text style={[styles.doneText, { color: text }]}>{doneLabel}</Text>
				</Pressable>
				{children}
			</View>
		</Modal>
	);
}

const styles = StyleSheet.create({
	backdrop: { flex: 1, backgroundColor: "#00000099" },
	sheet: { alignItems: "center" },
	done: { alignSelf: "flex-end", justifyContent: "center", minHeight: 48, paddingHorizontal: 28 },
	doneText: { fontFamily: FONT_FAMILY, fontSize: 20 },
});
