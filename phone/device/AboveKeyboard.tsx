import type { ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/**
 * Shrinks the app to the room above the keyboard. There is one for all screens, because a
 * KeyboardAvoidingView learns nothing of a keyboard that was up before it mounted.
 */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactNode {
	// The room that screens leave for the home bar may lie under the keyboard.
	const { bottom } = useSafeAreaInsets();
	return (
		<KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.fill}>
			{children}
		</KeyboardAvoidingView>
	);
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
