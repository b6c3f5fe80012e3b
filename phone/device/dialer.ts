import { Linking, Platform } from "react-native";

/** Whether the dialer opened. `canOpenURL` is wrongly false on Android, so this tries first. */
export function dial(e164: string): Promise<boolean> {
	const address = `tel:${e164}`;
	return Linking.openURL(address).then(
		() => true,
		// iOS reports Cancel on its call prompt as the same failure as having no dialer.
		() => Platform.OS === "ios" && Linking.canOpenURL(address).catch(() => false),
	);
}
